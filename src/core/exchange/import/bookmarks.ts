import { walkHtml } from '@/src/core/parsing/walkHtml'
import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'

import { addLink, emptyFile, fieldsOf, type YieldToScreen } from './records'

// Without one of these it is an ordinary page, such as a site's login, whose links nobody saved.
const MARK_OF_EXPORT = /NETSCAPE-Bookmark-file|<title>[^<]{0,40}\bExport<|\s(?:add_date|time_added)=|<dt>\s*<a\s/i
// A browser's own pages and saved searches.
const INTERNAL_ADDRESS = /^(?:place|about|chrome|edge):/i

/** Browsers' bookmark files, and the lists under headings that Pocket and Instapaper write. */
export async function readBookmarks(html: string, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  if (!MARK_OF_EXPORT.test(html)) throw new Failure('unknownFile')
  const file = emptyFile()
  let anchor: Record<string, string> = {}
  let [text, heading] = ['', '']
  let isCutShort = false

  const isRead = await walkHtml(
    html,
    {
      onopentag(name, attributes) {
        if (name === 'a') anchor = attributes
        if (name === 'a' || name === 'h1') text = ''
      },
      ontext: (piece) => void (text += piece),
      onclosetag(name, isImplied) {
        if (name === 'h1') heading = text
        else if (/^[dou]l$/.test(name)) isCutShort = isImplied
        else if (name === 'a' && anchor.href !== undefined && !INTERNAL_ADDRESS.test(anchor.href)) {
          addLink(file, fieldsOf(Object.entries({ ...anchor, title: text, folder: heading })))
        }
      }
    },
    yieldToScreen
  )
  if (!isRead || isCutShort) throw new Failure('damagedFile')
  return file
}
