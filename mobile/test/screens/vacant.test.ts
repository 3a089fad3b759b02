import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { drawn, gone, openSignedIn, press, pressBack, reopen, see, type } from '../support/app';
import { filesIn, print } from '../support/files';
import { network } from '../support/network';
import { copies, eventually } from '../support/phone';
import { office, server } from '../support/server';

const LIST = `Plot No,Sector,Facing,Area,Price,Status
A-1,A,East,202,2424000,Available
A-2,A,West,202,2300000,Available
A-3,A,East,300,3600000,Available
A-4,A,East,200,2400000,Sold
B-1,B,East,198,2376000,Available`;

const numbersIn = (text) => text.match(/\b[AB]-\d\b/g);
const listed = (...numbers) =>
  eventually(() =>
    expect(
      drawn(/^[AB]-\d$/)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual(numbers),
  );

let venture;
beforeEach(async () => {
  venture = await office.addVenture({}, LIST);
  printToFileAsync.mockReset().mockImplementation(print);
  shareAsync.mockReset();
});

test('facing, area, sector and number narrow the list, with no request', async () => {
  await openSignedIn();
  await press('Vacant plots in Lakeview');
  await listed('A-1', 'A-2', 'A-3', 'B-1');
  await eventually(() => expect(network.log.every(({ status }) => status)).toBe(true));
  const requests = network.log.length;

  await press('East, 3 plots');
  await press('Area');
  await press('Near 200');
  await listed('A-1', 'B-1');
  await see(/^2 plots · /);
  await press('Sector');
  await press('Sector B');
  await listed('B-1');
  await eventually(() =>
    expect(screen).toHaveSearchParams({
      venture: venture.id,
      sector: 'B',
      facing: 'E',
      min: '180',
      max: '220',
    }),
  );
  await type('Plot number', 'a1');
  await see('No vacant plots match');
  await press('Clear filters');
  await listed('A-1', 'A-2', 'A-3', 'B-1');
  expect(network.log.length).toBe(requests);
});

test('after a sale from the sheet, the sheet, the list and the card agree before any refresh', async () => {
  await openSignedIn('/vacant');
  await press('A-1');
  await see('Plot A-1');
  network.hold(/^GET/);
  await press('Mark sold');
  await see('Reopen');
  await see(/^Last changed by Demo Employee/);
  await press('Close');
  await listed('A-2', 'A-3', 'B-1');
  await press('Ventures');
  await see('2 sectors · 3 available / 5 total');
  expect((await office.plots(venture))[0].status).toBe('sold');
});

test('a lost race says so, and reloading shows the truth', async () => {
  await openSignedIn('/vacant');
  await press('A-1');
  await office.move((await office.plots(venture))[0], 'blocked');
  await press('Mark sold');
  await see('Changed by someone else, reload');
  expect(await see('Mark sold')).toBeDisabled();
  await press('Reload');
  await see('Mark available');
  expect((await office.plots(venture))[0].status).toBe('blocked');
});

test('a refusal by the server is shown in the sheet', async () => {
  await openSignedIn('/vacant');
  await press('A-1');
  await server.flip({ forbidden: true });
  await press('Block');
  await see("You don't have permission to do that");
});

test('offline after a restart, a venture never opened can be filtered, and a sale is refused', async () => {
  await openSignedIn();
  await eventually(() => expect(copies().size).toBe(1));
  network.setConnected(false);
  await reopen('/vacant?facing=W');
  await see(/^You're offline. Showing plots as of/);
  await listed('A-2');
  await press('A-2');
  await press('Mark sold');
  await see("You're offline");

  await press('Close');
  await see(/Showing plots as of/);
  network.setConnected(true);
  await gone(/Showing plots as of/);
  expect(network.sent(/^POST \/plots/)).toEqual([]);
});

test("Android's back button closes a sheet or the menu, and stays on the screen", async () => {
  await openSignedIn();
  await press('Vacant plots in Lakeview');
  for (const [opener, inside] of [
    ['A-1', 'Plot A-1'],
    ['Menu', 'About Us'],
  ]) {
    await press(opener);
    await see(inside);
    pressBack();
    await gone(inside);
    expect(screen).toHavePathname('/vacant');
  }
});

describe('the PDF', () => {
  const sharedText = () => eventually(() => new File(shareAsync.mock.lastCall[0]).textSync());

  test("an employee's download has the matching plots, with prices", async () => {
    const folder = new Directory(Paths.cache, 'picked');
    folder.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    await openSignedIn(`/vacant?venture=${venture.id}&sector=A&facing=E`);
    await listed('A-1', 'A-3');
    await press('Download PDF');
    await see('PDF saved');
    const [file] = filesIn(folder);
    expect(file.name).toMatch(/lakeview.*\.pdf$/i);
    expect(numbersIn(file.textSync())).toEqual(['A-1', 'A-3']);
    expect(file.textSync()).toContain('24,24,000');
    expect(await office.shares()).toEqual([]);
  });

  test.each([
    ['With prices', true],
    ['Without prices', false],
  ])('an employee shares it: %s', async (choice, priced) => {
    await openSignedIn('/vacant');
    await see('A-1');
    await press('Share PDF');
    await press(choice);
    expect((await sharedText()).includes('24,24,000')).toBe(priced);
  });

  test("an associate's has their code, no price and no plot sold meanwhile, and is recorded", async () => {
    await openSignedIn('/vacant', (await office.addAssociate()).login);
    await see('A-1');
    await office.move((await office.plots(venture))[0], 'sold');
    await press('Share PDF');
    const text = await sharedText();
    expect(numbersIn(text)).toEqual(['A-2', 'A-3', 'B-1']);
    expect(text).toContain('K7Q2MX');
    expect(text).not.toContain('23,00,000');
    await eventually(async () =>
      expect(await office.shares()).toMatchObject([
        { ventureId: venture.id, channel: 'pdf', associateCode: 'K7Q2MX' },
      ]),
    );
  });

  test('no match makes no file', async () => {
    await openSignedIn('/vacant?facing=N');
    await see('No vacant plots match');
    await press('Share PDF');
    await eventually(() => expect(drawn('No vacant plots match').length).toBe(2));
    expect(printToFileAsync).not.toHaveBeenCalled();
  });
});
