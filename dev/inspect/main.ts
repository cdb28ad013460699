import { readFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import { createFormat } from '@/src/locales/format'
import { applyLanguage, i18n } from '@/src/locales/i18n'
import type { RawDocument } from '@/src/types/parsed'
import type { Problem } from '@/src/types/records'
import { webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'

import { inspectFeed } from './feed'
import { inspectImportFile } from './importFile'
import { inspectPage } from './page'

const USAGE = 'Usage: npm run -s inspect -- feed|opml|import|page FILE [--url URL] [--charset LABEL]'

const COMMANDS = new Map<string, (document: RawDocument) => object | Promise<object>>([
  ['feed', inspectFeed],
  ['opml', inspectImportFile],
  ['import', inspectImportFile],
  ['page', inspectPage]
])

async function run(): Promise<object> {
  const { positionals, values } = readArguments()
  const [command, file] = positionals
  const inspect = COMMANDS.get(command)
  if (!inspect || positionals.length !== 2) throw new Error(USAGE)
  const url = webAddress(values.url ?? 'https://feed.example/')
  if (!url) throw new Error('--url needs a whole address that starts with http:// or https://.')
  const bytes = await readFile(file).catch(() => Promise.reject(new Error(`Could not read the file ${file}.`)))
  return inspect({ bytes, url, charset: values.charset })
}

function readArguments(): { positionals: string[]; values: { url?: string; charset?: string } } {
  try {
    return parseArgs({ allowPositionals: true, options: { url: { type: 'string' }, charset: { type: 'string' } } })
  } catch {
    throw new Error(USAGE)
  }
}

function explain({ code, value }: Problem): string {
  const reasons: Partial<Record<Problem['code'], string>> = {
    notFeed: 'Not a valid feed: the file is empty, or is not RSS, Atom or a JSON Feed in valid JSON.',
    cutShort: 'The feed is cut short: its end is missing.',
    tooLarge: `The file is over the limit of ${value} MB.`,
    noArticle: 'No article was found on the page.'
  }
  applyLanguage('en')
  return reasons[code] ?? createFormat(i18n.t, 'en').reason({ code, value })
}

run().then(
  (result) => process.stdout.write(`${JSON.stringify(result, null, 2)}\n`),
  (error: Error) => {
    process.stderr.write(`${error instanceof Failure ? explain(error.problem) : error.message.split('\n')[0]}\n`)
    process.exitCode = 1
  }
)
