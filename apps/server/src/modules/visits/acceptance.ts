import type { Context } from '../../platform/context';
import type { StoredFile } from '../bookings/file';
import { isLink } from '../bookings/links';
import { accepting } from '../bookings/paying';
import { hasCardTerms } from '../bookings/views';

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
