import { DAY } from '@/src/utils/time'

import { backupOf, restore } from '../backup/helpers'
import { settle } from '../fakes/clock'
import { at, launchWith, teaser, webPage } from '../support/offline'
import { longText } from '../support/samples'
import { importAll, pick } from './helpers'

const SAVED = Date.UTC(2024, 2, 1)
const TABLE = `title,url,time_added,status
My name for it,${at('tea')},${SAVED / 1000},unread
,${at('rain')},${(SAVED - DAY) / 1000},archive`

let app
beforeEach(async () => (app = await launchWith([])))

const starred = () => app.items({ scope: { kind: 'starred' } })

test('links become starred items, dated and read as they were, and nothing is fetched', async () => {
  const before = app.device.web.requests.length
  expect(await importAll(app, TABLE)).toEqual({ added: 2, duplicates: 0, invalid: 0 })
  await app.cleanUp.prune().then(settle)
  expect(await starred()).toMatchObject([
    { title: 'My name for it', sourceName: 'site.example', publishedAt: SAVED, read: false, cachedState: 'none' },
    { title: 'site.example/rain', read: true, cachedState: 'none' }
  ])
  expect(app.device.web.requests).toHaveLength(before)
})

test('one downloads on request, and keeps its imported title', async () => {
  await importAll(app, TABLE)
  for (const name of ['tea', 'rain']) app.device.web.serve(at(name), webPage(longText(name)))
  await app.downloads.request((await starred()).map(({ id }) => id)).then(settle)
  expect(await starred()).toMatchObject([
    { title: 'My name for it', cachedState: 'cached' },
    { title: 'Notes', cachedState: 'cached' }
  ])
})

test('a link that is saved already, or listed in two spellings, is a duplicate', async () => {
  await app.savedLinks.save(at('tea'))
  expect(await importAll(app, `${TABLE}\n,http://site.example/rain/?utm_source=mail,,`)).toMatchObject({ added: 1, duplicates: 2 })
  expect(await importAll(app, TABLE)).toMatchObject({ added: 0, duplicates: 2 })
  expect(await starred()).toHaveLength(2)
})

test("a link that a feed has stars the feed's item, unless it brings more text", async () => {
  await app.publish([teaser('tea'), teaser('walk')])
  expect(await importAll(app, TABLE)).toMatchObject({ added: 2 })
  expect(await importAll(app, TABLE)).toMatchObject({ added: 0, duplicates: 2 })
  expect(await starred()).toMatchObject([{ feedId: app.feedId, guid: 'tea', cachedState: 'none' }, { feedId: null }])
  await importAll(app, JSON.stringify([{ url: at('walk'), title: 'A walk', content: longText('saltmarsh') }]))
  expect(await app.search('saltmarsh')).toMatchObject([{ feedId: null, starred: true }])
})

test('the text that the other app kept can be searched, and downloads with its site gone', async () => {
  await importAll(app, JSON.stringify([{ url: 'https://gone.example/walk', title: 'A walk', content: longText('saltmarsh') }]))
  const [{ id }] = await app.search('saltmarsh')
  await app.downloads.request([id]).then(settle)
  expect(await starred()).toMatchObject([{ summary: expect.stringMatching(/^On day 0/), cachedState: 'cached' }])
})

test('restored on a new phone, they still wait to be asked for', async () => {
  await importAll(app, TABLE)
  app.device.web.serve(at('tea'), webPage(longText('tea')))
  await app.downloads.request([(await starred())[0].id]).then(settle)
  const backup = await backupOf(app)
  app = await launchWith([])
  await restore(app, backup)
  expect(await starred()).toMatchObject([{ cachedState: 'cached' }, { cachedState: 'none' }])
})

test('a date in the future becomes today', async () => {
  await importAll(app, `url,time_added\n${at('tea')},2090-01-01`)
  expect((await starred())[0].publishedAt).toBe(app.device.clock.now())
})

test('10,000 links all arrive, with progress', async () => {
  const shares = []
  const preview = await pick(app, Array.from({ length: 10_000 }, (_, index) => at(`page/${index}`)).join('\n'))
  expect(await app.imports.add(preview, (share) => shares.push(share))).toMatchObject({ added: 10_000 })
  expect([shares[0] < 0.1, shares.at(-1)]).toEqual([true, 1])
  expect(await app.db.query('SELECT count(*) AS count FROM states WHERE starred')).toEqual([{ count: 10_000 }])
})
