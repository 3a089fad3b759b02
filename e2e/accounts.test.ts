import { expect } from 'vitest';
import { Client } from '../server/test/support/client';
import { PLOTS, vacantPlots } from './support/lists';
import { test } from './support/world';

const SECRETS = /2424000|24,24,000|Secret Meadows|employee@example|session-token/;

test('signing out leaves no price or private venture, even with an answer on its way', async ({ world }) => {
  const venture = await world.venture({}, PLOTS);
  await world.venture({ name: 'Secret Meadows', isPublic: false }, vacantPlots(2));
  const app = await world.phone('employee');
  await app.tab('Vacant plots');
  await app.sees(/^7 plots/);
  await expect.poll(() => app.storage()).toMatch(SECRETS);
  await venture.move('B-1', 'sold');
  world.switches.latencyMs = 1500;
  await Promise.all([app.page.waitForRequest('**/plots'), app.press('Refresh')]);
  await app.signOut();

  await app.press('Continue as guest');
  await app.tab('Vacant plots');
  await app.sees(/^4 plots/);
  expect((await app.storage()) + (await app.page.content())).not.toMatch(SECRETS);
  await app.page.goBack();
  await app.page.goBack();
  expect(await app.page.content()).not.toMatch(SECRETS);
});

test("an expired session returns to Welcome, and the guest's view is kept", async ({ world }) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('guest');
  await expect.poll(() => app.storage()).toContain('Shadnagar');
  await app.tab('Profile');
  await app.signIn(world.server.employee);
  await app.openVenture('Lakeview');
  world.switches.unauthenticated = true;
  await app.leaveAndReturn();
  await app.sees('Your session has ended. Sign in again.');

  world.switches.offline = true;
  await app.press('Continue as guest');
  await app.sees('2 sectors · 5 available / 7 total');
  expect(await app.storage()).not.toMatch(SECRETS);
});

test("a venture that an employee made private leaves the guest's kept view at sign-out", async ({
  world,
}) => {
  await world.venture({}, PLOTS);
  const app = await world.phone('guest');
  await app.tab('Vacant plots');
  await expect.poll(() => app.storage()).toMatch(/^(?=.*A-10)(?=.*Lakeview)/);
  await app.tab('Profile');
  await app.signIn(world.server.employee);
  await app.openVenture('Lakeview');
  await app.press('Edit');
  await app.choose('Private');
  await app.press('Save');
  await app.sees('Navigate');
  await app.press('Back');
  world.switches.offline = true;
  await app.signOut();
  await expect.poll(() => app.storage()).not.toMatch(/A-10|Lakeview/);
});

test('signing out in one browser tab signs the others out', async ({ world }) => {
  const app = await world.phone('employee');
  const other = await app.page.context().newPage();
  await other.goto(app.url);
  await other.getByText('Add venture').waitFor();
  await app.signOut();
  await other.getByText('Continue as guest').waitFor();
  expect(await app.storage()).not.toMatch(SECRETS);
});

test('an invited associate signs in, copies their code and changes their password', async ({ world }) => {
  const office = await world.phone('employee');
  await office.tab('Profile');
  await office.press('Associates');
  await office.press('Invite associate');
  await office.fill({ Name: 'New Associate', 'E-mail': 'New@Example.com' });
  await office.press('Create account');
  const password = await office.page.getByTestId('Password').innerText();
  const code = await office.page.getByTestId('Associate code').innerText();
  await office.press('Done');
  await office.sees(`${code} · Active`);

  const app = await world.phone('visitor');
  await app.open();
  await app.signIn({ email: 'new@example.com', password });
  await app.tab('Profile');
  await app.sees('Associate');
  await app.press('Copy associate code');
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await app.press('Change password');
  await app.fill({ 'Current password': 'not it', 'New password': 'a better password' });
  await app.press('Save');
  await app.sees(/^Not saved/);
  await app.fill({ 'Current password': password });
  await app.press('Save');
  await app.sees('Password changed');
  await new Client(app.url).signIn({ email: 'new@example.com', password: 'a better password' });
});

test('an inactive account cannot sign in until it is reactivated, with a new password', async ({ world }) => {
  const { user, email, password } = await world.associateLogin();
  await world.office.must('PATCH', `/associates/${user.id}`, { active: false });
  const app = await world.phone('visitor');
  await app.open('/sign-in');
  await app.fill({ 'E-mail': email, Password: password });
  await app.press('Sign in');
  await app.sees('Account inactive, contact office');

  const office = await world.phone('employee');
  await office.open('/office/associates');
  await office.press(/^Demo Associate/);
  await office.press('Reactivate');
  await office.button('Deactivate').waitFor();
  await office.press('Issue new password');
  await office.sees(/^The old password stops working/);
  await office.press('Issue new password');
  const issued = await office.page.getByTestId('Password').innerText();

  await app.press('Sign in');
  await app.page
    .getByRole('alert')
    .getByText(/password/)
    .waitFor();
  await app.fill({ Password: issued });
  await app.press('Sign in');
  await app.sees('No ventures yet');
  expect(await app.button('Add venture').count()).toBe(0);
});
