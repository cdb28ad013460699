import type english from '@/src/locales/en.json'

export type Strings = typeof english
