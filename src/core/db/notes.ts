import type { PackTerms } from '@/src/types/downloads'
import type { Recovery } from '@/src/types/records'
import type { Sort } from '@/src/types/settings'

import type { Db } from './database'
import { queryOne } from './statements'

/** Small facts that have to change in the same transaction as the rows they describe. */
const DEFAULTS = {
  catalogVersion: '',
  titleOrderLanguage: '',
  /** Items from this id down are still indexed as database 1 left them. */
  upgradeFromId: null as number | null,
  /** The sorts chosen for lists other than feeds and folders, and the list that was open last, by the keys of their scopes. */
  sorts: {} as Partial<Record<string, Sort>>,
  lastList: '',
  prunedAt: 0,
  /** The last automatic backup, and how many feeds, stars, highlights and downloads the library had then. A recovery is kept until the user is told. */
  backup: null as { madeAt: number; count: number; recovery?: Recovery } | null,
  /** The device's clock when it was last read, and the time that it was taken to be. */
  clock: null as { shown: number; trusted: number } | null,
  /** Deleted items whose words are still in the search index. */
  deletedFromIndex: 0,
  pack: null as PackTerms | null,
  downloadsPaused: false,
  /** Addresses that feeds have left, by their keys. A backup may know a feed by no other. */
  formerAddresses: {} as Record<string, { url: string; feedId: string }>,
  /** Each host that asked not to be called, and until when. */
  retryAfter: [] as [string, number][],
  /** The count in the notification that is showing. */
  announced: 0
}

type Notes = typeof DEFAULTS

export async function readNote<Name extends keyof Notes>(db: Db, name: Name): Promise<Notes[Name]> {
  const row = await queryOne<{ note: Notes[Name] }>(db, 'SELECT note FROM notes WHERE name = ?', [name])
  return row?.note ?? DEFAULTS[name]
}

export async function writeNote<Name extends keyof Notes>(db: Db, name: Name, note: Notes[Name]): Promise<void> {
  await db.query('INSERT OR REPLACE INTO notes VALUES (?, ?)', [name, JSON.stringify(note)])
}
