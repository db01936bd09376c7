import { randomUUID } from 'node:crypto';
import { addDays, MAX_NOTES, Refusal, takingsOf } from '@fullchair/domain';
import type { Command, Input } from '@fullchair/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  book,
  bookByHand,
  booked,
  checkOut,
  complete,
  runQuotedCommand,
  startsOn,
} from '../support/bookings';
import { at, newClient, newPro, uniqueEmail } from '../support/people';
import type { Pro } from '../support/people';
import { world } from './world';

const add = async (pro: Pro, name: string, contact = {}) =>
  (await pro.api.addClient({ name, phone: '', email: '', ...contact })).id;
const names = async (pro: Pro, query: Input<'listClients'> = {}) =>
  (await pro.api.listClients(query)).items.map(({ name }) => name);
const write = (pro: Pro, id: string, text: string) =>
  pro.api.saveNote({ id, noteId: randomUUID(), text, isPinned: false, isFormula: false });

async function visit(pro: Pro, id: string, date: string, tipCents = 0) {
  return complete(pro, (await bookByHand(pro, at('10:00', date), { client: { id } })).id, {
    tipCents,
  });
}

async function miss(pro: Pro, id: string, date: string) {
  return runQuotedCommand(pro, (await bookByHand(pro, at('10:00', date), { client: { id } })).id, {
    action: 'markNoShow',
  });
}

test('search ignores case, accents and phone punctuation', async () => {
  const pro = await newPro(world);
  await add(pro, 'Zoë Marín', { phone: '512.555.0101', email: 'ZM@Example.com' });
  await add(pro, 'Dev O’Hara');
  for (const search of ['zoe', 'MARIN zo', '(512) 555-01', '+1 512 555 0101', 'zm@example']) {
    expect(await names(pro, { search })).toEqual(['Zoë Marín']);
  }
  expect([await names(pro, { search: "o'hara" }), await names(pro, { search: '%' })]).toEqual([
    ['Dev O’Hara'],
    [],
  ]);
  await expect(add(pro, 'Kim', { phone: '555' })).rejects.toMatchObject({
    fields: { phone: expect.any(String) },
  });
});

test('Regular comes with the third visit and fades after 90 days, in marks and filters alike', async () => {
  const pro = await newPro(world);
  const id = await add(pro, 'Marcus Bell');
  await visit(pro, id, '2026-12-01');
  expect((await visit(pro, id, '2026-12-22')).client).toMatchObject({ isRegular: false });
  expect((await visit(pro, id, '2027-01-12', 8_00)).client).toMatchObject({
    isRegular: true,
    avgIntervalDays: 21,
    totalSpendCents: 188_00,
  });
  expect(await pro.api.getClient({ id })).toMatchObject({
    dueOn: '2027-02-02',
    spend: { serviceCents: 180_00, tipCents: 8_00 },
  });
  expect(await names(pro, { filter: 'due_back' })).toEqual(['Marcus Bell']);

  for (const [days, isRegular] of [
    [90, true],
    [91, false],
  ] as const) {
    world.setClock(at(isRegular ? '23:59' : '00:00', addDays('2027-01-12', days)));
    expect(await pro.api.getClient({ id })).toMatchObject({ isRegular });
    expect(
      [await names(pro, { filter: 'regulars' }), await names(pro, { filter: 'slipping' })].map(
        ({ length }) => length > 0,
      ),
    ).toEqual([isRegular, !isRegular]);
  }
});

test('the No-show mark comes with the second, asks for full prepayment, and goes with an undo', async () => {
  const pro = await newPro(world, { policy: { prepayAfterNoShows: true } });
  const client = await newClient(world);
  const id = await add(pro, client.name, { email: client.email });
  const deposit = async () =>
    (await client.api.getOffer({ serviceId: pro.service.id, start: at('10:00') })).deal
      .depositCents;

  expect([(await miss(pro, id, '2027-01-05')).client!.isNoShow, await deposit()]).toEqual([
    false,
    20_00,
  ]);
  const second = await miss(pro, id, '2027-01-12');
  expect([second.client!.isNoShow, await deposit()]).toEqual([true, 60_00]);
  expect([await names(pro, { filter: 'no_shows' }), await names(pro, { filter: 'owing' })]).toEqual(
    [[client.name], [client.name]],
  );
  expect([
    (await runQuotedCommand(pro, second.id, { action: 'undoNoShow' })).client!.isNoShow,
    await deposit(),
  ]).toEqual([false, 20_00]);
});

test('a blocked client sees no free times and cannot book', async () => {
  const { pro, client, id } = await booked(world);
  await pro.api.editClient({
    id: (await pro.api.getAppointment({ id })).client!.id,
    isBlocked: true,
  });
  expect(await startsOn(client, pro.service.id)).toEqual([]);
  await expect(checkOut(client, pro.service.id, at('15:00'))).rejects.toMatchObject({
    code: 'time_not_offered',
  });
});

