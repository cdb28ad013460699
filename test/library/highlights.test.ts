import { feedContents } from '@/src/core/db/feeds'
import { saveExtras } from '@/src/core/db/texts'
import { LIMITS } from '@/src/utils/limits'
import { DAY, MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, launchWith } from '../support/offline'

const WORDING = { title: 'Highlights', untitled: 'Untitled', date: () => 'June 1', timer: (seconds) => `0:${seconds}` }
const CUES = [
  { startSec: 10, text: 'The moon pulls the sea.' },
  { startSec: 20.5, text: 'So does the sun.' }
]

let app, river, tides
beforeEach(async () => {
  app = await launchWith(
    [{ ...article('river'), title: 'The river', link: at('river_(part_1)?token=s3cret') }, episode('tides', { title: 'Tides' })],
    { url: at('feed.xml?token=s3cret') }
  )
  ;[river, tides] = await app.ids('river', 'tides')
})

const highlight = (quote, prefix = '') => app.highlights.addPassage(river, { quote, prefix, suffix: '' })
const quotes = async (typed) => (await app.highlights.list(typed)).flatMap(({ highlights }) => highlights.map(({ quote }) => quote))

async function exported(typed) {
  await app.exportHighlights(WORDING, typed)
  return app.device.sharing.exported.at(-1).text
}

test('a highlight stars and downloads its article', async () => {
  await highlight('we walked').then(settle)
  expect(await app.item('river')).toMatchObject({ starred: true, cachedState: 'cached' })
})

test('Search finds an item by its notes as they are now, and shows the note', async () => {
  const { id } = await highlight('we walked')
  await app.highlights.setNote(id, 'Take the ferry.').then(settle)
  expect(await app.search('river ferry')).toHaveLength(1)
  await app.highlights.setNote(id, 'Take the tram.')
  expect(await app.search('ferry')).toEqual([])
  const { undo } = await app.highlights.remove(id)
  expect(await app.search('tram')).toEqual([])
  await undo()
  expect(await app.search('tram')).toMatchObject([{ id: river, excerpt: { before: 'Take the ', match: 'tram' } }])
})

test('Search finds a saved link that only its highlight keeps', async () => {
  const link = await app.savedLinks.save(at('walk'))
  await app.highlights.setNote((await app.highlights.addPassage(link, { quote: 'we walked', prefix: '', suffix: '' })).id, 'By ferry')
  await app.library.setStarred([link], false)
  expect(await app.search('ferry')).toMatchObject([{ id: link }])
})

test('a bookmark stars its episode, and keeps the line that was being said', async () => {
  await saveExtras(app.db, tides, { cues: CUES })
  for (const positionSec of [20.7, 3, 12.2, 12.9]) await app.highlights.addMoment(tides, positionSec)
  expect(await app.highlights.list()).toMatchObject([
    {
      item: { guid: 'tides', starred: true },
      highlights: [
        { atSec: 3, quote: '' },
        { atSec: 12, quote: CUES[0].text },
        { atSec: 20, quote: CUES[1].text }
      ]
    }
  ])
})

test('highlighting a passage again keeps its note, and the same words elsewhere are another highlight', async () => {
  const { id } = await highlight('we walked', 'On day 1 ')
  await app.highlights.setNote(id, ' Try this route. ')
  app.device.clock.jump(MINUTE)
  expect(await highlight('we walked', 'On day 1 ')).toMatchObject({ id, comment: 'Try this route.' })
  await highlight('we walked', 'On day 2 ')
  expect(await quotes()).toHaveLength(2)
})

test('the item with the latest highlight comes first', async () => {
  await highlight('we walked')
  await app.highlights.addMoment(tides, 3)
  expect(await quotes()).toEqual(['', 'we walked'])
  await highlight('all that we saw')
  expect(await quotes()).toEqual(['we walked', 'all that we saw', ''])
})

test('highlights outlive the star, an edit, pruning and their feed', async () => {
  await highlight('we walked').then(settle)
  await app.library.setStarred([river], false)
  await app.library.setRead([river], true)
  await app.publish([{ guid: 'river', html: 'Withdrawn.' }], { url: at('feed.xml?token=s3cret') })
  app.device.clock.jump(40 * DAY)
  app.clock.compareWith(at('feed.xml'), app.device.clock.now())
  await app.cleanUp.prune()
  expect(await feedContents(app.db, app.feedId)).toMatchObject({ itemCount: 1, downloadCount: 0 })
  await app.cleanUp.deleteFeed(app.feedId)
  expect(await app.highlights.list()).toMatchObject([
    { item: { sourceName: 'Field Notes', cachedState: 'cached' }, highlights: [{ quote: 'we walked' }] }
  ])
})

test("Undo brings back a deleted highlight with its note and place, even as an item's last", async () => {
  const { id } = await highlight('we walked')
  await app.highlights.setNote(id, 'Try this route.')
  await app.library.setStarred([river], false)
  await app.cleanUp.deleteFeed(app.feedId)
  const [{ highlights: before }] = await app.highlights.list()
  const { undo } = await app.highlights.remove(id)
  await app.cleanUp.prune()
  expect(await quotes()).toEqual([])
  await undo().then(undo)
  expect((await app.highlights.list())[0].highlights).toEqual([{ ...before[0], id: expect.any(String) }])
})

test.each([
  ['CAFE', ['a café by the weir']],
  ['rout', ['東京の川']],
  ['東京', ['東京の川']],
  ['river weir', ['a café by the weir']],
  ['field notes', ['a café by the weir', '東京の川']],
  ['weir route', []]
])('searching for %j finds %j', async (typed, found) => {
  await highlight('a café by the weir')
  await app.highlights.setNote((await highlight('東京の川')).id, 'Try this route.')
  expect(await quotes(typed)).toEqual(found)
})

test('a quote or a note past its limit is refused, and changes nothing', async () => {
  await expect(highlight('a'.repeat(LIMITS.quoteLength + 1))).rejects.toThrow('tooLong')
  expect(await app.item('river')).toMatchObject({ starred: false })
  const { id } = await highlight('we walked')
  await expect(app.highlights.setNote(id, 'a'.repeat(LIMITS.noteLength + 1))).rejects.toThrow('tooLong')
})

test("the export has both kinds with their notes, and none of the feed's token", async () => {
  await saveExtras(app.db, tides, { cues: CUES })
  await app.highlights.addMoment(tides, 12)
  await app.highlights.setNote((await highlight('We walked.\nWe wrote.')).id, 'See [[Routes]]')
  expect(await exported()).toBe(`# Highlights

## [The river](https://site.example/river_\\(part_1\\))

Field Notes · June 1

> We walked.
>
> We wrote.

See [[Routes]]

## [Tides](https://site.example/)

Field Notes · June 1

> **0:12** The moon pulls the sea.
`)
  expect(await exported('moon')).not.toContain('river')
})

test.each([
  ['![x](https://a.example/x.png) <img src=x>', '!\\[x\\](https://a.example/x.png) \\<img src=x\\>'],
  ['# 1 *hit*, $5 &amp; up', '\\# 1 \\*hit\\*, \\$5 \\&amp; up'],
  ['1984. A year', '1984\\. A year'],
  ['- so - on', '\\- so - on'],
  ['3.5% of R&D', '3.5% of R&D']
])('the quote %j is exported as text', async (quote, written) => {
  await highlight(quote)
  expect((await exported()).trim().split('\n').at(-1)).toBe(`> ${written}`)
})
