import { Failure } from '@/src/utils/failure'

/** Completes, stalls or fails each address as it has been told to. Any other cannot be reached. */
export function createFakeDownloader(files, network) {
  const plans = new Map()
  const transfers = []

  async function download(transfer) {
    const { url, path, signal, onProgress } = transfer
    transfers.push(transfer)
    const plan = network.get() === 'offline' ? undefined : plans.get(url)
    if (!plan?.bytes) throw plan?.error ?? new Failure('unreachable')

    const half = plan.bytes.subarray(0, plan.bytes.length >> 1)
    files.write(path, half)
    onProgress(half.length, plan.bytes.length)
    await new Promise((resolve, reject) => {
      if (signal.aborted) reject(new Error('aborted'))
      signal.addEventListener('abort', () => reject(new Error('aborted')))
      plan.released.then(resolve, reject)
    })
    files.write(path, plan.bytes)
    onProgress(plan.bytes.length, plan.bytes.length)
  }

  return {
    download,
    transfers,
    complete: (url, bytes) => void plans.set(url, { bytes, released: Promise.resolve() }),
    fail: (url, error = new Failure('status', 500)) => void plans.set(url, { error }),
    /** Stops halfway, until `release` lets it finish or `drop` breaks the connection. */
    stall(url, bytes) {
      const controls = {}
      const released = new Promise((release, reject) =>
        Object.assign(controls, { release, drop: () => reject(new Failure('unreachable')) })
      )
      released.catch(() => {})
      plans.set(url, { bytes, released })
      return controls
    }
  }
}
