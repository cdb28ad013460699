import { recordingAt, titleFromAddress } from '@/src/core/offline/linkDetails'
import { examinePage, type PageContents } from '@/src/core/parsing/discover'
import type { FeedLink } from '@/src/types/adding'
import type { CatalogSource, Clock } from '@/src/types/device'
import type { SiteLogin } from '@/src/types/records'
import { addressKey, originOf, siteName, splitLogin, typedAddress } from '@/src/utils/address'
import { Failure, problemOf } from '@/src/utils/failure'
import { groupBy } from '@/src/utils/groupBy'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { SECOND } from '@/src/utils/time'

import type { Directory } from '../catalog/directory'
import { NotAFeed, type Preview } from '../preview'
import type { Subscriptions } from '../subscriptions'
import { isShowPage, showNameInAddress, showNameInTitle } from './showNames'
import { siteFeedsOf } from './siteRules'

const USUAL_PATHS = ['feed', 'rss.xml', 'feed.xml', 'index.xml', 'atom.xml', 'rss']
const MOST_LINKS_TRIED = 6
const TIME_FOR_GUESSES = 10 * SECOND

export type Finding =
  | { kind: 'feed'; preview: Preview }
  /** `readable` is the title of an article or a recording, which can be saved for later. */
  | { kind: 'page'; feeds: FeedLink[]; readable: string | null }
  | { kind: 'show'; name: string | null; sources: CatalogSource[] }

export interface Finder {
  /** What can be added from an address. It fails as a preview would when there is nothing, and stores nothing. */
  find(address: string, login?: SiteLogin): Promise<Finding>
}

interface Parts {
  subscriptions: Pick<Subscriptions, 'preview'>
  directory: Pick<Directory, 'searchShows'>
  clock: Clock
}

export function createFinder({ subscriptions, directory, clock }: Parts): Finder {
  const feedAt = async (address: string, login?: SiteLogin): Promise<Finding> => ({
    kind: 'feed',
    preview: await subscriptions.preview(address, login)
  })

  async function pageBehind(error: unknown): Promise<(PageContents & { url: string }) | null> {
    if (!(error instanceof NotAFeed) || error.reply.bytes.length > LIMITS.pageMb * MEGABYTE) return null
    return { url: error.reply.url, ...(await examinePage(error.reply, clock.yieldToScreen)) }
  }

  async function confirm(url: string, login?: SiteLogin): Promise<FeedLink | null> {
    try {
      const preview = await subscriptions.preview(url, login)
      return { url: preview.url, title: preview.title }
    } catch (error) {
      return problemOf(error).code === 'alreadySubscribed' ? { url, title: siteName(url) } : null
    }
  }

  /** The feeds in the first round of guesses that has any. A site that is slow to answer is not waited for. */
  async function tryGuesses(rounds: string[][], login?: SiteLogin): Promise<FeedLink[]> {
    let cancelTimer = (): void => {}
    let isLate = false
    const late = new Promise<null>((resolve) => {
      cancelTimer = clock.after(TIME_FOR_GUESSES, () => {
        isLate = true
        resolve(null)
      })
    })
    let feeds: FeedLink[] = []
    for (const urls of rounds) {
      if (feeds.length > 0 || isLate) break
      feeds = (await Promise.all(urls.map((url) => Promise.race([confirm(url, login), late])))).flatMap((feed) => feed ?? [])
    }
    cancelTimer()
    return feeds
  }

  async function findShow(url: string): Promise<Finding> {
    let name = showNameInAddress(url)
    if (!name) {
      const error = await subscriptions.preview(url).catch((thrown: unknown) => thrown)
      if (problemOf(error).code === 'offline') throw error
      name = showNameInTitle((await pageBehind(error))?.title ?? '')
    }
    return { kind: 'show', name, sources: name ? await directory.searchShows(name) : [] }
  }

  async function findAround(url: string, error: unknown, login?: SiteLogin): Promise<Finding> {
    const page = await pageBehind(error)
    const site = siteFeedsOf(url)
    if (site.isProfile) {
      const own = page?.advertised.at(0)?.url ?? siteFeedsOf(page?.canonicalUrl ?? url).urls.find((feed) => !site.urls.includes(feed))
      if (own) return feedAt(own, login)
    }

    const advertised = page?.advertised ?? []
    // Some sites refuse their pages to apps and still give out their feeds.
    const guesses = [site.isProfile ? [] : site.urls, ...(page && advertised.length === 0 ? guessesFor(page) : [])]
    const found = [...(await tryGuesses(guesses, login)), ...advertised]
    const feeds = Array.from(groupBy(found, (feed) => addressKey(feed.url)).values(), ([first]) => first)
    const readable = page?.holdsArticle ? page.title || siteName(url) : null
    if (feeds.length === 0 && readable === null) throw error
    return { kind: 'page', feeds, readable }
  }

  return {
    async find(typed, givenLogin) {
      const address = typedAddress(typed)
      if (!address) throw new Failure('badAddress')
      const { url, login: written } = splitLogin(address)
      const login = givenLogin ?? written ?? undefined
      if (isShowPage(url)) return findShow(url)
      if (recordingAt(url)) return { kind: 'page', feeds: [], readable: titleFromAddress(url) }

      const site = siteFeedsOf(url)
      let failure: unknown
      for (const candidate of [...(site.isProfile ? site.urls : []), typed]) {
        try {
          return await feedAt(candidate, login)
        } catch (error) {
          if (['alreadySubscribed', 'offline'].includes(problemOf(error).code)) throw error
          failure = error
        }
      }
      return findAround(url, failure, login)
    }
  }
}

/** First the page's own links, and then one usual path at a time. A blog can live in a folder of its site. */
function guessesFor({ url, likelyFeeds }: PageContents & { url: string }): string[][] {
  const folder = /^\/[^/.]+(?=\/|$)/.exec(new URL(url).pathname)?.[0]
  const homes = [...(folder ? [folder] : []), ''].map((path) => originOf(url) + path)
  return [likelyFeeds.slice(0, MOST_LINKS_TRIED), ...USUAL_PATHS.map((path) => homes.map((home) => `${home}/${path}`))]
}
