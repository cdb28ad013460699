import { getFeed, updateFeeds } from '@/src/core/db/feeds'
import { latestOfShows, seasonsOf, startOfShow, unplayedBefore, unplayedCounts } from '@/src/core/db/shows'
import { DAY, MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, launchWith } from '../support/offline'
import { png, rss } from '../support/samples'

const SERIAL = '<itunes:type>serial</itunes:type>'
const EPISODES = ['4', '3', '2', '1'].map((guid) => episode(guid))
const nextPage = (name) => `<atom:link xmlns:atom="http://www.w3.org/2005/Atom" rel="next" href="${at(name)}"/>`
const numbered = (season, number, more) =>
  episode(`${season}.${number}`, { more: `<itunes:season>${season}</itunes:season><itunes:episode>${number}</itunes:episode>`, ...more })
const guids = (items) => items.map(({ guid }) => guid)

let app
const start = async () => (await startOfShow(app.db, app.feedId)).guid
const markPlayed = async (...names) => app.library.setPlayed(await app.ids(...names), true)
const listed = async (query) =>
  guids((await app.library.page({ scope: { kind: 'feed', id: app.feedId }, sort: 'dateAsc', ...query })).items)
const states = () => app.db.query('SELECT id, read, readAt, played, playedAt, playPositionSec, leftOffAt FROM states ORDER BY id')

describe('marking as played', () => {
  beforeEach(async () => {
    app = await launchWith([...EPISODES, article('news')])
  })

  test('leaves an episode as hearing it would, and Undo restores its marks, its place and Up next', async () => {
    await app.play('2', 90)
    await app.playback.close()
    await app.markRead('1')
    await app.enqueue('4', '2', '3')
    const before = await states()

    const { count, undo } = await markPlayed('1', '2', 'news')
    expect(await app.item('2')).toMatchObject({ played: true, read: true, playPositionSec: 0 })
    expect([count, await app.upNext(), await unplayedCounts(app.db)]).toEqual([2, ['4', '3'], { [app.feedId]: 2 }])
    expect(await app.item('news')).toMatchObject({ played: false, read: false })

    await undo()
    expect([await states(), await app.upNext(), await unplayedCounts(app.db)]).toEqual([before, ['4', '2', '3'], { [app.feedId]: 4 }])
  })

  test('all earlier takes only the unplayed episodes before that one in its own show', async () => {
    await app.subscribe(app.offer([episode('other', { date: app.clock.now() - DAY })]), { url: at('other.xml') })
    await markPlayed('1')
    expect(await unplayedBefore(app.db, app.feedId, await app.id('3'))).toEqual(await app.ids('2'))
    expect(await unplayedBefore(app.db, app.feedId)).toEqual(await app.ids('2', '3', '4'))
  })

  test('can be taken off, which makes the episode new again', async () => {
    await markPlayed('1')
    await app.library.setPlayed(await app.ids('1'), false)
    expect(await app.item('1')).toMatchObject({ played: false, read: false })
  })

  test('spares a download that is deleted when played, for as long as Undo is offered', async () => {
    await updateFeeds(app.db, [app.feedId], { deleteWhenPlayed: true })
    await app.download('1')
    await app.device.clock.advance(5 * MINUTE)
    await markPlayed('1').then(settle)
    expect((await app.item('1')).hasMedia).toBe(true)
    await app.device.clock.advance(5 * MINUTE)
    await app.scheduler.refresh({ kind: 'all' })
    expect((await app.item('1')).hasMedia).toBe(false)
  })
})

test("screens learn that a show's cover is stored, so that it stays when the connection goes", async () => {
  app = await launchWith(EPISODES, { channel: { more: `<itunes:image href="${at('cover.png')}"/>` } })
  app.device.web.serve(at('cover.png'), { body: png() })
  const changed = []
  app.db.onChange((topics) => changed.push(...topics))
  await app.download('1')
  expect([changed.includes('feeds'), (await getFeed(app.db, app.feedId)).imagePath]).toEqual([true, expect.stringContaining('.png')])
})

test('a season narrows a list along with its other filters', async () => {
  app = await launchWith([episode('trailer'), numbered(10, 1), numbered(2, 2), numbered(2, 1)])
  await markPlayed('2.1')
  expect(await seasonsOf(app.db, app.feedId)).toEqual([2, 10])
  expect(await listed({ season: 2 })).toEqual(['2.1', '2.2'])
  expect(await listed({ season: 2, state: { unplayed: true } })).toEqual(['2.2'])
})

describe('a serial', () => {
  test('that came out all at once goes by its numbers', async () => {
    const date = Date.UTC(2020, 0, 1)
    const parts = [
      episode('bonus', { date }),
      numbered(1, 1, { date }),
      numbered(2, 1, { date }),
      numbered(1, 10, { date }),
      numbered(1, 2, { date })
    ]
    app = await launchWith(parts, { channel: { more: SERIAL } })
    expect([await start(), await listed()]).toEqual(['1.1', ['1.1', '1.2', '1.10', '2.1', 'bonus']])
  })

  test('keeps its place when a later episode is marked played to skip it', async () => {
    app = await launchWith(EPISODES, { channel: { more: SERIAL } })
    await app.play('1')
    await app.device.audio.finish()
    await app.playback.close()
    await app.device.clock.advance(MINUTE)
    await markPlayed('3')
    expect(await start()).toBe('2')
  })

  test('downloads its next episodes in order, as the earlier ones are played', async () => {
    app = await launchWith(EPISODES, { channel: { more: SERIAL } })
    await app.subscriptions.configure([app.feedId], { autoDownload: 'episodes' }).then(settle)
    await markPlayed('1', '2').then(settle)
    expect(app.transfers()).toEqual(['1.mp3', '3.mp3'])
  })

  test('in several pages finds its beginning at a refresh, even after a page has failed', async () => {
    app = await launchWith([episode('3')], { channel: { more: SERIAL + nextPage('page2') } })
    const older = (guid, days) => [episode(guid, { date: app.clock.now() - days * DAY })]
    app.device.web.serve(at('page2'), rss(older('2', 7), { more: nextPage('page3') }))
    app.device.web.serve(at('page3'), { status: 403 })
    await app.scheduler.refresh({ kind: 'all' })
    app.device.web.serve(at('page3'), rss(older('1', 14)))
    await app.scheduler.refresh({ kind: 'all' })
    expect([await start(), (await getFeed(app.db, app.feedId)).olderUrl, app.reported]).toEqual(['1', null, []])
  })
})

test("the latest episodes are one of each visible show, and a serial's next", async () => {
  app = await launchWith(EPISODES)
  const ago = (days) => ({ date: app.clock.now() - days * DAY })
  const follow = (name, entries, more) => app.subscribe(entries, { url: at(name), channel: { more } })
  await follow('serial', [episode('finale', ago(0)), episode('pilot', ago(9))], SERIAL)
  await follow('blog', app.offer([episode('clip'), article('a'), article('b')]))
  await updateFeeds(app.db, [await follow('hidden', [episode('unseen', ago(0))])], { hidden: true })
  await markPlayed('4')
  expect(guids(await latestOfShows(app.db, 5))).toEqual(['3', 'pilot'])
  expect(guids(await latestOfShows(app.db, 1))).toEqual(['3'])
})
