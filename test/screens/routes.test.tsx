import { readdirSync } from 'node:fs';
import { appLinks } from '@fullchair/domain';
import { BUSINESS, SAMPLE_ID, START } from '../memory-api/sample-records';
import {
  expectText,
  listUnwrappedStrings,
  renderApp,
  ROUTES_DIRECTORY,
} from './support/render-app';

/** For each kind of user, a text that each route shows once its data has loaded. */
const EXPECTED_TEXTS = {
  guest: {
    '/': 'Continue with email',
    '/welcome': 'Continue with email',
    '/sign-in': 'Email me a code',
    '/p/[slug]': 'Book Gel set · $60',
    '/p/[slug]/times': '10:45 AM',
    '/p/[slug]/design': 'Send for a quote',
    '/checkout': 'Pay $20.00 and book',
    '/t/[code]': 'Pay $20.00 and book',
    '/+not-found': "There's nothing at this address",
  },
  unnamed: { '/about-you': 'I offer services' },
  newPro: { '/onboarding': 'Tattoo artist' },
  client: {
    '/discover': 'New York City, NY',
    '/bookings': 'Gel set',
    '/messages': 'See you at ten',
    '/settings': 'Switch to offering services',
    '/booking/[ref]': 'Cancel booking',
    '/booking/[ref]/move': '10:00 AM',
    '/booking/[ref]/form/[formId]': 'Your signature',
    '/design/[id]': 'A luna moth',
    '/cards': 'Visa 4242',
    '/passkeys': 'Synced passkey',
    '/delete-account': 'Your upcoming booking is cancelled',
  },
  pro: {
    '/home': 'Rina Kato',
    '/calendar': '+ 1 hr free',
    '/clients': 'Regular',
    '/inbox': 'See you at ten',
    '/business': 'Gloss Studio',
    '/account': 'Switch to booking',
    '/thread/[as]/[ref]': 'See you at ten',
    '/appointment/new': 'Ask for the $20 deposit',
    '/appointment/[id]': 'Check in',
    '/appointment/[id]/complete': 'Due now',
    '/appointment/[id]/move': '10:45 AM',
    '/appointment/[id]/form/[formId]': 'Your signature',
    '/client/[id]': 'Comes every 3 weeks',
    '/client/[id]/merge': 'They would become',
    '/client/duplicates': 'Same email',
    '/client/import': 'Choose a file',
    '/assistant': 'Rina Kato is overdue',
    '/booking-link': BUSINESS.bookingUrl,
    '/business-details': 'Sales tax',
    '/design-requests': 'Awaiting quote',
    '/design-requests/[id]': 'Quote a price',
    '/forms': 'Tattoo consent',
    '/forms/[id]': 'Questions',
    '/lookbook': 'Tap a photo to caption or remove it.',
    '/money': 'Deposits held',
    '/money/[figure]': '$60.00',
    '/payouts': '$63.10',
    '/plan': 'Icon would cost you $12.00 less.',
    '/policies': 'After that, $30',
    '/services': 'Gel set',
    '/services/[id]': 'Clients pay $20 to book.',
  },
};

const URLS = {
  '/checkout': appLinks.checkout(SAMPLE_ID, START),
  '/+not-found': '/unknown-path',
  '/t/[code]': appLinks.suggested('abcdef123456'),
  '/p/[slug]/times': `/p/gloss/times?serviceId=${SAMPLE_ID}`,
  '/thread/[as]/[ref]': appLinks.thread('pro', SAMPLE_ID),
  '/client/[id]/merge': `/client/${SAMPLE_ID}/merge?otherId=${SAMPLE_ID}`,
  '/money/[figure]': '/money/takings?from=2027-02-01&to=2027-02-07',
};

const CASES = Object.entries(EXPECTED_TEXTS).flatMap(([userKind, textsByRoute]) =>
  Object.entries(textsByRoute).map(([route, expectedText]) => ({ userKind, route, expectedText })),
);

test('every route file has a case', () => {
  const fileNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const routes = fileNames
    .filter((name) => name.endsWith('.tsx') && !name.endsWith('_layout.tsx'))
    .map((name) => `/${name.replace(/^\(.*\)\//, '').replace(/(\/?index)?\.tsx$/, '')}`);

  expect(CASES.map(({ route }) => route).sort()).toEqual(routes.sort());
});

test.each(CASES)('$route renders', async ({ userKind, route, expectedText }) => {
  renderApp(userKind, URLS[route] ?? route.replaceAll(/\[\w+\]/g, SAMPLE_ID));
  await expectText(expectedText);
  expect(listUnwrappedStrings()).toEqual([]);
});

test.each([
  ['barber', 'Theo'],
  ['nail_tech', 'Tip estimator'],
  ['hairstylist', 'Short almond'],
  ['tattoo_artist', /Consent pending/],
  ['trainer', '$248.00'],
])('Home for a %s shows %s', async (trade, expectedText) => {
  renderApp('pro', '/home', { getBusiness: { ...BUSINESS, trade } });
  await expectText(expectedText);
  expect(listUnwrappedStrings()).toEqual([]);
});
