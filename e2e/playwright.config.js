const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PORT = process.env.PREVIEW_PORT ?? 8090;
const BASE_URL = `http://127.0.0.1:${PORT}`;
const BUILD_TIMEOUT_MS = 600000;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
      { encoding: 'utf8' },
    ).trim()
  );
}

module.exports = defineConfig({
  outputDir: '../build/e2e',
  timeout: 120000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: ['flows', 'screenshots', 'timings'].map(name => ({
    name,
    testDir: name,
  })),
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 20000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '..',
    url: `${BASE_URL}/dev/index.bundle?platform=web&dev=true`,
    timeout: BUILD_TIMEOUT_MS,
    reuseExistingServer: true,
  },
});
