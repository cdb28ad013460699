import { LIMITS } from '@/src/utils/limits'

import { read, rss, titlesOf } from './documents'

const LONG = 'wave '.repeat(200_000)
const ADDRESS = `https://news.example/${'a'.repeat(1_000_000)}`

const longestText = (value) => (typeof value === 'string' ? value.length : Math.max(0, ...Object.values(value ?? {}).map(longestText)))

const xml = rss(
  [
    `<guid>${LONG}</guid><title>${LONG}</title><author>${LONG}</author><link>${ADDRESS}</link><comments>${ADDRESS}</comments>
     <pubDate>${LONG}</pubDate><enclosure url="/1" type="audio/${'a'.repeat(1_000_000)}"/><itunes:image href="${ADDRESS}"/>
     <psc:chapters><psc:chapter start="0" title="${LONG}"/></psc:chapters><podcast:transcript url="${ADDRESS}"/>`
  ],
  `<title>${LONG}</title><description>${LONG}</description><language>${LONG}</language><link>${ADDRESS}</link>
   <atom:link rel="next" href="${ADDRESS}"/><itunes:new-feed-url>${ADDRESS}</itunes:new-feed-url>`
)

const json = JSON.stringify({
  version: 'https://jsonfeed.org/version/1.1',
  title: LONG,
  description: LONG,
  language: LONG,
  icon: ADDRESS,
  items: [{ id: LONG, title: LONG, url: ADDRESS, authors: [{ name: LONG }] }]
})

test.each([
  ['RSS', xml],
  ['JSON Feed', json]
])('cuts every 1 MB field of %s at its limit', async (_format, source) => {
  const feed = await read(source)
  const cutAt = (limit) => `${LONG.slice(0, limit - 1)}…`
  expect(feed).toMatchObject({
    details: { title: cutAt(LIMITS.nameLength), description: cutAt(LIMITS.descriptionLength), language: null },
    items: [{ title: cutAt(LIMITS.titleLength), author: cutAt(LIMITS.nameLength), link: null }]
  })
  expect(longestText(feed)).toBeLessThanOrEqual(LIMITS.descriptionLength)
})

test('guids that differ only past the limit stay distinct', async () => {
  expect((await read(rss([`<guid>${LONG}1</guid>`, `<guid>${LONG}2</guid>`]))).guids).toHaveLength(2)
})

test("cuts an item's text and its chapters at their limits", async () => {
  const chapters = `<psc:chapters>${'<psc:chapter start="0" title="Part"/>'.repeat(LIMITS.chaptersPerItem + 1)}</psc:chapters>`
  const { items } = await read(rss([`<title>Tide</title><description>${LONG.repeat(6)}</description>${chapters}`]))
  expect(items[0].contentHtml.length).toBeLessThanOrEqual(LIMITS.textLength)
  expect(items[0].chapters).toHaveLength(LIMITS.chaptersPerItem)
})

test('reads an entry with too many elements as far as the limit', async () => {
  const flood = '<topic/>'.repeat(LIMITS.elementsPerItem)
  const feed = await read(rss([`<title>One</title>${flood}<author>Late</author>`, '<title>Two</title>']))
  expect(titlesOf(feed)).toEqual(['One', 'Two'])
  expect(feed.items[0].author).toBeNull()
})
