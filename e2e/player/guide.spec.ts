import { textOf } from '../reader/steps'
import { expect } from '../support'
import { PODCAST } from '../support/samples'
import { test, THUNDER, TIDES } from './steps'

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  for (const title of [TIDES, THUNDER]) await app.row(title).getByRole('button', { name: 'Download', exact: true }).tap()
  await expect(app.button('Delete download')).toHaveCount(2)
  await dev.goOffline()
})

test('offline, a timestamp in the notes plays from there, in the Player and in the Reader', async ({ page, app, touch, sound }) => {
  await app.item(TIDES).tap()
  await page.getByRole('link', { name: '00:18' }).tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [18] })

  await app.button('More options').tap()
  await app.choose('Read as an article')
  await touch.tap(textOf(page, TIDES).getByRole('link', { name: '00:00' }))
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [0, 18] })
})

for (const { kind, title, chapter, start } of [
  { kind: 'a JSON file', title: TIDES, chapter: /Springs and neaps/, start: 42 },
  { kind: 'Podlove tags', title: THUNDER, chapter: /Why it rumbles/, start: 36 }
]) {
  test(`offline, a chapter from ${kind} plays from its start`, async ({ page, app, sound }) => {
    await app.item(title).tap()
    await app.button('Chapters').first().tap()
    await app.choose(chapter)
    await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [start] })

    await app.button('Pause').tap()
    await page.getByRole('group').getByRole('button', { name: 'Chapters' }).tap()
    await expect(app.button(chapter)).toHaveAttribute('aria-current', 'true')
  })
}

test('offline, the transcript seeks on a tap and follows what is said', async ({ app, sound }) => {
  await app.item(THUNDER).tap()
  await app.button('Transcript').tap()
  await app.button(/Lightning heats the air/).tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [6] })

  for (const line of [/The flash reaches you at once/, /Sound needs about three seconds/]) {
    await expect(app.button(line)).toHaveAttribute('aria-current', 'true')
    await expect(app.button(line)).toBeInViewport({ ratio: 1 })
  }
  await app.button(/^0:54/).scrollIntoViewIfNeeded()
  await app.button(`Open player: ${THUNDER}`).tap()
  await expect(app.button('Back 15 seconds')).toBeInViewport()
})

test('offline, a search finds what was said and plays from that moment', async ({ page, app, sound }) => {
  await app.tab('Feeds').tap()
  await expect(page.getByRole('heading', { name: 'Haversack' })).toBeVisible()
  await app.button('Search').tap()
  await app.field('Search your items').fill('barnacles')
  await expect(app.rows).toHaveCount(1)
  await app.item(TIDES).tap()
  await expect(textOf(page, TIDES).getByText('In this episode')).toBeVisible()
  await expect(textOf(page, TIDES).getByRole('button', { name: 'Play' })).toBeInViewport({ ratio: 1 })

  await app.button('Back').tap()
  await app.button('Play from 0:48').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, isFile: true, starts: [48] })
})
