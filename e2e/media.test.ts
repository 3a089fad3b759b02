import { PDFDocument } from 'pdf-lib';
import { expect } from 'vitest';
import { pngFile } from './support/samples';
import { test } from './support/world';

async function brochure() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('A made-up brochure');
  return { name: 'Site plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

async function openInBrowser(app, name) {
  const [viewer] = await Promise.all([app.page.context().waitForEvent('page'), app.press(name)]);
  return viewer;
}

test("a private venture's brochure is uploaded, shown in the browser, renamed and deleted", async ({
  world,
}) => {
  await world.venture({ isPublic: false });
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press(/^Media/);
  await app.press('Upload media');
  await app.pick('Choose a PDF', { ...(await brochure()), buffer: Buffer.from('Only text') });
  await app.press('Upload');
  await app.page.getByRole('alert').getByText(/PDF/).waitFor();
  await app.pick('Choose a PDF', await brochure());
  await app.press('Upload');

  const viewer = await openInBrowser(app, /^Site plan Brochure/);
  await viewer.locator('canvas').waitFor();
  expect(await viewer.title()).toBe('Site plan');

  await app.press('Rename Site plan');
  await app.fill({ Title: 'Master plan' });
  await app.press('Save');
  await app.press('Delete Master plan');
  await app.press('Delete');
  await app.sees('No media yet');
});

test('a pasted YouTube link becomes a video that guests play in our page', async ({ world }) => {
  await world.venture();
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Videos');
  await app.press('Upload media');
  await app.fill({ 'YouTube link or video id': 'https://example.com/watch', Title: 'Site tour' });
  await app.press('Upload');
  await app.sees('Paste a YouTube link or video id');
  await app.fill({ 'YouTube link or video id': 'https://youtu.be/abcDEF12_-x?si=1' });
  await app.press('Upload');
  await app.sees('Site tour');

  const guest = await world.phone('guest');
  await guest.page.context().route(/youtube/, (route) => route.fulfill({ body: 'Stands in for the player' }));
  await guest.press('Menu');
  await guest.press('Services');
  await guest.tab('Videos');
  const player = await openInBrowser(guest, /^Site tour/);
  expect(await player.locator('iframe').getAttribute('src')).toContain('/embed/abcDEF12_-x');
});

test('the gallery pages on the whole screen, and company-wide pictures are not for guests', async ({
  world,
}) => {
  const { id: ventureId } = await world.venture();
  const { buffer } = await pngFile();
  for (const title of ['Gate', 'Park'])
    await world.office.addMedia({ kind: 'gallery', title, ventureId }, buffer);
  await world.office.addMedia({ kind: 'gallery', title: 'Staff party' }, buffer);

  const app = await world.phone('guest');
  await app.open('/services?kind=gallery');
  await app.press('Park');
  await app.sees('Park · 1 of 2');
  await app.page.getByTestId('slideshow').evaluate((pages) => pages.scrollBy(pages.clientWidth, 0));
  await app.sees('Gate · 2 of 2');
  await expect.poll(() => app.page.getByAltText('Gate').evaluate((image) => image.naturalWidth)).toBe(800);
  await app.press('Previous picture');
  await app.sees('Park · 1 of 2');
  await app.press('Close');
  await app.press('Gate');
  await app.sees('Gate · 2 of 2');
  expect(await app.button('Staff party').count()).toBe(0);
});
