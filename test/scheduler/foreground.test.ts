import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { holdAnswer, markRead, OTHER_URL, stories, takeRequests } from '../feeds/helpers'
import { FEED_URL, startApp } from '../support/app'

let app, clock
beforeEach(async () => {
  app = await startApp()
  ;({ clock } = app.device)
  await app.subscribe(stories('a'))
  takeRequests(app)
})

test('opening the app refreshes only what is due', async () => {
  clock.jump(HOUR)
  await app.subscribe([], { url: OTHER_URL })
  takeRequests(app)
  app.scheduler.runInForeground()
  await settle()
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test.each([
  [15, 12],
  [30, 6],
  [60, 3],
  [180, 1]
])(
  'at an interval of %i minutes an open app refreshes %i times in three hours, and not once it is closed',
  async (refreshMinutes, times) => {
    await app.settings.update({ refreshMinutes })
    const close = app.scheduler.runInForeground()
    await clock.advance(3 * HOUR)
    close()
    await clock.advance(3 * HOUR)
    expect(takeRequests(app)).toHaveLength(times)
  }
)

test.each([
  ['the phone reconnects', 'network', 'offline', 'cellular'],
  ['the app returns to the screen', 'onScreen', false, true]
])('overdue feeds refresh when %s', async (_, part, away, back) => {
  app.scheduler.runInForeground()
  app.device[part].set(away)
  await clock.advance(2 * HOUR)
  expect(takeRequests(app)).toEqual([])
  app.device[part].set(back)
  await settle()
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('the background task is scheduled again only when the interval changes', async () => {
  app.scheduler.runInForeground()
  await app.settings.update({ accent: 'rose' })
  await app.settings.update({ refreshMinutes: 15 })
  await clock.advance(5 * MINUTE)
  expect(app.device.background.intervals).toEqual([60, 15])
})

test('pruning does not wait for the network', async () => {
  await markRead(app, 'a')
  for (let day = 0; day < 31; day++) await app.clock.save().then(() => clock.jump(DAY))
  holdAnswer(app, FEED_URL)
  app.scheduler.runInForeground()
  await settle()
  expect(await app.titles()).toEqual([])
})
