import { describe, expect, test } from 'vitest';
import { LIMITS, readAmount, readArea, REFUSALS } from '../../src';
import { accepted, DROP, onePlot, oneRow, refused } from './support';

describe('the table', () => {
  test('a statement copied from a spreadsheet, with all its furniture', () => {
    const { plots, summary } = accepted(
      [
        '\ufeff\tExample Farms, stock on hand',
        '\tRERA registered layout',
        '',
        '\tSl. No\tPLOT NO\tPhase\t"Extent\n(Sq. Yards)"\tFacing\tRate / sq yd\tTotal Amount\tStatus\t\tRemarks',
        '\t1\t108/2\tOne\t1,066.5\tSouth-West corner\t9,000\t₹95,98,500\tMortgage\t\t"Two\nlines"',
        '\t\t\t\t\t',
        '\t2\t109\t one \t150\twest facing\t9,000\t-\tVACANT',
        '\t3',
        '\t\tGrand Total\t\t1,216.5',
        'Prepared by the office',
      ].join('\r\n'),
    );
    expect(plots.map(Object.values)).toEqual([
      [6, '108/2', 'One', 'SW', 1066.5, 9_598_500, 'blocked', 'Mortgage; Two\nlines'],
      [9, '109', 'One', 'W', 150, null, 'available', null],
    ]);
    expect(summary).toMatchObject({
      added: 2,
      counts: { available: 1, blocked: 1, sold: 0 },
      newSectors: ['One'],
      unusedColumns: ['Sl. No', 'Rate / sq yd'],
      assumedAreaUnit: null,
      assumedAvailable: false,
    });
  });

  test.each([
    ['semicolons and old Mac line ends', 'Plot;Area;Facing;Price\r5;160;N;8,00,000\r'],
    ['spaces after commas', 'Plot, Area, Facing, Price\n5, 160, N, "8,00,000"'],
    ['whole numbers with a point', 'Plot,Area,Facing,Price\n5.0,160.0,N,800000.0'],
    ['a total with its label last', 'Area,Plot,Facing,Price\n160,5,N,800000\n160,1,Total'],
    ['a Markdown table', '| Plot | Area | Facing | Price |\n|---|---|---|---|\n| 5 | 160 | N | 8,00,000 |'],
    ['a header printed again', 'Plot,Area,Facing,Price\nPLOT,AREA,FACING,PRICE,\n5,160,N,800000'],
    ['units in a second header row', 'Plot,Area,Facing,Price\n,Sq.Ft,,(Lakhs)\n5,1440,N,8'],
    ['a column of units', 'Plot,Area,Unit,Facing,Price\n5,1440,sft,N,800000'],
    [
      'counts under the table',
      'Plot,Area,Facing,Price,Status\n5,160,N,800000,open\nAvailable,1\nSold,0\nSold: 0',
    ],
    ['a title that starts with a quote', '"Example" Farms\nPlot,Area,Facing,Price\n5,160,N,800000'],
  ])('%s', (_name, text) => {
    expect(accepted(text).plots).toMatchObject([
      { plotNumber: '5', areaSqYd: 160, facing: 'N', price: 800_000 },
    ]);
  });

  test.each([
    ['', 'Paste a list'],
    ['5,160,N\n6,160,S', 'No header row'],
    ['Plot,Area,Facing\n', 'no plots'],
    ['S.No,Area,Facing\n1,160,N', 'plot number'],
    ['Plot,Facing\n5,N', 'area'],
    ['Plot,Area\n5,160', 'facing'],
    ['4,160,S\nPlot,Area,Facing\n5,160,N', 'above the header'],
    ['Plot,Area,Facing\n5,160,N\n6 160 S', 'area is empty'],
    ['Remarks,Plot,Area,Facing\nTotal due,5,160,', 'facing is empty'],
    ['Plot,Area,Facing\nJan-43,160,N', 'spreadsheet has turned'],
  ])('%j is refused for its cause', (text, cause) => {
    expect(refused(text).problems[0].message).toContain(cause);
  });
});

