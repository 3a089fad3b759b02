import { expect } from 'vitest';
import { pdfOf } from '../server/test/support/files';
import { PLOTS } from './support/lists';
import { test } from './support/world';

test('latency: a spinner, then a time-out with Retry', async ({ world }) => {
  await world.venture();
  world.switches.latencyMs = 600_000;
  const app = await world.phone('guest', { clock: true });
  await app.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await app.page.clock.fastForward(15_000);
  await app.sees('The server took too long to answer.');
  world.switches.latencyMs = 0;
  await app.press('Retry');
  expect(await app.card('Lakeview').innerText()).toContain('No plots yet');
});

test('offline: an error with Retry, and the session is kept', async ({ world }) => {
  const app = await world.phone('employee');
  world.switches.offline = true;
  await app.open('/office/associates');
  await app.sees("Can't reach the server. Check your connection and try again.");
  world.switches.offline = false;
  await app.press('Retry');
  await app.sees('No associates yet');
  expect(await app.storage()).toContain('session-token');
});

test('401: the token is cleared and Welcome returns', async ({ world }) => {
  const app = await world.phone('employee');
  await app.sees('No ventures yet');
  world.switches.unauthenticated = true;
  await app.leaveAndReturn();
  await app.sees('Continue as guest');
  expect(await app.storage()).not.toContain('session-token');
});

for (const [name, status, message] of [
  ['forbidden', 403, "You don't have permission to do that"],
  ['conflict', 409, 'Changed by someone else, reload'],
]) {
  test(`${status}: "${message}"`, async ({ world }) => {
    const venture = await world.venture({}, PLOTS);
    const app = await world.phone('employee');
    await app.tab('Vacant plots');
    await app.row('A-2').click();
    world.switches[name] = true;
    await app.press('Mark sold');
    await app.sees(message);
    expect((await venture.plot('A-2')).status).toBe('available');
  });
}

test('413: a size message, and the form is kept', async ({ world }) => {
  const app = await world.phone('employee');
  await app.open('/office/upload');
  await app.pick('Choose a PDF', { name: 'Price list.pdf', mimeType: 'application/pdf', buffer: pdfOf() });
  world.switches.tooLarge = true;
  await app.press('Upload');
  await app.sees('That file is too large. A PDF can be up to 20 MB.');
  expect(await app.field('Title').inputValue()).toBe('Price list');
});
