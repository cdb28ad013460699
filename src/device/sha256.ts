import { CryptoDigestAlgorithm, digest } from 'expo-crypto'

import type { Sha256 } from '@/src/types/device'

export const sha256: Sha256 = (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
