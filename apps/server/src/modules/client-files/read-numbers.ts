export type DecimalMark = '.' | ',';

/** The decimal mark that a column's own amounts prove, such as by a 310,00. */
export function detectDecimalMark(cells: string[]): DecimalMark | undefined {
  const marks = new Set(
    cells.map((cell) => /([.,])\d{1,2}\D{0,5}$/.exec(cell)?.[1]).filter(Boolean),
  );
  return marks.size === 1 ? ([...marks][0] as DecimalMark) : undefined;
}

/** Reads "$1,240.50", "1.240,50" or "1 240" as a number. Null if it is none, or could be two. */
export function readNumber(cell: string, columnMark?: DecimalMark): number | null {
  const text = cell
    .slice(0, 40)
    .normalize('NFKC')
    .replace(/usd|us\$|[$+\s'’]/gi, '');
  const [, lastMark, tail] = /([.,])(\d*)$/.exec(text) ?? [];
  const isOneOfTwo = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (isOneOfTwo && lastMark === '.' && !columnMark) return null;

  const isGrouping = isOneOfTwo
    ? lastMark !== columnMark
    : /^\d{1,3}((,\d{3}){2,}|(\.\d{3}){2,})$/.test(text);
  const hasFraction = tail !== undefined && !isGrouping;
  const whole = hasFraction ? text.slice(0, -tail.length - 1) : text;
  if (!/\d/.test(text) || !/^(\d*|\d{1,3}([.,]\d{3})+)$/.test(whole)) return null;
  return Number(`0${whole.replace(/\D/g, '')}.${hasFraction ? tail : ''}0`);
}
