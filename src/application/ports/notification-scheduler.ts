export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  deliverAt: number;
}

/** 'inexact': notifications are permitted, but Android may deliver them minutes late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

export interface NotificationScheduler {
  /** Prompts for the permission if the user has not decided yet. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system setting that permits exact delivery, and resolves when the user returns. */
  requestExactDelivery(): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
