import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`
);

/** Returns the path of the system's Chromium, or exits with a message if there is none. */
export function findChromium() {
  const commandPaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name))
  );
  const executablePath = [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    console.error('Chromium is required for the browser tests: no `chromium` was found on PATH.');
    process.exit(1);
  }
  return executablePath;
}
