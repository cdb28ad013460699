import { CHECKS } from './checks'
import { simulate } from './season'
import { STORAGE_CHECKS } from './storageChecks'

// A season takes seconds, but many times that on a busy machine.
jest.setTimeout(180_000)

/** A database that runs something other than what it is given. */
const misreading = (pattern, replacement) => ({
  tamper: ({ sql }) => ({
    openSql: async () => ({
      exec: (script) => sql.exec(script.replace(pattern, replacement)),
      all: (statement, params) => sql.all(statement.replace(pattern, replacement), params)
    })
  })
})
const meddling = (statement) => ({ afterStep: ({ sql }) => sql.raw.exec(statement) })
const replacing = (part, calls) => ({ tamper: (device) => ({ [part]: { ...device[part], ...calls(device[part]) } }) })

const FAULTS = [
  ['reading takes a star away', 'no star is lost', meddling('UPDATE states SET starred = 0 WHERE read')],
  ['pruning takes unread items', 'no unread item is lost', misreading('AND read = 1 AND kind IN', 'AND kind IN')],
  ['pruning ignores dates', 'nothing is pruned early', misreading(/AND id <= \d+ AND max/, 'AND max')],
  ['positions slip back', 'no position is lost', meddling('UPDATE states SET playPositionSec = 1 WHERE playPositionSec > 7')],
  ['Up next holds one episode', 'Up next is kept', meddling('DELETE FROM up_next WHERE position > 0')],
  ['pruned keys are forgotten', 'nothing read returns unread', misreading('WHERE leftFeedAt < ?', 'WHERE ? > 0')],
  ['a feed vanishes', 'no subscription is lost', meddling('UPDATE feeds SET deleted = 1 WHERE failures > 0')],
  ['old words stay indexed', 'the search index and rows agree', misreading('DELETE FROM search WHERE', 'DELETE FROM search WHERE 0 AND')],
  ['new items are dropped', 'all that a feed delivers is stored', meddling("DELETE FROM items WHERE title LIKE 'story14 %'")],
  ['changed guids go unnoticed', 'nothing is duplicated', misreading('AND story IN', 'AND 0 AND story IN')],
  ['arrivals stay unannounced', 'nothing is announced twice', meddling('UPDATE unseen SET wasAnnounced = 0')],
  [
    'cellular passes for Wi-Fi',
    'nothing downloads on cellular with Wi-Fi-only on',
    replacing('network', ({ get }) => ({ get: () => (get() === 'cellular' ? 'wifi' : get()) }))
  ],
  ['eviction ignores marks', 'no unread or starred download goes unasked', misreading('IS NULL AND read = 1', 'IS NULL')],
  ['a statement is broken', 'every error has an explanation', misreading('INTO open_items', 'INTO nowhere')],
  ['files are never removed', 'files and rows agree', replacing('files', () => ({ remove: async () => {} }))],
  ['items claim a download', 'what shows as downloaded is there', meddling("UPDATE downloads SET state = 'cached'")],
  ['reading leaves the count', 'counts and rows agree', meddling('DROP TRIGGER IF EXISTS count_read')]
]

test.each(FAULTS)('when %s, the check "%s" fails', async (_, check, fault) => {
  const broken = []
  // A season ends at its first failure, and a fault can break another check first.
  for (let seed = 1; seed <= 8 && !broken.includes(check); seed++)
    broken.push(...Object.keys((await simulate(seed, fault)).failure?.broken ?? {}))
  expect(broken).toContain(check)
})

test('when transactions are not atomic, a kill or a full disk shows it', async () => {
  const { failure } = await simulate(1, misreading(/^(BEGIN IMMEDIATE|COMMIT|ROLLBACK)$/, 'SELECT 1'))
  expect(failure).not.toBeNull()
})

test('every check has a fault to catch', () => {
  expect(FAULTS.map(([, check]) => check).sort()).toEqual(Object.keys({ ...CHECKS, ...STORAGE_CHECKS }).sort())
})
