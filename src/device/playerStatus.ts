import type { PlayerStatus } from '@/src/types/device'

export const LOADING: PlayerStatus = {
  loaded: false,
  playing: false,
  buffering: true,
  positionSec: 0,
  durationSec: 0,
  justFinished: false,
  failed: false
}
