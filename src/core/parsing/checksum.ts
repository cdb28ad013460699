const SLICE_LENGTH = 32 * 1024
const BLOCK_BYTES = 16

const encoder = new TextEncoder()
// Four bytes for each character, which takes three at most.
const sharedWords = new Int32Array(SLICE_LENGTH)
const sharedBytes = new Uint8Array(sharedWords.buffer)

/**
 * Tells whether a text was edited. Every byte of every feed passes through here, so unlike `hashText` it makes no calls: it is a
 * 64-bit shift register, like a CRC. Its shifts are chosen so that two changed bytes, up to a megabyte apart, never cancel out.
 */
export function checksum(text: string): string {
  const words = sharedWords
  let high = 0
  let low = 0
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    // Slices overlap, so that each surrogate pair is whole in one of them.
    const { written } = encoder.encodeInto(text.slice(start, start + SLICE_LENGTH + 1), sharedBytes)
    sharedBytes.fill(0, written, written + BLOCK_BYTES)
    for (let index = 0, end = (written + 3) >> 2; index < end; index += 4) {
      high = (low << 5) ^ (low >> 3) ^ words[index] ^ high
      low = (high << 13) ^ (high >> 19) ^ words[index + 1] ^ low
      high = (low << 5) ^ (low >> 3) ^ words[index + 2] ^ high
      low = (high << 13) ^ (high >> 19) ^ words[index + 3] ^ low
    }
  }
  return `${high.toString(36)}_${low.toString(36)}_${text.length.toString(36)}`
}
