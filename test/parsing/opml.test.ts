import { parseOpml } from '@/src/core/parsing/opml'
import { writeOpml } from '@/src/core/parsing/writeOpml'

import { documentOf, rss } from './documents'

const read = (outlines) => parseOpml(documentOf(`<opml version="1.0">${outlines}</opml>`))
const feed = (name) => `<outline text="${name}" xmlUrl="https://${name}.example/rss"/>`

test('counts an emoji as one character of a folder name', () => {
  expect(read(`<outline text="${'🌊'.repeat(41)}">${feed('a')}</outline>`).feeds[0].folder).toBe('🌊'.repeat(40))
})

test('files each feed under its nearest folder, cut to 40 characters', () => {
  const { feeds } = read(`<outline text="News"><outline title="${'x'.repeat(50)}">${feed('a')}</outline>${feed('b')}</outline>${feed('c')}`)
  expect(feeds.map(({ title, folder }) => [title, folder])).toEqual([
    ['a', 'x'.repeat(40)],
    ['b', 'News'],
    ['c', null]
  ])
})

test('keeps the query and login of an address, however its attribute is spelt', () => {
  expect(read(`<OUTLINE XMLURL='https://me:pw@www.a.example/?a=1&copy=2&amp;b=3' htmlurl=""/>`).feeds).toEqual([
    { url: 'https://me:pw@www.a.example/?a=1&copy=2&b=3', title: 'a.example', siteUrl: null, folder: null }
  ])
})

test('reads past unescaped quotes and HTML in attributes', () => {
  const outline = '<outline text="The "R&D" <3 blog" description="By <a href="/" title="no">us</a>." xmlUrl="feed://a.example/rss"/>'
  expect(read(outline + feed('b')).feeds).toMatchObject([{ title: 'The "R&D" <3 blog', url: 'https://a.example/rss' }, { title: 'b' }])
})

test('counts entries without a usable address, and keeps repeats', () => {
  const broken = ['xmlUrl=""', 'xmlUrl="not an address"', 'xmlUrl="file:///a.xml"', 'type="rss"', 'text="No address"']
  const list = read(broken.map((attribute) => `<outline ${attribute}/>`).join('') + feed('a') + feed('a'))
  expect(list).toMatchObject({ invalid: 5, feeds: [{ title: 'a' }, { title: 'a' }] })
})

test('takes neither empty folders, episodes nor comments for entries', () => {
  const show = '<outline text="a" xmlUrl="https://a.example/rss"><outline type="podcast-episode" url="https://a.example/1"/></outline>'
  expect(read(`<outline text="Empty"></outline>${show}<!-- ${feed('b')} -->`)).toMatchObject({ invalid: 0, feeds: [{ title: 'a' }] })
})

test.each(['', rss(), '<html><body></body></html>', `<opml><body>${feed('a')}<outl`])('refuses %j', (source) => {
  expect(() => parseOpml(documentOf(source))).toThrow('notOpml')
})

test('refuses a file over the limit, naming the limit', () => {
  expect(() => parseOpml({ bytes: new Uint8Array(10 * 1024 * 1024 + 1) })).toThrow('tooLarge (10)')
})

test('exports escaped text and no login', () => {
  const opml = writeOpml([{ url: 'https://me:secret@a.example/?a=1&b=2', title: '<"R&D">\u0001', siteUrl: null, folder: null }])
  expect(opml).toContain('text="&lt;&quot;R&amp;D&quot;&gt;"')
  expect(opml).toContain('xmlUrl="https://a.example/?a=1&amp;b=2"')
})
