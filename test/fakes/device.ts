import { sha256 } from '@/dev/inspect/sha256'
import { openSqlFile } from '@/dev/inspect/sqlFile'
import { createStore } from '@/src/utils/observable'

import { createFakeClock } from './clock'
import { createFakeDownloader } from './downloader'
import { createFakeFiles } from './files'
import { createFakeNotifier } from './notifier'
import { createFakePlayer } from './player'
import { createFakeSharing } from './sharing'
import { createFakeSpeech } from './speech'
import { openQuickSql } from './sql'
import { createFakeWeb } from './web'

function createFakeStore() {
  const values = new Map()
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key)
  }
}

export function createFakeDevice(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock()
  const network = { ...createStore('wifi'), check: async () => {} }
  const files = createFakeFiles()
  const web = createFakeWeb(network, clock)
  const sql = overrides.sql ?? openQuickSql()
  const intervals = []
  return {
    clock,
    network,
    systemSeesInternet: createStore(true),
    files,
    documents: createFakeFiles(),
    web,
    sql,
    openSql: async () => sql,
    openSqlFile,
    sha256,
    fetch: web.fetch,
    downloader: createFakeDownloader(files, web),
    settingsStore: createFakeStore(),
    secrets: createFakeStore(),
    audio: createFakePlayer(clock),
    video: createFakePlayer(clock),
    speech: createFakeSpeech(),
    notifier: createFakeNotifier(),
    sharing: createFakeSharing(),
    onScreen: createStore(true),
    screenReader: createStore(false),
    background: { intervals, runEvery: async (minutes) => void intervals.push(minutes) },
    catalog: { version: 'empty', load: async () => [] },
    systemLanguages: () => ['en-GB'],
    ...overrides
  }
}
