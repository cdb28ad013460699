import type { Article } from '@/src/core/articles/sanitize'
import type { Db } from '@/src/core/db/database'
import { getFeed } from '@/src/core/db/feeds'
import { fileDurationOf, setItemState } from '@/src/core/db/states'
import { removeFromUpNext } from '@/src/core/db/upNext'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Item } from '@/src/types/records'

import { placeAt, positionOf, type Script, scriptOf } from './script'

/** An item with all that is needed to play it from its place. */
export interface Track {
  item: Item
  /** Set for an article. */
  script: Script | null
  positionSec: number
  /** When the place last moved. */
  leftOffAt: number
  /** 0 when unknown. */
  durationSec: number
  /** The length that the episode's file stated when it was last loaded, or 0. */
  measuredSec: number
  rate: number
  skipStartSec: number
  skipEndSec: number
}

export interface TrackParts {
  db: Db
  reader: { contentOf(itemId: string): Promise<{ feedText: Article; fullText: Article | null; language: string | null } | null> }
  settings: SettingsService
}

/** What is spoken is the fullest text on the device. A post that comes with audio can be read aloud too. */
export async function trackOf({ db, reader, settings }: TrackParts, item: Item, isSpoken = item.kind === 'article'): Promise<Track> {
  const { speed = 1, skipStartSec = 0, skipEndSec = 0 } = (await getFeed(db, item.feedId)) ?? {}
  const track = {
    item,
    leftOffAt: item.leftOffAt,
    skipStartSec,
    skipEndSec,
    rate: isSpoken || !item.feedId ? settings.get().speechSpeed : speed
  }
  if (!isSpoken) {
    const measuredSec = await fileDurationOf(db, item.id)
    return { ...track, script: null, measuredSec, positionSec: item.playPositionSec, durationSec: item.durationSec ?? 0 }
  }
  const content = await reader.contentOf(item.id)
  const script = scriptOf(item.title, (content?.fullText ?? content?.feedText)?.html ?? '', content?.language ?? null)
  return { ...track, script, measuredSec: 0, positionSec: positionOf(script, item), durationSec: script.durationSec }
}

/** An article has one place, whether it is read or heard. */
export function savePlace(db: Db, { item, script }: Track, positionSec: number, leftOffAt: number): Promise<void> {
  const place = script ? placeAt(script, positionSec) : { playPositionSec: Math.floor(positionSec) }
  return setItemState(db, [item.id], { ...place, leftOffAt })
}

export function saveFileDuration(db: Db, itemId: string, fileDurationSec: number): Promise<void> {
  return setItemState(db, [itemId], { fileDurationSec })
}

/** Records that a track was heard to its end. An episode whose notes were read aloud has not been played. */
export function recordFinished(db: Db, { item, script }: Track, now: number): Promise<void> {
  const finished = script ? { readProgress: 0, readPlace: 0 } : { played: true, playedAt: now, playPositionSec: 0 }
  return db.transaction(async (tx) => {
    await setItemState(tx, [item.id], { ...finished, read: true, readAt: now, leftOffAt: now })
    if (!script || item.kind === 'article') await removeFromUpNext(tx, item.id)
  })
}
