import { i18n } from '@/src/locales/i18n'
import { HOUR } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { OTHER_URL, stories } from './helpers'

let app, notifier, web
beforeEach(async () => {
  app = await startApp()
  ;({ notifier, web } = app.device)
  await app.subscribe(stories('a'), { notify: true })
  app.device.onScreen.set(false)
})

test('a background refresh that finds one item says "1 new item"', async () => {
  web.serve(FEED_URL, rss(stories('b', 'a')))
  app.device.clock.jump(HOUR)
  await app.scheduler.runInBackground()
  expect(notifier.counts.map((count) => i18n.t('notifications.newItems', { count }))).toEqual(['1 new item'])
})

test('one notification counts the new items of every feed that has notify on', async () => {
  await app.subscribe([], { url: OTHER_URL, notify: true })
  await app.subscribe([], { url: 'https://quiet.example/' })
  web.serve(OTHER_URL, rss(stories('x', 'y')))
  web.serve('https://quiet.example/', rss(stories('z')))
  await app.publish(stories('b', 'a'))
  expect(notifier.counts).toEqual([3])
})

test('the count grows until the app has been on screen, across restarts too', async () => {
  await app.publish(stories('b'))
  app = await startApp(app.device)
  await app.publish(stories('c', 'd'))
  app.scheduler.runInForeground()
  app.device.onScreen.set(true)
  await settle()
  app.device.onScreen.set(false)
  await app.publish(stories('e'))
  expect(notifier.counts).toEqual([1, 3, 1])
})

test('an edit, or a refresh with nothing new, sends nothing more', async () => {
  await app.publish(stories('b', 'a'))
  await app.publish(stories('b', 'a'))
  await app.publish([{ guid: 'b', title: 'Corrected' }])
  expect(notifier.counts).toEqual([1])
})

test('without permission the items arrive silently', async () => {
  notifier.permission = 'denied'
  await app.publish(stories('b', 'a'))
  expect(notifier.counts).toEqual([])
  expect(await app.titles()).toEqual(['Story b', 'Story a'])
})
