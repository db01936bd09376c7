import { z } from 'zod';
import { session } from './accounts';
import { byId, done, id } from './fields';
import type { Route } from './route';

/** WebAuthn's own JSON, which the libraries at each end make and check. */
const webAuthn = z.record(z.string(), z.unknown());

const ceremony = z.object({ challengeId: id, options: webAuthn });
const reply = z.object({
  challengeId: id,
  credential: z.looseObject({ id: z.base64url().max(1400) }),
});

export const passkeyRoutes = {
  beginPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey-challenges',
    summary: 'Start signing in with a passkey',
    access: 'public',
    topics: [],
    output: ceremony,
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey-sessions',
    summary: "Trade a passkey's assertion for a session",
    access: 'public',
    topics: [],
    input: reply,
    output: session,
    refusals: ['passkey_refused'],
  },
  beginPasskey: {
    method: 'POST',
    path: '/me/passkey-challenges',
    summary: 'Start adding a passkey',
    access: 'user',
    topics: [],
    output: ceremony,
  },
  addPasskey: {
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Register a passkey',
    access: 'user',
    topics: ['account'],
    input: reply,
    output: done,
    refusals: ['passkey_refused'],
  },
  listPasskeys: {
    method: 'GET',
    path: '/me/passkeys',
    summary: "The user's passkeys",
    access: 'user',
    topics: ['account'],
    output: z.array(
      z.object({ id, isSynced: z.boolean(), createdAt: z.string(), usedAt: z.string().nullable() }),
    ),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: 'Remove a passkey',
    access: 'user',
    topics: ['account'],
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
