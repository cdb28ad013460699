import { type ItemState, STATE_COLUMNS, UNTOUCHED } from './states'

const MARKS = ['read', 'played', 'starred'] as const

type Place = Pick<ItemState, 'playPositionSec' | 'readProgress' | 'readPlace' | 'leftOffAt'>

const isBegun = ({ playPositionSec, readProgress, readPlace }: Place): boolean => playPositionSec + readProgress + readPlace > 0

/** One side's place, without its position if the episode has been finished on the other side since. */
function placeOf({ played, playPositionSec, readProgress, readPlace, leftOffAt }: ItemState, merged: ItemState): Place {
  const isFinishedSince = merged.played && !played && (merged.playedAt === 0 || merged.playedAt >= leftOffAt)
  return { playPositionSec: isFinishedSince ? 0 : playPositionSec, readProgress, readPlace, leftOffAt }
}

/** Two accounts of one item as one. For each mark, and for the place, the later change counts. Where times cannot tell, nothing is taken off. */
export function mergeStates(ownFields: Partial<ItemState>, otherFields: Partial<ItemState>): ItemState {
  const own = { ...UNTOUCHED, ...ownFields }
  const other = { ...UNTOUCHED, ...otherFields }
  const merged = { ...own, openedAt: Math.max(own.openedAt, other.openedAt), fileDurationSec: own.fileDurationSec ?? other.fileDurationSec }
  for (const mark of MARKS) {
    const time = `${mark}At` as const
    merged[mark] = own[time] === other[time] ? own[mark] || other[mark] : (own[time] > other[time] ? own : other)[mark]
    merged[time] = Math.max(own[time], other[time])
  }
  const [here, there] = [placeOf(own, merged), placeOf(other, merged)]
  const fillsGap = here.leftOffAt === 0 && !isBegun(here) && isBegun(there)
  return Object.assign(merged, there.leftOffAt > here.leftOffAt || fillsGap ? there : here)
}

/** The same for two items that become one. A star may have been taken off only because the story stood twice in Starred. */
export function joinStates(own: Partial<ItemState>, other: Partial<ItemState>): ItemState {
  return { ...mergeStates(own, other), starred: !!(own.starred || other.starred) }
}

export function isSameState(one: ItemState, other: ItemState): boolean {
  return STATE_COLUMNS.every((column) => one[column] === other[column])
}

/** Only what the user has touched. A mark that was taken off stays, beside its time. */
export function touchedFields(state: ItemState): Partial<ItemState> {
  const fields: Record<string, unknown> = {}
  for (const mark of MARKS) if (state[`${mark}At`] !== 0) fields[mark] = state[mark]
  for (const column of STATE_COLUMNS) if (state[column] !== UNTOUCHED[column]) fields[column] = state[column]
  return fields
}
