import { expect } from 'vitest';
import { PLOTS } from './support/lists';
import { addLayout, layoutPoint, pngFile, tapLayout } from './support/samples';
import { test } from './support/world';

async function distanceOfDot(app, status, x, y) {
  const [box, point] = [
    await app.page.getByTestId(`hotspots-${status}`).boundingBox(),
    await layoutPoint(app, x, y),
  ];
  return Math.hypot(box.x + box.width / 2 - point.x, box.y + box.height / 2 - point.y);
}

test('a hotspot stays on its plot through the wheel and a drag, and has a letter', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  await addLayout(world, venture, { 'B-3': [0.4, 0.45], 'B-4': [0.9, 0.9] });
  const app = await world.phone('guest');
  await app.open(`/venture/${venture.id}/layout`);
  for (const words of ['Available 5', 'Blocked 1', 'Sold 1', '5 plots not placed on the layout'])
    await app.sees(words);
  const start = await layoutPoint(app, 0.4, 0.45);

  const { mouse } = app.page;
  await mouse.move(start.x + 10, start.y + 10);
  for (let notch = 0; notch < 4; notch += 1) await mouse.wheel(0, -150);
  await expect.poll(async () => (await layoutPoint(app, 0.9, 0.9)).x).toBeGreaterThan(900);
  await mouse.down();
  await mouse.move(start.x + 130, start.y - 60, { steps: 8 });
  await mouse.up();
  await expect.poll(async () => (await layoutPoint(app, 0.4, 0.45)).x).toBeGreaterThan(start.x + 30);
  await expect.poll(() => distanceOfDot(app, 'blocked', 0.4, 0.45)).toBeLessThan(1);
  expect(await app.page.getByTestId('letters-blocked').getAttribute('d')).toMatch(/^M/);
  expect(await app.sheet.count()).toBe(0);
  await tapLayout(app, 0.4, 0.45);
  await app.sees('Plot B-3');
});

test('an employee uploads a layout, and places plots one after another', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Layout');
  await app.sees('Layout not uploaded');
  await app.press('Upload layout');
  await app.pick('Choose an image', await pngFile());
  await app.press('Upload');
  await app.press('Place');
  await app.sees('Tap where plot A-2 is');
  await tapLayout(app, 0.2, 0.3);
  await app.sees('Tap where plot A-3 is');
  await app.press('Skip');
  await app.sees('Tap where plot A-10 is');
  await tapLayout(app, 0.8, 0.6);
  await app.sees('Tap where plot B-1 is');
  await app.press('Done');
  await app.sees('5 plots not placed on the layout');
  expect(await venture.plot('A-2')).toMatchObject({
    hotspotX: expect.closeTo(0.2, 2),
    hotspotY: expect.closeTo(0.3, 2),
  });

  await tapLayout(app, 0.8, 0.6);
  await app.press('Move on layout');
  await app.sees('Tap where plot A-10 is');
  await tapLayout(app, 0.5, 0.5);
  await expect.poll(async () => (await venture.plot('A-10')).hotspotX).toBeCloseTo(0.5, 2);
});
