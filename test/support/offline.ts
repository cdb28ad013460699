import { downloadSummaries } from '@/src/core/db/downloadLists'
import { storageUsed } from '@/src/core/db/files'
import { setItemState } from '@/src/core/db/states'
import { addToUpNext, listUpNext } from '@/src/core/db/upNext'
import { obstacleOf } from '@/src/utils/listening'
import { HOUR, MINUTE } from '@/src/utils/time'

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
  const [reported, withoutRoom, earlierRequests] = [[], [], new Set(device.web.requests)]
  base.downloads.onNoRoom((itemIds) => withoutRoom.push(...itemIds))
  base.errors.subscribe((error) => reported.push(error))
  const id = async (guid) => (await base.item(guid)).id
  const ids = (...guids) => Promise.all(guids.map(id))

  const app = {
    ...base,
    device: seenByTest,
    reported,
    withoutRoom,
    kill,
    id,
    ids,
    restart: () => (kill(), launch(device)),
    transferOf: async (guid) => (await base.db.query('SELECT * FROM transfers WHERE itemId = ?', await ids(guid)))[0],
    summary: async (guid) => (await downloadSummaries(base.db, await ids(guid)))[0],
    inState: async (state) => (await base.items()).filter(({ cachedState }) => cachedState === state).map(({ guid }) => guid),
    /** The pictures and episodes that this run has asked for. */
    transfers: () =>
      device.web.requests
        .filter((request) => !earlierRequests.has(request) && /\.(png|mp3)$/.test(request.url) && request.headers.Range !== 'bytes=0-0')
        .map(({ url }) => url.replace(at(''), '')),
    upNext: async () => (await listUpNext(base.db)).map(({ guid }) => guid),
    /** What each row of Up next gives as its reason. */
    obstacles: async () => (await listUpNext(base.db)).map((item) => obstacleOf(item, device.network.get() === 'offline')),
    position: async (guid) => (await base.item(guid)).playPositionSec,
    /** What the Reader has of an item, with the pictures that its page would be given from the device. */
    async content(guid) {
      const content = await base.reader.contentOf(await id(guid))
      if (!content) return null
      const localImages = new Map()
      for (const url of [content.item.imageUrl ?? [], content.fullText?.imageUrls ?? [], content.feedText.imageUrls].flat()) {
        const source = await base.reader.pictureForPage([url])
        if (source?.startsWith('data:')) localImages.set(url, source)
      }
      return { ...content, localImages }
    },

    download: async (...guids) => base.downloads.request(await ids(...guids)).then(settle),
    /** Also waits until that can no longer be undone. */
    markRead: async (...guids) => base.library.setRead(await ids(...guids), true).then(() => device.clock.advance(2 * MINUTE)),
    leaveHalfRead: async (guid) => setItemState(base.db, await ids(guid), { read: true, readProgress: 0.5, leftOffAt: device.clock.now() }),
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
  const sizes = async (sql) =>
    Object.fromEntries(
      (await db.query(sql))
        .filter(({ path, bytes }) => bytes > 0 || device.files.contents.has(path))
        .map(({ path, bytes }) => [path, bytes])
    )
  const onDisk = Object.fromEntries([...device.files.contents].map(([path, bytes]) => [path, bytes.length]))
  expect(await sizes('SELECT path, bytes FROM files')).toEqual(onDisk)
  expect(
    await sizes('SELECT path, bytes FROM files WHERE path IN (SELECT path FROM item_files UNION SELECT partialPath FROM transfers)')
  ).toEqual(onDisk)
  expect((await storageUsed(db)).totalBytes).toBe(Object.values(onDisk).reduce((sum, bytes) => sum + bytes, 0))
  expect(reported).toEqual([])
}
