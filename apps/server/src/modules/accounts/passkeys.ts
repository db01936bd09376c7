import { MINUTE, Refusal } from '@fullchair/domain';
import type { Output, Request, Session } from '@fullchair/domain';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { and, eq, gt, lt } from 'drizzle-orm';
import { first, only } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import { passkeyChallenges, passkeys } from '../../db/tables/passkeys';
import type { Context } from '../../platform/context';
import type { UserContext } from '../../platform/handlers';
import { getRelyingParty } from './association';
import { startSession } from './sessions';

const CHALLENGE_TTL_MS = 5 * MINUTE;
const MAX_PASSKEYS = 20;

function refuse(): never {
  throw new Refusal('passkey_refused');
}

async function issueChallenge(
  ctx: Context,
  options: { challenge: string },
): Promise<Output<'beginPasskey'>> {
  const values = { challenge: options.challenge, expiresAt: ctx.now() + CHALLENGE_TTL_MS };
  const { id } = await ctx.db.insert(passkeyChallenges).values(values).returning().then(only);
  return { challengeId: id, options };
}

/** Spends a challenge, and says what a reply to it must match. */
async function consumeChallenge(
  ctx: Context,
  challengeId: string,
): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
  const isLive = and(
    eq(passkeyChallenges.id, challengeId),
    gt(passkeyChallenges.expiresAt, ctx.now()),
  );
  const { challenge } =
    (await ctx.db.delete(passkeyChallenges).where(isLive).returning().then(first)) ?? refuse();
  const { rpID, origins } = getRelyingParty(ctx.settings);
  return { expectedChallenge: challenge, expectedOrigin: origins, expectedRPID: rpID };
}

export async function beginPasskey(ctx: UserContext): Promise<Output<'beginPasskey'>> {
  const { id, email, displayName } = ctx.user;
  const existing = await ctx.db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, id));
  if (existing.length >= MAX_PASSKEYS)
    throw new Refusal('conflict', `You can have up to ${MAX_PASSKEYS} passkeys.`);
  const options = await generateRegistrationOptions({
    rpName: 'Fullchair',
    rpID: getRelyingParty(ctx.settings).rpID,
    userID: new Uint8Array(Buffer.from(id)),
    userName: email ?? displayName,
    userDisplayName: displayName,
    excludeCredentials: existing,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return issueChallenge(ctx, options);
}

export async function addPasskey(
  ctx: UserContext,
  { challengeId, credential }: Request<'addPasskey'>,
): Promise<void> {
  const response = credential as unknown as RegistrationResponseJSON;
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    ...(await consumeChallenge(ctx, challengeId)),
  }).catch(refuse);
  const { credential: made, credentialBackedUp: isSynced } = registrationInfo ?? refuse();
  await ctx.db
    .insert(passkeys)
    .values({
      userId: ctx.user.id,
      credentialId: made.id,
      publicKey: Buffer.from(made.publicKey),
      counter: made.counter,
      isSynced,
      createdAt: ctx.now(),
    })
    .onConflictDoNothing();
}

export async function beginPasskeySignIn(ctx: Context): Promise<Output<'beginPasskeySignIn'>> {
  const { rpID } = getRelyingParty(ctx.settings);
  return issueChallenge(
    ctx,
    await generateAuthenticationOptions({ rpID, userVerification: 'required' }),
  );
}

export async function signInWithPasskey(
  ctx: Context,
  { challengeId, credential }: Request<'signInWithPasskey'>,
): Promise<Session> {
  const expected = await consumeChallenge(ctx, challengeId);
  const known = await ctx.db
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, credential.id))
    .then(first);
  const { passkey, user } = known ?? refuse();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(refuse);
  if (!verified) refuse();
  await ctx.db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, usedAt: ctx.now() })
    .where(eq(passkeys.id, passkey.id));
  return startSession(ctx, user);
}

export async function listPasskeys(ctx: UserContext): Promise<Output<'listPasskeys'>> {
  const rows = await ctx.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, ctx.user.id))
    .orderBy(passkeys.createdAt);
  return rows.map(({ id, isSynced, createdAt, usedAt }) => ({
    id,
    isSynced,
    createdAt: new Date(createdAt).toISOString(),
    usedAt: usedAt === null ? null : new Date(usedAt).toISOString(),
  }));
}

export async function removePasskey(
  ctx: UserContext,
  { id }: Request<'removePasskey'>,
): Promise<void> {
  await ctx.db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, ctx.user.id)))
    .returning()
    .then(only);
}

export async function dropExpiredChallenges(ctx: Context): Promise<void> {
  await ctx.db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, ctx.now()));
}
