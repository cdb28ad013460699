import { MINUTE } from '@/src/utils/time'

import { expect } from '../support'
import { PODCAST } from '../support/samples'
import { expectPictures } from '../reader/steps'
import { MOON, position, seekBar, test, THUNDER, TIDES } from './steps'

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
})

test('a show’s page describes it, and plays an episode from its row', async ({ page, app, sound }) => {
  const header = app.button(/One thing that you can see from your own doorstep/).locator('..')
  await expectPictures(header, 1)
  await expect(app.row(THUNDER)).toContainText('S2 E1')

  await app.row(THUNDER).getByRole('button', { name: 'Play, 1 min' }).tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: false })
  await expect(app.row(THUNDER)).toContainText(/\d+ s left/)

  await app.item(TIDES).tap()
  await expect(page.getByRole('heading', { name: TIDES })).toBeVisible()
  await app.button(`Open player: ${THUNDER}`).tap()
  await expect(page.getByRole('heading', { name: THUNDER })).toBeVisible()
})

test('the seek bar and the skip buttons move the position, before and during playing', async ({ page, app, touch, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Forward 15 seconds').tap()
  await app.button('Forward 15 seconds').tap()
  await expect.poll(() => position(page)).toBe(30)
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [30] })

  // A quarter of the bar. The episode plays on meanwhile, so the exact second depends on the machine.
  await touch.drag(seekBar(page), { x: -85 })
  await expect.poll(async () => (await sound()).starts[0]).toBeLessThan(28)
  expect(await sound()).toMatchObject({ isPlaying: true })
  await app.button('Pause').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  const { second } = await sound()
  await app.button('Back 15 seconds').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: false, second: expect.closeTo(Math.max(0, second - 15), 0) })
})

test('a speed applies at once, and to the show’s other episodes', async ({ app, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Play').tap()
  await app.button('Speed').tap()
  await app.choose('1.5×')
  await expect.poll(sound).toMatchObject({ isPlaying: true, speed: 1.5 })

  await app.button('Back').tap()
  await app.item(THUNDER).tap()
  await app.button('Forward 15 seconds').first().tap()
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, speed: 1.5, starts: [15] })
  await expect(app.button('Speed, 1.5×')).toBeVisible()
})

test('the sleep timer pauses when its minutes are up', async ({ dev, app, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Sleep timer').tap()
  await app.choose('15 min')
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
  await dev.moveClock(10 * MINUTE)
  await expect(app.button('Sleep timer, 5 min')).toBeVisible()
  await expect.poll(sound).toMatchObject({ isPlaying: true })

  await dev.moveClock(5 * MINUTE)
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  await expect(app.button(/^Sleep timer$/)).toBeVisible()
})

test('after a restart the mini-player is back, paused where it was', async ({ page, app }) => {
  await app.item(TIDES).tap()
  await app.button('Forward 15 seconds').tap()
  await app.button('Play').tap()
  await expect.poll(() => position(page)).toBeGreaterThan(19)

  await page.goto('/')
  const miniPlayer = page.getByRole('region', { name: TIDES })
  await expect(miniPlayer.getByRole('button', { name: 'Play', exact: true })).toBeVisible()
  await app.button(`Open player: ${TIDES}`).tap()
  expect(await position(page)).toBeGreaterThanOrEqual(18)

  await app.button('Back').tap()
  await app.button('Close player').tap()
  await expect(miniPlayer).toBeHidden()
})

test('a downloaded video shows a moving picture offline, under the same controls', async ({ page, dev, app, sound }) => {
  await app.item(MOON).tap()
  await expect(page.getByRole('heading', { name: MOON })).toBeVisible()
  await app.button('Download').tap()
  await expect(app.button('Delete download')).toBeVisible()
  await dev.goOffline()
  await app.button('Play').tap()

  const video = page.getByRole('img', { name: MOON }).locator('video')
  const frame = () =>
    video.evaluate((source: HTMLVideoElement) => {
      const canvas = document.createElement('canvas')
      canvas.getContext('2d')?.drawImage(source, 0, 0, canvas.width, canvas.height)
      return canvas.toDataURL()
    })
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: true })
  await expect(video).toBeInViewport()
  await expect.poll(frame).not.toBe(await frame())

  await page.setViewportSize({ width: 844, height: 390 })
  await expect(app.button('Pause')).toBeInViewport({ ratio: 1 })
  await app.button('Pause').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  await app.button('Full screen').tap()
  await expect.poll(() => video.boundingBox()).toMatchObject({ width: 844, height: 390 })
})

test('a show’s opening is skipped, as set from the Player', async ({ app, sound }) => {
  await app.item(TIDES).tap()
  await expect(app.button('Sleep timer')).toBeVisible()
  await app.button('More options').tap()
  await app.choose('Feed Settings')
  await app.button(/^Skip at the start/).tap()
  await app.choose('0:20')
  await app.button('Back').tap()
  await app.button('Play').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [20] })
})
