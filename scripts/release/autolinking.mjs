import { readdirSync } from 'node:fs';
import {
  PLATFORMS,
  readJson,
  resolveProjectPath,
  runReactNative,
} from './project.mjs';

function hasNativeCode(packageName) {
  return readdirSync(resolveProjectPath('node_modules', packageName)).some(
    entry => PLATFORMS.includes(entry) || entry.endsWith('.podspec'),
  );
}

/** Includes modules/, so that a local module missing from package.json fails. */
function listNativePackages() {
  const { dependencies } = readJson(resolveProjectPath('package.json'));
  const installedNames = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  const localNames = readdirSync(resolveProjectPath('modules'))
    .filter(entry => !entry.startsWith('.'))
    .map(
      directory =>
        readJson(resolveProjectPath('modules', directory, 'package.json')).name,
    );

  return [...new Set([...installedNames, ...localNames])];
}

export function findAutolinkingErrors() {
  const { dependencies } = JSON.parse(runReactNative(['config']));

  return listNativePackages().flatMap(packageName =>
    PLATFORMS.filter(
      platform => !dependencies[packageName]?.platforms[platform],
    ).map(platform => `${platform}: ${packageName} does not autolink.`),
  );
}
