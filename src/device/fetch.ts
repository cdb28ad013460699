import { fetch } from 'expo/fetch'

import type { Fetch } from '@/src/types/device'

export const fetchOnce: Fetch = (url, { headers, signal }) => {
  // Without this the system's own cache can answer in the site's place.
  const uncached = new Headers(headers)
  uncached.set('Cache-Control', 'no-cache')
  return fetch(url, { headers: uncached, signal, redirect: 'manual', credentials: 'omit' })
}
