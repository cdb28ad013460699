/** Makes work that runs one at a time. Calls during a run cause one more run, and all resolve once none is left. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null
  let isWanted = false

  async function runWhileWanted(): Promise<void> {
    try {
      while (isWanted) {
        isWanted = false
        await work()
      }
    } finally {
      running = null
    }
  }

  return () => {
    isWanted = true
    return (running ??= Promise.resolve().then(runWhileWanted))
  }
}
