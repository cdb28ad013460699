const MOST_PIECES = 100_000

// A CDATA section, a comment, something like a tag, or any other `<`.
const MARKUP = /(<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<(?:\/?[a-zA-Z_]|[!?])[^<>]*>|<)/
const SECTION = /^<!(?:\[CDATA\[|--)/
/** Word processors leave these in pasted HTML. */
const INSTRUCTION = /^<[!?]/
const TAG = /^<(\/?)([\w.:-]+)((?:[\s/][^]*)?)>$/
const QUOTED = /"[^"]*"|'[^']*'/g

/** Mends what the XML parser refuses: a bare `<`, quotes that do not pair up, and tags that are never closed or closed in another case. */
export function repair(xml: string): string {
  const pieces = xml.split(MARKUP, MOST_PIECES)
  const unclosed = new Map<string, number[]>()
  for (let index = 1; index < pieces.length; index += 2) {
    if (SECTION.test(pieces[index])) continue
    const [, slash, written, rest] = TAG.exec(pieces[index]) ?? []
    if (!written) {
      pieces[index] = INSTRUCTION.test(pieces[index]) ? '' : `&lt;${pieces[index].slice(1)}`
      continue
    }
    const name = unreserved(written.toLowerCase())
    const attributes = /["']/.test(rest.replace(QUOTED, '')) ? '' : rest
    pieces[index] = `<${slash}${name}${attributes}>`
    const places = unclosed.get(name) ?? []
    unclosed.set(name, places)
    if (slash) places.pop()
    else if (!attributes.endsWith('/')) places.push(index)
  }
  for (const index of [...unclosed.values()].flat()) pieces[index] = `${pieces[index].slice(0, -1)} />`
  return pieces.join('')
}

/** The XML parser throws at these names. */
export function unreserved(name: string): string {
  return name === '__proto__' || name === 'constructor' || name === 'prototype' ? 'reserved' : name
}
