import { bookingTerms, DEFAULT_POLICY, NO_PARTS, starterForm } from '@fullchair/domain';
import type {
  Appointment,
  BookingDetail,
  Business,
  ClientSummary,
  DesignRequest,
  FormResponse,
  Message,
  Note,
  Service,
  User,
  Visit,
} from '@fullchair/domain';
import { GEL_SET } from '../support/services';

/** Every sample record has this id, so any `[id]` path parameter resolves. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
export const TODAY = '2027-02-02';
export const NOW = `${TODAY}T08:00:00-05:00`;
export const START = `${TODAY}T10:00:00-05:00`;
export const PHOTO = {
  url: 'https://fullchair.test/full',
  thumbnailUrl: 'https://fullchair.test/thumbnail',
};

export const USER: User = {
  id: SAMPLE_ID,
  email: 'mina@example.com',
  displayName: 'Mina Park',
  roles: ['pro', 'client'],
  activeRole: 'pro',
  hasBusiness: true,
  reminderEmails: true,
  messageEmails: true,
  nudges: true,
  createdAt: NOW,
};

export const BUSINESS: Business = {
  id: SAMPLE_ID,
  slug: 'gloss',
  name: 'Gloss Studio',
  trade: 'nail_tech',
  description: '',
  address: '410 Pecan St',
  city: 'New York City, NY',
  lat: 40.7,
  lng: -74,
  timezone: 'America/New_York',
  zoneName: 'Eastern',
  photo: PHOTO,
  taxRatePct: 0,
  payoutAccountId: 'account',
  payoutsEnabled: true,
  bookingUrl: 'https://fullchair.test/p/gloss',
};

export const SERVICE: Service = {
  ...GEL_SET,
  id: SAMPLE_ID,
  schedule: { 2: [{ start: '10:00', end: '12:00' }] },
};

export const CLIENT: ClientSummary = {
  id: SAMPLE_ID,
  name: 'Rina Kato',
  phone: '+15125550101',
  email: 'rina@example.com',
  isRegular: true,
  isNoShow: false,
  isBlocked: false,
  completedCount: 3,
  noShowCount: 0,
  lastVisit: '2027-01-12',
  avgIntervalDays: 21,
  totalSpendCents: 180_00,
  owedCents: 0,
};

export const NOTE: Note = {
  id: SAMPLE_ID,
  at: NOW,
  text: 'Short almond',
  isPinned: false,
  isFormula: false,
};

export const FORM: FormResponse = {
  ...starterForm('tattoo_artist', 'consent'),
  id: SAMPLE_ID,
  version: 1,
  answeredAt: null,
  answers: null,
};

export const MESSAGE: Message = {
  id: SAMPLE_ID,
  text: 'See you at ten',
  isMine: false,
  sentAt: NOW,
  bookingId: null,
  aiDrafted: false,
};

export const DESIGN: DesignRequest = {
  id: SAMPLE_ID,
  status: 'new',
  description: 'A luna moth',
  placement: 'Forearm',
  sizeCm: 12,
  sentAt: NOW,
  photos: [PHOTO],
  reply: '',
  quote: null,
  bookingId: null,
};

const PRICES = { servicePriceCents: 60_00, depositCents: 20_00 };

const BOOKING: BookingDetail = {
  ...PRICES,
  id: SAMPLE_ID,
  serviceId: SAMPLE_ID,
  serviceName: SERVICE.name,
  status: 'booked',
  today: TODAY,
  start: START,
  end: `${TODAY}T11:00:00-05:00`,
  terms: bookingTerms(
    {
      business: BUSINESS,
      booking: { ...PRICES, start: Date.parse(START), policy: DEFAULT_POLICY },
    },
    Date.parse(NOW),
  ),
  depositStatus: 'paid',
  isConfirmed: true,
  holdSecondsLeft: null,
  hasCardTerms: true,
  isPolicyAccepted: true,
  policyPaused: false,
  card: { brand: 'Visa', last4: '4242' },
  originalBill: NO_PARTS,
  bill: NO_PARTS,
  owedCents: 0,
  paidCents: 20_00,
  processingCents: 0,
  writtenOffCents: 0,
  expectedTaxCents: 0,
  isCapturePending: false,
  paymentFailure: null,
  forms: [FORM],
  movements: [],
  cancellation: null,
};

const OPEN_ACTION = { closedBecause: null, amountCents: 0 };

export const VISIT: Visit = {
  ...BOOKING,
  provider: BUSINESS,
  methods: [],
  canAddTip: false,
  lastTipCents: 0,
  movedFrom: null,
  calendarUrl: 'https://fullchair.test/ics/token',
  actions: { move: OPEN_ACTION, cancel: OPEN_ACTION },
};

export const APPOINTMENT: Appointment = {
  ...BOOKING,
  source: 'online',
  clientName: CLIENT.name,
  client: CLIENT,
  zoneName: BUSINESS.zoneName,
  payLink: 'https://fullchair.test/booking/token',
  canCompleteOnCard: true,
  breakdown: null,
  acceptance: null,
  idCheck: null,
  history: [{ id: 1, at: NOW, actor: 'client', type: 'booked' }],
  actions: { checkIn: OPEN_ACTION, complete: OPEN_ACTION, move: OPEN_ACTION, cancel: OPEN_ACTION },
};
