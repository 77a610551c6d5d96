import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first: it loads the preview with far less CPU time than a full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, a Chromium on PATH, or undefined for Playwright's own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
