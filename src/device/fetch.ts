import { fetch } from 'expo/fetch'

import type { Fetch } from '@/src/types/device'

export const fetchOnce: Fetch = (request) => fetch(request, { redirect: 'manual', credentials: 'omit' })
