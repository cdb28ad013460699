import type { Locator } from '@playwright/test'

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
