import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first Chromium executable on PATH. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ||
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));

  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}
