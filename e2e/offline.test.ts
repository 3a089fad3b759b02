import { expect } from 'vitest';
import { PLOTS, vacantPlots } from './support/lists';
import { download } from './support/samples';
import { test } from './support/world';

const WEEK = 7 * 24 * 3_600_000;

test('a week later and with no server, a venture that was never opened can be filtered', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate', { clock: true });
  await expect.poll(() => app.storage()).toMatch(/^(?=.*2424000)(?=.*Shadnagar)/);
  world.switches.offline = true;
  await app.page.clock.setSystemTime(Date.now() + WEEK);
  await app.open('/vacant');
  await app.sees(/^Can't reach the server\. Showing plots as of \d+ \w{3}.*, \d+:\d\d [ap]m\.$/);
  await app.facing('West').click();
  await expect.poll(() => app.plotNumbers()).toEqual(['A-3']);

  world.switches.offline = false;
  await app.press('Retry');
  await app.sees('1 plot · updated just now');
});

test('in airplane mode, a signed-in browser still starts the app and makes a PDF', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  await app.tab('Vacant plots');
  await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  const kept = () =>
    app.page.evaluate(async () =>
      (await (await caches.open(document.scripts[0].src)).keys()).map(({ url }) => url).join(),
    );
  await expect.poll(kept).toMatch(/draw-pdf/);
  await expect.poll(() => app.storage()).toContain('2424000');
  expect(await kept()).not.toMatch(/ventures|media/);

  await app.setOffline(true);
  await app.open('/vacant?facing=W');
  await app.sees(/^You're offline\. Showing plots/);
  expect((await download(app, 'Download PDF')).text).toContain('Total: 1 vacant plot');
});

test('the banner appears by itself once five minutes have passed', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('guest', { clock: true });
  await app.tab('Vacant plots');
  await app.sees('5 plots · updated just now');
  // Moving the date alone fires no refresh, as when a laptop wakes.
  await app.page.clock.setSystemTime(Date.now() + 4.2 * 60_000);
  await app.sees('5 plots · updated 4 min ago');
  expect(await app.text(/Showing plots as of/).count()).toBe(0);
  await app.page.clock.setSystemTime(Date.now() + 5.2 * 60_000);
  await app.sees(/^May be out of date\. Showing plots as of/);
});

test('the first sync shows progress, and a count names the ventures that it lacks', async ({ world }) => {
  await world.venture({}, PLOTS);
  const { id } = await world.venture({ name: 'Palm Meadows' }, vacantPlots(2));
  const app = await world.phone('visitor');
  const held = [];
  await app.page.route(`**/ventures/${id}/plots`, (route) => held.push(route));
  await app.open('/vacant');
  await app.sees('Getting plots: 1 of 2 ventures');
  await app.sees('Not counted yet: Palm Meadows.');

  await held[0].abort();
  await app.sees('Not on this device, so not counted: Palm Meadows.');
  await app.sees(/^5 plots, 1 venture not counted/);
  await app.page.unrouteAll();
  await app.press('Retry');
  await app.sees('7 plots · updated just now');
});

test('an idle refresh has no body and no follow-up; a sale fetches that venture alone', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  await world.venture({ name: 'Palm Meadows' }, vacantPlots(2));
  const app = await world.phone('associate');
  await app.sees('Updated just now');
  await Promise.all([app.page.waitForResponse('**/ventures'), app.tab('Vacant plots')]);
  await app.sees('7 plots · updated just now');
  const calls = app.recordCalls();
  await app.press('Refresh');
  await expect.poll(() => calls).toHaveLength(1);
  await venture.move('A-2', 'sold');
  await app.press('Refresh');
  await app.sees(/^6 plots/);
  expect(calls).toEqual(['GET /ventures 304', 'GET /ventures 200', `GET /ventures/${venture.id}/plots 200`]);
});

test('a share made offline is recorded once, after a restart', async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('associate');
  await app.openVenture('Lakeview');
  await app.setOffline(true);
  await app.press('Share');
  await app.sees('Copied. Paste it into a message.');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('Ref: K7Q2MX');
  await app.page.goto('about:blank');
  await app.setOffline(false);
  expect(await world.office.must('GET', '/share-events')).toEqual([]);

  await app.open();
  await expect.poll(() => world.office.must('GET', '/share-events')).toHaveLength(1);
  await expect.poll(() => app.storage()).not.toContain('shares:');
});

test("a venture made private leaves a guest's copy at the next refresh", async ({ world }) => {
  const { id } = await world.venture({}, PLOTS);
  const app = await world.phone('guest');
  await app.tab('Vacant plots');
  await expect.poll(() => app.storage()).toContain('A-10');
  const { updatedAt } = await world.office.must('GET', `/ventures/${id}`);
  await world.office.must('PATCH', `/ventures/${id}`, { isPublic: false, updatedAt });
  await app.press('Refresh');
  await app.sees(/^0 plots/);
  await expect.poll(() => app.storage()).not.toMatch(new RegExp(`A-10|Lakeview|${id}`));
});
