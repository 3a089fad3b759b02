import { resume, signOut, useIdentity } from '@/store/identity';
// AsyncStorage as release 0.1.0 left it, with made-up data. Never write it anew: later releases must open it.
import stored from '../fixtures/stored-by-0.1.0.json';
import { network } from '../support/network';
import { account, copies, sync } from '../support/phone';
import { keychain, storage, STORES } from '../support/storage';

test("what release 0.1.0 stored opens offline: the session, the stock, a waiting share and the guest's view", async () => {
  storage.reset(STORES.Android, stored);
  keychain.set('session-token', 'made-up');
  network.setConnected(false);
  await resume();
  await sync();

  expect(useIdentity.getState().visitor.user).toMatchObject({ role: 'associate', associateCode: 'K7Q2MX' });
  const { ventures } = account().inventory.list;
  expect(ventures).toMatchObject([
    { name: 'Hidden Valley', isPublic: false, totalPlots: 0 },
    { name: 'సరస్సు Lakeview', availablePlots: 1, blockedPlots: 1, soldPlots: 1, sectorCount: 2 },
  ]);
  const { id, version } = ventures[1];
  const [a, b] = copies()
    .get(id)
    .sectors.map((sector) => sector.id);
  expect(copies().get(id)).toMatchObject({
    version,
    plots: [
      {
        plotNumber: '2',
        sectorId: a,
        facing: 'NE',
        areaSqYd: 183.33,
        status: 'available',
        price: 2_424_000,
        notes: 'Corner plot',
        hotspotX: 0.1234,
        hotspotY: 1,
      },
      { plotNumber: '10', sectorId: a, facing: 'W', status: 'blocked', price: null, hotspotX: null },
      { plotNumber: '10A', sectorId: b, facing: 'S', status: 'sold', updatedByName: 'Demo Employee' },
    ],
  });

  await account().outbox.flush();
  expect(JSON.parse(network.sent(/share-events/)[0].data)).toMatchObject({ ventureId: id, channel: 'pdf' });

  await signOut();
  await sync();
  expect(
    copies()
      .get(id)
      .plots.map(({ status, price }) => [status, price]),
  ).toEqual([
    ['available', undefined],
    ['blocked', undefined],
    ['sold', undefined],
  ]);
});
