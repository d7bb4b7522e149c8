import { statSync } from 'node:fs';
import { findAutolinkingErrors } from './release/autolinking.mjs';
import { buildBundle } from './release/buildBundle.mjs';
import { findBundleErrors, formatSize } from './release/bundleChecks.mjs';
import { PLATFORMS } from './release/project.mjs';

const errors = findAutolinkingErrors();

// Sequential, because loading metro.config.js empties NativeWind's generated
// styles for every platform.
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const javaScriptSize = formatSize(statSync(bundle.javaScriptPath).size);
  const bytecodeSize = formatSize(statSync(bundle.bytecodePath).size);

  console.log(
    `${platform}: ${javaScriptSize} of JavaScript, ${bytecodeSize} of Hermes bytecode`,
  );
  errors.push(...findBundleErrors(bundle));
}

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Autolinking and both release bundles passed.');
}
