import { AccessibilityInfo } from 'react-native'

import { createScreenReader } from '@/src/device/screenReader'

test('the screen reader is known from the start, and followed as it is switched', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true)
  const screenReader = createScreenReader()
  await jest.advanceTimersByTimeAsync(0)
  expect(screenReader.get()).toBe(true)
  AccessibilityInfo.addEventListener.mock.calls.findLast(([name]) => name === 'screenReaderChanged')[1](false)
  expect(screenReader.get()).toBe(false)
})

test('a system that cannot say counts as having none', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockRejectedValueOnce(new Error('NativeAccessibilityInfo is not available'))
  const screenReader = createScreenReader()
  await jest.advanceTimersByTimeAsync(0)
  expect(screenReader.get()).toBe(false)
})
