import { defineConfig } from '@playwright/test'

import { launchOptions } from './e2e/support/chromium'

// With a port of its own, a run has its own build and results, and uses a server that is already running there.
const port = Number(process.env.E2E_PORT ?? 8090)
const build = `dist/web-${port}`

// A page lives for seconds, too short to repay optimizing its code or starting more processes for it.
const SHORT_VISIT_FLAGS = [
  '--js-flags=--max-opt=1 --liftoff-only',
  '--disable-site-isolation-trials',
  '--in-process-gpu',
  '--disable-software-rasterizer'
]

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  // A test spends part of its time waiting, so two would leave two cores idle for that part.
  workers: 3,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { ...launchOptions, args: [...(launchOptions.args ?? []), ...SHORT_VISIT_FLAGS] }
  },
  webServer: {
    command: `npm run -s expo -- export -p web --no-minify --output-dir ${build} dev && npx tsx dev/server/serve.ts dev/${build} ${port}`,
    cwd: __dirname,
    port,
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    timeout: 600_000
  }
})
