import { setItemState } from '@/src/core/db/states'
import { addToUpNext } from '@/src/core/db/upNext'
import { ensureFolder } from '@/src/core/feeds/folders'

import { mp3 } from '../../support/samples'

const AUDIO_URL = 'https://site.example/tides.mp3'

export const ENTRIES = [
  { guid: 'episode', title: 'Tides', date: Date.UTC(2027, 0, 14), audio: AUDIO_URL, duration: 600 },
  { guid: 'starred', title: 'Café by the pier', date: Date.UTC(2027, 0, 13), html: '<p>Boats in the harbour</p>' },
  { guid: 'unread', title: 'Moonrise', date: Date.UTC(1969, 6, 20), html: '<p>東京の月</p>' },
  { guid: 'pruned', title: 'Old news', date: Date.UTC(2026, 0, 1) }
]

/** Gives an empty app a little of everything that a user would not want to lose. */
export async function fillSample(app) {
  const folder = await ensureFolder(app.db, 'Coast')
  await app.subscribe(ENTRIES, { folderId: folder.id, customTitle: 'My notes', notify: true })
  const [starred, , pruned, episode] = (await app.items({ sort: 'title' })).map(({ id }) => id)
  await setItemState(app.db, [starred], { read: true, starred: true, readProgress: 0.5 })
  await setItemState(app.db, [pruned], { read: true })
  await setItemState(app.db, [episode], { playPositionSec: 90 })
  await addToUpNext(app.db, episode, 'last')
  app.device.downloader.complete(AUDIO_URL, mp3(2000))
  await app.downloads.request([episode])
  await app.scheduler.runInBackground()
}
