import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The Chromium on PATH, or the one that CHROMIUM names. */
export function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));
  const found = process.env.CHROMIUM || onPath;
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its program.');
  return found;
}

export const launchOptions = () => ({ executablePath: findChromium() });

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };
