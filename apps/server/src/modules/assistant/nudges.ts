import {
  addDays,
  DUE_WITHIN_DAYS,
  gapsWorthFilling,
  isDueSoon,
  isLapsed,
  MINUTE,
  offeredSlots,
  openHours,
} from '@fullchair/domain';
import type { Interval } from '@fullchair/domain';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { users } from '../../db/tables/accounts';
import type { ServiceRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import { listBusyTimes, toInterval } from '../bookings/busy';
import { computeDeal, getUnbookableReason } from '../bookings/offer';
import { isRebookingCandidate } from '../clients/list';
import { getChannel } from '../messages/conversation';
import { buildGapFinding, buildLapsedFinding } from './drafts';
import type { Candidate } from './drafts';
import type { Finding, Review } from './findings';

const DAYS_AHEAD = 14;
const MIN_DAYS_BETWEEN_DRAFTS = 7;
const MAX_CANDIDATES = 500;
const MAX_DRAFTS_PER_GAP = 3;

type FreeStarts = (service: ServiceRow | undefined) => number[];

/** Lists due clients, most recent visit first, except those opted out or recently sent a draft. */
async function listDueClients(review: Review, clientId?: string): Promise<Candidate[]> {
  const { business, services, today } = review;
  const rows = await review.db
    .select({
      client: clients,
      lastServiceId: sql<
        string | null
      >`(select service_id from bookings where client_id = clients.id and status = 'completed' order by start desc limit 1)`,
    })
    .from(clients)
    .leftJoin(users, eq(users.id, clients.userId))
    .where(
      and(
        eq(clients.businessId, business.id),
        clientId ? eq(clients.id, clientId) : undefined,
        lte(clients.dueOn, addDays(today, DUE_WITHIN_DAYS)),
        isRebookingCandidate(review.now()),
        sql`not exists (select from suggestions where client_id = clients.id and status = 'sent'
          and reviewed_on > ${addDays(today, -MIN_DAYS_BETWEEN_DRAFTS)})`,
        sql`${clients.nudges} and ${users.nudges} is not false`,
      ),
    )
    .orderBy(desc(clients.lastVisit), clients.id)
    .limit(MAX_CANDIDATES);
  return rows.map(({ client, lastServiceId }) => {
    const service = services.find(({ id }) => id === lastServiceId);
    const isBookable =
      service &&
      getUnbookableReason(business, computeDeal({ service, business, client }, review.now())) ===
        null;
    return { client, service: isBookable ? service : undefined };
  });
}

/** Offers each gap to a few clients, each at a start of their own. */
function fillGaps(
  review: Review,
  gaps: Interval[],
  candidates: Candidate[],
  getFreeStarts: FreeStarts,
): Finding[] {
  const waiting = new Set(
    candidates.filter(
      ({ client }) => isDueSoon(client, review.today) && getChannel(client) !== 'none',
    ),
  );
  return gaps.flatMap((gap) => {
    const findings: Finding[] = [];
    let from = gap.start;
    for (const candidate of waiting) {
      const inGap = getFreeStarts(candidate.service).filter(
        (start) => start >= gap.start && start < gap.end,
      );
      const start = inGap.find((option) => option >= from) ?? inGap[0];
      if (!candidate.service || start === undefined) continue;
      findings.push(
        buildGapFinding(review, gap, candidate.client, { service: candidate.service, start }),
      );
      waiting.delete(candidate);
      from = start + (candidate.service.durationMin + candidate.service.bufferMin) * MINUTE;
      if (findings.length === MAX_DRAFTS_PER_GAP) break;
    }
    return findings;
  });
}

/** `clientId` limits the findings to that client's. */
export async function findNudges(review: Review, clientId?: string): Promise<Finding[]> {
  const { business, services, today } = review;
  const candidates = await listDueClients(review, clientId);
  if (candidates.length === 0) return [];

  const span = { timezone: business.timezone, from: addDays(today, 1), days: DAYS_AHEAD };
  const busy = await listBusyTimes(review, [business.id], toInterval(span));
  const startsByService = new Map(
    services.map((service) => [
      service,
      offeredSlots({ ...service, ...span, busy, now: review.now() }, business.policy),
    ]),
  );
  const getFreeStarts: FreeStarts = (service) => (service && startsByService.get(service)) ?? [];
  const gaps = gapsWorthFilling(
    services.flatMap(({ schedule }) => openHours(schedule, { ...span, days: 1 })),
    busy,
  );

  const lapsed = candidates.filter(({ client }) => isLapsed(client, today));
  // A lapsed client already gets a draft, so the other candidates are offered the gaps first.
  const forGaps = [...candidates.filter((candidate) => !lapsed.includes(candidate)), ...lapsed];
  const tomorrow = toInterval({ ...span, days: 1 });
  return [
    ...fillGaps(review, gaps, forGaps, getFreeStarts),
    ...lapsed.map(({ client, service }) => {
      const starts = getFreeStarts(service);
      const start = starts.find((option) => option >= tomorrow.end) ?? starts[0];
      return buildLapsedFinding(
        review,
        client,
        service && start !== undefined ? { service, start } : null,
      );
    }),
  ];
}
