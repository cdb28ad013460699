import { EVENTS, simulate } from './season'

// A season takes seconds, but many times that on a busy machine.
jest.setTimeout(180_000)

// To live through other seasons: SEEDS="$(seq 4 100)" npx jest season
// Mishaps strike at counted calls, so a seed repeats its season only until the app makes other calls. Study a failure at its own commit.
const SEEDS = process.env.SEEDS?.trim().split(/\s+/) ?? ['1', '2', '3']
const happened = new Set()

test.each(SEEDS)('nothing is lost in the 90 days of seed %s', async (seed) => {
  const { counts, failure } = await simulate(seed)
  Object.keys(counts).forEach((event) => happened.add(event))
  expect(failure).toBeNull()
})

test('every kind of event happened in those days', () => {
  expect(EVENTS.filter((event) => !happened.has(event))).toEqual([])
})
