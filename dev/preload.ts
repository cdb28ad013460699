import type { Runtime } from '@/src/core/services'

const FIRST_SCREEN_MS = 1000

// A phone has the whole app on it. The browser fetches these parts on first use, which would fail once it is offline.
const PARTS = [
  () => import('@/src/core/articles/extract'),
  () => import('@/src/core/articles/page/typeset'),
  () => import('@/src/core/exchange/backup/version1'),
  () => import('@/src/core/http/cookies'),
  () => import('@/src/core/exchange/import/read')
]

/** The library loads each parser only on meeting a file of its kind. */
async function loadChapterParsers(): Promise<void> {
  const { parseBuffer } = await import('music-metadata')
  await Promise.allSettled(['audio/mpeg', 'audio/mp4'].map((type) => parseBuffer(new Uint8Array(256), type)))
}

export async function preload(): Promise<void> {
  await Promise.allSettled([...PARTS, loadChapterParsers].map((load) => load()))
}

/** The page is idle while the database opens, so idleness alone would put this work ahead of the first screen. */
export function preloadAfterStart(runtime: Runtime): void {
  void Promise.allSettled([runtime.services()]).then(() => setTimeout(() => requestIdleCallback(preload), FIRST_SCREEN_MS))
}
