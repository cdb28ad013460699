import type { Fetch } from '@/src/types/device'

import { switches } from '../switches'

// 20 kB a second, at which a sample episode takes about twelve seconds.
const STEP = { bytes: 2000, ms: 100 }

/** Holds pictures and episodes back while the panel has downloads switched to slow. */
export function slowable(fetch: Fetch): Fetch {
  return async (request) => {
    const response = await fetch(request)
    if (!response.body || !/^(audio|video|image)\//.test(response.headers.get('Content-Type') ?? '')) return response
    const brake = new TransformStream<Uint8Array, Uint8Array>({
      async transform(chunk, output) {
        let start = 0
        for (; start < chunk.length && switches.get().slowDownloads; start += STEP.bytes) {
          await new Promise((resolve) => setTimeout(resolve, STEP.ms))
          request.signal.throwIfAborted()
          output.enqueue(chunk.subarray(start, start + STEP.bytes))
        }
        if (start < chunk.length) output.enqueue(chunk.subarray(start))
      }
    })
    return new Response(response.body.pipeThrough(brake), response)
  }
}
