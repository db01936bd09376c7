import { addDays, MINUTE } from '@fullchair/domain';
import type { SuggestionType } from '@fullchair/domain';
import { expect, test } from 'vitest';
import { bookByHand, complete, getLastPathSegment } from '../support/bookings';
import { at, newClient, newPro, THE_WEEK_BEFORE } from '../support/people';
import type { Pro, ProOptions } from '../support/people';
import { everyDay } from '../support/services';
import { world } from './world';

const TODAY = '2027-01-26';
const TOMORROW = '2027-01-27';

async function visits(pro: Pro, id: string, daysAgo: number[]) {
  for (const days of daysAgo)
    await complete(
      pro,
      (await bookByHand(pro, at('08:00', addDays(TODAY, -days)), { client: { id } })).id,
    );
}

/** A pro whose one client has come five times, three weeks apart. */
async function withRegular(lastDaysAgo: number, options?: ProOptions) {
  const [pro, client] = [await newPro(world, options), await newClient(world, 'Marcus Bell')];
  const { id } = await pro.api.addClient({ name: client.name, phone: '', email: client.email });
  await visits(
    pro,
    id,
    [4, 3, 2, 1, 0].map((back) => lastDaysAgo + back * 21),
  );
  return { pro, client, id };
}

async function suggested(pro: Pro, type: SuggestionType) {
  await world.runJobs();
  return (await pro.api.getAssistant({})).suggestions.filter(
    (suggestion) => suggestion.type === type,
  );
}

test('it starts with the fifth completed booking, and then always has a forecast', async () => {
  const pro = await newPro(world);
  const { id } = await pro.api.addClient({ name: 'Kim', phone: '', email: '' });
  await visits(pro, id, [4, 3, 2, 1]);
  expect(await pro.api.getAssistant({})).toEqual({
    completedCount: 4,
    isActive: false,
    suggestions: [],
  });
  await visits(pro, id, [0]);
  expect(await suggested(pro, 'forecast')).toMatchObject([
    { body: expect.stringContaining("isn't a full month of history") },
  ]);
});

test.each([
  [13, 0, 0],
  [14, 1, 0],
  [35, 1, 0],
  [36, 1, 1],
])(
  '%i days after a visit every 21 gives %i gap and %i lapsed drafts',
  async (days, gaps, lapsed) => {
    const { pro } = await withRegular(days);
    expect([(await suggested(pro, 'gap')).length, (await suggested(pro, 'lapsed')).length]).toEqual(
      [gaps, lapsed],
    );
  },
);

test('a draft names a real time, is sent only by Send and only once, and its link books it', async () => {
  const {
    pro,
    client,
    id: clientId,
  } = await withRegular(20, { service: { schedule: everyDay('14:00', '16:00') } });
  const [gap] = await suggested(pro, 'gap');
  const thread = async () => (await pro.api.listMessages({ as: 'pro', ref: clientId })).messages;
  expect(gap!.draftText).toMatch(
    /^Hi Marcus, I have 2:00 PM free tomorrow \(Wednesday\) if you'd like your gel set\./,
  );
  expect([gap!.body, await thread()]).toEqual([
    "You're free 2:00 – 4:00 PM. Marcus comes every 3 weeks, and it's been 20 days.",
    [],
  ]);

  const send = () => pro.api.sendSuggestion({ id: gap!.id, text: `Hey! ${gap!.draftText}` });
  await Promise.all([send(), send()]);
  expect([await thread(), await suggested(pro, 'gap')]).toMatchObject([
    [{ aiDrafted: true, text: expect.stringMatching(/^Hey!/) }],
    [],
  ]);
  expect(await client.api.getSuggestedTime({ code: getLastPathSegment(gap!.draftText) })).toEqual({
    serviceId: pro.service.id,
    start: at('14:00', TOMORROW),
    slug: pro.business.slug,
    isAvailable: true,
  });
});

test('a draft is not sent once its time has been taken', async () => {
  const { pro } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  await bookByHand(pro, at('08:00', TOMORROW));
  await expect(pro.api.sendSuggestion({ id: gap!.id, text: gap!.draftText })).rejects.toThrow(
    'nothing was sent',
  );
  expect(await suggested(pro, 'gap')).toMatchObject([
    { title: 'Offer Marcus Bell 9:00 AM tomorrow' },
  ]);
});

test('a draft that says "tomorrow" is not sent the next day', async () => {
  const { pro } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  world.setClock(at('00:05', TOMORROW));

  await expect(pro.api.sendSuggestion({ id: gap!.id, text: gap!.draftText })).rejects.toThrow(
    'nothing was sent',
  );
});

test("a draft's email has its booking link as the button", async () => {
  const { pro, client } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  await pro.api.sendSuggestion({ id: gap!.id, text: gap!.draftText });
  await world.passTo(Date.now() + 60 * MINUTE);

  const email = world.mailbox.to(client).find(({ subject }) => subject.includes('message'));
  expect(email!.text).toContain(`Book now: ${gap!.draftText.split(' ').at(-1)}`);
});

test('two drafts for one gap can be sent one after the other', async () => {
  const { pro } = await withRegular(20);
  const { id } = await pro.api.addClient({ name: 'Kim Lee', phone: '', email: 'kim@example.com' });
  await visits(pro, id, [42, 21]);
  const drafts = await suggested(pro, 'gap');

  for (const draft of drafts) await pro.api.sendSuggestion({ id: draft.id, text: draft.draftText });

  expect((await pro.api.listThreads({ as: 'pro' })).items).toHaveLength(2);
});

