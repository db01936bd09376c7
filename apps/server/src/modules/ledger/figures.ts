import { LEDGER_KINDS, sumOf } from '@fullchair/domain';
import type { LedgerEntry, LedgerKind, PeriodFigure } from '@fullchair/domain';
import { inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { ledgerEntries } from '../../db/tables/ledger';

type Amount = Exclude<keyof LedgerEntry, 'kind'>;

interface Definition {
  label: string;
  adds?: Amount[];
  takes?: Amount[];
  /** Counts entries of these kinds alone. */
  kinds?: LedgerKind[];
}

/** Each figure, defined once for Money, its lists, the statement and a client's spend. */
export const FIGURES: Record<PeriodFigure, Definition> = {
  services: { label: 'Services', kinds: ['sale'], adds: ['serviceCents'] },
  // Tips and tax are net of refunds, so that Tax is what the pro has to remit.
  tips: { label: 'Tips', adds: ['tipCents'] },
  tax: { label: 'Tax', adds: ['taxCents'] },
  keptFees: {
    label: 'Kept fees',
    kinds: ['policy_fee', 'fee_waiver', 'no_show_undone'],
    adds: ['takingsCents'],
  },
  refunds: { label: 'Service refunds', kinds: ['refund'], adds: ['serviceCents'] },
  disputes: { label: 'Disputes', kinds: ['dispute'], adds: ['takingsCents'] },
  takings: { label: 'Takings', adds: ['takingsCents'] },
  processing: { label: 'Processing', takes: ['processingFeeCents'] },
  platform: { label: 'Platform fee', takes: ['platformFeeCents'] },
  commission: { label: 'Commission', takes: ['commissionCents'] },
  subscription: { label: 'Subscription', takes: ['subscriptionCents'] },
  net: {
    label: 'You keep',
    adds: ['takingsCents'],
    takes: ['processingFeeCents', 'platformFeeCents', 'commissionCents', 'subscriptionCents'],
  },
  cash: { label: 'Taken in cash', adds: ['cashCents'] },
  transfers: { label: 'Transferred to you', kinds: ['transfer'], takes: ['payableCents'] },
};

/** What an entry, or a sum of entries of one kind, adds to a figure. */
export function computeFigure(figure: PeriodFigure, entry: Required<LedgerEntry>): number {
  const { kinds = LEDGER_KINDS, adds = [], takes = [] } = FIGURES[figure];
  const sum = (amounts: Amount[]): number => sumOf(amounts, (amount) => entry[amount]);
  return kinds.includes(entry.kind) ? sum(adds) - sum(takes) : 0;
}

export function sumFigure(figure: PeriodFigure, entries: Required<LedgerEntry>[]): number {
  return sumOf(entries, (entry) => computeFigure(figure, entry));
}

export function countsToward(figure: PeriodFigure): SQL {
  const { kinds = LEDGER_KINDS, adds = [], takes = [] } = FIGURES[figure];
  const moves = [...adds, ...takes].map((amount) => sql`${ledgerEntries[amount]} <> 0`);
  return sql`(${sql.join(moves, sql` or `)}) and ${inArray(ledgerEntries.kind, kinds)}`;
}
