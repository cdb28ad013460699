import { createEmitter } from '@/src/utils/observable'

import { settle } from './clock'

const EMPTY = { loaded: false, playing: false, buffering: false, positionSec: 0, durationSec: 0 }

/** Like a real player, it reports position 0 while loading and tells of changes only afterwards. */
export function createFakePlayer(clock) {
  const { emit, subscribe } = createEmitter()

  const player = {
    subscribe,
    source: null,
    status: EMPTY,
    rate: 1,
    fileDurationSec: 600,
    loadsAtOnce: true,
    /** Addresses whose loading fails. */
    refused: new Set(),
    loads: [],
    isOnLockScreen: false,

    report(change, moment = {}) {
      const { source } = player
      const status = (player.status = { ...player.status, ...change })
      queueMicrotask(() => source === player.source && emit({ ...status, justFinished: false, failed: false, ...moment }))
    },
    async load(source) {
      player.source = source
      player.loads.push(source)
      player.isOnLockScreen = true
      player.report(EMPTY, { failed: player.refused.has(source.uri) })
      if (player.loadsAtOnce && !player.refused.has(source.uri)) player.finishLoading()
    },
    dismiss: () => void (player.isOnLockScreen = false),
    play: () => player.report({ playing: true }),
    pause: () => player.report({ playing: false }),
    seek: async (positionSec) => player.report({ positionSec }),
    setRate: (rate) => void (player.rate = rate),

    finishLoading: () => player.report({ loaded: true, durationSec: player.fileDurationSec }),
    /** Time passes with player events only, and no timers. */
    async playFor(seconds) {
      for (let passed = 0; passed < seconds && player.status.playing; passed += 0.5) {
        clock.jump(500)
        player.report({ positionSec: player.status.positionSec + 0.5 * player.rate })
        await settle()
      }
    },
    async finish(positionSec = player.fileDurationSec) {
      player.report({ positionSec })
      // Wherever the sound ran out, a player then claims to be at the end.
      player.report({ playing: false, positionSec: player.status.durationSec || positionSec }, { justFinished: true })
      await settle()
    },
    /** A button of a headset or the lock screen, pressed while nothing can be played. */
    async press(command) {
      player.report({}, { command })
      await settle()
    },
    async fail() {
      player.report(EMPTY, { failed: true })
      await settle()
    }
  }
  return player
}
