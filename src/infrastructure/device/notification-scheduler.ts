import * as Notifications from 'expo-notifications';
import type { NotificationScheduler } from '@application/ports/notification-scheduler';

const CHANNEL_ID = 'cooking-timers';

export function createNotificationScheduler(): NotificationScheduler {
  // In the foreground the app displays its own alert, so the notification supplies only the sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldShowList: false,
      shouldShowBanner: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 and later prompt only once a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Cooking timers',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return 'denied';
      return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
    },
    async requestExactDelivery() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    async schedule({ id, title, body, deliverAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: CHANNEL_ID,
          delivery: 'alarmClock',
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  };
}
