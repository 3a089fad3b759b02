import { cleanup, screen } from '@testing-library/react-native';
import { comeBack, drawn, gone, openApp, openSignedIn, press, reopen, see, type } from '../support/app';
import { network } from '../support/network';
import { account, eventually, kill, listStored, startSignedIn } from '../support/phone';
import { office, server } from '../support/server';
import { keychain, storage } from '../support/storage';

let lakeview;
beforeEach(async () => {
  lakeview = await office.addVenture({}, 3);
  await office.addVenture({ name: 'Hidden Valley', isPublic: false });
});

async function signInWith({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('a guest sees public ventures only, sends no token, and is still a guest after a restart', async () => {
  openApp();
  await press('Continue as guest');
  await see('Lakeview');
  expect(drawn('Hidden Valley').length).toBe(0);
  expect(screen.queryByLabelText('New venture')).toBeNull();
  await reopen();
  await see('Lakeview');
  expect(network.log.filter(({ headers }) => headers.authorization)).toEqual([]);
});

test('a shared link opens its venture for someone who has never used the app', async () => {
  openApp(`/venture/${lakeview.id}?ref=K7Q2MX`);
  await see('Ref: K7Q2MX');
  await press('All plots');
  await press('151 sq yd');
  await see('Plot 2');
  expect(drawn(/₹/).length).toBe(0);
});

test('signing in keeps the token in the secure store alone, and signing out removes it', async () => {
  openApp();
  await press('Sign in');
  await signInWith({ ...server.login, password: 'not the password' });
  await eventually(() => screen.getByRole('alert'));
  await signInWith(server.login);
  await see('Hidden Valley');

  await listStored();
  const [token] = keychain.values();
  expect(network.sent(/^GET \/ventures$/).at(-1).headers.authorization).toBe(`Bearer ${token}`);
  expect(storage.text()).not.toContain(token);

  await press('Profile');
  await press('Sign out');
  await see('Continue as guest');
  expect(keychain.size).toBe(0);
  expect(storage.text()).not.toContain('Hidden Valley');
  await eventually(() => expect(network.sent(/logout/)[0].status).toBe(204));
});

test('a token that outlived a reinstall is thrown away', async () => {
  await startSignedIn();
  await kill();
  storage.reset();
  openApp();
  await see('Continue as guest');
  expect(keychain.size).toBe(0);
});

test('an expired session returns to Welcome, with the guest view kept', async () => {
  openApp();
  await press('Continue as guest');
  await see('Lakeview');
  await listStored();
  await press('Profile');
  await press('Sign in');
  await signInWith(server.login);
  await see('Hidden Valley');

  await server.flip({ unauthenticated: true });
  comeBack();
  await see('Your session has ended. Sign in again.');
  expect(keychain.size).toBe(0);

  network.setConnected(false);
  await press('Continue as guest');
  await see('Lakeview');
  await gone('Hidden Valley');
});

test('a deactivated associate is signed out on reopening, and cannot sign in', async () => {
  const { user, login } = await office.addAssociate();
  await openSignedIn('/', login);
  await see('Hidden Valley');
  await office.must('PATCH', `/associates/${user.id}`, { active: false });
  await reopen();
  await see('Account inactive, contact office');
  expect(storage.text()).not.toContain('Hidden Valley');

  await press('Sign in');
  await signInWith(login);
  await eventually(() => expect(network.sent(/login/).at(-1).status).toBe(403));
  await see('Account inactive, contact office');
});

test('when Android rebuilds the screens of a running app, they stay on the same account', async () => {
  await openSignedIn();
  await see('Lakeview');
  const before = account();
  cleanup();
  await office.addVenture({ name: 'Palm Grove' });
  openApp();
  await see('Palm Grove');
  await storage.idle();
  expect(account() === before).toBe(true);
});
