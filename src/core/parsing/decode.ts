import { TextDecoder } from '@exodus/bytes/encoding.js'
import { getEncoding } from 'encoding-sniffer/sniffer'

import type { RawDocument } from '@/src/types/parsed'

export type EncodedText = Pick<RawDocument, 'bytes' | 'charset'>

const CHUNK_BYTES = 16 * 1024
const META_TAG_BYTES = 1024
const XML_DECLARATION_BYTES = 128
const SPACES = [0x09, 0x0a, 0x0d, 0x20]

export function decodeText(document: EncodedText): string {
  return [...decode(document, Infinity, META_TAG_BYTES)].join('')
}

/** A feed's text in pieces, none of which splits a character. A meta tag inside its first entry has no say in the encoding. */
export function decodeChunks(document: EncodedText): Generator<string, void> {
  return decode(document, CHUNK_BYTES, XML_DECLARATION_BYTES)
}

/** Whether a feed names its encoding, in a byte order mark, its header or its XML declaration. */
export function declaresEncoding(document: EncodedText): boolean {
  return encodingOf(document, XML_DECLARATION_BYTES, 'utf-8') === encodingOf(document, XML_DECLARATION_BYTES, 'windows-1252')
}

/** For a file that is read in pieces, of which `document` is the first. */
export function createDecoder(document: EncodedText, maxBytes = XML_DECLARATION_BYTES): (bytes: Uint8Array, isLast: boolean) => string {
  const encoding = encodingOf(document, maxBytes, 'utf-8')
  // The Encoding Standard gives this name to retired encodings, which hold no readable text.
  if (encoding === 'replacement') return () => ''
  const decoder = new TextDecoder(encoding)
  return (bytes, isLast) => decoder.decode(bytes, { stream: !isLast })
}

function* decode(document: EncodedText, chunkBytes: number, maxBytes: number): Generator<string, void> {
  const { bytes } = document
  const decodeNext = createDecoder(document, maxBytes)
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    const end = start + chunkBytes
    yield decodeNext(bytes.subarray(start, end), end >= bytes.length)
  }
}

function encodingOf({ bytes, charset }: EncodedText, maxBytes: number, defaultEncoding: string): string {
  // An XML declaration counts only as the very first thing, and many generators print a blank line ahead of it.
  const start = bytes.subarray(0, CHUNK_BYTES).findIndex((byte) => !SPACES.includes(byte))
  return getEncoding(bytes.subarray(Math.max(0, start)), { transportLayerEncodingLabel: charset, defaultEncoding, maxBytes })
}
