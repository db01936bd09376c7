import { randomUUID } from 'node:crypto';
import { firstName, fold, starterForm, WEEKDAYS } from '@fullchair/domain';
import type { Business, Service } from '@fullchair/domain';
import { found } from '@fullchair/domain';
import { approve } from '../support/acts';
import { picture } from './stage';
import type { Stage } from './stage';
import { TOWN } from './town';
import type { DemoPro } from './town';

export interface Shop {
  pro: DemoPro;
  business: Business;
  services: Service[];
}

const LOOKBOOKS: Record<string, string[]> = {
  'Gloss Studio': [
    'French tips',
    'Tortoiseshell',
    'Midnight stars',
    'Cherry check',
    'Daisy chain',
    'Sage swirls',
  ],
  'Night Heron Tattoo': ['Dagger', 'Prickly pear', 'Sun and moon', 'Moth', 'Rose', 'Swallow'],
};

export async function openShop(stage: Stage, pro: DemoPro): Promise<Shop> {
  const {
    trade,
    address,
    plan,
    at: [north, east],
  } = pro;
  const api = await stage.as(pro.person);
  await api.createBusiness({
    ...TOWN,
    name: pro.business,
    trade,
    address,
    description: pro.about,
    lat: TOWN.lat + north / 111,
    lng: TOWN.lng + east / 96,
  });
  await api.startPayoutSetup({ surface: 'web', returnTo: 'payouts' });
  const business = await api.setBusinessPhoto({
    image: await picture(`portraits/${fold(firstName(pro.person))}`),
  });
  stage.gateway.setAccountReady(found(business.payoutAccountId), true);
  await api.syncPayoutSetup({});
  await api.choosePlan({ plan });
  if (plan !== 'foundation')
    await approve(stage, (await api.payForPlan({ surface: 'web', returnTo: 'plan' })).payUrl);

  for (const caption of LOOKBOOKS[pro.business] ?? []) {
    await api.addLookbookItem({
      caption,
      image: await picture(`lookbook/${fold(caption).replaceAll(' ', '-')}`),
    });
  }
  const intakeId = randomUUID();
  await api.saveForm({ id: intakeId, ...starterForm(trade, 'intake') });

  const schedule = Object.fromEntries(
    WEEKDAYS.filter((day) => !pro.daysOff.includes(day)).map((day) => [
      day,
      [{ start: '09:00', end: '19:00' }],
    ]),
  );
  const services: Service[] = [];
  for (const [name, category, durationMin, dollars, deposit] of pro.menu) {
    const asksFirst = category === 'color' || category === 'peel' || category === 'assessment';
    const terms = {
      priceCents: dollars * 100,
      depositType: 'fixed',
      depositValue: deposit * 100,
      bufferMin: trade === 'barber' ? 0 : 15,
    } as const;
    services.push(
      await api.addService({
        name,
        category,
        durationMin,
        schedule,
        ...terms,
        formTemplateId: asksFirst ? intakeId : null,
        consentTemplateId: null,
        active: true,
      }),
    );
  }
  return { pro, business, services };
}
