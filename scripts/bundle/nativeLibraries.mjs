import { readdirSync } from 'node:fs';
import path from 'node:path';

// Matches the innermost package directory of a path, and captures the package name.
const PACKAGE_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function hasNativeCode(packageDirectory) {
  return readdirSync(packageDirectory).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

/** Names the bundled packages that have native code, transitive ones included. */
export function listNativeLibraries(projectRoot, sourcePaths) {
  const namesByDirectory = new Map();
  for (const sourcePath of sourcePaths) {
    const [directory, name] = sourcePath.match(PACKAGE_PATTERN) ?? [];
    if (name && name !== 'react-native') {
      namesByDirectory.set(path.join(projectRoot, directory), name);
    }
  }
  return [...namesByDirectory.keys()]
    .filter(hasNativeCode)
    .map(directory => namesByDirectory.get(directory));
}
