import type { ParsedFeed, RawDocument } from '@/src/types/parsed'
import { splitLogin } from '@/src/utils/address'

import { declaresEncoding, decodeChunks } from './decode'
import type { FeedHead, UnreadEntry } from './entry'
import { scanJsonFeed } from './jsonFeed'
import { scanXmlFeed } from './xml/xmlFeed'

export type ScannedHead = FeedHead & Pick<ParsedFeed, 'hasBadEncoding'>

const ENTRIES_PER_STEP = 16
const REPLACEMENT_CHARACTER = '\ufffd'

/** Goes through a feed of any format, in steps short enough to fit between two frames. A document always gives the same steps. */
export function* scanFeed(document: RawDocument): Generator<UnreadEntry[], ScannedHead> {
  const { url } = splitLogin(document.url)
  const rest = decodeChunks(document)
  const first = rest.next().value ?? ''
  let hasBadEncoding = first.includes(REPLACEMENT_CHARACTER)

  function* chunks(): Generator<string, void> {
    yield first
    for (const chunk of rest) {
      hasBadEncoding ||= chunk.includes(REPLACEMENT_CHARACTER)
      yield chunk
    }
  }

  const scan = first.trimStart().startsWith('{') ? scanJsonFeed([...chunks()].join(''), url) : scanXmlFeed(chunks(), url)
  for (let step = scan.next(); ; step = scan.next()) {
    if (step.done) return { ...step.value, hasBadEncoding: hasBadEncoding && !declaresEncoding(document) }
    do yield step.value.splice(0, ENTRIES_PER_STEP)
    while (step.value.length > 0)
  }
}
