import { randomUUID } from 'node:crypto';
import { MINUTE } from '@fullchair/domain';
import { expect, test } from 'vitest';
import { approvePayment, booked } from '../support/bookings';
import { at, newClient, newPro, uniqueEmail } from '../support/people';
import { world } from './world';

const PREFIX = "You're getting this email because";

/** Returns the last line of each email sent to `recipient`. */
function listFooters(recipient: { email: string }) {
  return world.mailbox.to(recipient).map(({ text }) => text.split('\n').at(-1));
}

async function sendDesignRequest() {
  const pro = await newPro(world, { business: { trade: 'tattoo_artist' } });
  const client = await newClient(world);
  const { id } = await client.api.sendDesignRequest({
    slug: pro.business.slug,
    description: 'A heron in fine line',
    placement: 'Forearm',
    sizeCm: 12,
    images: [],
  });
  await world.runJobs();
  return { pro, client, id };
}

test('a sign-in code says why it was sent', async () => {
  const email = uniqueEmail('Ada');
  await world.guest.requestCode({ email });

  expect(listFooters({ email })).toEqual([
    `${PREFIX} someone asked to sign in to Fullchair with this address. If it wasn't you, you can ignore this email.`,
  ]);
});

test("a client's confirmation and reminder say why they were sent", async () => {
  const { client } = await booked(world);
  await world.passTo(at('10:00', '2027-02-01'));

  expect(listFooters(client)).toEqual(
    Array(2).fill(`${PREFIX} Gloss Studio manages your booking through Fullchair.`),
  );
});

test("a pro's booking notice says why it was sent", async () => {
  const { pro } = await booked(world);
  await world.runJobs();

  expect(listFooters(pro)).toEqual([
    `${PREFIX} you take bookings for Gloss Studio through Fullchair.`,
  ]);
});

test('the HTML version ends with the footer too', async () => {
  const { client } = await booked(world);
  await world.runJobs();

  expect(world.mailbox.to(client)[0].html).toMatch(
    /because Gloss Studio manages your booking through Fullchair\.(\s*<\/\w+>)+$/,
  );
});

test('an unread message says why it was sent and how to opt out', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  await client.api.sendMessage({
    as: 'client',
    ref: pro.business.slug,
    id: randomUUID(),
    text: 'Hi',
  });
  await world.passTo(Date.now() + 10 * MINUTE);

  expect(listFooters(pro)).toEqual([
    `${PREFIX} Rina Kato messaged you through Fullchair. You can turn off unread message emails in Settings.`,
  ]);
});

test('a message to a client with no account does not mention Settings', async () => {
  const [pro, email] = [await newPro(world), uniqueEmail('Kim')];
  const { id: ref } = await pro.api.addClient({ name: 'Kim', phone: '', email });
  await pro.api.sendMessage({ as: 'pro', ref, id: randomUUID(), text: 'Running late' });
  await world.runJobs();

  expect(listFooters({ email })).toEqual([
    `${PREFIX} Gloss Studio messaged you through Fullchair.`,
  ]);
});

test('a design request says why it was sent', async () => {
  const { pro } = await sendDesignRequest();

  expect(listFooters(pro)).toEqual([
    `${PREFIX} Gloss Studio takes design requests through Fullchair.`,
  ]);
});

test("a design request's answer says why it was sent", async () => {
  const { pro, client, id } = await sendDesignRequest();
  await pro.api.declineDesign({ id, reply: 'Not my style' });
  await world.runJobs();

  expect(listFooters(client)).toEqual([
    `${PREFIX} you sent Gloss Studio a design request through Fullchair.`,
  ]);
});

test('an invoice says why it was sent', async () => {
  const pro = await newPro(world);
  await pro.api.choosePlan({ plan: 'icon' });
  const { payUrl } = await pro.api.payForPlan({ surface: 'web', returnTo: 'plan' });
  await approvePayment(world, payUrl);
  await world.runJobs();

  expect(listFooters(pro)).toEqual([`${PREFIX} you chose a Fullchair plan for your business.`]);
});
