import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = (): string => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(
        ', ',
      )} is on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
};
