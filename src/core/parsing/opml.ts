import { XMLParser } from 'fast-xml-parser'

import { Failure } from '@/src/utils/failure'

import { decodeEntities } from './text'

export interface Outline {
  /** Names are in lower case, and values are decoded. */
  attributes: Partial<Record<string, string>>
  parent: Outline | null
  hasChildren: boolean
  closesItself: boolean
}

const COMMENT = /<!--[^]*?(-->|$)/g
const TAG_START = /<\/?(?:outline|body|opml)[\s/>]/gi
const WELL_FORMED_TAG = /^<outline(?:\s+[\w:.-]+\s*=\s*(?:"[^"]*"|'[^']*')){0,64}(?=\s*\/?>\s*$)/i
// A value ends only at a quote that another attribute or the tag's end follows, since exporters leave quotes and HTML unescaped.
const LOOSE_ATTRIBUTE = /(?<![\w:-])([\w:-]+)\s*=\s*(["'])([^]*?)(?:\2(?=\s*(?:[\w:-]+\s*=\s*["']|\/?>)|\s+[\w:-]+=)|$)/g
// Room for the icons that some readers embed.
const LONGEST_TAG = 256 * 1024
const CHARACTERS_PER_STEP = 32 * 1024

const parser = new XMLParser({
  preserveOrder: true,
  // The parser throws at these names.
  ignoreAttributes: [/^(?:__proto__|constructor|prototype)$/i],
  attributeNamePrefix: '',
  transformAttributeName: (name) => name.toLowerCase(),
  // The parser's own decoding leaves numeric and HTML entities as they are.
  processEntities: false,
  attributeValueProcessor: (_name, value) => decodeEntities(value)
})

/** The outlines of an OPML file in its own order, a few at a time. The file is cut at its tags, so that a broken one spoils no other. */
export function* parseOutlines(file: string): Generator<Outline[], void> {
  const text = file.replace(COMMENT, (comment, end: string) => (end ? '' : comment))
  // A file that was cut short would pass for the whole list.
  if (!/<\/(?:body|opml)\s*>/i.test(text)) throw new Failure('damagedFile')

  let parent: Outline | null = null
  for (const tags of cutAtTags(text)) {
    const parsed: { ':@'?: Outline['attributes'] }[] = parser.parse(tags.filter(isOpening).map(asEmptyElement).join(''))
    const outlines: Outline[] = []
    for (const tag of tags) {
      if (/^<\/outline/i.test(tag) && parent) parent = parent.parent
      if (!isOpening(tag)) continue
      const closesItself = tag[tag.lastIndexOf('>') - 1] === '/'
      const outline: Outline = { attributes: parsed[outlines.length][':@'] ?? {}, parent, hasChildren: false, closesItself }
      outlines.push(outline)
      if (parent) parent.hasChildren = true
      if (!closesItself) parent = outline
    }
    yield outlines
  }
}

const isOpening = (tag: string): boolean => /^<outline/i.test(tag)

function* cutAtTags(text: string): Generator<string[], void> {
  const tags: string[] = []
  let [start, stepStart] = [0, 0]
  for (const { index } of text.matchAll(TAG_START)) {
    tags.push(text.slice(start, index))
    start = index
    if (start - stepStart < CHARACTERS_PER_STEP) continue
    stepStart = start
    yield tags.splice(0)
  }
  yield tags
}

function asEmptyElement(tag: string): string {
  const written = tag.slice(0, LONGEST_TAG)
  return `${WELL_FORMED_TAG.exec(written)?.[0] ?? repaired(written)}/>`
}

function repaired(tag: string): string {
  const attributes = Array.from(tag.matchAll(LOOSE_ATTRIBUTE), ([, name, , value]) => ` ${name}="${value.replaceAll('"', '&quot;')}"`)
  // The parser keeps the last of two attributes with one name, and a second one can only come from HTML inside a value.
  return `<outline${attributes.reverse().join('')}`
}
