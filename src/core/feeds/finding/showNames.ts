import { percentDecode } from '@/src/utils/address'

const SHOW_PAGE = /^https?:\/\/(?:(?:podcasts|itunes)\.apple\.com\/(?:\w\w\/)?podcast|open\.spotify\.com\/(?:[\w-]+\/)?(?:show|episode))\//
const APPLE_SHOW = /\/podcast\/([^/?]+)\/id\d+(?!.*[?&]i=)/
const SEPARATOR = /\s[-–|]\s/

/** Apple Podcasts and Spotify show a podcast without giving its feed. */
export const isShowPage = (address: string): boolean => SHOW_PAGE.test(address)

/** Apple spells a show's name in its address. An episode's address spells the episode's. */
export function showNameInAddress(address: string): string | null {
  const words = APPLE_SHOW.exec(address)?.[1]
  return words ? percentDecode(words).replaceAll('-', ' ') : null
}

/** From titles such as "Episode - Show | Podcast on Spotify" and "Show - Podcast - Apple Podcasts". */
export function showNameInTitle(title: string): string | null {
  return title.split(SEPARATOR).findLast((part) => !/Spotify|Apple\sPodcasts|^Podcast$/i.test(part)) || null
}
