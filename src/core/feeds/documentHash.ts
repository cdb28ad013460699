import { latin1toString } from '@exodus/bytes/single-byte.js'

import type { Reply } from '@/src/core/http/client'
import type { ParsingParts } from '@/src/core/parsing/feed'
import { checksumOf, hashText } from '@/src/utils/hash'
import { MEGABYTE } from '@/src/utils/limits'

const HEAD_BYTES = 4096
const BYTES_PER_STEP = 2 * MEGABYTE
const FIRST_ENTRY = /<(\w+:)?(item|entry)[\s>]|$/
const BUILD_TIME = /<(lastBuildDate|pubDate|updated)>[^<]*/g

/** Equal for documents that differ only in when they were written, which many sites do afresh for each request. */
export async function hashDocument(
  { url, charset, bytes }: Pick<Reply, 'url' | 'charset' | 'bytes'>,
  { sha256, yieldToScreen }: ParsingParts
): Promise<string> {
  const head = latin1toString(bytes.subarray(0, HEAD_BYTES))
  const entriesAt = head.search(FIRST_ENTRY)
  const parts = [url, charset, head.slice(0, entriesAt).replace(BUILD_TIME, '')]
  for (let at = entriesAt; at < bytes.length; at += BYTES_PER_STEP) {
    parts.push(await checksumOf(bytes.subarray(at, at + BYTES_PER_STEP), sha256))
    await yieldToScreen()
  }
  return hashText(parts.join(' '))
}
