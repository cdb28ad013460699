import type { Locator } from '@playwright/test'

import de from '@/src/locales/de.json'
import ja from '@/src/locales/ja.json'

import { expect, test } from './support'
import { NEWS, STORIES } from './support/samples'

const colourOf = (text: Locator) => text.evaluate((element) => getComputedStyle(element).color)

test('theme and accent apply at once and survive a restart', async ({ app, page }) => {
  await app.tab('Settings').tap()
  const [heading, label] = [app.text('Appearance'), app.text('Language')]
  const lightText = await colourOf(label)
  await app.button(/^Theme/).tap()
  await app.choose('Dark')
  await expect(label).not.toHaveCSS('color', lightText)

  const teal = await colourOf(heading)
  await page.getByRole('radio', { name: 'Rose' }).tap()
  await expect(heading).not.toHaveCSS('color', teal)
  const rose = await colourOf(heading)
  await page.reload()
  await expect(heading).toHaveCSS('color', rose)
})

test('choices apply to a list that is already open, and survive a restart with the marks made', async ({ app, dev, page, touch }) => {
  const choices = { 'Default sort': 'Oldest first', 'Refresh interval': '15 min', 'Keep read items': '90 days', 'Cache limit': '500 MB' }
  await dev.subscribe('news')
  await app.openList(NEWS)
  await touch.swipe(app.item(STORIES[4]), { x: 200 })
  await touch.swipe(app.item(STORIES[3]), { x: -200 })
  await app.tab('Settings').tap()
  for (const [setting, value] of Object.entries(choices)) {
    await app.button(new RegExp(`^${setting}`)).tap()
    await app.choose(value)
  }
  await app.switch('Hide read items').tap()
  await app.switch('Wi-Fi only').tap()
  expect(await dev.log('schedule')).toContain('Background task every 15 minutes')
  await app.tab('Feeds').tap()
  await expect(app.rows.first()).toContainText(STORIES[4])

  await page.reload()
  await expect(app.rows.first()).toContainText(STORIES[4])
  await expect(app.item(STORIES[4])).not.toHaveAccessibleName(/Unread/)
  await expect(app.item(STORIES[3])).toHaveAccessibleName(/Starred/)
  await app.tab('Settings').tap()
  for (const [setting, value] of Object.entries(choices)) await expect(app.button(`${setting} ${value}`)).toBeVisible()
  await expect(app.switch('Wi-Fi only')).not.toBeChecked()
})

test('a language applies at once, and the long list reopens at it', async ({ app }) => {
  await app.tab('Settings').tap()
  await app.button(/^Language/).tap()
  await app.choose('Svenska')
  await expect(app.tab('Inställningar')).toBeVisible()
  await app.button(/Svenska$/).tap()
  await expect(app.overlay.getByRole('radio', { checked: true })).toBeInViewport()
})

test('damaged stored settings give way to the defaults, and sound ones stay', async ({ app, page }) => {
  async function startWith(stored: string) {
    await page.evaluate((value) => localStorage.setItem('settings', value), stored)
    await page.goto('/settings')
  }

  await startWith('{"theme":"dark","accent":"tartan","defaultSort":7}')
  await expect(app.button('Theme Dark')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked()
  await expect(app.button('Default sort Newest first')).toBeVisible()

  await startWith('{"theme":"da')
  await expect(app.button('Theme Follow the system')).toBeVisible()
})

test('About gives the version and the catalog’s licences', async ({ app }) => {
  await app.tab('Settings').tap()
  await app.button(/^About/).tap()
  await expect(app.text(/^Version \d/)).toBeVisible()
  await app.button('Licence notices').tap()
  await expect(app.overlay).toContainText('Permission is hereby granted')
})

for (const [locale, { settings }] of Object.entries({ de, ja })) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height: 640 } })

    test(`on a narrow phone no tab is cut, title broken or explanation scrolled away (${locale})`, async ({ app, page }) => {
      await app.tab(settings.title).tap()
      const labels = page.getByRole('tab').locator('[dir]')
      expect(await labels.evaluateAll((all) => all.filter((label) => label.scrollWidth > label.clientWidth).length)).toBe(0)

      await app.button(new RegExp(`^${settings.refreshInterval}`)).tap()
      expect((await app.overlay.getByRole('heading').boundingBox())?.height).toBeLessThan(36)
      await page.touchscreen.tap(5, 320)
      await app.button(new RegExp(`^${settings.cacheLimit}`)).tap()
      await expect(app.overlay.getByRole('radio').first()).toBeInViewport({ ratio: 1 })
      await expect(app.text(settings.cacheLimitHint)).toBeInViewport({ ratio: 1 })
    })
  })
}
