import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { Push } from '@/interfaces/push';

const CHANNEL = 'reminders';

function openFrom(response: Notifications.NotificationResponse | null): void {
  const path = response?.notification.request.content.data?.path;
  Notifications.clearLastNotificationResponse();
  if (typeof path === 'string') router.push(path);
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let taps: Notifications.EventSubscription | undefined;

/** The phone's own scheduled notifications. No push service or token is involved. */
export const devicePush: Push = {
  async register() {
    // By now the router is ready, even for the tap that launched the app.
    taps ??= Notifications.addNotificationResponseReceivedListener(openFrom);
    openFrom(Notifications.getLastNotificationResponse());

    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('settings.reminders'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, at, title, body, path } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },
};
