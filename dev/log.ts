import { createStore } from '@/src/utils/observable'

/** Something that the app handed to the system. */
export interface LogEntry {
  kind: 'notification' | 'permission' | 'share' | 'mail' | 'link' | 'copy' | 'export' | 'speech' | 'schedule'
  text: string
}

export const log = createStore<LogEntry[]>([])

export function record(kind: LogEntry['kind'], text: string): void {
  log.set([...log.get(), { kind, text }])
}
