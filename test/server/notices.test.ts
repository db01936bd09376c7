import { HOUR, MINUTE } from '@fullchair/domain';
import { createServer } from '@fullchair/server/server';
import { expect, onTestFinished, test } from 'vitest';
import {
  book,
  bookByHand,
  booked,
  cancelAsClient,
  complete,
  runQuotedCommand,
} from '../support/bookings';
import { at, newClient, newPro, uniqueEmail } from '../support/people';
import { world } from './world';

const THURSDAY = at('10:00', '2027-02-04');

const buildGuest = () => ({ name: 'Owen', phone: '', email: uniqueEmail('owen') });

const remindersTo = (person: { email: string }) =>
  world.mailbox.to(person).filter(({ subject }) => subject.startsWith('Reminder'));

/** Steps through the hours, and says at which of them a reminder arrived. */
async function remindedAt(person: { email: string }, until: string) {
  const times: number[] = [];
  for (let seen = remindersTo(person).length; Date.now() < Date.parse(until);) {
    await world.passTo(Date.now() + HOUR);
    for (; seen < remindersTo(person).length; seen++) times.push(Date.now());
  }
  return times;
}

test('reminders come at each lead time, and say when free cancellation ends', async () => {
  const { client } = await booked(world, {
    start: THURSDAY,
    policy: { reminderLeadHours: [26, 2] },
  });
  await world.passTo(at('06:00', '2027-02-03'));
  expect(await remindedAt(client, THURSDAY)).toEqual(
    [at('08:00', '2027-02-03'), at('08:00', '2027-02-04')].map(Date.parse),
  );
  expect(remindersTo(client)[0]!.text).toContain('Free until Wed, Feb 3, 10:00 AM');
  expect(remindersTo(client)[1]!.text).toContain('Free cancellation has ended.');
});

test('a cancelled booking sends no more reminders', async () => {
  const { client, id } = await booked(world, { start: THURSDAY });
  await world.passTo(at('12:00', '2027-02-03'));
  await cancelAsClient(client, id);
  expect(await client.api.listReminders({})).toEqual([]);
  expect(await remindedAt(client, THURSDAY)).toEqual([]);
});

test('reminders follow a move', async () => {
  const { pro, client, id } = await booked(world, { start: THURSDAY });
  await world.passTo(at('12:00', '2027-02-03'));
  await pro.api.moveAppointment({ id, date: '2027-02-05', time: '15:00' });
  expect(await remindedAt(client, at('15:00', '2027-02-05'))).toEqual(
    [at('15:00', '2027-02-04'), at('13:00', '2027-02-05')].map(Date.parse),
  );
});

test('one whose time had passed at booking is skipped, and none is sent after the start', async () => {
  world.setClock(at('06:00'));
  const { client } = await booked(world);
  expect(await client.api.listReminders({})).toMatchObject([
    { dueAt: new Date(at('08:00')).toISOString() },
  ]);
  await world.passTo(at('10:00'));
  expect(remindersTo(client)).toEqual([]);
});

test('after an hour with no worker, two workers send each reminder once', async () => {
  const pro = await newPro(world, {
    service: { durationMin: 15, depositValue: 0 },
    policy: { reminderLeadHours: [24] },
  });
  const clients = [];
  for (const time of ['10:00', '10:15', '10:30', '10:45']) {
    const client = await newClient(world);
    clients.push({ ...client, ref: await book(world, client, pro, { start: at(time) }) });
  }
  await world.passTo(at('09:59', '2027-02-01'));
  world.setClock(at('11:00', '2027-02-01'));
  await cancelAsClient(clients[3]!, clients[3]!.ref);

  const second = await createServer(world.parts);
  onTestFinished(second.close);
  await Promise.all([world.runJobs(), second.runDueJobs()]);
  expect(clients.map((client) => remindersTo(client).length)).toEqual([1, 1, 1, 0]);
});

test('a reminder outlasts a mail outage', async () => {
  const { client } = await booked(world);
  world.mailbox.isDown = true;
  await world.passTo(at('10:00', '2027-02-01'));
  world.mailbox.isDown = false;
  await world.passTo(Date.now() + 5 * MINUTE);
  expect(remindersTo(client)).toHaveLength(1);
});

test.each([
  ['emails on, and a phone that holds it', true, true, 1],
  ['emails off, and notifications denied', false, false, 1],
  ['emails off, and a phone that holds it', false, true, 0],
])('with %s', async (_, reminderEmails, isHeld, emails) => {
  const { client } = await booked(world);
  await client.api.updateMe({ reminderEmails });
  await client.api.confirmReminders({
    ids: isHeld ? (await client.api.listReminders({})).map(({ id }) => id) : [],
  });
  await world.passTo(at('10:00', '2027-02-01'));
  expect(remindersTo(client)).toHaveLength(emails);
});

