import { describe, expect, test } from 'vitest';
import { accepted, onePlot, oneRow, refused } from './support';

describe('status words', () => {
  test.each([
    ...['AVAILABLE', 'Vacant', 'open', 'Un-sold', 'Available for sale'].map((word) => [
      word,
      'available',
      null,
    ]),
    ['Blocked', 'blocked', null],
    ...['Booked', 'On Hold', 'reserved', 'Mortgage'].map((word) => [word, 'blocked', word]),
    ...['sold', 'SOLD OUT'].map((word) => [word, 'sold', null]),
    ...['Registered', 'Sold to Demo Buyer', 'Booked / Sold'].map((word) => [word, 'sold', word]),
  ])('%s is %s', (Status, status, notes) => {
    expect(onePlot({ Status })).toMatchObject({ status, notes });
  });

  test.each([
    '',
    '-',
    'Not available',
    'Unavailable',
    'Available?',
    'Available ✗',
    'Available (booked)',
    'Booked, cancelled',
    'Yes',
    'A',
    '1',
    'constructor',
    '__proto__',
    'toString',
  ])('%j is asked about', (Status) => {
    expect(refused(oneRow({ Status }), { meanings: { status: {} } }).unknownWords.status).toEqual([Status]);
    expect(onePlot({ Status }, { meanings: { status: { [Status]: 'sold' } } }).status).toBe('sold');
  });

  test('an unknown word is listed once, and kept in the notes once it is explained', () => {
    const text = 'Plot,Area,Facing,Status\n1,160,N,Owner share\n2,160,N,OWNER  SHARE';
    expect(refused(text)).toMatchObject({ lines: [2, 3], unknownWords: { status: ['Owner share'] } });
    const { plots } = accepted(text, { meanings: { status: { 'Owner share': 'blocked' } } });
    expect(plots).toMatchObject([{ status: 'blocked', notes: 'Owner share' }, { status: 'blocked' }]);
  });

  test('a meaning cannot change a known word', () => {
    expect(onePlot({ Status: 'Sold' }, { meanings: { status: { Sold: 'available' } } }).status).toBe('sold');
  });

  test('with no status column all are available, and the preview says so', () => {
    expect(accepted(oneRow({})).summary).toMatchObject({ assumedAvailable: true, counts: { available: 1 } });
  });
});

describe('several columns', () => {
  test.each([
    [{ 'Sold?': 'Yes' }, 'sold'],
    [{ is_sold: 'FALSE' }, 'available'],
    [{ 'Sold (Y/N)': 'y' }, 'sold'],
    [{ Available: '✓' }, 'available'],
    [{ Availability: 'Booked' }, 'blocked'],
    [{ Sold: 'No', Booked: 'Yes' }, 'blocked'],
    [{ Available: 'No', Sold: 'Yes' }, 'sold'],
    [{ Status: 'Booked', 'Sale status': 'Sold' }, 'sold'],
    [{ Status: 'Open', 'Approval status': 'Approved', Mortgage: '' }, 'available'],
    [{ Status: 'Sold', Buyer: 'Demo Buyer' }, 'sold'],
    [{ Status: 'Open', Buyer: '-', Owner: 'Demo Estates' }, 'available'],
  ])('%j is %s', (cells, status) => {
    expect(onePlot(cells).status).toBe(status);
  });

  test.each([
    'Not sold yet',
    'Hold released',
    'Next to a sold plot',
    'Freehold, mortgage free',
    'Faces reserved forest',
  ])('the remark %j casts no doubt', (Remarks) => {
    expect(onePlot({ Remarks }).status).toBe('available');
  });
});

