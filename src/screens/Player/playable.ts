import type { Chapter, Item } from '@/src/types/records'

/** An item as the Player shows it. For one that is read aloud, the length and position are those of its text. */
export interface Playable extends Item {
  isSpoken: boolean
  chapters: Chapter[]
}
