import { createFormat } from '@/src/locales/format'
import { applyLanguage, i18n } from '@/src/locales/i18n'
import { MEGABYTE } from '@/src/utils/limits'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

const NOW = new Date(2027, 5, 15, 12).getTime()

function formatIn(language) {
  applyLanguage(language)
  return createFormat(i18n.t, language)
}

test('writes sizes in the nearest unit', () => {
  const sizes = [0, 1, 1.25 * MEGABYTE, 250 * MEGABYTE, 2000 * MEGABYTE]
  expect(sizes.map(formatIn('en').bytes)).toEqual(['0 KB', '1 KB', '1.3 MB', '250 MB', '2 GB'])
})

test('writes positions as a player does, and lengths in words', () => {
  const { timer, duration } = formatIn('en')
  expect([-1, 7.9, 187, 3787].map(timer)).toEqual(['0:00', '0:07', '3:07', '1:03:07'])
  expect([24, 59.7, 3590, 3787].map(duration)).toEqual(['24 s', '1 min', '1 h', '1 h 3 min'])
})

test('gives the age of a recent item and the date of an old one', () => {
  const ages = [-HOUR, 5 * MINUTE, 3 * HOUR, DAY, 10 * DAY, 365 * DAY]
  expect(ages.map((age) => formatIn('en').ago(NOW - age, NOW))).toEqual([
    'Just now',
    '5 min ago',
    '3 h ago',
    '1 day ago',
    'Jun 5',
    'Jun 15, 2026'
  ])
})

test('numbers, sizes and dates follow the language', () => {
  const german = formatIn('de')
  expect([german.number(12000), german.bytes(1.5 * MEGABYTE), german.date(NOW)].map((text) => text.replace(/\s/g, ' '))).toEqual([
    '12.000',
    '1,5 MB',
    '15. Juni 2027'
  ])
  expect(formatIn('fa').timer(187)).toBe('۳:۰۷')
})

test('puts the reason that a site could not be reached on a second line', () => {
  const { problem } = formatIn('en')
  expect(problem({ code: 'status', value: 404 })).toEqual({
    title: 'Could not reach site',
    detail: 'There is nothing at this address (404)'
  })
  expect(problem({ code: 'tooLarge', value: 50 })).toEqual({ title: 'Larger than the limit of 50 MB' })
})
