import { HOUR } from '@fullchair/domain';
import { expect, test } from 'vitest';
import {
  approvePayment,
  booked,
  chargedCents,
  complete,
  getLastPathSegment,
  paymentsOf,
  runQuotedCommand,
  startPayingByLink,
} from '../support/bookings';
import { at } from '../support/people';
import { world } from './world';

/** Completes a $60 booking with a $20 deposit, leaving $40 to pay by link. */
async function completeByLink(tipCents = 0) {
  const { pro, client, id } = await booked(world);
  await world.passTo(at('11:00'));
  const { payLink } = await complete(pro, id, { collect: 'link', tipCents });
  return { pro, client, id, payLink };
}

test('a tip added on the pay link is earned with no fee on it', async () => {
  const { pro, id, payLink } = await completeByLink();

  await approvePayment(world, await startPayingByLink(world, payLink, 'paypal', 10_00));

  expect(await chargedCents(world, id)).toBe(70_00);
  expect(await pro.api.getAppointment({ id })).toMatchObject({
    owedCents: 0,
    breakdown: { tipCents: 10_00, processingFeeCents: 90, proceedsCents: 63_10 },
    client: { totalSpendCents: 70_00 },
  });
});

test('the tip of a failed payment is not owed', async () => {
  const { client, id, payLink } = await completeByLink();

  const payUrl = await startPayingByLink(world, payLink, 'card', 10_00);
  await approvePayment(world, payUrl, { onCapture: 'failed' });

  expect(await client.api.getVisit({ ref: id })).toMatchObject({
    owedCents: 40_00,
    canAddTip: true,
  });
});

test('the tip of a pending payment joins the bill when the payment clears', async () => {
  const { client, id, payLink } = await completeByLink();
  const payUrl = await startPayingByLink(world, payLink, 'paypal', 10_00);
  await approvePayment(world, payUrl, { onCapture: 'pending' });

  world.gateway.settle(getLastPathSegment(payUrl), 'succeeded');
  await world.passTo(Date.now() + HOUR);

  expect(await client.api.getVisit({ ref: id })).toMatchObject({
    bill: { tipCents: 10_00 },
    paidCents: 70_00,
  });
});

test('after the tip is changed, the earlier payment page takes nothing', async () => {
  const { id, payLink } = await completeByLink();
  const earlierUrl = await startPayingByLink(world, payLink, 'card', 15_00);
  const laterUrl = await startPayingByLink(world, payLink, 'card', 5_00);

  await approvePayment(world, earlierUrl);
  await approvePayment(world, laterUrl);

  expect(await chargedCents(world, id)).toBe(65_00);
});

test('a tip is not taken once the balance has been paid in cash', async () => {
  const { pro, id, payLink } = await completeByLink();
  const payUrl = await startPayingByLink(world, payLink, 'card', 10_00);

  await runQuotedCommand(pro, id, { action: 'recordCash' });
  await approvePayment(world, payUrl);

  expect(await chargedCents(world, id)).toBe(20_00);
});

test('an added tip can be refunded', async () => {
  const { pro, id, payLink } = await completeByLink();
  await approvePayment(world, await startPayingByLink(world, payLink, 'card', 10_00));

  await runQuotedCommand(pro, id, { action: 'refund', serviceCents: 0, tipCents: 10_00 });
  await world.runJobs();

  expect(await chargedCents(world, id)).toBe(60_00);
});

test("the provider's page says that the amount includes a tip", async () => {
  const { id, payLink } = await completeByLink();

  await startPayingByLink(world, payLink, 'card', 10_00);

  expect((await paymentsOf(world, id)).at(-1).description).toMatch(/^Balance and tip for Gel set/);
});

test('a second tip is refused', async () => {
  const { payLink } = await completeByLink(5_00);

  await expect(startPayingByLink(world, payLink, 'card', 10_00)).rejects.toThrow(
    "A tip can't be added",
  );
});

test('a tip on a no-show fee is refused', async () => {
  const { pro, id } = await booked(world, { method: 'paypal' });
  world.setClock(at('10:15'));
  const { payLink } = await runQuotedCommand(pro, id, { action: 'markNoShow' });

  await expect(startPayingByLink(world, payLink, 'card', 10_00)).rejects.toThrow(
    "A tip can't be added",
  );
});

test('a tip above the price needs confirmation', async () => {
  const { payLink } = await completeByLink();

  await expect(startPayingByLink(world, payLink, 'card', 1200_00)).rejects.toMatchObject({
    code: 'needs_confirmation',
    message: 'Your $1,200 tip is more than the $60 price.',
  });
});

test("a failed payment's email tells the pro what is owed without the tip", async () => {
  const { pro, payLink } = await completeByLink();
  await approvePayment(world, await startPayingByLink(world, payLink, 'card', 10_00), {
    onCapture: 'failed',
  });
  await world.runJobs();

  expect(world.mailbox.to(pro).at(-1)!.text).toContain('$40.00 is still owed.');
});
