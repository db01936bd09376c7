import {
  addDays,
  appLinks,
  formatDate,
  formatMoney,
  localDate,
  PLAN_NAMES,
  PLAN_RATES,
} from '@fullchair/domain';
import type { InvoiceRow } from '../../db/tables/plans';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { buildAppUrl } from '../../platform/settings';
import { loadUser } from '../accounts/profile';
import { loadBusiness } from '../businesses/business';
import { findSubscription, loadInvoice } from './invoices';

async function emailOwner(
  ctx: Context,
  ownerId: string,
  key: string,
  content: Pick<EmailContent, 'heading' | 'paragraphs' | 'facts'>,
): Promise<void> {
  const { email: to } = await loadUser(ctx, ownerId);
  const action = { label: 'Open your plan', url: buildAppUrl(ctx.settings, appLinks.plan()) };
  const reason = 'you chose a Fullchair plan for your business';
  if (to) await sendEmail(ctx, { key, to }, { ...content, action, reason });
}

function describeInvoice(
  { status, plan, amountCents, nextTryAt }: InvoiceRow,
  timezone: string,
  hasCard: boolean,
): Pick<EmailContent, 'heading' | 'paragraphs'> {
  const [name, amount] = [PLAN_NAMES[plan], formatMoney(amountCents)];
  if (status === 'paid')
    return {
      heading: `Your ${name} invoice`,
      paragraphs: [`${amount} was charged to your card. Thank you.`],
    };
  if (status === 'lapsed') {
    return {
      heading: "You're now on Foundation",
      paragraphs: [
        `${name} wasn't paid for. You owe nothing. Pay this invoice at any time in its period to start ${name}.`,
      ],
    };
  }
  if (!hasCard) {
    return {
      heading: `Add a billing card to start ${name}`,
      paragraphs: [`It starts when you pay ${amount}. Your present rates apply meanwhile.`],
    };
  }
  const retry = nextTryAt
    ? ` We'll try again on ${formatDate(localDate(nextTryAt, timezone))}.`
    : '';
  return {
    heading: `We couldn't charge your card for ${name}`,
    paragraphs: [`Your present rates apply meanwhile.${retry} You can also pay ${amount} now.`],
  };
}

export async function sendInvoice(
  ctx: Context,
  { invoiceId }: JobPayloads['sendInvoice'],
): Promise<void> {
  const invoice = await loadInvoice(ctx, invoiceId);
  if (invoice.status === 'void') return;
  const { name, ownerId, timezone } = await loadBusiness(ctx, invoice.businessId);
  const subscription = await findSubscription(ctx, invoice.businessId);
  await emailOwner(ctx, ownerId, `${invoiceId}.${invoice.status}.${invoice.failures}`, {
    ...describeInvoice(invoice, timezone, Boolean(subscription?.cardId)),
    facts: [
      ['Billed to', name],
      ['Plan', PLAN_NAMES[invoice.plan]],
      [
        'Period',
        `${formatDate(invoice.periodStart, 'full')} to ${formatDate(addDays(invoice.periodEnd, -1), 'full')}`,
      ],
      ['Amount', formatMoney(invoice.amountCents)],
      ['Invoice', invoiceId.slice(0, 8).toUpperCase()],
    ],
  });
}

export async function sendPlanNotice(
  ctx: Context,
  { businessId }: JobPayloads['sendPlanNotice'],
): Promise<void> {
  const { plan, nextPlan, period } = await ctx.plans.getPlan(businessId);
  if (nextPlan === plan) return;
  const { monthlyCents, commissionPct, platformFeePct } = PLAN_RATES[nextPlan];
  const { ownerId } = await loadBusiness(ctx, businessId);
  await emailOwner(ctx, ownerId, `${businessId}.${period.end}.${nextPlan}`, {
    heading: `You move to ${PLAN_NAMES[nextPlan]} on ${formatDate(period.end, 'short')}`,
    paragraphs: [`You stay on ${PLAN_NAMES[plan]} until then, and can still withdraw the change.`],
    facts: [
      ['Each month', formatMoney(monthlyCents)],
      ['Commission', `${commissionPct}%`],
      ['Platform fee', `${platformFeePct}%`],
    ],
  });
}
