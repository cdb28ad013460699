import { isProse, type Line } from './lines'
import type { Metadata } from './metadata'
import { shareFound, wordsOf } from './overlap'

const DATE = /\b\d\d?\b.{1,15}\b20\d\d\b|\b20\d\d\D\d\d?\D\d/
const LONGEST_BYLINE = 70
const MOST_BYLINES = 6
const LINES_PAST_STANDFIRST = 3

/** The Reader has its own place for the headline. A heading may add a kicker to the title, and a title the site's name. */
export function headline(lines: Line[], { title, headings }: Metadata): Line[] {
  const titleWords = wordsOf(title)
  return lines.slice(0, lines.findIndex(isProse) + LINES_PAST_STANDFIRST).filter(({ node, kind, text }) => {
    // A title for search engines may be in other words than the headline.
    if (node.tag === 'h1' && text === headings[0] && !headings.includes(title)) return true
    if (kind !== 'heading') return kind === 'text' && text === title
    const words = wordsOf(text)
    const [shorter, longer] = [words, titleWords].sort((one, other) => one.length - other.length)
    return shareFound(shorter, longer) === 1 && shorter.length * 2 > longer.length
  })
}

/** The lines above a story that give its writer or its date. Where there are many, they are its programme or its index. */
export function bylines(lines: Line[], { author }: Metadata): Line[] {
  const start = lines.findIndex(isProse)
  const isByline = ({ node, kind, text }: Line): boolean =>
    kind === 'text' && node.tag !== 'li' && text.length <= LONGEST_BYLINE && ((!!author && text.includes(author)) || DATE.test(text))
  return start > 0 && start <= MOST_BYLINES ? lines.slice(0, start).filter(isByline) : []
}
