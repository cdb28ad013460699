import { VERSION_1 } from './version1'
import { ENTRIES } from './version2/entries'
import { FEEDS } from './version2/feeds'
import { HIGHLIGHTS } from './version2/highlights'
import { ITEMS } from './version2/items'
import { LISTS } from './version2/lists'
import { OFFLINE } from './version2/offline'
import { UNSEEN } from './version2/unseen'
import { UP_NEXT } from './version2/upNext'

/** Each entry takes the database to the next version. Add to the end, and never change one that has been released. */
export const MIGRATIONS: readonly string[] = [VERSION_1, [FEEDS, ITEMS, OFFLINE, ENTRIES, LISTS, HIGHLIGHTS, UNSEEN, UP_NEXT].join('')]
