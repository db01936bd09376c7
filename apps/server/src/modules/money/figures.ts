import { sumOf } from '@fullchair/domain';
import type { LedgerEntry, LedgerKind, PeriodFigure } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { ledgerEntries } from '../../db/tables/ledger';

type Amount = Exclude<keyof LedgerEntry, 'kind'>;

interface Definition {
  label: string;
  adds?: Amount[];
  takes?: Amount[];
  /** Counts entries of this kind alone. */
  kind?: LedgerKind;
}

/** Each figure, defined once for Money, the lists behind it and the statement, so they can't disagree. */
export const FIGURES: Record<PeriodFigure, Definition> = {
  services: { label: 'Services', kind: 'sale', adds: ['serviceCents'] },
  tips: { label: 'Tips', kind: 'sale', adds: ['tipCents'] },
  tax: { label: 'Tax', kind: 'sale', adds: ['taxCents'] },
  keptFees: { label: 'Kept fees', kind: 'policy_fee', adds: ['takingsCents'] },
  refunds: { label: 'Refunds', kind: 'refund', adds: ['takingsCents'] },
  disputes: { label: 'Disputes', kind: 'dispute', adds: ['takingsCents'] },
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
  transfers: { label: 'Transferred to you', kind: 'transfer', takes: ['payableCents'] },
};

/** What an entry, or a sum of entries of one kind, adds to a figure. */
export function computeFigure(figure: PeriodFigure, entry: Required<LedgerEntry>): number {
  const { kind = entry.kind, adds = [], takes = [] } = FIGURES[figure];
  const sum = (amounts: Amount[]): number => sumOf(amounts, (amount) => entry[amount]);
  return kind === entry.kind ? sum(adds) - sum(takes) : 0;
}

export function countsToward(figure: PeriodFigure): SQL {
  const { kind, adds = [], takes = [] } = FIGURES[figure];
  const moves = [...adds, ...takes].map((amount) => sql`${ledgerEntries[amount]} <> 0`);
  return sql`(${sql.join(moves, sql` or `)}) and ${kind ? sql`${ledgerEntries.kind} = ${kind}` : sql`true`}`;
}