test('nothing sent to a client holds notes or marks', async () => {
  const { pro, client, id } = await booked(world);
  await write(pro, (await pro.api.getAppointment({ id })).client!.id, 'Talks too much');
  const seen = JSON.stringify([
    await client.api.getVisit({ ref: id }),
    await client.api.listVisits({ when: 'upcoming' }),
    await client.api.getProvider({ slug: pro.business.slug }),
    await client.api.getOffer({ serviceId: pro.service.id, start: at('15:00') }),
  ]);
  expect(seen).not.toMatch(/Talks|isRegular|isNoShow|isBlocked|noShowCount|commission/);
});

describe('accounts and records', () => {
  test('a client who signs up later is linked, and the record keeps what the pro wrote', async () => {
    const [pro, email] = [await newPro(world), uniqueEmail('zoe')];
    const id = await add(pro, 'Zoë M. (curls)', { email });
    await bookByHand(pro, at('10:00'), { client: { id } });
    const client = await newClient(world, 'ZOE Marin', email);

    expect((await client.api.listVisits({ when: 'upcoming' })).items).toHaveLength(1);
    expect(await pro.api.getClient({ id })).toMatchObject({
      name: 'Zoë M. (curls)',
      hasAccount: true,
    });
  });

  test('a shared email makes two records and a hint, and no contact details make neither', async () => {
    const [pro, email] = [await newPro(world), uniqueEmail('family')];
    const [id] = [
      await add(pro, 'Renée Dubé', { email }),
      await add(pro, 'Kim'),
      await add(pro, 'Sam'),
    ];
    await book(world, await newClient(world, 'Léo Dubé', email), pro);

    expect(await names(pro)).toEqual(['Kim', 'Léo Dubé', 'Renée Dubé', 'Sam']);
    const [pair, ...others] = await pro.api.listDuplicates({});
    expect([pair!.map(({ name }) => name).sort(), others]).toEqual([
      ['Léo Dubé', 'Renée Dubé'],
      [],
    ]);
    await pro.api.keepApart({
      id: id!,
      otherId: (await pro.api.getClient({ id: id! })).possibleDuplicates[0]!.id,
    });
    expect(await pro.api.listDuplicates({})).toEqual([]);
  });

  test('undoing a link leaves the account only what it booked itself, for good', async () => {
    const [pro, client] = [await newPro(world), await newClient(world)];
    const id = await add(pro, 'Rina Kato Sr', { email: client.email });
    await bookByHand(pro, at('08:00'), { client: { id } });
    const own = await book(world, client, pro);
    await pro.api.unlinkClient({ id });
    await client.api.updateMe({ displayName: 'Rina Kato Jr' });

    expect((await client.api.listVisits({ when: 'upcoming' })).items).toMatchObject([{ id: own }]);
    expect(await pro.api.getClient({ id })).toMatchObject({
      hasAccount: false,
      possibleDuplicates: [],
    });
  });

  test('a merge keeps every booking, note, cent and block', async () => {
    const [pro, client] = [await newPro(world), await newClient(world)];
    const id = await add(pro, 'Rina Kato', { email: client.email, phone: '5125550101' });
    const otherId = await add(pro, 'Rina K', { phone: '5125550102' });
    await visit(pro, id, '2026-12-01');
    await visit(pro, otherId, '2026-12-15', 5_00);
    await visit(pro, otherId, '2026-12-29');
    await write(pro, otherId, 'Almond shape');
    await pro.api.editClient({ id: otherId, isBlocked: true });

    const { merged, newlyVisibleBookings } = await pro.api.previewMerge({ id, otherId });
    await pro.api.mergeClients({ id, otherId });
    const record = await pro.api.getClient({ id });
    expect([merged, newlyVisibleBookings]).toMatchObject([
      { completedCount: 3, totalSpendCents: 185_00, isRegular: true, isBlocked: true },
      2,
    ]);
    expect(record).toMatchObject(merged);
    expect(record.notes.map(({ text }) => text).sort()).toEqual([
      'Almond shape',
      'Merged with Rina K, +15125550102',
    ]);
    expect((await client.api.listVisits({ when: 'past' })).items).toHaveLength(3);
  });

  test("a merge keeps the merged record's opt-out from suggestions", async () => {
    const [pro, client] = [await newPro(world), await newClient(world)];
    const id = await add(pro, 'Rina K');
    const otherId = await add(pro, client.name, { email: client.email });
    const thread = { as: 'client', ref: pro.business.slug } as const;
    await client.api.setNudges({ ...thread, nudges: false });

    await pro.api.mergeClients({ id, otherId });

    expect(await client.api.getThread(thread)).toMatchObject({ nudges: false });
  });

  test("undoing a link keeps the account's opt-out from suggestions", async () => {
    const [pro, client] = [await newPro(world), await newClient(world)];
    const id = await add(pro, client.name, { email: client.email });
    const thread = { as: 'client', ref: pro.business.slug } as const;
    await client.api.setNudges({ ...thread, nudges: false });

    await pro.api.unlinkClient({ id });

    expect(await client.api.getThread(thread)).toMatchObject({ nudges: false });
  });

  test('a note can be edited after a merge took the record above the note limit', async () => {
    const pro = await newPro(world);
    const [id, otherId] = [await add(pro, 'Kim'), await add(pro, 'Kim')];
    await world.query(
      "insert into client_notes (client_id, text, at) select $1, 'Note', $2 from generate_series(1, $3)",
      [id, new Date().toISOString(), MAX_NOTES],
    );
    const note = { noteId: randomUUID(), text: 'Almond shape', isPinned: false, isFormula: false };
    await pro.api.saveNote({ ...note, id: otherId });
    await pro.api.mergeClients({ id, otherId });

    await pro.api.saveNote({ ...note, id, isPinned: true });

    expect((await pro.api.getClient({ id })).notes[0]).toMatchObject({
      text: 'Almond shape',
      isPinned: true,
    });
    await expect(write(pro, id, 'One more')).rejects.toThrow(`up to ${MAX_NOTES} notes`);
  });

  test("two accounts' records cannot be merged", async () => {
    const { pro } = await booked(world);
    await book(world, await newClient(world), pro, { start: at('12:00') });
    const [one, other] = (await pro.api.listClients({})).items;
    await expect(pro.api.mergeClients({ id: one!.id, otherId: other!.id })).rejects.toThrow(
      'two different accounts',
    );
  });
});

