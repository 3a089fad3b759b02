// `npm test`: every check, the quickest first.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build, EXPO } from './setup.js';
import { ROOT, run } from './steps.js';

const has = (path) => existsSync(join(ROOT, path));

await build();
run('npm run lint');
run('npm run typecheck');
run('vitest run --root domain');
run('vitest run --root server');
if (has('mobile/test')) run('jest', EXPO);
run('expo export --platform ios --platform android --output-dir dist/phones', EXPO);
if (has('e2e')) {
  const { findChromium } = await import('./chromium.js');
  run('vitest run --config e2e/vitest.config.ts', { env: { CHROME_PATH: findChromium() } });
}
