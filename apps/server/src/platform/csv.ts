import Papa from 'papaparse';

// A spreadsheet runs a cell that starts like this. Leading quotes count too, so that it can be undone.
const FORMULA = /^'*[=+\-@\t\r]/;

/** CSV that Excel opens as UTF-8, with no live formulas. Numbers are left as numbers. */
export function toCsv(rows: (string | number | null)[][]): string {
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Takes off the quote that guarded a cell, in our exports and in other products'. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
