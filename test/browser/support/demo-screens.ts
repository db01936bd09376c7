import { appLinks } from '@fullchair/domain';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { setClockTime } from '../../../dev/clock';
import { seedDemo } from '../../../dev/demo';
import { DEMO_CITY, getDemoEmail } from '../../../dev/demo/fixtures';
import { bookByHand, complete } from '../../support/bookings';
import { newBusiness, newClient, uniqueEmail } from '../../support/people';
import type { World } from '../../support/world';
import { buildStorageState } from './chromium';

export interface DemoScreen {
  name: string;
  token: string | undefined;
  path: string;
  /** Accessible names of the controls to press after `path` has loaded. */
  presses: (string | RegExp)[];
  /** The device's stored progress. */
  progress?: object;
}

type ScreenPaths = Record<string, [path: string, ...presses: DemoScreen['presses']]>;

const DEMO_TIME = '2027-01-07T14:20:00-06:00';

export async function seedDemoAtFixedTime(world: World) {
  setClockTime(Date.parse(DEMO_TIME));
  await seedDemo(world.server, world.gateway);
}

function toScreens(token: string | undefined, paths: ScreenPaths, progress?: object): DemoScreen[] {
  return Object.entries(paths).map(([name, [path, ...presses]]) => ({
    name,
    token,
    path,
    presses,
    progress,
  }));
}

async function listSignUpScreens(world: World) {
  const unnamedUser = await world.signIn(uniqueEmail('unnamed'));
  const newPro = await newClient(world);
  await newPro.api.updateMe({ activeRole: 'pro' });
  const { token } = await newBusiness(world, { payouts: false });
  return [
    ...toScreens(undefined, {
      welcome: ['/welcome'],
      'sign-in': ['/sign-in'],
      'not-found': ['/unknown-path'],
    }),
    ...toScreens(unnamedUser.token, { 'about-you': ['/about-you'] }),
    ...toScreens(newPro.token, {
      'onboarding-trade': ['/onboarding'],
      'onboarding-details': ['/onboarding', 'Barber', 'Continue'],
    }),
    ...['payouts', 'plan', 'service'].flatMap((onboardingStep) =>
      toScreens(token, { [`onboarding-${onboardingStep}`]: ['/onboarding'] }, { onboardingStep }),
    ),
  ];
}

async function listClientScreens(world: World) {
  const { api, token } = await world.signIn(getDemoEmail('Maya'));
  const [service] = (await api.getProvider({ slug: 'gloss-studio' })).services;
  const { days } = await api.getAvailability({ serviceId: service.id });
  const [start] = days.slice(5).flatMap(({ starts }) => starts);
  const [visit] = (await api.listVisits({ when: 'upcoming' })).items;
  const [design] = await api.listSentDesigns({});
  return toScreens(token, {
    discover: ['/discover'],
    provider: ['/p/gloss-studio'],
    'photo-viewer': ['/p/gloss-studio', 'Sage swirls'],
    'slot-picker': [`/p/gloss-studio/times?serviceId=${service.id}`],
    checkout: [appLinks.checkout(service.id, start)],
    confirmation: [`/booking/${visit.id}?returned=1`],
    bookings: ['/bookings'],
    'booking-cancel': [`/booking/${visit.id}`, 'Cancel booking'],
    'booking-move': [`/booking/${visit.id}/move`],
    messages: ['/messages'],
    thread: ['/thread/client/gloss-studio'],
    'send-design': ['/p/night-heron-tattoo/design'],
    'sent-design': [`/design/${design.id}`],
    settings: ['/settings'],
    cards: ['/cards'],
    passkeys: ['/passkeys'],
    'delete-account': ['/delete-account'],
  });
}

async function listGuestScreens(world: World) {
  const pro = await world.signIn(getDemoEmail('Samira'));
  const [service] = await pro.api.listServices({});
  const { id } = await bookByHand({ ...pro, service }, '2027-01-07T06:00:00-06:00');
  const { payLink } = await complete({ ...pro, service }, id, { collect: 'link' });

  return toScreens(undefined, { 'pay-link': [payLink], 'pay-link-sign-in': [payLink, 'Message'] });
}

