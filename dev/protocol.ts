// What the page, the server and the tests agree on.

/** Where the page keeps the panel's switches in local storage. */
export const SWITCHES_KEY = 'dev.switches'

export const RELAY_PATH = '/relay'

/** Other sites cannot send a custom header without a preflight, which the server never approves. */
export const DEV_PAGE_HEADER = 'X-Haversack-Dev'

/** Holds the `RelayAnswer` as percent-encoded JSON. */
export const ANSWER_HEADER = 'X-Relay-Answer'

export interface RelayRequest {
  url: string
  method?: string
  headers: Record<string, string>
}

export type RelayAnswer = { status: number; headers: Record<string, string> } | { error: string }