describe('a plot that may be taken is never read as available', () => {
  test.each([
    [{ Remarks: 'Sold to Demo Buyer' }, 'Remarks'],
    [{ Remarks: 'SOLD-OUT' }, 'Remarks'],
    [{ Remarks: 'S O L D' }, 'Remarks'],
    [{ Remarks: 'Advance paid' }, 'Remarks'],
    [{ Remarks: 'no longer available' }, 'Remarks'],
    [{ Remarks: 'No, sold' }, 'Remarks'],
    [{ Remarks: 'Hold released, then sold' }, 'Remarks'],
    [{ Remarks: 'అమ్మబడింది' }, 'Remarks'],
    [{ '': 'booked' }, 'Column D'],
    [{ 'Plot No': '31 (sold)' }, 'Plot No'],
    [{ 'Customer Name': 'Demo Buyer' }, 'Customer Name'],
    [{ 'Sold on': '3/4/2025' }, 'Sold on'],
    [{ 'Sold price': '900000' }, 'Sold price'],
    [{ 'Plot sold?': 'Yes', Status: 'Open' }, 'Plot sold?'],
    [{ Owner: 'Demo Buyer' }, 'Owner'],
    [{ Status: 'Open', Remarks: 'sold last week' }, 'Remarks'],
    [{ Status: 'Open', Purchaser: 'Demo Buyer' }, 'Purchaser'],
    [{ Status: 'Open', 'Current status': 'Sold' }, 'Current status'],
    [{ Status: 'Open', 'Registration Status': 'Registered' }, 'Registration Status'],
    [{ Status: 'Open', 'Registration Status': 'Done' }, 'Registration Status'],
    [{ Status: 'Open', 'Payment status': 'Paid' }, 'Payment status'],
    [{ Status: 'Open', Available: 'No' }, 'Available'],
    [{ Status: 'Open', 'Sold?': 'Y' }, 'Sold?'],
    [{ Status: 'Open', 'Sale status': 'Gone' }, 'Gone'],
    [{ Available: 'No' }, '"No"'],
    [{ 'Not available': 'Yes' }, 'Not available'],
    [{ 'Plot still available?': 'No' }, '"No"'],
    [{ Mortgage: 'No', 'Deal status': 'Gone' }, 'Gone'],
    [{ 'Sold?': '' }, 'empty'],
    [{ Sold: 'x' }, '"x"'],
  ])('%j', (cells, named) => {
    expect(refused(oneRow(cells)).message).toContain(named);
  });

  test.each([
    ['a heading', 'Plot,Area,Facing\n1,160,N\nSOLD PLOTS\n2,160,N', [3]],
    ['a heading of unknown meaning', 'Plot,Area,Facing\n1,160,N\nGiven to the landlord\n2,160,N', [3]],
    [
      'a heading against the column',
      'Plot,Area,Facing,Status\nSold plots\n1,160,N,Open\nVacant plots\n2,160,N,Open',
      [3],
    ],
    ['a title', 'Plots sold in March\nPlot,Area,Facing\n1,160,N', [1]],
    ['a legend for colours', 'Plot,Area,Facing\n1,160,N\nRed = sold', [3]],
    ['a footnote', 'Plot,Area,Facing,Status\n1,160,N,Open\nNote: plot 1 was sold today', [3]],
    ['a footnote like a count', 'Plot,Area,Facing,Status\n1,160,N,Open\nSold today plot no: 1', [3]],
    ['a count of sold plots', 'Plot,Area,Facing\n1,160,N\nTotal sold,1', [3]],
    ['a status under another name', 'Plot,Area,Facing,Remarks\n1,160,N,Available\n2,160,N,', [3]],
    [
      'tables side by side',
      'Plot,Area,Facing,Status,,Plot,Area,Facing,Status\n1,160,N,Open,,2,160,N,Sold',
      [1],
    ],
    ['a second table', 'Plot,Area,Facing\n1,160,N\nPlot,Area,Facing,Status\n2,160,N,Gone', [3]],
    ['commas in a price', 'Plot,Area,Facing,Price,Status\n1,160,N,8,50,000,Sold', [2]],
    ['commas in a price, in a short row', 'Plot,Area,Facing,Price,Road,Width,Remarks\n1,160,N,8,50,000', [2]],
    ['commas in an area', 'Plot,Facing,Area,Price,Remarks\n1,N,1,200,900000', [2]],
    ['commas in a remark', 'Plot,Area,Facing,Remarks,Status\n1,160,N,corner, open,Gone', [2]],
    ['a quote left open', 'Plot,Area,Facing,Status,Remarks\n1,160,N,Open,"corner\n2,160,N,Sold,', [2]],
    ['two stray quotes', 'Plot,Area,Facing,Remarks,Status\n1,160,N,"corner,Gone\n2,160,N,road 40",Open', [2]],
    ['a short row', 'Plot,Area,Facing,Price,Status\n1,160,N', [2]],
  ])('%s', (_name, text, lines) => {
    expect(refused(text).lines).toEqual(lines);
  });

  test('a meaning for empty cells does not cover a status that slid into another column', () => {
    const text = 'Plot,Area,Facing,Status,Road\n1,160,N,,Sold';
    expect(refused(text, { meanings: { status: { '': 'available' } } }).message).toContain(
      '"Road" says "Sold"',
    );
  });
});
