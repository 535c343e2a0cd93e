// Builds the production bundle of each platform into dist/, and runs the checks
// on the native projects that need no SDK.
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  checkAutolinking,
  checkBytecodeSize,
  checkProductionSources,
} from './bundle/checks.mjs';
import { listNativeLibraries } from './bundle/nativeLibraries.mjs';
import {
  buildBundle,
  compileBytecode,
  PROJECT_ROOT,
  readAutolinkedLibraries,
  runCodegen,
} from './bundle/toolchain.mjs';

const PLATFORMS = ['android', 'ios'];

function buildPlatform(platform, autolinkedLibraries) {
  const outputDirectory = path.join(PROJECT_ROOT, 'dist', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  console.log(`${platform}: running codegen, Metro and Hermes`);
  runCodegen(platform, outputDirectory);

  const { bundlePath, sourcePaths } = buildBundle(platform, outputDirectory);
  checkProductionSources(sourcePaths);

  const nativeLibraries = listNativeLibraries(PROJECT_ROOT, sourcePaths);
  checkAutolinking(platform, nativeLibraries, autolinkedLibraries);

  const bytecodePath = compileBytecode(bundlePath);
  const byteCount = statSync(bytecodePath).size;
  checkBytecodeSize(byteCount);

  console.log(
    `${path.relative(PROJECT_ROOT, bytecodePath)}: ${(byteCount / 1e6).toFixed(2)} MB, ` +
      `${sourcePaths.length} modules, ${nativeLibraries.length} native libraries`,
  );
}

try {
  const autolinkedLibraries = readAutolinkedLibraries();
  for (const platform of PLATFORMS) {
    buildPlatform(platform, autolinkedLibraries);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
