import { hash } from 'node:crypto'

import type { Sha256 } from '@/src/types/device'

export const sha256: Sha256 = async (bytes) => hash('sha256', bytes, 'buffer').buffer
