import type { Sha256 } from '@/src/types/device'
import type { FeedDetails, KnownEntry, ParsedFeed, ParsedItem, RawDocument } from '@/src/types/parsed'
import { siteName } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { checksumOf } from '@/src/utils/hash'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import type { Entry } from './entry'
import { identify, type Identity } from './identify'
import { toItem } from './item'
import { baseOf, keysFor, type SameKeyEntries } from './keys'
import { scanFeed, type ScannedHead } from './scan'
import { shorten } from './text'
import { hashIn } from './traits'

export interface ParsingParts {
  sha256: Sha256
  yieldToScreen(): Promise<void>
}

interface Options extends ParsingParts {
  now: number
  /** The entries of the feed's previous document. Those that come again unchanged are not parsed, and keep their guid. */
  known?: readonly KnownEntry[]
  /** The entries that had one of these guids or links as their key, and have left the feed. The latest come first. */
  findDeparted?(bases: string[]): Promise<KnownEntry[]>
}

/** An entry that the previous document did not have in this form. */
interface Change extends Identity {
  /** Its place within its step of the scan. */
  index: number
  entry: Entry | null
  /** Null until it is chosen, and for good when the entry only repeats another. */
  guid: string | null
}

interface Survey {
  head: ScannedHead
  /** In file order. */
  entries: (KnownEntry | Change)[]
  /** For each step of the scan. */
  changes: Change[][]
}

const KEYS_PER_STEP = 500
const LONGEST_LANGUAGE = 35

// A larger feed keeps only its first changed entries in memory. The others are parsed again when their items are asked for.
const LARGEST_KEPT_FEED = 4 * MEGABYTE
const MOST_KEPT_CHARACTERS = 250_000

/** Goes through the whole document before it hands out any item, because keys depend on one another and the end may be missing. */
export async function parseFeed(document: RawDocument, options: Options): Promise<ParsedFeed> {
  if (document.bytes.length > LIMITS.feedMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.feedMb)
  const { head, entries, changes } = await survey(document, options)
  await chooseKeys(changes.flat(), entries, options)
  return {
    ...head,
    details: withinLimits(head.details, document.url),
    entries: entries.map(({ guid, fingerprint }) => ({ guid, fingerprint })).filter((entry): entry is KnownEntry => entry.guid !== null),
    changedItems: () => changedItems(document, changes, options)
  }
}

async function survey(document: RawDocument, options: Options): Promise<Survey> {
  const knownByHash = new Map<string, KnownEntry>()
  await inSteps(options.known ?? [], options, (known) => knownByHash.set(hashIn(known.fingerprint), known))
  const entries: Survey['entries'] = []
  const changes: Change[][] = []
  const copies = new Map<string, number>()
  const scan = scanFeed(document)
  let changedText = 0
  for (let step = scan.next(); ; step = scan.next()) {
    if (step.done) return { head: step.value, entries, changes }
    const changed: Change[] = []
    const hashes = await Promise.all(step.value.map(({ text }) => checksumOf(text, options.sha256)))
    step.value.forEach(({ text, read }, index) => {
      const textHash = hashes[index]
      const copy = copies.get(textHash) ?? 0
      copies.set(textHash, copy + 1)
      const hash = copy ? `${textHash}+${copy}` : textHash
      const known = knownByHash.get(hash)
      if (known) return entries.push(known)
      const entry = read()
      const identity = identify(entry, hash, copy)
      if (!identity) return
      changedText += text.length
      const isKept = document.bytes.length <= LARGEST_KEPT_FEED || changedText <= MOST_KEPT_CHARACTERS
      const change = Object.assign(identity, { index, entry: isKept ? entry : null, guid: null })
      changed.push(change)
      entries.push(change)
    })
    changes.push(changed)
    await options.yieldToScreen()
  }
}

async function chooseKeys(changes: Change[], entries: Survey['entries'], options: Options): Promise<void> {
  const groups = new Map<string, SameKeyEntries & { changed: Change[] }>()
  await inSteps(changes, options, (change) => {
    const group = groups.get(change.base)
    if (group) group.changed.push(change)
    else groups.set(change.base, { unchanged: [], changed: [change], earlier: [] })
  })
  const listed = new Set(entries)
  await inSteps(options.known ?? [], options, (known) =>
    groups.get(baseOf(known.guid))?.[listed.has(known) ? 'unchanged' : 'earlier'].push(known)
  )
  if (options.findDeparted) {
    for (const bases of chunks([...groups.keys()], KEYS_PER_STEP)) {
      for (const departed of await options.findDeparted(bases)) groups.get(baseOf(departed.guid))?.earlier.push(departed)
      await options.yieldToScreen()
    }
  }

  let count = 0
  for (const group of groups.values()) {
    let index = 0
    for (const key of keysFor(group, entries.length === 1)) {
      group.changed[index++].guid = key
      if (++count % KEYS_PER_STEP === 0) await options.yieldToScreen()
    }
  }
}

async function* changedItems(document: RawDocument, changes: Change[][], options: Options): AsyncGenerator<ParsedItem[]> {
  const rescan = changes.some((changed) => changed.some(({ guid, entry }) => guid && !entry)) ? scanFeed(document) : null
  for (const changed of changes) {
    const step = rescan?.next()
    const unread = step?.done === false ? step.value : []
    const items: ParsedItem[] = []
    for (const change of changed) {
      if (change.guid) items.push(toItem(change.entry ?? unread[change.index].read(), change.guid, change, options.now))
    }
    if (items.length > 0) yield items
    if (items.length > 0 || rescan) await options.yieldToScreen()
  }
}

function withinLimits(details: FeedDetails, url: string): FeedDetails {
  const { title, siteUrl, description, language } = details
  return {
    ...details,
    title: shorten(title || siteName(siteUrl ?? url), LIMITS.nameLength),
    description: shorten(description, LIMITS.descriptionLength),
    language: language && language.length <= LONGEST_LANGUAGE ? language : null
  }
}

async function inSteps<Value>(values: readonly Value[], options: Options, visit: (value: Value) => void): Promise<void> {
  for (let index = 0; index < values.length; index++) {
    if (index > 0 && index % KEYS_PER_STEP === 0) await options.yieldToScreen()
    visit(values[index])
  }
}
