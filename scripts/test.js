// `npm test`: every check, the quickest first.
import { build, EXPO } from './setup.js';
import { run } from './steps.js';

await build();
run('npm run lint');
// Writes the types of the app's routes.
run('expo customize tsconfig.json', EXPO);
run('npm run typecheck');
run('vitest run --root domain');
run('vitest run --root server');
run('jest', EXPO);
run('expo export --platform ios --platform android --output-dir dist/phones', EXPO);
const { findChromium } = await import('./chromium.js');
run('vitest run --config e2e/vitest.config.ts', { env: { CHROME_PATH: findChromium() } });
