import { fileURLToPath } from 'node:url';

// This file runs from server/src or, built, from server/dist. Both are one level below server/.
export const PUBLIC_DIR = fileURLToPath(new URL('../public', import.meta.url));
export const WEB_BUILD_DIR = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
export const JOB_PROGRAM = fileURLToPath(new URL('../dist/child.js', import.meta.url));
