import { z } from 'zod';
import { done, id } from './fields';
import type { Route } from './route';

/** iOS keeps at most 64 scheduled notifications for an app. */
export const MAX_DEVICE_REMINDERS = 60;

const reminder = z.object({ id, bookingId: id, dueAt: z.string(), businessName: z.string() });

export type Reminder = z.infer<typeof reminder>;

export const reminderRoutes = {
  listReminders: {
    method: 'GET',
    path: '/me/reminders',
    summary: "The user's coming reminders, for a device to mirror",
    access: 'user',
    topics: ['bookings'],
    output: z.array(reminder),
  },
  confirmReminders: {
    method: 'PUT',
    path: '/me/reminders/held',
    summary: 'Say which reminders this device now holds',
    access: 'user',
    topics: [],
    input: z.object({ ids: z.array(id).max(MAX_DEVICE_REMINDERS) }),
    output: done,
  },
} as const satisfies Record<string, Route>;
