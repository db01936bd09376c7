import { addDays } from '@fullchair/domain';
import type { DateOrder, ImportPreview, LocalDate } from '@fullchair/domain';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function buildDate(year = '', month = '', day = ''): LocalDate | null {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date would roll February 30 over into March.
  return new Date(date).toJSON()?.startsWith(date) && date > '1950' ? date : null;
}

/** Reads a date in any usual spelling. `order` matters only for the likes of 03/04/2026. */
export function readDate(cell: string, order: DateOrder): LocalDate | null {
  const text = cell
    .slice(0, 60)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(t|\s)\d{1,2}:\d\d.*$/, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(text)));

  const numbers: string[] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const month = String(MONTHS.findIndex((name) => text.includes(name)) + 1);
  if (numbers.length === 2 && month !== '0')
    return first?.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
  if (numbers.length !== 3) return null;
  if (first?.length === 4) return buildDate(first, second, third);
  return order === 'month_first'
    ? buildDate(third, first, second)
    : buildDate(third, second, first);
}

/** The order that a file's own dates prove, such as by a 17/12. Failing that, a date to ask about. */
export function detectDateOrder(cells: Iterable<string>): {
  order?: DateOrder;
  ambiguous: ImportPreview['ambiguousDate'];
} {
  const proven = new Set<DateOrder>();
  let ambiguous: ImportPreview['ambiguousDate'] = null;
  for (const text of new Set(cells)) {
    const [monthFirst, dayFirst] = [readDate(text, 'month_first'), readDate(text, 'day_first')];
    if (monthFirst === dayFirst) continue;
    if (monthFirst && dayFirst)
      ambiguous ??= { text, readings: { month_first: monthFirst, day_first: dayFirst } };
    else proven.add(monthFirst ? 'month_first' : 'day_first');
  }
  return proven.size === 1 ? { order: [...proven][0], ambiguous: null } : { ambiguous };
}
