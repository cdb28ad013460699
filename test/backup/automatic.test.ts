import { listFeeds } from '@/src/core/db/feeds'
import { MEGABYTE } from '@/src/utils/limits'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { createFakeDevice } from '../fakes/device'
import { launch, launchWith } from '../support/offline'
import { expectMarks, expectRestored, fetchFeeds, POSTS, starredItems, usedPhone } from './helpers'

const CARRIED = 'backup/automatic.jsonl'
const stored = ({ device }) => Object.fromEntries([...device.documents.contents].filter(([path]) => path.endsWith('.jsonl')))

/** A new phone with what the system's backup brings. */
function carriedOver({ device: old }) {
  const device = createFakeDevice({ settingsStore: old.settingsStore })
  device.documents.contents.set(CARRIED, old.documents.contents.get(CARRIED))
  return device
}

test('an empty library is not backed up', async () => {
  const app = await launch()
  await app.scheduler.runInBackground()
  expect([stored(app), await app.backups.automaticTime()]).toEqual([{}, null])
})

test('it is made once a day, on screen or off, and sooner when the library has grown', async () => {
  const app = await launchWith(POSTS)
  const { clock } = app.device
  const age = async () => clock.now() - (await app.backups.automaticTime())
  await app.markRead('read')
  expect(await age()).toBe(2 * MINUTE)
  await app.library.setStarred(await app.ids('starred'), true)
  await clock.advance(MINUTE)
  expect(await age()).toBe(0)
  for (const [passed, expected] of [
    [DAY - HOUR, DAY - HOUR],
    [HOUR, 0]
  ]) {
    clock.jump(passed)
    await app.scheduler.runInBackground()
    expect(await age()).toBe(expected)
  }
})

test('it waits while a finger is on the screen', async () => {
  const app = await launchWith(POSTS)
  const { clock } = app.device
  const before = await app.backups.automaticTime()
  clock.jump(DAY)
  const dueAt = clock.now()
  app.gestures.notice()
  const saving = app.backups.saveIfDue()
  await clock.advance(100)
  expect(await app.backups.automaticTime()).toBe(before)
  await clock.advance(500)
  await saving
  expect(await app.backups.automaticTime()).toBe(dueAt + 500)
})

test('on a full disk the last one stays, nobody is told, and it is tried again in an hour', async () => {
  const app = await launchWith(POSTS)
  const { clock, documents } = app.device
  const before = stored(app)
  documents.isFull = true
  clock.jump(DAY)
  await app.backups.saveIfDue()
  documents.isFull = false
  await app.backups.saveIfDue()
  expect([stored(app), app.reported]).toEqual([before, []])
  clock.jump(HOUR)
  await app.backups.saveIfDue()
  expect(await app.backups.automaticTime()).toBe(clock.now())
})

test("a new phone that the system's backup brought it to opens with the library, once", async () => {
  let app = await launch(carriedOver(await usedPhone()))
  expect(app.recovered.isWhole).toBe(true)
  await expectRestored(app)
  expect(await app.item('begun')).toMatchObject({ hasMedia: false, cachedState: 'none' })
  await fetchFeeds(app)
  await expectMarks(app)

  await app.cleanUp.deleteFeed('1')
  await app.backups.forgetRecovery()
  app = await app.restart()
  expect([app.recovered, (await listFeeds(app.db)).length]).toEqual([null, 1])
})

test('marks that still wait for their feeds are in the next one', async () => {
  const between = await launch(carriedOver(await usedPhone()))
  await between.backups.saveIfDue()
  expect(await between.backups.automaticTime()).toBe(between.clock.now())
  const app = await launch(carriedOver(between))
  await fetchFeeds(app)
  await expectMarks(app)
})

test("past 20 MB the system's backup carries a copy without the texts", async () => {
  const old = await usedPhone()
  await old.db.query("UPDATE bodies SET contentHtml = printf('%.*c', 4000000, 'x')")
  old.device.clock.jump(DAY)
  await old.backups.saveIfDue()
  const sizes = Object.entries(stored(old)).map(([path, { length }]) => [path, Math.floor(length / MEGABYTE)])
  expect(Object.fromEntries(sizes)).toEqual({ [CARRIED]: 0, 'local/automatic.jsonl': 30 })
  const app = await launch(carriedOver(old))
  await fetchFeeds(app)
  await expectMarks(app)
  expect((await app.content('starred')).feedText.html).toContain('starred harbour')

  await old.db.query('UPDATE bodies SET contentHtml = NULL')
  old.device.clock.jump(DAY)
  await old.backups.saveIfDue()
  expect(Object.keys(stored(old))).toEqual([CARRIED])
})

test('one that is cut short gives what it has, and says so', async () => {
  const device = carriedOver(await usedPhone())
  const whole = device.documents.contents.get(CARRIED)
  device.documents.contents.set(CARRIED, whole.subarray(0, whole.indexOf('radio.example')))
  const app = await launch(device)
  expect([app.recovered.isWhole, (await starredItems(app)).length]).toEqual([false, 2])
})

test('one from a newer app stops the start, and is kept', async () => {
  const device = createFakeDevice()
  device.documents.contents.set(CARRIED, Buffer.from('{"format":"haversack-backup","version":3}'))
  await expect(launch(device)).rejects.toThrow('newerBackup')
  expect(device.documents.contents.has(CARRIED)).toBe(true)
})

test('it brings back a feed that was deleted by mistake', async () => {
  const app = await usedPhone()
  await app.cleanUp.deleteFeed('2')
  await app.scheduler.runInBackground()
  await app.backups.restoreAutomatic()
  await expectRestored(app)
})
