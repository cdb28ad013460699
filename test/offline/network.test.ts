import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3, png } from '../support/samples'

let app
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two'), article('post', 'pier.png')])
  app.device.downloader.complete(at('pier.png'), png())
})
afterEach(() => expectStorageInOrder(app))

test.each([
  ['offline', 'offline'],
  ['cellular', 'cellular'],
  ['unknown', 'unknownNetwork']
])('when the network turns %s the active job stops at no cost, says why, and goes on with Wi-Fi', async (connection, reason) => {
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  await app.connect(connection)
  expect(app.device.downloader.transfers.map(({ signal }) => signal.aborted)).toEqual([true])
  expect(await app.transferOf('one')).toMatchObject({ attempts: 0, error: null })
  expect([app.downloads.waitingFor.get(), await app.downloads.reasonToWait()]).toEqual([reason, reason])

  app.offer([episode('one')])
  await app.connect('wifi')
  expect([await app.inState('cached'), app.downloads.waitingFor.get()]).toEqual([['one'], null])
})

test('"Download now" lets that item and its pictures use cellular, and no other', async () => {
  await app.connect('cellular')
  await app.download('one', 'post')
  await app.downloads.allowNetwork(await app.ids('post')).then(settle)
  expect([app.transfers(), app.downloads.waitingFor.get()]).toEqual([['pier.png'], 'cellular'])
})

test('"Download now" for the whole queue does not cover later jobs', async () => {
  await app.connect('cellular')
  await app.download('one')
  await app.downloads.allowNetwork(null)
  await app.download('two')
  expect(app.transfers()).toEqual(['one.mp3'])
})

test('a job that may use cellular and has failed waits for its retry, not for Wi-Fi', async () => {
  app.device.downloader.fail(at('one.mp3'))
  await app.connect('cellular')
  await app.download('one')
  await app.downloads.allowNetwork(null).then(settle)
  expect(app.downloads.waitingFor.get()).toBe('retry')
})

test('the answer for an unidentified network is remembered, and says nothing of cellular', async () => {
  await app.connect('unknown')
  await app.download('one')
  await app.downloads.allowNetwork(null)
  await app.download('two')
  await app.connect('cellular')
  await app.download('post')
  expect(await app.inState('cached')).toEqual(['one', 'two'])
})

test('the Wi-Fi-only switch starts and stops jobs on cellular', async () => {
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.connect('cellular')
  await app.download('one')
  await app.settings.update({ wifiOnly: false }).then(settle)
  expect(app.downloads.activeIds()).toHaveLength(1)
  await app.settings.update({ wifiOnly: true }).then(settle)
  expect(app.downloads.activeIds()).toHaveLength(0)
})

test('no job starts on a move to cellular that the app was not told of', async () => {
  app.device.network.check = async () => app.device.network.set('cellular')
  await app.download('one')
  expect([app.transfers(), app.downloads.waitingFor.get()]).toEqual([[], 'cellular'])
})

test('a transfer that breaks before the app hears that it is offline costs nothing', async () => {
  const stalled = app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  app.device.network.check = async () => app.device.network.set('offline')
  stalled.drop()
  await settle()
  expect(await app.transferOf('one')).toMatchObject({ attempts: 0 })
})

test('"Download now" for a post’s text does not cover its audio later', async () => {
  app = await launchWith([{ ...article('spoken', 'a.png'), ...episode('spoken') }, article('plain'), article('other')])
  app.device.downloader.complete(at('a.png'), png())
  await app.connect('cellular')
  await app.settings.update({ packContents: 'articles' })
  await app.packer.start({ kind: 'all' }).then(settle)
  await app.downloads.allowNetwork(null).then(settle)
  await app.download('spoken')
  expect(app.transfers()).toEqual(['a.png'])
})
