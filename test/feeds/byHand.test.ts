import { HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { column, numbered, OTHER_URL, problemWith, stories, takeRequests } from './helpers'

let app, web, clock
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock } = app.device)
})

describe.each(['none', 'portal'])('on Wi-Fi whose internet is %s', (internet) => {
  beforeEach(async () => {
    for (const url of [FEED_URL, OTHER_URL, 'http://plain.example/feed']) await app.subscribe([], { url })
    app.scheduler.runInForeground()
    await settle()
    web.internet = internet
    web.serve(FEED_URL, rss(stories('a')))
    for (let pull = 0; pull < 5; pull++) expect(await app.scheduler.refreshByHand(ALL)).toEqual({ code: 'noInternet' })
    web.internet = 'working'
  })

  test('no feed is blamed', () => {
    expect(column(app, 'SELECT url FROM feeds WHERE failures OR lastError IS NOT NULL')).toEqual([])
  })

  test.each([
    ['another network is joined', () => (app.device.network.set('unknown'), app.device.network.set('wifi'))],
    ['the same one starts to work', () => clock.advance(15 * SECOND)],
    ['the user pulls again', async () => expect(await app.scheduler.refreshByHand(ALL)).toBeNull()]
  ])('feeds refresh once, due or not, as soon as %s', async (_, event) => {
    await event()
    await settle()
    expect(await app.titles()).toEqual(['Story a'])
    takeRequests(app)
    await clock.advance(2 * MINUTE)
    expect(takeRequests(app)).toEqual([])
  })
})

test('without any network the reason is that the phone is offline', async () => {
  await app.subscribe([])
  app.device.network.set('offline')
  expect(await app.scheduler.refreshByHand(ALL)).toEqual({ code: 'offline' })
})

test.each([
  [{ 'retry-after': '3600' }, HOUR],
  [{}, 10 * MINUTE]
])('after a 429 with %j, a refresh says until when, and the host’s other feeds are neither asked nor blamed', async (headers, wait) => {
  const urls = numbered(50, (number) => `https://site.example/${number}`)
  for (const url of urls) await app.subscribe([], { url })
  for (const url of urls) web.serve(url, { status: 429, headers })
  takeRequests(app)
  const reason = { code: 'askedToWait', value: clock.now() + wait, origin: 'https://site.example' }
  expect([await app.scheduler.refreshByHand(ALL), await app.scheduler.refreshByHand(ALL)]).toEqual([reason, reason])
  expect(takeRequests(app)).toHaveLength(2)
  expect(column(app, 'SELECT url FROM feeds WHERE failures')).toHaveLength(2)

  for (const url of urls) web.serve(url, rss([]))
  clock.jump(wait)
  expect(await app.scheduler.refreshByHand(ALL)).toBeNull()
  expect(takeRequests(app)).toHaveLength(50)
})

test.each([
  '<!doctype html><html><head><title>Just a moment...</title></head><body></body></html>',
  { status: 403, headers: { 'cf-mitigated': 'challenge' } }
])('the bot check %j is named as one, when adding and when refreshing', async (answer) => {
  const id = await app.subscribe([])
  for (const url of [FEED_URL, OTHER_URL]) web.serve(url, answer)
  await app.scheduler.refreshByHand(ALL)
  expect([(await app.feed(id)).lastError.code, (await problemWith(app.subscriptions.preview(OTHER_URL))).code]).toEqual([
    'blocksApps',
    'blocksApps'
  ])
})
