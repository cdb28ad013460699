import { useEffect, useState } from 'react'
import { Platform } from 'react-native'

import config from '@/app.json'
import { useRuntime } from '@/src/context/Runtime'

// These work without the services too.

export function useExportErrorLog(): () => Promise<void> {
  const { errorLog } = useRuntime()
  return () => errorLog.exportAll(`${config.expo.name} ${config.expo.version}, ${Platform.OS} ${Platform.Version}`)
}

export function useRepair(): () => Promise<void> {
  return useRuntime().repair
}

/** Null when there is no automatic backup, and undefined until that is known. */
export function useBackupTime(): number | null | undefined {
  const { backupTime } = useRuntime()
  const [time, setTime] = useState<number | null>()
  useEffect(() => void backupTime().then(setTime), [backupTime])
  return time
}
