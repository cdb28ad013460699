import { settle } from '../fakes/clock'
import { article, expectStorageInOrder, launchWith, teaser } from '../support/offline'

let app
beforeEach(async () => void (app = await launchWith([article('whole'), ...['waiting', 'mine', 'later'].map(teaser)])))
afterEach(() => expectStorageInOrder(app))

const setAll = async (starred) => app.library.setStarred(await app.ids('whole', 'waiting', 'mine', 'later'), starred).finally(settle)

test('Undo removes the downloads that stars began, and leaves those that were asked for before or since', async () => {
  await app.connect('cellular')
  await app.download('mine')
  const { undo } = await setAll(true)
  expect([await app.inState('cached'), await app.inState('none')]).toEqual([['whole'], []])
  await app.download('later')
  await undo()
  expect([await app.inState('none'), await app.inState('queued')]).toEqual([
    ['whole', 'waiting'],
    ['mine', 'later']
  ])
})

test('Undo leaves an article that was cached by being read', async () => {
  await app.reader.keep(await app.item('whole')).then(settle)
  await (await setAll(true)).undo()
  expect(await app.inState('cached')).toEqual(['whole'])
})

test('after Undo, auto-download still takes those articles', async () => {
  await (await setAll(true)).undo()
  await app.subscriptions.configure([app.feedId], { autoDownload: 'articles' }).then(settle)
  expect(await app.inState('none')).toEqual([])
})

test('stars that Undo puts back download nothing', async () => {
  await setAll(true)
  await app.downloads.remove(await app.ids('whole', 'waiting', 'mine', 'later'))
  await (await setAll(false)).undo().then(settle)
  expect(await app.items()).toMatchObject(Array(4).fill({ starred: true, cachedState: 'none' }))
})
