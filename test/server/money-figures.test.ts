import { expect, test } from 'vitest';
import { booked, complete, runQuotedCommand } from '../support/bookings';
import { at } from '../support/people';
import { world } from './world';

async function undoNoShow(feeCents?: number) {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow', feeCents });
  await runQuotedCommand(pro, id, { action: 'undoNoShow' });
  return pro;
}

/** Sells $60 with $6 of tax and a $10 tip, then refunds $25 of the service and $4 of the tip. */
async function refundPartOfSale() {
  const { pro, client, id } = await booked(world);
  await pro.api.updateBusiness({ taxRatePct: 10 });
  await world.passTo(at('11:00'));
  await complete(pro, id, { collect: 'saved_card', tipCents: 10_00 });
  await world.runJobs();
  const appointment = await runQuotedCommand(pro, id, {
    action: 'refund',
    serviceCents: 25_00,
    tipCents: 4_00,
  });
  return { pro, client, appointment };
}

test('a list shows the part of a deposit that is still held after an undone no-show', async () => {
  const pro = await undoNoShow(5_00);

  expect((await pro.api.getHome({})).appointments).toMatchObject([{ paidCents: 5_00 }]);
});

test('an undone no-show comes out of kept fees, and is not listed as a refund', async () => {
  const pro = await undoNoShow();

  expect((await pro.api.getMoney({ period: 'day' })).figures).toMatchObject({
    keptFees: 0,
    refunds: 0,
    takings: 0,
    held: 20_00,
  });
});

test('tips and tax are net of refunds', async () => {
  const { pro } = await refundPartOfSale();

  expect((await pro.api.getMoney({ period: 'day' })).figures).toMatchObject({
    services: 60_00,
    refunds: -25_00,
    tax: 3_50,
    tips: 6_00,
    takings: 44_50,
  });
});

test("a client's spend splits a refund as Money does", async () => {
  const { pro, appointment } = await refundPartOfSale();

  expect((await pro.api.getClient({ id: appointment.client!.id })).spend).toMatchObject({
    serviceCents: 60_00,
    refundCents: -25_00,
    taxCents: 3_50,
    tipCents: 6_00,
  });
});

test("a refund's email keeps the original price", async () => {
  const { client } = await refundPartOfSale();
  await world.runJobs();

  expect(world.mailbox.to(client).at(-1)!.text).toContain(
    'Price: $60.00\nTax: $6.00\nTip: $10.00\nRefunded or waived: $31.50\nPaid: $44.50',
  );
});

test('a waived fee comes out of kept fees', async () => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow' });
  await runQuotedCommand(pro, id, { action: 'reduceFee', feeCents: 15_00 });

  expect((await pro.api.getMoney({ period: 'day' })).figures).toMatchObject({
    keptFees: 15_00,
    refunds: 0,
  });
});
