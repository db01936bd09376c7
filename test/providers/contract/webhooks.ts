import { expect, it } from 'vitest';
import type { Start } from './harness';
import { expectWebhookEvent, paid, refunded } from './steps';

export function webhookContract(start: Start) {
  it('believes no delivery that is unsigned, wrongly signed or stale', async () => {
    const { provider, webhooks } = await start();
    expect(await provider.verifyWebhook({ ...webhooks.wronglySigned(), headers: {} })).toBeNull();
    expect(await provider.verifyWebhook(webhooks.wronglySigned())).toBeNull();
    expect(await provider.verifyWebhook(webhooks.stale())).toBeNull();
  });

  it.each(['', 'not json'])('believes no delivery whose body is "%s"', async (rawBody) => {
    const { provider, webhooks } = await start();
    expect(await provider.verifyWebhook({ ...webhooks.wronglySigned(), rawBody })).toBeNull();
  });

  it('names a payment by the key that opened it', async () => {
    const harness = await start();
    const { key, ref } = await paid(harness);
    await expectWebhookEvent(harness, harness.webhooks.aboutPayment(ref), {
      about: 'payment',
      key,
    });
  });

  it('names the payment that a dispute is about', async () => {
    const harness = await start();
    const { key, ref } = await paid(harness);
    harness.simulator.dispute(ref, 'open');
    await expectWebhookEvent(harness, harness.webhooks.aboutDispute(ref), {
      about: 'payment',
      key,
    });
  });

  it('names a refund by its own key', async () => {
    const harness = await start();
    const { key, ref } = await refunded(harness);
    await expectWebhookEvent(harness, harness.webhooks.aboutRefund(ref), { about: 'refund', key });
  });

  it('makes nothing of other events', async () => {
    const harness = await start();
    await expectWebhookEvent(harness, harness.webhooks.unrelated(), { about: 'nothing' });
  });
}
