import { settle } from '../fakes/clock'
import { ALL, FEED_URL, startApp } from '../support/app'
import { createProcess } from '../support/process'
import { mp3, rss } from '../support/samples'
import { column, download, episode, OTHER_URL, problemWith } from './helpers'

const LOGIN = { username: 'me', password: 'sésame@1', origin: 'https://site.example' }
const WRITTEN = 'https://me:s%C3%A9same%401@site.example'
const BASIC = `Basic ${Buffer.from('me:sésame@1').toString('base64')}`
const NEEDS_LOGIN = { code: 'needsLogin', value: 401 }
const guarded = (answer) => (request) => (request.headers.Authorization === BASIC ? answer : { status: 401 })
const sent = (requests) => Object.fromEntries(requests.map(({ url, headers }) => [url, headers.Authorization ?? null]))

let app, web
beforeEach(async () => {
  app = await startApp()
  ;({ web } = app.device)
  web.serve(FEED_URL, guarded(rss([episode('own', { link: '/own' }), episode('far', { audio: 'https://cdn.example/far.mp3' })])))
})

const subscribe = async () => app.subscriptions.subscribe(await app.subscriptions.preview(`${WRITTEN}/feed.xml`))

test('a 401 asks for a login, which is stored only on subscribing', async () => {
  await expect(app.subscriptions.preview(FEED_URL)).rejects.toMatchObject({ problem: NEEDS_LOGIN, url: FEED_URL })
  expect(await problemWith(app.subscriptions.preview(FEED_URL, { ...LOGIN, password: 'wrong' }))).toEqual(NEEDS_LOGIN)
  const preview = await app.subscriptions.preview(FEED_URL, LOGIN)
  expect(app.device.secrets.values.size).toBe(0)
  expect(await app.logins.of(await app.subscriptions.subscribe(preview))).toEqual(LOGIN)
})

test('a login written in the address moves to secure storage and serves later refreshes', async () => {
  const id = await subscribe()
  await app.scheduler.refresh(ALL)
  expect(await app.feed(id)).toMatchObject({ url: FEED_URL, hasLogin: true, lastError: null })
  expect(await app.logins.of(id)).toEqual(LOGIN)
})

test('a login is in no table, export, backup or share', async () => {
  await subscribe()
  await app.library.setStarred([(await app.item('own')).id], true)
  await app.opml.exportAll()
  await app.backups.exportAll()
  const tables = column(app, "SELECT name FROM sqlite_schema WHERE type = 'table'")
  const rows = tables.map((table) => app.device.sql.raw.all(`SELECT * FROM ${table}`))
  const everything = JSON.stringify([rows, app.device.sharing.exported, await app.sharer.describe(await app.item('own'))])
  expect(app.device.sharing.exported).toHaveLength(2)
  expect(everything).not.toMatch(/same(@|%40)1|Basic /)
})

test('episodes get the login only on its own site', async () => {
  await subscribe()
  for (const { enclosureUrl } of await app.items()) app.device.downloader.complete(enclosureUrl, mp3())
  await download(app, 'own', 'far')
  expect(sent(app.device.web.requests)).toMatchObject({ 'https://site.example/own.mp3': BASIC, 'https://cdn.example/far.mp3': null })
})

test.each([OTHER_URL, 'https://site.example:8443/feed.xml', 'https://www.site.example/feed.xml'])(
  'a login does not follow its feed to %s',
  async (location) => {
    await subscribe()
    web.serve(FEED_URL, { status: 301, headers: { location } })
    web.serve(location, rss([]))
    for (const expected of [{ [FEED_URL]: BASIC, [location]: null }, { [location]: null }]) {
      await app.scheduler.refresh(ALL)
      expect(sent(web.requests.splice(0))).toEqual(expected)
    }
  }
)

test('a login does not go to an edited address on another site', async () => {
  const id = await subscribe()
  web.serve(OTHER_URL, rss([]))
  await app.subscriptions.reconnect(id, OTHER_URL)
  expect(sent(web.requests)).toEqual({ [FEED_URL]: BASIC, [OTHER_URL]: null })
})

