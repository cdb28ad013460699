const never = () => new Promise(() => {})

/** Lets something happen just before, or just after, a chosen one of the app's calls to the device. */
export function createTripwire() {
  let armed = null

  /** True when the process has died here. */
  function pass(kind) {
    tripwire.passes++
    if (armed?.kind !== kind || armed.left-- > 0) return false
    const { strike } = armed
    armed = null
    return strike() === 'killed'
  }

  const tripwire = {
    passes: 0,
    arm: (kind, left, strike) => void (armed = { kind, left, strike }),
    disarm: () => void (armed = null),

    watch(kind, part, names) {
      for (const name of names) {
        const call = part[name]
        part[name] = async (...args) => {
          if (pass(kind)) return never()
          const result = await call(...args)
          return pass(kind) ? never() : result
        }
      }
    }
  }
  return tripwire
}
