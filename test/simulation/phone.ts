import { Failure } from '@/src/utils/failure'
import { SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { startApp } from '../support/app'
import { createProcess } from '../support/process'
import { createTripwire } from './kills'

export const PHONE_EVENTS = [
  'databaseFull',
  'fileFull',
  'killInTransaction',
  'killInDownload',
  'suspendedInRequest',
  'episodeFetched',
  'pageFetched',
  'announced'
]

/** The device, wired to the world. It records what the checks cannot see afterwards. */
export function createPhone({ device, world, chance, note, tamper }) {
  const { sql, files, web, network, notifier } = device
  const tripwire = createTripwire()
  let process
  let suspensions = 0

  // With a write-ahead log, a full disk can refuse any write or commit, and still take the next.
  for (const name of ['all', 'exec']) {
    const run = sql[name]
    sql[name] = async (statement, params) => {
      if (!files.isFull || !/^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(statement) || chance.percent(85)) return run(statement, params)
      note('databaseFull')
      throw new Error('database or disk is full')
    }
  }

  /** Bytes take a moment to arrive, in which the app can call them off. */
  async function carry(url, signal) {
    const before = suspensions
    // What the user plays is streamed on any network, and its file is read for chapters, which can outlast a short listen.
    const isPlayed = !!sql.raw.get('SELECT 1 FROM items JOIN states USING (id) WHERE (id = ? OR playedAt = ?) AND enclosureUrl = ?', [
      phone.app?.playback.get()?.itemId ?? null,
      device.clock.now(),
      url
    ])
    await settle()
    tripwire.passes++
    if (suspensions > before) note('suspendedInRequest')
    if (signal.aborted || suspensions > before || network.get() === 'offline' || web.internet !== 'working')
      throw new Failure('unreachable')
    if (isPlayed || url.endsWith('feed.xml') || url.endsWith('/')) return
    phone.downloads.push({ url, connection: network.get(), wifiOnly: phone.wifiOnly })
    if (!url.endsWith('.png')) note(url.endsWith('.mp3') ? 'episodeFetched' : 'pageFetched')
  }

  const { write } = files
  files.write = (path, bytes) => (files.isFull && note('fileFull'), write(path, bytes))
  const { notifyNewItems } = notifier
  notifier.notifyNewItems = (count) => {
    note('announced')
    phone.notifications.push({ count, onScreen: device.onScreen.get() })
    return notifyNewItems(count)
  }
  tripwire.watch('database', sql, ['all', 'exec'])
  tripwire.watch('files', files, ['size', 'write', 'append', 'move', 'remove'])
  tripwire.watch('notifier', notifier, ['notifyNewItems'])

  function createConnections() {
    const ended = new AbortController()
    // A dead process receives nothing.
    const carryOwn = (url, signal) => carry(url, AbortSignal.any([signal, ended.signal]))
    const connections = {
      close: () => ended.abort(),
      receive: carryOwn,
      async fetch(request) {
        await carryOwn(request.url, request.signal)
        web.serve(request.url, world.answer)
        return web.fetch(request)
      },
      async download({ url, path, signal, onProgress }) {
        const bytes = world.mediaAt(url)
        for (const size of [bytes.length >> 1, bytes.length]) {
          await connections.receive(url, signal)
          await files.write(path, bytes.subarray(0, size))
          onProgress(size, bytes.length)
        }
      }
    }
    tripwire.watch('network', connections, ['fetch', 'download'])
    tripwire.watch('transfer', connections, ['receive'])
    return connections
  }

  const phone = {
    device,
    tripwire,
    /** Null while the process is dead. */
    app: null,
    wifiOnly: true,
    downloads: [],
    notifications: [],
    errors: [],
    /** What a dead process stumbles over reaches nobody. */
    report: (error) => void (process && phone.errors.push(error)),

    async start() {
      const [{ seenByApp, kill }, { close, fetch, download }] = [createProcess(device), createConnections()]
      process = { kill, close }
      const wired = { ...seenByApp, fetch, downloader: { download } }
      phone.app = await startApp({ ...wired, ...tamper?.(wired) })
      phone.app.errors.subscribe(phone.report)
    },

    kill() {
      if (sql.raw.inTransaction) note('killInTransaction')
      if ([...files.contents.keys()].some((path) => path.startsWith('partial/'))) note('killInDownload')
      process?.kill()
      process?.close()
      device.clock.dropTimers()
      process = phone.app = null
    },

    /** Time passes with no timer firing, and the requests that were under way are lost. */
    suspend() {
      const wasOnScreen = device.onScreen.get()
      suspensions++
      device.onScreen.set(false)
      device.clock.jump(30 * SECOND)
      device.onScreen.set(wasOnScreen)
    },

    /** Waits until work has ended or died with the process, and the app has stopped calling the device. */
    async rest(work) {
      let hasEnded = false
      void work.catch(phone.report).then(() => (hasEnded = true))
      for (let turns = 0, quiet = 0; quiet < 3; turns++) {
        if (turns > 5000) throw new Error('The app never comes to rest')
        const { passes } = tripwire
        await settle()
        quiet = passes === tripwire.passes && (hasEnded || !process) ? quiet + 1 : 0
      }
    }
  }
  return phone
}
