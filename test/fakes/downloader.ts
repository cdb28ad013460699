import { createHash } from 'node:crypto'

import { Failure } from '@/src/utils/failure'

/** An answer for the fake web, as a file host gives it. `send` yields the pieces of the body, given its bytes and where they start. */
export function fileAnswer({ headers }, bytes, { etag = `"${createHash('md5').update(bytes).digest('hex')}"`, ranges = true, send } = {}) {
  const isCurrent = !headers['If-Range'] || headers['If-Range'] === etag
  const [, from, to] = (ranges && isCurrent && /^bytes=(\d+)-(\d*)$/.exec(headers.Range)) || []
  const start = Number(from ?? 0)
  const body = bytes.subarray(start, to ? Number(to) + 1 : undefined)
  return {
    status: from ? 206 : 200,
    headers: {
      'content-length': String(body.length),
      ...(etag && { etag }),
      ...(from && { 'content-range': `bytes ${start}-${start + body.length - 1}/${bytes.length}` })
    },
    body: send && to !== '0' ? send(body, start) : body
  }
}

/**
 * The system's downloader, which writes straight to the file as Android's does. Each address completes, stalls or fails as it has been
 * told to, and answers the app's own client alike.
 */
export function createFakeDownloader(files, web) {
  const transfers = []

  async function download(request) {
    const { url, path, signal, onProgress } = request
    transfers.push(request)
    const cancelled = new Promise((_, reject) => signal.addEventListener('abort', reject))
    const unlessBroken = (work) => Promise.race([work, cancelled]).catch(() => Promise.reject(new Failure('unreachable')))
    const { ok, status, headers, body } = await unlessBroken(web.fetch(new Request(url, request)))
    if (!ok) throw new Failure('status', status)
    const reader = body.getReader()
    for (let bytesDone = 0, step; !(step = await unlessBroken(reader.read())).done;) {
      await files.append(path, step.value)
      onProgress((bytesDone += step.value.length), Number(headers.get('content-length')) || null)
    }
  }

  return {
    runsWhileSuspended: false,
    download,
    transfers,
    complete: (url, bytes, options) => web.serve(url, (request) => fileAnswer(request, bytes, options)),
    fail: (url, status = 500) => web.serve(url, { status }),
    /** Stops halfway, until `release` lets it finish or `drop` breaks the connection. */
    stall(url, bytes, options) {
      const controls = {}
      const released = new Promise((release, drop) => Object.assign(controls, { release, drop }))
      released.catch(() => {})
      async function* send(body, start) {
        const half = Math.max(0, (bytes.length >> 1) - start)
        yield body.subarray(0, half)
        await released
        yield body.subarray(half)
      }
      web.serve(url, (request) => fileAnswer(request, bytes, { ...options, send }))
      return controls
    }
  }
}
