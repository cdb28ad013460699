import { outlineOf } from '@/src/screens/Feeds/outline'

const feed = (id, fields = {}) => ({ id, folderId: null, hidden: false, unread: 1, lastError: null, lastFetchedAt: 1, ...fields })
const folder = (id, collapsed = false) => ({ id, name: id, collapsed })
const keysOf = (...outlined) => outlineOf(...outlined).map(({ key }) => key)

test('puts folders in their order, then feeds in no folder, then hidden feeds', () => {
  const feeds = [feed('a'), feed('b', { folderId: 'x', hidden: true }), feed('c', { folderId: 'x' }), feed('d', { folderId: 'y' })]
  expect(keysOf(feeds, [folder('y'), folder('x')], false).join()).toBe(
    'folder y,feed d,folder x,feed c,folders.none,feed a,feeds.hidden,feed b'
  )
})

test('hide-read leaves out read feeds and folders, but not a new, empty folder', () => {
  const feeds = [feed('a', { unread: 0 }), feed('b', { unread: 0, folderId: 'read' })]
  expect(keysOf(feeds, [folder('read'), folder('empty')], true)).toEqual(['folder empty'])
})

test('hide-read spares feeds that are failing, not yet fetched or hidden', () => {
  const feeds = [
    feed('failing', { unread: 0, lastError: { code: 'timeout' } }),
    feed('new', { unread: 0, lastFetchedAt: null }),
    feed('hidden', { unread: 0, hidden: true })
  ]
  expect(keysOf(feeds, [], true)).toEqual(['feed failing', 'feed new', 'feeds.hidden', 'feed hidden'])
})

test('a collapsed folder stands for its visible feeds, with their count and their warning', () => {
  const feeds = [
    feed('a', { folderId: 'x', unread: 2, lastError: { code: 'timeout' } }),
    feed('b', { folderId: 'x', unread: 3 }),
    feed('c', { folderId: 'x', unread: 40, hidden: true })
  ]
  expect(outlineOf(feeds, [folder('x', true)], true)).toMatchObject([
    { key: 'folder x', unread: 5, isFailing: true },
    { key: 'feeds.hidden' },
    { key: 'feed c' }
  ])
})
