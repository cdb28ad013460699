/** Lets every promise that needs no timer run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve))

export function createFakeClock(start = Date.UTC(2027, 0, 15, 12)) {
  let time = start
  let error = 0
  const timers = new Set()
  return {
    now: () => time + error,
    yieldToScreen: async () => {},
    after(ms, callback) {
      const timer = { at: time + ms, callback }
      timers.add(timer)
      return () => void timers.delete(timer)
    },

    /** Moves time on, firing each timer at its moment. */
    async advance(ms) {
      const end = time + ms
      for (;;) {
        await settle()
        const [next] = [...timers].filter(({ at }) => at <= end).sort((one, other) => one.at - other.at)
        if (!next) break
        timers.delete(next)
        time = Math.max(time, next.at)
        next.callback()
      }
      time = end
    },

    /** Moves time on with no timer firing, as on Android while the app is off screen. */
    jump: (ms) => void (time += ms),
    /** Sets the phone's clock wrong by this much. Servers go on giving the true time. */
    setError: (ms) => void (error = ms),
    trueTime: () => time,
    dropTimers: () => timers.clear()
  }
}
