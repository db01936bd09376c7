import type { Api, ImportRequest } from '@fullchair/domain';
import { strToU8, zipSync } from 'fflate';
import type { World } from './world';

export const base64 = (file: string | Uint8Array) => Buffer.from(file).toString('base64');

export async function importFile(
  world: World,
  { api }: { api: Api },
  file: string | Uint8Array,
  choices: Partial<ImportRequest> = {},
) {
  const { id } = await api.startImport({ file: base64(file), ...choices });
  await world.runJobs();
  return api.getImport({ id });
}

/** The smallest workbook that a spreadsheet program would open. */
export function workbook(rows: (string | number)[][]) {
  const main = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const cell = (value: string | number, ref: string) =>
    typeof value === 'number'
      ? `<c r="${ref}"><v>${value}</v></c>`
      : `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const data = rows.map(
    (row, y) =>
      `<row r="${y + 1}">${row.map((value, x) => cell(value, String.fromCharCode(65 + x) + (y + 1))).join('')}</row>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook ${main} xmlns:r="${relations}"><sheets><sheet name="Clients" sheetId="1" r:id="s"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"><Relationship Id="s" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet ${main}><sheetData>${data.join('')}</sheetData></worksheet>`,
    ),
  });
}
