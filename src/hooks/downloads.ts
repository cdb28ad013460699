import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/src/context/Services'
import type { Db } from '@/src/core/db/database'
import { countInGroup, downloadSummaries, itemsInGroup, tallyReady } from '@/src/core/db/downloadLists'
import { storageUsed } from '@/src/core/db/files'
import { readNote } from '@/src/core/db/notes'
import { libraryBytes } from '@/src/core/db/space'
import type { Downloads } from '@/src/core/offline/downloads'
import * as kinds from '@/src/types/downloads'

import { useObserved, useObservedPart, useSettings } from './observed'
import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

export interface DownloadSection {
  group: kinds.DownloadGroup
  count: number
  /** The first of them. */
  downloads: kinds.DownloadSummary[]
}

type Commands = Pick<
  Downloads,
  'request' | 'retry' | 'reasonToWait' | 'cancel' | 'remove' | 'allowNetwork' | 'allowOverLimit' | 'setPaused'
>

export function useDownloadCommands(): Commands & { itemsIn(group: kinds.DownloadGroup): Promise<string[]> } {
  const { db, downloads } = useServices()
  return { ...downloads, itemsIn: (group) => itemsInGroup(db, group, group === 'queued' ? [] : downloads.activeIds()) }
}

export function useDownloadProgress(itemId: string): (kinds.TransferProgress & { share: number | undefined }) | undefined {
  const progress = useObservedPart(useServices().downloads.progress, (all) => all.get(itemId))
  return progress && { ...progress, share: progress.bytesTotal ? progress.bytesDone / progress.bytesTotal : undefined }
}

export function useWaitReason(): kinds.WaitReason | null {
  return useObserved(useServices().downloads.waitingFor)
}

export function useDownloadsPaused(): boolean {
  return useStored(['downloadsPaused'], ['downloads'], (db) => readNote(db, 'downloadsPaused')) ?? false
}

/** Null when the item has no download. */
export function useDownloadSummary(itemId: string): kinds.DownloadSummary | null {
  const found = useStored(['download', itemId], ['downloads'], (db) => downloadSummaries(db, [itemId]))
  return found?.find(({ id }) => id === itemId) ?? null
}

/** The groups that are not empty. They follow the queue only while `isLive`. */
export function useDownloadSections(limits: Record<kinds.DownloadGroup, number>, isLive: boolean): DownloadSection[] | undefined {
  const { downloads } = useServices()

  async function read(db: Db): Promise<DownloadSection[]> {
    const activeIds = downloads.activeIds()
    const sections: DownloadSection[] = []
    for (const group of kinds.DOWNLOAD_GROUPS) {
      const count = await countInGroup(db, group, activeIds)
      if (count > 0)
        sections.push({ group, count, downloads: await downloadSummaries(db, await itemsInGroup(db, group, activeIds, limits[group])) })
    }
    return sections
  }

  // In one go, or a download that changed group meanwhile would show twice.
  return useStored(['downloads', limits, isLive], isLive ? ['downloads', 'transfers'] : [], (db) => db.transaction(read))
}

export function useStorageUsed(): kinds.Storage | undefined {
  return useStored(['storage'], ['downloads'], storageUsed)
}

/** The size of the stored items and their search index, downloads apart. */
export function useLibraryBytes(): number | undefined {
  return useStored(['libraryBytes'], ['arrivals', 'removals'], libraryBytes)
}

export function useReadyTally(): kinds.ReadyTally | undefined {
  return useStored(['ready'], ['items', 'positions', 'removals'], tallyReady)
}

/** Calls back when downloads that the user asked for turn out not to fit in the cache. */
export function useOnNoRoom(listener: (itemIds: string[]) => void): void {
  const { downloads } = useServices()
  const onNoRoom = useEffectEvent(listener)
  useEffect(() => downloads.onNoRoom((itemIds) => onNoRoom(itemIds)), [downloads])
}

/** A new choice is applied at once, so that the space that it frees shows. */
export function useKeepUnreadDays(): [number, (days: number) => void] {
  const { settings, cleanUp } = useServices()
  const attempt = useAttempt()
  return [useSettings()[0].keepUnreadDays, (keepUnreadDays) => attempt(settings.update({ keepUnreadDays }).then(cleanUp.prune))]
}
