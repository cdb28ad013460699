import type { Db } from '@/src/core/db/database'
import { itemsDated } from '@/src/core/db/items'
import type { ListedEpisode } from '@/src/types/imports'
import { groupBy } from '@/src/utils/groupBy'

/**
 * Overcast exports no guids, and an episode's title or audio address may have changed since it last saw them.
 * So in a show that is stored already, an episode is the one of its date that agrees in either.
 */
export async function withKnownGuids(db: Db, feedId: string, episodes: ListedEpisode[]): Promise<ListedEpisode[]> {
  const dates = episodes.flatMap(({ guid, publishedAt }) => (guid ? [] : (publishedAt ?? [])))
  const byDate = groupBy(await itemsDated(db, feedId, dates), ({ publishedAt }): number | null => publishedAt)
  return episodes.map((episode) => {
    const alike = byDate
      .get(episode.publishedAt)
      ?.filter(({ title, enclosureUrl }) => title === episode.title || enclosureUrl === episode.enclosureUrl)
    return !episode.guid && alike?.length === 1 ? { ...episode, guid: alike[0].guid } : episode
  })
}
