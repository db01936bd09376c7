import type { Request } from '@fullchair/domain';
import type { PublicContext } from '../../platform/handlers';
import { answerForm } from '../bookings/answer-form';
import { withVisitLock } from './lock';

export function answerVisitForm(
  ctx: PublicContext,
  { ref, ...filled }: Request<'answerVisitForm'>,
): Promise<void> {
  return withVisitLock(ctx, ref, (tx, file) => answerForm(tx, file, filled));
}
