import { createFakeDownloader } from '../fakes/downloader'
import { createFakePlayer } from '../fakes/player'

/** One run of the app on a device. Once it is killed, none of its calls arrives or returns, and it hears of nothing. */
export function createProcess(device) {
  let isAlive = true
  const mortal = (call) => (typeof call === 'function' ? (...args) => (isAlive ? call(...args.map(mortal)) : new Promise(() => {})) : call)
  const parts = ['sql', 'files', 'documents', 'clock', 'network', 'systemSeesInternet', 'onScreen', 'settingsStore', 'secrets', 'notifier']
  const own = Object.fromEntries(parts.map((name) => [name, new Proxy(device[name], { get: (part, key) => mortal(part[key]) })]))
  own.clock = { ...own.clock, after: (ms, callback) => device.clock.after(ms, mortal(callback)) }
  const fresh = {
    downloader: createFakeDownloader(own.files, device.web),
    audio: createFakePlayer(device.clock),
    video: createFakePlayer(device.clock)
  }
  return {
    seenByApp: { ...device, ...own, ...fresh, openSql: async () => own.sql, fetch: mortal(device.fetch) },
    seenByTest: { ...device, ...fresh },
    kill() {
      isAlive = false
      if (device.sql.raw.inTransaction) device.sql.raw.exec('ROLLBACK')
    }
  }
}
