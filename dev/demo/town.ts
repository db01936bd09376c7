import { firstName, fold, PLAN_NAMES } from '@fullchair/domain';
import type { Category, Plan, Trade, Weekday } from '@fullchair/domain';

// Everyone here is made up.

export const TOWN = {
  city: 'Austin, TX',
  lat: 30.2672,
  lng: -97.7431,
  timezone: 'America/Chicago',
} as const;

type MenuLine = [
  name: string,
  category: Category,
  minutes: number,
  dollars: number,
  depositDollars: number,
];

export interface DemoPro {
  person: string;
  business: string;
  trade: Trade;
  plan: Plan;
  address: string;
  /** Kilometres north and east of the town's centre. */
  at: [number, number];
  about: string;
  menu: MenuLine[];
  daysOff: Weekday[];
  /** How many clients keep coming back. */
  regulars: number;
}

export const PROS: DemoPro[] = [
  {
    person: 'Dex Carter',
    business: 'Eastside Fades',
    trade: 'barber',
    plan: 'momentum',
    address: '1109 E 6th St',
    at: [-0.2, 0.9],
    daysOff: [],
    regulars: 18,
    about: 'Clean fades, sharp lines and no rushing. Walk-ins welcome when the chair is free.',
    menu: [
      ['Skin fade', 'haircut', 45, 40, 10],
      ['Cut and beard', 'cut_and_beard', 60, 55, 15],
      ['Beard trim', 'beard', 20, 22, 0],
      ['Buzz cut', 'haircut', 30, 28, 0],
    ],
  },
  {
    person: 'Imani Brooks',
    business: 'Curl Room',
    trade: 'hairstylist',
    plan: 'momentum',
    address: '2204 Manor Rd',
    at: [1.4, 1.1],
    daysOff: ['0'],
    regulars: 5,
    about: 'Dry cuts and gentle color for waves, curls and coils.',
    menu: [
      ['Curly cut', 'haircut', 75, 85, 25],
      ['Root color', 'color', 120, 130, 40],
      ['Wash and define', 'styling', 60, 60, 15],
    ],
  },
  {
    person: 'Samira Haddad',
    business: 'Juniper Skin',
    trade: 'esthetician',
    plan: 'foundation',
    address: '905 W 29th St',
    at: [2.8, -0.7],
    daysOff: ['0', '5'],
    regulars: 3,
    about: 'Calm, unhurried facials, built around what your skin needs that day.',
    menu: [
      ['Signature facial', 'facial', 60, 95, 30],
      ['Enzyme peel', 'peel', 45, 80, 25],
      ['Brow shape', 'brows', 20, 28, 0],
    ],
  },
  {
    person: 'Mina Park',
    business: 'Gloss Studio',
    trade: 'nail_tech',
    plan: 'foundation',
    address: '410 Pecan St',
    at: [-3, -1.2],
    daysOff: ['1'],
    regulars: 5,
    about: 'Structured gel and hand-painted art that lasts three weeks.',
    menu: [
      ['Gel set', 'gel', 75, 60, 20],
      ['Hand-painted art', 'nail_art', 105, 90, 30],
      ['Spa pedicure', 'pedicure', 60, 50, 15],
    ],
  },
  {
    person: 'Rook Alvarez',
    business: 'Night Heron Tattoo',
    trade: 'tattoo_artist',
    plan: 'icon',
    address: '3508 S 1st St',
    at: [-4, -2],
    daysOff: ['1'],
    regulars: 3,
    about: 'Bold traditional work. Pick from my flash, or send me your idea.',
    menu: [
      ['Flash piece', 'flash', 90, 220, 60],
      ['Custom session', 'custom', 180, 540, 150],
      ['Touch-up', 'touch_up', 30, 40, 0],
    ],
  },
  {
    person: 'Lola Reyes',
    business: 'Lola Makeup',
    trade: 'makeup_artist',
    plan: 'foundation',
    address: '4700 Burnet Rd',
    at: [5.4, 0.3],
    daysOff: ['1', '2'],
    regulars: 2,
    about: 'Makeup that looks like you, in every light and every photo.',
    menu: [
      ['Event makeup', 'event', 60, 110, 35],
      ['Bridal trial', 'bridal', 90, 150, 50],
    ],
  },
  {
    person: 'Anders Holm',
    business: 'Slow Tide Massage',
    trade: 'massage_therapist',
    plan: 'momentum',
    address: '2700 Bee Caves Rd',
    at: [0.4, -5.6],
    daysOff: ['0'],
    regulars: 3,
    about: 'Deep, careful work for desk shoulders and runners’ legs.',
    menu: [
      ['Deep tissue', 'deep_tissue', 60, 105, 30],
      ['Slow relaxation', 'relaxation', 90, 140, 40],
    ],
  },
  {
    person: 'Tasha Green',
    business: 'Strong Side',
    trade: 'trainer',
    plan: 'foundation',
    address: '979 Springdale Rd',
    at: [0.2, 6],
    daysOff: ['0'],
    regulars: 3,
    about: 'One-on-one strength coaching for people who never liked the gym.',
    menu: [
      ['Strength session', 'one_on_one', 60, 75, 20],
      ['First assessment', 'assessment', 45, 40, 0],
    ],
  },
  {
    person: 'Sal Moretti',
    business: "Sal's Barber Shop",
    trade: 'barber',
    plan: 'foundation',
    address: '5312 Airport Blvd',
    at: [5.6, 3],
    daysOff: ['0', '1'],
    regulars: 0,
    about: 'The same chair since 1989.',
    menu: [
      ['Classic cut', 'haircut', 30, 38, 10],
      ['Scissor cut', 'haircut', 45, 45, 10],
      ['Taper', 'haircut', 30, 40, 10],
      ['Flat top', 'haircut', 45, 42, 10],
      ['Crew cut', 'haircut', 30, 36, 10],
      ['Hot towel shave', 'shave', 30, 35, 0],
    ],
  },
  {
    person: 'June Whitlock',
    business: 'June Color',
    trade: 'hairstylist',
    plan: 'foundation',
    address: '6001 Cameron Rd',
    at: [5.8, 4.6],
    daysOff: ['0', '3'],
    regulars: 0,
    about: 'Lived-in blondes and rich coppers.',
    menu: [
      ['Balayage', 'highlights', 180, 240, 75],
      ['Gloss and trim', 'color', 75, 95, 25],
    ],
  },
  {
    person: 'Priya Nair',
    business: 'Ten Tiny Canvases',
    trade: 'nail_tech',
    plan: 'foundation',
    address: '4404 Menchaca Rd',
    at: [-6.4, -4.8],
    daysOff: ['2'],
    regulars: 0,
    about: 'Natural nails, looked after properly.',
    menu: [
      ['Classic manicure', 'manicure', 45, 35, 0],
      ['Soft gel extensions', 'extensions', 105, 85, 25],
    ],
  },
  {
    person: 'Noor Rahman',
    business: 'Noor Lash',
    trade: 'esthetician',
    plan: 'foundation',
    address: '7301 Burnet Rd',
    at: [8.8, 0.8],
    daysOff: ['5'],
    regulars: 0,
    about: 'Light, natural lashes.',
    menu: [
      ['Lash lift', 'lashes', 60, 85, 25],
      ['Classic full set', 'lashes', 120, 150, 45],
    ],
  },
];

export const MAYA = 'Maya Lindqvist';

export const TOWNSFOLK =
  `Marcus Bell, Andre Cole, Eli Navarro, Luis Ortega, Tom Reyes, Jonah Weiss, Owen Pratt, Kofi Mensah, Ravi Shah,
  Caleb Wright, Mateo Cruz, Henry Tran, Darius Webb, Niko Petrov, Wes Calloway, Isaac Stone, Omar Aziz, Felix Dubois, Rina Kato,
  Zoë Marsh, Amara Obi, Tess Nolan, Camila Vega, Hana Novak, Jo Fontaine, Bea Santos, Nell Harper, Ivy Chen, Dana Ruiz, Gwen Ellis`.split(
    /,\s+/,
  );

export function emailOf(name: string): string {
  return `${fold(firstName(name))}@fullchair.test`;
}

export const DEMO_ACCOUNTS = [
  { email: emailOf(MAYA), about: `a client in ${TOWN.city}` },
  ...PROS.filter(({ regulars }) => regulars > 0).map(({ person, trade, plan }) => ({
    email: emailOf(person),
    about: `${trade.replace('_', ' ')} on ${PLAN_NAMES[plan]}`,
  })),
];
