import { AxeBuilder } from '@axe-core/playwright'

import { ACCENTS } from '@/src/types/settings'

import { expect, test } from './support'
import { PODCAST } from './support/samples'
import { tour } from './support/tour'

async function seriousFaults(page, options) {
  const { violations } = await new AxeBuilder({ page })
    .include('main')
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'], ...options })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`))
}

async function expectContrastInEachAccent(page) {
  for (const accent of ACCENTS) {
    await page.evaluate((accent) => window.haversack.runtime.settings.update({ accent }), accent)
    expect(await seriousFaults(page, { runOnly: ['color-contrast'] }), accent).toEqual([])
  }
}

for (const [locale, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark']
]) {
  test.describe(() => {
    test.use({ locale, colorScheme, viewport: { width: 360, height: 740 }, contextOptions: { reducedMotion: 'reduce' } })

    test(`axe finds nothing serious on any screen (${locale}, ${colorScheme}, reduced motion)`, async ({ page, dev: _opened }) => {
      test.setTimeout(600_000)
      await tour(page, locale, async (stop) => expect.soft(await seriousFaults(page), stop).toEqual([]))
    })
  })
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(() => {
    test.use({ colorScheme })

    test(`text has enough contrast in each of the 8 accents (${colorScheme})`, async ({ page, dev, app }) => {
      await dev.subscribe('podcast')
      await app.openList(PODCAST)
      await app.button('Play').first().tap()
      await app.button('Pause').first().tap()
      await expectContrastInEachAccent(page)
      await app.button(/^Open player/).tap()
      await app.button('Transcript').tap()
      await expectContrastInEachAccent(page)
    })
  })
}
