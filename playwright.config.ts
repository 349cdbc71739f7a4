import fs from 'node:fs';
import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_URL,
  APP_URL,
  MAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  USES_RUNNING_SERVERS,
} from './e2e/support/environment';

function findChromiumOnPath(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}

const servers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    command: [
      'dev/start-server.sh --temporary-database --host 127.0.0.1',
      `--port ${new URL(API_URL).port}`,
      `--mail-directory "${MAIL_DIRECTORY}"`,
    ].join(' '),
    url: `${API_URL}/health`,
    // The default SIGKILL would prevent the server from dropping its database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  {
    name: 'App',
    cwd: 'dev',
    command: [
      // Without --clear, Metro's cache keeps the API address of an earlier export.
      'npx expo export --platform web --clear',
      `node ../e2e/support/serveApp.js dist ${new URL(APP_URL).port}`,
    ].join(' && '),
    env: { EXPO_PUBLIC_API_URL: API_URL },
    url: APP_URL,
    // An export with an empty Metro cache takes minutes on two cores.
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: USES_RUNNING_SERVERS ? [] : servers,
  use: {
    baseURL: APP_URL,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
});
