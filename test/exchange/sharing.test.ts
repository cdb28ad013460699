import { startApp } from '../support/app'

const PRIVATE_FEED = 'https://site.example/feed.xml?token=secret'
const AUDIO = 'https://site.example/one.mp3?token=secret'
const SHARED = { title: 'Q&A #1', link: 'https://site.example/a?x=1&y=2' }
const TEXT = 'Q&A #1\nhttps://site.example/a?x=1&y=2'

let app, sharing
beforeEach(async () => {
  app = await startApp()
  ;({ sharing } = app.device)
})

test.each([
  ['its own link', SHARED.link, SHARED.link],
  ['no link', undefined, 'https://site.example/'],
  ['its enclosure as its link', AUDIO, 'https://site.example/'],
  ['its feed as its link', `${PRIVATE_FEED}#one`, 'https://site.example/']
])('an item with %s is shared without a private address', async (_, link, sharedLink) => {
  await app.subscribe([{ guid: 'a', title: 'Tides', link, audio: AUDIO }], { url: PRIVATE_FEED })
  expect(await app.sharer.describe(await app.item('a'))).toEqual({ title: 'Tides', link: sharedLink })
})

const TOKEN = 'k9Xq2mT7vB4nR8sW'
const at = (path) => `https://site.example/${path}`

test.each([
  ['its audio less a parameter', at('feed'), at(`1.mp3?t=${TOKEN}&from=rss`), at(`1.mp3?t=${TOKEN}`), at('')],
  ['its audio less a parameter, with a short token', at('feed'), at('1.mp3?u=77&from=rss'), at('1.mp3?u=77'), at('')],
  ['its audio with the token in the path', at('feed'), at('m/abc/1.mp3?from=rss'), at('m/abc/1.mp3'), at('')],
  ['its audio without a prefix', at('feed'), 'https://count.example/site.example/abc/1.mp3', at('abc/1.mp3'), at('')],
  ['a page with the token as a parameter', at(`feed?u=${TOKEN}`), undefined, at(`a?page=2&member=${TOKEN}#end`), at('a?page=2#end')],
  ['a page with the token in its path', at(`${TOKEN}/feed`), undefined, at(`${TOKEN}/a`), at('')],
  ['a page with a token of its own', at(`${TOKEN}/feed`), undefined, at('a?access_token=other'), at('a')],
  ['a page at the path of a public feed', at('?feed=rss2'), undefined, at('?p=12'), at('?p=12')],
  [
    'a page with a public feed’s parameter',
    at('i.php?part=news&as=feed'),
    undefined,
    at('i.php?part=news&key=1234'),
    at('i.php?part=news&key=1234')
  ],
  ['a page with its audio’s id', at('feed'), at(`audio/${TOKEN}.mp3`), at(`episodes/${TOKEN}`), at(`episodes/${TOKEN}`)]
])('a link to %s gives away no token, and loses nothing else', async (_, url, audio, link, shared) => {
  await app.subscribe([{ guid: 'a', link, audio }], { url })
  expect((await app.sharer.describe(await app.item('a'))).link).toBe(shared)
})

test('an address that the feed has left is shared neither as the item’s link nor as the site’s', async () => {
  const [former, current] = [at('members/ann'), at('feeds/ann')]
  const document = `<rss><channel><link>${former}</link><item><guid>a</guid><title>Tides</title><link>${former}#a</link></item></channel></rss>`
  await app.subscribe([], { url: former })
  app.device.web.serve(former, { status: 301, headers: { location: current } })
  app.device.web.serve(current, document)
  await app.scheduler.refresh({ kind: 'all' })
  expect(await app.sharer.describe(await app.item('a'))).toEqual({ title: 'Tides', link: null })
})

test("only the title is shared when the site's address is the feed's", async () => {
  await app.subscribe([{ guid: 'a', title: 'Tides' }], { url: 'https://site.example/' })
  expect(await app.sharer.describe(await app.item('a'))).toEqual({ title: 'Tides', link: null })
})

test.each([
  ['bluesky', 'bluesky://intent/compose?text=Q%26A%20%231%0Ahttps%3A%2F%2Fsite.example%2Fa%3Fx%3D1%26y%3D2'],
  ['telegram', 'tg://msg_url?url=https%3A%2F%2Fsite.example%2Fa%3Fx%3D1%26y%3D2&text=Q%26A%20%231']
])('%s opens with the title and link', async (network, url) => {
  expect(await app.sharer.post(network, SHARED)).toBe(true)
  expect(sharing.opened).toEqual([url])
})

test("a long title is shortened to Bluesky's 300 characters, and the link stays whole", async () => {
  await app.sharer.post('bluesky', { ...SHARED, title: '🌊'.repeat(400) })
  expect(new URL(sharing.opened[0]).searchParams.get('text')).toBe(`${'🌊'.repeat(268)}…\n${SHARED.link}`)
})

test('a missing social app is reported, and the share sheet still works', async () => {
  sharing.missingSchemes = ['bluesky', 'tg']
  expect([await app.sharer.post('bluesky', SHARED), await app.sharer.post('telegram', SHARED)]).toEqual([false, false])
  await app.sharer.showSheet(SHARED)
  expect(sharing.sheets).toEqual([TEXT])
})

test('an email has the title and link, and without a mail client the link can be copied', async () => {
  expect(await app.sharer.mail(SHARED)).toBe(true)
  sharing.hasMailClient = false
  expect(await app.sharer.mail(SHARED)).toBe(false)
  await app.sharer.copy(SHARED)
  expect(sharing.mails).toEqual([{ subject: SHARED.title, body: TEXT }])
  expect(sharing.copied).toEqual([SHARED.link])
})

test('only web and mail links are opened', async () => {
  const allowed = [SHARED.link, 'mailto:desk@site.example']
  for (const url of [...allowed, 'javascript:alert(1)', 'file:///notes.txt', 'tel:123', 'haversack://add']) await app.sharer.openLink(url)
  expect(sharing.opened).toEqual(allowed)
})
