import { declaresEncoding, decodeChunks, type EncodedText } from '@/src/core/parsing/decode'
import type { OpenSqlFile } from '@/src/types/device'
import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { readAntennaPod } from './antennaPod'
import { readBookmarks } from './bookmarks'
import { readCsv, tableLayout } from './csv'
import { readJson } from './json'
import { readOpml } from './opml'
import { readPlainText } from './plainText'
import type { YieldToScreen } from './records'

interface Tools {
  openSqlFile: OpenSqlFile
  yieldToScreen: YieldToScreen
}

/** Reads another app's export. The contents tell what it is, since a picked file's name and type cannot be trusted. */
export async function readImportFile(document: EncodedText, { openSqlFile, yieldToScreen }: Tools): Promise<ImportFile> {
  const signature = String.fromCharCode(...document.bytes.subarray(0, 16))
  if (signature === 'SQLite format 3\0') return readAntennaPod(document.bytes, openSqlFile, yieldToScreen)
  if (signature.startsWith('PK\x03\x04')) throw new Failure('zipFile')

  const opening = (decodeChunks(document).next().value ?? '').trimStart()
  if (!opening) throw new Failure('emptyFile')
  // A stray NUL can be in a title. More are a sign that this is not text.
  if (opening.indexOf('\0') !== opening.lastIndexOf('\0')) throw new Failure('unknownFile')
  if (/^\{\s*"format":\s*"haversack-backup"/.test(opening)) throw new Failure('backupFile')
  const isOpml = /<opml[\s>]/i.test(opening) && !/^[[{]/.test(opening)
  const text = await wholeText(document, isOpml ? LIMITS.opmlMb : LIMITS.linksMb, yieldToScreen)
  const file = await (isOpml ? readOpml(text, yieldToScreen) : readLinks(unwrapped(text), yieldToScreen))
  const hasLostLetters = [...file.feeds, ...file.links].some(({ title }) => title.includes('\ufffd'))
  return { ...file, hasBadEncoding: hasLostLetters && !declaresEncoding(document) }
}

/** Without the comment lines or the code fence that a list gains when it is edited, or copied from a chat. */
function unwrapped(text: string): string {
  const inner = text.replace(/^\s*(?:(?:```|\/\/\s).*\s*)*/, '').trimEnd()
  return inner.endsWith('```') ? inner.slice(0, -3) : inner
}

function readLinks(text: string, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  if (/^<(?!https?:)/.test(text)) return readBookmarks(text, yieldToScreen)
  if (/^(?:\{|\[\s*[{"\]])/.test(text)) return readJson(text, yieldToScreen)
  // Files that were joined or edited mix their line ends.
  const lines = text.replace(/\r\n?/g, '\n')
  const layout = tableLayout(lines)
  return layout ? readCsv(lines, layout, yieldToScreen) : readPlainText(lines, yieldToScreen)
}

async function wholeText(document: EncodedText, limitMb: number, yieldToScreen: YieldToScreen): Promise<string> {
  if (document.bytes.length > limitMb * MEGABYTE) throw new Failure('tooLarge', limitMb)
  const pieces: string[] = []
  for (const piece of decodeChunks(document)) {
    pieces.push(piece)
    await yieldToScreen()
  }
  return pieces.join('')
}
