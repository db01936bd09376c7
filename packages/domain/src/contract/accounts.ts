import { z } from 'zod';
import { done, email, id, personName } from './fields';
import type { Route } from './route';

export const ROLES = ['pro', 'client'] as const;
export const CODE_LENGTH = 6;

export type Role = (typeof ROLES)[number];

export const user = z.object({
  id,
  email: z.string(),
  /** Empty until a new user gives it. */
  displayName: z.string(),
  roles: z.array(z.enum(ROLES)),
  activeRole: z.enum(ROLES),
  reminderEmails: z.boolean(),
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
    refusals: ['wrong_code'],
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
    input: z
      .object({ displayName: personName, activeRole: z.enum(ROLES), reminderEmails: z.boolean() })
      .partial(),
    output: user,
  },
} as const satisfies Record<string, Route>;
