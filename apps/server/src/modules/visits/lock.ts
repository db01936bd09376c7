import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import type { StoredFile } from '../bookings/file';
import { isLink, loadVisitFile } from '../bookings/links';
import { accepting } from '../bookings/paying';
import { hasCardTerms } from '../bookings/views';
import { withBusinessLock } from '../businesses/lock';

/** Runs `work` on the booking as it stands once its business is locked. */
export async function withVisitLock<Result>(
  ctx: PublicContext,
  ref: string,
  work: (tx: Context, file: StoredFile) => Promise<Result>,
  lock = withBusinessLock,
): Promise<Result> {
  const { business } = await loadVisitFile(ctx, ref);
  return lock(ctx, business.id, async (tx) => work(tx, await loadVisitFile(tx, ref)));
}

/** Accepts the policy again, with a saved card only if one was agreed to before. */
export function acceptingAsIs(
  ctx: Context,
  file: StoredFile,
  ref: string,
): ReturnType<typeof accepting> {
  return accepting(file, {
    at: ctx.now(),
    via: isLink(ref) ? 'link' : 'account',
    withCard: hasCardTerms(file),
  });
}
