import { randomUUID } from 'node:crypto';
import type { Api } from '@fullchair/domain';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { bookByHand, complete } from '../support/bookings';
import { base64, importFile, workbook } from '../support/imports';
import { at, newPro } from '../support/people';
import { world } from './world';

const HEADER = [
  'First Name',
  'Last Name',
  'Email Address',
  'Phone Number',
  'Memo',
  'First Visit',
  'Last Visit',
  'Visits',
  'No-shows',
  'Total Spend',
  'Blocked',
];
const ROWS = [
  [
    'Inès',
    'D’Arcy',
    'ines@example.com',
    '+12125550141',
    '7A + 10 vol\nPatch test first',
    '2026-07-02',
    '2026-12-17',
    '7',
    '0',
    '1240.50',
    'No',
  ],
  ['Joe', 'Park', '', '+12125550142', '', '2026-03-02', '2026-08-03', '4', '2', '160.00', 'Yes'],
  ['Lu', '', '', '', '', '', '', '1', '0', '40.00', 'No'],
];
const CLEAN = Papa.unparse([HEADER, ...ROWS]);

const EXPECTED = [
  {
    name: 'Inès D’Arcy',
    email: 'ines@example.com',
    phone: '+12125550141',
    completedCount: 7,
    totalSpendCents: 1240_50,
    avgIntervalDays: 28,
    lastVisit: '2026-12-17',
    isRegular: true,
    notes: [{ text: '7A + 10 vol\nPatch test first' }],
  },
  {
    name: 'Joe Park',
    email: null,
    phone: '+12125550142',
    lastVisit: '2026-08-03',
    totalSpendCents: 160_00,
    isBlocked: true,
    isNoShow: true,
    isRegular: false,
    notes: [],
  },
  { name: 'Lu', email: null, phone: null, totalSpendCents: 40_00, avgIntervalDays: null },
];

async function recordsOf({ api }: { api: Api }) {
  return Promise.all((await api.listClients({})).items.map(({ id }) => api.getClient({ id })));
}

const spelling = (pattern: RegExp, replacement: string) =>
  Papa.unparse([
    HEADER,
    ...ROWS.map((row) => row.map((cell) => cell.replace(pattern, replacement))),
  ]);
const datesAs = (format: string) => spelling(/^(\d\d)(\d\d)-(\d\d)-(\d\d)$/, format);

