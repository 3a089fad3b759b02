import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import { hosts, openApp, openSignedIn, press, see } from '../support/app';
import { network } from '../support/network';
import { eventually } from '../support/phone';
import { office, server } from '../support/server';

const DIRECTIONS = 'https://www.google.com/maps/dir/?api=1&destination=17.07%2C78.2';
const opened = () => Linking.openURL.mock.calls.map(([url]) => url);

let venture;
beforeEach(async () => {
  venture = await office.addVenture({}, 3);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

describe('the map', () => {
  test('without a key there is no map view, and the card still gives directions', async () => {
    openApp(`/venture/${venture.id}`);
    await press('Directions in Google Maps');
    expect(hosts('MapView')).toEqual([]);
    expect(opened()).toEqual([DIRECTIONS]);
  });

  test("with a key, Google's map marks the site", async () => {
    jest.replaceProperty(Constants.expoConfig, 'extra', { hasMapsKey: true });
    openApp(`/venture/${venture.id}`);
    await see('Directions in Google Maps');
    const site = { latitude: 17.07, longitude: 78.2 };
    expect(hosts('MapView')[0].props).toMatchObject({ provider: 'google', region: site });
    expect(hosts('Marker')[0].props.coordinate).toEqual(site);
  });

  test('Navigate opens directions, and says so when nothing can', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    openApp(`/venture/${venture.id}`);
    await press('Navigate');
    await see('No app on this device can open that.');
    expect(opened()).toEqual([DIRECTIONS]);
  });
});

test("Contact Us calls, and mails with the code from the visitor's link", async () => {
  const contact = { body: 'Open daily', phone: '+91 40 0000-0000', email: 'office@example.com' };
  await office.must('PUT', '/company-pages/contact', contact);
  openApp(`/venture/${venture.id}?ref=K7Q2MX`);
  await press('Contact Us');
  await press('Call the office');
  await press('E-mail the office');
  const [call, mail] = opened();
  expect(call).toBe('tel:+914000000000');
  expect(decodeURIComponent(mail)).toMatch(/^mailto:office@example.com\?subject=.*Lakeview \(Ref: K7Q2MX\)/);
});

test('About Us runs no script, and hands its links to the browser', async () => {
  await office.must('PUT', '/company-pages/about', { body: '**Since 1998** <script>alert(1)</script>' });
  await openSignedIn();
  await press('Menu');
  await press('About Us');
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = await eventually(
    () => hosts('WebView')[0].props,
  );
  expect(javaScriptEnabled).toBe(false);
  expect(source.html).toContain('<strong>Since 1998</strong>');
  expect(source.html).not.toContain('<script');
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://group.example/' })).toBe(false);
  expect(opened()).toEqual(['https://group.example/']);
});

test.each([
  ['Brochure', () => office.addFile({ kind: 'brochure', title: 'Phase one', ventureId: venture.id })],
  [
    'Videos',
    () =>
      office.addMedia({ kind: 'video', title: 'Phase one', ventureId: venture.id, videoId: 'aaaaaaaaaaa' }),
  ],
])('%s of a private venture: the in-app browser gets a link that needs no header', async (button, add) => {
  venture = await office.addVenture({ name: 'Hidden Valley', isPublic: false });
  await add();
  openBrowserAsync.mockReset();
  await openSignedIn(`/venture/${venture.id}`);
  await press(button);
  await press('Phase one');
  const link = await eventually(() => new URL(openBrowserAsync.mock.lastCall[0]));
  expect(link.origin).toBe(process.env.EXPO_PUBLIC_API_URL);
  expect(link.href).not.toContain(network.log.at(-1).headers.authorization.replace('Bearer ', ''));
  expect(await server.statusForGuest(link.pathname + link.search)).toBe(200);
});

describe('Share', () => {
  test("an associate's text carries their code, and only a share that was made is recorded", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await openSignedIn(`/venture/${venture.id}`, (await office.addAssociate()).login);
    await press('Share');
    await see('Share');
    share.mockResolvedValue({ action: Share.sharedAction });
    await press('Share');
    expect(share.mock.calls.map(([{ message }]) => message.split('\n').slice(-2))).toEqual(
      Array(2).fill([`https://plots.example/venture/${venture.id}?ref=K7Q2MX`, 'Ref: K7Q2MX']),
    );
    await eventually(async () =>
      expect(await office.shares()).toMatchObject([{ channel: 'text', associateCode: 'K7Q2MX' }]),
    );
  });

  test('a share made offline is recorded when the network is back', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await openSignedIn(`/venture/${venture.id}`);
    await see('Share');
    network.setConnected(false);
    await press('Share');
    await see(/^You're offline/);
    expect([share.mock.calls.length, await office.shares()]).toEqual([1, []]);
    network.setConnected(true);
    await eventually(async () => expect(await office.shares()).toHaveLength(1));
  });
});
