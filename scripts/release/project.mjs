import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const PLATFORMS = ['android', 'ios'];

export function resolveProjectPath(...segments) {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

export function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the command's stdout and throws on a non-zero exit code. */
export function runReactNative(commandArguments) {
  return execFileSync(
    process.execPath,
    [
      resolveProjectPath('node_modules/react-native/cli.js'),
      ...commandArguments,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
