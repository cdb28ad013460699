import { readFile } from './helpers'

const TEA = { url: 'https://a.example/tea?a=1&b=2', title: 'Thé, "green"', savedAt: 1_700_000_000_000, read: true }
const RAIN = { url: 'https://b.example/rain', title: 'Rain', savedAt: 1_700_000_060_000, read: false }

const table = (delimiter, lineEnd = '\n', times = ['1700000000', '1700000060']) =>
  [
    ['title', 'url', 'time_added', 'status'],
    ['"Thé, ""green"""', TEA.url, times[0], 'archive'],
    ['Rain', RAIN.url, times[1], 'unread']
  ]
    .map((cells) => cells.join(delimiter) + lineEnd)
    .join('')

const wallabag = JSON.stringify(
  [TEA, RAIN].map(({ url, title, savedAt, read }) => ({ url, title, created_at: new Date(savedAt), is_archived: Number(read), tags: [] })),
  null,
  2
)

const anchor = ({ url, title, savedAt }, time) => `<a href="${url.replace('&', '&amp;')}" ${time}="${savedAt / 1000}">${title}</a>`
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le')

test.each(
  Object.entries({
    "Pocket's CSV": table(','),
    'CSV from Windows': `\ufeff${table(',', '\r\n')}`,
    'CSV with semicolons, a title and empty rows': `My links;;;\n;;;\n${table(';')};;;\n`,
    'CSV that names its separator': `sep=;\n${table(';')}`,
    "a spreadsheet's Unicode text": utf16(table('\t', '\r\n')),
    'CSV with formatted numbers': table(';', '\n', ['1.700.000.000', '1700000060,00']),
    "Instapaper's CSV": `URL,Title,Selection,Folder,Timestamp\n${TEA.url},"Thé, ""green""","two\nlines",Archive,1700000000\n${RAIN.url},Rain,,Unread,1700000060`,
    'CSV with a NUL in a title': table(',').replace('Rain', 'Ra\0in'),
    'CSV in a code fence': `\`\`\`csv\n${table(',')}\`\`\`\n`,
    "wallabag's JSON": wallabag,
    'JSON under a comment': `// My links\n${wallabag}`,
    'JSON from Windows': utf16(wallabag.replaceAll('\n', '\r\n')),
    "a reader's starred items": JSON.stringify({
      items: [TEA, RAIN].map(({ url, title, savedAt, read }) => ({
        title: title.replaceAll('"', '&quot;'),
        published: savedAt / 1000,
        alternate: [{ href: url }],
        categories: read ? ['user/-/state/com.google/read'] : ['user/-/state/com.google/reading-list']
      }))
    }),
    "Pocket's HTML": `<h1>Read Archive</h1><ul><li>${anchor(TEA, 'time_added')}</ul><h1>Unread</h1><ul><li>${anchor(RAIN, 'time_added')}</ul>`
  })
)('%s gives each link with its title, time and read mark', async (_, contents) => {
  expect(await readFile(contents)).toMatchObject({ links: [TEA, RAIN], invalid: [], hasBadEncoding: false })
})

test("a browser's bookmarks give their web links, and name the others", async () => {
  const file = await readFile(`<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><p><DT><H3>Drinks</H3><DL><p><DT>${anchor(TEA, 'ADD_DATE')}<DD>A note
    </DL><p><DT><A HREF="javascript:go()">Bookmarklet</A><DT><A HREF="place:sort=8">Most visited</A></DL>`)
  expect(file).toMatchObject({ links: [{ ...TEA, read: false }], invalid: ['Bookmarklet'] })
})

test.each([
  `${TEA.url}\r\n\r\n  ${RAIN.url}  `,
  `# To read\n- [Tea](${TEA.url})\nAnd then ${RAIN.url}, if notes.txt says so.`,
  `Tea,${TEA.url}\nRain,${RAIN.url}`,
  JSON.stringify([TEA.url, RAIN.url])
])('%j gives its two addresses', async (contents) => {
  expect((await readFile(contents)).links.map(({ url }) => url)).toEqual([TEA.url, RAIN.url])
})

test('an entry keeps the text that its app saved, whatever brackets and quotes it holds', async () => {
  const content = '<p>{"a": [1, {2}]} \\" ]}</p>'
  expect((await readFile(JSON.stringify([{ url: TEA.url, content }]))).links).toMatchObject([{ contentHtml: content }])
})

test('a long table is read whole, across the pieces that it is parsed in', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => `"Line\n${index}",https://a.example/${index}`)
  const { links } = await readFile(['title,url', ...rows].join('\n'))
  expect(links.map(({ title, url }) => `"${title.replace(' ', '\n')}",${url}`)).toEqual(rows)
})

test('a password is taken from neither an address nor a title that repeats it', async () => {
  const file = await readFile('url,title\nhttps://me:hunter2@a.example/,See https://me:hunter2@a.example/')
  expect(file.links).toMatchObject([{ url: 'https://a.example/', title: 'See https://a.example/' }])
})

test('a file that is not UTF-8 and does not say so is noted', async () => {
  expect(await readFile(Buffer.from(table(','), 'latin1'))).toMatchObject({ links: [{ url: TEA.url }, RAIN], hasBadEncoding: true })
})

test.each([
  ['an empty file', '', 'emptyFile'],
  ['a shopping list', 'Milk, eggs\nBootlaces, tea', 'unknownFile'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'unknownFile'],
  ['a web page', '<html><a href="https://a.example/help">Sign in</a></html>', 'unknownFile'],
  ['other JSON', '[{"name": "tea"}]', 'unknownFile'],
  ['a zip archive', 'PK\x03\x04', 'zipFile'],
  ['JSON cut short', wallabag.slice(0, -10), 'damagedFile'],
  ['CSV cut inside a cell', `url,title\n${TEA.url},"Te`, 'damagedFile'],
  ['bookmarks cut short', `<DL><DT>${anchor(TEA, 'ADD_DATE')}`, 'damagedFile']
])('%s is refused', (_, contents, code) => expect(readFile(contents)).rejects.toThrow(code))
