import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { getTaskOptionsAsync } from 'expo-task-manager'

import { background } from '@/src/device/background'

jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }))
jest.mock('expo-task-manager', () => ({ getTaskOptionsAsync: jest.fn() }))

test('restarts the wait only when the interval changes', async () => {
  let registered = null
  getTaskOptionsAsync.mockImplementation(async () => registered)
  registerTaskAsync.mockImplementation(async (_, options) => (registered ??= options))
  unregisterTaskAsync.mockImplementation(async () => (registered = null))
  for (const minutes of [60, 60, 15, 15]) await background.runEvery(minutes)
  expect(registered).toEqual({ minimumInterval: 15 })
  expect(registerTaskAsync).toHaveBeenCalledTimes(2)
})
