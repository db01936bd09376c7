import { sendDeletionNotice } from './modules/accounts/deletion-notice';
import { reviewBusiness } from './modules/assistant/review';
import { chaseOutcome, endHold } from './modules/bookings/expiry';
import { applyImport } from './modules/client-files/apply';
import { sendDesignNotice } from './modules/designs/notice';
import { transferBalance } from './modules/ledger/transfers';
import { emailMessage } from './modules/messages/email';
import { sendReminder } from './modules/notices/reminders';
import { sendNotice } from './modules/notices/send-notice';
import { forgetCard } from './modules/payments/cards';
import { syncPayoutAccount } from './modules/payments/payout-account';
import { sendInvoice, sendPlanNotice } from './modules/plans/emails';
import { renewPlan, retryInvoice } from './modules/plans/stored-plans';
import type { JobHandlers } from './platform/jobs';
import { applyPayment } from './workflows/apply-payment';
import { applyRefund } from './workflows/apply-refund';
import { closeAccount } from './workflows/close-account';
import { daily } from './workflows/daily';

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
  sendDeletionNotice,
  sendDesignNotice,
  sendInvoice,
  sendNotice,
  sendPlanNotice,
  sendReminder,
  syncPayoutAccount,
  transferBalance,
};
