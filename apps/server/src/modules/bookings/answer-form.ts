import { found, isOpen, Refusal } from '@fullchair/domain';
import type { FilledForm } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import { recordAnswers } from '../forms/responses';
import { getClientName } from './booking-file';
import type { StoredBookingFile } from './booking-file';

export async function answerForm(
  tx: Context,
  file: StoredBookingFile,
  { formId, ...filled }: FilledForm & { formId: string },
): Promise<void> {
  const response = found(file.forms.find(({ id }) => id === formId));
  if (!isOpen(file.booking))
    throw new Refusal('conflict', 'This booking is over, so its forms are closed.');
  await recordAnswers(tx, response, filled, getClientName(file));
  tx.live.publish([file.business.ownerId, file.account?.id], 'bookings');
}
