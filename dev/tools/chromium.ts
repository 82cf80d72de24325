import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return found;
}

/** Playwright's launch options for the Chromium installed on this computer. */
export const chromiumOptions = (...args: string[]) => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-quic', ...args],
});
