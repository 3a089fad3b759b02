import { describe, expect, test } from 'vitest';
import { IN_THIS_PROCESS } from '../src/jobs/jobs';
import { sheetOf } from './support/client';
import { DATABASES, startServer } from './support/server';

// Each list, with its plots in natural order as [number, sector, facing, sq yd, price, status].
const READABLE = {
  'the field names as headers': [
    'status,areaSqYd,plotNumber,facing,sector,price\nsold,166.67,12,S,North,\nblocked,300,12B,SW,South,4500000\navailable,150,3,N,North,1950000\n',
    [
      ['3', 'North', 'N', 150, 1_950_000, 'available'],
      ['12', 'North', 'S', 166.67, null, 'sold'],
      ['12B', 'South', 'SW', 300, 4_500_000, 'blocked'],
    ],
  ],
  'a paste from Excel, with a title, serial numbers and a total': [
    [
      '\ufeffMade-up Meadows: stock as on 1 March\t\t\t\t\t\t',
      '',
      'S.No\tPlot No.\tPhase\tExtent (Sq.Yds)\tFacing\tTotal Cost\tStatus',
      '1\t88/2\tC\t1,050.25\tSouth-West Corner\t1.05 Cr\tREGISTERED',
      '\t\t\t\t\t\t',
      '2\t87\tc \t220\tWest Facing\t₹30,80,000\tOpen',
      '3\t90\tD\t180\tNorth (Cross)\t0\tMortgage',
      '\tTotal\t\t1450.25\t\t\t',
    ].join('\r\n'),
    [
      ['87', 'C', 'W', 220, 3_080_000, 'available'],
      ['88/2', 'C', 'SW', 1050.25, 10_500_000, 'sold'],
      ['90', 'D', 'N', 180, null, 'blocked'],
    ],
  ],
  'semicolons, square feet, and a rate that is not a price': [
    'unit;Size SQFT;rate;facing;plot_status\nF-11;1500;900;north & east;Booked\nF-2;2700;900;south;Unsold',
    [
      ['F-2', 'Main', 'S', 300, null, 'available'],
      ['F-11', 'Main', 'NE', 166.67, null, 'blocked'],
    ],
  ],
  'cents, and no status column': [
    'Plot No,Facing,Cents,Price\n6,NORTH_WEST,3.5,"Rs. 7,25,000/-"\n7,E,10,21.5 Lakhs',
    [
      ['6', 'Main', 'NW', 169.4, 725_000, 'available'],
      ['7', 'Main', 'E', 484, 2_150_000, 'available'],
    ],
  ],
};

const UNKNOWN_WORDS =
  'Plot No,Facing,Area,Status\n1,North,150,\n2,North,150,Sold\n3,North-South,150,Open\n4,North,150,Litigation';

// Each list, with the lines that its refusal must name.
const REFUSED = {
  'unknown and empty words': [UNKNOWN_WORDS, [2, 4, 5]],
  'a sale that only the remarks mention': ['Plot No,Facing,Area,Remarks\n1,N,150,Sold\n2,N,150,', [2]],
  'bad rows': ['Plot No,Facing,Area\n1,N,"1,5"\n4b,N,150\n4 B,N,150\n5,N,0\n6,N,150\n,N,150', [2, 4, 5, 7]],
};

describe.each(DATABASES)('pasting on %s', (database) => {
  async function start(options) {
    const { employee } = await startServer(database, options);
    const { venture, sector } = await employee.addVenture();
    await employee.must('DELETE', `/sectors/${sector.id}`);
    const list = () => employee.must('GET', `/ventures/${venture.id}/plots`);
    async function plots() {
      const { sectors, plots } = await list();
      const nameOf = (id) => sectors.find((one) => one.id === id).name;
      return plots.map((p) => [p.plotNumber, nameOf(p.sectorId), p.facing, p.areaSqYd, p.price, p.status]);
    }
    return { employee, list, plots, paste: (text, more) => employee.paste(venture.id, text, more) };
  }

  test.each(Object.entries(READABLE))('%s', async (_name, [text, expected]) => {
    const { employee, list, plots, paste } = await start();
    const empty = await list();
    const preview = await paste(text, { dryRun: true });
    expect([preview.body.added, await list()]).toEqual([expected.length, empty]);
    expect(await paste(text)).toMatchObject({ status: 200, body: preview.body });
    expect(await plots()).toEqual(expected);
    expect(await employee.miscounted()).toEqual([]);
  });

  test.each(Object.entries(REFUSED))(
    '%s are refused by line, and nothing is saved',
    async (_name, [text, lines]) => {
      const { list, paste } = await start();
      const empty = await list();
      const { status, body } = await paste(text);
      expect([status, body.code, body.problems.map(({ line }) => line)]).toEqual([422, 'invalid', lines]);
      expect(await list()).toEqual(empty);
    },
  );

  test('the words that a refusal lists can be given meanings', async () => {
    const { plots, paste } = await start();
    const { unknownWords } = (await paste(UNKNOWN_WORDS)).body;
    const all = (words, meaning) => Object.fromEntries(words.map((word) => [word, meaning]));
    await paste(UNKNOWN_WORDS, {
      meanings: { status: all(unknownWords.status, 'blocked'), facing: all(unknownWords.facing, 'S') },
    });
    expect((await plots()).map((plot) => `${plot[2]} ${plot[5]}`)).toEqual([
      'N blocked',
      'N sold',
      'S available',
      'N blocked',
    ]);
  });

  test('a second paste uses the sectors that exist, and never changes a plot', async () => {
    const { plots, paste } = await start();
    const header = 'Plot No,Block,Facing,Area,Status\n';
    await paste(`${header}1,East Side,N,150,Sold`);
    expect((await paste(`${header}2,East Side,N,150,Open\n1,East Side,N,150,Open`)).status).toBe(422);
    expect((await paste(`${header}2,EASTSIDE,N,150,Open`)).body.newSectors).toEqual([]);
    expect((await plots()).map((plot) => `${plot[1]} ${plot[5]}`)).toEqual([
      'East Side sold',
      'East Side available',
    ]);
  });

  test('a list sent twice at once is saved once, though both were read against an empty venture', async () => {
    const readers = [];
    const readPaste = async (...args) => {
      await new Promise((go) => readers.push(go) >= 2 && readers.forEach((reader) => reader()));
      return IN_THIS_PROCESS.readPaste(...args);
    };
    const { plots, paste } = await start({ jobs: { ...IN_THIS_PROCESS, readPaste } });
    const answers = await Promise.all([paste(sheetOf(300)), paste(sheetOf(300))]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await plots()).toHaveLength(300);
  });
});
