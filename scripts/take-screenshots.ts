// Run through Playwright by `npm run screenshots`, which builds and serves the app.
import { test } from '@/e2e/support'
import { tour } from '@/e2e/support/tour'

const FOLDER = 'fastlane/metadata/android/en-US/images/phoneScreenshots'
const LISTING = [
  { stop: 'list', colorScheme: 'light' },
  { stop: 'reader', colorScheme: 'light' },
  { stop: 'player', colorScheme: 'dark' },
  { stop: 'pack', colorScheme: 'light' },
  { stop: 'podcasts', colorScheme: 'dark' },
  { stop: 'feeds', colorScheme: 'light' }
]

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(() => {
    // Google Play takes nothing taller than twice its width.
    test.use({ colorScheme, viewport: { width: 405, height: 810 }, deviceScaleFactor: 2 })

    test(`the store's ${colorScheme} screenshots`, async ({ page, dev: _opened }) => {
      test.slow()
      await tour(page, 'en', async (stop) => {
        const number = LISTING.findIndex((shot) => shot.stop === stop && shot.colorScheme === colorScheme) + 1
        if (number > 0) await page.screenshot({ path: `${FOLDER}/${number}.jpg`, quality: 88, style: 'aside { display: none }' })
      })
    })
  })
}
