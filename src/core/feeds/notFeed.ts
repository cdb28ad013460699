import { isBotCheck } from '@/src/core/http/botCheck'
import type { Http, Reply } from '@/src/core/http/client'
import { Failure, problemOf } from '@/src/utils/failure'

/** Throws the error again, unless what came in place of the feed was a bot check or a network's login page. */
export async function explainNotFeed(http: Http, askedUrl: string, reply: Reply, error: unknown): Promise<never> {
  if (problemOf(error).code !== 'notFeed') throw error
  if (isBotCheck(reply)) throw new Failure('blocksApps')
  return http.blame(askedUrl, error)
}
