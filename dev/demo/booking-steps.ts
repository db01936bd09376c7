import { HOUR, MINUTE, needsPaperwork, percentOf, zonedTime } from '@fullchair/domain';
import type { Api } from '@fullchair/domain';
import {
  approvePayment,
  cancelAsClient,
  checkOut,
  fillForm,
  runQuotedCommand,
} from '../support/user-actions';
import type { PlannedBooking } from './booking-plan';
import type { SeedContext, SeedStep } from './context';
import { DEMO_CITY } from './fixtures';

async function completePaperwork(api: Api, id: string): Promise<void> {
  const { forms } = await api.getAppointment({ id });
  for (const form of forms) {
    await api.answerAppointmentForm({ id, formId: form.id, ...fillForm(form) });
  }
  await api.setIdChecked({ id, idChecked: true });
}

/** Returns the checkout step and the outcome step. `index` varies the payment method and the tip. */
export function buildBookingSteps(
  context: SeedContext,
  booking: PlannedBooking,
  index: number,
): SeedStep[] {
  const { business, clientName, service, bookedAt, start, outcome } = booking;
  const method = outcome === 'completed' && index % 11 === 5 ? 'paypal' : 'card';
  const paysCash = method === 'paypal' || service.depositValue === 0 || index % 5 === 0;
  const tipDollars = Math.round(percentOf(service.priceCents, 15 + 4 * (index % 3)) / 100);
  let bookingId = '';

  async function createBooking(): Promise<void> {
    const api = await context.getApi(clientName);
    const result = await checkOut(
      { api },
      service.id,
      zonedTime(start, DEMO_CITY.timezone),
      method,
    );
    bookingId = result.bookingId;
    const later = outcome === 'no_show_card_declined' ? 'failed' : 'succeeded';
    if (result.payUrl) await approvePayment(context, result.payUrl, { later });
  }

  async function recordOutcome(): Promise<unknown> {
    if (outcome === 'late_cancelled')
      return cancelAsClient({ api: await context.getApi(clientName) }, bookingId);
    const api = await context.getApi(business.pro.ownerName);
    if (outcome !== 'completed')
      return runQuotedCommand({ api }, bookingId, { action: 'markNoShow' });
    if (needsPaperwork(business.pro.trade)) await completePaperwork(api, bookingId);
    return runQuotedCommand({ api }, bookingId, {
      action: 'complete',
      priceCents: service.priceCents,
      tipCents: tipDollars * 100,
      collect: paysCash ? 'cash' : 'saved_card',
    });
  }

  const outcomeAt =
    outcome === 'late_cancelled' ? start - 3 * HOUR : start + service.durationMin * MINUTE;
  return [
    { runAt: bookedAt, run: createBooking },
    { runAt: outcomeAt, run: recordOutcome },
  ];
}
