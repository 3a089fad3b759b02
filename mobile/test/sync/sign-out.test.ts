import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { writeVisitor } from '@/lib/storage/visitor';
import { resume, signIn, signOut, useIdentity } from '@/store/identity';
import { cacheFile, filesIn } from '../support/files';
import { network } from '../support/network';
import {
  account,
  copies,
  eventually,
  kill,
  listStored,
  restart,
  startSignedIn,
  sync,
} from '../support/phone';
import { office, server } from '../support/server';
import { keychain, storage } from '../support/storage';

const SECRETS = /1800001|Hidden Valley|employee@example.com|Demo Employee/;

let hidden;
beforeEach(async () => {
  await office.addVenture({}, 6);
  hidden = await office.addVenture({ name: 'Hidden Valley', isPublic: false }, 6);
  await startSignedIn();
  await sync();
  await listStored();
  for (const folder of ['Print', 'DocumentPicker', 'ImagePicker']) cacheFile(folder, 'prices', '1800001');
  Image.clearDiskCache.mockClear();
});

function memoryOf({ queries, inventory }) {
  const cached = queries
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.data);
  return JSON.stringify([cached, [...inventory.plots.store.getState().copies]]);
}

function expectNoTrace() {
  expect(storage.text()).not.toMatch(SECRETS);
  expect(storage.text()).not.toContain(hidden.id);
  expect(memoryOf(account())).not.toMatch(SECRETS);
  expect([keychain.size, filesIn(Paths.cache).length]).toEqual([0, 0]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
}

test('signing out leaves no price, file or private venture, even with answers on their way', async () => {
  const old = account();
  for (const text of [storage.text(), memoryOf(old)]) expect(text).toMatch(/1800001/);
  await office.move((await office.plots(hidden))[2], 'sold');
  network.log.length = 0;
  const release = network.hold(/ventures|plots/);
  const late = Promise.allSettled([
    old.inventory.reload(hidden.id),
    old.writes.editPlot(copies().get(hidden.id).plots[1], {
      notes: 'Late',
      updatedAt: copies().get(hidden.id).plots[1].updatedAt,
    }),
  ]);
  await eventually(() => expect(network.log.map(({ status }) => status)).toEqual([200, 200, 200]));

  await signOut();
  release();
  await late;
  await sync();
  // The guest's list is stored after any save of the employee's that was still waiting its turn.
  await listStored();
  expect(copies().size).toBe(1);
  expect(memoryOf(old)).not.toMatch(SECRETS);
  expectNoTrace();
});

test('signing out works offline', async () => {
  network.setConnected(false);
  await signOut();
  expectNoTrace();
});

test('a session that the server ends leaves as little', async () => {
  await server.flip({ unauthenticated: true });
  await account().inventory.reload(hidden.id);
  await eventually(() => expect(useIdentity.getState().notice).toMatch(/session has ended/));
  expectNoTrace();
});

test('a sign-out that was cut short is finished at the next start', async () => {
  await writeVisitor(null);
  await kill();
  await resume();
  expectNoTrace();
});

test('an ordinary start wipes nothing, and no network is no reason to sign out', async () => {
  network.setConnected(false);
  await restart();
  await sync();
  expect([copies().size, keychain.size]).toEqual([2, 1]);
  expect(Image.clearDiskCache).not.toHaveBeenCalled();
});

test("the next user starts with nothing of the last one's, not even a tag", async () => {
  await signOut();
  await signIn((await office.addAssociate()).login);
  expect([account().inventory.list, copies().size]).toEqual([undefined, 0]);
  network.log.length = 0;
  await sync();
  expect(network.sent(/ventures/).map(({ headers }) => headers['if-none-match'])).toEqual(
    Array(3).fill(undefined),
  );
});
