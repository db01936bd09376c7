export const SEPARATOR = ' · ';

/** Fits "10:00 – 11:15 AM". A longer part may need to wrap at a large text size. */
const MAX_UNBROKEN_LENGTH = 16;

/** A line can break after a dash anyway, and a no-break space there would indent the next line. */
const INNER_SPACE = /(?<!–) /g;

/** Joins the parts so that a line wraps between them, and not inside a short one. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part): part is string => Boolean(part))
    .map((part) =>
      part.length <= MAX_UNBROKEN_LENGTH ? part.replace(INNER_SPACE, '\u00A0') : part,
    )
    .join(SEPARATOR);
}
