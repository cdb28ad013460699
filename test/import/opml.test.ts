import { writeOpml } from '@/src/core/parsing/writeOpml'

import { readFile } from './helpers'

const read = (outlines) => readFile(`<opml version="1.0">${outlines}</opml>`)
const feed = (name) => `<outline text="${name}" xmlUrl="https://${name}.example/rss"/>`

const foldersOf = async (outlines) => (await read(outlines)).feeds.map(({ folder }) => folder)
const folder = (name, ...inside) => `<outline text="${name}">${inside.join('')}</outline>`

test('a feed goes in the innermost folder that holds it, whose name is cut to 40 characters', async () => {
  expect(await foldersOf(folder('News', folder('🌊'.repeat(41), feed('a')), feed('b')) + feed('c'))).toEqual([
    '🌊'.repeat(40),
    'News',
    null
  ])
})

test('folders of one name under different parents are kept apart, and one that is listed twice is one', async () => {
  const outlines = ['Tech', 'Sport', 'tech'].map((parent) => folder(parent, folder('News', feed('a'))))
  expect(await foldersOf(outlines.join(''))).toEqual(['Tech / News', 'Sport / News', 'Tech / News'])
})

test('so are folders whose names differ only after the cut', async () => {
  const long = 'x'.repeat(40)
  expect(await foldersOf(folder(`${long}a`, feed('a')) + folder(`${long}b`, feed('b')))).toEqual([long, `${'x'.repeat(38)} 2`])
})

test('keeps the query of an address and not its login, however its attribute is spelt', async () => {
  expect((await read(`<OUTLINE XMLURL='https://me:pw@www.a.example/?a=1&copy=2&amp;b=3' htmlurl=""/>`)).feeds).toEqual([
    { url: 'https://www.a.example/?a=1&copy=2&b=3', title: 'a.example', siteUrl: null, folder: null }
  ])
})

test('reads past unescaped quotes and HTML in attributes', async () => {
  const outline = '<outline text="The "R&D" <3 blog" description="By <a href="/" title="no">us</a>." xmlUrl="feed://a.example/rss"/>'
  expect((await read(outline + feed('b'))).feeds).toMatchObject([
    { title: 'The "R&D" <3 blog', url: 'https://a.example/rss' },
    { title: 'b' }
  ])
})

test('names the entries without a usable address, and keeps repeats', async () => {
  const broken = ['text="Blank" xmlUrl=""', 'xmlUrl="not an address"', 'xmlUrl="file:///a.xml"', 'type="rss"', 'text="No address"']
  expect(await read(broken.map((attribute) => `<outline ${attribute}/>`).join('') + feed('a') + feed('a'))).toMatchObject({
    invalid: ['Blank', 'not an address', 'file:///a.xml', '', 'No address'],
    feeds: [{ title: 'a' }, { title: 'a' }]
  })
})

test('keeps empty folders, and takes neither them, episodes nor comments for entries', async () => {
  const show = '<outline text="a" xmlUrl="https://a.example/rss"><outline type="podcast-episode" url="https://a.example/1"/></outline>'
  expect(await read(`${folder('Empty')}<outline text="Bare"/>${folder('Shows', show)}<!-- ${feed('b')} -->`)).toMatchObject({
    invalid: [],
    emptyFolders: ['Empty', 'Bare'],
    feeds: [{ title: 'a' }]
  })
})

test('refuses a file that is cut short, or over the limit', async () => {
  await expect(readFile(`<opml><body>${feed('a')}<outl`)).rejects.toThrow('damagedFile')
  await expect(read(' '.repeat(10 * 1024 * 1024))).rejects.toThrow('tooLarge (10)')
})

test('exports escaped text and no login', () => {
  const opml = writeOpml([], [{ url: 'https://me:secret@a.example/?a=1&b=2', title: '<"R&D">\u0001', siteUrl: null, folder: null }])
  expect(opml).toContain('text="&lt;&quot;R&amp;D&quot;&gt;"')
  expect(opml).toContain('xmlUrl="https://a.example/?a=1&amp;b=2"')
})
