import { randomUUID } from 'node:crypto';
import { HOUR } from '@fullchair/domain';
import { expect, test } from 'vitest';
import {
  book,
  booked,
  chargedCents,
  checkOut,
  complete,
  fillForm,
  runQuotedCommand,
} from '../support/bookings';
import { importFile } from '../support/imports';
import { at, newClient, newPro } from '../support/people';
import { photoOf } from '../support/photos';
import { world } from './world';

/** The tables, queued jobs included, in which any of these words appears. */
async function tablesMentioning(...words: string[]) {
  const tables = await world.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')",
  );
  const found = [];
  for (const { name } of tables) {
    if (
      (await world.query(`select 1 from ${name} as row where row::text ~* $1`, [words.join('|')]))
        .length > 0
    )
      found.push(name);
  }
  return found;
}

test("a client is erased everywhere but a signed consent, and the pro's totals stand", async () => {
  const otherCards = structuredClone(world.gateway.records.cards);
  const pro = await newPro(world, { business: { trade: 'tattoo_artist' } });
  const client = await newClient(world, 'Quillon Vexley', 'qv.private@example.com');
  await importFile(
    world,
    pro,
    `Name,Email,Phone,Note\n${client.name},${client.email},2125550177,Quillon likes tea`,
  );
  const [past, soon, later] = [
    await book(world, client, pro),
    await book(world, client, pro, { start: at('18:00') }),
    await book(world, client, pro, { start: at('10:00', '2027-03-01') }),
  ];
  await runQuotedCommand(
    pro,
    await book(world, client, pro, { start: at('14:00') }),
    { action: 'cancel', askedBy: 'pro' },
    'Sorry Quillon',
  );
  await client.api.sendMessage({
    as: 'client',
    ref: pro.business.slug,
    id: randomUUID(),
    text: 'Call me on 2125550177',
  });
  await client.api.sendDesignRequest({
    slug: pro.business.slug,
    description: 'The word Vexley',
    placement: 'Arm',
    sizeCm: 9,
    images: [await photoOf()],
  });
  const [consent] = (await client.api.getVisit({ ref: past })).forms;
  await client.api.answerVisitForm({ ref: past, formId: consent!.id, ...fillForm(consent!) });
  world.setClock(at('11:00'));
  await pro.api.setIdChecked({ id: past, idChecked: true });
  await complete(pro, past, { collect: 'saved_card' });
  await checkOut(client, (await newPro(world)).service.id, at('15:00'));
  await world.guest.requestCode({ email: client.email });

  expect(await client.api.previewDeletion({})).toEqual({
    visits: { count: 2, feeCents: 30_00, refundCents: 20_00, owedCents: 0 },
    business: null,
  });
  await expect(client.api.deleteAccount({ shownFeeCents: 0 })).rejects.toMatchObject({
    code: 'amount_changed',
  });
  world.gateway.switches.refunds = 'pending';
  await client.api.deleteAccount({ shownFeeCents: 30_00 });
  await expect(client.api.getMe({})).rejects.toMatchObject({ code: 'signed_out' });
  await world.passTo(Date.now() + HOUR);
  await expect(world.signIn(client.email)).rejects.toThrow('being deleted');
  const before = await pro.api.getMoney({ period: 'year' });

  for (const ref of Object.keys(world.gateway.records.refunds))
    world.gateway.settleRefund(ref, 'succeeded');
  for (const hours of [1, 1]) await world.passTo(Date.now() + hours * 24 * HOUR);
  expect(await tablesMentioning('quillon', 'vexley', 'qv.private', '2125550177')).toEqual([
    'public.form_responses',
  ]);
  expect(
    await world.query("select kind from form_responses as row where row::text ~* 'vexley'"),
  ).toEqual([{ kind: 'consent' }]);
  expect([
    await chargedCents(world, soon),
    await chargedCents(world, later),
    world.gateway.records.cards,
    await world.query('select id from photos'),
  ]).toEqual([30_00, 0, otherCards, []]);
  expect((await pro.api.getMoney({ period: 'year' })).figures).toEqual(before.figures);
  expect((await pro.api.listClients({})).items).toMatchObject([
    { name: 'Deleted client', totalSpendCents: 90_00 },
  ]);
  expect((await world.signIn(client.email)).id).not.toBe(client.id);
});

test("a pro's clients are refunded in full, the balance is sent, and the business goes", async () => {
  const pro = await newPro(world, {
    business: { name: 'Nails by Zephyrine' },
    service: { name: "Zephyrine's special" },
  });
  await pro.api.updateMe({ displayName: 'Zephyrine Okonkwo' });
  const client = await newClient(world);
  const [past, soon] = [
    await book(world, client, pro),
    await book(world, client, pro, { start: at('12:00') }),
  ];
  world.setClock(at('11:00'));
  await complete(pro, past, { collect: 'saved_card' });

  expect((await pro.api.previewDeletion({})).business).toEqual({
    bookingCount: 1,
    refundCents: 20_00,
    balanceCents: 53_10,
  });
  await pro.api.deleteAccount({ shownFeeCents: 0 });
  await expect(client.api.getProvider({ slug: pro.business.slug })).rejects.toMatchObject({
    code: 'not_found',
  });
  await world.runJobs();
  await world.passTo(Date.now() + HOUR);

  expect(await tablesMentioning('zephyrine', 'okonkwo', pro.email)).toEqual([]);
  expect([
    await chargedCents(world, soon),
    Object.values(world.gateway.records.transfers),
  ]).toMatchObject([0, [{ amountCents: 53_10 }]]);
  expect(await client.api.getVisit({ ref: past })).toMatchObject({
    paidCents: 60_00,
    provider: { name: 'Closed business' },
  });
});

test('a record added after an account was deleted is not erased with that account', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  await client.api.deleteAccount({ shownFeeCents: 0 });
  const { id } = await pro.api.addClient({ name: client.name, phone: '', email: client.email });

  await world.passTo(Date.now() + HOUR);

  expect(await pro.api.getClient({ id })).toMatchObject({ name: client.name, hasAccount: false });
});

test('a deletion is confirmed by one email', async () => {
  const client = await newClient(world);

  await client.api.deleteAccount({ shownFeeCents: 0 });
  await world.runJobs();
  await world.passTo(Date.now() + HOUR);

  expect(world.mailbox.to(client)).toMatchObject([{ subject: 'Your account is deleted' }]);
});

test('the preview names what the client already owes', async () => {
  const { pro, client, id } = await booked(world, { method: 'paypal' });
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow' });

  expect((await client.api.previewDeletion({})).visits).toMatchObject({ owedCents: 40_00 });
});

test('a deleted client cannot be messaged while their erasure is pending', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  const { id: ref } = await pro.api.addClient({
    name: client.name,
    phone: '',
    email: client.email,
  });
  await client.api.deleteAccount({ shownFeeCents: 0 });

  await expect(
    pro.api.sendMessage({ as: 'pro', ref, id: randomUUID(), text: 'Hi' }),
  ).rejects.toThrow('deleted their account');
});

test("a closed business's thread opens and says that it has closed", async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  await pro.api.deleteAccount({ shownFeeCents: 0 });

  expect(await client.api.getThread({ as: 'client', ref: pro.business.slug })).toMatchObject({
    closedBecause: 'This business has closed.',
  });
});