test('a dismissed suggestion does not return for the same cause', async () => {
  const { pro } = await withRegular(40);
  await pro.api.dismissSuggestion({ id: (await suggested(pro, 'lapsed'))[0]!.id });
  world.setClock(at('12:00', TOMORROW));
  expect(await suggested(pro, 'lapsed')).toEqual([]);
});

test.each(['books', 'is blocked', 'opts out of all', "opts out of this pro's"])(
  'drafts are withdrawn when the client %s',
  async (event) => {
    const { pro, client, id } = await withRegular(40);
    expect(await suggested(pro, 'lapsed')).toHaveLength(1);
    if (event === 'books') await bookByHand(pro, at('10:00'), { client: { id } });
    if (event === 'is blocked') await pro.api.editClient({ id, isBlocked: true });
    if (event === 'opts out of all') await client.api.updateMe({ nudges: false });
    if (event === "opts out of this pro's")
      await client.api.setNudges({ as: 'client', ref: pro.business.slug, nudges: false });
    expect([await suggested(pro, 'lapsed'), await suggested(pro, 'gap')]).toEqual([[], []]);
  },
);

test('pricing needs five comparisons of the same kind within 25 km', async () => {
  const north = (km: number) => ({ lat: 43 + km / 111.195, lng: -108 });
  const { pro } = await withRegular(1, { business: north(0) });
  const review = async (priceCents: number) => {
    await pro.api.editService({ ...pro.service, priceCents });
    return suggested(pro, 'pricing');
  };
  for (const km of [1, 2, 3, 4, 25.1])
    await newPro(world, { business: north(km), service: { priceCents: 100_00 } });
  await newPro(world, {
    business: north(1),
    service: { priceCents: 100_00, category: 'pedicure' },
  });
  expect(await review(60_00)).toEqual([]);

  await newPro(world, { business: north(24.9), service: { priceCents: 500_00 } });
  expect(await review(85_00)).toEqual([]);
  expect(await review(84_99)).toMatchObject([
    {
      serviceId: pro.service.id,
      body: 'You charge $84.99. The median of 5 similar services within 16 mi is $100.',
    },
  ]);
});

test('the forecast matches the example in the manual', async () => {
  world.setClock(at('12:00', '2026-09-01'));
  let pro = await newPro(world);
  const history = [
    ['2026-09-25', '2026-10-06', 500_00],
    ['2026-09-26', '2026-10-05', 90_00],
    ['2026-11-01', '2026-11-03', 60_00],
    ['2026-12-01', '2026-12-10', 120_00],
    ['2026-12-20', '2026-12-30', 300_00],
  ] as const;
  for (const [madeOn, date, priceCents] of history) {
    world.setClock(at('12:00', madeOn));
    pro = { ...pro, ...(await world.signIn(pro.email)) };
    await complete(pro, (await bookByHand(pro, at('10:00', date))).id, { priceCents });
  }
  world.setClock(THE_WEEK_BEFORE);
  await bookByHand(pro, at('10:00', '2027-02-09'));

  const [{ title, forecast }] = await suggested(pro, 'forecast');
  expect(forecast!.weeks.map(({ bookedCents, likelyCents }) => [bookedCents, likelyCents])).toEqual(
    [
      [0, 50_00],
      [60_00, 40_00],
      [0, 0],
      [0, 0],
    ],
  );
  expect(title).toBe('About $150 in February');
});

test("sending a draft withdraws the same client's other draft", async () => {
  const { pro } = await withRegular(36);
  const [gap] = await suggested(pro, 'gap');
  await pro.api.sendSuggestion({ id: gap.id, text: gap.draftText });

  expect(await suggested(pro, 'lapsed')).toEqual([]);
});

test("a draft's link reports that its time is no longer available", async () => {
  const { pro } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  await pro.api.sendSuggestion({ id: gap.id, text: gap.draftText });
  const code = getLastPathSegment(gap.draftText);
  const { start, isAvailable } = await world.guest.getSuggestedTime({ code });
  expect(isAvailable).toBe(true);

  await bookByHand(pro, start);
  expect(await world.guest.getSuggestedTime({ code })).toMatchObject({ isAvailable: false });
});

test("a sent draft's email ends by saying how to opt out", async () => {
  const { pro, client } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  await pro.api.sendSuggestion({ id: gap.id, text: gap.draftText });
  await world.passTo(Date.now() + 10 * MINUTE);

  expect(world.mailbox.to(client).at(-1)!.text.split('\n').at(-1)).toBe(
    "You're getting this email because Gloss Studio messaged you through Fullchair. To stop suggestions like this, open the conversation and turn them off.",
  );
});

test('a client whose booking has ended with no outcome gets no draft', async () => {
  const { pro, id } = await withRegular(40);
  await bookByHand(pro, at('09:00', TODAY), { client: { id } });

  expect(await suggested(pro, 'lapsed')).toEqual([]);
});

test('a draft is not sent once its client has deleted their account', async () => {
  const { pro, client } = await withRegular(20);
  const [gap] = await suggested(pro, 'gap');
  await client.api.deleteAccount({ shownFeeCents: 0 });

  await expect(pro.api.sendSuggestion({ id: gap.id, text: gap.draftText })).rejects.toThrow(
    'nothing was sent',
  );
});
