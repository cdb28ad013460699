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
