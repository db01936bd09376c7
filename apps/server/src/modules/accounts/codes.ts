import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, DAY, HOUR, MINUTE, Refusal, SECOND } from '@fullchair/domain';
import type { Output, Request, Session } from '@fullchair/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { first, only } from '../../db/rows';
import { signInCodes, users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { PublicContext } from '../../platform/handlers';
import { consumeRateLimit } from '../../platform/rate-limit';
import type { RateLimit } from '../../platform/rate-limit';
import { digest } from '../../platform/signing';
import { startSession } from './sessions';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const RESEND_SECONDS = 30;

const CODES_PER_IP: RateLimit = { name: 'codes by address', max: 60, windowMs: HOUR };
const CODES_PER_EMAIL: RateLimit[] = [
  { name: 'resend', max: 1, windowMs: RESEND_SECONDS * SECOND },
  { name: 'hourly codes', max: 6, windowMs: HOUR },
  { name: 'daily codes', max: 20, windowMs: DAY },
];

async function mailCode(ctx: Context, email: string, code: string): Promise<void> {
  const content: EmailContent = {
    subject: `${code} is your Fullchair code`,
    heading: 'Your sign-in code',
    paragraphs: [`It works once, for the next ${CODE_MINUTES} minutes.`],
    highlight: code,
    reason: 'someone asked to sign in to Fullchair with this address',
    footerNote: "If it wasn't you, you can ignore this email.",
  };
  try {
    await sendEmail(ctx, { key: randomUUID(), to: email }, content);
  } catch (err) {
    ctx.log.error({ err }, 'sign-in code not sent');
    throw new Refusal('mail_unavailable');
  }
}

/** The code is mailed at once, not queued, so that it is never stored as it reads. */
export async function requestCode(
  ctx: PublicContext,
  { email }: Request<'requestCode'>,
): Promise<Output<'requestCode'>> {
  await consumeRateLimit(ctx, CODES_PER_IP, ctx.ip);
  for (const limit of CODES_PER_EMAIL) await consumeRateLimit(ctx, limit, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: digest(ctx.settings, 'code', `${email}:${code}`),
    triesLeft: TRIES_PER_CODE,
    expiresAt: ctx.now() + CODE_MINUTES * MINUTE,
  };
  await ctx.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  await mailCode(ctx, email, code);
  return { resendInSeconds: RESEND_SECONDS };
}

export function accountFor(ctx: Context, email: string): Promise<UserRow> {
  return ctx.db
    .insert(users)
    .values({ email, createdAt: ctx.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(only);
}

export async function verifyCode(
  ctx: Context,
  { email, code }: Request<'verifyCode'>,
): Promise<Session> {
  const isRight = eq(signInCodes.codeHash, digest(ctx.settings, 'code', `${email}:${code}`));
  // One statement spends the try and the code, so parallel guesses can't outrun either.
  const attempt = await ctx.db
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${isRight} then 0 else ${signInCodes.triesLeft} - 1 end` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.triesLeft, 0),
        gt(signInCodes.expiresAt, ctx.now()),
      ),
    )
    .returning({ isRight: sql<boolean>`${isRight}`, triesLeft: signInCodes.triesLeft })
    .then(first);

  if (!attempt?.isRight) {
    const message = attempt?.triesLeft
      ? "That code isn't right."
      : 'That code no longer works. Send a new one.';
    throw new Refusal('wrong_code', message, { code: message });
  }
  return startSession(ctx, await accountFor(ctx, email));
}

export async function dropExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, ctx.now()));
}
