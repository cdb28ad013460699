interface Span {
  start: number
  end: number
}

interface Tag extends Span {
  /** As written. */
  name: string
  attributes: string
  kind: 'open' | 'close' | 'empty'
}

const MOST_UNCLOSED_NAMES = 4

// Attributes whose quotes do not pair up match the second branch, and are left out.
const TAG = /<\/?([a-zA-Z_][\w.:-]*)(?:>|(\s(?:[^<>"']*(?:"[^<"]*"|'[^<']*')){1,200})[^<>"']*>|[\s/][^<>]*>)/y

/** Passes over CDATA, comments and any `<` that starts no tag. */
export function nextTag(xml: string, from: number): Tag | null {
  for (let start = nextBracket(xml, from); start >= 0; start = nextBracket(xml, start + 1)) {
    TAG.lastIndex = start
    const match = TAG.exec(xml)
    if (!match) continue
    const end = TAG.lastIndex
    const kind = xml[start + 1] === '/' ? 'close' : xml[end - 2] === '/' ? 'empty' : 'open'
    return { name: match[1], attributes: match[2] ?? '', kind, start, end }
  }
  return null
}

/** An element that is never closed ends at the next tag. Its name goes into `unclosed`, so that the search is not repeated. */
export function closingTag(xml: string, opening: Tag, unclosed: string[]): Span {
  if (opening.kind !== 'open') return gapAt(opening.end)
  const start = nextBracket(xml, opening.end)
  const end = start + opening.name.length + '</>'.length
  if (start >= 0 && xml[start + 1] === '/' && xml[end - 1] === '>' && xml.startsWith(opening.name, start + 2)) return { start, end }

  const name = opening.name.toLowerCase()
  const first = nextTag(xml, opening.end)
  if (unclosed.length < MOST_UNCLOSED_NAMES && !unclosed.includes(name)) {
    for (let tag = first, depth = 1; tag; tag = nextTag(xml, tag.end)) {
      if (tag.kind !== 'empty' && tag.name.toLowerCase() === name) depth += tag.kind === 'open' ? 1 : -1
      if (depth === 0) return tag
    }
    unclosed.push(name)
  }
  return gapAt(first?.start ?? xml.length)
}

export function gapAt(position: number): Span {
  return { start: position, end: position }
}

function nextBracket(xml: string, from: number): number {
  let index = xml.indexOf('<', from)
  while (index >= 0 && xml[index + 1] === '!') {
    if (xml.startsWith('<![CDATA[', index)) index = xml.indexOf(']]>', index)
    else if (xml.startsWith('<!--', index)) index = xml.indexOf('-->', index)
    if (index >= 0) index = xml.indexOf('<', index + 1)
  }
  return index
}
