const EXCLUDED_DIRECTORIES = ['bench/', 'dev/', 'server/', 'test/'];
const MAX_BYTECODE_BYTES = 7_000_000;

/** `sourcePaths` are relative to the project root. */
export function checkProductionSources(sourcePaths) {
  // With any other base directory, the prefixes below would never match.
  if (!sourcePaths.includes('index.js')) {
    throw new Error('sourcePaths does not list index.js');
  }
  const excludedPaths = sourcePaths.filter(sourcePath =>
    EXCLUDED_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  if (excludedPaths.length > 0) {
    throw new Error(
      `The production bundle contains ${excludedPaths.join(', ')}`,
    );
  }
}

/** `autolinkedLibraries` is the `dependencies` object of `react-native config`. */
export function checkAutolinking(platform, libraryNames, autolinkedLibraries) {
  const missingNames = libraryNames.filter(
    name => !autolinkedLibraries[name]?.platforms[platform],
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${missingNames.join(', ')}`,
    );
  }
}

export function checkBytecodeSize(byteCount) {
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode is ${byteCount} bytes; it must be under ${MAX_BYTECODE_BYTES}`,
    );
  }
}
