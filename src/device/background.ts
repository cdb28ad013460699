import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync, type BackgroundTaskOptions } from 'expo-background-task'
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager'

import type { BackgroundScheduler } from '@/src/types/device'

const TASK = 'refresh-feeds'

/** Must be called as the bundle loads: the system unregisters a task that it finds undefined. */
export function defineBackgroundRun(run: () => Promise<unknown>): void {
  defineTask(TASK, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )
}

export const background: BackgroundScheduler = {
  async runEvery(minutes) {
    const current = await getTaskOptionsAsync<BackgroundTaskOptions | null>(TASK)
    // Only registering afresh changes the interval, and that restarts the wait.
    if (current?.minimumInterval === minutes) return
    await unregisterTaskAsync(TASK)
    await registerTaskAsync(TASK, { minimumInterval: minutes })
  }
}
