export const SEPARATOR = ' · ';

/** Fits "10:00 – 11:15 AM". A longer part may need to wrap at a large text size. */
const MAX_UNBROKEN_LENGTH = 16;

/** Joins the parts so that a line wraps between them, and not inside a short one. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part): part is string => Boolean(part))
    .map((part) => (part.length <= MAX_UNBROKEN_LENGTH ? part.replaceAll(' ', '\u00A0') : part))
    .join(SEPARATOR);
}
