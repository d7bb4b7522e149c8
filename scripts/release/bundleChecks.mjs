import { readFileSync } from 'node:fs';
import { readJson, resolveProjectPath } from './project.mjs';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_JAVASCRIPT_BYTES = 3.5 * BYTES_PER_MEGABYTE;

export function formatSize(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function listDevSources(sourceMapPath) {
  const devDirectory = resolveProjectPath('dev/');

  return readJson(sourceMapPath).sources.filter(source =>
    source.startsWith(devDirectory),
  );
}

export function findBundleErrors({ platform, javaScriptPath, sourceMapPath }) {
  const javaScript = readFileSync(javaScriptPath);
  const errors = listDevSources(sourceMapPath).map(
    source => `the bundle contains the development file ${source}.`,
  );

  if (javaScript.length >= MAX_JAVASCRIPT_BYTES) {
    errors.push(
      `the bundle is ${formatSize(javaScript.length)}; the limit is ${formatSize(MAX_JAVASCRIPT_BYTES)}.`,
    );
  }

  return errors.map(error => `${platform}: ${error}`);
}
