import { figureOf, type Line } from './lines'

const LONGEST_PLACEHOLDER = 15
/** Past this, it is a gallery's own text, and worth reading without its picture. */
const LONGEST_CAPTION = 400

/** The credits, counters and player controls beside a picture that has a caption. */
export function figureLabels(lines: Line[]): Line[] {
  const captioned = new Set(lines.filter(({ kind }) => kind === 'caption').map(figureOf))
  const pictured = new Set(lines.filter(({ node: { tag } }) => tag === 'img' || tag === 'video').map(figureOf))
  return lines.filter((line) => {
    const figure = figureOf(line)
    return (
      figure && captioned.has(figure) && pictured.has(figure) && line.kind !== 'caption' && line.kind !== 'exhibit' && line.kind !== 'quote'
    )
  })
}

/** The captions of pictures and videos that only a script would bring, and the words that hold their place. */
export function strayCaptions(lines: Line[]): Line[] {
  const strays: Line[] = []
  let start = 0
  for (let end = 0; end <= lines.length; end++) {
    if (lines[end]?.kind === 'caption') continue
    const neighbours: (Line | undefined)[] = [lines[start - 1], lines[end]]
    strays.push(
      ...lines
        .slice(start, end)
        .filter((caption) => caption.text.length <= LONGEST_CAPTION && !neighbours.some((line) => line && isDescribed(line, caption)))
    )
    start = end + 1
  }
  const emptied = new Set(strays.map(figureOf).filter(Boolean))
  const isPlaceholder = (line: Line): boolean =>
    line.kind === 'text' && line.text.length <= LONGEST_PLACEHOLDER && emptied.has(figureOf(line))
  return [...strays, ...lines.filter(isPlaceholder)]
}

function isDescribed(line: Line, caption: Line): boolean {
  const figure = figureOf(caption)
  return (
    line.kind === 'exhibit' || line.kind === 'quote' || (!!figure && line.around.includes(figure) && line.text.length > LONGEST_PLACEHOLDER)
  )
}
