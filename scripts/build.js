// `npm run build`, or `npm run build -- server` for the server alone.
import { build, buildServer, install } from './setup.js';

if (process.argv[2] === 'server') await install().then(buildServer);
else await build();
