import { useWindowDimensions } from 'react-native'

/** How many lines hold as many words, at the user's text size, as this many do at the normal size. */
export function useLines(normally: number): number {
  return Math.round(normally * Math.max(useWindowDimensions().fontScale, 1))
}