describe('columns', () => {
  test.each(['Plot No.', 'plot_no', 'PlotNumber', 'PLOT #', 'unit', 'id'])(
    '%s is the plot number',
    (header) => {
      expect(onePlot({ 'S.No': '1', 'Plot No': DROP, [header]: '77' }).plotNumber).toBe('77');
    },
  );

  test('an id gives way to a plot number', () => {
    expect(accepted('id,Plot No,Area,Facing\n900,77,160,N').plots[0].plotNumber).toBe('77');
  });

  test.each(['Rate', 'Price per sq yd', 'Price/sqft', 'Unit price', 'Cost per yard'])(
    '%s is no price',
    (header) => {
      expect(onePlot({ [header]: '9000' })).toMatchObject({ price: null, areaSqYd: 240 });
    },
  );

  test.each([
    [{ Area: '2160 sq.ft' }, 240],
    [{ Area: '200 m²' }, 239.2],
    [{ Area: '3.5 Cents' }, 169.4],
    [{ Area: DROP, areaSqYd: '166.666' }, 166.67],
    [{ Area: DROP, SizeSQFT: '1000' }, 111.11],
    [{ Area: DROP, 'Extent in Sq. Mtrs': '100' }, 119.6],
    [{ Area: DROP, 'Area (sq ft)': '150 sq yd' }, 150],
    [{ Area: DROP, Cents: '9', sqmt: '9', sqft: '900' }, 100],
    [{ Area: DROP, sqft: '900', 'Sq Yds': '101' }, 101],
    [{ Area: DROP, 'Sq Yds': '', sqft: '900' }, 100],
    [{ Size: '36 x 60', Gunthas: '2' }, 240],
  ])('the area of %j is %d sq yd', (cells, area) => {
    expect(onePlot(cells).areaSqYd).toBe(area);
  });

  test('areas with no unit take the one chosen, and the preview says which', () => {
    expect(accepted(oneRow({})).summary.assumedAreaUnit).toBe('sqyd');
    const { plots, summary } = accepted('Plot,Area,Facing\n1,900,N\n2,90 sq yd,N', { areaUnit: 'sqft' });
    expect([summary.assumedAreaUnit, ...plots.map(({ areaSqYd }) => areaSqYd)]).toEqual(['sqft', 100, 90]);
  });

  test.each([
    [{ Area: '2 Gunthas' }, 'gunthas'],
    [{ Area: DROP, 'Extent (Ankanams)': '30' }, 'ankanams'],
    [{ Area: DROP, area_guntas: '2' }, 'guntas'],
    [{ Unit: 'guntas' }, 'guntas'],
    [{ Unit: 'rods' }, '"rods"'],
    [{ Area: '4,5' }, '"4,5" is not an area'],
    [{ Area: '36x60' }, 'not an area'],
    [{ Area: '0.5' }, 'between 1 and 100,000'],
    [{ Price: 'ask' }, 'not a price'],
    [{ Remarks: 'x'.repeat(501) }, 'up to 500'],
    [{ Block: 'x'.repeat(21) }, 'up to 20'],
    [{ 'Plot No': 'a\0b' }, 'cannot be saved'],
  ])('%j is refused', (cells, cause) => {
    expect(refused(oneRow(cells)).message).toContain(cause);
  });

  test.each([
    ['n', 'N'],
    ['South Facing', 'S'],
    ['NORTH_WEST', 'NW'],
    ['southeast corner', 'SE'],
    ['West (Cross)', 'W'],
    ['West & North', 'NW'],
    ['S/E', 'SE'],
  ])('facing %s is %s', (Facing, facing) => {
    expect(onePlot({ Facing }).facing).toBe(facing);
  });

  test.each(['North-South', 'N/A', 'Corner', 'East, West & North', 'News', ''])(
    'facing %j is asked about',
    (Facing) => {
      expect(refused(oneRow({ Facing })).unknownWords.facing).toEqual([Facing]);
      expect(onePlot({ Facing }, { meanings: { facing: { [Facing]: 'SW' } } }).facing).toBe('SW');
    },
  );
});

