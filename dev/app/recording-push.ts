import type { PlannedNotification, Push } from '@/interfaces/push';

export interface RecordingPush extends Push {
  isAllowed: boolean;
  planned: PlannedNotification[];
}

/** Keeps notifications in a list, and shows none. */
export function recordingPush(
  onSchedule?: (planned: PlannedNotification[]) => unknown,
): RecordingPush {
  const push: RecordingPush = {
    isAllowed: true,
    planned: [],
    register: async () => push.isAllowed,
    async schedule(notifications) {
      push.planned = notifications;
      onSchedule?.(notifications);
    },
  };
  return push;
}
