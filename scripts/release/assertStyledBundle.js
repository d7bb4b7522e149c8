// The class as a key of the compiled rules. The name alone also occurs in JSX.
const COMPILED_STYLE_RULE = '"bg-background":{';

/**
 * Loading metro.config.js empties NativeWind's generated styles, so a second
 * Metro process can leave a release build unstyled with no error. Metro calls
 * this for every bundle, including those that Gradle and Xcode build.
 * @throws {Error} when the release bundle of `graph` has no compiled styles
 */
function assertStyledBundle(graph) {
  const { dev, platform } = graph.transformOptions;
  const hasStyles = ({ output }) =>
    output[0].data.code.includes(COMPILED_STYLE_RULE);
  if (!dev && !Array.from(graph.dependencies.values()).some(hasStyles)) {
    throw new Error(
      `The ${platform} release bundle has no NativeWind styles. Stop every other Metro process, then build again.`,
    );
  }
}

module.exports = { assertStyledBundle };
