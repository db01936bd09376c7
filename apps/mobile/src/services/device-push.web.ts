import type { Push } from '@/interfaces/push';

/** A closed tab can't show anything at a set time, so on the web reminders come by email. */
export const devicePush: Push = {
  register: async () => false,
  schedule: async () => undefined,
};
