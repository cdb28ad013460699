import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { listFeeds } from '@/src/core/db/feeds'
import { storageUsed } from '@/src/core/db/files'
import { listFolders } from '@/src/core/db/folders'
import { MIGRATIONS } from '@/src/core/db/migrations'
import { getBody } from '@/src/core/db/texts'
import { upgradeItems } from '@/src/core/db/upgrade'
import { listUpNext } from '@/src/core/db/upNext'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'
import { ENTRIES } from './versions/sample'

const schemaOf = ({ device }) => device.sql.raw.all('SELECT name, sql FROM sqlite_schema ORDER BY name')

// A version that has no file fails here. Run versions/dump.ts before adding a migration.
describe.each(MIGRATIONS.slice(1).map((_, index) => index + 1))('a stored database of version %i', (version) => {
  let app

  beforeEach(async () => {
    const device = createFakeDevice()
    await device.sql.exec(readFileSync(join(__dirname, 'versions', `${version}.sql`), 'utf8'))
    app = await startApp(device)
  })

  test('opens sound, with the schema of a new one', async () => {
    expect(schemaOf(app)).toEqual(schemaOf(await startApp()))
    expect(await app.db.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
    expect(await app.db.query('PRAGMA foreign_key_check')).toEqual([])
  })

  test('keeps its feeds, marks, places and downloads', async () => {
    expect(await listFolders(app.db)).toMatchObject([{ id: '1', name: 'Coast' }])
    expect(await listFeeds(app.db)).toMatchObject([{ title: 'My notes', folderId: '1', notify: true, unread: 2 }])
    expect(await app.items()).toMatchObject([
      { guid: 'episode', read: false, playPositionSec: 90, cachedState: 'cached' },
      { guid: 'starred', read: true, starred: true, readProgress: 0.5 },
      { guid: 'unread', read: false, publishedAt: Date.UTC(1969, 6, 20) }
    ])
    expect(await listUpNext(app.db)).toMatchObject([{ guid: 'episode' }])
    expect(await storageUsed(app.db)).toEqual({ articleBytes: 0, episodeBytes: 2000, totalBytes: 2000 })
  })

  test('keeps its texts, and finds them', async () => {
    expect(await getBody(app.db, (await app.item('starred')).id)).toMatchObject({ contentHtml: '<p>Boats in the harbour</p>' })
    expect([await app.search('cafe harbour'), await app.search('東京')]).toMatchObject([[{ guid: 'starred' }], [{ guid: 'unread' }]])
  })

  test('is found by its feed’s name once it has been indexed again, also when that was cut short', async () => {
    const within = () => app.titles({ scope: { kind: 'feed', id: '1' }, text: 'harbour' })
    expect(await within()).toEqual(['Café by the pier'])
    await upgradeItems(app.db, async () => false)
    await upgradeItems(app.db, async () => true)
    expect(await app.search('"my notes"')).toHaveLength(3)
    expect(await within()).toEqual(['Café by the pier'])
  })

  test('takes a new item without repeating an old one or bringing back a pruned one', async () => {
    await app.publish([{ guid: 'new', title: 'Lighthouse' }, ...ENTRIES])
    expect(await app.titles({ sort: 'title' })).toEqual(['Café by the pier', 'Lighthouse', 'Moonrise', 'Tides'])
  })
})
