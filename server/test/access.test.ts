import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { DEMO_EMPLOYEE } from '../src/demo/seed';
import { enforceAccess } from '../src/http/access';
import { sendError } from '../src/http/errors';
import { Client, form, plotIn, sheetOf, VENTURE } from './support/client';
import { pdfOf } from './support/files';
import { DATABASES, startServer } from './support/server';

const PRICE = 7_654_321;
const NOTE = 'An internal note';

async function startWorld(database) {
  const server = await startServer(database);
  const { employee, guest } = server;
  async function furnished(fields) {
    const { venture, sector } = await employee.addVenture(fields);
    const plot = await employee.addPlot(sector, { price: PRICE, notes: NOTE });
    const spare = await employee.must('POST', '/sectors', { ventureId: venture.id, name: 'Spare' });
    const media = await employee.addMedia({ kind: 'brochure', ventureId: venture.id }, pdfOf());
    return { venture, sector, spare, plot, media };
  }
  const [associate, inactive, other] = [
    await employee.invite('associate@example.com'),
    await employee.invite('inactive@example.com'),
    await employee.invite('other@example.com'),
  ];
  await employee.must('PATCH', `/associates/${inactive.user.id}`, { active: false });
  const hidden = await furnished({ name: 'Hidden Valley', isPublic: false });
  const companyWide = await employee.addMedia({ kind: 'flyer' }, pdfOf());
  const callers = {
    guest: { client: guest, password: 'none' },
    stale: { client: new Client(guest.url, 'no-such-token'), password: 'none' },
    inactive,
    associate,
    employee: { client: employee, password: DEMO_EMPLOYEE.password },
  };
  return { ...server, callers, furnished, hidden, companyWide, other };
}

const ROLES = ['guest', 'stale', 'inactive', 'associate', 'employee'];
const open = (ok) => [ok, ok, ok, ok, ok];
const everyone = (ok) => [ok, 401, 403, ok, ok];
const signedIn = (ok) => [401, 401, 403, ok, ok];
const employees = (ok) => [401, 401, 403, 403, ok];

// Each route: the status for each of ROLES, and a valid request on a public venture's things.
const TABLE = {
  'GET /health': [open(200)],
  'GET /openapi.json': [open(200)],
  'POST /auth/login': [
    open(200),
    (w) => ({ body: { email: w.other.user.email, password: w.other.password } }),
  ],
  'GET /me': [signedIn(200)],
  'GET /ventures': [everyone(200)],
  'POST /ventures': [employees(201), () => ({ body: VENTURE })],
  'GET /ventures/:id': [everyone(200), (w) => ({ id: w.venture.id })],
  'PATCH /ventures/:id': [
    employees(200),
    (w) => ({ id: w.venture.id, body: { ...w.venture, name: 'Renamed' } }),
  ],
  'DELETE /ventures/:id': [employees(204), (w) => ({ id: `${w.venture.id}?confirmName=Lakeview` })],
  'GET /ventures/:id/plots': [everyone(200), (w) => ({ id: w.venture.id })],
  'POST /ventures/:id/plots/import': [
    employees(200),
    (w) => ({ id: w.venture.id, body: { text: sheetOf(2, 5) } }),
  ],
  'POST /sectors': [employees(201), (w) => ({ body: { ventureId: w.venture.id, name: 'B' } })],
  'PATCH /sectors/:id': [employees(200), (w) => ({ id: w.sector.id, body: { ...w.sector, name: 'C' } })],
  'DELETE /sectors/:id': [employees(204), (w) => ({ id: w.spare.id })],
  'POST /plots': [employees(201), (w) => ({ body: plotIn(w.sector, { plotNumber: '2' }) })],
  'PATCH /plots/:id': [employees(200), (w) => ({ id: w.plot.id, body: { ...w.plot, areaSqYd: 300 } })],
  'POST /plots/:id/status': [employees(200), (w) => ({ id: w.plot.id, body: { ...w.plot, status: 'sold' } })],
  'DELETE /plots/:id': [employees(204), (w) => ({ id: w.plot.id })],
  'GET /media': [everyone(200)],
  'POST /media': [employees(201), () => ({ body: form({ kind: 'flyer' }, pdfOf()) })],
  'PATCH /media/:id': [employees(200), (w) => ({ id: w.media.id, body: { title: 'Renamed' } })],
  'DELETE /media/:id': [employees(204), (w) => ({ id: w.media.id })],
  'POST /media/:id/link': [everyone(200), (w) => ({ id: w.media.id })],
  'GET /media/:id/file': [everyone(200), (w) => ({ id: w.media.id })],
  'GET /media/:id/view': [everyone(200), (w) => ({ id: w.media.id })],
  'GET /company-pages/:key': [everyone(200), () => ({ id: 'about' })],
  'PUT /company-pages/:key': [employees(200), () => ({ id: 'about', body: { body: 'Hello' } })],
  'GET /associates': [employees(200)],
  'POST /associates': [employees(201), () => ({ body: { email: 'new@example.com', displayName: 'New' } })],
  'PATCH /associates/:id': [employees(200), (w) => ({ id: w.other.user.id, body: { active: true } })],
  'POST /associates/:id/password': [employees(200), (w) => ({ id: w.other.user.id })],
  'POST /share-events': [signedIn(201), (w) => ({ body: { ventureId: w.venture.id, channel: 'text' } })],
  'GET /share-events': [employees(200)],
  'POST /auth/password': [
    signedIn(204),
    (w) => ({ body: { currentPassword: w.password, newPassword: 'a new one' } }),
  ],
  'POST /auth/logout': [[401, 401, 204, 204, 204]],
};

