import type { Db } from '@/src/core/db/database'
import { getFeed } from '@/src/core/db/feeds'
import { formerAddresses } from '@/src/core/db/formerAddresses'
import type { Sharing } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { webAddress } from '@/src/utils/address'

import { publicLink } from './publicLink'

const BLUESKY_LENGTH = 300

export interface Shared {
  title: string
  link: string | null
}

export type SocialNetwork = 'bluesky' | 'telegram'

export interface Sharer extends Pick<Sharing, 'takeIncoming'> {
  /** What may be told of an item: never its feed's or its enclosure's address, which can hold a private token. */
  describe(item: Item): Promise<Shared>
  /** These are false when the app for the job is not installed. */
  post(network: SocialNetwork, shared: Shared): Promise<boolean>
  mail(shared: Shared): Promise<boolean>
  /** Opens a web or mail link from outside text, and refuses any other kind. */
  openLink(url: string): Promise<boolean>
  showSheet(shared: Shared): Promise<void>
  copy(shared: Shared): Promise<void>
}

function asText({ title, link }: Shared): string {
  return [title, link].filter(Boolean).join('\n')
}

function shortened({ title, link }: Shared, length: number): Shared {
  const room = length - (link ? link.length + 1 : 0)
  const characters = [...title]
  if (characters.length <= room) return { title, link }
  return { link, title: room > 1 ? `${characters.slice(0, room - 1).join('')}…` : '' }
}

function composeLink(network: SocialNetwork, shared: Shared): string {
  if (network === 'bluesky') return `bluesky://intent/compose?text=${encodeURIComponent(asText(shortened(shared, BLUESKY_LENGTH)))}`
  const title = encodeURIComponent(shared.title)
  return shared.link ? `tg://msg_url?url=${encodeURIComponent(shared.link)}&text=${title}` : `tg://msg_url?url=${title}`
}

export function createSharer(db: Db, sharing: Sharing): Sharer {
  return {
    async describe({ feedId, title, link, enclosureUrl }) {
      const feed = await getFeed(db, feedId)
      const own = { feeds: feed ? [feed.url, ...(await formerAddresses(db, feed.id))] : [], media: enclosureUrl }
      return { title, link: [link, feed?.siteUrl].map((url) => url && publicLink(url, own)).find(Boolean) ?? null }
    },
    takeIncoming: sharing.takeIncoming,
    post: (network, shared) => sharing.open(composeLink(network, shared)),
    mail: (shared) => sharing.composeMail({ subject: shared.title, body: asText(shared) }),
    async openLink(url) {
      const allowed = /^mailto:/i.test(url) ? url : webAddress(url)
      return allowed !== null && sharing.open(allowed)
    },
    showSheet: (shared) => sharing.showShareSheet(asText(shared)),
    copy: ({ title, link }) => sharing.copy(link ?? title)
  }
}
