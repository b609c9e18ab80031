import type { UserSession } from '@application/session/user-session';
import { getLocalDate } from '@domain/local-date';
import { FORMAT_VERSION } from '@domain/records/collections';

/** Shares one JSON file with every record on the device, pending ones included. Needs no network. */
export function exportUserData({ user, recordStore, dependencies }: UserSession): Promise<void> {
  const time = dependencies.clock.getTime();
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(time).toISOString(),
    user,
    records: recordStore.getState().records,
  };
  return dependencies.shareGateway.shareJsonFile(
    `sprigpot-${getLocalDate(time)}.json`,
    JSON.stringify(content, null, 2),
  );
}
