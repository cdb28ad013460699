import { nextFetchAt } from '@/src/core/feeds/schedule'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { holdAnswer, numbered, OTHER_URL, stories, takeRequests } from './helpers'

let app, web, clock
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock } = app.device)
})

const onOneHost = (count) => numbered(count, (index) => `https://site.example/${index}.xml`)

async function subscribeTo(urls) {
  const ids = []
  for (const url of urls) ids.push(await app.subscribe([], { url }))
  takeRequests(app)
  return ids
}

test('a slow host gets two requests at once, and holds up no other however many feeds it has', async () => {
  const slow = onOneHost(30)
  await subscribeTo([...slow, OTHER_URL])
  const answers = slow.map((url) => holdAnswer(app, url))
  const refresh = app.publish(stories('quick'), { url: OTHER_URL })
  await settle()
  expect(takeRequests(app)).toEqual([slow[0], slow[1], OTHER_URL])
  expect(await app.titles()).toEqual(['Story quick'])
  expect(app.scheduler.refreshProgress.get()).toEqual({ done: 1, total: 31 })
  answers.forEach((answer) => answer(rss([])))
  await refresh
  expect(app.scheduler.refreshProgress.get()).toBeNull()
})

test('a slow host that many feeds redirect to holds up no other either', async () => {
  const urls = numbered(30, (index) => `https://blog${index}.example/`)
  await subscribeTo([...urls, OTHER_URL])
  urls.forEach((url) => web.serve(url, { status: 302, headers: { location: FEED_URL } }))
  holdAnswer(app, FEED_URL)
  void app.publish(stories('quick'), { url: OTHER_URL })
  await settle()
  expect(takeRequests(app).filter((url) => url === FEED_URL)).toHaveLength(2)
  expect(await app.titles()).toEqual(['Story quick'])
})

test('feeds on different hosts are fetched 20 at a time', async () => {
  const urls = numbered(30, (index) => `https://blog${index}.example/`)
  await subscribeTo(urls)
  const [answerFirst] = urls.map((url) => holdAnswer(app, url))
  void app.scheduler.refresh(ALL)
  await settle()
  expect(takeRequests(app)).toEqual(urls.slice(0, 20))
  await answerFirst(rss([]))
  expect(takeRequests(app)).toEqual([urls[20]])
})

test('a slow feed holds up no other on its own host', async () => {
  const urls = onOneHost(5)
  await subscribeTo(urls)
  holdAnswer(app, urls[0])
  void app.scheduler.refresh(ALL)
  await settle()
  expect(app.scheduler.refreshProgress.get()).toEqual({ done: 4, total: 5 })
})

test('a second pull joins the refresh that is running', async () => {
  await subscribeTo([FEED_URL])
  const answer = holdAnswer(app, FEED_URL)
  const first = app.scheduler.refresh(ALL)
  await settle()
  const second = app.scheduler.refresh(ALL)
  await settle()
  await Promise.all([first, second, answer(rss(stories('a')))])
  expect(takeRequests(app)).toEqual([FEED_URL])
  expect(await app.titles()).toEqual(['Story a'])
})

test.each([
  [429, '600', 10 * MINUTE],
  [503, 'Fri, 15 Jan 2027 15:00:00 GMT', 3 * HOUR],
  [429, '99999999', DAY]
])('after a %i with Retry-After %s the host rests, across a restart too, and others carry on', async (status, retryAfter, rest) => {
  const urls = onOneHost(2)
  const [id] = await subscribeTo([...urls, OTHER_URL])
  web.serve(urls[0], { status, headers: { 'retry-after': retryAfter } })
  await app.scheduler.refresh(ALL)
  expect(await app.feed(id)).toMatchObject({ lastError: { code: 'busy', value: status }, restUntil: clock.now() + rest })
  takeRequests(app)

  const restarted = await startApp(app.device)
  clock.jump(rest - 1)
  await restarted.scheduler.refresh(ALL)
  expect(takeRequests(app)).toEqual([OTHER_URL])
  clock.jump(1)
  await restarted.scheduler.refresh(ALL)
  expect(takeRequests(app).sort()).toEqual([OTHER_URL, ...urls])
})

test.each([429, 503])('a %i from behind a redirect rests the host that sent it and no other, across a restart too', async (status) => {
  const [forwarded, neighbour] = onOneHost(2)
  const [hosted, alsoForwarded] = ['https://other.example/hosted.xml', 'https://third.example/feed.xml']
  const [id, , , passedOver] = await subscribeTo([forwarded, neighbour, hosted, alsoForwarded])
  for (const url of [forwarded, alsoForwarded]) web.serve(url, { status: 302, headers: { location: OTHER_URL } })
  web.serve(OTHER_URL, { status, headers: { 'retry-after': '3600' } })
  await app.scheduler.refresh({ kind: 'feed', id })

  for (const run of [app, await startApp(app.device)]) {
    takeRequests(app)
    await run.scheduler.refresh(ALL)
    expect(takeRequests(app).sort()).toEqual([forwarded, neighbour, alsoForwarded])
  }
  expect(await app.feed(passedOver)).toMatchObject({ lastError: null, restUntil: clock.now() + HOUR })
  clock.jump(HOUR)
  await app.scheduler.refresh(ALL)
  expect(takeRequests(app)).toEqual(expect.arrayContaining([hosted, OTHER_URL]))
})

test('requests that were waiting for a host are not sent once it has asked for a rest', async () => {
  const urls = numbered(10, (index) => `https://blog${index}.example/`)
  await subscribeTo(urls)
  urls.forEach((url) => web.serve(url, { status: 302, headers: { location: FEED_URL } }))
  const answer = holdAnswer(app, FEED_URL)
  const refresh = app.scheduler.refresh(ALL)
  await settle()
  await Promise.all([answer({ status: 429, headers: { 'retry-after': '600' } }), refresh])
  expect(takeRequests(app).filter((url) => url === FEED_URL)).toHaveLength(2)
})

test('a feed that is passed over for its resting host has its next try when the rest ends, and no error', async () => {
  const urls = onOneHost(2)
  const [busy, neighbour] = await subscribeTo(urls)
  web.serve(urls[0], { status: 429, headers: { 'retry-after': '36000' } })
  await app.scheduler.refresh({ kind: 'feed', id: busy })
  clock.jump(HOUR)
  await app.scheduler.refreshDue()
  expect(nextFetchAt(await app.feed(neighbour), app.settings.get(), 'wifi')).toBe(clock.now() + 9 * HOUR)
  expect((await app.feed(neighbour)).lastError).toBeNull()
})
