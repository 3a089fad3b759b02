import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import palette from '@/constants/palette.json';
import { TIMING } from '@/constants/timing';
import { comeBack, drawn, gone, openSignedIn, press, pressBack, reopen, see, type } from '../support/app';
import { network } from '../support/network';
import { eventually } from '../support/phone';
import { office } from '../support/server';

const SIX_PLOTS = '4 sectors · 4 available / 6 total';
const AFTER_A_SALE = '4 sectors · 3 available / 6 total';

async function sellOne(venture) {
  await office.move((await office.plots(venture))[1], 'sold');
}

test('an employee adds the first venture, pastes its plots, and sees true counts', async () => {
  await openSignedIn();
  await see('No ventures yet');
  await press('Add venture');
  await type('Name', 'సరస్సు Lakeview 🌳');
  await type('Location', 'Shadnagar');
  await type('Latitude', '17.0712, 78.2049');
  await press('Public');
  await press('Save');

  await press('Paste plots');
  await type(
    'Plot list',
    'Plot No,Sector,Facing,Area,Status\n1,A,East,200,Available\n2,A,West,202,Sold\n3,B,North,150,Available',
  );
  await press('Preview');
  await press('Add 3 plots');
  await see('3 plots added');
  await press('Back');
  await see('2 sectors · 2 available / 3 total');
  expect(screen).toHavePathname('/');
  expect(await office.must('GET', '/ventures')).toMatchObject([
    { name: 'సరస్సు Lakeview 🌳', latitude: 17.0712, longitude: 78.2049, isPublic: true, soldPlots: 1 },
  ]);
});

test('each card has its counts and one spoken sentence, and a search narrows the totals too', async () => {
  await office.addVenture({}, 6);
  await office.addVenture({ name: 'Évora Hills', locationText: 'Yadagirigutta', isPublic: false }, 30);
  await openSignedIn();
  await see(SIX_PLOTS);
  expect(
    screen.getByLabelText(
      'Lakeview, in Shadnagar, has 4 of 6 plots available in 4 sectors, with 0 blocked and 2 sold.',
    ),
  ).toBeVisible();
  expect(drawn('Private').length).toBe(1);
  await see('24');
  await see('36');

  network.setConnected(false);
  await type('Search by name or location', '  EVORA yada');
  await gone('Lakeview');
  await gone('36');
  await see('Évora Hills');
  await type('Search by name or location', 'nowhere');
  await see('No ventures match');
  await press('Show all ventures');
  await see('Lakeview');
});

test('pulling down, coming back to the app and the regular refresh each show a move made elsewhere', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  const venture = await office.addVenture({}, 6);
  await openSignedIn();
  await see(SIX_PLOTS);
  await sellOne(venture);
  fireEvent(screen.getByTestId('venture-list'), 'refresh');
  await see(AFTER_A_SALE);
  await office.move((await office.plots(venture))[2], 'blocked');
  comeBack();
  await see('2 available · 1 blocked · 3 sold');
  await office.move((await office.plots(venture))[4], 'sold');
  intervals.mock.calls.findLast(([, every]) => every === TIMING.refreshMs)[0]();
  await see('1 available · 1 blocked · 4 sold');
});

test('a restart shows the stored list before the network answers', async () => {
  const venture = await office.addVenture({}, 6);
  await openSignedIn();
  await see(SIX_PLOTS);
  await sellOne(venture);
  const release = network.hold(/./);
  await reopen();
  await see(SIX_PLOTS);
  release();
  await see(AFTER_A_SALE);
});

test('a failed refresh keeps the list, through a restart too, and says how old it is', async () => {
  await office.addVenture({}, 6);
  await openSignedIn();
  await see(SIX_PLOTS);
  const unblock = network.block(/./);
  await press('Refresh');
  await see(/^Can't reach the server. Showing ventures as of/);
  await reopen();
  await see(/^Can't reach the server. Showing ventures as of/);
  await see(SIX_PLOTS);
  unblock();
  await press('Retry');
  await gone(/^Can't reach the server/);
});

test('an offline save is refused, and the back button asks before losing what was typed', async () => {
  const venture = await office.addVenture();
  await openSignedIn(`/venture/${venture.id}`);
  await press('Edit');
  await type('Name', 'Lakeview Gardens');
  network.setConnected(false);
  await press('Save');
  await see("You're offline");
  expect(network.sent(/^PATCH/)).toEqual([]);

  pressBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview Gardens');
  pressBack();
  await press('Discard');
  await eventually(() => expect(screen).toHavePathname(`/venture/${venture.id}`));
});

test('a venture is deleted once its name is typed into the sheet', async () => {
  await office.addVenture({}, 6);
  await openSignedIn();
  await press(/^Lakeview, in/);
  await press('Delete');
  expect(await see('Delete venture')).toBeDisabled();
  expect(screen.getByLabelText('Type its name to confirm')).toHaveStyle({ fontSize: 16, borderWidth: 1 });
  await type('Type its name to confirm', 'Lakeview');
  await press('Delete venture');
  await see('No ventures yet');
  expect(await office.must('GET', '/ventures')).toEqual([]);
});

test('classes give phones the palette, in light and in dark', async () => {
  await office.addVenture();
  await openSignedIn();
  for (const scheme of ['dark', 'light']) {
    const name = await see('Lakeview');
    act(() => colorScheme.set(scheme));
    const { ink, surface } = palette[scheme];
    expect(name).toHaveStyle({ color: ink.toLowerCase(), fontFamily: 'DMSans_700Bold', lineHeight: 25 });
    expect(screen.getByTestId('venture-card')).toHaveStyle({ backgroundColor: surface.toLowerCase() });
  }
});