describe('numbers', () => {
  test.each([
    ['31,75,000', 3_175_000],
    ['3,175,000.50', 3_175_000.5],
    ['₹ 7,20,000', 720_000],
    ['Rs.7,20,000/-', 720_000],
    ['INR 720000 only', 720_000],
    ['Rs. 16.4 Lakhs', 1_640_000],
    ['16.4L', 1_640_000],
    ['2.05 Cr.', 20_500_000],
    ...['0', '0.00', '-', '₹ -', '', 'N/A'].map((text) => [text, null]),
    ...['4,5', '12,50', '1,2345', '7.20.000', '-5', '(500)', '1.2E+07', '9000/sq yd', '16-18 L', '$500'].map(
      (text) => [text, undefined],
    ),
  ])('the amount %j is %s', (text, amount) => {
    expect(readAmount(text)).toBe(amount);
  });

  test("a header's scale applies to amounts that name none", () => {
    expect(onePlot({ 'Price (Rs. in Lakhs)': '16.4' }).price).toBe(1_640_000);
    expect(onePlot({ 'Price in Lakhs': '1.1 Cr' }).price).toBe(11_000_000);
  });

  test('an amount in full under a scaled header is not multiplied again', () => {
    expect(refused(oneRow({ 'Price in Lakhs': '7,20,000' })).message).toContain('Price in Lakhs');
  });

  test('a form reads an area by the same rule', () => {
    expect(['1,066.5', '900 sft', ' ', '4,5'].map(readArea)).toEqual([1066.5, 100, null, undefined]);
  });
});

describe('sectors and numbers', () => {
  const restarting = 'Block,Plot,Area,Facing\nBlock A,1,160,N\nB,1,160,N\nB,B-2,160,N';

  test("a sector takes the venture's spelling, and only the rest are new", () => {
    const { plots, summary } = accepted(
      'Sector,Plot,Area,Facing\nlake side,1,160,N\nHill,2,160,N\nHILL,3,160,N',
      {
        sectorNames: ['Lakeside'],
      },
    );
    expect(plots.map(({ sectorName }) => sectorName)).toEqual(['Lakeside', 'Hill', 'Hill']);
    expect(summary.newSectors).toEqual(['Hill']);
  });

  test.each([
    [[], 'Main'],
    [['Hill'], 'Hill'],
    [['Hill', 'Lake'], 'Main'],
    [['Hill', 'MAIN'], 'MAIN'],
  ])('with no column, sectors %j give %s', (sectorNames, name) => {
    expect(onePlot({}, { sectorNames }).sectorName).toBe(name);
  });

  test('headings name the sectors of the rows under them', () => {
    const { plots } = accepted('Block A\nPlot,Area,Facing\n1,160,N\nBlock B\nPlot,Area,Facing\n2,160,N');
    expect(plots.map(({ sectorName }) => sectorName)).toEqual(['Block A', 'Block B']);
  });

  test('numbers that restart in each block can be prefixed', () => {
    expect(refused(restarting)).toMatchObject({ lines: [3], canPrefixWithSector: true });
    const { plots } = accepted(restarting, { prefixWithSector: true });
    expect(plots.map(({ plotNumber }) => plotNumber)).toEqual(['A-1', 'B-1', 'B-2']);
  });

  test('a number may not repeat, whatever its case or spaces', () => {
    const result = refused('Plot,Area,Facing\n9b,160,N\n9 B,160,N\nc-1,160,N', { plotNumbers: ['C – 1'] });
    expect(result).toMatchObject({ lines: [3, 4], canPrefixWithSector: false });
    expect(result.problems[0].message).toBe('Plot number already exists: "9 B" is on line 2.');
  });

  test('a list pasted twice is not offered a prefix, which would add it again', () => {
    const again = refused('Block,Plot,Area,Facing\nA,1,160,N', { sectorNames: ['A'], plotNumbers: ['1'] });
    expect(again.canPrefixWithSector).toBe(false);
  });
});

describe('limits', () => {
  const list = (count, row = (at) => `${at},160,N,A`) =>
    ['Plot,Area,Facing,Block', ...Array.from({ length: count }, (_, at) => row(at + 1))].join('\n');

  test('a full venture is read, and one plot more is not', () => {
    const { plots, summary } = accepted(list(LIMITS.plotsPerVenture));
    expect([plots.length, summary.sample.length]).toEqual([LIMITS.plotsPerVenture, 10]);
    expect(refused(list(LIMITS.plotsPerVenture), { plotNumbers: ['x'] }).message).toContain('20,000 plots');
  }, 30_000);

  test('sectors are limited', () => {
    expect(refused(list(501, (at) => `${at},160,N,S${at}`)).lines).toEqual([502]);
  });

  test('size is counted in bytes', () => {
    expect(refused('అ'.repeat(LIMITS.pastedBytes / 3 + 1)).message).toBe(REFUSALS.pasteTooLarge);
  });

  test('only the first problems and words are listed, and all are counted', () => {
    const { problems, problemCount, unknownWords } = refused(list(300, (at) => `${at},160,way ${at},A`));
    expect([problems.length, unknownWords.facing.length, problemCount]).toEqual([100, 30, 300]);
  });
});
