// Runs in a process of its own, whose time and memory fuzz.test.ts caps. By hand: npx tsx test/parsing/fuzz.ts feeds|dates SEED RUNS
import assert from 'node:assert/strict'

import * as fc from 'fast-check'

import { parseDate } from '@/src/core/parsing/dates'
import { cutFeed } from '@/src/core/parsing/xml/cut'
import { problemOf } from '@/src/utils/failure'

import { atom, read, rss, titlesOf } from './documents'
import { SCRAPS } from './scraps'

const DATE_SCRAPS = ['1', '05', '31', '2024', '20241105', '1730817000', 'Nov', 'мая', '年', 'Tue', 'T', 'Z', 'PM', 'GMT', ...':-+./,( ']

const soupOf = (scraps, maxLength) => fc.string({ unit: fc.constantFrom(...scraps), maxLength, size: 'max' })

/** Scraps around a few that are repeated so often that work which grew with the square of the input would never finish. */
const floodOf = (scraps) =>
  fc
    .tuple(soupOf(scraps, 8), soupOf(scraps, 3), fc.constantFrom(1, 2, 3, 30, 100_000), soupOf(scraps, 8))
    .map(([before, repeated, count, after]) => before + repeated.repeat(count) + after)

const PLACES = ['$', '<title>$</title>', '<author>$</author>', '<link>$</link>', '<description>$</description>', '<enclosure url="$"/>']

const feeds = fc.asyncProperty(floodOf(SCRAPS), fc.constantFrom(...PLACES), fc.constantFrom(rss, atom), async (flood, place, format) => {
  const source = format(['<id>first</id><title>First</title>', place.split('$').join(flood)])
  const feed = await read(source).catch((error) => assert.equal(problemOf(error).code, 'cutShort', error))
  if (!feed) return assert.match(flood, /<!\[CDATA\[|<!--/)
  assert.equal(titlesOf(feed)[0], 'First')
  const pieces = [...cutFeed([source])].flat().map(({ text }) => text)
  assert.ok(pieces.join('') === source.slice(0, source.lastIndexOf('<')), 'The cutter lost or repeated text.')
})

const dates = fc.property(fc.oneof(soupOf(DATE_SCRAPS, 12), floodOf(DATE_SCRAPS), fc.string({ unit: 'binary' })), (text) => {
  const time = parseDate(text)
  assert.ok(time === null || (Number.isInteger(time) && time > Date.UTC(999, 0) && time < Date.UTC(10_001, 0)))
})

const [target, seed, runs] = process.argv.slice(2)
void fc.assert({ feeds, dates }[target], { seed: Number(seed), numRuns: Number(runs), endOnFailure: true })
