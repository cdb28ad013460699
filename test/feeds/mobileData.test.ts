import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { numbered, stories, takeRequests } from './helpers'

let app, web, clock, network
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock, network } = app.device)
  network.set('cellular')
})

const postedEvery = (gap) => numbered(10, (age) => ({ guid: clock.now() - age * gap, date: clock.now() - age * gap }))

/** The hours at which the feed is asked for, with a scheduled refresh each hour. */
async function hoursAsked(eachHour = () => {}, hours = 12) {
  const asked = []
  for (let hour = 1; hour <= hours; hour++) {
    clock.jump(HOUR)
    eachHour(hour)
    takeRequests(app)
    await app.scheduler.refreshDue()
    if (takeRequests(app).length > 0) asked.push(hour)
  }
  return asked
}

const HOURLY = numbered(12, (index) => index + 1)

test.each([
  [20 * MINUTE, HOURLY],
  [3 * HOUR, [3, 6, 9, 12]],
  [7 * DAY, [6, 12]]
])('a feed without validators that posts every %i ms is asked for at hours %j', async (gap, hours) => {
  await app.subscribe(postedEvery(gap))
  expect(await hoursAsked((hour) => (hour * HOUR) % gap === 0 && web.serve(FEED_URL, rss(postedEvery(gap))))).toEqual(hours)
})

test.each([
  ['on Wi-Fi', () => network.set('wifi')],
  ['on a VPN that counts as Wi-Fi', () => (network.set('unknown'), app.settings.update({ trustUnknownNetwork: true }))],
  ['with notifications on', (id) => app.subscriptions.configure([id], { notify: true })]
])('the chosen interval holds %s', async (_, change) => {
  await change(await app.subscribe(postedEvery(7 * DAY)))
  expect(await hoursAsked()).toEqual(HOURLY)
})

test('a refresh by hand asks at once', async () => {
  await app.subscribe(postedEvery(7 * DAY))
  takeRequests(app)
  await app.scheduler.refreshByHand(ALL)
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('a server that gives validators is asked less often only for as long as it ignores them', async () => {
  const body = rss(postedEvery(7 * DAY))
  web.serve(FEED_URL, () => ({ body, headers: { etag: `"${clock.now()}"` } }))
  await app.subscriptions.subscribe(await app.subscriptions.preview(FEED_URL))
  expect(await hoursAsked((hour) => hour === 5 && web.serve(FEED_URL, { status: 304 }), 9)).toEqual([1, 7, 8, 9])
})

test('a server that answers conditional requests keeps the chosen interval, also after a post', async () => {
  const serve = (etag) => web.serve(FEED_URL, { body: rss(postedEvery(7 * DAY)), headers: { etag } })
  serve('"1"')
  await app.subscriptions.subscribe(await app.subscriptions.preview(FEED_URL))
  expect(await hoursAsked((hour) => hour === 3 && serve('"2"'))).toEqual(HOURLY)
})

test('a feed without dates is asked for less often the longer it is silent', async () => {
  await app.subscribe(stories('a'))
  expect(await hoursAsked(undefined, 10)).toHaveLength(10)
  await hoursAsked(undefined, 62)
  expect(await hoursAsked()).toHaveLength(2)
})
