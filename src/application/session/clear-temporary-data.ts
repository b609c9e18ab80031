import type { AppDependencies } from '@application/ports/app-dependencies';

/** Removes what a session can leave outside the record store: photos, exported files and timer notifications. */
export async function clearTemporaryData({
  mediaStore,
  shareGateway,
  notificationScheduler,
}: AppDependencies): Promise<void> {
  mediaStore.clear();
  shareGateway.deleteSharedFiles();
  await notificationScheduler.cancelAll();
}
