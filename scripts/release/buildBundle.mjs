import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath, runReactNative } from './project.mjs';

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// hermes-compiler is React Native's dependency, and the one Gradle and Xcode run.
const HERMES_COMPILER_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  HERMES_COMPILERS[process.platform],
);

/** Writes the minified bundle, its source map and its bytecode to build/release/. */
export function buildBundle(platform) {
  const outputDirectory = resolveProjectPath('build/release', platform);
  const javaScriptPath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = path.join(outputDirectory, 'index.bundle.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${javaScriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  execFileSync(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, javaScriptPath],
    { stdio: 'inherit' },
  );

  return { platform, javaScriptPath, sourceMapPath, bytecodePath };
}
