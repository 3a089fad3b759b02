// `npm start` and `npm run demo`.
import { build, runCommand } from './setup.js';

await build();
await runCommand(['serve', ...process.argv.slice(2)]);
