import { REFUSALS } from '@plot/domain';
import { describe, expect, test, vi } from 'vitest';
import { DEMO_EMPLOYEE } from '../src/demo/seed';
import { DAY, MINUTE } from '../src/time';
import { DATABASES, freezeClock, startServer } from './support/server';

const WRONG = { email: DEMO_EMPLOYEE.email, password: 'a wrong password' };

describe.each(DATABASES)('sessions on %s', (database) => {
  test('signing in ignores the case of the e-mail, and stores neither password nor token', async () => {
    const { guest, store } = await startServer(database);
    const { body } = await guest.post('/auth/login', { ...DEMO_EMPLOYEE, email: ' Employee@Example.com ' });
    expect(body.user).toMatchObject({ role: 'employee', active: true, associateCode: null });
    const stored = JSON.stringify(
      await store.db.read.selectFrom(['users', 'sessions']).selectAll().execute(),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [body.token, DEMO_EMPLOYEE.password]) expect(stored).not.toContain(secret);
  });

  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const { guest } = await startServer(database);
    const wrong = await guest.post('/auth/login', WRONG);
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect((await guest.post('/auth/login', { ...WRONG, email: 'nobody@example.com' })).text).toBe(
      wrong.text,
    );
  });

  test('signing out ends that session only', async () => {
    const { guest, employee } = await startServer(database);
    const other = await guest.signIn(DEMO_EMPLOYEE);
    await other.must('POST', '/auth/logout');
    expect([(await other.get('/ventures')).status, (await employee.get('/me')).status]).toEqual([401, 200]);
  });

  test('a session ends after 30 days unused, and use renews it', async () => {
    const wait = freezeClock();
    const { guest, employee, store } = await startServer(database);
    const unused = await guest.signIn(DEMO_EMPLOYEE);
    wait(29 * DAY);
    await employee.must('GET', '/me');
    const renewed = store.db.read
      .selectFrom('sessions')
      .selectAll()
      .where('lastUsedAt', '>=', new Date().toISOString());
    await vi.waitUntil(() => renewed.executeTakeFirst(), { timeout: 30_000 });
    wait(2 * DAY);
    expect([(await employee.get('/me')).status, (await unused.get('/me')).status]).toEqual([200, 401]);
  });

  test('a new password needs the current one, and ends the other sessions', async () => {
    const { guest, employee } = await startServer(database);
    const other = await guest.signIn(DEMO_EMPLOYEE);
    const change = (currentPassword) =>
      employee.post('/auth/password', { currentPassword, newPassword: 'a better one' });
    expect(await change('not it')).toMatchObject({ status: 422, body: { field: 'currentPassword' } });
    expect((await change(DEMO_EMPLOYEE.password)).status).toBe(204);
    expect([(await employee.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
    expect((await guest.post('/auth/login', DEMO_EMPLOYEE)).status).toBe(401);
    expect((await guest.post('/auth/login', { ...DEMO_EMPLOYEE, password: 'a better one' })).status).toBe(
      200,
    );
  });
});

describe.each(DATABASES)('associates on %s', (database) => {
  test('an invitation gives a code without look-alikes, and an e-mail is used once', async () => {
    const { employee } = await startServer(database);
    const { user } = await employee.invite('a@example.com');
    expect(user.associateCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect((await employee.get('/associates')).body).toEqual([user]);
    const again = await employee.post('/associates', { email: 'A@example.com', displayName: 'Again' });
    expect(again).toMatchObject({ status: 422, body: { field: 'email' } });
  });

  test('deactivation says why, and reactivation needs a new sign-in', async () => {
    const { employee, guest } = await startServer(database);
    const { user, password, client } = await employee.invite('a@example.com');
    const setActive = (active) => employee.must('PATCH', `/associates/${user.id}`, { active });
    await setActive(true);
    expect((await client.get('/me')).status).toBe(200);

    await setActive(false);
    const inactive = { status: 403, body: { code: 'account_inactive', message: REFUSALS.accountInactive } };
    expect(await client.get('/me')).toMatchObject(inactive);
    expect(await guest.post('/auth/login', { email: user.email, password })).toMatchObject(inactive);
    expect((await guest.post('/auth/login', { ...WRONG, email: user.email })).status).toBe(401);

    await setActive(true);
    expect((await client.get('/me')).status).toBe(401);
    expect((await guest.post('/auth/login', { email: user.email, password })).status).toBe(200);
  });

  test('an issued password signs the associate out, and lifts a lock-out', async () => {
    const { employee, guest } = await startServer(database);
    const { user, client } = await employee.invite('a@example.com');
    for (let tries = 0; tries < 10; tries += 1)
      await guest.post('/auth/login', { ...WRONG, email: user.email });
    const { password } = await employee.must('POST', `/associates/${user.id}/password`);
    expect((await client.get('/me')).status).toBe(401);
    expect((await guest.post('/auth/login', { email: user.email, password })).status).toBe(200);
  });

  test("an employee's account cannot be changed as an associate's", async () => {
    const { employee, user } = await startServer(database);
    expect((await employee.patch(`/associates/${user.id}`, { active: false })).status).toBe(404);
    expect((await employee.post(`/associates/${user.id}/password`)).status).toBe(404);
  });
});

describe.each(DATABASES)('wrong passwords on %s', (database) => {
  const statusesOf = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, (_, at) => call(at)))).map(({ status }) => status);
  const signInFrom = (guest, address, body) =>
    guest.call('POST', '/auth/login', body, { 'x-forwarded-for': address });

  test('ten shut that account for 15 minutes, even when sent at once', async () => {
    const wait = freezeClock();
    const { guest, employee } = await startServer(database);
    const statuses = await statusesOf(30, (at) => signInFrom(guest, `192.0.2.${at}`, WRONG));
    // Two passwords are checked at a time, so one more can slip in beside the tenth.
    expect([10, 11]).toContain(statuses.filter((status) => status === 401).length);
    expect(await guest.post('/auth/login', DEMO_EMPLOYEE)).toMatchObject({
      status: 429,
      body: { code: 'too_many_attempts' },
    });
    await employee.invite('colleague@example.com');
    wait(16 * MINUTE);
    expect((await guest.post('/auth/login', DEMO_EMPLOYEE)).status).toBe(200);
  });

  test('right passwords are never counted', async () => {
    const { guest } = await startServer(database);
    expect(await statusesOf(25, () => guest.post('/auth/login', DEMO_EMPLOYEE))).toEqual(Array(25).fill(200));
  });

  test('they count when changing a password too', async () => {
    const { employee } = await startServer(database);
    const change = () =>
      employee.post('/auth/password', { currentPassword: 'not it', newPassword: 'a better one' });
    expect(await statusesOf(10, change)).toEqual(Array(10).fill(422));
    expect((await change()).status).toBe(429);
  });

  test("behind a trusted proxy, a stranger's guesses don't lock the user out", async () => {
    const { guest } = await startServer(database, { trustProxy: ['127.0.0.1'] });
    await statusesOf(10, () => signInFrom(guest, '192.0.2.1', WRONG));
    expect((await signInFrom(guest, '192.0.2.1', DEMO_EMPLOYEE)).status).toBe(429);
    expect((await signInFrom(guest, '192.0.2.2', DEMO_EMPLOYEE)).status).toBe(200);
  });

  test('a hundred shut one address out of every account, or one account to every address', async () => {
    const { guest } = await startServer(database, { trustProxy: ['127.0.0.1'] });
    await statusesOf(100, (at) =>
      signInFrom(guest, '198.51.100.1', { ...WRONG, email: `${at}@example.com` }),
    );
    expect((await signInFrom(guest, '198.51.100.1', DEMO_EMPLOYEE)).status).toBe(429);
    await statusesOf(100, (at) => signInFrom(guest, `192.0.2.${at}`, WRONG));
    expect((await signInFrom(guest, '198.51.100.2', DEMO_EMPLOYEE)).status).toBe(429);
  });
});
