import type { Drafts } from '@/src/locales/drafts'
import type english from '@/src/locales/en.json'

export type Strings = typeof english & Drafts
