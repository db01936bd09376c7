import { expect, it } from 'vitest';
import type { Start } from './harness';
import { paid, PRICE } from './steps';

export function disputeContract(start: Start) {
  it.each(['won', 'lost'] as const)('follows a dispute from open to %s', async (verdict) => {
    const harness = await start();
    const { ref } = await paid(harness);
    for (const status of ['open', verdict] as const) {
      harness.simulator.dispute(ref, status);
      expect(await harness.provider.read(ref)).toMatchObject({
        status: 'succeeded',
        dispute: { status, amountCents: PRICE },
      });
    }
  });

  it('counts an inquiry only once it has become a dispute', async () => {
    const harness = await start();
    const { ref } = await paid(harness);
    harness.simulator.inquire(ref);
    expect(await harness.provider.read(ref)).toMatchObject({ status: 'succeeded', dispute: null });

    harness.simulator.dispute(ref, 'open');
    expect(await harness.provider.read(ref)).toMatchObject({ dispute: { status: 'open' } });
  });

  it("keeps one payment's dispute off another", async () => {
    const harness = await start();
    const [disputed, questioned] = [await paid(harness), await paid(harness)];
    harness.simulator.inquire(questioned.ref);
    harness.simulator.dispute(disputed.ref, 'open');
    expect(await harness.provider.read(questioned.ref)).toMatchObject({ dispute: null });
  });
}
