import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { loadUser } from './profile';

export async function sendDeletionNotice(
  ctx: Context,
  { userId }: JobPayloads['sendDeletionNotice'],
): Promise<void> {
  const { email } = await loadUser(ctx, userId);
  if (!email) return;

  await sendEmail(
    ctx,
    { key: `${userId}.deleted`, to: email },
    {
      heading: 'Your account is deleted',
      paragraphs: [
        "You're signed out on every device. Your details are erased once any payments and refunds have settled.",
        'Payment records are kept without your name. A consent form that you signed stays with that pro.',
      ],
      reason: 'you deleted your Fullchair account',
    },
  );
}
