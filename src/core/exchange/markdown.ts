import type { Highlights } from '@/src/core/library/highlights'
import type { Format } from '@/src/locales/format'
import type { Sharing } from '@/src/types/device'
import type { Highlight, HighlightedItem } from '@/src/types/highlights'

import type { Sharer } from './sharing'

/** The parts of the file that are in the user's language. */
export type Wording = Pick<Format, 'date' | 'timer'> & { title: string; untitled: string }

export type ExportHighlights = (wording: Wording, typed?: string) => Promise<void>

/** Outside text stays text, also in the note apps that give `$`, `==` and `%%` a meaning. */
function escaped(text: string): string {
  return text.replace(/[\\`*_[\]<>#|~$]|&(?=#?\w+;)|=(?==)|%(?=%)/g, '\\$&').replace(/^[ \t]*(?:(\d+)(?=[.)](?:\s|$))|(?=[-+=]))/gm, '$1\\')
}

/** A note is left as it was typed, since any Markdown in it is the user's own. */
function blocksOf({ quote, atSec, comment }: Highlight, { timer }: Wording): string[] {
  const words = [atSec !== null && `**${timer(atSec)}**`, escaped(quote)].filter(Boolean).join(' ')
  return [`> ${words.split(/\s*[\r\n]\s*/).join('\n>\n> ')}`, comment].filter(Boolean)
}

function sectionOf({ item, highlights }: HighlightedItem, link: string | null, wording: Wording): string {
  const title = escaped(item.title || wording.untitled)
  const heading = link ? `[${title}](${link.replace(/[\\()]/g, '\\$&')})` : title
  const facts = escaped([...new Set([item.sourceName, item.author, wording.date(item.publishedAt)])].filter(Boolean).join(' · '))
  return `\n${[`## ${heading}`, facts, ...highlights.flatMap((highlight) => blocksOf(highlight, wording))].join('\n\n')}\n`
}

export function createHighlightExport(highlights: Highlights, sharer: Sharer, sharing: Sharing): ExportHighlights {
  async function* parts(wording: Wording, typed?: string): AsyncGenerator<string> {
    yield `# ${wording.title}\n`
    for (const entry of await highlights.list(typed)) yield sectionOf(entry, (await sharer.describe(entry.item)).link, wording)
  }
  return (wording, typed) =>
    sharing.exportFile({ name: 'haversack-highlights.md', mimeType: 'text/markdown', parts: parts(wording, typed) })
}
