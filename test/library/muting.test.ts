import { tallyReady } from '@/src/core/db/downloadLists'
import { listFacts } from '@/src/core/db/lists'
import { listMutes } from '@/src/core/db/mutes'
import { packStatus } from '@/src/core/db/pack'
import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, listOf, startApp } from '../support/app'
import { article, launchWith } from '../support/offline'

const mute = (app, phrase, more) => app.muting.mute({ phrase, feedId: null, days: 0, ...more })
const titled = (...titles) => titles.map((title) => ({ guid: title, title }))
const MUTED = { state: { muted: true } }

describe.each(['before', 'after'])('muted %s the items arrive', (when) => {
  test.each([
    ['art', 'Modern ART, again', 'An article on smart artists'],
    ['cafe', 'Le Café', 'Cafeteria'],
    ['world cup', 'The World Cup begins', 'A cup for the world'],
    ['mayor', 'The mayor’s plan', 'Mayoral race'],
    ['C++', 'Why C++?', 'Why C?'],
    ['上海', '我住在上海', '在船上，海风很大'],
    ['الانتخابات', 'فاز بالانتخابات', 'فاز بالسباق'],
    ['a OR "b', 'A or B', 'B']
  ])('%j hides %j and not %j', async (phrase, hidden, shown) => {
    const app = await startApp()
    if (when === 'before') await mute(app, phrase)
    const feedId = await app.subscribe(titled(hidden, shown))
    if (when === 'after') expect(await mute(app, phrase)).toMatchObject({ count: 1 })
    expect([await app.titles(), await app.titles(MUTED)]).toEqual([[shown], [hidden]])
    expect(await app.feed(feedId)).toMatchObject({ unread: 1 })
    expect(await listFacts(app.db, listOf())).toMatchObject({ mutedCount: 1 })
  })
})

test('the summary counts, but not the rest of the text or a phrase that runs on from the title', async () => {
  const app = await startApp()
  await app.subscribe([
    { guid: 'summary', html: '<p>The world cup begins</p>' },
    { guid: 'deep', html: `<p>${'Other matters. '.repeat(100)} The world cup</p>` },
    { guid: 'world', html: '<p>Cup and saucer</p>' }
  ])
  await mute(app, 'world cup')
  expect(await app.titles(MUTED)).toEqual(['Story summary'])
})

test('a mute in one feed leaves the others alone', async () => {
  const app = await startApp()
  const feedId = await app.subscribe(titled('Rain here'))
  await app.subscribe(titled('Rain there'), { url: 'https://hills.example/feed' })
  await mute(app, 'rain', { feedId })
  expect(await app.titles()).toEqual(['Rain there'])
})

test('after its week a mute ends, and its items come back unread unless another hides them', async () => {
  const app = await startApp()
  await app.subscribe(titled('Rain', 'Rain and hail'))
  await mute(app, 'rain', { days: 7 })
  await mute(app, 'hail')
  app.device.clock.jump(6 * DAY)
  await app.cleanUp.pruneIfDue()
  expect(await app.titles()).toEqual([])
  app.device.clock.jump(DAY)
  await app.scheduler.runInBackground()
  expect(await app.titles({ state: { unread: true } })).toEqual(['Rain'])
  expect(await listMutes(app.db)).toMatchObject([{ phrase: 'hail' }])
})

test('muting the same words again changes the mute, and Undo brings the first back', async () => {
  const app = await startApp()
  await app.subscribe(titled('Rain'))
  await mute(app, 'rain')
  const { undo } = await mute(app, ' RAIN ', { days: 7 })
  expect(await listMutes(app.db)).toMatchObject([{ phrase: 'RAIN', endsAt: app.clock.now() + 7 * DAY }])
  await undo()
  const [first] = await listMutes(app.db)
  expect(first).toMatchObject({ phrase: 'rain', endsAt: null })

  const removal = await app.muting.unmute(first.id)
  expect(await app.titles()).toEqual(['Rain'])
  await removal.undo()
  expect(await app.titles()).toEqual([])
})

test('unmuting reads only the items that have the word', async () => {
  const app = await startApp()
  await app.subscribe(titled('Rain', 'Hail'))
  await mute(app, 'hail')
  const { undo } = await mute(app, 'rain')
  const statements = jest.spyOn(app.device.sql, 'all')
  await undo()
  const rows = (await Promise.all(statements.mock.results.map(({ value }) => value))).flat()
  expect(rows.flatMap(({ title }) => title ?? [])).toEqual(['Rain'])
})

test('unmuting shows an item whose summary was cut inside a longer word', async () => {
  const app = await startApp()
  const { undo } = await mute(app, 'art')
  await app.subscribe([{ guid: 'a', html: `<p>${'lo/'.repeat(132)}article/index</p>` }])
  expect(await app.titles(MUTED)).toEqual(['Story a'])
  await undo()
  expect(await app.titles()).toEqual(['Story a'])
})

test('an edited headline is judged again', async () => {
  const app = await startApp()
  await mute(app, 'live')
  await app.subscribe([{ guid: 'a', title: 'Live: the count' }])
  await app.publish([{ guid: 'a', title: 'The result' }])
  expect(await app.titles()).toEqual(['The result'])
  await app.publish([{ guid: 'a', title: 'Live again' }])
  expect(await app.titles()).toEqual([])
})

test('a muted item is still in Starred and History, and is found by a search', async () => {
  const app = await startApp()
  await app.subscribe(titled('Rain'))
  const { id } = await app.item('Rain')
  await app.library.setStarred([id], true)
  await app.reader.open(id)
  await mute(app, 'rain')
  for (const list of [{ scope: { kind: 'starred' } }, { scope: { kind: 'history' } }, { text: 'rain' }])
    expect(await app.titles(list)).toEqual(['Rain'])
})

test.each(['', ' ?! ', '🚀', 'a'.repeat(101), 'word '.repeat(200_000)])(
  'a phrase with no word, or too long, is refused (%#)',
  async (phrase) => {
    const app = await startApp()
    await expect(mute(app, phrase)).rejects.toMatchObject({ problem: { code: 'badMute' } })
    expect(await listMutes(app.db)).toEqual([])
  }
)

test('muted arrivals are neither announced nor downloaded', async () => {
  const app = await launchWith([], { notify: true, autoDownload: 'articles' })
  await mute(app, 'rain')
  app.device.onScreen.set(false)
  await app.publish(app.offer([article('rain'), article('sun')]))
  await settle()
  expect(app.device.notifier.counts).toEqual([1])
  expect([await app.items(), await app.items(MUTED)]).toMatchObject([[{ cachedState: 'cached' }], [{ cachedState: 'none' }]])
})

test('a mute takes its items out of a waiting pack, and Undo puts them back', async () => {
  const app = await launchWith([article('rain'), article('hail'), article('sun')])
  await mute(app, 'hail')
  await app.downloads.setPaused(true)
  await app.packer.start(ALL)
  expect(await packStatus(app.db)).toMatchObject({ total: 2 })

  const { undo } = await mute(app, 'rain')
  await app.downloads.setPaused(false).then(settle)
  expect(await packStatus(app.db)).toMatchObject({ phase: 'ready', total: 1 })
  expect(await app.items(MUTED)).toMatchObject([{ cachedState: 'none' }, { cachedState: 'none' }])

  await undo().then(settle)
  expect(await packStatus(app.db)).toMatchObject({ phase: 'ready', total: 2 })
  await mute(app, 'rain')
  expect(await tallyReady(app.db)).toMatchObject({ articles: 1 })
})
