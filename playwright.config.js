import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/findChromium.js';

// Set SIANG_PREVIEW_URL to test a running `npm run dev` instead of a new production export.
const runningPreviewUrl = process.env.SIANG_PREVIEW_URL;
const EXPORT_PORT = 8091;
const exportUrl = `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  reporter: 'list',
  workers: 1,
  // A development server bundles on the first request, which counts towards a test's timeout.
  timeout: runningPreviewUrl ? 180000 : 60000,
  expect: { timeout: 15000 },
  use: {
    baseURL: runningPreviewUrl ?? exportUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run export:preview && node scripts/servePreviewExport.js ${EXPORT_PORT}`,
        url: exportUrl,
        timeout: 600000,
      },
});
