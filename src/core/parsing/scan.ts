import type { RawDocument } from '@/src/types/parsed'
import { splitLogin } from '@/src/utils/address'

import { decodeChunks } from './decode'
import type { FeedScan } from './entry'
import { scanJsonFeed } from './jsonFeed'
import { scanXmlFeed } from './xml/xmlFeed'

const ENTRIES_PER_STEP = 16

/** Goes through a feed of any format, in steps short enough to fit between two frames. A document always gives the same steps. */
export function* scanFeed(document: RawDocument): FeedScan {
  const { url } = splitLogin(document.url)
  const rest = decodeChunks(document)
  const first = rest.next().value ?? ''
  const scan = first.trimStart().startsWith('{')
    ? scanJsonFeed([first, ...rest].join(''), url)
    : scanXmlFeed(startingWith(first, rest), url)
  for (let step = scan.next(); ; step = scan.next()) {
    if (step.done) return step.value
    do yield step.value.splice(0, ENTRIES_PER_STEP)
    while (step.value.length > 0)
  }
}

function* startingWith(first: string, rest: Iterable<string>): Generator<string, void> {
  yield first
  yield* rest
}
