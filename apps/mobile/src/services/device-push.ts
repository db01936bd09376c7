import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { Push } from '@/interfaces/push';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let hasRequestedPermission = false;

/** The phone's own scheduled notifications. No push service or token is involved. */
export const devicePush: Push = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('settings.reminders'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasRequestedPermission) return granted;

    // On Android a request backgrounds the app, and returning to the foreground registers again.
    hasRequestedPermission = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  subscribeToTaps(openPath) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      Notifications.clearLastNotificationResponse();
      if (typeof path === 'string') openPath(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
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
