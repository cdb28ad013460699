import { declarePrefixes, usualName, type Prefixes } from './namespaces'

/** What was lifted out of one element of a skeleton. */
export interface Lifted {
  name: string
  content: string
  prefixes: Prefixes
  /** Its children that are nothing but text. */
  texts: { name: string; content: string }[]
}

/** Well-formed XML without any text, and what was lifted out of each of its elements, in document order. */
interface Skeleton {
  xml: string
  lifted: Lifted[]
}

interface Span {
  start: number
  end: number
}

interface Tag extends Span {
  name: string
  attributes: string
  kind: 'open' | 'close' | 'empty'
}

const PARENTS = new Set('channel image author media:group media:content psc:chapters'.split(' '))
const USED = new Set([
  ...PARENTS,
  ...`title link guid id name url language description subtitle tagline summary content content:encoded enclosure logo icon
   pubdate published issued created updated modified
   dc:title dc:creator dc:description dc:language dc:date dc:issued dc:created dc:modified
   itunes:title itunes:author itunes:summary itunes:subtitle itunes:image itunes:duration itunes:season itunes:episode itunes:new-feed-url
   media:title media:description media:thumbnail
   podcast:chapters podcast:transcript podcast:season podcast:episode psc:chapter`.split(/\s+/)
])

// Far beyond any real entry. They bound the work that a hostile one can cause.
const MOST_LEVELS = 4
const MOST_ELEMENTS = 2000
const MOST_UNCLOSED_NAMES = 4

// Attributes whose quotes do not pair up match the second branch, and are left out.
const TAG = /<\/?([a-zA-Z_][\w.:-]*)(?:(\s(?:[^<>"']*(?:"[^<"]*"|'[^<']*')){1,200})[^<>"']*|[\s/][^<>]*)?>/y

/**
 * Reduces one element to the tags that the app reads, under their usual prefixes. The XML parser reads text a character at a
 * time and loses its place at a stray `<br>`, so the text is lifted out before it gets there.
 */
export function lift(element: string, outer: Prefixes): Skeleton {
  const skeleton: Skeleton = { xml: '', lifted: [] }
  const { attributes = '', end = 0 } = nextTag(element, 0) ?? {}
  addParent(skeleton, { name: 'root', content: element.slice(end), prefixes: declarePrefixes(attributes, outer), texts: [] }, attributes, 1)
  return skeleton
}

function addParent(skeleton: Skeleton, parent: Lifted, parentAttributes: string, level: number): void {
  const xml = parent.content
  const unclosed: string[] = []
  skeleton.lifted.push(parent)
  skeleton.xml += `<${parent.name}${parentAttributes}>`
  for (let tag, position = 0; skeleton.lifted.length + parent.texts.length < MOST_ELEMENTS && (tag = nextTag(xml, position));) {
    const { attributes, kind } = tag
    const prefixes = attributes ? declarePrefixes(attributes, parent.prefixes) : parent.prefixes
    const name = usualName(tag.name, prefixes)
    // A channel is read before its end has arrived, and RSS 1.0 puts its image after that end.
    const closing = kind !== 'open' ? gapAt(tag.end) : name === 'channel' ? gapAt(xml.length) : closingTag(xml, tag, unclosed)
    position = closing.end
    if (kind === 'close' || !USED.has(name)) continue

    const content = xml.slice(tag.end, closing.start)
    if (PARENTS.has(name) && level < MOST_LEVELS && content.includes('<')) {
      addParent(skeleton, { name, content, prefixes, texts: [] }, attributes, level + 1)
    } else if (attributes) {
      skeleton.lifted.push({ name, content, prefixes, texts: [] })
      skeleton.xml += `<${name}${attributes}/>`
    } else {
      parent.texts.push({ name, content })
    }
  }
  skeleton.xml += `</${parent.name}>`
}

/** An element that is never closed ends at the next tag. Its name goes into `unclosed`, so that the search is not repeated. */
function closingTag(xml: string, { name, end }: Tag, unclosed: string[]): Span {
  const first = nextTag(xml, end)
  if (first?.name === name && first.kind === 'close') return first
  if (unclosed.length < MOST_UNCLOSED_NAMES && !unclosed.includes(name)) {
    for (let tag = first, depth = 1; tag; tag = nextTag(xml, tag.end)) {
      if (tag.name === name && tag.kind !== 'empty') depth += tag.kind === 'open' ? 1 : -1
      if (depth === 0) return tag
    }
    unclosed.push(name)
  }
  return gapAt(first?.start ?? xml.length)
}

function gapAt(position: number): Span {
  return { start: position, end: position }
}

/** Passes over CDATA, comments and any `<` that starts no tag. */
function nextTag(xml: string, from: number): Tag | null {
  for (let start = xml.indexOf('<', from); start >= 0; start = xml.indexOf('<', start + 1)) {
    if (xml[start + 1] === '!') {
      if (xml.startsWith('<![CDATA[', start)) start = xml.indexOf(']]>', start)
      else if (xml.startsWith('<!--', start)) start = xml.indexOf('-->', start)
      if (start < 0) break
      continue
    }
    TAG.lastIndex = start
    const match = TAG.exec(xml)
    if (!match) continue
    const end = TAG.lastIndex
    const kind = xml[start + 1] === '/' ? 'close' : xml[end - 2] === '/' ? 'empty' : 'open'
    return { name: match[1].toLowerCase(), attributes: match[2] ?? '', kind, start, end }
  }
  return null
}
