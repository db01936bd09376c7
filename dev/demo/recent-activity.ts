import { randomUUID } from 'node:crypto';
import { datesFrom, found, localDate, startOfWeek } from '@fullchair/domain';
import type { Trade } from '@fullchair/domain';
import { confirmWarning } from '../support/user-actions';
import { LUNCH_BLOCK } from './booking-plan';
import type { SeededBusiness } from './businesses';
import { readImageBase64 } from './context';
import type { SeedContext } from './context';
import { DEMO_CITY, FEATURED_CLIENT } from './fixtures';

const NOTES: Partial<Record<Trade, { text: string; isPinned?: boolean; isFormula?: boolean }[]>> = {
  barber: [
    { text: 'Number 1 on the sides, finger length on top.', isPinned: true },
    { text: 'Cowlick at the crown, so leave it longer there.' },
  ],
  hairstylist: [
    { text: '6N + 6G in equal parts, 20 vol, 35 min', isFormula: true },
    { text: 'Growing out her layers. Diffuse on low heat.' },
  ],
  nail_tech: [{ text: 'Short almond. Lifts on the right thumb.' }],
};

/** Messages by trade and client name. Senders alternate, starting with the client. */
const THREADS: Partial<Record<Trade, Record<string, string[]>>> = {
  barber: {
    'Luis Ortega': ['Is there parking behind the shop?', 'Two spaces by the blue door.'],
    'Marcus Bell': [
      'Any chance you can tidy the beard a little shorter this time?',
      'Of course. Bring a photo if you have one.',
      'Will do, thanks Dex',
    ],
  },
  nail_tech: {
    [FEATURED_CLIENT]: [
      'Could we do the sage swirls from your lookbook?',
      'Yes! I have the perfect green for it.',
    ],
  },
};

const DESIGN_REQUESTS = [
  {
    clientName: FEATURED_CLIENT,
    imageName: 'moth',
    description: 'A luna moth like this one, with a thin crescent above it.',
    placement: 'Inner forearm',
    sizeCm: 12,
  },
  {
    clientName: 'Tom Reyes',
    imageName: 'prickly-pear',
    description: 'A prickly pear in bloom, for my grandmother.',
    placement: 'Left calf',
    sizeCm: 16,
  },
];

async function seedClientDetails(context: SeedContext, { pro }: SeededBusiness): Promise<void> {
  const api = await context.getApi(pro.ownerName);
  const { items: clients } = await api.listClients({});
  for (const [index, { id }] of clients.entries()) {
    await api.editClient({ id, phone: `512-555-0${100 + index}` });
    for (const note of NOTES[pro.trade] ?? []) {
      await api.saveNote({ id, noteId: randomUUID(), isPinned: false, isFormula: false, ...note });
    }
  }
}

async function seedThreads(context: SeedContext, { pro, business }: SeededBusiness): Promise<void> {
  const proApi = await context.getApi(pro.ownerName);
  for (const [clientName, texts] of Object.entries(THREADS[pro.trade] ?? {})) {
    const { items: matches } = await proApi.listClients({ search: clientName });
    const clientSide = {
      api: await context.getApi(clientName),
      as: 'client',
      ref: business.slug,
    } as const;
    const proSide = { api: proApi, as: 'pro', ref: found(matches[0]).id } as const;
    for (const [index, text] of texts.entries()) {
      const { api, ...address } = index % 2 === 0 ? clientSide : proSide;
      await api.markRead(address);
      await api.sendMessage({ ...address, id: randomUUID(), text });
    }
  }
}

async function seedBarberActivity(
  context: SeedContext,
  { pro, services }: SeededBusiness,
): Promise<void> {
  const api = await context.getApi(pro.ownerName);
  const { items: matches } = await api.listClients({ search: 'Marcus Bell' });
  await api.addClient({ name: 'Marc Bell', email: '', phone: found(matches[0]?.phone) });

  for (const [index, name] of ['Theo', 'Sam'].entries()) {
    await api.addWalkIn({
      who: { name, saveAsClient: false },
      serviceId: found(services.at(-1 - index)).id,
    });
  }
  const weekStart = startOfWeek(localDate(Date.now(), DEMO_CITY.timezone));
  for (const date of datesFrom(weekStart, 14)) {
    const block = {
      ...LUNCH_BLOCK,
      id: randomUUID(),
      reason: 'Lunch',
      startDate: date,
      endDate: date,
    };
    await confirmWarning((confirmed) => api.saveBlock({ ...block, confirmed }));
  }
}

async function seedDesignRequests(
  context: SeedContext,
  { business }: SeededBusiness,
): Promise<void> {
  for (const { clientName, imageName, ...request } of DESIGN_REQUESTS) {
    const api = await context.getApi(clientName);
    const images = [await readImageBase64(`lookbook/${imageName}`)];
    await api.sendDesignRequest({ ...request, slug: business.slug, images });
  }
}

export async function seedRecentActivity(
  context: SeedContext,
  business: SeededBusiness,
): Promise<void> {
  if (business.pro.regularCount === 0) return;
  await seedClientDetails(context, business);
  await seedThreads(context, business);
  if (business.pro.trade === 'barber') await seedBarberActivity(context, business);
  if (business.pro.trade === 'tattoo_artist') await seedDesignRequests(context, business);
}
