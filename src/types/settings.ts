export const THEMES = ['system', 'light', 'dark', 'black'] as const
export const ACCENTS = ['teal', 'blue', 'violet', 'rose', 'red', 'orange', 'amber', 'green'] as const
export const SORTS = ['unreadFirst', 'readFirst', 'dateDesc', 'dateAsc', 'title'] as const
export const LIST_LAYOUTS = ['comfortable', 'compact'] as const
export const REFRESH_MINUTES = [15, 30, 60, 180] as const
export const KEEP_READ_DAYS = [7, 30, 90] as const
/** 0 is for ever. */
export const KEEP_UNREAD_DAYS = [0, 365, 90, 30] as const
export const CACHE_LIMITS_MB = [100, 250, 500, 1000, 2000, 5000, 10000, 20000] as const
export const READER_FONTS = ['sans', 'serif'] as const
export const READER_TEXT_SIZES = [14, 16, 18, 20, 22, 26, 30] as const
export const READER_LINE_HEIGHTS = [1.4, 1.6, 1.85] as const
/** 0 is everything. */
export const PACK_HOURS = [1, 3, 6, 0] as const
export const PACK_CONTENTS = ['articles', 'episodes', 'both'] as const

export type Accent = (typeof ACCENTS)[number]
export type Sort = (typeof SORTS)[number]
export type ReaderFont = (typeof READER_FONTS)[number]

export interface Settings {
  theme: (typeof THEMES)[number]
  accent: Accent | 'wallpaper'
  /** A language tag, or `system`. */
  language: string
  defaultSort: Sort
  hideRead: boolean
  listLayout: (typeof LIST_LAYOUTS)[number]
  markOnScroll: boolean
  opensLastList: boolean
  refreshMinutes: number
  wifiOnly: boolean
  /** The user's answer to whether a VPN or unidentified network may be used like Wi-Fi. */
  trustUnknownNetwork: boolean
  cacheLimitMb: number
  keepReadDays: number
  keepUnreadDays: number
  readerTextSize: number
  readerFont: ReaderFont
  readerLineHeight: number
  stayAwake: boolean
  speechSpeed: number
  packHours: number
  packContents: (typeof PACK_CONTENTS)[number]
  keepPacked: boolean
}
