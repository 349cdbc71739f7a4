import path from 'node:path';

const runningServerValues = [
  process.env.E2E_APP_URL,
  process.env.E2E_API_URL,
  process.env.E2E_MAIL_DIRECTORY,
];

/** When true, Playwright starts no server. */
export const USES_RUNNING_SERVERS = runningServerValues.every(Boolean);

if (!USES_RUNNING_SERVERS && runningServerValues.some(Boolean)) {
  throw new Error('Set all of E2E_APP_URL, E2E_API_URL and E2E_MAIL_DIRECTORY, or none.');
}

// Workers load this module again, and inherit the value from the runner.
process.env.E2E_RUN_ID ??= String(process.pid);

/** Playwright clears its output directory at start, so each run has its own. */
export const OUTPUT_DIRECTORY = path.join(__dirname, '../../test-results', process.env.E2E_RUN_ID);

export const APP_URL = process.env.E2E_APP_URL ?? 'http://127.0.0.1:8181';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8180';
export const MAIL_DIRECTORY = process.env.E2E_MAIL_DIRECTORY ?? path.join(OUTPUT_DIRECTORY, 'mail');
