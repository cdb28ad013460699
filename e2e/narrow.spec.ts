import type { Locator } from '@playwright/test'

import ta from '@/src/locales/ta.json'

import { expect, test } from './support'

// Tamil has the longest labels.
test.use({ locale: 'ta', viewport: { width: 320, height: 640 } })

const isCut = (text: Locator): Promise<boolean> =>
  text.evaluate(
    ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) => scrollWidth > clientWidth || scrollHeight > clientHeight * 1.4
  )

test('long labels wrap, and chips that do not fit wait behind an arrow unless one is chosen', async ({ app, dev, page }) => {
  await dev.subscribe('news', 'podcast')
  expect(await isCut(app.text(ta.pack.title))).toBe(false)
  await app.openList(ta.feeds.allItems)
  expect(await isCut(page.getByRole('heading', { name: ta.feeds.allItems }))).toBe(false)

  const [arrow, lastChip] = [app.button(ta.common.showMore), app.checkbox(ta.downloads.state.done)]
  await expect(arrow).toBeVisible()
  await expect(lastChip).not.toBeInViewport()
  await page.setViewportSize({ width: 640, height: 320 })
  await expect(arrow).toBeHidden()
  await page.setViewportSize({ width: 320, height: 640 })
  await arrow.tap()
  await expect(lastChip).toBeInViewport({ ratio: 1 })

  await app.checkbox(ta.downloads.episodes).tap()
  await app.listLoaded()
  await app.button(ta.common.moreFor.replace('{{name}}', ta.feeds.allItems)).tap()
  await app.choose(ta.list.select)
  await app.button(ta.import.selectAll).tap()
  await app.button(ta.common.back).tap()
  await expect(app.checkbox(ta.downloads.episodes)).toBeInViewport({ ratio: 1 })
  await expect(arrow).toBeHidden()
})
