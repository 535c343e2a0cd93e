import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { OperatorError } from '../../server/platform/errors.js';
import { loadEnvironment } from '../../server/platform/settings.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const { CHROMIUM_PATH, PATH } = loadEnvironment();
  const pathCandidates = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...pathCandidates, ...MACOS_PATHS];
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new OperatorError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
