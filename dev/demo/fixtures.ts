import { firstName, fold, PLAN_NAMES } from '@fullchair/domain';
import type { Category, Plan, Trade, Weekday } from '@fullchair/domain';

// All names and addresses are fictional.

export const DEMO_CITY = {
  city: 'Austin, TX',
  lat: 30.2672,
  lng: -97.7431,
  timezone: 'America/Chicago',
} as const;

type ServiceFixture = [
  name: string,
  category: Category,
  minutes: number,
  dollars: number,
  depositDollars: number,
];

export interface DemoPro {
  ownerName: string;
  businessName: string;
  trade: Trade;
  plan: Plan;
  address: string;
  /** North and east of `DEMO_CITY`. */
  offsetKm: [number, number];
  description: string;
  services: ServiceFixture[];
  daysOff: Weekday[];
  /** The number of clients with recurring bookings. */
  regularCount: number;
}

export const DEMO_PROS: DemoPro[] = [
  {
    ownerName: 'Dex Carter',
    businessName: 'Eastside Fades',
    trade: 'barber',
    plan: 'momentum',
    address: '1109 E 6th St',
    offsetKm: [-0.2, 0.9],
    daysOff: [],
    regularCount: 18,
    description:
      'Clean fades, sharp lines and no rushing. Walk-ins welcome when the chair is free.',
    services: [
      ['Skin fade', 'haircut', 45, 40, 10],
      ['Cut and beard', 'cut_and_beard', 60, 55, 15],
      ['Beard trim', 'beard', 20, 22, 0],
      ['Buzz cut', 'haircut', 30, 28, 0],
    ],
  },
  {
    ownerName: 'Imani Brooks',
    businessName: 'Curl Room',
    trade: 'hairstylist',
    plan: 'momentum',
    address: '2204 Manor Rd',
    offsetKm: [1.4, 1.1],
    daysOff: ['0'],
    regularCount: 5,
    description: 'Dry cuts and gentle color for waves, curls and coils.',
    services: [
      ['Curly cut', 'haircut', 75, 85, 25],
      ['Root color', 'color', 120, 130, 40],
      ['Wash and define', 'styling', 60, 60, 15],
    ],
  },
  {
    ownerName: 'Samira Haddad',
    businessName: 'Juniper Skin',
    trade: 'esthetician',
    plan: 'foundation',
    address: '905 W 29th St',
    offsetKm: [2.8, -0.7],
    daysOff: ['0', '5'],
    regularCount: 3,
    description: 'Calm, unhurried facials, built around what your skin needs that day.',
    services: [
      ['Signature facial', 'facial', 60, 95, 30],
      ['Enzyme peel', 'peel', 45, 80, 25],
      ['Brow shape', 'brows', 20, 28, 0],
    ],
  },
  {
    ownerName: 'Mina Park',
    businessName: 'Gloss Studio',
    trade: 'nail_tech',
    plan: 'foundation',
    address: '410 Pecan St',
    offsetKm: [-3, -1.2],
    daysOff: ['1'],
    regularCount: 5,
    description: 'Structured gel and hand-painted art that lasts three weeks.',
    services: [
      ['Gel set', 'gel', 75, 60, 20],
      ['Hand-painted art', 'nail_art', 105, 90, 30],
      ['Spa pedicure', 'pedicure', 60, 50, 15],
    ],
  },
  {
    ownerName: 'Rook Alvarez',
    businessName: 'Night Heron Tattoo',
    trade: 'tattoo_artist',
    plan: 'icon',
    address: '3508 S 1st St',
    offsetKm: [-4, -2],
    daysOff: ['1'],
    regularCount: 3,
    description: 'Bold traditional work. Pick from my flash, or send me your idea.',
    services: [
      ['Flash piece', 'flash', 90, 220, 60],
      ['Custom session', 'custom', 180, 540, 150],
      ['Touch-up', 'touch_up', 30, 40, 0],
    ],
  },
  {
    ownerName: 'Lola Reyes',
    businessName: 'Lola Makeup',
    trade: 'makeup_artist',
    plan: 'foundation',
    address: '4700 Burnet Rd',
    offsetKm: [5.4, 0.3],
    daysOff: ['1', '2'],
    regularCount: 2,
    description: 'Makeup that looks like you, in every light and every photo.',
    services: [
      ['Event makeup', 'event', 60, 110, 35],
      ['Bridal trial', 'bridal', 90, 150, 50],
    ],
  },
  {
    ownerName: 'Anders Holm',
    businessName: 'Slow Tide Massage',
    trade: 'massage_therapist',
    plan: 'momentum',
    address: '2700 Bee Caves Rd',
    offsetKm: [0.4, -5.6],
    daysOff: ['0'],
    regularCount: 3,
    description: 'Deep, careful work for desk shoulders and runners’ legs.',
    services: [
      ['Deep tissue', 'deep_tissue', 60, 105, 30],
      ['Slow relaxation', 'relaxation', 90, 140, 40],
    ],
  },
  {
    ownerName: 'Tasha Green',
    businessName: 'Strong Side',
    trade: 'trainer',
    plan: 'foundation',
    address: '979 Springdale Rd',
    offsetKm: [0.2, 6],
    daysOff: ['0'],
    regularCount: 3,
    description: 'One-on-one strength coaching for people who never liked the gym.',
    services: [
      ['Strength session', 'one_on_one', 60, 75, 20],
      ['First assessment', 'assessment', 45, 40, 0],
    ],
  },
  {
    ownerName: 'Sal Moretti',
    businessName: "Sal's Barber Shop",
    trade: 'barber',
    plan: 'foundation',
    address: '5312 Airport Blvd',
    offsetKm: [5.6, 3],
    daysOff: ['0', '1'],
    regularCount: 0,
    description: 'The same chair since 1989.',
    services: [
      ['Classic cut', 'haircut', 30, 38, 10],
      ['Scissor cut', 'haircut', 45, 45, 10],
      ['Taper', 'haircut', 30, 40, 10],
      ['Flat top', 'haircut', 45, 42, 10],
      ['Crew cut', 'haircut', 30, 36, 10],
      ['Hot towel shave', 'shave', 30, 35, 0],
    ],
  },
  {
    ownerName: 'June Whitlock',
    businessName: 'June Color',
    trade: 'hairstylist',
    plan: 'foundation',
    address: '6001 Cameron Rd',
    offsetKm: [5.8, 4.6],
    daysOff: ['0', '3'],
    regularCount: 0,
    description: 'Lived-in blondes and rich coppers.',
    services: [
      ['Balayage', 'highlights', 180, 240, 75],
      ['Gloss and trim', 'color', 75, 95, 25],
    ],
  },
  {
    ownerName: 'Priya Nair',
    businessName: 'Ten Tiny Canvases',
    trade: 'nail_tech',
    plan: 'foundation',
    address: '4404 Menchaca Rd',
    offsetKm: [-6.4, -4.8],
    daysOff: ['2'],
    regularCount: 0,
    description: 'Natural nails, looked after properly.',
    services: [
      ['Classic manicure', 'manicure', 45, 35, 0],
      ['Soft gel extensions', 'extensions', 105, 85, 25],
    ],
  },
  {
    ownerName: 'Noor Rahman',
    businessName: 'Noor Lash',
    trade: 'esthetician',
    plan: 'foundation',
    address: '7301 Burnet Rd',
    offsetKm: [8.8, 0.8],
    daysOff: ['5'],
    regularCount: 0,
    description: 'Light, natural lashes.',
    services: [
      ['Lash lift', 'lashes', 60, 85, 25],
      ['Classic full set', 'lashes', 120, 150, 45],
    ],
  },
];

