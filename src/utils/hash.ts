const encoder = new TextEncoder()

/** A 64-bit hash for telling texts apart, not for security. It reads 32-bit words, since Hermes is slow at a loop over characters. */
export function hashText(text: string): string {
  const bytes = encoder.encode(`${text}\0\0\0`)
  const words = new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2)
  let high = 0x243f6a88 ^ bytes.length
  let low = 0x13198a2e
  for (let index = 0; index < words.length; index++) {
    const word = words[index]
    high = Math.imul(high ^ word, 0x9e3779b1)
    high ^= high >>> 15
    low = Math.imul(low ^ word, 0x85ebca77) + high
    low ^= low >>> 13
  }
  return (high >>> 0).toString(36).padStart(7, '0') + (low >>> 0).toString(36).padStart(7, '0')
}
