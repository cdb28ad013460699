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
