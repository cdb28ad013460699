import type { Db } from '@/src/core/db/database'
import { forgetFiles, pathOf } from '@/src/core/db/files'
import { getItem } from '@/src/core/db/items'
import { type Answer, type Http, requestFor } from '@/src/core/http/client'
import type { Logins } from '@/src/core/settings/logins'
import type { Device, MediaPlayer, MediaSource } from '@/src/types/device'
import type { Item, Problem, ProblemCode, SiteLogin } from '@/src/types/records'
import { splitLogin } from '@/src/utils/address'
import { Failure, problemOf } from '@/src/utils/failure'

const LASTING_PROBLEMS: ProblemCode[] = ['badAddress', 'needsLogin', 'tooManyRedirects', 'downloadFirst']

export interface Source extends MediaSource {
  isLocal: boolean
}

export interface SourceParts extends Pick<Device, 'files' | 'network' | 'onScreen'> {
  db: Db
  http: Http
  logins: Logins
  downloads: { request(itemIds: string[]): Promise<void> }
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

/** What is known beforehand to keep an item from playing now. */
export async function obstacleTo(parts: SourceParts, item: Item, isSpoken: boolean): Promise<Problem | null> {
  if (isSpoken) return parts.onScreen.get() ? null : { code: 'needsScreen' }
  return parts.network.get() !== 'offline' || (await presentFile(parts, item.id, 'media')) ? null : { code: 'needsDownload' }
}

async function labelsOf({ files, network }: SourceParts, item: Item): Promise<Pick<Source, 'title' | 'artist' | 'artworkUri'>> {
  const remoteArtwork = network.get() === 'offline' ? null : item.imageUrl
  const artworkUri = item.imagePath ? await files.uri(item.imagePath).catch(() => remoteArtwork) : remoteArtwork
  return { title: item.title, artist: item.sourceName, artworkUri }
}

export async function fileSource(parts: SourceParts, itemId: string): Promise<Source | null> {
  const path = await presentFile(parts, itemId, 'media')
  const item = path && (await getItem(parts.db, itemId))
  return item ? { ...(await labelsOf(parts, item)), uri: await parts.files.uri(path), headers: {}, isLocal: true } : null
}

/** The address is read afresh each time, since a refresh may have mended it. */
export async function enclosureOf(
  { db, logins }: Pick<SourceParts, 'db' | 'logins'>,
  itemId: string
): Promise<{ item: Item; url: string; login: SiteLogin | null }> {
  const item = await getItem(db, itemId)
  if (!item?.enclosureUrl) throw new Failure('badAddress')
  return { item, url: item.enclosureUrl, login: splitLogin(item.enclosureUrl).login ?? (await logins.of(item.feedId)) }
}

/** Asks for an episode's first bytes with our own client, which follows redirects without leaking the login. */
async function probe(parts: SourceParts, itemId: string, signal: AbortSignal): Promise<Pick<Answer, 'url' | 'headers'>> {
  const { url, login } = await enclosureOf(parts, itemId)
  return parts.http.stream(url, { login, signal, headers: { Range: 'bytes=0-1' } }, async (answer) => answer)
}

/** A player that might carry a login to another host never gets one. Unless the episode is served without it, it is downloaded instead. */
export async function streamSource(parts: SourceParts, itemId: string, player: MediaPlayer, signal: AbortSignal): Promise<Source> {
  if (parts.network.get() === 'offline') throw new Failure('offline')
  const { item, url, login } = await enclosureOf(parts, itemId)
  const isSafe = (request: ReturnType<typeof requestFor>): boolean => !request.headers.Authorization || player.guardsLogin(request.url)
  const request = requestFor(isSafe(requestFor(url, login)) ? url : (await probe(parts, itemId, signal)).url, login)
  if (isSafe(request)) return { ...(await labelsOf(parts, item)), uri: request.url, headers: request.headers, isLocal: false }
  await parts.downloads.request([itemId])
  throw new Failure('downloadFirst')
}

/** Players do not say why a stream failed, so the host is asked. */
export function streamProblem(parts: SourceParts, itemId: string, signal: AbortSignal): Promise<Problem> {
  return probe(parts, itemId, signal).then(
    ({ headers }) => ({ code: headers.get('content-type')?.includes('html') ? 'wrongFileType' : 'unplayable' }),
    problemOf
  )
}

/** Whether the same request may well succeed a little later. */
export function isTemporary({ code, value = 0 }: Problem): boolean {
  if (code === 'status') return value >= 500 || value === 408
  return !LASTING_PROBLEMS.includes(code)
}
