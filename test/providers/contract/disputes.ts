import { expect, it } from 'vitest';
import type { Start } from './rig';
import { paid, PRICE } from './steps';

export function disputeContract(start: Start) {
  it.each(['won', 'lost'] as const)('follows a dispute from open to %s', async (verdict) => {
    const rig = await start();
    const { ref } = await paid(rig);
    for (const status of ['open', verdict] as const) {
      rig.world.dispute(ref, status);
      expect(await rig.provider.read(ref)).toMatchObject({
        status: 'succeeded',
        dispute: { status, amountCents: PRICE },
      });
    }
  });

  it('counts an inquiry only once it has become a dispute', async () => {
    const rig = await start();
    const { ref } = await paid(rig);
    rig.world.inquire(ref);
    expect(await rig.provider.read(ref)).toMatchObject({ status: 'succeeded', dispute: null });

    rig.world.dispute(ref, 'open');
    expect(await rig.provider.read(ref)).toMatchObject({ dispute: { status: 'open' } });
  });

  it("keeps one payment's dispute off another", async () => {
    const rig = await start();
    const [disputed, questioned] = [await paid(rig), await paid(rig)];
    rig.world.inquire(questioned.ref);
    rig.world.dispute(disputed.ref, 'open');
    expect(await rig.provider.read(questioned.ref)).toMatchObject({ dispute: null });
  });
}
