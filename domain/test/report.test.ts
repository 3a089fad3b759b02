import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildReport, paginate, reportHtml, type ReportInput } from '../src/report';

function row(at, plot = {}, sectorName = 'A') {
  const usual = { ventureId: 'v1', plotNumber: `P-${at}`, facing: 'NE', areaSqYd: 1066.5, price: 3_175_000 };
  return { plot: { ...usual, notes: 'internal', ...plot }, sectorName };
}

const rows = (count) => Array.from({ length: count }, (_, at) => row(at + 1));

function report(input: Partial<ReportInput> = {}) {
  return buildReport({
    ventureName: 'Lakeview',
    rows: rows(2),
    ventureNames: new Map([
      ['v1', 'Lakeview'],
      ['v2', 'Hillside'],
    ]),
    filters: { facings: [] },
    missingVentures: [],
    generatedAt: new Date(2027, 2, 4, 15, 5, 9).getTime(),
    asOf: new Date(2027, 1, 25, 9, 12).getTime(),
    associateCode: null,
    withPrices: false,
    ...input,
  });
}

const labels = ({ columns }) => columns.map(({ label }) => label);

describe('the model', () => {
  test('no rows make no report', () => {
    expect(report({ rows: [] })).toBeNull();
  });

  test('it says what was asked, how old the answer is, and who sent it', () => {
    const filters = { sector: 'A', facings: ['NE', 'E'], minArea: 190, maxArea: 210, search: ' p ' };
    expect(report({ filters, associateCode: 'K7Q2MX' })).toMatchObject({
      fileName: 'Vacant-plots-Lakeview-Sector-A-2027-03-04-150509.pdf',
      title: 'Lakeview',
      details: [
        {
          label: 'Filters',
          value: 'Sector A · Facing East, North-East · 190–210 sq yd · Plot number contains "p"',
        },
        { label: 'Availability as of', value: '25 Feb 2027, 9:12 am' },
        { label: 'Generated', value: '4 Mar 2027, 3:05 pm' },
        { label: 'Associate code', value: 'Ref: K7Q2MX' },
      ],
      rows: [
        ['P-1', 'A', 'North-East', '1,066.5'],
        ['P-2', 'A', 'North-East', '1,066.5'],
      ],
      total: 'Total: 2 vacant plots',
      footnote: 'As of 25 Feb 2027, 9:12 am · Ref: K7Q2MX',
    });
  });

  test('prices appear only when asked for, and notes never', () => {
    const priced = report({ withPrices: true, rows: [row(1), row(2, { price: null })] });
    expect(priced.rows.map((cells) => cells.at(-1))).toEqual(['₹31,75,000', '–']);
    expect(priced.fileName).toContain('with-prices');
    expect(JSON.stringify(priced)).not.toContain('internal');
    expect(JSON.stringify(report()) + reportHtml(report())).not.toMatch(/price|₹|31,?75/i);
  });

  test('across ventures each row names its own', () => {
    const all = report({ ventureName: undefined, rows: [row(1), row(2, { ventureId: 'v2' })] });
    expect([all.title, labels(all)[0], ...all.rows.map(([venture]) => venture)]).toEqual([
      'All ventures',
      'Venture',
      'Lakeview',
      'Hillside',
    ]);
    expect(labels(report())).toEqual(['Plot', 'Sector', 'Facing', 'Area (sq yd)']);
  });

  test('every missing venture is named, however many pages that takes', () => {
    const missingVentures = Array.from({ length: 305 }, (_, at) => `A venture with a long name (${at})`);
    const partial = report({ missingVentures });
    const html = reportHtml(partial);
    expect(missingVentures.filter((name) => !html.includes(name))).toEqual([]);
    expect(partial.footnote).toContain('305 ventures not included');
    expect(paginate(partial)[0].rows).toEqual([]);
  });

  test('a file name is safe whatever the venture is called', () => {
    expect(report({ ventureName: '../శ్రీ "City": 2' }).fileName).toBe(
      'Vacant-plots-శ్రీ-City-2-2027-03-04-150509.pdf',
    );
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (ventureName) => {
        const { fileName } = report({ ventureName, withPrices: true });
        expect(fileName).toMatch(/^Vacant-plots-[\p{L}\p{M}\p{N}-]+\.pdf$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThan(255);
      }),
      { seed: 1 },
    );
  });
});

describe('the pages', () => {
  test('each has the header row, the total and its number, and together they have every row', () => {
    const pages = reportHtml(report({ rows: rows(120) }))
      .split('<section>')
      .slice(1);
    expect(pages.length).toBeGreaterThan(1);
    for (const [at, page] of pages.entries())
      for (const part of ['>Facing</th>', 'Total: 120 vacant plots', `Page ${at + 1} of ${pages.length}`])
        expect(page).toContain(part);
    expect(pages.join('').match(/P-\d+/g)).toEqual(rows(120).map(({ plot }) => plot.plotNumber));
  });

  test('rows that wrap take more pages, and none is lost or moved', () => {
    const long = report({
      rows: rows(120).map(({ plot }) => row(0, plot, 'Lakeside extension 2')),
      withPrices: true,
    });
    expect(paginate(long).length).toBeGreaterThan(paginate(report({ rows: rows(120) })).length);
    expect(paginate(long).flatMap((page) => page.rows)).toEqual(long.rows);
  });

  test("users' text stays text", () => {
    const name = `<b>"శ్రీ" & Sons</b>`;
    const html = reportHtml(
      report({
        ventureName: name,
        rows: [row(1, { plotNumber: name }, name)],
        filters: { facings: [], sector: name, search: name },
        missingVentures: [name],
      }),
    );
    expect(html).not.toContain('Sons</b>');
    expect(html.split('&#60;b&#62;&#34;శ్రీ&#34; &#38; Sons&#60;/b&#62;')).toHaveLength(7);
  });
});
