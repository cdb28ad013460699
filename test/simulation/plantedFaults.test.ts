import { HOUR } from '@/src/utils/time'

import { ALL_CHECKS, simulate } from './season'

// A season takes seconds, but many times that on a busy machine.
jest.setTimeout(180_000)

// A fault changes what is stored or how the device answers, and never looks at the app's own statements.
const meddling = (statement) => ({ afterStep: ({ sql }) => sql.raw.exec(statement) })
const deleting = (condition) => meddling(`DELETE FROM items WHERE id IN (SELECT id FROM states WHERE ${condition})`)
const replacing = (part, calls) => ({ tamper: (device) => ({ [part]: { ...device[part], ...calls(device[part]) } }) })

const FAULTS = [
  ['a star comes off', 'no star is lost', meddling('UPDATE states SET starred = 0')],
  ['unread articles are pruned', 'no unread item is lost', deleting("kind = 'article' AND EXISTS (SELECT 1 FROM states WHERE read)")],
  ['played follows read', 'played changes only by playing or by hand', meddling("UPDATE states SET played = read WHERE kind = 'episode'")],
  ['positions slip back', 'no place is lost', meddling('UPDATE states SET playPositionSec = 1 WHERE playPositionSec > 7')],
  ['half-read articles are pruned', 'no place is lost', deleting('readProgress > 0')],
  ['Up next is emptied', 'Up next is kept', meddling('DELETE FROM up_next')],
  ['items without a feed are cleared', 'no saved link is lost', deleting('feedId IS NULL')],
  ['read marks come off', 'nothing read returns unread', meddling('UPDATE states SET read = 0')],
  ['pruning ignores dates', 'nothing is pruned early', deleting('read')],
  ['read episodes are pruned', 'an episode stays while its feed offers it', deleting("read AND kind = 'episode'")],
  ['a failing feed vanishes', 'no subscription is lost', meddling('UPDATE feeds SET deleted = 1 WHERE failures > 0')],
  ['keys are forgotten', 'nothing is duplicated', meddling('DELETE FROM entries; UPDATE items SET guid = id')],
  ['items are dated on arrival', 'nothing is misdated', meddling('UPDATE items SET publishedAt = fetchedAt')],
  [
    'eviction ignores places',
    'no download that is unread or held goes unasked',
    meddling('DELETE FROM downloads WHERE itemId IN (SELECT id FROM states WHERE playPositionSec + readProgress > 0)')
  ],
  [
    'files cannot be listed',
    'every error has an explanation',
    replacing('files', () => ({ list: () => Promise.reject(new Error('EIO')) }))
  ],
  ['a new item is dropped', 'all that a feed delivers is stored', meddling("DELETE FROM items WHERE title LIKE 'story14 %'")],
  [
    'a wait never ends',
    'no feed is left overdue',
    { afterStep: ({ sql, clock }) => sql.raw.run('UPDATE feeds SET restUntil = ?', [clock.now() + HOUR]) }
  ],
  [
    'connections break for no reason',
    'nothing is blamed for the phone’s connection',
    {
      tamper: ({ fetch }) => ({
        fetch: (request) => (request.headers.has('If-None-Match') ? Promise.reject(new Error('Lost')) : fetch(request))
      })
    }
  ],
  [
    'arrivals stay unannounced',
    'the notification counts only unseen news, and sounds for it once',
    meddling('UPDATE unseen SET wasAnnounced = 0')
  ],
  [
    'the notification is never withdrawn',
    'the notification counts only unseen news, and sounds for it once',
    replacing('notifier', () => ({ withdraw: async () => {} }))
  ],
  [
    'cellular passes for Wi-Fi',
    'nothing downloads on cellular with Wi-Fi-only on',
    replacing('network', ({ get }) => ({ get: () => (get() === 'cellular' ? 'wifi' : get()) }))
  ],
  ['files are never removed', 'files and rows agree', replacing('files', () => ({ remove: async () => {} }))],
  ['items claim a download', 'what shows as downloaded is there', meddling('DELETE FROM item_files')],
  [
    'reading leaves the count',
    'counts and rows agree',
    meddling('UPDATE feeds SET unread = (SELECT count(*) FROM states WHERE feedId = feeds.id)')
  ],
  [
    'read items leave the index',
    'the search index and rows agree',
    meddling('DELETE FROM search WHERE rowid IN (SELECT id FROM states WHERE read)')
  ]
]

test.each(FAULTS)('when %s, the check "%s" fails', async (_, check, fault) => {
  const { failure } = await simulate(1, { ...fault, checks: { [check]: ALL_CHECKS[check] } })
  expect(failure?.broken).toHaveProperty([check])
})

test('when every statement is committed by itself, a kill or a full disk shows it', async () => {
  const commit = ({ raw }) => raw.inTransaction && raw.exec('COMMIT; BEGIN')
  const tamper = ({ sql }) => ({
    openSql: async () => ({ exec: sql.exec, all: (...query) => sql.all(...query).finally(() => commit(sql)) })
  })
  expect((await simulate(1, { tamper })).failure).not.toBeNull()
})

test('every check has a fault to catch', () => {
  expect(new Set(FAULTS.map(([, check]) => check))).toEqual(new Set(Object.keys(ALL_CHECKS)))
})
