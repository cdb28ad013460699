import { findPassage, withoutSpaces } from '@/src/core/articles/passages'
import { scriptOf } from '@/src/core/playback/script'

const PASSAGE = { prefix: 'and by the evening ', quote: 'the tide\nturned', suffix: ' once more, as it must' }

function found(written, passage = PASSAGE) {
  const text = withoutSpaces(written)
  const place = findPassage(text, passage)
  return place && `${text.slice(Math.max(0, place.start - 3), place.start)}[${text.slice(place.start, place.end)}]`
}

test('the words around a passage tell it from the same words earlier', () => {
  expect(found('At noon the tide turned, and by the evening the tide turned once more, as it must.')).toBe('ing[thetideturned]')
  expect(found('At noon the tide turned, and at dusk the tide turned once more, as it must.')).toBe('usk[thetideturned]')
})

test('a passage is found again when its neighbours or its own words were edited, but not both', () => {
  expect(found('Then the tide turned.')).toBe('hen[thetideturned]')
  expect(found('and by the evening the sea turned once more, as it must')).toBe('ing[theseaturned]')
  expect(found('Then the sea turned.')).toBeNull()
})

test('a sentence that is read aloud is found where it stands, though its paragraph said it before', () => {
  const text = 'He said No! No! It rained. No!'
  const { sentences } = scriptOf('', `<p>${text}</p>`, 'en')
  const starts = sentences.map(({ text: quote, prefix }) => findPassage(withoutSpaces(text), { quote, prefix, suffix: '' }).start)
  expect(starts).toEqual([0, 9, 12, 21])
})
