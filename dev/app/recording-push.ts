import type { PlannedNotification, Push } from '@/interfaces/push';

interface RecordingPush extends Push {
  isPermissionGranted: boolean;
  notifications: PlannedNotification[];
}

/** Records scheduled notifications in `notifications` and displays none. */
export function createRecordingPush(
  onSchedule?: (notifications: PlannedNotification[]) => void,
): RecordingPush {
  const push: RecordingPush = {
    isPermissionGranted: true,
    notifications: [],
    register: async () => push.isPermissionGranted,
    async schedule(notifications) {
      push.notifications = notifications;
      onSchedule?.(notifications);
    },
  };
  return push;
}
