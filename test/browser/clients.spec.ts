import { importFile } from '../support/imports';
import { newPro } from '../support/people';
import { expect, test } from './support/fixtures';

const CLIENT_CSV = [
  'Name,Phone,Visits,No-shows,First visit,Last visit',
  'Zoë Marín,(512) 555-0101,5,0,2026-09-29,2027-01-19',
  'Owen Pratt,not a number,1,2,2026-11-03,2026-11-03',
].join('\n');

test('an import previews its problems, then lists the clients with their marks', async ({
  world,
  openApp,
}) => {
  const app = await openApp(await newPro(world), '/clients');
  await app.pressButton('Import a list');
  await app.uploadFile('Choose a file', {
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CLIENT_CSV),
  });
  await app.selectOption('Problems 1');
  await app.expectText('is not a phone number');
  await app.pressButton('Import 2 clients');
  await app.expectText('2 clients added');
  await app.pressButton('See my clients');

  await expect(app.getButton(/^Zoë Marín/)).toContainText('Regular');
  await expect(app.getButton(/^Owen Pratt/)).toContainText('No-show');
});

test('search ignores case and accents', async ({ world, openApp }) => {
  const pro = await newPro(world);
  await importFile(world, pro, CLIENT_CSV);
  const app = await openApp(pro, '/clients');
  await app.expectText('Owen Pratt');
  await app.fillField('Name, phone or email', 'ZOE marin');

  await expect(app.getText('Owen Pratt')).toBeHidden();
  await app.expectText('Zoë Marín');
});

test("Book again opens at the client's usual interval", async ({ world, openApp }) => {
  const pro = await newPro(world);
  await importFile(world, pro, CLIENT_CSV);
  const app = await openApp(pro, '/clients');
  await app.pressButton(/^Zoë Marín/);
  await app.expectText('Comes every 4 weeks');
  await app.pressButton('Book again');

  await expect(app.getField('Date')).toHaveValue('2027-02-16');
});

test('a saved note appears on the client record', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/clients');
  await app.pressButton('New client');
  await app.fillField('Name', 'Kim');
  await app.pressButton('Save');
  await app.selectOption('Notes');
  await app.pressButton('Add a note');
  await app.fillField('Note', '6N + 6G, 20 vol');
  await app.toggleControl('Keep as a color formula');
  await app.pressButton('Save note');

  await expect(app.getButton(/^Color formula/)).toContainText('6N + 6G, 20 vol');
});

test('merging a suggested duplicate leaves one record', async ({ world, openApp }) => {
  const pro = await newPro(world);
  await pro.api.addClient({ name: 'Marcus Bell', phone: '5125550101', email: '' });
  await pro.api.addClient({ name: 'Marc Bell', phone: '5125550101', email: '' });
  const app = await openApp(pro, '/clients');
  await app.pressButton('1 possible duplicate');
  await app.pressButton(/Same phone/);
  await app.pressButton('Merge into one');

  await app.expectText('Your list is tidy');
  expect((await pro.api.listClients({})).items).toHaveLength(1);
});
