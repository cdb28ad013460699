import { expectPictures, pageOf, placeIn, textOf } from '../reader/steps'
import { expect } from '../support'
import { POSTS } from '../support/samples'
import { position, test, TIDES } from './steps'

const [POST] = POSTS

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('blog', 'podcast')
  await app.openList('All items')
})

test('Continue resumes a half-read article and a half-played episode in place', async ({ page, app, touch, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Forward 15 seconds').tap()
  await app.button('Back').tap()
  await app.item(POST).tap()
  await expectPictures(textOf(page, POST), 2)
  await touch.drag(pageOf(page, POST), { y: -400 })
  await touch.drag(pageOf(page, POST), { y: -400 })
  await expect.poll(() => placeIn(page, POST)).toBeGreaterThan(0)
  await touch.drag(pageOf(page, POST), { y: 60 })
  const place = await placeIn(page, POST)
  await app.button('Back').tap()
  await app.tab('Feeds').tap()

  await app.openList('Continue, 2 items')
  await app.item(POST).tap()
  await expectPictures(textOf(page, POST), 2)
  await expect.poll(() => placeIn(page, POST)).toBe(place)
  await app.button('Back').tap()
  await app.button('Play, 45 s left').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [15] })

  await app.row(POST).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Remove from Continue')
  await expect(app.rows).toHaveCount(1)
})

test('an article read aloud takes an episode’s place, and goes on while the user browses', async ({ page, dev, app, sound }) => {
  await app.row(TIDES).getByRole('button', { name: 'Play, 1 min' }).tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
  await app.item(POST).tap()
  await expect(pageOf(page, POST)).toBeVisible()
  await app.button('Read aloud').tap()
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  await expect
    .poll(async () => (await dev.log('speech')).slice(0, 2))
    .toEqual([`(en) ${POST}`, expect.stringContaining('The sleeper leaves')])

  await app.button('Back').tap()
  await app.button(`Open player: ${POST}`).tap()
  await expect(app.button(/The sleeper leaves/)).toBeVisible()
  await app.button('Forward 15 seconds').tap()
  await app.button('Pause').tap()
  const saidCount = (await dev.log('speech')).length
  expect(saidCount).toBeGreaterThan(2)
  expect(await position(page)).toBeGreaterThan(5)
})
