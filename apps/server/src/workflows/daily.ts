import { dropExpiredCodes } from '../modules/accounts/codes';
import { dropExpiredChallenges } from '../modules/accounts/passkeys';
import { dropExpiredSessions } from '../modules/accounts/sessions';
import { queueReviews } from '../modules/assistant/review';
import { queueTransfers } from '../modules/ledger/transfers';
import { dropSpentLinkCards } from '../modules/visits/cards';
import type { Context } from '../platform/context';
import { deleteExpiredRateLimits } from '../platform/rate-limit';

const DAILY_TASKS = [
  queueTransfers,
  queueReviews,
  dropExpiredChallenges,
  dropSpentLinkCards,
  dropExpiredSessions,
  dropExpiredCodes,
  deleteExpiredRateLimits,
];

export async function daily(ctx: Context): Promise<void> {
  for (const task of DAILY_TASKS) await task(ctx);
}
