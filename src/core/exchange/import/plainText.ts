import { LinkifyIt } from 'linkify-it'

import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'

import { addLink, emptyFile, fieldsOf, type YieldToScreen } from './records'

const LINES_PER_STEP = 100
const LONGEST_LINE = 10_000
// With no scheme, only `www.` or a path tells an address from a file's name or an e-mail address.
const ADDRESS_ALONE = /^(?:https?:\/\/|www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\/)\S*$/i

/** An address on each line, or notes with addresses among their words. */
export async function readPlainText(text: string, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  const file = emptyFile()
  let lineCount = 0
  for (const [written] of text.matchAll(/\S.*/g)) {
    if (++lineCount % LINES_PER_STEP === 0) await yieldToScreen()
    const line = written.slice(0, LONGEST_LINE).trim()
    const found = ADDRESS_ALONE.test(line)
      ? [line]
      : linkify.match(line)?.flatMap(({ schema, raw }) => (/^https?:/.test(schema) ? raw : []))
    for (const url of found ?? []) addLink(file, fieldsOf([['url', url]]))
  }
  if (file.links.length === 0) throw new Failure('unknownFile')
  return file
}
