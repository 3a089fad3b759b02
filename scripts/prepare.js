// npm runs this before it packs the project, which it also does to install it from git. It runs it after an
// install in the checkout too, where nothing needs building yet.
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from './setup.js';
import { ROOT } from './steps.js';

const { INIT_CWD = ROOT, npm_command: command } = process.env;
const calledFromCheckout = join(realpathSync(INIT_CWD), sep).startsWith(ROOT);
if (command === 'pack' || command === 'publish' || !calledFromCheckout) await build();
