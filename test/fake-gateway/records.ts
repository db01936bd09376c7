import type { OnlineMethod } from '@fullchair/domain';
import type {
  CardDetails,
  Dispute,
  PaymentState,
  RefundState,
} from '@fullchair/server/interfaces/payments';

/** How the gateway answers when it is asked to move money. */
export type FakeResult = 'succeeded' | 'failed' | 'pending';

export interface FakeCard extends CardDetails {
  /** How a later charge with nobody present ends. */
  later: FakeResult | 'authentication_required';
}

export interface FakePayment {
  ref: string;
  key: string;
  method: OnlineMethod;
  amountCents: number;
  description: string;
  customerRef: string | null;
  savesCard: boolean;
  returnUrl: string | null;
  status: PaymentState['status'];
  closedBecause: Extract<PaymentState, { status: 'closed' }>['reason'];
  onCapture: FakeResult;
  card: CardDetails | null;
  dispute: Dispute | null;
}

interface FakeRefund {
  ref: string;
  key: string;
  paymentRef: string;
  amountCents: number;
  status: RefundState['status'];
}

export interface FakeTransfer {
  ref: string;
  accountRef: string;
  amountCents: number;
  sentAt: number;
}

/** The gateway's records, by ref. Plain JSON, so that they can be saved and loaded. */
export interface FakeRecords {
  payments: Record<string, FakePayment>;
  refunds: Record<string, FakeRefund>;
  cards: Record<string, FakeCard>;
  accounts: Record<string, { businessName: string; ready: boolean }>;
  transfers: Record<string, FakeTransfer>;
}

/** Switches that stay as they are set until a test changes them. */
export interface FakeSwitches {
  refunds: FakeResult;
  transfers: 'sent' | 'refused';
  /** Fails each call before it does anything, or after it has done everything. */
  outage: 'none' | 'before' | 'after';
}

export interface FakeState {
  records: FakeRecords;
  switches: FakeSwitches;
  /** Where the pay and onboarding pages are served. */
  pagesUrl: string;
}

export function emptyRecords(): FakeRecords {
  return { payments: {}, refunds: {}, cards: {}, accounts: {}, transfers: {} };
}

export function lookUp<Row>(rows: Record<string, Row>, ref: string): Row {
  const row = rows[ref];
  if (!row) throw new Error(`The fake gateway has no record of ${ref}`);
  return row;
}

/** Runs `call`, and throws before or after it if `switches.outage` is set. */
export async function simulateRequest<Result>(
  state: FakeState,
  call: () => Result,
): Promise<Result> {
  if (state.switches.outage === 'before') throw new Error('The fake gateway is unreachable');
  const result = call();
  if (state.switches.outage === 'after') throw new Error("The fake gateway's reply was lost");
  return structuredClone(result);
}
