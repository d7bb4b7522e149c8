const { parseArgs } = require('node:util');
const Metro = require('metro');

async function servePreview() {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '8090' } },
  });
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
    port: Number(values.port),
  });
  await Metro.runServer(config, { host: '127.0.0.1' });
  console.log(`Sorrel is at http://127.0.0.1:${values.port}`);
}

servePreview();
