import { type ReactNode, useState } from 'react'

import { createStore } from '@/src/utils/observable'
import { SECOND } from '@/src/utils/time'

// The app has one snackbar and one sheet or dialog at a time. They outlive the screen that asks for them, so they are kept here.

export interface Notice {
  text: string
  action?: { label: string; onPress(): void }
}

const TIME_TO_READ = 4 * SECOND
const TIME_TO_ACT = 10 * SECOND

let shownCount = 0

export const currentNotice = createStore<(Notice & { key: number }) | null>(null)
export const currentOverlay = createStore<{ key: number; content: ReactNode } | null>(null)

export function showNotice(text: string, action?: Notice['action']): void {
  const key = ++shownCount
  currentNotice.set({ key, text, action })
  setTimeout(() => dismissNotice(key), action ? TIME_TO_ACT : TIME_TO_READ)
}

/** Leaves alone any notice that has come since. */
export function dismissNotice(key: number): void {
  if (currentNotice.get()?.key === key) currentNotice.set(null)
}

/** Shows a sheet or dialog, in place of any other. */
export function showOverlay(content: ReactNode): void {
  currentOverlay.set({ key: ++shownCount, content })
}

export function closeOverlay(): void {
  currentOverlay.set(null)
}

/** For closing once work or an animation ends, by when another sheet or dialog may have taken the place of the caller's. */
export function useCloseOwnOverlay(): () => void {
  const [own] = useState(currentOverlay.get)
  return () => void (currentOverlay.get() === own && closeOverlay())
}
