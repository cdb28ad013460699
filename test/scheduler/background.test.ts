import { createRuntime } from '@/src/core/services'
import { DAY, HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { episode, holdAnswer, markRead, numbered, OTHER_URL, stories, takeRequests } from '../feeds/helpers'
import { ALL, FEED_URL, startApp } from '../support/app'
import { mp3, rss } from '../support/samples'

let app, web, clock, notifier
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock, notifier } = app.device)
  app.device.onScreen.set(false)
})

const runFromColdStart = async (changes) => (await createRuntime({ ...app.device, ...changes }).services()).scheduler.runInBackground()

async function publishAnEpisode() {
  await app.subscribe(stories('old'), { notify: true, autoDownload: 'episodes' })
  web.serve(FEED_URL, rss([episode('new')]))
  app.device.downloader.complete(episode('new').audio, mp3())
  clock.jump(HOUR)
}

/** Feeds on one host, of which the first returned is the most overdue and the last that was added. */
async function overdueFeeds(count) {
  const urls = numbered(count, (index) => `https://site.example/${index}`)
  for (const url of urls.toReversed()) {
    await app.subscribe([], { url })
    clock.jump(-MINUTE)
  }
  clock.jump(DAY)
  takeRequests(app)
  return urls
}

test('from a cold start it refreshes, notifies, prunes and downloads before it returns', async () => {
  await publishAnEpisode()
  await app.settings.update({ keepReadDays: 7 })
  await markRead(app, 'old')
  clock.jump(7 * DAY)
  await runFromColdStart()
  expect(app.device.sql.raw.inTransaction).toBe(false)
  expect(notifier.counts).toEqual([1])
  expect(await app.items()).toMatchObject([{ guid: 'new', cachedState: 'cached' }])
})

test('the most overdue feeds go first, and none is started after two minutes', async () => {
  const urls = await overdueFeeds(4)
  const answers = urls.map((url) => holdAnswer(app, url))
  const run = app.scheduler.runInBackground()
  await settle()
  clock.jump(2 * MINUTE)
  await Promise.all([run, ...answers.map((answer) => answer(rss([])))])
  expect(takeRequests(app)).toEqual(urls.slice(0, 2))
  await app.scheduler.runInBackground()
  expect(takeRequests(app)).toEqual(urls.slice(2))
})

test("a pull that joins a background run is not cut off by that run's deadline", async () => {
  const urls = await overdueFeeds(4)
  const answers = urls.map((url) => holdAnswer(app, url))
  const run = app.scheduler.runInBackground()
  await settle()
  clock.jump(2 * MINUTE)
  const pull = app.scheduler.refresh(ALL)
  await settle()
  await Promise.all([run, pull, ...answers.map((answer) => answer(rss([])))])
  expect(takeRequests(app)).toEqual(urls)
})

test('what a run stored before the system ended it stays, and the next run announces it', async () => {
  await app.subscribe([], { url: OTHER_URL })
  await publishAnEpisode()
  holdAnswer(app, OTHER_URL)
  void runFromColdStart()
  await settle()
  clock.dropTimers()
  expect(await app.titles()).toEqual(['Story new', 'Story old'])

  web.serve(OTHER_URL, rss([]))
  takeRequests(app)
  await runFromColdStart()
  expect(takeRequests(app).filter((url) => url.endsWith('.xml'))).toEqual([OTHER_URL])
  expect(notifier.counts).toEqual([1])
})

test("a feed that trickles in holds up neither the others' notification nor their downloads, and is given up", async () => {
  const slow = await app.subscribe([], { url: OTHER_URL })
  await publishAnEpisode()
  const read = () => new Promise((resolve) => clock.after(10 * SECOND, () => resolve({ done: false, value: Uint8Array.of(32) })))
  const trickle = { status: 200, ok: true, headers: new Headers(), body: { getReader: () => ({ read, cancel: async () => {} }) } }
  const run = runFromColdStart({ fetch: async (request) => (request.url === OTHER_URL ? trickle : web.fetch(request)) })
  await clock.advance(2 * MINUTE)
  expect(notifier.counts).toEqual([1])
  expect((await app.item('new')).cachedState).toBe('cached')
  await Promise.all([run, clock.advance(4 * MINUTE)])
  expect((await app.feed(slow)).lastError).toEqual({ code: 'tooSlow', value: 5 })
  expect(notifier.counts).toEqual([1])
})

test('a run returns after eight minutes even though a download is still going', async () => {
  await publishAnEpisode()
  const download = ({ onProgress }) =>
    new Promise(() => numbered(60, (step) => clock.after(step * 10 * SECOND, () => onProgress(step, null))))
  await Promise.all([runFromColdStart({ downloader: { download } }), clock.advance(8 * MINUTE)])
  expect((await app.item('new')).cachedState).toBe('queued')
})

test('a notification that cannot be shown is reported, and the downloads go ahead', async () => {
  await publishAnEpisode()
  const errors = []
  app.errors.subscribe(({ message }) => errors.push(message))
  notifier.notifyNewItems = () => Promise.reject(new Error('No channel'))
  await app.scheduler.runInBackground()
  expect(errors).toEqual(['No channel'])
  expect((await app.item('new')).cachedState).toBe('cached')
})
