import { chaseOutcome, endHold } from './modules/bookings/expiry';
import { transferBalance } from './modules/ledger/transfers';
import { sendReminder } from './modules/notices/reminders';
import { sendNotice } from './modules/notices/send-notice';
import { forgetCard } from './modules/payments/cards';
import { syncPayoutAccount } from './modules/payments/payout-account';
import type { JobHandlers } from './platform/jobs';
import { applyPayment } from './workflows/apply-payment';
import { applyRefund } from './workflows/apply-refund';
import { daily } from './workflows/daily';

export const jobHandlers: JobHandlers = {
  applyPayment,
  applyRefund,
  chaseOutcome,
  daily,
  endHold,
  forgetCard,
  sendNotice,
  sendReminder,
  syncPayoutAccount,
  transferBalance,
};
