import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { pdfOf } from '../server/test/support/files';
import { PLOTS } from './support/lists';
import { addLayout, download, layoutPoint, tapLayout } from './support/samples';
import { test } from './support/world';

const THREE = 'Plot No,Sector,Facing,Area,Price\n1,A,E,200,2424000\n2,A,W,200,2424000\n3,B,N,200,2424000';

async function addPlot(app, number, sector) {
  await app.press('Add plot');
  await app.fill({ 'Plot number': number, 'Area (sq yd)': '200' });
  await app.choose(sector);
  await app.choose('East');
  await app.press('Save');
}

test('check 1: an empty database shows "No ventures yet" with "Add venture"', async ({ world }) => {
  const app = await world.phone('employee');
  await app.sees('No ventures yet');
  await app.press('Add venture');
  expect(await app.field('Name').inputValue()).toBe('');
});

test('check 2: a new venture with two sectors and three plots shows its counts', async ({ world }) => {
  const app = await world.phone('employee');
  await app.press('New venture');
  await app.fill({ Name: 'Lakeview', Location: 'Shadnagar', Latitude: '17.0712, 78.2049' });
  await app.choose('Public');
  await app.press('Save');
  await app.press('Sectors');
  for (const name of ['A', 'B']) {
    await app.press('Add sector');
    await app.fill({ 'Sector name': name });
    await app.press('Save');
    await app.sees(`Sector ${name}`);
  }
  await app.press('Back');
  for (const [number, sector] of ['1A', '2A', '3B']) {
    await addPlot(app, number, sector);
    await app.sees('Navigate');
  }
  await app.press('Back');

  await app.sees('2 sectors · 3 available / 3 total');
  expect(await app.card('Lakeview').innerText()).toMatch(/3\sAvailable\s3\sTotal/);
  expect(await world.office.must('GET', '/ventures')).toMatchObject([
    { isPublic: true, latitude: 17.0712, longitude: 78.2049 },
  ]);
});

test('check 3: a plot sold in the layout viewer turns red, and the card shows 2 available', async ({
  world,
}) => {
  await addLayout(world, await world.venture({}, THREE), {
    1: [0.25, 0.25],
    2: [0.75, 0.25],
    3: [0.5, 0.75],
  });
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Layout');
  const colourOfFirst = async () => {
    const { x, y } = await layoutPoint(app, 0.25, 0.25);
    const pixel = await app.page.screenshot({ clip: { x: x - 9, y, width: 1, height: 1 } });
    return (await sharp(pixel).removeAlpha().raw().toBuffer()).toString('hex');
  };
  await expect.poll(colourOfFirst).toBe('15803d');

  await tapLayout(app, 0.25, 0.25);
  await app.press('Mark sold');
  await app.button('Reopen').waitFor();
  await app.press('Close');
  await expect.poll(colourOfFirst).toBe('dc2626');

  await app.press('Back');
  await app.press('Back');
  await app.press('Refresh');
  expect(await app.card('Lakeview').innerText()).toContain('2 sectors · 2 available / 3 total');
});

test('check 4: a duplicate plot number is blocked', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await addPlot(app, 'a - 2', 'B');
  await app.sees('Plot number already exists');
  expect(await app.field('Plot number').inputValue()).toBe('a - 2');
  expect(await world.office.must('GET', '/ventures')).toMatchObject([{ totalPlots: 7 }]);
});

test('check 5: a guest sees no price, and no private venture', async ({ world }) => {
  await addLayout(world, await world.venture({}, PLOTS), { 'A-2': [0.5, 0.5] });
  const hidden = await world.venture({ name: 'Secret Meadows', isPublic: false }, THREE);
  const app = await world.phone('guest');
  await app.openVenture('Lakeview');
  await app.press('Layout');
  await tapLayout(app, 0.5, 0.5);
  await app.sees('Plot A-2');
  const sheet = await app.sheet.innerText();
  expect(sheet).toMatch(/Available.*Sector\sA\sFacing\sEast\sArea\s202 sq yd/s);
  expect(sheet).not.toMatch(/Price|₹|Near the gate|Mark sold|Last changed/);
  expect(await app.page.content()).not.toContain('Secret Meadows');
  expect(await app.storage()).not.toMatch(/Secret Meadows|2424000|Near the gate/);

  await app.open(`/venture/${hidden.id}`);
  await app.sees('This is not available');
});

