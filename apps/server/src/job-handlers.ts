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
import { applyImport } from './modules/client-files/apply';
import { sendInvoice, sendPlanNotice } from './modules/plans/letters';
import { renewPlan, retryInvoice } from './modules/plans/stored-plans';
import { reviewBusiness } from './modules/assistant/review';
import { sendDesignNotice } from './modules/designs/notice';
import { emailMessage } from './modules/messages/email';
import { closeAccount } from './workflows/close-account';

export const jobHandlers: JobHandlers = {
  applyImport,
  applyPayment,
  applyRefund,
  chaseOutcome,
  closeAccount,
  daily,
  emailMessage,
  endHold,
  forgetCard,
  renewPlan,
  retryInvoice,
  reviewBusiness,
  sendDesignNotice,
  sendInvoice,
  sendNotice,
  sendPlanNotice,
  sendReminder,
  syncPayoutAccount,
  transferBalance,
};