test("a record's totals always equal a recount of its history", async () => {
  const commands = fc.constantFrom<Command>(
    { action: 'complete', priceCents: 45_00, tipCents: 7_00, collect: 'cash' },
    { action: 'complete', priceCents: 80_00, tipCents: 0, collect: 'link' },
    { action: 'cancel', askedBy: 'client' },
    { action: 'markNoShow' },
    { action: 'undoNoShow' },
    { action: 'recordCash' },
    { action: 'reduceFee', feeCents: 10_00 },
    { action: 'refund', serviceCents: 5_00, tipCents: 1_00 },
  );
  const bookings = fc.array(
    fc.record({
      isOthers: fc.boolean(),
      commands: fc.array(commands, { minLength: 1, maxLength: 4 }),
    }),
    { minLength: 2, maxLength: 5 },
  );
  await fc.assert(
    fc.asyncProperty(bookings, async (plans) => {
      const pro = await newPro(world);
      const [id, otherId] = [await add(pro, 'Kim'), await add(pro, 'Kim')];
      const ids = [];
      for (const [day, plan] of plans.entries()) {
        ids.push(
          (
            await bookByHand(pro, at('10:00', addDays('2027-01-04', day)), {
              client: { id: plan.isOthers ? otherId : id },
            })
          ).id,
        );
        for (const command of plan.commands)
          await runQuotedCommand(pro, ids.at(-1)!, command).catch((error) =>
            expect(error).toBeInstanceOf(Refusal),
          );
      }
      await pro.api.mergeClients({ id, otherId });

      const history = await Promise.all(
        ids.map((bookingId) => pro.api.getAppointment({ id: bookingId })),
      );
      const those = (status: string) => history.filter((booking) => booking.status === status);
      const record = await pro.api.getClient({ id });
      expect(record).toMatchObject({
        completedCount: those('completed').length,
        noShowCount: those('no_show').length,
        lateCancelCount: those('late_cancelled').length,
        lastVisit: those('completed').at(-1)?.start.slice(0, 10) ?? null,
        owedCents: history.reduce((sum, { owedCents }) => sum + owedCents, 0),
        totalSpendCents: history.reduce(
          (sum, { breakdown }) => sum + (breakdown ? takingsOf(breakdown) : 0),
          0,
        ),
      });
      expect(Object.values(record.spend).reduce((sum, cents) => sum + cents)).toBe(
        record.totalSpendCents,
      );
    }),
    { seed: 2027, numRuns: 12 },
  );
});

test('a client kept apart from a merged record is not suggested as a duplicate again', async () => {
  const [pro, email] = [await newPro(world), uniqueEmail('family')];
  const keptId = await add(pro, 'Renée Dubé', { email });
  const removedId = await add(pro, 'Renee D', { email });
  const relativeId = await add(pro, 'Léo Dubé', { email });
  await pro.api.keepApart({ id: removedId, otherId: relativeId });

  await pro.api.mergeClients({ id: keptId, otherId: removedId });

  expect(await pro.api.listDuplicates({})).toEqual([]);
});

test('a client with only notes can be removed', async () => {
  const pro = await newPro(world);
  const id = await add(pro, 'Kim');
  await pro.api.saveNote({
    id,
    noteId: crypto.randomUUID(),
    text: 'Wrong list',
    isPinned: false,
    isFormula: false,
  });

  await pro.api.removeClient({ id });

  expect(await names(pro)).toEqual([]);
});

test('a client with a booking cannot be removed', async () => {
  const pro = await newPro(world);
  const { client } = await bookByHand(pro, at('10:00'));

  await expect(pro.api.removeClient({ id: client!.id })).rejects.toMatchObject({
    code: 'conflict',
  });
});
