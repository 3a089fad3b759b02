import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

export const PHONE = { width: 390, height: 844 };

/** A browser that can reach nothing but this machine. */
export function launchBrowser() {
  const args = [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ];
  return chromium.launch({ executablePath: findChromium(), args });
}
