import { expect } from 'vitest';
import { vacantPlots } from './support/lists';
import { test } from './support/world';

async function preview(world, list) {
  const venture = await world.venture();
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press(/^Paste plots/);
  await app.fill({ 'Plot list': list });
  await app.press('Preview');
  return { app, venture };
}

test('a paste from Excel is previewed, saves nothing until asked, and then counts', async ({ world }) => {
  const rows = [
    'Plot statement',
    '',
    'S.No\tPlot No.\tBlock\tExtent\tFacing\tTotal Cost\tStatus\tAgent',
    '1\t41\tA\t1800\tEast Facing\t₹24,24,000\tVacant\t',
    '2\t42\tB\t900\tNorth-East Corner\t1.2 Cr\tRegistered\t',
  ];
  const { app, venture } = await preview(world, rows.join('\r\n'));
  await app.sees('Sector A · East · 1,800 sq yd · ₹24,24,000');
  await app.choose('sq ft');
  await app.sees('Sector A · East · 200 sq yd · ₹24,24,000');
  expect(await venture.plot('41')).toBeUndefined();

  await app.press('Add 2 plots');
  await app.sees('2 sectors · 1 available / 2 total');
  expect(await venture.plot('42')).toMatchObject({
    status: 'sold',
    facing: 'NE',
    areaSqYd: 100,
    price: 12_000_000,
  });
});

test('unknown words and repeating numbers are put to the employee', async ({ world }) => {
  const { app, venture } = await preview(
    world,
    'Plot No,Block,Area,Facing,Status\n1,A,200,East,Available\n1,B,200,East,RESALE\n2,B,200,West,',
  );
  await app.sees(/^Line 3: /);
  const answer = async (question, name) => {
    await Promise.all([
      app.page.waitForResponse('**/import'),
      app.page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click(),
    ]);
  };
  await answer(/RESALE/i, 'Sold');
  await answer(/empty status/, 'Blocked');
  await answer(/Numbers start again/, 'Prefix');
  await app.press('Add 3 plots');
  await app.sees('2 sectors · 1 available / 3 total');
  expect([(await venture.plot('B-1')).status, (await venture.plot('B-2')).status]).toEqual([
    'sold',
    'blocked',
  ]);
});

test('a list too long to show is taken whole from the clipboard', async ({ world }) => {
  const { app } = await preview(world, 'Plot No');
  await app.field('Plot list').selectText();
  await app.page.evaluate(
    (list) => navigator.clipboard.writeText(list),
    vacantPlots(3000).replaceAll('\n', '\r\n'),
  );
  await app.page.keyboard.press('ControlOrMeta+V');
  await app.sees(/^3,001 lines pasted/);
  await app.press('Preview');
  await app.press('Add 3,000 plots');
  await app.sees('1 sector · 3000 available / 3000 total');
});

test('leaving a half-typed plot for a paste asks first, and the paste then finishes', async ({ world }) => {
  await world.venture();
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Add plot');
  await app.fill({ 'Plot number': '1' });
  await app.press('Paste a list instead');
  await app.press('Discard');
  await app.fill({ 'Plot list': vacantPlots(2) });
  await app.press('Preview');
  await app.press('Add 2 plots');
  await app.sees('1 sector · 2 available / 2 total');
});

test('a list with no status says that all will be available, and an edit withdraws its preview', async ({
  world,
}) => {
  const { app } = await preview(world, 'Plot No,Area,Facing\n1,200,East');
  await app.sees(/every plot will be added as available/);
  await app.fill({ 'Plot list': 'Plot No,Area,Facing,Remarks\n1,200,East,SOLD' });
  expect(await app.button(/^Add /).count()).toBe(0);
  await app.press('Preview');
  await app.sees(/^Line 2: .*Remarks/);
});
