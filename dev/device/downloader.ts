import type { Downloader, Fetch, Transfer } from '@/src/types/device'
import { originOf } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

import { switches } from '../switches'
import { network } from './network'
import { writeFile } from './opfs'

const REDIRECTS = [301, 302, 303, 307, 308]

// 20 kB a second, at which a sample episode takes about twelve seconds.
const SLOW_STEP = { bytes: 2000, ms: 100 }

export function createDownloader(fetch: Fetch): Downloader {
  return {
    async download(transfer) {
      const { path, signal } = transfer
      try {
        const response = await followRedirects(fetch, transfer)
        if (!response.ok || !response.body) {
          await response.body?.cancel()
          throw new Failure('status', response.status)
        }
        const bytesTotal = Number(response.headers.get('Content-Length')) || null
        await writeFile(path, response.body.pipeThrough(meter(transfer, bytesTotal)), signal)
      } catch (error) {
        throw error instanceof Failure || signal.aborted ? error : new Failure('unreachable')
      }
    }
  }
}

async function followRedirects(fetch: Fetch, { url, headers, signal }: Transfer): Promise<Response> {
  let target = url
  for (let hops = 0; hops <= LIMITS.redirects; hops++) {
    // The headers can hold a login, which is for the first origin alone.
    const response = await fetch(new Request(target, { headers: originOf(target) === originOf(url) ? headers : {}, signal }))
    const location = response.headers.get('Location')
    if (!location || !REDIRECTS.includes(response.status)) return response
    await response.body?.cancel()
    target = new URL(location, target).href
  }
  throw new Failure('unreachable')
}

/** Reports progress, and holds the bytes back while downloads are switched to slow. */
function meter({ signal, onProgress }: Transfer, bytesTotal: number | null): TransformStream<Uint8Array, Uint8Array> {
  let bytesDone = 0
  return new TransformStream({
    async transform(chunk, output) {
      for (let start = 0; start < chunk.length;) {
        const { slowDownloads } = switches.get()
        if (slowDownloads) await new Promise((resolve) => setTimeout(resolve, SLOW_STEP.ms))
        signal.throwIfAborted()
        if (network.get() === 'offline') throw new Failure('unreachable')
        const piece = chunk.subarray(start, slowDownloads ? start + SLOW_STEP.bytes : undefined)
        output.enqueue(piece)
        start += piece.length
        bytesDone += piece.length
        onProgress(bytesDone, bytesTotal)
      }
    }
  })
}
