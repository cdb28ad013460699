import { sizeOfTitle, widthInEms } from '@/src/theme/textWidth'

const ROOM = 160

test('a short title keeps its size', () => {
  expect(sizeOfTitle('History', ROOM, 22)).toBe(22)
})

test('a title that is a little too long shrinks onto one line', () => {
  const size = sizeOfTitle('Offline verfügbar', ROOM, 22)
  expect(size).toBeLessThan(22)
  expect(size * widthInEms('Offline verfügbar')).toBeCloseTo(ROOM)
})

test('longer titles share one size for two lines, unless a word would break', () => {
  expect(sizeOfTitle('The history of the estuary', ROOM, 22)).toBe(16)
  expect(sizeOfTitle('Benachrichtigungsart wählen', ROOM, 22) * widthInEms('Benachrichtigungsart')).toBeLessThan(ROOM * 0.95)
})

test('no title is set too small to read', () => {
  expect(sizeOfTitle('x'.repeat(200), ROOM, 22)).toBe(13)
})
