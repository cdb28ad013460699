import { decodeEntities } from '@/src/core/parsing/text'
import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'

import { addLink, emptyFile, type Fields, fieldsOf, type YieldToScreen } from './records'

const CHARACTERS_PER_STEP = 64 * 1024
const ENTRIES_PER_STEP = 25
const LIST_NAMES = ['items', 'entries', 'bookmarks', 'links', 'articles']

/** A list of entries, alone or as the `items` of an object. */
export async function readJson(text: string, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const { frame, pieces } = await cutOutEntries(text, yieldToScreen)
  const root = parse(frame)
  const list: unknown[] | undefined = [root, ...LIST_NAMES.map((name) => at(root, name))].find(Array.isArray)
  if (!list) throw new Failure('unknownFile')

  const file = emptyFile()
  for (const [index, member] of list.entries()) {
    if (index % ENTRIES_PER_STEP === 0) await yieldToScreen()
    const piece = at(member, 'piece')
    addLink(file, flatten(typeof piece === 'number' ? parse(pieces[piece]) : { url: member }))
  }
  if (list.length > 0 && file.links.length === 0) throw new Failure('unknownFile')
  return file
}

function parse(json: string): object {
  try {
    return JSON.parse(json)
  } catch {
    throw new Failure('damagedFile')
  }
}

function at(value: unknown, ...path: (string | number)[]): unknown {
  return path.reduce((inner, key) => (inner && typeof inner === 'object' ? Reflect.get(inner, key) : undefined), value)
}

/** Readers that follow Google Reader's format nest the address, the text and the read mark, and leave titles escaped. */
function flatten(entry: object): Fields {
  const fields = fieldsOf(Object.entries(entry))
  const href = at(entry, 'canonical', 0, 'href') ?? at(entry, 'alternate', 0, 'href')
  if (!href) return fields
  const [title, categories] = [fields.get('title'), JSON.stringify(fields.get('categories') ?? [])]
  return fields
    .set('url', href)
    .set('title', typeof title === 'string' ? decodeEntities(title) : title)
    .set('content', at(entry, 'content', 'content') ?? at(entry, 'summary', 'content'))
    .set('read', fields.get('unread') === false || categories.includes('/state/com.google/read"'))
}

/**
 * Lifts out each object that is a member of a list, and leaves `{"piece": N}` in its place.
 * An export holds whole articles, and parsing all of it in one call would hold up the screen.
 */
async function cutOutEntries(text: string, yieldToScreen: YieldToScreen): Promise<{ frame: string; pieces: string[] }> {
  const [frame, pieces, open]: string[][] = [[], [], []]
  const sign = /["[\]{}]/g
  let [copiedTo, yieldedAt, entryDepth] = [0, 0, 0]
  while (sign.test(text)) {
    const index = sign.lastIndex - 1
    if (text[index] === '"') sign.lastIndex = endOfString(text, index)
    else if (text[index] === '{' || text[index] === '[') {
      if (entryDepth === 0 && text[index] === '{' && open.at(-1) === '[') {
        frame.push(text.slice(copiedTo, index), `{"piece":${pieces.length}}`)
        copiedTo = index
        entryDepth = open.length
      }
      open.push(text[index])
    } else if (open.pop() && entryDepth > 0 && open.length === entryDepth) {
      pieces.push(text.slice(copiedTo, index + 1))
      copiedTo = index + 1
      entryDepth = 0
    }
    if (index - yieldedAt < CHARACTERS_PER_STEP) continue
    yieldedAt = index
    await yieldToScreen()
  }
  if (open.length > 0) throw new Failure('damagedFile')
  return { frame: frame.join('') + text.slice(copiedTo), pieces }
}

function endOfString(text: string, opening: number): number {
  for (let quote = text.indexOf('"', opening + 1); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0
    while (text[quote - 1 - backslashes] === '\\') backslashes++
    if (backslashes % 2 === 0) return quote + 1
  }
  return text.length
}