test.each([
  ['a clean file', CLEAN],
  ['semicolons', Papa.unparse([HEADER, ...ROWS], { delimiter: ';' })],
  [
    'tabs in UTF-16',
    Buffer.from(`\uFEFF${Papa.unparse([HEADER, ...ROWS], { delimiter: '\t' })}`, 'utf16le'),
  ],
  ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
  [
    'a title, empty rows and totals',
    Papa.unparse([
      ['Clients; all time'],
      [],
      HEADER,
      ROWS[0],
      ['', ''],
      HEADER,
      ROWS[1],
      ROWS[2],
      ['Total', '', '', '', '', '', '', '12'],
    ]),
  ],
  [
    'shouted headers',
    Papa.unparse([HEADER.map((name) => ` ${name.toUpperCase().replace(' ', '_')}`), ...ROWS]),
  ],
  ['dashes for nothing', spelling(/^$/, '---')],
  ['US dates with times', datesAs('$3/$4/$2 2:30 PM')],
  ['European dates', datesAs('$4.$3.$1$2')],
  ['dates in words', spelling(/^2026-12-17$/, 'Thursday, December 17th, 2026')],
  ['spreadsheet day numbers', spelling(/^2026-12-17$/, '46373')],
  ['dollar signs and grouping', spelling(/^1240\.50$/, '$$1,240.5')],
  ['decimal commas', spelling(/^(1?)(\d\d0|40)\.(\d\d)$/, '$1 $2,$3')],
  [
    'phones as people write them',
    spelling(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3 ::: 212 555 0199'),
  ],
  [
    'a workbook',
    workbook([
      ['Customer list'],
      HEADER,
      ...ROWS.map((row) => row.map((cell) => (/^[\d.+]+$/.test(cell) ? Number(cell) : cell))),
    ]),
  ],
])('%s gives the same clients, and adds nothing when run twice', async (_, file) => {
  const pro = await newPro(world);
  expect(await pro.api.previewImport({ file: base64(file) })).toMatchObject({
    problems: [],
    ambiguousDate: null,
    existing: [],
  });
  expect(await importFile(world, pro, file)).toEqual({
    status: 'done',
    percent: 100,
    addedCount: 3,
    existingCount: 0,
  });
  expect(await importFile(world, pro, file)).toMatchObject({ addedCount: 0, existingCount: 3 });
  expect(await recordsOf(pro)).toMatchObject(EXPECTED);
});

test('a date that reads two ways is asked about, never guessed', async () => {
  const [pro, file] = [await newPro(world), 'Name,Last visit\nKim,03/04/2026'];
  expect((await pro.api.previewImport({ file: base64(file) })).ambiguousDate).toEqual({
    text: '03/04/2026',
    readings: { month_first: '2026-03-04', day_first: '2026-04-03' },
  });
  await expect(importFile(world, pro, file)).rejects.toThrow('“03/04/2026”');
  await importFile(world, pro, file, { dateOrder: 'day_first' });
  expect(await recordsOf(pro)).toMatchObject([{ lastVisit: '2026-04-03' }]);
});

test('a bad cell is named and left out, and the client is kept', async () => {
  const [pro, file] = [
    await newPro(world),
    'Name,Mobile,Spend\nOla Berg,ask next time,\n,2125550143,\nPia,,1.240',
  ];
  expect((await pro.api.previewImport({ file: base64(file) })).problems).toEqual([
    {
      line: 2,
      name: 'Ola Berg',
      detail: "“ask next time” is not a phone number, so it's left out.",
    },
    { line: 3, name: '+12125550143', detail: 'This row has no name, so it is skipped.' },
    { line: 4, name: 'Pia', detail: "“1.240” is not a clear amount of dollars, so it's left out." },
  ]);
  expect(await importFile(world, pro, file)).toMatchObject({ addedCount: 2 });
});

test('columns can be corrected, but a card column is never offered or stored', async () => {
  const [pro, file] = [
    await newPro(world),
    'Who,Credit Card,Email,No Shows/Cancellations\nTia,Visa 0000,tia@example.com,3',
  ];
  const { columns } = await pro.api.previewImport({ file: base64(file) });
  expect(columns.map(({ header, field }) => [header, field])).toEqual([
    ['Who', null],
    ['Email', 'email'],
    ['No Shows/Cancellations', null],
  ]);
  await importFile(world, pro, file, { fields: ['name', 'email', null] });
  expect(await recordsOf(pro)).toMatchObject([{ name: 'Tia', isNoShow: false }]);
});

test('someone already here has blanks filled and imported history replaced', async () => {
  const pro = await newPro(world);
  const { id } = await pro.api.addClient({ name: 'Joe Park', phone: '2125550142', email: '' });
  await complete(pro, (await bookByHand(pro, at('10:00', '2027-01-20'), { client: { id } })).id);
  await importFile(world, pro, CLEAN);
  await importFile(world, pro, 'Name,Phone,Email,Visits\nJOE PARK,212-555-0142,joe@example.com,9');
  await importFile(
    world,
    pro,
    'Name,Phone,Email\nJoe Park,212-555-0142,other@example.com\nJoe Park,,',
  );

  expect(await pro.api.getClient({ id })).toMatchObject({
    name: 'Joe Park',
    email: 'joe@example.com',
    completedCount: 10,
    totalSpendCents: 60_00,
  });
  expect(await recordsOf(pro)).toHaveLength(4);
  expect((await pro.api.getMoney({ period: 'year' })).figures.takings).toBe(60_00);
});

test('an import that fails part-way changes nothing', async () => {
  const pro = await newPro(world);
  await world.query("alter table clients add constraint no_zed check (name <> 'Zed')");
  const file = [
    'Name',
    ...Array.from({ length: 1500 }, (_, index) => `Client ${index}`),
    'Zed',
  ].join('\n');
  expect(await importFile(world, pro, file)).toMatchObject({ status: 'failed' });
  expect(await recordsOf(pro)).toEqual([]);
});

test('an export holds no live formula, and imports back unchanged, here or elsewhere', async () => {
  const [pro, elsewhere] = [await newPro(world), await newPro(world)];
  await importFile(world, pro, CLEAN);
  await pro.api.addClient({ name: 'Lu', phone: '', email: '' });
  const { id } = await pro.api.addClient({ name: '=HYPERLINK("x")', phone: '', email: '' });
  await complete(pro, (await bookByHand(pro, at('10:00', '2027-01-20'), { client: { id } })).id);
  for (const text of ["'+1", '=1+1\n@two'])
    await pro.api.saveNote({ id, noteId: randomUUID(), text, isPinned: false, isFormula: false });

  const { csv } = await pro.api.exportClients({});
  const cells = (text: string) =>
    Papa.parse<string[]>(text)
      .data.map((row) => row.slice(0, -1))
      .sort();
  expect(
    cells(csv)
      .flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  for (const business of [pro, elsewhere, elsewhere]) {
    await importFile(world, business, csv);
    expect(cells((await business.api.exportClients({})).csv)).toEqual(cells(csv));
  }
  expect((await recordsOf(elsewhere))[0]!.notes.map(({ text }) => text).sort()).toEqual([
    "'+1",
    '=1+1\n@two',
  ]);
});

describe('a file is refused', () => {
  test.each([
    ['with too many rows', () => `Name\n${'Kim\n'.repeat(50_001)}`, 'at most 50,000 rows'],
    ['with too many bytes', () => Buffer.alloc(20 * 2 ** 20 + 3, 'a'), 'at most 20 MB'],
    [
      'that unpacks to too much',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
      '100 MB unpacked',
    ],
    [
      'that is no list',
      () => Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13]),
      'Save it as CSV or XLSX',
    ],
    ['that is cut short', () => workbook([HEADER]).slice(0, 200), 'Save it as CSV or XLSX'],
    ['with an open quote', () => 'Name,Note\nKim,"oops\nSam,fine', 'Row 2 has a quotation mark'],
    ['with nobody in it', () => 'Name,Email\n', 'no clients'],
  ])('%s', async (_, file, reason) => {
    const pro = await newPro(world);
    await expect(pro.api.previewImport({ file: base64(file()) })).rejects.toThrow(reason);
  });
});

test('a totals row is skipped when the name is not the first column', async () => {
  const { api } = await newPro(world);
  const preview = await api.previewImport({ file: base64('Visits,Name\n9,Kim\n9,Total') });

  expect(preview).toMatchObject({ added: [{ name: 'Kim' }], problems: [] });
});

test('full-width digits are read as numbers', async () => {
  const { api } = await newPro(world);
  const preview = await api.previewImport({
    file: base64('Name,Visits,Total spend\nKim,８,７６５.２５'),
  });

  expect(preview.added).toMatchObject([{ detail: '8 visits · $765.25' }]);
});
