import { defineConfig } from '@playwright/test'

import config from '@/playwright.config'

// Apart from the tests' own, so that running those never rewrites the store's pictures.
export default defineConfig({ ...config, testDir: '.', testMatch: 'take-screenshots.ts', outputDir: '../test-results/screenshots' })
