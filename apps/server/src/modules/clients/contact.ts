import { fold, Refusal } from '@fullchair/domain';
import type { ClientInput } from '@fullchair/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ClientRow } from '../../db/tables/clients';

type Contact = Pick<ClientRow, 'name' | 'nameKey' | 'phone' | 'email'>;

/** "+15125550101", or null when the text is no phone number. */
export function toPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed, 'US');
  return phone?.isPossible() ? phone.number : null;
}

export function toContact({ name, phone, email }: ClientInput): Contact {
  const number = toPhone(phone);
  if (phone && !number)
    throw Refusal.ofField('phone', 'Enter a full phone number, or leave it empty.');
  return { name, nameKey: fold(name), phone: number, email: email || null };
}
