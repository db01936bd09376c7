import { HOUR, MINUTE } from '@fullchair/domain';
import { transferBalance } from '@fullchair/server/modules/ledger/transfers';
import { unlockStaleJobs } from '@fullchair/server/platform/worker';
import { listStalledItems, retryStalledItem } from '@fullchair/server/workflows/stalled-items';
import { expect, test, vi } from 'vitest';
import {
  approvePayment,
  booked,
  cancelAsClient,
  chargedCents,
  checkOut,
  complete,
  getLastPathSegment,
} from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { createRouteSamples, PRIVATE_MARKER } from '../support/route-samples';
import { world } from './world';

async function listStalledItemsOf({ business }: Pro) {
  return (await listStalledItems(world.server.ctx)).filter(
    ({ businessId }) => businessId === business.id,
  );
}

test('a payment is listed once it has been pending for over an hour', async () => {
  const { pro } = await booked(world, { onCapture: 'pending' });
  expect(await listStalledItemsOf(pro)).toEqual([]);

  world.setClock(Date.now() + HOUR + 1);
  expect(await listStalledItemsOf(pro)).toMatchObject([{ kind: 'payment', state: 'capturing' }]);
});

test('retrying a failed refund sends it before its scheduled retry', async () => {
  const { pro, client, id } = await booked(world);
  world.gateway.switches.refunds = 'failed';
  await cancelAsClient(client, id);
  await world.runJobs();
  const [refund] = await listStalledItemsOf(pro);

  world.gateway.switches.refunds = 'succeeded';
  await retryStalledItem(world.server.ctx, refund);
  await world.runJobs();

  expect(await chargedCents(world, id)).toBe(0);
});

test('retrying a rejected transfer removes it from the list', async () => {
  const { pro, id } = await booked(world);
  await complete(pro, id);
  world.gateway.switches.transfers = 'refused';
  await transferBalance(world.server.ctx, { businessId: pro.business.id });
  const [transfer] = await listStalledItemsOf(pro);
  expect(transfer).toMatchObject({ kind: 'transfer', state: 'balance_insufficient' });

  world.gateway.switches.transfers = 'sent';
  await retryStalledItem(world.server.ctx, transfer);
  await world.runJobs();

  expect(await listStalledItemsOf(pro)).toEqual([]);
});

test('the untransferable balance of a deleted business is listed', async () => {
  const { pro, id } = await booked(world);
  await complete(pro, id);
  world.gateway.setAccountReady(pro.business.payoutAccountId!, false);
  await pro.api.deleteAccount({ shownFeeCents: 0 });
  await world.passTo(Date.now() + 2 * HOUR);

  // The $20 deposit, less $0.30 processing and $6.00 commission.
  expect(await listStalledItemsOf(pro)).toMatchObject([{ kind: 'balance', amountCents: 13_70 }]);
});

test.each([
  { lockedMinutes: 4, expectedEmailCount: 0 },
  { lockedMinutes: 6, expectedEmailCount: 1 },
])(
  'a job locked for $lockedMinutes minutes runs $expectedEmailCount times',
  async ({ lockedMinutes, expectedEmailCount }) => {
    const { client } = await booked(world);
    await world.query(
      "update graphile_worker._private_jobs set locked_by = 'crashed', locked_at = $1",
      [new Date(Date.now() - lockedMinutes * MINUTE).toISOString()],
    );

    await unlockStaleJobs(world.server.ctx);
    await world.runJobs();

    expect(world.mailbox.to(client)).toHaveLength(expectedEmailCount);
  },
);

test('a job that is unlocked while it runs still schedules its next run', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  const { bookingId, payUrl } = await checkOut(client, pro.service.id, at('10:00'));
  await approvePayment(world, payUrl, { onCapture: 'pending' });
  vi.spyOn(world.gateway.payments.card, 'read').mockImplementationOnce(async () => {
    world.setClock(Date.now() + 6 * MINUTE);
    await unlockStaleJobs(world.server.ctx);
    return { status: 'processing' };
  });
  await world.passTo(Date.now() + MINUTE);

  world.gateway.settle(getLastPathSegment(payUrl), 'succeeded');
  await world.passTo(Date.now() + HOUR);

  expect(await client.api.getVisit({ ref: bookingId })).toMatchObject({ isConfirmed: true });
});

test('logs contain no sign-in code, token, name or email address', async () => {
  const { pro, client, bookingId } = await createRouteSamples(world);
  const linkToken = getLastPathSegment((await pro.api.getAppointment({ id: bookingId })).payLink);
  await world.guest.getVisit({ ref: linkToken });
  await pro.api.listClients({ search: PRIVATE_MARKER });
  await world.guest.requestCode({ email: client.email });
  const code = world.mailbox.to(client)[0].subject.slice(0, 6);
  await world.guest.verifyCode({ email: client.email, code });
  world.mailbox.isDown = true;
  await world.runJobs();

  const log = world.logLines.join('');
  expect(log).toContain('job failed');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [
    linkToken,
    client.token,
    pro.token,
    client.email,
    pro.email,
    PRIVATE_MARKER,
  ]) {
    expect(log).not.toContain(secret);
  }
});
