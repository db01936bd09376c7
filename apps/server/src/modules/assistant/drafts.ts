import {
  appLinks,
  averageInterval,
  daysBetween,
  firstName,
  formatDate,
  formatInterval,
  formatTime,
  formatTimeRange,
  zonedTime,
} from '@fullchair/domain';
import type { Interval } from '@fullchair/domain';
import type { ServiceRow } from '../../db/tables/businesses';
import type { ClientRow } from '../../db/tables/clients';
import { buildAppUrl } from '../../platform/settings';
import { digest } from '../../platform/signing';
import type { Finding, Review } from './findings';

const LINK_CODE_LENGTH = 12;

export interface Candidate {
  client: ClientRow;
  /** Their last service, if it can still be booked. */
  service: ServiceRow | undefined;
}

interface Slot {
  service: ServiceRow;
  start: number;
}

function buildSlotOffer(
  { settings }: Review,
  { service, start }: Slot,
  words: string,
): Pick<Finding, 'serviceId' | 'slotStart' | 'linkCode' | 'draftText'> {
  const linkCode = digest(settings, 'suggestion', `${service.id}:${start}`).slice(
    0,
    LINK_CODE_LENGTH,
  );
  return {
    serviceId: service.id,
    slotStart: start,
    linkCode,
    draftText: `${words} ${buildAppUrl(settings, appLinks.suggested(linkCode))}`,
  };
}

function describeVisitInterval({ today }: Review, client: ClientRow): string {
  const days = daysBetween(client.lastVisit ?? today, today);
  return `${firstName(client.name)} comes every ${formatInterval(averageInterval(client) ?? 0)}, and it's been ${days} ${days === 1 ? 'day' : 'days'}.`;
}

/** "Skin fade" reads as "skin fade" in a sentence, but "LED facial" keeps its capitals. */
function formatServiceName({ name }: ServiceRow): string {
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

export function buildGapFinding(
  review: Review,
  gap: Interval,
  client: ClientRow,
  slot: Slot,
): Finding {
  const [from, to, start] = [gap.start, gap.end, slot.start].map((instant) =>
    zonedTime(instant, review.business.timezone),
  ) as [string, string, string];
  return {
    type: 'gap',
    cause: review.today,
    clientId: client.id,
    title: `Offer ${client.name} ${formatTime(start)} tomorrow`,
    body: `You're free ${formatTimeRange(from, to)}. ${describeVisitInterval(review, client)}`,
    ...buildSlotOffer(
      review,
      slot,
      `Hi ${firstName(client.name)}, I have ${formatTime(start)} free tomorrow (${formatDate(start, 'weekday')}) if you'd like your ${formatServiceName(slot.service)}. You can book it here:`,
    ),
  };
}

export function buildLapsedFinding(review: Review, client: ClientRow, slot: Slot | null): Finding {
  const { settings, business } = review;
  const hello = `Hi ${firstName(client.name)}, it's been a while!`;
  const finding = {
    type: 'lapsed',
    cause: client.lastVisit ?? '',
    clientId: client.id,
    title: `${client.name} is overdue`,
    body: describeVisitInterval(review, client),
  } as const;
  if (!slot)
    return {
      ...finding,
      draftText: `${hello} I'd love to see you again. Pick any time that suits: ${buildAppUrl(settings, appLinks.provider(business.slug))}`,
    };

  const start = zonedTime(slot.start, business.timezone);
  const when = `${formatDate(start, 'long')} at ${formatTime(start)}`;
  return {
    ...finding,
    ...buildSlotOffer(
      review,
      slot,
      `${hello} I have ${when} open for your ${formatServiceName(slot.service)}. You can book it here:`,
    ),
  };
}
