import { fetch } from 'expo/fetch'

import type { Fetch } from '@/src/types/device'

export const fetchOnce: Fetch = (url, init) => fetch(url, { ...init, redirect: 'manual', credentials: 'omit' })
