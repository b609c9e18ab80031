import type { AppDependencies } from '@application/ports/app-dependencies';
import type { NotificationScheduler } from '@application/ports/notification-scheduler';
import type { ShareGateway } from '@application/ports/share-gateway';
import { createPhotoGateway } from '@infrastructure/device/photo-gateway';
import { createMemoryMediaStore } from './create-memory-media-store';

/** Behaves as a phone on which notifications are denied, so timers alert inside the app. */
const notificationScheduler: NotificationScheduler = {
  requestPermission: async () => 'denied',
  requestExactDelivery: async () => undefined,
  schedule: async () => undefined,
  cancel: async () => undefined,
  cancelAll: async () => undefined,
};

/** Behaves as a phone without WhatsApp. A dialog and a download stand in for the share sheet. */
const shareGateway: ShareGateway = {
  openUrl: (url) => Promise.reject(new Error(`No app handles ${url}`)),
  shareText: async (text) => window.alert(text),
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles: () => undefined,
};

/** Stand-ins for the device features that a browser lacks. */
export function createBrowserAdapters(): Pick<
  AppDependencies,
  'mediaStore' | 'photoGateway' | 'notificationScheduler' | 'shareGateway'
> {
  return {
    mediaStore: createMemoryMediaStore(),
    photoGateway: createPhotoGateway((uri) => URL.revokeObjectURL(uri)),
    notificationScheduler,
    shareGateway,
  };
}
