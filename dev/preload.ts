// A phone has the whole app on it. The browser fetches these parts on first use, which would fail once it is offline.
const PARTS = [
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

export function preload(): void {
  requestIdleCallback(() => [...PARTS, loadChapterParsers].forEach((load) => load().catch(() => {})))
}
