import { hashText } from '@/src/utils/hash'

const ENTRY =
  '<item><title>Tides 1.0 1.0 1.0</title><pubDate>12 Jan 2025 10:01:10</pubDate><p>High water at the café: 111,111,111 mm.</p></item>'
const PLACES = Array.from(ENTRY, (_, place) => place)

const put = (text, place, characters) => text.slice(0, place) + characters + text.slice(place + 1)

function expectAllToDiffer(texts) {
  expect(new Set(texts.map(hashText)).size).toBe(new Set(texts).size)
}

test('notices any character that is changed, added or removed', () => {
  const characters = Array.from({ length: 255 }, (_, index) => String.fromCharCode(index + 1))
  const editsAt = (place) => ['', ...characters, ...characters.map((added) => ENTRY[place] + added)]
  expectAllToDiffer(PLACES.flatMap((place) => editsAt(place).map((edit) => put(ENTRY, place, edit))))
})

test('notices any two characters that trade places', () => {
  expectAllToDiffer(PLACES.flatMap((first) => PLACES.map((second) => put(put(ENTRY, first, ENTRY[second]), second, ENTRY[first]))))
})

test('notices one correction made in several evenly spaced places', () => {
  const patterns = Array.from({ length: 1024 }, (_, number) => [...number.toString(2).padStart(10, '0')])
  expectAllToDiffer([1, 2, 4, 8, 16, 32, 64, 128].flatMap((gap) => patterns.map((digits) => digits.join(' '.repeat(gap - 1)))))
})

test('notices a word that moves, however far', () => {
  expectAllToDiffer(Array.from({ length: 4096 }, (_, place) => `${' '.repeat(place)}not`.padEnd(4100)))
})

test('notices a changed emoji throughout a very long entry', () => {
  const text = '港'.repeat(2 ** 17)
  const places = Array.from({ length: 18 }, (_, power) => [2 ** power - 1, 2 ** power]).flat()
  expectAllToDiffer(places.flatMap((place) => [put(text, place, '🌊'), put(text, place, '🌋')]))
})

test('notices every edit of three digits of a number, wherever the number stands', () => {
  const numbers = Array.from({ length: 1000 }, (_, digits) =>
    String(digits)
      .padStart(3, '0')
      .replace(/(.)(.)(.)/, '$100000$20$3')
  )
  expect(numbers).toEqual(expect.arrayContaining(['100000000', '900000108']))
  expectAllToDiffer(Array.from({ length: 16 }, (_, shift) => numbers.map((number) => ' '.repeat(shift) + number + ENTRY)).flat())
})

test('gives the same hash whatever it hashed before', () => {
  const texts = ['', '\0', 'a', ENTRY, 'é'.repeat(2000), 'é'.repeat(200_000)]
  expect(texts.toReversed().map(hashText)).toEqual(texts.map(hashText).toReversed())
})

test('gives the hashes that libraries and backups already hold', () => {
  expect(['', 'Tide', ENTRY, '港🌊'.repeat(100_000)].map(hashText)).toEqual([
    '0a22glk05as5ri',
    '0gq68wc0gh0opg',
    '13yks6x1lriuui',
    '0clav3r0376in7'
  ])
})
