import { expect } from 'vitest';
import { PLOTS } from './support/lists';
import { test } from './support/world';

const SEARCH = 'Search by name or location';
const SUMMARY = '2 sectors · 5 available / 7 total';

test('a card gives the counts in words, and reads as one sentence', async ({ world }) => {
  await world.venture({ isPublic: false }, PLOTS);
  await world.venture({ name: 'Gone Gardens' }, 'Plot No,Facing,Area,Status\n1,E,200,sold');
  await world.venture({ name: 'New Acres' });
  const app = await world.phone('associate', { viewport: { width: 390, height: 1400 } });
  await app
    .button(
      'Lakeview, a private venture in Shadnagar, has 5 of 7 plots available in 2 sectors, with 1 blocked and 1 sold.',
    )
    .waitFor();
  expect(await app.card('Lakeview').innerText()).toMatch(/Private.*5 available · 1 blocked · 1 sold/s);
  expect(await app.card('Gone Gardens').innerText()).toMatch(/Sold out.*1 sector · 0 available \/ 1 total/s);
  expect(await app.card('New Acres').innerText()).toContain('No plots yet');
  expect(await app.page.getByTestId('venture-list').innerText()).toMatch(
    /3\sVentures\s5\sAvailable\s8\sTotal plots\sUpdated just now/,
  );
  expect(await app.button('New venture').count()).toBe(0);
});

test('search ignores case, accents and spaces, totals what it lists, and works offline', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  await world.venture({ name: 'Café Résidency', locationText: 'కొల్లూరు' });
  const app = await world.phone('guest');
  await app.sees(SUMMARY);
  await app.setOffline(true);
  const names = () =>
    app.page
      .getByTestId('venture-card')
      .getByText(/^(Lakeview|Café Résidency)$/)
      .allInnerTexts();
  for (const [typed, found] of [
    ['  CAFE   resi ', 'Café Résidency'],
    ['lake view', 'Lakeview'],
    ['కొల్లూ', 'Café Résidency'],
    ['shadnagar', 'Lakeview'],
  ]) {
    await app.fill({ [SEARCH]: typed });
    await expect.poll(names).toEqual([found]);
  }
  expect(await app.page.getByTestId('venture-list').innerText()).toMatch(/1\sVenture\s5\sAvailable/);
  await app.fill({ [SEARCH]: 'nowhere' });
  await app.sees('No ventures match');
  await app.press('Show all ventures');
  await expect.poll(names).toHaveLength(2);
});

test('the list holds 50 cards, and more once it is scrolled', async ({ world }) => {
  for (let at = 1; at <= 70; at += 1) await world.venture({ name: `Estate ${at}` });
  const app = await world.phone('guest');
  const { height } = await app.card('Estate 1').first().boundingBox();
  const list = app.page.getByTestId('venture-list');
  await expect
    .poll(async () => Math.floor((await list.evaluate((element) => element.scrollHeight)) / (height + 14)))
    .toBe(50);
  await expect
    .poll(() => list.evaluate((element) => ((element.scrollTop = element.scrollHeight), element.innerText)))
    .toContain('Estate 70');
});

test("someone else's sale shows within a minute, and on coming back to the app", async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('guest', { clock: true });
  await app.sees(SUMMARY);
  await venture.move('A-2', 'sold');
  await app.page.clock.fastForward(60_000);
  await app.sees('2 sectors · 4 available / 7 total');

  await venture.move('A-3', 'blocked');
  await app.leaveAndReturn();
  await app.sees('3 available · 2 blocked · 2 sold');
});

test('a restart shows the stored list before the network answers, and a failed refresh keeps it', async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await expect.poll(() => app.storage()).toContain('Shadnagar');
  world.switches.offline = true;
  await app.press('Refresh');
  await app.sees(/^Can't reach the server\. Showing ventures as of/);
  await app.sees(SUMMARY);

  Object.assign(world.switches, { offline: false, latencyMs: 600_000 });
  const calls = app.recordCalls();
  await app.page.reload();
  await app.sees(SUMMARY);
  expect(calls).toEqual([]);
});

test('a long Telugu name fits a 320-wide screen, with large text too', async ({ world }) => {
  await world.venture(
    {
      name: `శ్రీ వెంకటేశ్వర గ్రీన్ మెడోస్ ${'W'.repeat(80)}`.slice(0, 80),
      locationText: 'Shankarpalli, Ranga Reddy district',
    },
    PLOTS,
  );
  const app = await world.phone('employee', { viewport: { width: 320, height: 568 } });
  const card = app.card('శ్రీ');
  const overflowing = () =>
    card.evaluate((root) => {
      const edge = root.getBoundingClientRect().right;
      return [...root.querySelectorAll('[dir]')]
        .filter(
          (text) => text.getBoundingClientRect().right > edge || text.scrollWidth > text.clientWidth + 1,
        )
        .map((text) => text.textContent);
    });
  expect(await overflowing()).toEqual([]);
  await card.evaluate((root) => {
    for (const text of root.querySelectorAll('[dir]'))
      Object.assign(text.style, {
        fontSize: `${parseFloat(getComputedStyle(text).fontSize) * 1.5}px`,
        lineHeight: '1.4',
      });
  });
  expect(await overflowing()).toEqual([]);
});
