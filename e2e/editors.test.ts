import { expect } from 'vitest';
import { PLOTS } from './support/lists';
import { pngFile } from './support/samples';
import { test } from './support/world';

async function editLakeview(world) {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  return { app, venture };
}

test('a venture form names each broken rule, and asks before throwing typing away', async ({ world }) => {
  const app = await world.phone('employee');
  await app.press('New venture');
  await app.fill({ Name: 'ab', Latitude: '91', Longitude: '78,2' });
  await app.press('Save');
  for (const message of [
    'Name must be 3 to 80 characters',
    'Location is required',
    'Latitude must be between -90 and 90',
    'Longitude must be between -180 and 180',
  ]) {
    await app.sees(message);
  }
  await app.page.goBack({ waitUntil: 'commit', timeout: 1000 }).catch(() => 'The app held the page');
  await app.press('Keep editing');
  expect(await app.field('Name').inputValue()).toBe('ab');
  await app.press('Back');
  await app.press('Discard');
  await app.sees('No ventures yet');
});

test('an offline save keeps what was typed, and a cover shows as a small rendition', async ({ world }) => {
  const app = await world.phone('employee');
  await app.press('New venture');
  await app.fill({ Name: 'Palm Meadows', Location: 'Kollur' });
  await app.field('Latitude').pressSequentially('17.4512, 78.2411');
  await app.pick('Choose an image', await pngFile('cover.png', 2400, 1200));
  await app.setOffline(true);
  await app.press('Save');
  await app.sees("You're offline");
  await app.setOffline(false);
  expect(await world.office.must('GET', '/ventures')).toEqual([]);

  await app.press('Save');
  await app.sees('Navigate');
  await app.press('Back');
  await expect
    .poll(() =>
      app
        .card('Palm Meadows')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(800);
  expect(await world.office.must('GET', '/ventures')).toMatchObject([
    { isPublic: false, latitude: 17.4512, longitude: 78.2411 },
  ]);
});

test('a cover that is refused does not make a second venture on the next try', async ({ world }) => {
  const app = await world.phone('employee');
  await app.press('New venture');
  await app.fill({ Name: 'Palm Meadows', Location: 'Kollur', Latitude: '17.45, 78.24' });
  await app.pick('Choose an image', await pngFile());
  world.switches.tooLarge = true;
  await app.press('Save');
  await app.sees(/too large/);
  world.switches.tooLarge = false;
  await app.press('Save');
  await app.sees('Navigate');
  expect(await world.office.must('GET', '/ventures')).toMatchObject([{ coverMediaId: expect.any(String) }]);
});

test("an edit that lost a race keeps its typing, and takes the other person's on reload", async ({
  world,
}) => {
  const { app, venture } = await editLakeview(world);
  await app.press('Edit');
  await app.fill({ Name: 'Lakeview Phase 2' });
  const { updatedAt } = await world.office.must('GET', `/ventures/${venture.id}`);
  await world.office.must('PATCH', `/ventures/${venture.id}`, { locationText: 'Kollur', updatedAt });
  // A refresh under the open form must not make it look as if it had been loaded later.
  await Promise.all([app.page.waitForResponse('**/ventures'), app.leaveAndReturn()]);

  await app.press('Save');
  await app.sees('Changed by someone else, reload');
  await app.press('Reload');
  await expect.poll(() => app.field('Location').inputValue()).toBe('Kollur');
  await app.press('Save');
  await app.sees('Navigate');
  expect(await world.office.must('GET', '/ventures')).toMatchObject([
    { name: 'Lakeview Phase 2', locationText: 'Kollur' },
  ]);
});

test('deleting a venture needs its name, and takes its plots off the phone', async ({ world }) => {
  const { app } = await editLakeview(world);
  await expect.poll(() => app.storage()).toContain('2424000');
  await app.press('Delete');
  await app.fill({ 'Type its name to confirm': 'Lake' });
  expect(await app.button('Delete venture').isDisabled()).toBe(true);
  await app.fill({ 'Type its name to confirm': 'Lakeview' });
  await app.press('Delete venture');
  await app.sees('No ventures yet');
  await expect.poll(() => app.storage()).not.toMatch(/2424000|Shadnagar/);
});

test('a sold plot can be edited without changing its status, and deleted', async ({ world }) => {
  const { app, venture } = await editLakeview(world);
  await app.press(/^All plots/);
  await app.row('B-4').click();
  await app.press('Edit plot');
  await app.fill({ 'Area (sq yd)': '0', 'Price (₹)': '2,3' });
  await app.press('Save');
  await app.sees('Area must be between 1 and 100,000');
  await app.sees(/^Price must be/);
  await app.fill({ 'Area (sq yd)': '1,210.5', 'Price (₹)': '18.5 Lakhs' });
  await app.press('Save');
  await app.sees('1,210.5 sq yd');
  expect(await venture.plot('B-4')).toMatchObject({ status: 'sold', areaSqYd: 1210.5, price: 1_850_000 });

  await app.row('B-4').click();
  await app.press('Edit plot');
  await app.press('Delete Plot B-4');
  await app.press('Delete');
  await app.sees(/^6 plots/);
});

test('a sector can be renamed, and deleted only when it is empty', async ({ world }) => {
  const { app, venture } = await editLakeview(world);
  await world.office.must('POST', '/sectors', { ventureId: venture.id, name: 'C' });
  await app.press('Sectors');
  await app.press(/^Sector A/);
  await app.fill({ 'Sector name': 'Phase 1' });
  await app.press('Save');
  await app.press('Delete Phase 1');
  await app.press('Delete');
  await app.page
    .getByRole('alert')
    .getByText(/3 plots/)
    .waitFor();
  await app.press('Delete Sector C');
  await app.press('Delete');
  await app.sees('Sector C deleted');
  const { sectors } = await world.office.must('GET', `/ventures/${venture.id}/plots`);
  expect(sectors.map(({ name }) => name)).toEqual(['Phase 1', 'B']);
});

test('an associate who types the address of an editor gets the ventures', async ({ world }) => {
  const app = await world.phone('associate');
  await app.open('/office/venture');
  await app.sees('No ventures yet');
  expect(await app.button('Save').count()).toBe(0);
});