async function listBarberScreens(world: World) {
  const { api, token } = await world.signIn(getDemoEmail('Dex'));
  const { appointments, owing } = await api.getHome({});
  const open = appointments.find(({ status }) => status === 'booked')!;
  const completed = appointments.find(({ status }) => status === 'completed')!;
  const [duplicate, client] = (await api.listClients({ search: 'Bell' })).items;
  const [service] = await api.listServices({});
  return toScreens(token, {
    'home-barber': ['/home'],
    'add-walk-in': ['/home', /^Add$/],
    'calendar-day': ['/calendar'],
    'calendar-week': ['/calendar', 'Week'],
    'calendar-month': ['/calendar', /^2027/],
    'calendar-block': ['/calendar', /^Lunch/],
    appointment: [`/appointment/${open.id}`],
    'appointment-no-show': [`/appointment/${open.id}`, 'Mark no-show'],
    'appointment-cancel': [`/appointment/${open.id}`, 'Cancel booking'],
    'appointment-owing': [`/appointment/${owing[0].id}`],
    'appointment-pay-link': [`/appointment/${owing[0].id}`, 'Send the pay link'],
    'appointment-acceptance': [`/appointment/${open.id}`, 'Record of acceptance'],
    'appointment-refund': [`/appointment/${completed.id}`, /^Refund/],
    'appointment-move': [`/appointment/${open.id}/move`],
    'appointment-new': ['/appointment/new'],
    complete: [`/appointment/${open.id}/complete`],
    'complete-tip': [`/appointment/${open.id}/complete`, /^Hand/],
    'complete-breakdown': [`/appointment/${completed.id}/complete`],
    clients: ['/clients'],
    client: [`/client/${client.id}`],
    'client-notes': [`/client/${client.id}`, /^Notes/],
    'client-new': ['/clients', 'New client'],
    'client-menu': [`/client/${client.id}`, 'Client options'],
    'client-merge': [`/client/${client.id}/merge?otherId=${duplicate.id}`],
    'client-duplicates': ['/client/duplicates'],
    'client-import': ['/client/import'],
    inbox: ['/inbox'],
    business: ['/business'],
    'business-details': ['/business-details'],
    money: ['/money'],
    'money-statement': ['/money', 'Statement'],
    'money-entries': ['/money/takings?from=2027-01-04&to=2027-01-10'],
    payouts: ['/payouts'],
    assistant: ['/assistant'],
    'booking-link': ['/booking-link'],
    services: ['/services'],
    'service-editor': [`/services/${service.id}`],
    policies: ['/policies'],
    plan: ['/plan'],
  });
}

async function listOtherTradeScreens(world: World) {
  const [nailTech, stylist, trainer, tattooArtist] = await Promise.all(
    ['Mina', 'Imani', 'Tasha', 'Rook'].map((name) => world.signIn(getDemoEmail(name))),
  );
  const [unsigned] = await tattooArtist.api.listPaperwork({});
  const [consent] = (await tattooArtist.api.getAppointment({ id: unsigned.id })).forms;
  const [design] = await tattooArtist.api.listDesignRequests({});
  return [
    ...toScreens(nailTech.token, { 'home-nail-tech': ['/home'], lookbook: ['/lookbook'] }),
    ...toScreens(stylist.token, { 'home-hairstylist': ['/home'] }),
    ...toScreens(trainer.token, { 'home-trainer': ['/home'] }),
    ...toScreens(tattooArtist.token, {
      'home-tattoo': ['/home'],
      'appointment-tattoo': [`/appointment/${unsigned.id}`],
      'consent-form': [`/appointment/${unsigned.id}/form/${consent.id}`],
      forms: ['/forms'],
      'form-builder': ['/forms/intake'],
      'form-question': ['/forms/intake', /^Add$/],
      'design-requests': ['/design-requests'],
      'design-request': [`/design-requests/${design.id}`],
      'design-quote': [`/design-requests/${design.id}`, 'Quote a price'],
      'money-icon': ['/money', 'Month'],
    }),
  ];
}

/** Lists every screen of the app, with paths into the seeded demo data. */
export async function listDemoScreens(world: World): Promise<DemoScreen[]> {
  return [
    ...(await listSignUpScreens(world)),
    ...(await listClientScreens(world)),
    ...(await listGuestScreens(world)),
    ...(await listBarberScreens(world)),
    ...(await listOtherTradeScreens(world)),
  ];
}

export async function openDemoScreen(page: Page, { path, presses }: DemoScreen) {
  await page.goto(path);
  await page.locator('#root').getByRole('heading').first().waitFor();
  await page.waitForFunction(() => !document.querySelector('[aria-label=Loading]'));
  for (const name of presses) {
    await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first().click();
  }
  // React Native for Web gives a modal its dialog role after the opening transition.
  await page.waitForFunction(() => !document.querySelector('[aria-modal]:not([role])'));
}

export function getDemoContextOptions(origin: string, screen: DemoScreen): BrowserContextOptions {
  return {
    baseURL: origin,
    storageState: buildStorageState(origin, screen.token, screen.progress),
    timezoneId: DEMO_CITY.timezone,
    geolocation: { latitude: DEMO_CITY.lat, longitude: DEMO_CITY.lng },
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
  };
}
