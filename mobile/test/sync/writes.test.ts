import { MOVES } from '@plot/domain';
import { onlineManager } from '@tanstack/react-query';
import { TIMING } from '@/constants/timing';
import { signIn, signOut } from '@/store/identity';
import { network } from '../support/network';
import { account, copies, eventually, restart, startSignedIn, sync } from '../support/phone';
import { office, server } from '../support/server';

const [BLOCK, SELL] = MOVES.available;

let venture, plot;
beforeEach(async () => {
  venture = await office.addVenture({}, 6);
  await startSignedIn();
  await sync();
  plot = copies().get(venture.id).plots[1];
});

const sell = () => account().writes.movePlot(plot, SELL);
const statusHere = () => copies().get(venture.id).plots[1].status;
const statusThere = async () => (await office.plots(venture))[1].status;
const available = () => account().inventory.list.ventures[0].availablePlots;

describe('a move whose answer is lost', () => {
  test('succeeds when this user made it', async () => {
    network.loseAnswers(/^POST/);
    await sell();
    expect([statusHere(), available()]).toEqual(['sold', 3]);
  });

  test('succeeds after a time-out too', async () => {
    network.hold(/^POST/);
    const timers = jest.spyOn(global, 'setTimeout');
    const selling = sell();
    await eventually(() => expect(network.sent(/status$/)[0].status).toBe(200));
    timers.mock.calls.findLast(([, delay]) => delay === TIMING.timeoutMs)[0]();
    await selling;
    expect(statusHere()).toBe('sold');
  });

  test('is a conflict when someone else sold the plot', async () => {
    await server.moveAsColleague(plot, 'sold');
    network.loseAnswers(/^POST/);
    await expect(sell()).rejects.toMatchObject({ code: 'conflict' });
    expect(statusHere()).toBe('sold');
  });

  test('may be tried again when it never arrived', async () => {
    const unblock = network.block(/^POST/);
    await expect(sell()).rejects.toThrow('the plot has not changed');
    unblock();
    await sell();
    expect(await statusThere()).toBe('sold');
  });

  test('stays unconfirmed until the server can be asked', async () => {
    const restore = network.loseAnswers(/./);
    await expect(sell()).rejects.toMatchObject({ code: 'unconfirmed' });
    restore();
    await account().writes.checkMove(plot, SELL);
    expect([statusHere(), network.sent(/status$/).length]).toEqual(['sold', 1]);
  });
});

test('answers from before a sale cannot bring the plot back, and a sale by another shows too', async () => {
  await office.move((await office.plots(venture))[2], 'sold');
  network.log.length = 0;
  const release = network.hold(/^GET/);
  const reloading = account().inventory.reload(venture.id);
  await eventually(() => expect(network.log.map(({ status }) => status)).toEqual([200, 200]));
  await sell();
  const seen = new Set();
  const stop = account().inventory.plots.store.subscribe(() => seen.add(statusHere()));
  release();
  await reloading;
  await eventually(async () => expect(copies().get(venture.id).plots).toEqual(await office.plots(venture)));
  await eventually(() => expect(available()).toBe(2));
  stop();
  expect([...seen]).toEqual(['sold']);
});

test('a move on plots that are behind the list never raises the count on the card', async () => {
  const plots = await office.plots(venture);
  for (const at of [2, 4]) await office.move(plots[at], 'sold');
  await account().inventory.refreshList();
  network.block(/^GET/);
  await account().writes.movePlot(plot, BLOCK);
  expect(available()).toBeLessThanOrEqual(2);
});

test('a sale outlasts a restart even when the signal went right after it', async () => {
  network.block(/^GET/);
  await sell();
  await restart();
  await sync();
  expect([statusHere(), available()]).toEqual(['sold', 3]);
});

test('offline writes are refused before sending, and never replay', async () => {
  const { writes } = account();
  network.log.length = 0;
  onlineManager.setOnline(false);
  for (const write of [
    sell,
    () => writes.deletePlot(plot),
    () => writes.paste(venture.id, { text: 'No,Facing,Area\n99,E,200' }),
  ])
    await expect(write()).rejects.toThrow("You're offline");
  onlineManager.setOnline(true);
  await restart();
  await sync();
  expect(network.sent(/^(?!GET)/)).toEqual([]);
  expect([statusHere(), await statusThere()]).toEqual(['available', 'available']);
});

describe('a ShareEvent', () => {
  const share = (...ids) => account().outbox.record(ids, 'pdf', null);

  test('waits through restarts, and is stored once although an answer was lost', async () => {
    onlineManager.setOnline(false);
    await share(venture.id);
    onlineManager.setOnline(true);
    const restore = network.loseAnswers(/share-events/);
    await (await restart()).outbox.flush();
    restore();
    await (await restart()).outbox.flush();
    await (await restart()).outbox.flush();
    expect(network.sent(/share-events/)).toHaveLength(2);
    expect(await office.shares()).toMatchObject([{ ventureId: venture.id, channel: 'pdf' }]);
  });

  test('for a venture that has gone does not hold up the others', async () => {
    await share('deleted', venture.id);
    expect(await office.shares()).toMatchObject([{ ventureId: venture.id }]);
  });

  test('is sent only by the user who made it', async () => {
    const { owner } = account();
    const unblock = network.block(/share-events/);
    await share(venture.id);
    unblock();
    for (const [login, stored] of [
      [(await office.addAssociate()).login, []],
      [server.login, [{ userId: owner }]],
    ]) {
      await signOut();
      await signIn(login);
      await account().outbox.flush();
      expect(await office.shares()).toMatchObject(stored);
    }
  });
});
