const SORTED_AT_ONCE = 500
const MERGED_AT_ONCE = 4000

/** A merge sort that pauses between steps, for lists whose comparisons would otherwise freeze the screen. */
export async function sortInSteps<Value>(
  values: Value[],
  compare: (one: Value, other: Value) => number,
  pause: () => Promise<void>
): Promise<Value[]> {
  if (values.length <= SORTED_AT_ONCE) return [...values].sort(compare)
  const left = await sortInSteps(values.slice(0, values.length >> 1), compare, pause)
  const right = await sortInSteps(values.slice(values.length >> 1), compare, pause)
  const merged: Value[] = []
  let [inLeft, inRight] = [0, 0]
  while (inLeft < left.length && inRight < right.length) {
    if (merged.length % MERGED_AT_ONCE === 0) await pause()
    merged.push(compare(left[inLeft], right[inRight]) <= 0 ? left[inLeft++] : right[inRight++])
  }
  return merged.concat(left.slice(inLeft), right.slice(inRight))
}
