import { appLinks, found, HOUR } from '@fullchair/domain';
import type { Output, Request } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { first } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import type { JobPayloads } from '../../platform/jobs';
import { redirectToApp } from '../../platform/pages';
import type { Pages } from '../../platform/pages';
import { sign, unsign } from '../../platform/signing';
import { saveBusiness } from '../businesses/business';
import { refuseOnOutage } from './providers';

const SETUP_LINK_TTL_MS = HOUR;
const PAYOUTS_PER_PAGE = 20;

/** The onboarding browser has no session, so its return URLs carry this state, signed. */
interface OnboardingState extends Request<'startPayoutSetup'> {
  accountRef: string;
  expiresAt: number;
}

function createOnboardingUrl(ctx: Context, state: OnboardingState): Promise<string> {
  const token = sign(
    ctx.settings,
    'payouts',
    Buffer.from(JSON.stringify(state)).toString('base64url'),
  );
  const returnUrl = `${ctx.settings.PUBLIC_URL}/return/payouts?trip=${token}`;
  const request = { accountRef: state.accountRef, returnUrl, refreshUrl: `${returnUrl}&again=1` };
  return refuseOnOutage(ctx, ctx.payments.payouts.onboardingUrl(request));
}

/** Keeps payoutsEnabled true to the provider's account, which can also turn it off again. */
export async function syncPayoutAccount(
  ctx: Context,
  { accountRef }: JobPayloads['syncPayoutAccount'],
): Promise<boolean> {
  const business = await ctx.db
    .select()
    .from(businesses)
    .where(eq(businesses.payoutAccountId, accountRef))
    .then(first);
  if (!business) return false;
  const payoutsEnabled = await ctx.payments.payouts.isReady(accountRef);
  if (payoutsEnabled !== business.payoutsEnabled)
    await saveBusiness(ctx, business.id, { payoutsEnabled });
  return payoutsEnabled;
}

async function createAccount(ctx: ProContext): Promise<string> {
  const { id, name } = ctx.business;
  const request = { key: id, email: found(ctx.user.email), businessName: name };
  const payoutAccountId = await refuseOnOutage(ctx, ctx.payments.payouts.createAccount(request));
  await saveBusiness(ctx, id, { payoutAccountId });
  return payoutAccountId;
}

export async function startPayoutSetup(
  ctx: ProContext,
  request: Request<'startPayoutSetup'>,
): Promise<Output<'startPayoutSetup'>> {
  const accountRef = ctx.business.payoutAccountId ?? (await createAccount(ctx));
  return {
    url: await createOnboardingUrl(ctx, {
      ...request,
      accountRef,
      expiresAt: ctx.now() + SETUP_LINK_TTL_MS,
    }),
  };
}

export async function syncPayoutSetup(ctx: ProContext): Promise<void> {
  const accountRef = ctx.business.payoutAccountId;
  if (accountRef) await refuseOnOutage(ctx, syncPayoutAccount(ctx, { accountRef }));
}

export async function listPayouts(
  ctx: ProContext,
  { after }: Request<'listPayouts'>,
): Promise<Output<'listPayouts'>> {
  const accountRef = ctx.business.payoutAccountId;
  if (!accountRef) return { payouts: [], hasMore: false };
  return refuseOnOutage(
    ctx,
    ctx.payments.payouts.listPayouts({ accountRef, after, limit: PAYOUTS_PER_PAGE }),
  );
}

const querystring = z.object({ trip: z.string(), again: z.string().optional() });

export const payoutReturnPage: Pages = (app, ctx) => {
  app.get('/return/payouts', { schema: { querystring } }, async ({ query }, reply) => {
    const signed = found(unsign(ctx.settings, 'payouts', query.trip));
    const state = JSON.parse(Buffer.from(signed, 'base64url').toString()) as OnboardingState;
    try {
      if (query.again && ctx.now() < state.expiresAt)
        return await reply.redirect(await createOnboardingUrl(ctx, state));
      await syncPayoutAccount(ctx, state);
    } catch (err) {
      ctx.log.error({ err }, 'payout account not read; the app will ask again');
    }
    return redirectToApp(reply, ctx.settings, state.surface, appLinks[state.returnTo]());
  });
};
