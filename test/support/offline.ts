import { OWN_JOB } from '@/src/core/db/downloads'
import { storageUsed } from '@/src/core/db/files'
import { jobsOfItems } from '@/src/core/db/queue'
import { addToUpNext, listUpNext } from '@/src/core/db/upNext'
import { HOUR } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { startApp } from './app'
import { createProcess } from './process'
import { longText, mp3 } from './samples'

export const at = (name) => `https://site.example/${name}`
export const pictures = (names) => names.map((name) => `<img src="${at(name)}">`).join('')
export const article = (guid, ...images) => ({ guid, html: longText(guid) + pictures(images) })
export const teaser = (guid) => ({ guid, link: at(guid), html: '<p>On day 0 we walked along the…</p>' })
export const webPage = (html) => `<html><head><title>Notes</title></head><body><article>${html}</article></body></html>`
export const episode = (guid, more) => ({ guid, audio: at(`${guid}.mp3`), ...more })

/** The app with no interface yet, with shorthands that name items by their guids. */
export async function launch(device = createFakeDevice()) {
  const { seenByApp, seenByTest, kill } = createProcess(device)
  const base = await startApp(seenByApp)
  const reported = []
  base.errors.subscribe((error) => reported.push(error))
  const id = async (guid) => (await base.item(guid)).id
  const ids = (...guids) => Promise.all(guids.map(id))

  const app = {
    ...base,
    device: seenByTest,
    reported,
    kill,
    id,
    ids,
    restart: () => (kill(), launch(device)),
    job: async (guid) => (await base.db.query(`SELECT * FROM downloads WHERE itemId = ? AND ${OWN_JOB}`, await ids(guid)))[0],
    summary: async (guid) => (await jobsOfItems(base.db, await ids(guid)))[0],
    inState: async (state) => (await base.items()).filter(({ cachedState }) => cachedState === state).map(({ guid }) => guid),
    transfers: () => seenByTest.downloader.transfers.map(({ url }) => url.replace(at(''), '')),
    upNext: async () => (await listUpNext(base.db)).map(({ guid }) => guid),
    position: async (guid) => (await base.item(guid)).playPositionSec,
    content: async (guid) => base.reader.contentOf(await id(guid)),

    download: async (...guids) => base.downloads.request(await ids(...guids)).then(settle),
    markRead: async (...guids) => base.library.setRead(await ids(...guids), true).then(settle),
    play: async (guid, fromSec) => base.playback.play(await id(guid), fromSec).then(settle),
    connect: (connection) => (device.network.set(connection), settle()),
    async enqueue(...guids) {
      for (const guid of guids) await addToUpNext(base.db, await id(guid), 'last')
    },

    /** Dates entries with the newest first, and lets their episodes be downloaded. */
    offer(entries) {
      for (const { audio, bytes } of entries) if (audio) seenByTest.downloader.complete(audio, mp3(bytes))
      return entries.map((entry, index) => ({ date: device.clock.now() - (index + 1) * HOUR, ...entry }))
    }
  }
  return app
}

/** The app on screen, subscribed to one feed. */
export async function launchWith(entries, options) {
  const app = await launch()
  const feedId = await app.subscribe(app.offer(entries), options)
  app.scheduler.runInForeground()
  await settle()
  return { ...app, feedId }
}

/** The files on disk, the rows and the storage figure agree, and nothing went wrong unseen. */
export async function expectStorageInOrder({ db, device, reported }) {
  await settle()
  const sizes = async (sql) => Object.fromEntries((await db.query(sql)).map(({ path, bytes }) => [path, bytes]))
  const onDisk = Object.fromEntries([...device.files.contents].map(([path, bytes]) => [path, bytes.length]))
  expect(await sizes('SELECT path, bytes FROM files')).toEqual(onDisk)
  expect(await sizes("SELECT localPath AS path, bytesDone AS bytes FROM downloads WHERE state = 'done' OR localPath > ''")).toEqual(onDisk)
  expect((await storageUsed(db)).totalBytes).toBe(Object.values(onDisk).reduce((sum, bytes) => sum + bytes, 0))
  expect(reported).toEqual([])
}
