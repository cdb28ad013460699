import type { ParsedFeed, ParsedItem, RawDocument } from '@/src/types/parsed'
import { siteName } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { checksum } from './checksum'
import type { Entry } from './entry'
import { toItem } from './item'
import { createKeyChooser, identify, type Identity, type ItemKey, type KeyChooser } from './keys'
import { scanFeed, type ScannedHead } from './scan'

interface Options {
  now: number
  yieldToScreen(): Promise<void>
  /** From fingerprint to guid, for the entries of the feed's previous document. These are not parsed again, and keep their guid. */
  known?: ReadonlyMap<string, string>
}

/** What is noted about one entry. */
interface Slot {
  /** Its place within its step of the scan. */
  index: number
  identity: Identity
  entry?: Entry
  /** Given once the entry has turned out to be a changed item. */
  key?: ItemKey
}

const KEYS_PER_STEP = 500

// A larger feed keeps only its first changed entries in memory. The others are parsed again when their items are asked for.
const LARGEST_KEPT_FEED = 4 * MEGABYTE
const MOST_KEPT_CHARACTERS = 250_000

/** Goes through the whole document before it hands out any item, because keys depend on one another and the end may be missing. */
export async function parseFeed(document: RawDocument, options: Options): Promise<ParsedFeed> {
  if (document.bytes.length > LIMITS.feedMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.feedMb)
  const keys = createKeyChooser()
  await inSteps(options.known ?? [], options, (pair) => keys.remember(...pair))
  const { steps, head } = await survey(document, keys, options)
  const guids = await chooseKeys(steps.flat(), keys, options)
  return {
    ...head,
    details: { ...head.details, title: head.details.title || siteName(head.details.siteUrl ?? document.url) },
    guids,
    changedItems: () => changedItems(document, steps, options)
  }
}

async function survey(document: RawDocument, keys: KeyChooser, options: Options): Promise<{ steps: Slot[][]; head: ScannedHead }> {
  const steps: Slot[][] = []
  const scan = scanFeed(document)
  const copies = new Map<string, number>()
  let changedText = 0
  for (let step = scan.next(); ; step = scan.next()) {
    if (step.done) return { steps, head: step.value }
    const slots = step.value.map(({ text, read }, index): Slot | null => {
      const hash = checksum(text)
      const copy = copies.get(hash) ?? 0
      copies.set(hash, copy + 1)
      const textHash = copy ? `${hash}+${copy}` : hash
      const unchanged = keys.recognize(textHash)
      if (unchanged) return { index, identity: unchanged }
      const entry = read()
      const identity = identify(entry, textHash, copy)
      changedText += text.length
      const isKept = document.bytes.length <= LARGEST_KEPT_FEED || changedText <= MOST_KEPT_CHARACTERS
      return identity && { index, identity, entry: isKept ? entry : undefined }
    })
    steps.push(slots.filter((slot) => slot !== null))
    await options.yieldToScreen()
  }
}

async function chooseKeys(slots: Slot[], keys: KeyChooser, options: Options): Promise<string[]> {
  const admitted: Slot[] = []
  await inSteps(slots, options, (slot) => {
    if (slot.identity.knownKey || keys.admit(slot.identity)) admitted.push(slot)
  })
  const guids = new Set<string>()
  await inSteps(admitted, options, (slot) => {
    if (slot.identity.knownKey) return void guids.add(slot.identity.knownKey)
    slot.key = keys.choose(slot.identity)
    guids.add(slot.key.guid)
  })
  return [...guids]
}

async function* changedItems(document: RawDocument, steps: Slot[][], options: Options): AsyncGenerator<ParsedItem[]> {
  const rescan = steps.some((slots) => slots.some(({ key, entry }) => key && !entry)) ? scanFeed(document) : null
  for (const slots of steps) {
    const step = rescan?.next()
    const unread = step?.done === false ? step.value : []
    const items: ParsedItem[] = []
    for (const { index, key, entry } of slots) if (key) items.push(toItem(entry ?? unread[index].read(), key, options.now))
    if (items.length > 0) yield items
    if (items.length > 0 || rescan) await options.yieldToScreen()
  }
}

async function inSteps<Value>(values: Iterable<Value>, options: Options, visit: (value: Value) => void): Promise<void> {
  let count = 0
  for (const value of values) {
    visit(value)
    if (++count % KEYS_PER_STEP === 0) await options.yieldToScreen()
  }
}
