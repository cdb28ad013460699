import { addressKey } from '@/src/utils/address'

import type { Db } from './database'
import { readNote, writeNote } from './notes'
import { queryNumber } from './statements'

/** Call inside a transaction. */
export async function rememberAddresses(db: Db, feedId: string, urls: string[]): Promise<void> {
  if (urls.length === 0) return
  const added = Object.fromEntries(urls.map((url) => [addressKey(url), { url, feedId }]))
  await writeNote(db, 'formerAddresses', { ...(await readNote(db, 'formerAddresses')), ...added })
}

/** The id of the feed that once had an address. */
export async function formerOwner(db: Db, url: string): Promise<string | null> {
  return (await readNote(db, 'formerAddresses'))[addressKey(url)]?.feedId ?? null
}

/** Leaves out any address that a feed has now. */
export async function formerAddresses(db: Db, feedId: string): Promise<string[]> {
  const urls: string[] = []
  for (const [key, former] of Object.entries(await readNote(db, 'formerAddresses'))) {
    if (former.feedId === feedId && !(await queryNumber(db, 'SELECT 1 FROM feeds WHERE urlKey = ?', [key]))) urls.push(former.url)
  }
  return urls
}

/** The `addressKey` of every address that a subscribed feed has or had. */
export async function subscribedKeys(db: Db): Promise<Set<string>> {
  const feeds = await db.query<{ id: string; urlKey: string }>('SELECT id, urlKey FROM feeds WHERE deleted = 0')
  const ids = new Set(feeds.map(({ id }) => id))
  const former = Object.entries(await readNote(db, 'formerAddresses')).flatMap(([key, { feedId }]) => (ids.has(feedId) ? key : []))
  return new Set([...feeds.map(({ urlKey }) => urlKey), ...former])
}
