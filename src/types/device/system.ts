import type { Unsubscribe } from './observable'

export interface Clock {
  now(): number
  /** Android holds timers back while the app is off screen, so the callback may come late. */
  after(ms: number, callback: () => void): Unsubscribe
  /** Gives the screen a turn, unless it has only just had one. Off screen it resolves at once, calls already waiting included. */
  yieldToScreen(): Promise<void>
}

/** Has taken the bytes by the time it returns, so the caller can use their place again. */
export type Sha256 = (bytes: Uint8Array) => Promise<ArrayBuffer>

/** `unasked` is also a refusal after which the system would still show its question. */
export type PermissionState = 'granted' | 'unasked' | 'denied'

export interface Notifier {
  /** Shows "N new items", replacing the last such notification. While the app is on screen it makes no sound and covers nothing. */
  notifyNewItems(count: number): Promise<void>
  /** False once the user has tapped or dismissed it. */
  isShowing(): Promise<boolean>
  withdraw(): Promise<void>
  permissionState(): Promise<PermissionState>
  /** Shows the system's question; where it may no longer be asked, opens the app's system settings. */
  requestPermission(): Promise<PermissionState>
  /** Calls back when the notification is tapped, also for the tap that started the app. */
  onOpen(listener: () => void): Unsubscribe
}

export interface BackgroundScheduler {
  runEvery(minutes: number): Promise<void>
}
