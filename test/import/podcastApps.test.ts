import { antennaPod, audioOf, LISTENED, overcast, readFile, SHOW_URL, sqliteFile } from './helpers'

test.each([
  ['AntennaPod', antennaPod],
  ['Overcast', overcast]
])("%s's file gives the subscribed shows, and the episodes that were touched", async (_, make) => {
  const { feeds, episodes } = await readFile(make())
  expect(feeds).toMatchObject([{ url: SHOW_URL, title: 'My tides' }])
  expect(episodes).toMatchObject([
    { enclosureUrl: audioOf('played'), played: true, positionSec: 0, starred: false, queuePosition: null, changedAt: LISTENED },
    { enclosureUrl: audioOf('begun'), played: false, positionSec: 754, queuePosition: 1 },
    { enclosureUrl: audioOf('starred'), played: false, starred: true },
    { enclosureUrl: audioOf('queued'), played: false, queuePosition: 0 }
  ])
})

test("AntennaPod's first tag is the folder, its playback options are kept, and no password is read", async () => {
  const file = await readFile(antennaPod())
  expect(file.feeds[0]).toMatchObject({ folder: 'Sea', playback: { speed: 1.5, skipStartSec: 20, skipEndSec: 0 } })
  expect(file.invalid).toEqual(['Local folder'])
  expect(JSON.stringify(file)).not.toContain('hunter2')
})

test('an older database, and one whose header names a write-ahead log, are read too', async () => {
  const bytes = antennaPod('ALTER TABLE Feeds DROP COLUMN state; ALTER TABLE Feeds DROP COLUMN tags').fill(2, 18, 20)
  expect((await readFile(bytes)).feeds.map(({ title }) => title)).toEqual(['My tides', 'Previewed'])
})

test('a database that is cut short is damaged, and one of another app is unknown', async () => {
  await expect(readFile(antennaPod().subarray(0, 9000))).rejects.toThrow('damagedFile')
  await expect(readFile(sqliteFile('CREATE TABLE recipes (name)'))).rejects.toThrow('unknownFile')
})
