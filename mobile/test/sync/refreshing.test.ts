import { copyAsOf } from '@/lib/sync/venture-list';
import { oldestConfirmation } from '@/lib/vacant-stock';
import { resume } from '@/store/identity';
import { network } from '../support/network';
import { account, copies, eventually, restart, startSignedIn, sync } from '../support/phone';
import { office } from '../support/server';
import { storage } from '../support/storage';

let lakeview, palms;
beforeEach(async () => {
  lakeview = await office.addVenture({}, 6);
  palms = await office.addVenture({ name: 'Palm Grove' }, 6);
});

const sellOne = async (venture) => office.move((await office.plots(venture))[1], 'sold');
const answers = () => network.log.splice(0).map(({ line, status }) => `${line} ${status}`);

test('a refresh with nothing changed is one empty answer, and a sale fetches that venture alone', async () => {
  await startSignedIn();
  await sync();
  await restart();
  answers();
  await sync();
  expect(answers()).toEqual(['GET /ventures 304']);
  await sellOne(palms);
  await sync();
  expect(answers()).toEqual(['GET /ventures 200', `GET /ventures/${palms.id}/plots 200`]);
  expect(copies().get(palms.id).plots).toEqual(await office.plots(palms));
});

test.each([
  ['deleted', startSignedIn, () => office.must('DELETE', `/ventures/${palms.id}?confirmName=Palm%20Grove`)],
  [
    'made private',
    resume,
    () => office.must('PATCH', `/ventures/${palms.id}`, { isPublic: false, updatedAt: palms.updatedAt }),
  ],
])('a venture that is %s leaves the copy, even with its plots on their way', async (_how, start, remove) => {
  await start();
  await sync();
  const { inventory } = account();
  inventory.plots.markUsed(palms.id);
  await sellOne(palms);
  const release = network.hold(/plots$/);
  const syncing = sync();
  await eventually(() => expect(network.sent(/plots$/).filter(({ status }) => status)).toHaveLength(3));

  await remove();
  await inventory.refreshList();
  release();
  await syncing;
  expect([...copies().keys()]).toEqual([lakeview.id]);
  await restart();
  expect(storage.text()).toContain(lakeview.id);
  expect(storage.text()).not.toMatch(new RegExp(`${palms.id}|Palm Grove`));
});

test.each(['', '<html>Sign in to the Wi-Fi</html>'])(
  "a captive portal's answer replaces nothing (%p)",
  async (text) => {
    await startSignedIn();
    await sync();
    const { inventory } = account();
    const before = [inventory.list, copies().get(palms.id)];
    network.answerWith(/./, text);
    expect(await inventory.reload(palms.id)).toBeUndefined();
    expect([inventory.list, copies().get(palms.id)]).toEqual(before);
    expect(inventory.plots.store.getState().failures.get(palms.id).code).toBe('unreachable');
  },
);

describe('"as of"', () => {
  const START = Date.now();
  const setMinute = (minute) => jest.spyOn(Date, 'now').mockReturnValue(START + minute * 60_000);
  const minuteOf = (time) => (time - START) / 60_000;

  function asOf({ id }) {
    const { list } = account().inventory;
    return minuteOf(
      copyAsOf(
        list,
        list.ventures.find((one) => one.id === id),
        copies().get(id),
      ),
    );
  }

  beforeEach(async () => {
    setMinute(0);
    await startSignedIn();
    await sync();
  });

  test('moves with each confirmation, and stays for plots that could not follow the list', async () => {
    setMinute(1);
    await sync();
    expect([asOf(lakeview), asOf(palms)]).toEqual([1, 1]);

    await sellOne(palms);
    const unblock = network.block(/plots$/);
    for (const minute of [2, 3]) {
      setMinute(minute);
      await sync();
    }
    const { list } = account().inventory;
    expect([asOf(lakeview), asOf(palms)]).toEqual([3, 1]);
    expect(minuteOf(oldestConfirmation(list, list.ventures, copies()))).toBe(1);

    unblock();
    await sync();
    expect(asOf(palms)).toBe(3);
  });

  test('is when the question was asked, not when a slow answer came, and a failure leaves it', async () => {
    setMinute(1);
    const release = network.hold(/./);
    const syncing = sync();
    await eventually(() => expect(network.log.at(-1).status).toBe(304));
    setMinute(2);
    release();
    await syncing;
    network.block(/./);
    await sync();
    expect(asOf(palms)).toBe(1);
  });

  test('follows a clock that was put back', async () => {
    setMinute(-30);
    await sync();
    expect(asOf(palms)).toBe(-30);
  });
});
