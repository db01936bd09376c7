export const SEPARATOR = ' · ';

export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(SEPARATOR);
}
