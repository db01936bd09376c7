import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fold, MAX_NOTE_LENGTH, fields as rules } from '@fullchair/domain';
import type {
  ClientHistory,
  DateOrder,
  ImportField,
  ImportPreview,
  LocalDate,
} from '@fullchair/domain';
import type { ImportedPerson } from '../../db/tables/imports';
import { unescapeFormula } from '../../platform/csv';
import { toPhone } from '../clients/contact';
import { detectDateOrder, readDate } from './read-dates';
import { detectDecimalMark, readNumber } from './read-numbers';
import type { DecimalMark } from './read-numbers';
import type { Table } from './read-table';

/** Between notes in one cell of an export. */
export const NOTE_DIVIDER = '\n— — —\n';

const NOTHING = /^([-–—]+|#?n\/a|null|none|never|nan)$/i;
const TOTALS =
  /^((grand |sub)?totals?|sum|average)\b[\s:()\d]*(clients|customers|rows)?[\s:()\d]*$/i;
const YES = /^(y|yes|true|1|x|blocked|banned)$/i;
const MAX_NAME_LENGTH = 80;
const MAX_VISITS = 100_000;
const MAX_DOLLARS = 10_000_000;

interface Conventions {
  fields: (ImportField | null)[];
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
  today: LocalDate;
}

export interface Reading {
  people: ImportedPerson[];
  problems: ImportPreview['problems'];
  ambiguousDate: ImportPreview['ambiguousDate'];
}

function normalizeCell(text: string): string {
  return unescapeFormula(text)
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200b\ufeff]/gu, '')
    .normalize()
    .trim();
}

/** One row's cells by field. Whatever can't be read is left out and noted, and never costs the client. */
class RowReader {
  readonly problems: string[] = [];
  private readonly cells: string[];
  private readonly conventions: Conventions;

  constructor(cells: string[], conventions: Conventions) {
    this.cells = cells;
    this.conventions = conventions;
  }

  readCells(...fields: ImportField[]): string[] {
    const texts: string[] = [];
    for (const field of fields) {
      this.cells.forEach((cell, index) => {
        const isInField = this.conventions.fields[index] === field;
        if (isInField && cell && !NOTHING.test(cell)) texts.push(normalizeCell(cell));
      });
    }
    return texts;
  }

  first<Value>(
    fields: ImportField[],
    read: (text: string) => Value | null,
    problem: string,
  ): Value | null {
    const texts = this.readCells(...fields);
    for (const text of texts) {
      const value = read(text);
      if (value !== null) return value;
    }
    if (texts[0]) this.problems.push(`“${[...texts[0]].slice(0, 40).join('')}” ${problem}`);
    return null;
  }

  count(field: ImportField): number | null {
    const whole = (text: string): number | null => {
      const count = readNumber(text);
      return count !== null && Number.isInteger(count) && count <= MAX_VISITS ? count : null;
    };
    return this.first([field], whole, 'is not a count');
  }

  cents(field: ImportField): number | null {
    const amount = (text: string): number | null => {
      const dollars = readNumber(text, this.conventions.decimalMark);
      return dollars !== null && dollars <= MAX_DOLLARS ? Math.round(dollars * 100) : null;
    };
    return this.first([field], amount, 'is not a clear amount of dollars');
  }

  date(field: ImportField): LocalDate | null {
    const { dateOrder = 'month_first', today } = this.conventions;
    const past = (text: string): LocalDate | null => {
      const date =
        readDate(text, dateOrder) ?? readDate(text, 'month_first') ?? readDate(text, 'day_first');
      return date && date <= today ? date : null;
    };
    return this.first([field], past, 'is not a date in the past');
  }
}

/** A cell may list several, as Google's "a ::: b" does. */
function readFirstListed(read: (text: string) => string | null): (cell: string) => string | null {
  return (cell) =>
    cell
      .slice(0, 500)
      .split(/:::|[;,|\n]| \/ | or /)
      .reduce<string | null>((value, text) => value ?? read(text.trim()), null);
}