test('the calendar file keeps one identity through a move and a cancellation, for both sides', async () => {
  world.setClock('2027-06-01T12:00:00Z');
  const { pro, client, id } = await booked(world, { start: at('10:00', '2027-07-06') });
  await client.api.moveVisit({ ref: id, start: at('11:00', '2027-07-06') });
  await cancelAsClient(client, id);
  await world.runJobs();

  for (const person of [client, pro]) {
    const readField = (content: string, name: string) =>
      new RegExp(`^${name}:(.*)$`, 'm').exec(content)![1];
    // Jobs that are due at the same instant run in any order.
    const calendarFiles = world.mailbox
      .to(person)
      .flatMap(({ calendar }) => calendar?.content ?? [])
      .sort((a, b) => Number(readField(a, 'SEQUENCE')) - Number(readField(b, 'SEQUENCE')));
    const listValues = (name: string) => calendarFiles.map((content) => readField(content, name));
    expect(listValues('UID')).toEqual(Array(3).fill(`${id}@fullchair`));
    expect(listValues('SEQUENCE')).toEqual(['0', '1', '2']);
    expect(listValues('DTSTART')).toEqual([
      '20270706T140000Z',
      '20270706T150000Z',
      '20270706T150000Z',
    ]);
    expect(listValues('STATUS')).toEqual(['CONFIRMED', 'CONFIRMED', 'CANCELLED']);
  }
});

test("users' text stays text in emails and calendar files", async () => {
  const name = '<img src=x> & "Co"; END:VEVENT';
  const { client, id } = await booked(world, { business: { name } });
  await world.runJobs();
  const [{ html, text }] = world.mailbox.to(client);
  const download = await world.server.app.inject(
    (await client.api.getVisit({ ref: id })).calendarUrl,
  );

  expect(html).not.toContain('<img');
  expect(text).toContain(name);
  expect(download.body.match(/^END:VEVENT/gm)).toHaveLength(1);
  expect(download.body).toContain('"Co"\\; END');
});

test('a cancelled cash deposit is described as handed back, not refunded', async () => {
  const [pro, client] = [await newPro(world), buildGuest()];
  const { id } = await bookByHand(pro, THURSDAY, { client, askDeposit: true });
  await runQuotedCommand(pro, id, { action: 'recordCash' });
  await runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'pro' });
  await world.runJobs();

  const { text } = world.mailbox.to(client).find(({ subject }) => subject.includes('cancel'))!;
  expect(text).toContain('$20.00 was paid in cash, and is handed back in person.');
  expect(text).not.toContain('refunded');
});

test('a tattoo confirmation asks for the policy, the consent form and an ID', async () => {
  const pro = await newPro(world, { business: { trade: 'tattoo_artist' } });
  const client = buildGuest();
  await bookByHand(pro, THURSDAY, { client });
  await world.runJobs();

  expect(world.mailbox.to(client)[0]!.text).toContain(
    'The policy is waiting for you to accept. Please fill in “Tattoo consent” before you come. Bring a photo ID.',
  );
});

test('a cash refund is emailed to the client', async () => {
  const [pro, client] = [await newPro(world), buildGuest()];
  const { id } = await bookByHand(pro, THURSDAY, { client });
  await complete(pro, id);
  await runQuotedCommand(pro, id, { action: 'refund', serviceCents: 25_00, tipCents: 0 });
  await world.runJobs();

  const email = world.mailbox.to(client).find(({ subject }) => subject.includes('refund'));
  expect(email!.text).toContain('$25.00 was paid in cash, and is handed back in person.');
});

test('a booking that is entered after it ended sends no confirmation', async () => {
  const [pro, client] = [await newPro(world), buildGuest()];
  await bookByHand(pro, at('10:00', '2027-01-20'), { client });
  await world.runJobs();

  expect(world.mailbox.to(client)).toEqual([]);
});

test('waiving a deposit tells the client that the full price is due at the visit', async () => {
  const [pro, client] = [await newPro(world), buildGuest()];
  const { id } = await bookByHand(pro, THURSDAY, { client, askDeposit: true });
  await world.runJobs();
  await runQuotedCommand(pro, id, { action: 'forgive' });
  await world.runJobs();

  expect(world.mailbox.to(client).at(-1)!.text).toContain('You pay the full price at your visit.');
});
