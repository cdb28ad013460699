import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useEffectEvent } from 'react'

import { useServices } from '@/src/context/Services'
import { setOpenItem } from '@/src/core/db/openItems'
import { startOfShow } from '@/src/core/db/shows'
import type { Playback } from '@/src/core/playback/playback'
import type { NowPlaying, SleepChoice, SpokenSentence } from '@/src/types/playback'
import type { Item } from '@/src/types/records'
import { MINUTE } from '@/src/utils/time'

import { useFeed } from './feeds'
import { useObserved, useObservedPart, useSettings } from './observed'
import { useAttempt } from './useAttempt'
import { useNow } from './useNow'
import { useStored } from './useStored'

type Commands = {
  [Name in 'play' | 'readAloud' | 'pause' | 'next' | 'skip' | 'close']: (...args: Parameters<Playback[Name]>) => void
} & Pick<Playback, 'seek'>

/** What can be asked of the player. A command that fails says why in a snackbar. */
export function usePlayer(): Commands {
  const { playback, errors } = useServices()
  const attempt = useAttempt()
  return {
    play: (itemId, fromSec) => attempt(playback.play(itemId, fromSec)),
    readAloud: (itemId, fromParagraph) => attempt(playback.readAloud(itemId, fromParagraph)),
    pause: () => attempt(playback.pause()),
    next: () => attempt(playback.next()),
    seek: (item, positionSec) => playback.seek(item, positionSec).catch(errors.emit),
    skip: (item, seconds) => attempt(playback.skip(item, seconds)),
    close: () => attempt(playback.close())
  }
}

/** One fact about what is in the player. The component renders again only when that fact changes. */
export function useNowPlaying<Part>(pick: (now: NowPlaying | null) => Part): Part {
  return useObservedPart(useServices().playback, pick)
}

/** The same for one item, or undefined while it is not in the player. */
export function useItemPlaying<Part>(itemId: string, pick: (now: NowPlaying) => Part): Part | undefined {
  return useNowPlaying((now) => (now?.itemId === itemId ? pick(now) : undefined))
}

/** Something that follows from an item's position: the player's while it is loaded, else the saved one. */
export function usePosition<Part>(item: Pick<Item, 'id' | 'playPositionSec'>, pick: (positionSec: number) => Part): Part {
  return useNowPlaying((now) => pick(now?.itemId === item.id ? now.positionSec : item.playPositionSec))
}

/** The sentence of an article that the voice is saying, or was paused at. */
export function useSpokenSentence(itemId: string): SpokenSentence | null {
  return useItemPlaying(itemId, ({ sentence }) => sentence) ?? null
}

/** Calls back when this item gives way to another in the player. */
export function useSuccessor(itemId: string, onSuccessor: (nextId: string) => void): void {
  const { playback } = useServices()
  const notify = useEffectEvent(onSuccessor)
  useEffect(() => {
    let lastId = playback.get()?.itemId
    return playback.subscribe((now) => {
      if (lastId === itemId && now && now.itemId !== itemId) notify(now.itemId)
      lastId = now?.itemId
    })
  }, [itemId, playback])
}

/** Spares the item that the Player shows from eviction and pruning. */
export function useHeldWhileShown(itemId: string): void {
  const { db, errors } = useServices()
  useFocusEffect(
    useCallback(() => {
      setOpenItem(db, 'episode', itemId).catch(errors.emit)
      return () => void setOpenItem(db, 'episode', null).catch(errors.emit)
    }, [db, errors, itemId])
  )
}

/** The episode that a show's Play button plays. Null for a feed without episodes. */
export function useStartOfShow(feedId: string): Item | null | undefined {
  return useStored(['startOfShow', feedId], ['items', 'positions', 'arrivals', 'removals', 'feeds'], (db) => startOfShow(db, feedId))
}

/** A show's speed, or with null that of the voice and of episodes without a show. */
export function useSpeed(feedId: string | null): [number, (speed: number) => void] {
  const { playback } = useServices()
  const attempt = useAttempt()
  const [{ speechSpeed }] = useSettings()
  const show = useFeed(feedId)
  return [feedId ? (show?.speed ?? 1) : speechSpeed, (speed) => attempt(playback.setSpeed(feedId, speed))]
}

export function useSleepTimer(): { choice: SleepChoice; minutesLeft: number; set(choice: SleepChoice): void } {
  const { playback, clock } = useServices()
  const timer = useObserved(playback.sleepTimer)
  // The player's events keep the count fresh, and while it is paused the clock does.
  useNow()
  const minutesLeft = useNowPlaying(() => (timer ? Math.max(Math.ceil((timer.endsAt - clock.now()) / MINUTE), 0) : 0))
  return { choice: timer?.choice ?? null, minutesLeft, set: playback.sleepTimer.set }
}
