import { missingVentures } from '@/lib/vacant-stock';
import { sheetOf } from '../../../server/test/support/client';
import { network } from '../support/network';
import { account, copies, restart, startSignedIn, sync } from '../support/phone';
import { office } from '../support/server';
import { storage, STORES } from '../support/storage';

const WEEK_MS = 7 * 24 * 3_600_000;
const LIST = sheetOf(500)
  .split('\n')
  .map((line, at) => `${line}\t${at === 0 ? 'Remarks' : 'Beside the park, on the 40 ft road'}`)
  .join('\n');

async function addVentures(count) {
  const ids = [];
  for (let at = 0; at < count; at += 1)
    ids.push((await office.addVenture({ name: `Venture ${at}` }, LIST)).id);
  return ids;
}

async function restartOffline() {
  network.setConnected(false);
  await restart();
  await sync();
}

test.each(Object.keys(STORES))(
  'the usual size fits whole in %s, and opens offline a week later',
  async (name) => {
    storage.reset(STORES[name]);
    await addVentures(20);
    await startSignedIn();
    await sync();
    const before = JSON.stringify([...copies()].sort());
    const { list } = account().inventory;

    const { now } = Date;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + WEEK_MS);
    await restartOffline();
    expect([...copies().values()].flatMap(({ plots }) => plots).length).toBe(10_000);
    expect(JSON.parse(JSON.stringify([...copies()].sort()))).toEqual(JSON.parse(before));
    expect(account().inventory.list).toEqual(list);
  },
);

test('at ten times that, the ventures last used are kept, and the rest are named as missing', async () => {
  const ids = await addVentures(200);
  for (const store of Object.values(STORES)) {
    storage.reset(store);
    network.setConnected(true);
    await startSignedIn();
    await sync();
    expect(copies().size).toBe(200);

    const isStored = (id) => Object.keys(storage.contents()).some((key) => key.endsWith(id));
    const leftOut = ids.filter((id) => !isStored(id)).slice(0, 5);
    const before = ids.filter(isStored);
    for (const id of leftOut) account().inventory.plots.markUsed(id);
    await storage.idle();
    // One that made room for those is used next.
    const evicted = before.find((id) => !isStored(id));
    account().inventory.plots.markUsed(evicted);
    await storage.idle();

    await restartOffline();
    expect([...leftOut, evicted].filter((id) => copies().get(id)?.plots.length !== 500)).toEqual([]);
    expect(storage.size()).toBeGreaterThan(store.total * 0.9);
    const missing = missingVentures(account().inventory.list.ventures, copies());
    expect(missing.map(({ id }) => id).sort()).toEqual(ids.filter((id) => !copies().has(id)).sort());
    expect(missing.length).toBeGreaterThan(0);
  }
});
