import { listFeeds } from '@/src/core/db/feeds'
import { DAY, HOUR } from '@/src/utils/time'

import { backupOf, restore } from '../backup/helpers'
import { launch } from '../support/offline'
import { AIRED, antennaPod, audioOf, importAll, overcast, pick, SHOW_URL } from './helpers'

const NAMES = ['played', 'begun', 'starred', 'queued', 'untouched']
const EPISODES = NAMES.map((guid, index) => ({ guid, audio: audioOf(guid), date: AIRED + index * 1000, html: 'Notes' }))
const REHOSTED = EPISODES.map((entry) => ({ ...entry, audio: `https://stats.example/r/${entry.guid}.mp3?visit=2` }))
const UNTOUCHED = { played: false, starred: false, playPositionSec: 0, summary: 'Notes' }
const HISTORY = [
  { ...UNTOUCHED, guid: 'played', played: true, read: true },
  { ...UNTOUCHED, guid: 'begun', playPositionSec: 754 },
  { ...UNTOUCHED, guid: 'starred', starred: true },
  { ...UNTOUCHED, guid: 'queued' },
  { ...UNTOUCHED, guid: 'untouched' }
]

let app
beforeEach(async () => (app = await launch()))

const episodes = () => app.items({ sort: 'dateAsc' })
const publish = (entries) => app.publish(entries, { url: SHOW_URL })

describe.each([
  ['AntennaPod', antennaPod],
  ['Overcast', overcast]
])('from %s', (_, make) => {
  test('a show is among the podcasts before it has been fetched', async () => {
    await app.imports.add(await pick(app, make()))
    expect(await listFeeds(app.db)).toMatchObject([{ isShow: true }])
  })

  describe.each([
    ['as exported', EPISODES],
    ['at new addresses', REHOSTED]
  ])('with the audio %s', (__, entries) => {
    test('a new show gets its played marks, positions, stars and queue', async () => {
      expect(await app.imports.add(await pick(app, make()))).toEqual({ added: 1, duplicates: 0, episodes: 4 })
      await app.cleanUp.prune()
      await publish(entries)
      expect(await episodes()).toMatchObject(HISTORY)
      expect(await app.upNext()).toEqual(['queued', 'begun'])
    })

    test('so does a subscribed show, once, after what is in Up next', async () => {
      await app.subscribe(entries, { url: SHOW_URL })
      await app.enqueue('untouched')
      await importAll(app, make())
      await importAll(app, make())
      expect(await episodes()).toMatchObject(HISTORY)
      expect(await app.upNext()).toEqual(['untouched', 'queued', 'begun'])
    })
  })

  test('history survives a backup made before the first fetch', async () => {
    await importAll(app, make())
    const backup = await backupOf(app)
    app = await launch()
    await restore(app, backup)
    await publish(EPISODES)
    expect(await episodes()).toMatchObject(HISTORY)
  })

  test('what was done here since the export stands', async () => {
    await importAll(app, make())
    await publish(EPISODES)
    await app.library.setPlayed(await app.ids('played'), false)
    await app.library.setStarred(await app.ids('starred'), false)
    await importAll(app, make())
    expect([(await app.item('played')).played, (await app.item('starred')).starred]).toEqual([false, false])
  })

  test('a begun, starred or queued episode that its feed no longer lists can still be played', async () => {
    await importAll(app, make())
    await publish(EPISODES.slice(4))
    await app.cleanUp.prune()
    expect((await episodes()).map(({ enclosureUrl }) => enclosureUrl)).toEqual(NAMES.slice(1).map(audioOf))
  })
})

test('a show keeps its speed and skips', async () => {
  await importAll(app, antennaPod())
  expect(await listFeeds(app.db)).toMatchObject([{ speed: 1.5, skipStartSec: 20, hasLogin: false }])
})

test.each([
  [true, ['today']],
  [false, ['today', 'older']]
])('with "Mark older items as read" %s, the unread items are %j', async (marksOlderRead, unread) => {
  await importAll(app, `<opml><body><outline xmlUrl="${SHOW_URL}"/></body></opml>`, { marksOlderRead })
  const now = app.device.clock.now()
  await publish([
    { guid: 'today', date: now - HOUR },
    { guid: 'older', date: now - 2 * DAY }
  ])
  expect((await app.items({ state: { unread: true } })).map(({ guid }) => guid)).toEqual(unread)
})
