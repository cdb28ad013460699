import type { Locator } from '@playwright/test'

import { DAWN, MOON, THUNDER, TIDES } from './player/steps'
import { expect, test } from './support'
import { PODCAST } from './support/samples'

/** The second tap lands once the first has done its work, as it does on a quick phone. */
async function doubleTap(target: Locator, firstHasActed: () => Promise<unknown>) {
  const { mouse } = target.page()
  await target.click()
  await firstHasActed()
  await mouse.down({ clickCount: 2 })
  await mouse.up({ clickCount: 2 })
}

test('a double tap on Back up makes one file', async ({ app, page }) => {
  const files: string[] = []
  page.on('download', (download) => files.push(download.suggestedFilename()))
  await app.tab('Settings').tap()
  await doubleTap(app.button(/^Back up/), () => expect.poll(() => files).toHaveLength(1))
  await app.saveFile(/^Export OPML/)
  expect(files).toEqual([expect.any(String), expect.stringMatching(/opml$/)])
})

test('a double tap does not reach the control that its first tap puts under the finger', async ({ app, dev }) => {
  await dev.subscribe('podcast')
  await dev.set({ slowDownloads: true })
  await app.openList(PODCAST)
  const download = app.rows.getByRole('button', { name: 'Download', exact: true }).first()
  await doubleTap(download, () => expect(app.button('Cancel download')).toHaveCount(1))
  await download.tap()
  await expect(app.button('Cancel download')).toHaveCount(2)
})

test('a double tap on Remove takes one episode out of Up next, and does nothing else', async ({ app, dev, page }) => {
  await page.setViewportSize({ width: 320, height: 400 })
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  for (const title of [TIDES, THUNDER, MOON, DAWN]) {
    await app.row(title).getByRole('button', { name: 'More options' }).tap()
    await app.choose('Play last')
  }
  await page.goto('/up-next')
  await app.row(TIDES).getByRole('button', { name: 'More options' }).tap()
  await doubleTap(app.button(/^Remove/), () => expect(app.rows).toHaveCount(3))
  await expect(app.row(TIDES)).toBeHidden()
  await app.button('Undo').tap()
  await expect(app.rows).toHaveCount(4)
  await expect(page).toHaveURL(/up-next/)
})

test('a double tap on Cancel download spares the row that moves up', async ({ app, dev }) => {
  await dev.subscribe('podcast')
  await dev.set({ connection: 'offline' })
  await app.openList(PODCAST)
  for (const title of [TIDES, THUNDER]) await app.row(title).getByRole('button', { name: 'Download', exact: true }).tap()
  await app.tab('Downloads').tap()
  await doubleTap(app.button('Cancel download').first(), () => expect(app.rows).toHaveCount(1))
  await dev.set({ connection: 'wifi' })
  await expect(app.button('Delete download')).toHaveCount(1)
})
