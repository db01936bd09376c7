import { Refusal } from '@fullchair/domain';

/** Throws `needs_confirmation`, unless `confirmed` is already the text of these `warnings`. */
export function warnOnce(confirmed: string, warnings: (string | false)[]): void {
  const message = warnings.filter(Boolean).join(' ');
  if (message && message !== confirmed) throw new Refusal('needs_confirmation', message);
}
