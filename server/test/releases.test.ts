import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { version } from '../../package.json';
import { readEverything } from './releases/answers';
import { runCommand } from './support/command';
import { serveSignedIn } from './support/process';
import { DATABASES, emptyPlace } from './support/server';

const FOLDER = fileURLToPath(new URL('releases/', import.meta.url));
const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.*)\.tar\.gz$/.exec(name)?.[1] ?? []);

test('this release has left its data', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('the data of release %s', (release) => {
  const backup = `${FOLDER}${release}.tar.gz`;

  async function expectWhole(place) {
    const { employee } = await serveSignedIn(place);
    const answers = await readEverything(employee);
    expect(answers).toMatchObject(JSON.parse(readFileSync(`${FOLDER}${release}.json`, 'utf8')));
    const venture = answers['/ventures'].find(({ availablePlots }) => availablePlots > 0);
    const plot = answers[`/ventures/${venture.id}/plots`].plots.find(({ status }) => status === 'available');
    expect((await employee.move(plot, 'sold')).status).toBe(200);
    expect(await employee.miscounted()).toEqual([]);
  }

  test('opens as a data folder', async () => {
    const place = await emptyPlace();
    await extract({ file: backup, cwd: place.DATA_DIR });
    await expectWhole(place);
  });

  test.each(DATABASES)('restores into %s', async (database) => {
    const place = await emptyPlace(database);
    expect((await runCommand(['restore', backup], place)).status).toBe(0);
    await expectWhole(place);
  });
});