export const FEATURED_CLIENT = 'Maya Lindqvist';

export const CLIENT_NAMES =
  `Marcus Bell, Andre Cole, Eli Navarro, Luis Ortega, Tom Reyes, Jonah Weiss, Owen Pratt, Kofi Mensah, Ravi Shah,
  Caleb Wright, Mateo Cruz, Henry Tran, Darius Webb, Niko Petrov, Wes Calloway, Isaac Stone, Omar Aziz, Felix Dubois, Rina Kato,
  Zoë Marsh, Amara Obi, Tess Nolan, Camila Vega, Hana Novak, Jo Fontaine, Bea Santos, Nell Harper, Ivy Chen, Dana Ruiz, Gwen Ellis`.split(
    /,\s+/,
  );

export function getDemoEmail(name: string): string {
  return `${fold(firstName(name))}@fullchair.test`;
}

export const DEMO_ACCOUNTS = [
  { email: getDemoEmail(FEATURED_CLIENT), description: `a client in ${DEMO_CITY.city}` },
  ...DEMO_PROS.filter(({ regularCount }) => regularCount > 0).map(({ ownerName, trade, plan }) => ({
    email: getDemoEmail(ownerName),
    description: `${trade.replace('_', ' ')} on ${PLAN_NAMES[plan]}`,
  })),
];
