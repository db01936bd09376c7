import { fold } from '@fullchair/domain';
import type { ImportField } from '@fullchair/domain';

/** Matched against a header with its case, spaces and punctuation gone. */
const HEADERS: Record<ImportField, RegExp> = {
  name: /^((client|customer|contact|display|full)*name|client|customer)$/,
  firstName: /^(client|customer)?(first|firstname|givenname|forename)$/,
  lastName: /^(client|customer)?(last|lastname|familyname|surname)$/,
  email: /^(client|customer|primary)?email\d?(address|value)?$/,
  mobile: /^(mobile|cell)(phone)?(number|no)?$/,
  phone:
    /^((client|customer|primary|home|work|business)?(phone|telephone|tel)\d?(number|no|value)?|day|night)$/,
  note: /^(client|customer)?(notes?|memo|comments?)$/,
  visits:
    /^(total|numberof|completed)?(visits?count|visits|appointments(booked)?|bookings|transactioncount)$/,
  datedVisits: /^visitswithadate$/,
  // A column that mixes in cancellations would hand out marks that nobody earned.
  noShows: /^(total|numberof)?noshows?(count)?$/,
  lateCancels: /^latecancel(lation)?s$/,
  spend:
    /^((total|lifetime)?(spend|spent|sales|revenue)|amountpaid|totalpaid|lifetimevalue)(usd)?$/,
  firstVisit: /^first(visit(ed)?|appointment|appt|booking)(date)?$/,
  lastVisit: /^(last|latest)(visit(ed)?|appointment|appt|booking|seen)(date)?$/,
  blocked: /^(is)?(blocked|banned)(fromonlinebooking)?$/,
  id: /^fullchairid$/,
};

export function detectField(header: string): ImportField | null {
  const key = fold(header.slice(0, 80)).replace(/[^a-z0-9]/g, '');
  return (Object.keys(HEADERS) as ImportField[]).find((field) => HEADERS[field].test(key)) ?? null;
}

export function isCardColumn(header: string): boolean {
  return /\b(credit|debit|cards?|cc)\b/i.test(header.replaceAll('_', ' '));
}
