import { randomUUID } from 'node:crypto';
import { datesFrom, found, localDate, startOfWeek } from '@fullchair/domain';
import type { Trade } from '@fullchair/domain';
import { despiteWarning } from '../support/acts';
import { LUNCH } from './diary';
import type { Shop } from './shops';
import { picture } from './stage';
import type { Stage } from './stage';
import { MAYA, TOWN } from './town';

const NOTES: Partial<Record<Trade, string[]>> = {
  barber: [
    'Number 1 on the sides, finger length on top.',
    'Cowlick at the crown, so leave it longer there.',
  ],
  hairstylist: [
    '6N + 6G in equal parts, 20 vol, 35 min',
    'Growing out her layers. Diffuse on low heat.',
  ],
  nail_tech: ['Short almond. Lifts on the right thumb.'],
};

const CHATS: [trade: Trade, client: string, lines: string[]][] = [
  [
    'barber',
    'Marcus Bell',
    [
      'Any chance you can tidy the beard a little shorter this time?',
      'Of course. Bring a photo if you have one.',
      'Will do, thanks Dex',
    ],
  ],
  ['barber', 'Luis Ortega', ['Is there parking behind the shop?', 'Two spaces by the blue door.']],
  [
    'nail_tech',
    MAYA,
    ['Could we do the sage swirls from your lookbook?', 'Yes! I have the perfect green for it.'],
  ],
];

async function annotate(stage: Stage, { pro }: Shop): Promise<void> {
  const api = await stage.as(pro.person);
  for (const [index, { id }] of (await api.listClients({})).items.entries()) {
    await api.editClient({ id, phone: `512555${String(100 + index).padStart(4, '0')}` });
    for (const text of NOTES[pro.trade] ?? []) {
      await api.saveNote({
        id,
        noteId: randomUUID(),
        text,
        isPinned: text.startsWith('Number'),
        isFormula: text.includes('vol'),
      });
    }
  }
}

/** What makes the present day feel lived in: notes, messages, a queue and design requests. */
export async function dressToday(stage: Stage, shops: Shop[]): Promise<void> {
  const shopOf = (trade: Trade): Shop => found(shops.find(({ pro }) => pro.trade === trade));
  for (const shop of shops) await annotate(stage, shop);

  const barber = await stage.as(shopOf('barber').pro.person);
  await barber.addClient({
    name: 'Marc Bell',
    email: '',
    phone: (await barber.listClients({ search: 'Marcus' })).items[0]?.phone ?? '',
  });
  for (const [index, name] of ['Theo', 'Sam'].entries()) {
    await barber.addWalkIn({
      who: { name, saveAsClient: false },
      serviceId: found(shopOf('barber').services[3 - index]).id,
    });
  }
  for (const date of datesFrom(startOfWeek(localDate(Date.now(), TOWN.timezone)), 14)) {
    await despiteWarning((confirmed) =>
      barber.saveBlock({
        id: randomUUID(),
        reason: 'Lunch',
        startDate: date,
        endDate: date,
        ...LUNCH,
        confirmed,
      }),
    );
  }

  for (const [trade, name, lines] of CHATS) {
    const [client, pro] = [await stage.as(name), await stage.as(shopOf(trade).pro.person)];
    const record = found((await pro.listClients({ search: name })).items[0]);
    for (const [turn, text] of lines.entries()) {
      const [api, address] =
        turn % 2 === 0
          ? [client, { as: 'client', ref: shopOf(trade).business.slug } as const]
          : [pro, { as: 'pro', ref: record.id } as const];
      await api.markRead(address);
      await api.sendMessage({ ...address, id: randomUUID(), text });
    }
  }

  const { slug } = shopOf('tattoo_artist').business;
  const moth = {
    description: 'A luna moth like this one, with a thin crescent above it.',
    placement: 'Inner forearm',
    sizeCm: 12,
  };
  await (
    await stage.as(MAYA)
  ).sendDesignRequest({ slug, ...moth, images: [await picture('lookbook/moth')] });
  const cactus = {
    description: 'A prickly pear in bloom, for my grandmother.',
    placement: 'Left calf',
    sizeCm: 16,
  };
  await (
    await stage.as('Tom Reyes')
  ).sendDesignRequest({ slug, ...cactus, images: [await picture('lookbook/prickly-pear')] });
}
