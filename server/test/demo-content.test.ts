import {
  companyPagePutSchema,
  KIND_FILES,
  mediaCreateSchema,
  plotFieldsSchema,
  sameKey,
  ventureCreateSchema,
} from '@plot/domain';
import { fileTypeFromBuffer } from 'file-type';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { OUTLINES } from '../src/demo/content/catalogue';
import { demoCompany, demoVentures, type DemoCompany, type DemoVenture } from '../src/demo/content/index';
import { planSite } from '../src/demo/content/site';

const ventures: DemoVenture[] = [];
let company: DemoCompany;

beforeAll(async () => {
  for await (const venture of demoVentures()) ventures.push(venture);
  company = await demoCompany();
}, 120_000);

test('everything passes the rules that a user would meet, and says that it is made up', () => {
  const plotRules = plotFieldsSchema.omit({ sectorId: true });
  for (const { venture, sectors, plots } of ventures) {
    expect(ventureCreateSchema.parse(venture)).toEqual(venture);
    expect(venture.description).toContain('made up');
    expect(new Set(plots.map(({ plotNumber }) => sameKey(plotNumber))).size).toBe(plots.length);
    expect([...new Set(plots.map(({ sectorName }) => sectorName))]).toEqual(sectors);
    for (const plot of plots) expect(plot).toMatchObject(plotRules.parse(plot));
  }
  for (const page of [company.about, company.contact])
    expect(companyPagePutSchema.parse(page).body).toContain('made up');
});

test('the ventures show each state of a card', () => {
  expect(ventures[0]?.venture.isPublic).toBe(true);
  expect(ventures.some(({ venture }) => !venture.isPublic)).toBe(true);
  expect(ventures.filter(({ plots, files }) => plots.length + files.length === 0)).toHaveLength(1);
  expect(
    ventures.filter(({ plots }) => plots[0] && plots.every(({ status }) => status === 'sold')),
  ).toHaveLength(1);
});

test('each file opens, and is of a type that its kind takes', async () => {
  const files = [...ventures.flatMap((venture) => venture.files), ...company.files];
  expect(new Set(files.map(({ kind }) => kind))).toEqual(
    new Set(['cover', 'layout', 'brochure', 'flyer', 'gallery']),
  );
  for (const { kind, title, bytes } of files) {
    mediaCreateSchema.parse({ kind, title });
    const isPdf = (await fileTypeFromBuffer(bytes))?.ext === 'pdf';
    expect(KIND_FILES[kind]).toContain(isPdf ? 'pdf' : 'image');
    if (isPdf) expect((await PDFDocument.load(new Uint8Array(bytes))).getPageCount()).toBeGreaterThan(0);
    else expect((await sharp(bytes).metadata()).width).toBeGreaterThan(1000);
  }
}, 60_000);

test('a hotspot is inside its plot, and a plot faces exactly the sides that have no neighbour', () => {
  for (const outline of OUTLINES) {
    const { width, height, plots } = planSite(outline);
    const plotAt = (x: number, y: number) =>
      plots.find(({ box }) => x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height)
        ?.plot;
    for (const { box, plot } of plots) {
      const [x, y] = [plot.hotspotX * width, plot.hotspotY * height];
      expect(plotAt(x, y)).toBe(plot);
      const beyond = {
        N: plotAt(x, box.y - 1),
        S: plotAt(x, box.y + box.height + 1),
        E: plotAt(box.x + box.width + 1, y),
        W: plotAt(box.x - 1, y),
      };
      expect(
        Object.entries(beyond)
          .flatMap(([side, next]) => (next ? [] : [side]))
          .join(''),
      ).toBe(plot.facing);
    }
  }
}, 60_000);

test('a site is the same on every run', () => {
  expect(OUTLINES.map((outline) => planSite(outline).plots.map(({ plot }) => plot))).toEqual(
    ventures.map(({ plots }) => plots),
  );
});
