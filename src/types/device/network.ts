import type { Observable } from './observable'

/** One request, without the system's cookies. A redirect comes back as it is, and the body streams. */
export type Fetch = (request: Request) => Promise<Response>

/** `unknown` is a VPN or a network that the system does not identify. */
export type Connection = 'wifi' | 'cellular' | 'unknown' | 'offline'

export interface Network extends Observable<Connection> {
  /** Asks again, since changes are missed while the app is suspended. */
  check(): Promise<void>
}
