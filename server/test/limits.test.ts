import { LIMITS, REFUSALS } from '@plot/domain';
import { crc32 } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { plotIn, sheetOf, VENTURE } from './support/client';
import { pdfOf, picture, storedFiles } from './support/files';
import { serveSignedIn } from './support/process';
import { DATABASES, emptyPlace } from './support/server';

/** A tiny PNG whose header claims a size, so that decoding it would be the mistake. */
async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const refusal = (status, text) => ({ status, body: { message: expect.stringContaining(text) } });

describe.each(DATABASES)('with a 128 MB heap, on %s', (database) => {
  async function start() {
    const place = await emptyPlace(database);
    const { employee } = await serveSignedIn({ ...place, NODE_OPTIONS: '--max-old-space-size=128' });
    return { place, employee, ...(await employee.addVenture()) };
  }

  test('a venture takes 20,000 plots and no more', async () => {
    const { employee, venture, sector } = await start();
    expect(await employee.paste(venture.id, sheetOf(LIMITS.plotsPerVenture + 1))).toMatchObject(
      refusal(422, '20,000'),
    );
    expect((await employee.paste(venture.id, sheetOf(LIMITS.plotsPerVenture))).body.added).toBe(20_000);
    expect(await employee.paste(venture.id, sheetOf(1, 30_000))).toMatchObject(refusal(422, '20,000'));
    expect(await employee.post('/plots', plotIn(sector, { plotNumber: 'X' }))).toMatchObject(
      refusal(422, '20,000'),
    );
    expect(await employee.miscounted()).toEqual([]);
  });

  test('a paste over 5 MB is refused, and odd text under it does no harm', async () => {
    const { employee, venture } = await start();
    for (const size of [LIMITS.pastedBytes + 1, 60 * 2 ** 20]) {
      expect(await employee.paste(venture.id, 'x'.repeat(size))).toMatchObject(
        refusal(413, REFUSALS.pasteTooLarge),
      );
    }
    for (const filler of ['\n', '\t', '"', 'x', '1,E,2\n', '\t\n']) {
      const text = 'Plot No,Facing,Area\n'.padEnd(LIMITS.pastedBytes, filler);
      expect((await employee.paste(venture.id, text)).status, JSON.stringify(filler)).toBe(422);
    }
  });

  test('a venture takes 500 sectors, and there can be 2,000 ventures', async () => {
    const { employee, venture } = await start();
    const rows = Array.from({ length: LIMITS.sectorsPerVenture - 1 }, (_, at) => `${at + 1},S${at},E,200`);
    await employee.paste(venture.id, ['Plot No,Sector,Facing,Area', ...rows].join('\n'));
    expect(await employee.post('/sectors', { ventureId: venture.id, name: 'More' })).toMatchObject(
      refusal(422, '500'),
    );

    const fill = async () => {
      for (;;) {
        const answer = await employee.post('/ventures', VENTURE);
        if (answer.status !== 201) return answer;
      }
    };
    expect(await Promise.all(Array.from({ length: 8 }, fill))).toMatchObject(
      Array(8).fill(refusal(422, '2,000')),
    );
    expect((await employee.get('/ventures')).body).toHaveLength(LIMITS.ventures);
  });

  test('huge files, images and bodies are refused', async () => {
    const { employee, place } = await start();
    expect(await employee.upload({ kind: 'brochure' }, pdfOf(150 * 2 ** 20))).toMatchObject(
      refusal(413, '20 MB'),
    );
    for (const side of [10_001, 60_000]) {
      expect(await employee.upload({ kind: 'gallery' }, await pngClaiming(side, side))).toMatchObject(
        refusal(413, '100 megapixels'),
      );
    }
    expect(await employee.post('/ventures', { ...VENTURE, description: 'x'.repeat(2 ** 23) })).toMatchObject(
      refusal(413, 'too much'),
    );
    expect(storedFiles(place.DATA_DIR)).toEqual([]);
    const largest = await picture(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await employee.upload({ kind: 'gallery' }, largest)).status).toBe(201);
  });
});
