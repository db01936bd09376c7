import type { Request, User } from '@fullchair/domain';
import { saveProfile } from '../modules/accounts/profile';
import { withdrawNudgesTo } from '../modules/assistant/review';
import { linkAccount } from '../modules/clients/linking';
import type { UserContext } from '../platform/handlers';

/** Giving a name is what lets an account find the records that pros already keep of it. */
export async function updateMe(ctx: UserContext, changes: Request<'updateMe'>): Promise<User> {
  const user = await saveProfile(ctx, changes);
  if (changes.displayName) await linkAccount(ctx, user.id);
  if (changes.nudges === false) await withdrawNudgesTo(ctx, user.id);
  return user;
}
