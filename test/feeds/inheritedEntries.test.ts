import { insertEntries } from '@/src/core/db/entries'
import { storyOf } from '@/src/core/feeds/identity'

import { startApp } from '../support/app'
import { numbered } from './helpers'

const OLD = 'http://old.example'
const NEW = 'https://new.example'
const day = (number) => Date.UTC(2027, 0, number)

let app
beforeEach(async () => void (app = await startApp()))

const ids = async () => (await app.items()).map(({ id }) => id)

/** Leaves entries as database 1 or a backup does: without fingerprints, and with other keys for stories that share a guid. */
async function inherit(entries, { pruned = [] } = {}) {
  await app.subscribe(entries)
  const stored = await ids()
  for (const place of pruned) await app.db.query('DELETE FROM items WHERE id = ?', [stored[place]])
  for (const table of ['entries', 'items']) await app.db.query(`UPDATE ${table} SET guid = guid || 'x' WHERE guid LIKE 'same_%'`)
  await app.db.query("UPDATE entries SET fingerprint = ''")
}

test.each([
  ['their own guids', (number) => ({ guid: number })],
  ['one guid', (number) => ({ guid: 'same', title: `Post ${number}`, link: `${OLD}/${number}`, date: day(number) })],
  ['one guid and no dates', (number) => ({ guid: 'same', title: `Post ${number}`, link: `${OLD}/${number}` })],
  ['one link and one day', (number) => ({ title: `Post ${number}`, link: OLD, date: day(1) })],
  ['one link and no dates', (number) => ({ title: `Post ${number}`, link: OLD })],
  ['one link and one title', (number) => ({ title: 'News', link: OLD, date: day(number) })],
  ['nothing but text', (number) => ({ title: null, html: `Gate ${number} is open. `.repeat(10) })]
])('of inherited entries with %s, none comes again, and a new one arrives', async (_, entry) => {
  await inherit([4, 3, 2, 1].map(entry), { pruned: [2, 3] })
  const before = await ids()
  await app.publish([5, 4, 3, 2].map(entry))
  expect(await ids()).toEqual([expect.any(String), ...before])
  expect((await app.titles())[0]).toMatch(/5|News/)
})

test('an inherited item and a pruned one are both known after their site has moved', async () => {
  const entries = (site) => [
    { guid: `episode at ${site}`, title: 'Tides', date: day(2), audio: `${site}/${site.length}.mp3` },
    { guid: `${site}/pier`, title: 'Pier', date: day(1) }
  ]
  await inherit(entries(OLD), { pruned: [1] })
  const before = await ids()
  await app.publish(entries(NEW))
  expect(await ids()).toEqual(before)
})

test.each([
  ['a bulletin', (number) => ({ guid: number, title: 'News', audio: `${OLD}/latest.mp3`, date: day(number) })],
  ['a fixed link', (number) => ({ title: `Word ${number}`, link: OLD, date: day(number) })]
])("today's item of %s does not overwrite an inherited one", async (_, entry) => {
  await inherit([entry(1)])
  await app.publish([entry(2)])
  expect(await ids()).toHaveLength(2)
})

test('a mark that awaits an episode by its title and audio alone goes to one episode', async () => {
  const id = await app.subscribe([])
  const audio = `${OLD}/tides.mp3`
  const story = storyOf({ title: 'Tides', enclosureUrl: audio })
  await insertEntries(app.db, id, [
    { guid: audio, fingerprint: '', story, publishedAt: null, leftFeedAt: day(1), unstarredAt: null, awaitedState: { played: true } }
  ])
  await app.publish([2, 1].map((number) => ({ guid: number, title: 'Tides', audio, date: day(number) })))
  expect(await app.items()).toMatchObject([{ played: true }, { played: false }])
})

test.each([
  ['is still listed', 'a'],
  ['has been taken over', 'b']
])('a copy of an inherited story that %s gets an item of its own', async (_, guid) => {
  const story = { guid: 'a', title: 'Tides', link: OLD, date: day(1) }
  await inherit([story])
  await app.publish([
    { ...story, guid },
    { ...story, guid: 'copy' }
  ])
  expect((await app.items()).map((item) => item.guid)).toEqual(['copy', guid])
})

test('an inherited story keeps its item when a copy of it is stored in an earlier batch', async () => {
  const story = { guid: 'a', title: 'Tides', link: OLD, date: day(1) }
  await inherit([story])
  const [id] = await ids()
  await app.publish([{ ...story, guid: 'copy' }, ...numbered(300, (guid) => ({ guid })), story])
  expect(await app.item('a')).toMatchObject({ id })
})
