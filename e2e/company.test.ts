import { expect } from 'vitest';
import { PLOTS } from './support/lists';
import { test } from './support/world';

test('About Us is written with buttons, and typed markup stays text', async ({ world }) => {
  const app = await world.phone('employee');
  await app.press('Menu');
  await app.press('About Us');
  await app.press('Write it');
  await app.field('Text').pressSequentially('Who we are');
  await app.press('Heading');
  await app.field('Text').press('Control+End');
  await app.field('Text').pressSequentially('\nClear titles <script>alert(1)</script>');
  await app.press('List');
  await app.press('Save');

  const page = app.page.frameLocator('iframe');
  expect(await page.getByRole('heading').innerText()).toBe('Who we are');
  expect(await page.getByRole('listitem').innerText()).toBe('Clear titles <script>alert(1)</script>');
  expect(await app.page.locator('iframe').getAttribute('sandbox')).not.toContain('allow-scripts');
});

test("a shared link opens for a stranger, and the associate's code goes into the e-mail", async ({
  world,
}) => {
  const { id } = await world.venture({ name: 'Lake & View' }, PLOTS);
  const office = await world.phone('employee');
  await office.tab('Profile');
  await office.press('Edit Contact Us');
  await office.fill({ Phone: '+91 40 5550 0100', 'E-mail': 'office@example.com', Latitude: '17.44, 78.35' });
  await office.press('Save');
  await office.sees('Page saved');

  const app = await world.phone('visitor');
  await app.open(`/venture/${id}?ref=K7Q2MX`);
  await app.sees('Ref: K7Q2MX');
  await app.page.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  await app.press('Contact Us');
  for (const name of [/^Call the office/, /^E-mail the office/, /^Directions/]) await app.press(name);
  const [call, mail, map] = await app.page.evaluate(() => window.opened);
  expect(call).toBe('tel:+914055500100');
  expect([new URL(mail).pathname, new URL(mail).searchParams.get('subject')]).toEqual([
    'office@example.com',
    'Enquiry about Lake & View (Ref: K7Q2MX)',
  ]);
  expect(map).toContain('destination=17.44%2C78.35');

  await app.press('Back');
  await app.press('Vacant plots');
  await app.sees(/^5 plots/);
});

test('sharing a private venture warns that guests cannot open it', async ({ world }) => {
  await world.venture({ isPublic: false });
  const app = await world.phone('employee');
  await app.openVenture('Lakeview');
  await app.press('Share');
  await app.sees(/^Guests can't open the link/);
  await app.press('Share anyway');
  await app.sees('Copied. Paste it into a message.');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).not.toContain('Ref');
});
