import { Mutex } from 'async-mutex'

import type { Device } from '@/src/types/device'

const PATH = 'local/errors.txt'
const MOST_ENTRIES = 100
const LONGEST_MESSAGE = 500
const MOST_FRAMES = 12
const BETWEEN_ENTRIES = '\n\n'

const QUOTED = /["“`].*["”`]|(?<!\w)['‘].*['’]|\{.*\}/g
const AFTER_LABEL = /\b(basic|bearer|password|token|secret|cookie|authorization)\b(?=\s*[:=]|\s+\S*[\d=]|\s+\S{12}).*/gi
const HOST = /^\W*[a-z]+:\/\/(?:.*@)?([a-z\d-]+(?:\.[a-z\d-]+)+)(?::\d+)?(?:[/?#]|$)/i
const MAY_BE_PRIVATE = /[/\\?=@]|(?=[\w-]*\d)[\w-]{12}/
// A function's name and its place in the bundle, as V8 and Hermes write them.
const FRAME = /^\s+at (?:(?:async |new )?([\w$.<>]{1,80}) .*?|.*?)(:\d+:\d+)\)?$/

export interface ErrorLog {
  /** Never fails, and takes an error only once however often it is passed on. */
  record(error: unknown): Promise<void>
  /** Hands the log to the user, under a heading. */
  exportAll(heading: string): Promise<void>
}

/** A message can quote what was being read or sent, so anything that could be part of an address, a login or a text is left out. */
function withoutPrivateParts(message: string): string {
  const line = message.slice(0, 10 * LONGEST_MESSAGE).replace(/\s+/g, ' ')
  const words = line.replace(QUOTED, '…').replace(AFTER_LABEL, '$1 …').split(' ')
  return words
    .map((word) => (MAY_BE_PRIVATE.test(word) ? `${HOST.exec(word)?.[1] ?? ''}…` : word))
    .join(' ')
    .slice(0, LONGEST_MESSAGE)
}

function describe(error: unknown): string {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '').split('\n', 2 * MOST_FRAMES) : []
  const frames = stack.flatMap((line) => {
    const [, name = 'anonymous', place] = FRAME.exec(line) ?? []
    return place ? `  at ${name}${place}` : []
  })
  return [withoutPrivateParts(String(error)), ...frames.slice(0, MOST_FRAMES)].join('\n')
}

/** The latest errors, in a file of their own, since the database may be what is wrong. */
export function createErrorLog({ documents, sharing, clock }: Pick<Device, 'documents' | 'sharing' | 'clock'>): ErrorLog {
  const lock = new Mutex()
  const recorded = new WeakSet<object>()
  const read = async (): Promise<string> => ((await documents.size(PATH)) ? documents.readText(PATH) : '')

  /** An error that comes again moves to the end with a count, so that one which repeats cannot push out the others. */
  async function add(error: unknown): Promise<void> {
    const description = describe(error)
    const entries = (await read()).split(BETWEEN_ENTRIES).filter(Boolean)
    const same = entries.find((entry) => entry.slice(entry.indexOf('\n') + 1) === description)
    const count = Number(/ x(\d+)\n/.exec(same ?? '')?.[1] ?? 0) + 1
    const kept = [...entries.filter((entry) => entry !== same), `${new Date(clock.now()).toISOString()} x${count}\n${description}`]
    await documents.write(PATH, new TextEncoder().encode(kept.slice(-MOST_ENTRIES).join(BETWEEN_ENTRIES)))
  }

  return {
    async record(error) {
      if (error instanceof Object) {
        if (recorded.has(error)) return
        recorded.add(error)
      }
      await lock.runExclusive(() => add(error)).catch(() => {})
    },

    async exportAll(heading) {
      const parts = [heading, BETWEEN_ENTRIES, (await lock.runExclusive(read)) || 'No errors.', '\n']
      await sharing.exportFile({ name: 'haversack-errors.txt', mimeType: 'text/plain', parts })
    }
  }
}
