import { z } from 'zod';
import { cents, done, email, id, personName } from './fields';
import type { Route } from './route';

export const ROLES = ['pro', 'client'] as const;
export const CODE_LENGTH = 6;

export type Role = (typeof ROLES)[number];

const preferences = z.object({
  reminderEmails: z.boolean(),
  messageEmails: z.boolean(),
  nudges: z.boolean(),
});

const user = z.object({
  id,
  email: z.string(),
  /** Empty until a new user gives it. */
  displayName: z.string(),
  roles: z.array(z.enum(ROLES)),
  activeRole: z.enum(ROLES),
  ...preferences.shape,
  hasBusiness: z.boolean(),
  createdAt: z.string(),
});

export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });

export type Session = z.infer<typeof session>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Email a sign-in code',
    access: 'public',
    topics: [],
    input: z.object({ email }),
    output: z.object({ resendInSeconds: z.number() }),
    refusals: ['mail_unavailable'],
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Trade a code for a session, making the account if it is new',
    access: 'public',
    topics: [],
    input: z.object({
      email,
      code: z
        .string()
        .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits.`),
    }),
    output: session,
    refusals: ['wrong_code', 'conflict'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: "End this session, or all of the user's sessions",
    access: 'user',
    topics: [],
    input: z.object({ everywhere: z.boolean() }),
    output: done,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    topics: ['account'],
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile, the active role or email preferences',
    access: 'user',
    topics: ['account'],
    input: preferences.extend({ displayName: personName, activeRole: z.enum(ROLES) }).partial(),
    output: user,
  },
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What deleting the account would cancel, cost and refund',
    access: 'user',
    topics: ['bookings'],
    output: z.object({
      visits: z.object({
        count: z.number(),
        feeCents: cents,
        refundCents: cents,
        /** Already owed for past bookings. */
        owedCents: cents,
      }),
      business: z
        .object({ bookingCount: z.number(), refundCents: cents, balanceCents: cents })
        .nullable(),
    }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete the account, for the fees shown',
    access: 'user',
    topics: [],
    input: z.object({ shownFeeCents: cents }),
    output: done,
    refusals: ['amount_changed'],
  },
} as const satisfies Record<string, Route>;
