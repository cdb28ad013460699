import * as fc from 'fast-check'

import { tallyReady } from '@/src/core/db/downloadLists'
import { pathOf, storedPictures } from '@/src/core/db/files'
import { packedIds, packStatus } from '@/src/core/db/pack'
import { MEGABYTE } from '@/src/utils/limits'
import { HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { fileAnswer } from '../fakes/downloader'
import { ALL } from '../support/app'
import { expectStorageInOrder, launch, webPage } from '../support/offline'
import { longText, mp3, png } from '../support/samples'

const SITES = 3
const WALL = webPage('<p>Sign in or take out a subscription, and enjoy unlimited access on every device that you own.</p>'.repeat(40))

const often = (weight, value) => ({ weight, arbitrary: fc.constant(value) })
const trouble = fc.oneof(often(6, 'none'), ...['drops', 'dropsAndChanges', 'wall', 'gone', 'silent'].map((name) => often(1, name)))
const entry = fc.record({
  site: fc.nat(SITES - 1),
  kind: fc.constantFrom('article', 'teaser', 'episode'),
  trouble,
  pictures: fc.array(trouble, { maxLength: 3 }),
  bytes: fc.integer({ min: 50_000, max: 600_000 }),
  statesLength: fc.boolean()
})
const mishap = fc.record({
  kind: fc.constantFrom('kill', 'kill', 'offline', 'portal', 'pause', 'cancelAll', 'loseFile', 'packAgain', 'retry', 'wait'),
  amount: fc.nat(60)
})

/** No stretch of it is like another, or like any stretch of another take, so that a splice shows. */
function recording(size, take) {
  const bytes = mp3(size)
  for (let at = 16; at + 4 <= size; at += 4) bytes.writeUInt32BE(at * 7 + take, at)
  return bytes
}

async function* dropping(body) {
  yield body.subarray(0, 120_000)
  if (body.length > 120_000) throw new Error('Connection reset')
}

function serve({ web, clock }, url, kind, takes) {
  let asked = 0
  const answers = {
    none: (request) => fileAnswer(request, takes[0]),
    drops: (request) => fileAnswer(request, takes[0], { send: dropping }),
    dropsAndChanges: (request) => fileAnswer(request, ++asked > 2 ? takes.at(-1) : takes[0], { send: dropping, etag: '"same"' }),
    wall: () => ({ body: WALL, headers: { 'content-type': 'text/html' } }),
    gone: () => ({ status: 404 }),
    silent: () => new Promise(() => {})
  }
  web.serve(url, (request) => new Promise((answer) => clock.after(SECOND, answer)).then(() => answers[kind](request)))
}

function publish(device, entries) {
  return entries.map(({ site, kind, trouble, pictures, bytes, statesLength }, index) => {
    const guid = `river${index}`
    const at = (name) => `http://site${site}.example/${guid}${name}`
    const imageUrls = pictures.map((_, number) => at(`-${number}.png`))
    imageUrls.forEach((url, number) => serve(device, url, pictures[number], [png()]))
    const images = imageUrls.map((url) => `<p><img src="${url}" width="600" height="400"></p>`).join('')
    const story = longText(guid).replace('</p>', `</p>${images}`)
    const common = { site, guid, imageUrls, title: `Along the ${guid}`, date: device.clock.now() - (index + 1) * HOUR }
    if (kind === 'article') return { ...common, html: story }
    if (kind === 'teaser') {
      serve(device, at(''), trouble, [Buffer.from(webPage(story))])
      return { ...common, link: at(''), html: `<p>On day 0 we walked along the ${guid}, and wrote down…</p>` }
    }
    const takes = [recording(bytes, 1), recording(bytes, 2)]
    serve(device, at('.mp3'), trouble, takes)
    return { ...common, takes, audio: at('.mp3'), bytes: statesLength ? bytes : 0, duration: 600, html: `<p>Notes</p>${images}` }
  })
}

async function open(launching) {
  const app = await launching
  app.scheduler.runInForeground()
  await settle()
  return app
}

/** Runs until the app has begun this many more writes, or has come to rest. */
async function runToWrite({ device, kill }, count) {
  const { exec } = device.sql
  device.sql.exec = (...args) => (count-- === 0 ? new Promise(kill) : exec(...args))
  await device.clock.advance(3 * SECOND)
  device.sql.exec = exec
}

async function suffer(app, { kind, amount }) {
  const { clock, files, web } = app.device
  const during = async (begin, end) => (await begin(), await clock.advance(amount * SECOND), await end())
  const mishaps = {
    kill: () => runToWrite(app, amount),
    loseFile: () => (app.kill(), files.contents.delete([...files.contents.keys()][amount % files.contents.size])),
    offline: () => during(...['offline', 'wifi'].map((connection) => () => app.connect(connection))),
    portal: () => during(...['portal', 'working'].map((internet) => () => (web.internet = internet))),
    pause: () => during(...[true, false].map((isPaused) => () => app.downloads.setPaused(isPaused))),
    cancelAll: async () => app.downloads.cancel(await packedIds(app.db, ['pending'])),
    packAgain: () => app.packer.start(ALL),
    retry: () => app.packer.retry(),
    wait: () => clock.advance(amount * SECOND)
  }
  await mishaps[kind]()
  if (kind === 'kill' || kind === 'loseFile') return open(app.restart())
  await clock.advance(SECOND)
  return app
}

async function expectWhole(app, { id, kind, cachedState }, { guid, imageUrls, takes }) {
  const { contents } = app.device.files
  if (kind === 'episode') {
    const stored = contents.get(await pathOf(app.db, id, 'media'))
    expect(takes.some((take) => take.equals(stored))).toBe(true)
  } else {
    const { fullText, feedText } = await app.reader.contentOf(id)
    expect((fullText ?? feedText).html).toContain(`On day 29 we walked along the ${guid},`)
  }
  const pictures = (await storedPictures(app.db, imageUrls)).filter(({ path }) => png().equals(contents.get(path)))
  if (cachedState === 'cached') expect(pictures).toHaveLength(imageUrls.length)
  else expect((await app.summary(guid)).missing).toContain('picture')
}

test('whatever befalls a pack, all that is called ready opens whole with no network', async () => {
  const seen = { whole: 0, incomplete: 0, notReady: 0 }
  const flight = async (entries, mishaps, cacheLimitMb, minutesToBoarding) => {
    let app = await open(launch())
    const published = publish(app.device, entries)
    for (let site = 0; site < SITES; site++)
      await app.subscribe(
        published.filter((each) => each.site === site),
        { url: `https://site${site}.example/feed.xml` }
      )
    await app.settings.update({ cacheLimitMb, packHours: 0 })
    await app.packer.start(ALL)
    for (const each of mishaps) app = await suffer(app, each)
    await app.device.clock.advance(minutesToBoarding * MINUTE)
    await app.connect('offline')

    const ready = await app.items({ scope: { kind: 'ready' } })
    for (const item of ready)
      await expectWhole(
        app,
        item,
        published.find(({ guid }) => guid === item.guid)
      )
    const whole = ready.filter(({ cachedState }) => cachedState === 'cached')
    const tally = await tallyReady(app.db)
    expect(tally.articles + tally.episodes).toBe(whole.length)
    expect(whole.map(({ id }) => id)).toEqual(expect.arrayContaining(await packedIds(app.db, ['ready'])))
    const status = await packStatus(app.db)
    if (status?.phase === 'ready') expect(status.articles + status.episodes).toBe(status.total)
    expect([...app.device.files.contents.values()].reduce((sum, { length }) => sum + length, 0)).toBeLessThan(
      (cacheLimitMb + 0.1) * MEGABYTE
    )
    await expectStorageInOrder(app)
    app.kill()

    seen.whole += whole.length
    seen.incomplete += ready.length - whole.length
    seen.notReady += published.length - ready.length
  }
  const inputs = [
    fc.array(entry, { minLength: 6, maxLength: 16 }),
    fc.array(mishap, { maxLength: 8 }),
    fc.constantFrom(1, 2, 100),
    fc.constantFrom(0, 0.1, 1, 20)
  ]
  await fc.assert(fc.asyncProperty(...inputs, flight), { seed: Number(process.env.SEED ?? 1), numRuns: 40, endOnFailure: true })
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10)
}, 180_000)
