import type { Http, Reply } from '@/src/core/http/client'
import { FEED_REQUEST } from '@/src/core/http/documents'
import type { FeedDetails, KnownEntry } from '@/src/types/parsed'
import type { FeedKind, SiteLogin } from '@/src/types/records'
import { splitLogin, typedAddress } from '@/src/utils/address'
import { Failure, problemOf } from '@/src/utils/failure'

import type { Ingest } from './ingest'
import { explainNotFeed } from './notFeed'

const TITLES_SHOWN = 3

/** A feed that has been fetched and read, but not stored. */
export interface Preview extends FeedDetails {
  url: string
  /** The address before any redirect. */
  askedUrl: string
  kind: FeedKind
  itemCount: number
  entries: KnownEntry[]
  /** Where the feed says that it has moved. */
  movedTo: string | null
  firstTitles: string[]
  login: SiteLogin | null
  reply: Reply
}

/** The address gave something else, perhaps a page that names its feeds. */
export class NotAFeed extends Failure {
  readonly reply: Reply

  constructor(reply: Reply) {
    super('notFeed')
    this.reply = reply
  }
}

export interface Target {
  url: string
  login: SiteLogin | null
  /** No scheme was typed, so https is only a guess. */
  mayBePlain: boolean
}

export function targetOf(typed: string, givenLogin: SiteLogin | null): Target {
  const address = typedAddress(typed)
  if (!address) throw new Failure('badAddress')
  const { url, login: written } = splitLogin(address)
  const login = givenLogin ?? written
  // A login or a query can be a secret, which is never sent in the clear unasked.
  return { url, login, mayBePlain: !/https?:\/\//i.test(typed) && !login && !url.includes('?') }
}

export async function previewFeed({ http, ingest }: { http: Http; ingest: Ingest }, target: Target): Promise<Preview> {
  const options = { ...FEED_REQUEST, login: target.login }
  const reply = await http.get(target.url, options).catch((error) => {
    if (!target.mayBePlain || problemOf(error).code !== 'unreachable') throw error
    return http.get(target.url.replace(/^https/, 'http'), options)
  })

  const preview = ingest.withLock(async () => {
    const parsed = await ingest.read(reply).catch((error) => {
      throw problemOf(error).code === 'notFeed' ? new NotAFeed(reply) : error
    })
    const firstTitles: string[] = []
    let kind: FeedKind = 'article'
    for await (const items of parsed.changedItems()) {
      firstTitles.push(...items.slice(0, TITLES_SHOWN - firstTitles.length).map(({ title }) => title))
      if (items.some(({ enclosureUrl }) => enclosureUrl)) kind = 'podcast'
      if (kind === 'podcast' && firstTitles.length === TITLES_SHOWN) break
    }
    return {
      ...parsed.details,
      url: reply.permanentUrl,
      askedUrl: target.url,
      kind,
      itemCount: parsed.entries.length,
      entries: parsed.entries,
      movedTo: parsed.movedTo,
      firstTitles,
      login: target.login,
      reply
    }
  })
  return preview.catch((error) => explainNotFeed(http, reply.permanentUrl, reply, error))
}
