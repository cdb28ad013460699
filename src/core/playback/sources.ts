import type { Db } from '@/src/core/db/database'
import { forgetFiles, pathOf } from '@/src/core/db/files'
import { requestFor } from '@/src/core/http/client'
import type { Logins } from '@/src/core/settings/logins'
import type { Device, MediaSource } from '@/src/types/device'
import type { Item } from '@/src/types/records'

export interface Source extends MediaSource {
  isLocal: boolean
}

export interface SourceParts extends Pick<Device, 'files' | 'network'> {
  db: Db
  logins: Logins
}

/** The path of an item's downloaded text or episode, if the file is really there. One that has vanished is recorded as not downloaded. */
export async function presentFile(
  { db, files }: Pick<SourceParts, 'db' | 'files'>,
  itemId: string,
  role: 'text' | 'media'
): Promise<string | null> {
  const path = await pathOf(db, itemId, role)
  if (!path || (await files.size(path)) !== null) return path
  await forgetFiles(db, [path])
  return null
}

/** The downloaded file, else the stream. Null when the episode is neither downloaded nor within reach. */
export async function sourceOf(parts: SourceParts, item: Item): Promise<Source | null> {
  const { files, network, logins } = parts
  const isOnline = network.get() !== 'offline'
  const remoteArtwork = isOnline ? item.imageUrl : null
  const artworkUri = item.imagePath ? await files.uri(item.imagePath).catch(() => remoteArtwork) : remoteArtwork
  const labels = { title: item.title, artist: item.sourceName, artworkUri }

  const path = await presentFile(parts, item.id, 'media')
  if (path) return { ...labels, uri: await files.uri(path), headers: {}, isLocal: true }
  if (!isOnline || !item.enclosureUrl) return null
  const { url, headers } = requestFor(item.enclosureUrl, await logins.of(item.feedId))
  return { ...labels, uri: url, headers, isLocal: false }
}
