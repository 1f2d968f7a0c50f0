import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium-path';

const STATIC_PREVIEW_PORT = 8090;
/** Set this to the address of `npm run dev` to skip the static build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 1_800_000 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && npx serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://localhost:${STATIC_PREVIEW_PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: STATIC_PREVIEW_PORT,
        timeout: 900_000,
      },
});
