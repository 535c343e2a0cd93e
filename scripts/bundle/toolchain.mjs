import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

const REACT_NATIVE_CLI = 'node_modules/.bin/react-native';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
// The binaries that React Native's Gradle plugin runs.
const HERMES_COMPILER =
  process.platform === 'darwin'
    ? 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc'
    : 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

/** Returns stdout. On failure, throws with stdout too, where codegen logs its errors. */
function runCommand(command, commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(
    command,
    commandArguments,
    { cwd: PROJECT_ROOT, encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} failed:\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function readAutolinkedLibraries() {
  return JSON.parse(runCommand(REACT_NATIVE_CLI, ['config'])).dependencies;
}

export function runCodegen(platform, outputDirectory) {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    // Without it, React Native's own specs are written into node_modules.
    '--forceOutputPath',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
}

/** Returns the bundle's path, and its modules' paths relative to PROJECT_ROOT. */
export function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(REACT_NATIVE_CLI, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode builds: Hermes compiles unminified source.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bundlePath,
    sourcePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
  };
}

/** Writes index.hbc beside `bundlePath`, with a release build's flags, and returns its path. */
export function compileBytecode(bundlePath) {
  const bytecodePath = path.join(path.dirname(bundlePath), 'index.hbc');
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}
