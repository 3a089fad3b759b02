import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  FACING_NAMES,
  FACINGS,
  formatNumber,
  pastedPlotSchema,
  pasteProblemsSchema,
  STATUSES,
} from '../../src';
import { accepted, read } from './support';

const inventory = fc.uniqueArray(
  fc.record({
    plotNumber: fc.stringMatching(/^([A-D]-)?[1-9]\d{0,2}(A|\/1)?$/),
    sectorName: fc.constantFrom('A', 'Phase 2', 'తూర్పు', 'Lake, "North"'),
    facing: fc.constantFrom(...FACINGS),
    areaSqYd: fc.integer({ min: 400, max: 20_000 }).map((quarters) => quarters / 4),
    price: fc.option(fc.integer({ min: 100, max: 90_000 }).map((thousands) => thousands * 1000)),
    status: fc.constantFrom(...STATUSES),
  }),
  { selector: ({ plotNumber }) => plotNumber, minLength: 1, maxLength: 12 },
);

const STATUS_WORDS = {
  available: ['available', 'VACANT', 'Open', 'unsold'],
  blocked: ['blocked', 'BOOKED', 'Hold', 'mortgage'],
  sold: ['sold', 'REGISTERED', 'Sold out', 'Sold'],
};

const column = (headers, writers) => fc.tuple(fc.constantFrom(...headers), fc.constantFrom(...writers));
const style = fc.record({
  columns: fc
    .tuple(
      column(['Plot No.', 'plot_no', 'PlotNumber', 'UNIT'], [(plot) => plot.plotNumber]),
      column(['Sector', 'BLOCK', 'phase'], [(plot) => plot.sectorName]),
      column(
        ['Facing', 'plot facing'],
        [
          (plot) => plot.facing,
          (plot) => `${FACING_NAMES[plot.facing]} Facing`,
          (plot) => FACING_NAMES[plot.facing].toUpperCase().replace('-', '_'),
        ],
      ),
      fc.oneof(
        column(
          ['Area', 'Extent (Sq.Yds)'],
          [(plot) => formatNumber(plot.areaSqYd), (plot) => `${plot.areaSqYd * 9} sft`],
        ),
        column(['sqft', 'Size in Sq. Ft.'], [(plot) => formatNumber(plot.areaSqYd * 9)]),
      ),
      column(
        ['Price', 'Total Cost (₹)'],
        [
          (plot) => String(plot.price ?? 0),
          (plot) => (plot.price ? `Rs. ${formatNumber(plot.price)}/-` : '-'),
          (plot) => (plot.price ? `${plot.price / 1e5} Lakhs` : ''),
        ],
      ),
      column(
        ['Status', 'plot_status', 'Availability'],
        [0, 1, 2, 3].map((at) => (plot) => STATUS_WORDS[plot.status][at]),
      ),
      column(['S.No', 'Rate', ''], [(_plot, at) => String(at + 101)]),
    )
    .chain((columns) => fc.shuffledSubarray(columns, { minLength: columns.length })),
  delimiter: fc.constantFrom(',', '\t', ';'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  above: fc.constantFrom([], [['Example Farms'], []]),
  below: fc.constantFrom([], [[], ['', 'Total', '1234']]),
  gaps: fc.boolean(),
  mark: fc.constantFrom('', '\ufeff'),
});

function written(plots, { columns, above, below, gaps, mark, ...csv }) {
  const rows = plots.flatMap((plot, at) => [
    columns.map(([, write]) => write(plot, at)),
    ...(gaps ? [['', '']] : []),
  ]);
  return mark + Papa.unparse([...above, columns.map(([header]) => header), ...rows, ...below], csv);
}

test('an inventory reads back the same in any style, each plot with its line', () => {
  fc.assert(
    fc.property(inventory, style, (plots, how) => {
      const line = (at) => how.above.length + 2 + at * (how.gaps ? 2 : 1);
      expect(accepted(written(plots, how)).plots).toMatchObject(
        plots.map((plot, at) => ({ ...plot, line: line(at) })),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
}, 60_000);

const SCRAPS = [
  '',
  '"',
  '""',
  ',',
  '\t',
  ';',
  '|',
  '\n',
  '\r',
  ' ',
  '0',
  '.',
  '-',
  '\0',
  '\ud800',
  '\ufeff',
  'అ',
  'Total',
  'Block B\n',
  '__proto__',
];
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...SCRAPS)), {
  minLength: 1,
  maxLength: 4,
});
const MUTATIONS = Number(process.env.SHEET_MUTATIONS ?? 2_000);

test(
  'a damaged list is refused, or read with no more plots available than before',
  () => {
    fc.assert(
      fc.property(inventory, style, edits, (plots, how, damage) => {
        let text = written(plots, how);
        for (const [place, cut, scrap] of damage) {
          const at = place % text.length;
          text = text.slice(0, at) + scrap + text.slice(at + cut);
        }
        const result = read(text);
        if (!result.ok) return void expect(pasteProblemsSchema.parse(result).problems).not.toEqual([]);
        pastedPlotSchema.array().parse(result.plots);
        // A list that has lost its status column says so in the preview.
        if (result.summary.assumedAvailable) return;
        expect(result.summary.counts.available).toBeLessThanOrEqual(
          plots.filter(({ status }) => status === 'available').length,
        );
      }),
      { seed: 2, numRuns: MUTATIONS },
    );
  },
  60_000 + MUTATIONS * 10,
);
