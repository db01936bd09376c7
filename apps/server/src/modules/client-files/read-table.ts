import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { IMPORT_LIMITS, Refusal } from '@fullchair/domain';
import { ensureString } from 'ensure-string';
import { Unzip, UnzipInflate } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { detectField, isCardColumn } from './columns';

// Node 20's own decoder turns Windows-1252's curly quotes into control characters.
Object.assign(globalThis, { TextDecoder });

export interface Table {
  headers: string[];
  /** `line` is the row's number as a spreadsheet shows it. */
  rows: { line: number; cells: string[] }[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 30;

function throwUnreadable(): never {
  throw Refusal.ofField(
    'file',
    "That file couldn't be read. Save it as CSV or XLSX and try again.",
  );
}

function throwTooLarge(limit: string): never {
  throw new Refusal(
    'too_large',
    `Use a file of at most ${limit}. A longer list can be imported in parts.`,
  );
}

const countKnownHeaders = (cells: string[]): number =>
  cells.slice(0, IMPORT_LIMITS.columns).filter(detectField).length;
const countFilledCells = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

/** How much a row looks like the header: by the names that we know, then by its width. */
const scoreHeader = (cells: string[]): number =>
  countKnownHeaders(cells) * 1000 + countFilledCells(cells);

function getBestHeaderScore(rows: string[][]): number {
  return Math.max(0, ...rows.slice(0, HEADER_WITHIN).map(scoreHeader));
}

function pickBest<Option>(options: Option[], score: (option: Option) => number): Option {
  return options.toSorted((a, b) => score(b) - score(a))[0] ?? throwUnreadable();
}

function readCsvRows(bytes: Buffer): string[][] {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throwUnreadable();
  const opening = text.slice(0, 50_000);
  const delimiter = pickBest(DELIMITERS, (option) =>
    getBestHeaderScore(Papa.parse<string[]>(opening, { delimiter: option }).data),
  );
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    preview: 4 * IMPORT_LIMITS.rows,
  });
  if (meta.truncated && /[\p{L}\d]/u.test(text.slice(meta.cursor)))
    throwTooLarge(`${IMPORT_LIMITS.rows.toLocaleString('en-US')} rows`);

  // An open quote swallows the clients after it, so nothing is read until it is mended.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken)
    throw Refusal.ofField(
      'file',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark out of place.`,
    );
  return data;
}

/** Counts real bytes, since the sizes that an archive states can be false. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  const archive = new Unzip((file) => {
    file.ondata = (_error, chunk) => (unpacked += chunk?.length ?? 0);
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += 8192) {
    archive.push(bytes.subarray(at, at + 8192));
    if (unpacked > IMPORT_LIMITS.unpackedMegabytes * 2 ** 20)
      throwTooLarge(`${IMPORT_LIMITS.unpackedMegabytes} MB unpacked`);
  }
}

function toCellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  return typeof cell === 'number' && !Number.isInteger(cell) ? cell.toFixed(2) : String(cell ?? '');
}

async function readWorkbookRows(bytes: Buffer): Promise<string[][]> {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readWorkbook(bytes);
    return pickBest(
      sheets.map(({ data }) => data.map((row) => row.map(toCellText))),
      getBestHeaderScore,
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return throwUnreadable();
  }
}

/** Finds the header and the rows under it. Card columns are dropped here, before anything sees them. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const isWorkbook = bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04';
  const all = isWorkbook ? await readWorkbookRows(bytes) : readCsvRows(bytes);
  const top = getBestHeaderScore(all);
  const headerAt = all.findIndex((cells) => scoreHeader(cells) === top);
  const header = all[headerAt] ?? [];
  if (countFilledCells(header) > IMPORT_LIMITS.columns)
    throwTooLarge(`${IMPORT_LIMITS.columns} columns`);

  const isHeaderless =
    countKnownHeaders(header) === 0 && header.some((cell) => /@|\d{3}/.test(cell));
  const names = header
    .slice(0, IMPORT_LIMITS.columns)
    .map((cell, index) => (!isHeaderless && cell.trim()) || `Column ${index + 1}`);
  const kept = [...names.keys()].filter((index) => !isCardColumn(names[index] ?? ''));
  const pick = (cells: string[]): string[] => kept.map((index) => cells[index]?.trim() ?? '');
  const isRepeatedHeader = (cells: string[]): boolean =>
    !isHeaderless && header.every((cell, index) => cell === cells[index]);

  const rows = all.flatMap((cells, index) =>
    (isHeaderless || index > headerAt) && countFilledCells(cells) > 0 && !isRepeatedHeader(cells)
      ? [{ line: index + 1, cells: pick(cells) }]
      : [],
  );
  if (rows.length > IMPORT_LIMITS.rows)
    throwTooLarge(`${IMPORT_LIMITS.rows.toLocaleString('en-US')} rows`);
  if (rows.length === 0) throw Refusal.ofField('file', 'That file has no clients in it.');
  return { headers: pick(names), rows };
}
