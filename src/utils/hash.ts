import type { Sha256 } from '@/src/types/device'

const BLOCK_BYTES = 16
const MOST_BYTES_PER_CHARACTER = 3

const encoder = new TextEncoder()
const sharedBytes = new Uint8Array(256 * 1024)
const sharedWords = new Int32Array(sharedBytes.buffer)

function roomFor(text: string): Uint8Array {
  const size = text.length * MOST_BYTES_PER_CHARACTER + BLOCK_BYTES
  return size <= sharedBytes.length ? sharedBytes : new Uint8Array(size)
}

/** 64 bits that change with any edit. For whole documents and entries, over which the system is many times faster than `hashText`. */
export async function checksumOf(content: string | Uint8Array, sha256: Sha256): Promise<string> {
  const words = new Uint32Array(await sha256(typeof content === 'string' ? encodeInPlace(content) : content))
  return `${words[0].toString(36)}-${words[1].toString(36)}`
}

function encodeInPlace(text: string): Uint8Array {
  const bytes = roomFor(text)
  return bytes.subarray(0, encoder.encodeInto(text, bytes).written)
}

/**
 * A 64-bit hash for telling texts apart, not for security. Stored keys hold its results, so they must never change.
 * It reads four 32-bit words a turn, since Hermes is slow at loops.
 */
export function hashText(text: string): string {
  const bytes = roomFor(text)
  const { written } = encoder.encodeInto(text, bytes)
  const words = bytes === sharedBytes ? sharedWords : new Int32Array(bytes.buffer, 0, bytes.length >> 2)
  bytes.fill(0, written, written + BLOCK_BYTES)

  const { imul } = Math
  const highFactor = 0x1e3779b1
  const lowFactor = 0x45ebca77
  let high = 0x243f6a88 ^ written
  let low = 0x13198a2e
  for (let index = 0, end = (written + 3) >> 2; index < end; index += 4) {
    high = imul(high ^ (words[index] ^ (low >>> 15)), highFactor)
    low = imul(low ^ (words[index + 1] ^ (high >>> 13)), lowFactor)
    high = imul(high ^ (words[index + 2] ^ (low >>> 15)), highFactor)
    low = imul(low ^ (words[index + 3] ^ (high >>> 13)), lowFactor)
  }
  return (high >>> 0).toString(36).padStart(7, '0') + (low >>> 0).toString(36).padStart(7, '0')
}