test('a feed that starts to ask for a login works again once it is given', async () => {
  const id = await app.subscribe([])
  web.serve(FEED_URL, guarded(rss([])))
  await app.scheduler.refresh(ALL)
  expect((await app.feed(id)).lastError).toEqual(NEEDS_LOGIN)
  await app.subscriptions.reconnect(id, FEED_URL, LOGIN)
  await app.scheduler.refresh(ALL)
  expect((await app.feed(id)).lastError).toBeNull()
})

describe.each([301, 302])('when a feed with a login leads by a %i to another host that wants one', (status) => {
  const THERE = { ...LOGIN, origin: 'https://other.example' }

  test.each([
    ['wants its own first', guarded],
    ['wants none', (answer) => answer]
  ])('and the old host %s, the new host is named and the password signs in', async (_, guard) => {
    const id = await subscribe()
    web.serve(FEED_URL, guard({ status, headers: { location: OTHER_URL } }))
    web.serve(OTHER_URL, guarded(rss([])))
    await app.scheduler.refresh(ALL)
    expect((await app.feed(id)).lastError).toEqual({ ...NEEDS_LOGIN, origin: THERE.origin })
    await app.subscriptions.reconnect(id, FEED_URL, THERE)
    await app.scheduler.refresh(ALL)
    expect(await app.feed(id)).toMatchObject({ url: status === 301 ? OTHER_URL : FEED_URL, lastError: null })
  })
})

test('a stale password that gets a 403 is replaced only by one that works, and can be removed', async () => {
  const id = await app.subscribe([])
  const stale = { ...LOGIN, password: 'stale' }
  await app.subscriptions.reconnect(id, FEED_URL, stale)
  web.serve(FEED_URL, ({ headers }) => ([BASIC, undefined].includes(headers.Authorization) ? rss([]) : { status: 403 }))
  expect(await problemWith(app.subscriptions.reconnect(id, FEED_URL, { ...LOGIN, password: 'wrong' }))).toEqual({
    code: 'status',
    value: 403
  })
  expect(await app.logins.of(id)).toEqual(stale)
  await app.subscriptions.reconnect(id, FEED_URL, LOGIN)
  expect(await app.logins.of(id)).toEqual(LOGIN)
  await app.logins.remove(id)
  await app.scheduler.refresh(ALL)
  expect(sent(web.requests.slice(-1))).toEqual({ [FEED_URL]: null })
})

test('wherever the app is killed while subscribing, there is either no feed or one with its login', async () => {
  const outcomes = new Set()
  for (let statements = 0; !outcomes.has('signed in'); statements++) {
    const { seenByApp, kill } = createProcess(app.device)
    const sql = await seenByApp.openSql()
    let left = Infinity
    const counted =
      (call) =>
      (...args) => (left-- === 0 && kill(), call(...args))
    const doomed = await startApp({ ...seenByApp, openSql: async () => ({ all: counted(sql.all), exec: counted(sql.exec) }) })
    const preview = await doomed.subscriptions.preview(FEED_URL, LOGIN)
    left = statements
    void doomed.subscriptions.subscribe(preview)
    await settle()
    const [id] = column(app, 'SELECT id FROM feeds')
    if (id) expect(await app.logins.of(String(id))).toEqual(LOGIN)
    outcomes.add(id ? 'signed in' : 'no feed')
  }
  expect(outcomes).toContain('no feed')
})

test('a login that secure storage refuses leaves no feed without it', async () => {
  app.device.secrets.set = () => Promise.reject(new Error('Keystore is locked'))
  await expect(subscribe()).rejects.toThrow('locked')
  expect(column(app, 'SELECT id FROM feeds')).toEqual([])
})

test('a login that secure storage cannot read is asked for again', async () => {
  const id = await subscribe()
  app.device.secrets.get = () => Promise.reject(new Error('Could not decrypt'))
  await app.scheduler.refresh(ALL)
  expect((await app.feed(id)).lastError).toEqual(NEEDS_LOGIN)
})

test('deleting a feed deletes its login', async () => {
  await app.cleanUp.deleteFeed(await subscribe())
  expect(app.device.secrets.values.size).toBe(0)
})
