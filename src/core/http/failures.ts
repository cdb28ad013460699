import type { ProblemCode } from '@/src/types/records'
import { Failure, problemOf } from '@/src/utils/failure'

import { hasChallengeHeader } from './botCheck'

export const TOO_MANY_REQUESTS = 429
export const UNAVAILABLE = 503

function codeOf({ status, headers }: Response): ProblemCode {
  if (hasChallengeHeader(headers)) return 'blocksApps'
  if (status === 401) return 'needsLogin'
  return status === TOO_MANY_REQUESTS || status === UNAVAILABLE ? 'busy' : 'status'
}

/** The server answered, but not with the document. */
export class Refusal extends Failure {
  readonly url: string

  constructor(url: string, response: Response) {
    super(codeOf(response), response.status)
    this.url = url
  }
}

/** A request was not sent, because its host has asked us to wait. */
export class AskedToWait extends Failure {
  readonly url: string
  readonly until: number

  constructor(url: string, until: number) {
    super('askedToWait', until)
    this.url = url
    this.until = until
  }
}

/** When to ask again after a failure that costs no attempt: 0 for as soon as the network allows. Null when the site is to blame. */
export function retryWithoutBlame(error: unknown): number | null {
  if (error instanceof AskedToWait) return error.until
  return ['offline', 'interrupted'].includes(problemOf(error).code) ? 0 : null
}
