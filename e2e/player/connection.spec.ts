import { SECOND } from '@/src/utils/time'

import { expect } from '../support'
import { PODCAST } from '../support/samples'
import { position, test, TIDES } from './steps'

test.beforeEach(async ({ page, dev, app }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  await app.item(TIDES).tap()
  await expect(page.getByRole('heading', { name: TIDES })).toBeVisible()
})

test('Acceptance 8: playing an episode offline', async ({ page, dev, app, sound }) => {
  await app.button('Download').tap()
  await expect(app.button('Delete download')).toBeVisible()
  await dev.goOffline()

  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: true })
  await expect.poll(() => position(page)).toBeGreaterThan(0)
  await app.button('Pause').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  const pausedAt = Math.floor((await sound()).second)

  await app.button('Back').tap()
  // The player reports its position twice a second.
  await expect(app.row(TIDES)).toContainText(new RegExp(`(${60 - pausedAt}|${61 - pausedAt}) s left`))
})

test('offline, an episode that was not downloaded says what it needs', async ({ dev, app, sound }) => {
  const note = app.text('Download needed to play offline')
  await dev.goOffline()
  await expect(note).toBeVisible()
  await app.button('Download').tap()
  await expect(app.text('Waiting for a connection')).toBeVisible()

  await dev.goOnline()
  await expect(app.button('Delete download')).toBeVisible()
  await dev.goOffline()
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
  await expect(note).toBeHidden()
})

test('a broken stream keeps its place, and Retry goes on from there', async ({ page, dev, app, sound, expectedErrors }) => {
  expectedErrors.push(/ERR_CONNECTION_RESET/)
  await page.route('**/tides.mp3', (route) => route.abort('connectionreset'))
  await app.button('Forward 15 seconds').tap()
  await app.button('Play').tap()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await dev.moveClock(20 * SECOND)
  await expect(app.text(/^Playback stopped. Your place is saved./)).toBeVisible()

  await page.unrouteAll()
  await app.button('Retry').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [15] })
  await expect(app.button('Retry')).toBeHidden()
})

test('an episode downloaded while it streams goes on from the file when the connection is lost', async ({ dev, app, sound }) => {
  await app.button('Forward 15 seconds').tap()
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: false })
  await app.button('Download').tap()
  await expect(app.button('Delete download')).toBeVisible()

  const { second } = await sound()
  await dev.goOffline()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: true })
  expect((await sound()).starts[0]).toBeGreaterThan(second - 2)
})

test('a host that never answers is named as the reason, and the episode goes on when the network returns', async ({
  page,
  dev,
  app,
  sound
}) => {
  await page.route('**/tides.mp3', () => {})
  await app.button('Play').tap()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await dev.moveClock(20 * SECOND)
  await expect(app.text(/No answer for 20 seconds/)).toBeVisible()

  await dev.goOffline()
  await page.route('**/tides.mp3', (route) => route.continue())
  await dev.goOnline()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
})

test('offline, a paused stream that has arrived whole goes on', async ({ dev, app, sound }) => {
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
  await app.button('Pause').tap()
  await dev.goOffline()
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: false })
  await expect(app.text('Download needed to play offline')).toBeHidden()
})
