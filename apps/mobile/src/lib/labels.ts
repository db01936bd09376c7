import { formatDuration, formatPhone, formatPrice, PLAN_NAMES } from '@fullchair/domain';
import type { ClientSummary, Invoice, OfferedService } from '@fullchair/domain';
import { t } from 'i18next';
import { joinWithDots } from '@/lib/text';

export function formatCard(card: { brand: string; last4: string } | null): string {
  return card ? `${card.brand} ${card.last4}` : t('booking.savedCard');
}

export function formatServiceTerms({
  durationMin,
  depositCents,
}: Pick<OfferedService, 'durationMin' | 'depositCents'>): string {
  return joinWithDots(
    formatDuration(durationMin),
    depositCents > 0 && t('services.depositOf', { amount: formatPrice(depositCents) }),
  );
}

export function formatVisitCounts({ completedCount, noShowCount }: ClientSummary): string {
  return joinWithDots(
    completedCount === 0 ? t('clients.noVisits') : t('clients.visits', { count: completedCount }),
    noShowCount > 0 && t('clients.noShows', { count: noShowCount }),
  );
}

export function formatContact({ phone, email }: ClientSummary): string {
  return joinWithDots(phone && formatPhone(phone), email);
}

export function describeUnpaidPlan({ status, plan }: Invoice): string {
  const words = { plan: PLAN_NAMES[plan] };
  return status === 'open' ? t('plan.unpaid', words) : t('plan.lapsedTitle', words);
}
