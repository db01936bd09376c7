import { fields, Refusal } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { payments, refunds } from '../../db/tables/payments';
import type { WebhookEvent } from '../../interfaces/payments';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import type { Pages } from '../../platform/pages';

const WEBHOOK_LIMIT_BYTES = 1024 * 1024;

/** The provider's account may carry other business too, so an unknown key is no error. */
async function isKnownId(
  ctx: Context,
  table: typeof payments | typeof refunds,
  id: string,
): Promise<boolean> {
  return fields.id.safeParse(id).success && (await ctx.db.$count(table, eq(table.id, id))) > 0;
}

async function queueReread(ctx: Context, event: WebhookEvent): Promise<void> {
  if (event.about === 'nothing') return;
  if (event.about === 'account')
    return enqueueJob(ctx, 'syncPayoutAccount', { accountRef: event.accountRef });
  const [id = ''] = event.key.split(':');
  if (event.about === 'payment' && (await isKnownId(ctx, payments, id)))
    await enqueueJob(ctx, 'applyPayment', { paymentId: id });
  if (event.about === 'refund' && (await isKnownId(ctx, refunds, id)))
    await enqueueJob(ctx, 'applyRefund', { refundId: id });
}

export const webhookPages: Pages = (app, ctx) => {
  app.register(async (scope) => {
    // A signature covers the exact bytes that were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );

    for (const [name, provider] of Object.entries({
      stripe: ctx.payments.card,
      paypal: ctx.payments.paypal,
    })) {
      scope.post(
        `/webhooks/${name}`,
        { bodyLimit: WEBHOOK_LIMIT_BYTES },
        async ({ headers, body }) => {
          const event = await provider?.verifyWebhook({ headers, rawBody: String(body) });
          if (!event)
            throw new Refusal('invalid_input', 'This webhook is not signed by the provider.');
          await queueReread(ctx, event);
          return {};
        },
      );
    }
  });
};
