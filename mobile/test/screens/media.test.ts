import { LIMITS } from '@plot/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { hosts, openSignedIn, press, see } from '../support/app';
import { cacheFile } from '../support/files';
import { network } from '../support/network';
import { account, eventually } from '../support/phone';
import { office, server } from '../support/server';

const PICKERS = {
  brochure: {
    button: 'Choose a PDF',
    limit: LIMITS.pdfBytes,
    gives: (file, size) =>
      getDocumentAsync.mockResolvedValue({ assets: [{ ...file, name: 'సరస్సు.pdf', size }] }),
  },
  gallery: {
    button: 'Choose an image',
    limit: LIMITS.imageBytes,
    gives: (file, fileSize) =>
      launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...file, fileName: 'సరస్సు.png', fileSize }] }),
  },
};

describe.each(Object.entries(PICKERS))('the picker for a %s', (kind, { button, limit, gives }) => {
  test('refuses a file over the limit before sending, and uploads one within it', async () => {
    const venture = await office.addVenture();
    const bytes = await server.sample(kind);
    const file = cacheFile('Picker', 'copy', bytes);
    await openSignedIn(`/office/upload?venture=${venture.id}&kind=${kind}`);
    gives(file, limit + 1);
    await press(button);
    await see(/^That file is too large/);
    await press('Upload');
    await see(/^Not saved/);
    expect(network.sent(/^POST \/media/)).toEqual([]);

    gives(file, bytes.length);
    await press(button);
    await see(/^సరస్సు\./);
    await press('Upload');
    await see('సరస్సు uploaded');
    expect(await office.must('GET', '/media')).toMatchObject([
      { kind, title: 'సరస్సు', ventureId: venture.id },
    ]);
  });
});

test('iOS is asked for a picture that the server can read, and a cancelled picker changes nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await openSignedIn('/office/upload?kind=gallery');
  await press('Choose an image');
  await press('Upload');
  await see('Choose a file');
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe('compatible');
});

describe('the layout', () => {
  // A square drawing in a frame of 400 by 600 lies from y = 100 to y = 500.
  let venture;
  const dots = (status) => screen.getByTestId(`hotspots-${status}`, { includeHiddenElements: true }).props.d;
  async function gesture(name, events) {
    // A detector takes its new handlers a tick after it is drawn.
    await new Promise(setImmediate);
    act(() => fireGestureHandler(getByGestureTestId(name), events));
  }

  beforeEach(async () => {
    venture = await office.addVenture({}, 3);
    const [, { id, updatedAt }] = await office.plots(venture);
    await office.must('PATCH', `/plots/${id}`, { hotspotX: 0.25, hotspotY: 0.5, updatedAt });
    await office.addFile({ kind: 'layout', ventureId: venture.id });
    await openSignedIn(`/venture/${venture.id}/layout`);
    fireEvent(await eventually(() => screen.getByTestId('layout-canvas')), 'layout', {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });
    fireEvent(hosts('ExpoImage')[0], 'load', { source: { width: 2000, height: 2000 } });
    await eventually(() => screen.getByLabelText('Zoom in'));
  });

  test("is fetched with the session, and cached under the account's own key", () => {
    const { source, allowDownscaling } = hosts('ExpoImage')[0].props;
    expect(source.headers.Authorization).toMatch(/^Bearer ./);
    expect(source.cacheKey).toContain(account().owner);
    expect(allowDownscaling).toBe(false);
  });

  test('a hotspot stays on its plot through a pinch, opens its sheet, and turns red when sold', async () => {
    expect(dots('available')).toMatch(/^M100 300m/);
    const focus = { focalX: 150, focalY: 300 };
    await gesture('layout-pinch', [
      { scale: 1, ...focus },
      { scale: 1, ...focus },
      { scale: 2, ...focus },
      { scale: 2, ...focus },
    ]);
    await eventually(() => expect(dots('available')).toMatch(/^M50 300m/));

    await gesture('layout-tap', [{ x: 52, y: 303 }]);
    await see('Plot 2');
    await press('Mark sold');
    await eventually(() => expect(dots('sold')).toMatch(/^M50 300m/));
    await see('Available 1');
  });

  test('a tap places the next plot that has no hotspot', async () => {
    await press('Place');
    await see('Tap where plot 1 is');
    await gesture('layout-tap', [{ x: 300, y: 200 }]);
    await see('Tap where plot 3 is');
    expect((await office.plots(venture))[0]).toMatchObject({ hotspotX: 0.75, hotspotY: 0.25 });
  });
});
