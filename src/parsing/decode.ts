import { TextDecoder } from '@exodus/bytes/encoding.js'
import { getEncoding } from 'encoding-sniffer/sniffer'

import type { RawDocument } from '@/src/types/parsed'

export type EncodedText = Pick<RawDocument, 'bytes' | 'charset'>

const CHUNK_BYTES = 32 * 1024

/** The text in pieces, none of which splits a character. */
export function* decodeChunks({ bytes, charset }: EncodedText, chunkBytes = CHUNK_BYTES): Generator<string, void> {
  const encoding = getEncoding(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' })
  // The Encoding Standard gives this name to retired encodings, which hold no readable text.
  if (encoding === 'replacement') return
  const decoder = new TextDecoder(encoding)
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    const end = start + chunkBytes
    yield decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length })
  }
}

export function decodeText(document: EncodedText): string {
  return [...decodeChunks(document, Infinity)].join('')
}
