import scheduler from 'expo-background-task/build/ExpoBackgroundTaskModule'
import tasks from 'expo-task-manager/build/ExpoTaskManager'

import { background, defineBackgroundRun } from '@/src/device/background'

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }))
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({ getStatusAsync: async () => 2 }))
jest.mock('expo-task-manager/build/ExpoTaskManager', () =>
  jest.requireActual('./nativeModule').nativeModule({ EVENT_NAME: 'TaskManager.executeTask' })
)

const run = jest.fn()
defineBackgroundRun(run)

test('restarts the wait only when the interval changes', async () => {
  let registered = null
  Object.assign(tasks, { getTaskOptionsAsync: async () => registered, isTaskRegisteredAsync: async () => !!registered })
  scheduler.registerTaskAsync = jest.fn(async (_, options) => (registered = options))
  scheduler.unregisterTaskAsync = async () => (registered ? (registered = null) : Promise.reject(new Error('Task not found')))
  for (const minutes of [60, 60, 15, 15]) await background.runEvery(minutes)
  expect(registered).toEqual({ minimumInterval: 15 })
  expect(scheduler.registerTaskAsync).toHaveBeenCalledTimes(2)
})

test.each([
  ['works', async () => {}, 1],
  ['fails', () => Promise.reject(new Error('No database')), 2]
])('the system hears the end of a run that %s', async (_, work, result) => {
  run.mockImplementation(work)
  const finished = new Promise((resolve) => (tasks.notifyTaskFinishedAsync = (_, outcome) => resolve(outcome)))
  tasks.emit(tasks.EVENT_NAME, { executionInfo: { eventId: '1', taskName: 'refresh-feeds' } })
  expect(await finished).toEqual({ eventId: '1', result })
})
