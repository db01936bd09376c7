import { MINUTE, NO_POSITION } from '@fullchair/domain';
import type { FeePolicy } from '@fullchair/domain';
import type { BookingRow } from '../../db/tables/bookings';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { withBusinessLock } from '../businesses/lock';
import { attachForms, templatesFor } from '../forms/responses';
import { bookingWriter, withForms } from './file';
import type { StoredFile } from './file';
import { releaseLapsedHolds } from './holds';

export interface Length {
  durationMin: number;
  bufferMin: number;
}

export type Times = Pick<BookingRow, 'start' | 'end' | 'busyUntil'>;

/**
 * The one door to a calendar: every write that takes time checks and writes inside it. An exclusion
 * constraint stands behind it, but alone would deadlock under a rush and can't see blocks.
 */
export function takeTime<Ctx extends Context, Result>(
  ctx: Ctx,
  businessId: string,
  checkAndWrite: (tx: Ctx, business: BusinessRow) => Promise<Result>,
): Promise<Result> {
  return withBusinessLock(ctx, businessId, async (tx, business) => {
    await releaseLapsedHolds(tx, businessId);
    return checkAndWrite(tx, business);
  });
}

export function timesFrom(start: number, { durationMin, bufferMin }: Length): Times {
  const end = start + durationMin * MINUTE;
  return { start, end, busyUntil: end + bufferMin * MINUTE };
}

export function lengthOf({ start, end, busyUntil }: Times): Length {
  return { durationMin: (end - start) / MINUTE, bufferMin: (busyUntil - end) / MINUTE };
}

export function feePolicyOf({ policy }: BusinessRow): FeePolicy {
  const { cancelWindowHours, lateCancelFeePct, noShowFeePct } = policy;
  return { cancelWindowHours, lateCancelFeePct, noShowFeePct };
}

type Parties = Pick<StoredFile, 'business' | 'client' | 'account'>;
type Particulars = Partial<BookingRow> & Pick<BookingRow, 'start' | 'source' | 'depositCents'>;

/** Writes an unconfirmed booking, with its own copy of the service and policy as they are now. */
export async function insertBooking(
  tx: Context,
  parties: Parties,
  service: ServiceRow,
  particulars: Particulars,
): Promise<StoredFile> {
  const { business, client, account } = parties;
  const booking = await bookingWriter.insert(tx.db, {
    businessId: business.id,
    clientId: client?.id,
    serviceId: service.id,
    serviceName: service.name,
    servicePriceCents: service.priceCents,
    policy: feePolicyOf(business),
    reminderLeadHours: business.policy.reminderLeadHours,
    createdAt: tx.now(),
    ...timesFrom(particulars.start, service),
    ...particulars,
  });
  const forms = await attachForms(tx, booking.id, await templatesFor(tx, business, service));
  return {
    business,
    client,
    account,
    booking,
    card: null,
    payments: [],
    posted: NO_POSITION,
    ...withForms(business, forms),
  };
}
