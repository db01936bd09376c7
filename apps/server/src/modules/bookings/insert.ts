import { NO_POSITION } from '@fullchair/domain';
import type { FeePolicy } from '@fullchair/domain';
import type { BookingRow } from '../../db/tables/bookings';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { attachForms, listServiceTemplates } from '../forms/responses';
import { bookingWriter, withForms } from './booking-file';
import type { StoredBookingFile } from './booking-file';
import { computeTimes } from './times';

export function getFeePolicy({ policy }: BusinessRow): FeePolicy {
  const { cancelWindowHours, lateCancelFeePct, noShowFeePct } = policy;
  return { cancelWindowHours, lateCancelFeePct, noShowFeePct };
}

type Parties = Pick<StoredBookingFile, 'business' | 'client' | 'account'>;
type BookingValues = Partial<BookingRow> & Pick<BookingRow, 'start' | 'source' | 'depositCents'>;

/** Writes an unconfirmed booking, with its own copy of the service and policy as they are now. */
export async function insertBooking(
  tx: Context,
  parties: Parties,
  service: ServiceRow,
  values: BookingValues,
): Promise<StoredBookingFile> {
  const { business, client, account } = parties;
  const booking = await bookingWriter.insert(tx.db, {
    businessId: business.id,
    clientId: client?.id,
    serviceId: service.id,
    serviceName: service.name,
    servicePriceCents: service.priceCents,
    policy: getFeePolicy(business),
    reminderLeadHours: business.policy.reminderLeadHours,
    createdAt: tx.now(),
    ...computeTimes(values.start, service),
    ...values,
  });
  const forms = await attachForms(
    tx,
    booking.id,
    await listServiceTemplates(tx, business, service),
  );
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
