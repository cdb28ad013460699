const START = ';base64,'
const SHORTEST_RUN = 10_000
const STAND_IN = /\uf8fe(\d+)\uf8fe/g

/** Embedded pictures can run to megabytes, which a parser reads a character at a time. Short marks stand in for them until `restore`. */
export function withoutBase64(html: string): { html: string; restore(text: string): string } {
  const runs: string[] = []
  const parts = html.split(START).map((part, index) => {
    const end = index > 0 ? part.search(/[^A-Za-z\d+/=]/) : 0
    return end < SHORTEST_RUN ? part : `\uf8fe${runs.push(part.slice(0, end)) - 1}\uf8fe${part.slice(end)}`
  })
  if (runs.length === 0) return { html, restore: (text) => text }

  // Each is given back once, so that forged marks cannot multiply it.
  const take = (_: string, index: string): string => runs.splice(Number(index), 1, '')[0] ?? ''
  return { html: parts.join(START), restore: (text) => text.replace(STAND_IN, take) }
}
