import { randomUUID } from 'node:crypto';
import { DEFAULT_POLICY, starterForm } from '@fullchair/domain';
import type { Input, RouteName } from '@fullchair/domain';
import { book, fillForm } from './bookings';
import { base64 } from './imports';
import { at, NEW_YORK, newClient, newPro, uniqueEmail } from './people';
import { photoOf } from './photos';
import type { World } from './world';

/** Appears in every private text field of the sample data. */
export const PRIVATE_MARKER = 'Confidential';

type RouteInputs = { [Name in RouteName]?: Input<Name> };

const TATTOO_ARTIST = { business: { trade: 'tattoo_artist' } } as const;
export const ZERO_AMOUNTS = {
  keptCents: 0,
  refundCents: 0,
  cashRefundCents: 0,
  cardCents: 0,
  cashCents: 0,
  owedCents: 0,
};
const CSV_FILE = base64(`Name\n${PRIVATE_MARKER} Import`);

/** Creates a pro and a client who own one record of every kind. */
async function seedRecords(world: World) {
  const pro = await newPro(world, TATTOO_ARTIST);
  const client = await newClient(world, `${PRIVATE_MARKER} Client`);
  const { slug } = pro.business;
  const image = await photoOf(40, 30);
  const bookingId = await book(world, client, pro);
  const appointment = await pro.api.getAppointment({ id: bookingId });
  const clientId = appointment.client!.id;

  const note = {
    id: clientId,
    noteId: randomUUID(),
    text: PRIVATE_MARKER,
    isPinned: false,
    isFormula: false,
  };
  const block = {
    id: randomUUID(),
    reason: PRIVATE_MARKER,
    startDate: '2027-02-03',
    startTime: '12:00',
    endDate: '2027-02-03',
    endTime: '13:00',
  };
  const design = {
    slug,
    description: PRIVATE_MARKER,
    placement: 'Arm',
    sizeCm: 9,
    images: [image],
  };
  await pro.api.saveNote(note);
  await pro.api.saveBlock(block);
  await pro.api.addWalkIn({ who: { id: clientId }, serviceId: pro.service.id });
  await pro.api.addLookbookItem({ image, caption: '' });
  await client.api.sendDesignRequest(design);
  await client.api.sendMessage({ as: 'client', ref: slug, id: randomUUID(), text: PRIVATE_MARKER });
  const [passkey] = await world.query(
    `insert into passkeys (user_id, credential_id, public_key, counter, is_synced, created_at)
     values ($1, gen_random_uuid(), '', 0, false, now()) returning id`,
    [client.id],
  );
  const [suggestion] = await world.query(
    `insert into suggestions (business_id, client_id, type, cause, title, body, reviewed_on, created_at)
     values ($1, $2, 'gap', '', $3, '', now(), now()) returning id`,
    [pro.business.id, clientId, PRIVATE_MARKER],
  );

  return {
    pro,
    client,
    image,
    bookingId,
    clientId,
    note,
    block,
    design,
    form: appointment.forms[0],
    passkeyId: passkey.id,
    suggestionId: suggestion.id,
    otherClientId: (await pro.api.addClient({ name: PRIVATE_MARKER, phone: '', email: '' })).id,
    importId: (await pro.api.startImport({ file: CSV_FILE })).id,
    walkInId: (await pro.api.getQueue({}))[0].id,
    lookbookItemId: (await pro.api.listLookbook({}))[0].id,
    designId: (await pro.api.listDesignRequests({}))[0].id,
    cardId: (await client.api.listCards({}))[0].id,
    deal: (await client.api.getOffer({ serviceId: pro.service.id, start: at('15:00') })).deal,
  };
}

type Records = Awaited<ReturnType<typeof seedRecords>>;