// Files that hold no data, and CORS preflights.
const NOT_THE_API = ['OPTIONS *', 'GET /viewer/*', 'GET /viewer/pdfjs/*'];

describe.each(DATABASES)('on %s', (database) => {
  test('the table lists every route', async () => {
    const { routes } = await startServer(database);
    const served = new Set(routes.map((route) => route.replace(/^HEAD /, 'GET ')));
    expect([...served].sort()).toEqual([...Object.keys(TABLE), ...NOT_THE_API].sort());
  });

  test('each role gets what the table says, and nothing that must be absent', async () => {
    const world = await startWorld(database);
    const { hidden, user, companyWide, store } = world;
    const never = ['passwordHash', 'tokenHash', '$argon2', 'numberKey'];
    const internal = [
      ...['"price"', '"notes"', '"updatedBy', '"createdBy"', '"userId"', '"associateCode"', '@example.com'],
      ...[String(PRICE), NOTE, user.id, user.displayName, 'Hidden Valley'],
      ...[hidden.venture.id, hidden.plot.id, hidden.media.id, companyWide.id],
    ];
    const listVersion = () => store.db.read.selectFrom('ventureList').select('version').execute();

    for (const [route, [statuses, request]] of Object.entries(TABLE)) {
      const things = await world.furnished({});
      const [method, pattern] = route.split(' ');
      for (const [at, role] of ROLES.entries()) {
        const { client, password } = world.callers[role];
        const { id, body } = request?.({ ...world, ...things, password }) ?? {};
        const before = await listVersion();
        const answer = await client.call(method, pattern.replace(/:\w+/, id), body);
        const what = `${route} as ${role}`;

        expect(answer.status, what).toBe(statuses[at]);
        if (answer.status >= 400) expect(await listVersion(), what).toEqual(before);
        const isOutsider = !['associate', 'employee'].includes(role) && !/login|openapi/.test(route);
        const absent = isOutsider ? [...never, ...internal] : never;
        expect(
          absent.filter((text) => answer.text.includes(text)),
          what,
        ).toEqual([]);
        if (!route.endsWith('/file')) expect(answer.headers.get('cache-control'), what).toBe('no-store');
      }
    }
  });

  test('to a guest, what is private looks the same as what never existed', async () => {
    const { guest, callers, hidden, companyWide } = await startWorld(database);
    const requests = [
      ...['/ventures/ID', '/ventures/ID/plots', '/media?ventureId=ID'].map((path) => [
        'GET',
        path,
        hidden.venture.id,
      ]),
      ...[hidden.media.id, companyWide.id].flatMap((id) => [
        ['GET', '/media/ID/file', id],
        ['GET', '/media/ID/view', id],
        ['POST', '/media/ID/link', id],
      ]),
    ];
    for (const [method, path, id] of requests) {
      expect((await callers.associate.client.call(method, path.replace('ID', id))).status, path).toBe(200);
      const missing = await guest.call(method, path.replace('ID', 'nothingHere0'));
      expect(await guest.call(method, path.replace('ID', id)), path).toMatchObject({
        status: 404,
        text: missing.text,
      });
    }
  });

  test('associates see prices and notes', async () => {
    const { callers, hidden } = await startWorld(database);
    const { body } = await callers.associate.client.get(`/ventures/${hidden.venture.id}/plots`);
    expect(body.plots).toMatchObject([{ price: PRICE, notes: NOTE, updatedByName: 'Demo Employee' }]);
  });
});

test('a route that grants nothing is closed to everyone', async () => {
  const { store, employee } = await startServer();
  const app = Fastify().setErrorHandler(sendError);
  enforceAccess(app, store.db);
  const url = await app.get('/forgotten', async () => 'secret').listen({ port: 0, host: '127.0.0.1' });
  const answers = await Promise.all(
    [undefined, employee.token].map((token) => new Client(url, token).get('/forgotten')),
  );
  await app.close();
  expect(answers.map(({ status }) => status)).toEqual([401, 403]);
});
