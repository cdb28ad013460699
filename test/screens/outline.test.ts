import { nextWithUnread } from '@/src/screens/ArticleList/nextList'
import { outlineOf } from '@/src/screens/Feeds/outline'

const feed = (id, fields = {}) => ({ id, folderId: null, hidden: false, unread: 1, lastError: null, lastFetchedAt: 1, ...fields })
const folder = (id, collapsed = false) => ({ id, name: id, collapsed })

const counter = (feeds) => (scope) => {
  const inside = feeds.filter(({ id, folderId, hidden }) => (scope.kind === 'feed' ? id : !hidden && folderId) === scope.id)
  const sum = (name) => inside.reduce((total, counts) => total + (counts[name] ?? 0), 0)
  return { article: sum('unread'), episode: sum('episodes') }
}
const rowsOf = (feeds, folders, hideRead, quiet) =>
  outlineOf({ feeds, folders, unreadIn: counter(feeds), quietIds: new Set(quiet) }, hideRead)
const keysOf = (...outlined) => rowsOf(...outlined).map(({ key }) => key)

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

test('hide-read spares feeds that are failing, not yet fetched, just added or hidden', () => {
  const feeds = [
    feed('failing', { unread: 0, lastError: { code: 'timeout' } }),
    feed('new', { unread: 0, lastFetchedAt: null }),
    feed('empty', { unread: 0 }),
    feed('hidden', { unread: 0, hidden: true })
  ]
  expect(keysOf(feeds, [], true, ['empty'])).toEqual(['feed failing', 'feed new', 'feed empty', 'feeds.hidden', 'feed hidden'])
})

test('a collapsed folder stands for its visible feeds, with their count and their warning', () => {
  const feeds = [
    feed('a', { folderId: 'x', unread: 2, lastError: { code: 'timeout' } }),
    feed('b', { folderId: 'x', unread: 3 }),
    feed('c', { folderId: 'x', unread: 40, hidden: true })
  ]
  expect(rowsOf(feeds, [folder('x', true)], true)).toMatchObject([
    { key: 'folder x', unread: { article: 5 }, isFailing: true },
    { key: 'feeds.hidden' },
    { key: 'feed c' }
  ])
})

test('a folder’s neighbours are those that are shown', () => {
  const feeds = [feed('a', { folderId: 'x' }), feed('b', { folderId: 'read', unread: 0 }), feed('c', { folderId: 'y' })]
  const [first, second] = rowsOf(feeds, [folder('x', true), folder('read', true), folder('y', true)], true)
  expect([first.neighbours, second.neighbours]).toEqual([{ below: folder('y', true) }, { above: folder('x', true) }])
})

test.each([
  ['feed a', 'feed d'],
  ['feed d', 'feed loose'],
  ['feed loose', 'feed a'],
  ['folder x', 'folder y'],
  ['folder y', 'feed loose']
])('after %s the next list with something to read is %s', (from, to) => {
  const scopeOf = (text) => ({ kind: text.split(' ')[0], id: text.split(' ')[1] })
  const feeds = [
    feed('a', { folderId: 'x' }),
    feed('read', { folderId: 'x', unread: 0 }),
    feed('show', { folderId: 'x', unread: 0, episodes: 9 }),
    feed('hidden', { folderId: 'y', hidden: true }),
    feed('loose'),
    feed('d', { folderId: 'y' })
  ]
  expect(nextWithUnread(scopeOf(from), feeds, [folder('x'), folder('y')], counter(feeds))).toEqual(scopeOf(to))
})
