import { parseHTML } from 'linkedom'

import { RELAY_PATH } from '@/dev/protocol'
import { arabic } from '@/dev/samples/content/arabic'
import { blog } from '@/dev/samples/content/blog'
import { news } from '@/dev/samples/content/news'
import { HOUR, MINUTE } from '@/src/utils/time'

import { test, THUNDER, TIDES } from '../player/steps'
import { expectPictures, textOf } from '../reader/steps'
import { expect } from '../support'
import { BLOG, NEWS, PODCAST, STORIES } from '../support/samples'

const RECENT_HOURS = 30 * 24

test('Acceptance 7: reading offline', async ({ page, dev, app }) => {
  const [story] = STORIES
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.row(story).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Download')
  await expect(app.item(story)).toHaveAccessibleName(/Downloaded/)
  await dev.goOffline()

  await app.item(story).tap()
  await expect(textOf(page, story).getByText('a new roof for the swimming pool')).toBeVisible()
  await expectPictures(textOf(page, story), 2)
})

test('after packing, every article, picture and episode is there offline without a request', async ({ page, dev, app, sound }) => {
  test.slow()
  await dev.subscribe()
  await app.openList(PODCAST)
  await app.row(THUNDER).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Play next')
  await app.button('Back').tap()
  await app.button('Pack for offline').tap()
  await app.button('Everything').tap()
  await expect(app.overlay).toContainText(/of listening.*of reading.*About [\d.]+ MB/)
  await app.button('Pack').tap()
  await expect(app.overlay).toContainText(/Ready for offline.*articles.*episodes/, { timeout: 90_000 })
  await app.choose('Done')
  await expect(app.button('Ready offline')).toContainText(/articles.*episodes/)
  const requests = await dev.goOffline()

  for (const [name, { entries }] of Object.entries({ [BLOG]: blog, [NEWS]: news, 'دفاتر الأفق': arabic })) {
    const recent = entries.filter(({ hoursOld }) => hoursOld < RECENT_HOURS)
    await app.openList(name)
    for (const { title, picture } of recent) {
      // A browser loads a picture only once it is in view.
      await app.row(title).scrollIntoViewIfNeeded()
      await expectPictures(app.row(title), picture ? 1 : 0)
    }
    await app.item(recent[0].title).tap()
    for (const [index, { title, picture, body }] of recent.entries()) {
      if (index > 0) await app.button('Next item').tap()
      const written = parseHTML(`<main>${body}</main>`).document
      for (const { textContent: text } of written.querySelectorAll('p'))
        await expect(textOf(page, title).getByRole('main')).toContainText(text)
      await expectPictures(textOf(page, title), written.querySelectorAll('img').length + (picture ? 1 : 0))
    }
    await app.button('Back').tap()
    await app.tab('Feeds').tap()
  }

  await app.openList(PODCAST)
  for (const title of [TIDES, THUNDER]) {
    await app.row(title).getByRole('button', { name: 'Play, 1 min' }).tap()
    await expect(app.row(title)).toContainText(/\d+ s left/)
    expect(await sound()).toMatchObject({ isPlaying: true, isFile: true })
  }
  expect(requests).toEqual([])
})

test('packing names the feeds that it could not refresh, waits for Wi-Fi and can be stopped', async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await dev.set({ connection: 'cellular' })
  await dev.goOffline()
  await app.button('Pack for offline').tap()
  await expect(app.overlay).toContainText(new RegExp(`1 feed was not refreshed.*${PODCAST}`))

  await dev.goOnline()
  await app.button('Pack').tap()
  await expect(app.overlay).toContainText('Waiting for Wi-Fi')
  await app.choose('Stop packing')
  await app.tab('Downloads').tap()
  await expect(app.text('No downloads yet')).toBeVisible()
})

test('the report of a pack names what failed, and Retry completes it', async ({ page, dev, app, expectedErrors }) => {
  expectedErrors.push(/ERR_CONNECTION_RESET/)
  await dev.subscribe('podcast')
  await app.button('Pack for offline').tap()
  await expect(app.overlay).toContainText('of listening')
  await expect(app.overlay.getByRole('progressbar')).toHaveCount(0)
  await page.route(RELAY_PATH, (route) => route.abort('connectionreset'))
  await app.button('Pack').tap()
  await expect.poll(() => dev.moveClock(MINUTE).then(() => app.overlay.textContent())).toContain('Not everything could be packed')
  await expect(app.overlay).toContainText(`${TIDES}The connection failed`)

  await page.unrouteAll()
  await app.button('Retry').tap()
  await expect(app.overlay).toContainText(/Ready for offline.*episodes/)
  await page.reload()
  await expect(app.button('Ready offline')).toContainText('episodes')
})

test('auto-download fetches new episodes, which the Downloaded filter then lists offline', async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await app.chooseFor(PODCAST, 'Feed Settings')
  await app.button('Episodes').tap()
  await app.button('Back').tap()
  await app.openList(PODCAST)
  await expect(app.item(TIDES)).toHaveAccessibleName(/Downloaded/)
  const published = await dev.publish('podcast')
  await dev.moveClock(2 * HOUR)
  await dev.runBackgroundTask()

  await dev.goOffline()
  const banner = app.text('Offline. Your downloads are still here.')
  await expect(banner).toBeVisible()
  await app.checkbox('Downloaded').tap()
  await expect(app.item(published)).toHaveAccessibleName(/Downloaded/)
  await expect(app.rows).toHaveCount(2)
  await dev.goOnline()
  await expect(banner).toBeHidden()
})

test('a post whose text could not be packed still offers its audio', async ({ dev, app, site }) => {
  const audio = `<enclosure url="${site.serve('/talk.mp3', 'ID3'.padEnd(2000))}" type="audio/mpeg"/>`
  const link = site.serve('/talk', '<title>Sign in</title><p>Sign in to continue.</p>')
  const posts = ['One', 'Two'].map((title) => `<item><title>${title}</title><description>A short note.</description></item>`)
  const talk = `<item><title>Talk</title><link>${link}</link><description>We walked along the…</description>${audio}</item>`
  await dev.subscribeAt(site.serve('/feed', `<rss version="2.0"><channel><title>Walks</title>${talk}${posts.join('')}</channel></rss>`))
  await app.button('Pack for offline').tap()
  await expect(app.overlay).toContainText('of listening')
  await app.button('Articles').tap()
  await expect(app.overlay).not.toContainText('of listening')
  await app.button('Pack').tap()
  await expect(app.overlay).toContainText('Summary only')
  await app.choose('Done')

  await app.openList('Walks')
  await app.row('Talk').getByRole('button', { name: 'More options' }).tap()
  await app.choose('Download')
  await expect.poll(() => site.requests).toContain('/talk.mp3')
})
