import { NO_POSITION } from '@fullchair/domain';
import type { FeePolicy } from '@fullchair/domain';
import type { BookingRow } from '../../db/tables/bookings';
import type { BusinessRow, ServiceRow } from '../../db/tables/businesses';
import type { Context } from '../../platform/context';
import { attachForms, templatesFor } from '../forms/responses';
import { bookingWriter, withForms } from './file';
import type { StoredFile } from './file';
import { timesFrom } from './times';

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
