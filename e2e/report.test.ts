import { expect } from 'vitest';
import { PLOTS, vacantPlots } from './support/lists';
import { download, pdfText } from './support/samples';
import { test } from './support/world';

const rowsOf = (text) => text.match(/^\s*P\d+ .*/gm).map((row) => row.trim().split(/\s+/).join(' '));

async function rename(world, id, name) {
  const { updatedAt } = await world.office.must('GET', `/ventures/${id}`);
  await world.office.must('PATCH', `/ventures/${id}`, { name, updatedAt });
}

test("120 matches give 120 rows, in the PDF and in the phones' HTML", async ({ world }) => {
  const { id } = await world.venture({ name: '<b>Lake</b> & "view"' }, vacantPlots(120));
  const app = await world.phone('associate');
  await app.open(`/vacant?venture=${id}`);
  const { text } = await download(app, 'Download PDF');
  expect(rowsOf(text)).toHaveLength(120);
  const pages = text.split('\f').slice(0, -1);
  pages.forEach((page, at) =>
    expect(page).toMatch(new RegExp(`Sector +Facing.*Page ${at + 1} of ${pages.length}`, 's')),
  );
  for (const words of [
    '<b>Lake</b> & "view"',
    'K7Q2MX',
    'Availability as of',
    'Generated',
    'Total: 120 vacant plots',
  ])
    expect(text).toContain(words);
  expect(text).not.toMatch(/Price|₹|24,24,000/);

  // The web font has no Telugu, so this report goes to the print dialog as the HTML that phones print.
  await rename(world, id, 'శ్రీ <b>లేక్</b> వ్యూ');
  await app.press('Download PDF');
  const html = await app.page.locator('iframe').getAttribute('srcdoc');
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  expect(await printer.locator('body').innerText()).toContain('శ్రీ <b>లేక్</b> వ్యూ');
  expect(rowsOf(await pdfText(await printer.pdf({ preferCSSPageSize: true })))).toEqual(rowsOf(text));
});

test('a report refreshes first, so a plot sold a moment ago is not in it', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('guest');
  await app.tab('Vacant plots');
  await app.sees(/^5 plots/);
  await venture.move('A-10', 'sold');
  const { text } = await download(app, 'Download PDF');
  expect(text).toContain('Total: 4 vacant plots');
  expect(text).not.toMatch(/A-10|₹/);
});

test('an employee chooses whether a shared PDF has prices, and each venture gets an event', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  await world.venture({ name: 'Palm Meadows' }, vacantPlots(2));
  const app = await world.phone('employee');
  await app.tab('Vacant plots');
  await app.sees(/^7 plots/);
  expect((await download(app, 'Share PDF', 'Without prices')).text).not.toMatch(/Price|₹/);
  await expect
    .poll(() => world.office.must('GET', '/share-events'))
    .toMatchObject([{ channel: 'pdf' }, { channel: 'pdf' }]);
  expect((await download(app, 'Share PDF', 'With prices')).text).toContain('₹24,24,000');
});

test('a browser that can share gets the file, offline too, and a cancelled share is no event', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  await app.tab('Vacant plots');
  await download(app, 'Download PDF');
  await app.page.evaluate(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (window.shared.push(files[0].type) === 1) throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await app.setOffline(true);
  for (const count of [1, 2]) {
    await app.press('Share PDF');
    await expect
      .poll(() => app.page.evaluate(() => window.shared))
      .toEqual(Array(count).fill('application/pdf'));
  }
  await app.setOffline(false);
  await expect
    .poll(() => world.office.must('GET', '/share-events'))
    .toMatchObject([{ associateCode: 'K7Q2MX' }]);
});
