import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const STATIC_SERVER_PORT = 4173;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim();

/** Set it to test a running `npm run dev` instead of a static build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  workers: 2,
  // A stalled CI machine can break a timed gesture. The report marks a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && serve dev/preview/dist --no-clipboard --listen tcp://127.0.0.1:${STATIC_SERVER_PORT}`,
        env: {
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          NO_UPDATE_CHECK: '1',
        },
        port: STATIC_SERVER_PORT,
        timeout: 600_000,
      },
});