/** Inputs that reference a record which only its owner may access. */
function buildOwnerOnlyInputs(records: Records): RouteInputs {
  const { pro, bookingId, clientId, form } = records;
  const visit = { ref: bookingId };
  const appointment = { id: bookingId };
  const clientPair = { id: clientId, otherId: records.otherClientId };
  const thread = { as: 'pro', ref: clientId } as const;
  const command = { action: 'cancel', askedBy: 'pro' } as const;
  const answers = { formId: form.id, ...fillForm(form) };
  const serviceId = pro.service.id;
  return {
    removePasskey: { id: records.passkeyId },
    removeCard: { id: records.cardId },
    editService: pro.service,
    removeService: { id: serviceId },
    getFreeTimes: { serviceId, movingId: bookingId, from: '2027-02-02', days: 1 },
    getVisit: visit,
    syncVisit: visit,
    payVisit: {
      ...visit,
      method: 'card',
      amountCents: 20_00,
      acceptedStart: at('10:00'),
      surface: 'web',
    },
    acceptVisitPolicy: { ...visit, acceptedStart: at('10:00') },
    quoteVisitCancel: visit,
    cancelVisit: { ...visit, shown: ZERO_AMOUNTS },
    getVisitTimes: { ...visit, from: '2027-02-02', days: 1 },
    previewVisitMove: { ...visit, start: at('12:00') },
    moveVisit: { ...visit, start: at('12:00') },
    answerVisitForm: { ...visit, ...answers },
    addAppointment: {
      requestId: randomUUID(),
      serviceId,
      date: '2027-02-04',
      time: '10:00',
      client: { id: clientId },
      askDeposit: true,
    },
    getAppointment: appointment,
    checkIn: { ...appointment, confirmed: '' },
    moveAppointment: { ...appointment, date: '2027-02-05', time: '10:00' },
    quoteCommand: { ...appointment, command: { ...command, feeCents: 0 } },
    runCommand: {
      ...appointment,
      command,
      requestId: randomUUID(),
      shown: ZERO_AMOUNTS,
      reason: '',
    },
    answerAppointmentForm: { ...appointment, ...answers },
    setIdChecked: { ...appointment, idChecked: true },
    saveBlock: records.block,
    removeBlock: { id: records.block.id },
    getClient: { id: clientId },
    editClient: { id: clientId, name: 'Renamed', phone: '', email: '', isBlocked: false },
    saveNote: records.note,
    removeNote: { id: clientId, noteId: records.note.noteId },
    listClientBookings: { id: clientId, offset: 0 },
    listClientForms: { id: clientId },
    keepApart: clientPair,
    previewMerge: clientPair,
    mergeClients: clientPair,
    removeClient: { id: clientId },
    unlinkClient: { id: clientId },
    getImport: { id: records.importId },
    saveForm: { id: pro.business.id, ...starterForm('tattoo_artist', 'consent') },
    removeForm: { id: pro.business.id },
    addWalkIn: { who: { name: 'Theo', saveAsClient: true }, serviceId },
    startWalkIn: { id: records.walkInId },
    dropWalkIn: { id: records.walkInId },
    captionLookbookItem: { id: records.lookbookItemId, caption: 'Moth' },
    removeLookbookItem: { id: records.lookbookItemId },
    quoteDesign: {
      id: records.designId,
      serviceId,
      priceCents: 100_00,
      depositCents: 20_00,
      durationMin: 60,
      reply: '',
    },
    declineDesign: { id: records.designId, reply: '' },
    getThread: { ...thread, bookingId },
    listMessages: { ...thread, before: 1000 },
    sendMessage: { ...thread, id: randomUUID(), text: 'Hello', bookingId },
    markRead: thread,
    setNudges: { ...thread, nudges: false },
    sendSuggestion: { id: records.suggestionId, text: 'Hello' },
    dismissSuggestion: { id: records.suggestionId },
  };
}

/** Inputs of routes that are public, or that act only on the caller's own data. */
function buildSharedInputs({ pro, image, design, deal, walkInId }: Records): RouteInputs {
  const point = { lat: NEW_YORK.lat, lng: NEW_YORK.lng };
  const slot = { serviceId: pro.service.id, start: at('15:00') };
  const details = { ...NEW_YORK, name: 'Studio', address: '1 Main St', description: '' };
  const range = { from: '2027-01-01', to: '2027-03-01' };
  const passkeyReply = { challengeId: randomUUID(), credential: { id: 'AAAA' } };
  return {
    requestCode: { email: uniqueEmail(PRIVATE_MARKER) },
    verifyCode: { email: uniqueEmail(PRIVATE_MARKER), code: '123456' },
    signOut: { everywhere: false },
    updateMe: { displayName: 'Renamed', activeRole: 'pro', nudges: true },
    deleteAccount: { shownFeeCents: 1 },
    signInWithPasskey: passkeyReply,
    addPasskey: passkeyReply,
    createBusiness: { ...details, trade: 'barber' },
    updateBusiness: { ...details, taxRatePct: 8 },
    setBusinessPhoto: { image },
    updatePolicy: DEFAULT_POLICY,
    addService: pro.service,
    searchCities: { search: 'new' },
    nearestCity: point,
    citiesWithProviders: point,
    discover: { ...point, trade: 'tattoo_artist', search: 'gel', offset: 0 },
    getProvider: { slug: pro.business.slug },
    getAvailability: { serviceId: pro.service.id, from: '2027-02-02', days: 1 },
    getOffer: slot,
    checkout: { ...slot, deal, accepted: true, method: 'card', surface: 'web' },
    listVisits: { when: 'upcoming', offset: 0 },
    getCalendar: { from: '2027-02-01' },
    listClients: { search: PRIVATE_MARKER, filter: 'all', sort: 'name', offset: 0 },
    listClientsWithNotes: { offset: 0 },
    addClient: { name: 'Kim', phone: '', email: '' },
    previewImport: { file: base64('Name\nKim'), fields: ['name'], dateOrder: 'day_first' },
    startImport: { file: base64('Name\nKim') },
    choosePlan: { plan: 'foundation' },
    payForPlan: { surface: 'web', returnTo: 'plan' },
    getMoney: { period: 'year', date: '2027-01-01' },
    listMoneyLines: { ...range, figure: 'held', offset: 0 },
    getStatement: range,
    startPayoutSetup: { surface: 'web', returnTo: 'payouts' },
    listPayouts: { after: 'payout' },
    confirmReminders: { ids: [randomUUID()] },
    orderQueue: { ids: [walkInId] },
    addLookbookItem: { image, caption: '' },
    sendDesignRequest: { ...design, description: 'A moth' },
    listThreads: { as: 'pro', offset: 0 },
    getSuggestedTime: { code: 'abcdef123456' },
  };
}

/** Returns seeded records, and a valid input for every route that takes one. */
export async function createRouteSamples(world: World) {
  const records = await seedRecords(world);
  const ownerOnlyInputs = buildOwnerOnlyInputs(records);
  return {
    ...records,
    ownerOnlyInputs,
    inputs: { ...buildSharedInputs(records), ...ownerOnlyInputs },
  };
}

export type RouteSamples = Awaited<ReturnType<typeof createRouteSamples>>;