test('check 6: an associate shares with their code, and a ShareEvent is stored', async ({ world }) => {
  const { id } = await world.venture({}, THREE);
  const app = await world.phone('associate');
  await app.page.evaluate(() => (navigator.share = async ({ text }) => void (window.sharedText = text)));
  await app.openVenture('Lakeview');
  await app.press('Share');
  await expect
    .poll(() => world.office.must('GET', '/share-events'))
    .toMatchObject([{ ventureId: id, channel: 'text', associateCode: 'K7Q2MX' }]);
  expect(await app.page.evaluate(() => window.sharedText)).toBe(
    `Lakeview, Shadnagar\n2 sectors · 3 available / 3 total\n${app.url}/venture/${id}?ref=K7Q2MX\nRef: K7Q2MX`,
  );
});

test('check 7: the PDF lists only the matching plots, with their count', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.press('Vacant plots in Lakeview');
  await app.press('Sector');
  await app.choose(/^Sector A/);
  await app.facing('East').click();
  const { name, text } = await download(app, 'Download PDF');
  expect(name).toMatch(/^Vacant-plots-Lakeview-Sector-A.*\.pdf$/);
  expect(text.match(/^\s*[AB]-\d+.*/gm).map((row) => row.trim().split(/\s{2,}/))).toEqual([
    ['A-2', 'A', 'East', '202', '₹24,24,000'],
    ['A-10', 'A', 'East', '300', '₹36,00,000'],
  ]);
  expect(text).toContain('Total: 2 vacant plots');
});

test('check 8: sharing an empty list says "No vacant plots match" and makes no file', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  const files = [];
  app.page.on('download', (file) => files.push(file));
  await app.tab('Vacant plots');
  await app.facing('South').click();
  await app.press('Share PDF');
  await app.page.getByRole('alert').getByText('No vacant plots match').waitFor();
  expect(files).toEqual([]);
  expect(await world.office.must('GET', '/share-events')).toEqual([]);
});

test('check 9: offline, the cached list shows with a banner and status edits are refused', async ({
  world,
}) => {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.tab('Vacant plots');
  await app.sees(/^5 plots/);
  await app.tab('Ventures');
  await app.setOffline(true);
  await app.tab('Vacant plots');
  await app.sees(/^You're offline\. Showing plots as of \d+:\d\d [ap]m\.$/);
  expect(await app.plotNumbers()).toEqual(['A-2', 'A-3', 'A-10', 'B-1', 'B-2']);

  await app.row('A-2').click();
  await app.press('Mark sold');
  await app.sees("You're offline");

  await app.setOffline(false);
  await app.sees('5 plots · updated just now');
  expect((await venture.plot('A-2')).status).toBe('available');
});

test("check 10: Navigate opens directions to the venture's coordinates", async ({ world }) => {
  await world.venture();
  const app = await world.phone('guest');
  const context = app.page.context();
  await context.route('https://www.google.com/**', (route) =>
    route.fulfill({ body: 'Stands in for the map' }),
  );
  await app.openVenture('Lakeview');
  const [opened] = await Promise.all([context.waitForEvent('page'), app.press('Navigate')]);
  await expect
    .poll(() => opened.url())
    .toBe('https://www.google.com/maps/dir/?api=1&destination=17.0712%2C78.2049');
});

test('check 11: a 25 MB brochure is rejected with a size message', async ({ world }) => {
  await world.venture();
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Brochure');
  await app.press('Upload media');
  // From a file on disk: a buffer of this size takes too long to hand to the browser.
  const folder = await mkdtemp(join(tmpdir(), 'plot-upload-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'big.pdf'), pdfOf(25 * 2 ** 20));
  await app.pick('Choose a PDF', join(folder, 'big.pdf'));
  await app.sees('That file is too large. A PDF can be up to 20 MB.');
  await app.fill({ Title: 'Big' });
  await app.press('Upload');
  expect(await world.office.must('GET', '/media')).toEqual([]);
});

test('check 12: a deactivated associate is signed out with "Account inactive"', async ({ world }) => {
  await world.venture({ isPublic: false }, PLOTS);
  const associate = await world.phone('associate');
  await expect.poll(() => associate.storage()).toContain('2424000');

  const employee = await world.phone('employee');
  await employee.tab('Profile');
  await employee.press('Associates');
  await employee.press(/^Demo Associate/);
  await employee.press('Deactivate');
  await employee.sees(/^They are signed out at once/);
  await employee.press('Deactivate');
  await employee.button('Reactivate').waitFor();

  await associate.page.reload();
  await associate.sees('Account inactive, contact office');
  await associate.sees('Continue as guest');
  expect(await associate.storage()).not.toMatch(/2424000|Lakeview|session-token/);
});
