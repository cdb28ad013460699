// A phone has the whole app on it. The browser fetches these parts on first use, which would fail once it is offline.
const PARTS = [
  () => import('@/src/core/articles/page/typeset'),
  () => import('@/src/core/http/cookies'),
  () => import('@/src/core/exchange/import/read')
]

export function preload(): void {
  requestIdleCallback(() => PARTS.forEach((load) => load().catch(() => {})))
}
