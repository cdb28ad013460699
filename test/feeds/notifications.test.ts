import { lastArrival } from '@/src/core/db/lists'
import { i18n } from '@/src/locales/i18n'
import { HOUR } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { FEED_URL, listOf, startApp } from '../support/app'
import { rss } from '../support/samples'
import { markRead, OTHER_URL, stories } from './helpers'

let app, notifier, web
beforeEach(async () => {
  app = await startApp()
  ;({ notifier, web } = app.device)
  await app.subscribe(stories('a'), { notify: true })
  app.device.onScreen.set(false)
})

async function openApp() {
  app.device.onScreen.set(true)
  app.scheduler.runInForeground()
  await settle()
}

const lookAt = async (list) => app.notifications.markListed(listOf(list), await lastArrival(app.db))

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

test('a story that two feeds carry counts once, and is seen once either is listed', async () => {
  const story = { guid: 'b', link: 'https://site.example/tides' }
  await app.subscribe([], { url: OTHER_URL, notify: true })
  web.serve(OTHER_URL, rss([story]))
  await app.publish([story])
  await lookAt()
  expect(notifier).toMatchObject({ counts: [1], showing: null })
})

test('the count grows until the items have been listed, across restarts and visits, and is then withdrawn', async () => {
  await app.publish(stories('b'))
  app = await startApp(app.device)
  await app.publish(stories('c', 'd'))
  web.serve(FEED_URL, rss(stories('e')))
  app.device.clock.jump(HOUR)
  await openApp()
  expect(notifier.counts).toEqual([1, 3, 4])
  await lookAt()
  expect(notifier.showing).toBeNull()
  await app.publish(stories('f'))
  expect(notifier.showing).toBe(1)
})

test('a list takes off only its own items, and only those that it had when it was loaded', async () => {
  const id = await app.subscribe([], { url: OTHER_URL, notify: true })
  web.serve(OTHER_URL, rss(stories('x', 'y')))
  await app.publish(stories('b'))
  const arrivedBy = await lastArrival(app.db)
  await app.publish(stories('z'), { url: OTHER_URL })
  await openApp()
  await app.notifications.markListed(listOf({ scope: { kind: 'feed', id } }), arrivedBy)
  await lookAt({ scope: { kind: 'starred' } })
  await lookAt({ scope: { kind: 'library' }, text: 'harbour' })
  expect(notifier.showing).toBe(2)
})

test.each([
  ['all are marked read', async () => app.library.markListRead(listOf(), await lastArrival(app.db))],
  ['their feed is deleted', (id) => app.cleanUp.deleteFeed(id)],
  ['their feed is hidden', (id) => app.subscriptions.configure([id], { hidden: true })],
  ['notifications are switched off', (id) => app.subscriptions.configure([id], { notify: false })]
])('it is withdrawn when %s', async (_, change) => {
  await app.publish(stories('b', 'c'))
  await openApp()
  expect(notifier.showing).toBe(2)
  await change((await app.item('b')).feedId)
  await settle()
  expect(notifier.showing).toBeNull()
})

test('a lower count waits until the app is on screen, and never brings back a notification that was dismissed', async () => {
  await app.publish(stories('b', 'c', 'd'))
  await markRead(app, 'b')
  await app.scheduler.runInBackground()
  expect(notifier.counts).toEqual([3])
  await openApp()
  notifier.showing = null
  await markRead(app, 'c')
  await settle()
  expect(notifier.counts).toEqual([3, 2])
})

test('a library that comes from another phone asks for permission, once it is on screen', async () => {
  notifier.permission = 'unasked'
  await app.scheduler.runInBackground()
  expect(notifier.timesAsked).toBe(0)
  await openApp()
  expect([notifier.timesAsked, app.notifications.permission.get()]).toEqual([1, 'granted'])
})

test('a new phone is asked only once a backup with notifications is restored', async () => {
  await app.backups.exportAll()
  const { text } = app.device.sharing.exported[0]
  app = await startApp()
  app.device.notifier.permission = 'unasked'
  await openApp()
  expect(app.device.notifier.timesAsked).toBe(0)
  app.device.sharing.picked = text
  await app.backups.restore(await app.backups.pick())
  await settle()
  expect(app.device.notifier.permission).toBe('granted')
})

test.each([
  ['unasked', 2],
  ['denied', 1]
])('when the question leaves permission %s, a second feed makes it %i times asked', async (answer, timesAsked) => {
  Object.assign(notifier, { permission: 'unasked', answer })
  await openApp()
  for (const isOnScreen of [false, true]) app.device.onScreen.set(isOnScreen)
  const id = await app.subscribe([], { url: OTHER_URL })
  expect(notifier.timesAsked).toBe(1)
  await app.subscriptions.configure([id], { notify: true })
  await settle()
  expect([notifier.timesAsked, app.notifications.permission.get()]).toEqual([timesAsked, answer])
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