function readHistory(row: RowReader): ClientHistory | null {
  const dates = [row.date('firstVisit'), row.date('lastVisit')]
    .filter((date) => date !== null)
    .sort();
  const counts = [
    row.count('visits'),
    row.count('datedVisits'),
    row.count('noShows'),
    row.count('lateCancels'),
    row.cents('spend'),
  ];
  if (dates.length === 0 && counts.every((count) => count === null)) return null;

  const [visits, datedVisits, noShows, lateCancels, spend] = counts;
  const completedCount = Math.max(visits ?? 0, new Set(dates).size);
  return {
    completedCount,
    // With both ends and a count, every visit lies between. Otherwise only one is sure to.
    datedVisitCount: Math.min(
      completedCount,
      datedVisits ?? (dates.length === 2 && visits ? completedCount : Math.min(1, dates.length)),
    ),
    noShowCount: noShows ?? 0,
    lateCancelCount: lateCancels ?? 0,
    totalSpendCents: spend ?? 0,
    firstVisit: dates[0] ?? null,
    lastVisit: dates.at(-1) ?? null,
  };
}

function readPerson(row: RowReader, line: number): ImportedPerson {
  const [whole = '', given = '', family = ''] = [
    row.readCells('name')[0],
    row.readCells('firstName')[0],
    row.readCells('lastName')[0],
  ];
  // Beside a last name, a column called "Name" may hold only the first.
  const written =
    whole && fold(whole).includes(fold(family)) ? whole : `${given || whole} ${family}`;
  const name = [...written.replace(/\s+/g, ' ').trim()].slice(0, MAX_NAME_LENGTH).join('');
  return {
    line,
    name,
    nameKey: fold(name),
    email: row.first(
      ['email'],
      readFirstListed((text) => rules.email.safeParse(text).data ?? null),
      'is not an email address',
    ),
    phone: row.first(
      ['mobile', 'phone'],
      readFirstListed((text) => toPhone(text.replace(/(?<=^\d{10,})\.0+$/, ''))),
      'is not a phone number',
    ),
    notes: row
      .readCells('note')
      .flatMap((cell) => cell.split(NOTE_DIVIDER))
      .flatMap((note) => note.match(new RegExp(`[^]{1,${MAX_NOTE_LENGTH}}`, 'gu')) ?? []),
    isBlocked: row.readCells('blocked').some((cell) => YES.test(cell)),
    history: readHistory(row),
    exportedId: row.readCells('id')[0]?.toLowerCase() ?? null,
  };
}

export async function readPeople(
  { rows }: Table,
  asked: Omit<Conventions, 'decimalMark'>,
): Promise<Reading> {
  const column = (...fields: (ImportField | null)[]): string[] =>
    rows.flatMap(({ cells }) =>
      cells.filter((_, index) => fields.includes(asked.fields[index] ?? null)),
    );
  const dates = detectDateOrder(column('firstVisit', 'lastVisit'));
  const conventions = {
    ...asked,
    dateOrder: dates.order ?? asked.dateOrder,
    decimalMark: detectDecimalMark(column('spend')),
  };
  const reading: Reading = { people: [], problems: [], ambiguousDate: dates.ambiguous };

  for (const { line, cells } of rows) {
    if (line % 500 === 0) await yieldToEventLoop();
    const row = new RowReader(cells, conventions);
    const person = readPerson(row, line);
    const { name, email, phone, exportedId } = person;
    const isAnonymous = !email && !phone && !exportedId;
    const rowLabels = name ? [name] : cells;
    if (isAnonymous && rowLabels.some((label) => TOTALS.test(label.slice(0, 60)))) continue;

    if (name) reading.people.push(person);
    const detail = name
      ? row.problems.map((problem) => `${problem}, so it's left out.`).join(' ')
      : 'This row has no name, so it is skipped.';
    if (detail) reading.problems.push({ line, name: name || email || phone || '', detail });
  }
  return reading;
}
