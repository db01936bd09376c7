import { expect, it } from 'vitest';
import type { Start } from './rig';
import { expectAllToMean, paid, refunded } from './steps';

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
    const rig = await start();
    const { key, ref } = await paid(rig);
    await expectAllToMean(rig, rig.webhooks.aboutPayment(ref), { about: 'payment', key });
  });

  it('names the payment that a dispute is about', async () => {
    const rig = await start();
    const { key, ref } = await paid(rig);
    rig.world.dispute(ref, 'open');
    await expectAllToMean(rig, rig.webhooks.aboutDispute(ref), { about: 'payment', key });
  });

  it('names a refund by its own key', async () => {
    const rig = await start();
    const { key, ref } = await refunded(rig);
    await expectAllToMean(rig, rig.webhooks.aboutRefund(ref), { about: 'refund', key });
  });

  it('makes nothing of other events', async () => {
    const rig = await start();
    await expectAllToMean(rig, rig.webhooks.unrelated(), { about: 'nothing' });
  });
}
