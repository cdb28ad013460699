import { createHash } from 'node:crypto'

/** The same seed gives the same choices. */
export function createChance(seed) {
  let count = 0
  const below = (limit) => createHash('sha256').update(`${seed} ${count++}`).digest().readUInt32BE() % limit
  const pick = (list) => list[below(list.length)]
  return {
    below,
    pick,
    percent: (share) => below(100) < share,
    /** One of an object's keys, each as likely as its value. */
    weighted: (weights) => pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)))
  }
}
