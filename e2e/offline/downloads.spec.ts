import type { Page } from '@playwright/test'

import { RELAY_PATH } from '@/dev/protocol'
import { MINUTE } from '@/src/utils/time'

import { DAWN, MOON, position, THUNDER, TIDES } from '../player/steps'
import { expect, test } from '../support'
import { PODCAST } from '../support/samples'
import type { App } from '../support/app'

async function download(app: App, ...titles: string[]) {
  for (const title of titles) await app.row(title).getByRole('button', { name: 'Download', exact: true }).tap()
}

const group = (page: Page, state: string, count: number) => page.getByRole('heading', { name: new RegExp(`${state}\\W+${count}`) })

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
})

test('downloads show their progress, and can be paused, cancelled and deleted', async ({ page, dev, app }) => {
  await dev.set({ slowDownloads: true, connection: 'offline' })
  await download(app, TIDES, THUNDER)
  await app.tab('Downloads').tap()
  await expect(group(page, 'Queued', 2)).toBeVisible()
  await dev.set({ connection: 'wifi' })
  const amount = app.text(/\b[1-9]\d* KB of 235 KB/)
  await expect.poll(() => amount.innerText()).not.toBe(await amount.innerText())

  await app.button('Pause all').tap()
  await expect(app.text('Downloads are paused')).toBeVisible()
  await expect(group(page, 'Queued', 2)).toBeVisible()
  await app.rows.filter({ hasText: THUNDER }).getByRole('button', { name: 'Cancel download' }).tap()
  await dev.set({ slowDownloads: false })
  await app.button('Resume').last().tap()
  await expect(group(page, 'Downloaded', 1)).toBeVisible()
  await expect(app.text(/^2\d\d KB of 2 GB$/)).toBeVisible()

  await app.button('Delete download').tap()
  await app.choose('Delete')
  await expect(app.text('No downloads yet')).toBeVisible()
  await dev.moveClock(2 * MINUTE)
  await expect(app.text('0 KB of 2 GB')).toBeVisible()
})

test('a download that keeps failing says why, and can be retried', async ({ page, dev, app, expectedErrors }) => {
  expectedErrors.push(/ERR_CONNECTION_RESET/)
  await page.route(RELAY_PATH, (route) => route.abort('connectionreset'))
  await download(app, TIDES)
  await app.tab('Downloads').tap()
  await expect(app.text('Waiting to try again')).toBeVisible()
  await expect.poll(() => dev.moveClock(MINUTE).then(() => group(page, 'Failed', 1).isVisible())).toBe(true)
  await expect(app.rows).toContainText('The connection failed')

  await page.unrouteAll()
  await app.button('Retry download').tap()
  await expect(group(page, 'Downloaded', 1)).toBeVisible()
})

test('on mobile data each download waits for Wi-Fi, until told to go ahead', async ({ page, dev, app }) => {
  await dev.set({ connection: 'cellular' })
  await download(app, TIDES)
  await app.button('Download now').tap()
  await expect(app.item(TIDES)).toHaveAccessibleName(/Downloaded/)

  await download(app, THUNDER)
  await app.tab('Downloads').tap()
  await expect(group(page, 'Queued', 1)).toBeVisible()
  await expect(app.text('Waiting for Wi-Fi').first()).toBeVisible()
  await app.button('Download now').first().tap()
  await expect(group(page, 'Downloaded', 2)).toBeVisible()
})

test('behind a VPN the answer is asked for once', async ({ dev, app }) => {
  await dev.set({ connection: 'unknown' })
  await download(app, TIDES)
  await expect(app.text('Waiting, since this network may not be Wi-Fi')).toBeVisible()
  await app.button('Download now').tap()
  await download(app, THUNDER)
  await expect(app.button('Delete download')).toHaveCount(2)
})

test('a download that would pass the cache limit asks first, and removes nothing unread', async ({ page, dev, app }) => {
  // Settings offers no limit small enough for the samples.
  await page.evaluate(async () => (await window.haversack.runtime.services()).settings.update({ cacheLimitMb: 1 }))
  const published = await dev.publish('podcast')
  await app.chooseFor(PODCAST, 'Refresh')
  await download(app, published, TIDES, THUNDER, MOON)
  await expect(app.button('Delete download')).toHaveCount(4)

  await download(app, DAWN)
  await expect(app.overlay).toContainText('Over the cache limit')
  await app.choose('Download anyway')
  await app.tab('Downloads').tap()
  await expect(group(page, 'Downloaded', 5)).toBeVisible()
  await expect(app.text(/^1\.\d MB of 1 MB$/)).toBeVisible()
})

test('a download that a restart cuts short finishes afterwards, and plays offline', async ({ page, dev, app }) => {
  await dev.set({ slowDownloads: true })
  await download(app, TIDES)
  await expect(app.row(TIDES).getByRole('progressbar')).toBeVisible()

  await page.goto('/downloads')
  await expect(group(page, 'Downloading', 1)).toBeVisible()
  await dev.set({ slowDownloads: false })
  await expect(group(page, 'Downloaded', 1)).toBeVisible()
  await dev.goOffline()
  await app.button(new RegExp(TIDES)).tap()
  await app.button('Play').tap()
  await expect.poll(() => position(page)).toBeGreaterThan(0)
})
