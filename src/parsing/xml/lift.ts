import { declarePrefixes, usualName, type Prefixes } from './namespaces'

/** Well-formed XML without any text, and what was lifted out of each of its elements, in document order. */
interface Skeleton {
  xml: string
  lifted: { content: string; prefixes: Prefixes }[]
}

interface Tag {
  name: string
  attributes: string
  kind: 'open' | 'close' | 'empty'
  start: number
  end: number
}

const PARENTS = new Set('channel image author media:group media:content psc:chapters'.split(' '))
const LEAVES = new Set(
  `title link guid id name url language description subtitle tagline summary content content:encoded enclosure logo icon
   pubdate published issued created updated modified
   dc:title dc:creator dc:description dc:language dc:date dc:issued dc:created dc:modified
   itunes:title itunes:author itunes:summary itunes:subtitle itunes:image itunes:duration itunes:season itunes:episode itunes:new-feed-url
   media:title media:description media:thumbnail
   podcast:chapters podcast:transcript podcast:season podcast:episode psc:chapter`.split(/\s+/)
)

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

  function add(name: string, attributes: string, content: string, prefixes: Prefixes, level: number): void {
    skeleton.lifted.push({ content, prefixes })
    if (level > 0 && (level === MOST_LEVELS || !PARENTS.has(name))) {
      skeleton.xml += `<${name}${attributes}/>`
    } else {
      skeleton.xml += `<${name}${attributes}>`
      addChildren(content, prefixes, level + 1)
      skeleton.xml += `</${name}>`
    }
  }

  function addChildren(xml: string, inherited: Prefixes, level: number): void {
    const unclosed: string[] = []
    for (let tag, position = 0; skeleton.lifted.length < MOST_ELEMENTS && (tag = nextTag(xml, position));) {
      position = tag.end
      if (tag.kind === 'close') continue
      const prefixes = declarePrefixes(tag.attributes, inherited)
      const name = usualName(tag.name, prefixes)
      // A channel is read before its end has arrived, and RSS 1.0 puts its image after that end.
      if (tag.kind === 'open') position = name === 'channel' ? xml.length : endOfContent(xml, tag, unclosed)
      if (LEAVES.has(name) || PARENTS.has(name)) add(name, tag.attributes, xml.slice(tag.end, position), prefixes, level)
    }
  }

  const { attributes = '', end = 0 } = nextTag(element, 0) ?? {}
  add('root', attributes, element.slice(end), declarePrefixes(attributes, outer), 0)
  return skeleton
}

/** An element that is never closed ends at the next tag. Its name goes into `unclosed`, so that the search is not repeated. */
function endOfContent(xml: string, { name, end }: Tag, unclosed: string[]): number {
  const first = nextTag(xml, end)
  if (unclosed.length < MOST_UNCLOSED_NAMES && !unclosed.includes(name)) {
    for (let tag = first, depth = 1; tag; tag = nextTag(xml, tag.end)) {
      if (tag.name === name && tag.kind !== 'empty') depth += tag.kind === 'open' ? 1 : -1
      if (depth === 0) return tag.start
    }
    unclosed.push(name)
  }
  return first?.start ?? xml.length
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
