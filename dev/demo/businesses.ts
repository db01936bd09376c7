import { randomUUID } from 'node:crypto';
import { firstName, fold, starterForm, WEEKDAYS } from '@fullchair/domain';
import type { Api, Business, Category, Service } from '@fullchair/domain';
import { approvePayment, enablePayouts } from '../support/user-actions';
import { readImageBase64 } from './context';
import type { SeedContext } from './context';
import { DEMO_CITY } from './fixtures';
import type { DemoPro } from './fixtures';

export interface SeededBusiness {
  pro: DemoPro;
  business: Business;
  services: Service[];
}

const KM_PER_DEGREE = { lat: 111, lng: 96 };
const CATEGORIES_WITH_INTAKE: Category[] = ['color', 'peel', 'assessment'];
const LOOKBOOK_CAPTIONS: Record<string, string[]> = {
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

async function seedServices(api: Api, pro: DemoPro): Promise<Service[]> {
  const intakeFormId = randomUUID();
  await api.saveForm({ id: intakeFormId, ...starterForm(pro.trade, 'intake') });
  const openDays = WEEKDAYS.filter((weekday) => !pro.daysOff.includes(weekday));
  const schedule = Object.fromEntries(
    openDays.map((weekday) => [weekday, [{ start: '09:00', end: '19:00' }]]),
  );

  const services: Service[] = [];
  for (const [name, category, durationMin, priceDollars, depositDollars] of pro.services) {
    const service = await api.addService({
      name,
      category,
      durationMin,
      schedule,
      bufferMin: pro.trade === 'barber' ? 0 : 15,
      priceCents: priceDollars * 100,
      depositType: 'fixed',
      depositValue: depositDollars * 100,
      formTemplateId: CATEGORIES_WITH_INTAKE.includes(category) ? intakeFormId : null,
      consentTemplateId: null,
      active: true,
    });
    services.push(service);
  }
  return services;
}

async function seedPhotos(api: Api, pro: DemoPro): Promise<void> {
  await api.setBusinessPhoto({
    image: await readImageBase64(`portraits/${fold(firstName(pro.ownerName))}`),
  });
  for (const caption of LOOKBOOK_CAPTIONS[pro.businessName] ?? []) {
    const image = await readImageBase64(`lookbook/${fold(caption).replaceAll(' ', '-')}`);
    await api.addLookbookItem({ caption, image });
  }
}

async function seedBilling(context: SeedContext, api: Api, { plan }: DemoPro): Promise<void> {
  await enablePayouts(context, { api });
  await api.choosePlan({ plan });
  if (plan === 'foundation') return;
  const { payUrl } = await api.payForPlan({ surface: 'web', returnTo: 'plan' });
  await approvePayment(context, payUrl);
}

export async function seedBusiness(context: SeedContext, pro: DemoPro): Promise<SeededBusiness> {
  const { businessName, trade, address, description, offsetKm } = pro;
  const api = await context.getApi(pro.ownerName);
  const business = await api.createBusiness({
    ...DEMO_CITY,
    name: businessName,
    trade,
    address,
    description,
    lat: DEMO_CITY.lat + offsetKm[0] / KM_PER_DEGREE.lat,
    lng: DEMO_CITY.lng + offsetKm[1] / KM_PER_DEGREE.lng,
  });
  await seedBilling(context, api, pro);
  await seedPhotos(api, pro);
  return { pro, business, services: await seedServices(api, pro) };
}
