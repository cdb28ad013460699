import { groupBy } from '@/src/utils/groupBy'
import { LIMITS } from '@/src/utils/limits'

const SEPARATOR = ' / '

/** Cut to what a folder's name can hold, with room left for `ending`. */
export function folderName(name: string, ending = ''): string {
  const room = Math.max(0, LIMITS.folderNameLength - [...ending].length)
  return [...name].slice(0, room).join('').trim() + ending
}

/**
 * A different name for each path of nested folders, since the app's folders do not nest. It is the innermost folder's own,
 * or where two share that, as Tech/News and Sport/News do, the parent's name goes before it.
 */
export function distinctNames(paths: string[][]): string[] {
  const own = (path: string[]): string => folderName(path[path.length - 1])
  const namesakes = groupBy(paths, (path) => own(path).toLowerCase())
  const uses = new Map<string, number>()

  function unused(name: string): string {
    const count = (uses.get(name.toLowerCase()) ?? 0) + 1
    uses.set(name.toLowerCase(), count)
    return count === 1 ? name : unused(folderName(name, ` ${count}`))
  }

  return paths.map((path) => {
    const isShared = namesakes.get(own(path).toLowerCase())?.length !== 1
    return unused(isShared ? folderName(path.slice(-2).join(SEPARATOR)) : own(path))
  })
}
