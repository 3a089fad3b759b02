import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

export const PHONE = { width: 390, height: 844 };

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
}
