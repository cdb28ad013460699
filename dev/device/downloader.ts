import type { Downloader, DownloadRequest, Fetch, Files } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

const REDIRECTS = [301, 302, 303, 307, 308]

/** Like Android's, it writes straight to the destination. */
export function createDownloader(fetch: Fetch, files: Files): Downloader {
  return {
    runsWhileSuspended: false,
    async download(request) {
      const { path, signal, onProgress } = request
      try {
        const { ok, status, headers, body } = await followRedirects(fetch, request)
        if (!ok || !body) throw new Failure('status', status)
        const reader = body.getReader()
        await files.remove(path)
        for (let bytesDone = 0, step; !(step = await reader.read()).done;) {
          signal.throwIfAborted()
          await files.append(path, step.value)
          onProgress((bytesDone += step.value.length), Number(headers.get('Content-Length')) || null)
        }
      } catch (error) {
        throw error instanceof Failure ? error : new Failure('unreachable')
      }
    }
  }
}

async function followRedirects(fetch: Fetch, { url, headers, signal }: DownloadRequest): Promise<Response> {
  let target = url
  for (let hops = 0; hops <= LIMITS.redirects; hops++) {
    const response = await fetch(new Request(target, { headers, signal }))
    const location = response.headers.get('Location')
    if (!location || !REDIRECTS.includes(response.status)) return response
    await response.body?.cancel()
    target = new URL(location, target).href
  }
  throw new Failure('unreachable')
}
