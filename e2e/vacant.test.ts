import { expect } from 'vitest';
import { PLOTS, vacantPlots } from './support/lists';
import { test } from './support/world';

test('three taps find east-facing plots near 200 square yards, with no request', async ({ world }) => {
  const { id } = await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  await app.press('Vacant plots in Lakeview');
  await app.sees('5 plots · updated just now');
  await app.setOffline(true);

  await app.facing('East').click();
  await app.press('Area');
  await app.choose(/^Near 200.* 2 vacant/);
  await expect.poll(() => app.plotNumbers()).toEqual(['A-2', 'B-1']);
  expect(await app.facing('West').getAttribute('aria-label')).toBe('West, 1 plot');
  await expect.poll(() => app.page.url()).toBe(`${app.url}/vacant?venture=${id}&facing=E&min=180&max=220`);
});

test('filters come from the route, combine, and clear', async ({ world }) => {
  const { id } = await world.venture({}, PLOTS);
  const app = await world.phone('guest');
  await app.open(`/vacant?venture=${id}&facing=E,NE&order=area`);
  await expect.poll(() => app.plotNumbers()).toEqual(['B-2', 'B-1', 'A-2', 'A-10']);
  expect(await app.page.getByTestId('plot-list').innerText()).not.toContain('₹');
  await app.press(/^Ordered by area/);
  await app.fill({ 'Plot number': 'a 1' });
  await expect.poll(() => app.plotNumbers()).toEqual(['A-10']);

  await app.press('Area');
  await app.fill({ 'From (sq yd)': '250', 'To (sq yd)': '100' });
  await app.press('Apply');
  await app.sees('100–250 sq yd');
  await app.sees('No vacant plots match');
  await app.press('Clear filters');
  await expect.poll(() => app.plotNumbers()).toHaveLength(5);
  await expect.poll(() => app.page.url()).toBe(`${app.url}/vacant?venture=${id}`);
});

test('opening from a venture replaces the old filters; across ventures each row says which', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  await world.venture({ name: 'Palm Meadows' }, vacantPlots(2));
  const app = await world.phone('associate');
  await app.tab('Vacant plots');
  await app.sees(/^7 plots/);
  expect(await app.row('P1').innerText()).toContain('Palm Meadows');
  await app.facing('West').click();
  await expect.poll(() => app.page.url()).toContain('facing=W');

  await app.tab('Ventures');
  await app.press('Vacant plots in Palm Meadows');
  await expect.poll(() => app.plotNumbers()).toEqual(['P1', 'P2']);
  await app.tab('Ventures');
  await app.openVenture('Lakeview');
  await app.press('Sector B, 2 vacant');
  await expect.poll(() => app.plotNumbers()).toEqual(['B-1', 'B-2']);
  await app.tab('Profile');
  await app.tab('Vacant plots');
  await expect.poll(() => app.plotNumbers()).toEqual(['B-1', 'B-2']);
  await app.press('Venture: Lakeview');
  await app.choose('All ventures');
  await app.sees(/^7 plots/);
});

test("the count covers every page, and another person's sale keeps the place and the filters", async ({
  world,
}) => {
  const venture = await world.venture({}, vacantPlots(120));
  const app = await world.phone('associate', { clock: true });
  await app.press('Vacant plots in Lakeview');
  await app.facing('East').click();
  await app.sees(/^120 plots/);
  const list = app.page.getByTestId('plot-list');
  const { height } = await app.row('P2').boundingBox();
  await expect
    .poll(async () => Math.floor((await list.evaluate((element) => element.scrollHeight)) / height) - 1)
    .toBe(50);
  await expect
    .poll(() => list.evaluate((element) => ((element.scrollTop = element.scrollHeight), element.innerText)))
    .toContain('P120');
  await list.evaluate((element) => (element.scrollTop = 4000));
  await app.row('P70').waitFor();

  await venture.move('P70', 'sold');
  await app.page.clock.fastForward(60_000);
  await app.sees(/^119 plots/);
  expect(await app.plotNumbers()).toEqual(expect.arrayContaining(['P69', 'P71']));
  expect(await app.plotNumbers()).not.toContain('P70');
  expect(await list.evaluate((element) => element.scrollTop)).toBe(4000);
  expect(await app.facing('East').isChecked()).toBe(true);
});

test('an associate sees price and notes in the sheet, and no way to move the plot', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  await app.tab('Vacant plots');
  await app.row('A-2').click();
  await app.sees('Near the gate');
  expect(await app.sheet.innerText()).toMatch(/Venture\sLakeview.*Price\s₹24,24,000/s);
  expect(await app.sheet.getByRole('button').allInnerTexts()).toEqual(['']);
  await app.page.keyboard.press('Escape');
  await app.sheet.waitFor({ state: 'detached' });
});
