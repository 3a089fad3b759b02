import { expect } from 'vitest';
import { Client } from '../server/test/support/client';
import { PLOTS } from './support/lists';
import { test } from './support/world';

async function openPlot(world) {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.press('Vacant plots in Lakeview');
  await app.row('A-2').click();
  await app.button('Mark sold').waitFor();
  return { app, venture };
}

/** The next move gets no answer. `meanwhile` says what really happened. */
function loseAnswer(app, meanwhile) {
  const handler = async (route) => {
    await meanwhile(route);
    await route.abort();
  };
  return app.page.route('**/status', handler, { times: 1 });
}

test('after a sale the sheet, the list and the card agree, even if no refresh gets through', async ({
  world,
}) => {
  const { app } = await openPlot(world);
  await app.page.route(/\/ventures/, (route) => route.abort());
  await app.press('Mark sold');
  await app.button('Reopen').waitFor();
  expect(await app.sheet.innerText()).toMatch(/Sold.*Last changed by Demo Employee, \d/s);
  await app.press('Close');
  expect(await app.plotNumbers()).toEqual(['A-3', 'A-10', 'B-1', 'B-2']);
  await app.tab('Ventures');
  expect(await app.card('Lakeview').innerText()).toContain('4 available · 1 blocked · 2 sold');
});

test('blocked and sold plots are reached from All plots, and Reopen asks first', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press(/^All plots/);
  await app.fill({ 'Plot number': 'b4' });
  await expect.poll(() => app.plotNumbers()).toEqual(['B-4']);
  await app.row('B-4').click();
  await app.press('Reopen');
  await app.press('Cancel');
  expect((await venture.plot('B-4')).status).toBe('sold');
  await app.press('Reopen');
  await app.press('Yes, reopen');
  await app.press('Block');
  await app.press('Mark available');
  await app.button('Block').waitFor();
  expect((await venture.plot('B-4')).status).toBe('available');
});

test('a lost race says so, allows nothing else, and reloading shows the truth', async ({ world }) => {
  const { app, venture } = await openPlot(world);
  await venture.move('A-2', 'blocked');
  await app.press('Mark sold');
  await app.sees('Changed by someone else, reload');
  expect(await app.button('Mark sold').isDisabled()).toBe(true);
  await app.press('Reload');
  await app.sheet.getByText('Blocked').waitFor();
  await app.loses('Changed by someone else, reload');
  expect((await venture.plot('A-2')).status).toBe('blocked');
});

test('a sale whose answer was lost is a success when this user made it', async ({ world }) => {
  const { app } = await openPlot(world);
  await loseAnswer(app, (route) => route.fetch());
  await app.press('Mark sold');
  await app.sees('Plot A-2 is now sold');
});

test('it is a conflict when someone else sold the plot', async ({ world }) => {
  const { app, venture } = await openPlot(world);
  const colleague = await new Client(app.url).signIn(await world.server.addEmployee('second@example.com'));
  await loseAnswer(app, async () => colleague.move(await venture.plot('A-2'), 'sold'));
  await app.press('Mark sold');
  await app.sees('Changed by someone else, reload');
  expect(await app.text('Plot A-2 is now sold').count()).toBe(0);
});

test('a retry is offered only after a look has shown that nothing changed', async ({ world }) => {
  const { app, venture } = await openPlot(world);
  world.switches.offline = true;
  await app.press('Mark sold');
  await app.sees(/may or may not have been saved/);
  expect(await app.sheet.getByRole('button', { name: 'Retry' }).count()).toBe(0);
  world.switches.offline = false;
  await app.press('Check again');
  await app.sees(/the plot has not changed/);
  await app.press('Retry');
  await app.sees('Plot A-2 is now sold');
  expect((await venture.plot('A-2')).status).toBe('sold');
});
