const { existsSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined makes Playwright use the browser that `npx playwright install` downloads. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  // A worker keeps a browser and a server busy, but also waits for the app's timers.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'bench', testDir: 'bench', workers: 1, timeout: 300_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { isSeeded: true } },
  ],
});
