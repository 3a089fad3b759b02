import { expect } from 'vitest';
import type { Paste } from '../../src';
import { readPlotSheet, type VentureContents } from '../../src/sheet';

export type Options = Omit<Paste, 'text'> & Partial<VentureContents>;

export function read(text: string, { sectorNames = [], plotNumbers = [], ...options }: Options = {}) {
  return readPlotSheet({ text, ...options }, { sectorNames, plotNumbers });
}

export function accepted(text: string, options?: Options) {
  const result = read(text, options);
  if (!result.ok) expect.fail(JSON.stringify(result.problems));
  return result;
}

export function refused(text: string, options?: Options) {
  const result = read(text, options);
  if (result.ok) expect.fail(`Read as ${JSON.stringify(result.summary.sample)}`);
  return { ...result, lines: result.problems.map(({ line }) => line) };
}

/** The one plot of a list that has these columns, beside a plain number, area and facing. */
export function onePlot(cells: Record<string, string>, options?: Options) {
  return accepted(oneRow(cells), options).plots[0];
}

export function oneRow(cells: Record<string, string>) {
  const all = Object.entries({ 'Plot No': '31', Area: '240', Facing: 'W', ...cells }).filter(
    ([, cell]) => cell !== DROP,
  );
  return [0, 1].map((side) => all.map((entry) => entry[side]).join('\t')).join('\n');
}

/** Leaves one of the plain columns out. */
export const DROP = '<dropped>';
