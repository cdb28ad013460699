import * as fc from 'fast-check'

import { mergeStates, touchedFields } from '@/src/core/db/mergeState'
import { UNTOUCHED } from '@/src/core/db/states'

const BEGUN = { playPositionSec: 90, leftOffAt: 5 }

test.each([
  ['the later mark counts', { read: true, readAt: 1 }, { read: false, readAt: 2 }, { read: false, readAt: 2 }],
  ['a mark without a time is added', { starred: true }, {}, { starred: true }],
  ['a mark without a time yields to one that was taken off', { starred: true }, { starredAt: 1 }, { starred: false }],
  [
    'each mark has its own time',
    { read: true, readAt: 3, playedAt: 1 },
    { readAt: 2, played: true, playedAt: 2 },
    { read: true, played: true }
  ],
  ['the later place counts, even if it is nearer the start', BEGUN, { playPositionSec: 10, leftOffAt: 6 }, { playPositionSec: 10 }],
  ['finishing ends an earlier position', BEGUN, { played: true, playedAt: 6 }, { played: true, playPositionSec: 0 }],
  ['finishing at an unknown time ends it too', BEGUN, { played: true }, { played: true, playPositionSec: 0 }],
  ['a second hearing keeps its position', BEGUN, { played: true, playedAt: 4, leftOffAt: 4 }, { played: true, playPositionSec: 90 }],
  [
    'an article that was read to its end has no place',
    { readProgress: 0.5, readPlace: 3, leftOffAt: 1 },
    { leftOffAt: 2 },
    { readProgress: 0, readPlace: 0 }
  ],
  ['a position without a time fills a gap', { playPositionSec: 7 }, {}, { playPositionSec: 7 }],
  ['History keeps the later visit', { openedAt: 1 }, { openedAt: 2 }, { openedAt: 2 }]
])('%s, whichever side has it', (_, one, other, expected) => {
  expect([mergeStates(one, other), mergeStates(other, one)]).toMatchObject([expected, expected])
})

const anyState = fc.record(
  Object.fromEntries(Object.entries(UNTOUCHED).map(([name, value]) => [name, value === false ? fc.boolean() : fc.nat(3)]))
)

test('a state merged with itself, with nothing, or a second time with another stays as it is', () => {
  fc.assert(
    fc.property(anyState, anyState, (own, other) => {
      const merged = mergeStates(own, other)
      expect([mergeStates(own, own), mergeStates({}, touchedFields(own)), mergeStates(merged, other)]).toEqual([
        { ...own },
        { ...own },
        merged
      ])
    }),
    { numRuns: 5000, seed: 1 }
  )
})
