import { HOUR, MINUTE, needsPaperwork, zonedTime } from '@fullchair/domain';
import { approve, cancelAsClient, checkOut, filledIn, run } from '../support/acts';
import type { PlannedVisit } from './diary';
import type { Stage } from './stage';
import { TOWN } from './town';

export interface Scene {
  at: number;
  play(): Promise<unknown>;
}

/** The booking of one visit, and how it ends. */
export function scenesOf(
  stage: Stage,
  { shop, client, service, bookedAt, start, ending }: PlannedVisit,
  index: number,
): Scene[] {
  let id = '';
  const isByPayPal = index % 11 === 5 && ending === 'comes';

  async function book(): Promise<void> {
    const api = await stage.as(client);
    const { bookingId, payUrl } = await checkOut(
      { api },
      service.id,
      zonedTime(start, TOWN.timezone),
      isByPayPal ? 'paypal' : 'card',
    );
    id = bookingId;
    if (payUrl)
      await approve(stage, payUrl, {
        later: ending === 'misses, and the card fails' ? 'failed' : 'succeeded',
      });
  }

  async function finish(): Promise<unknown> {
    if (ending === 'cancels late') return cancelAsClient({ api: await stage.as(client) }, id);
    const api = await stage.as(shop.pro.person);
    if (ending !== 'comes') return run({ api }, id, { action: 'markNoShow' });
    if (needsPaperwork(shop.pro.trade)) {
      for (const form of (await api.getAppointment({ id })).forms)
        await api.answerAppointmentForm({ id, formId: form.id, ...filledIn(form) });
      await api.setIdChecked({ id, idChecked: true });
    }
    const { priceCents } = service;
    const tipCents = 100 * Math.round((priceCents / 100) * (0.15 + (index % 3) * 0.04));
    const isCash = isByPayPal || service.depositValue === 0 || index % 5 === 0;
    return run({ api }, id, {
      action: 'complete',
      priceCents,
      tipCents,
      collect: isCash ? 'cash' : 'saved_card',
    });
  }

  return [
    { at: bookedAt, play: book },
    {
      at: ending === 'cancels late' ? start - 3 * HOUR : start + service.durationMin * MINUTE,
      play: finish,
    },
  ];
}
