import type { Db } from '@/src/core/db/database'
import { forgetFiles, pathOf } from '@/src/core/db/files'
import { getItem } from '@/src/core/db/items'
import { type Http, requestFor } from '@/src/core/http/client'
import type { Logins } from '@/src/core/settings/logins'
import type { Device, MediaSource } from '@/src/types/device'
import type { WaitReason } from '@/src/types/downloads'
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
  downloads: { request(itemIds: string[]): Promise<void>; reasonToWait(): Promise<WaitReason | null> }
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

/** Asks for an episode's first bytes with our own client, which follows redirects without leaking the login. Gives where they led. */
async function probe({ http }: SourceParts, url: string, login: SiteLogin | null, signal: AbortSignal): Promise<string> {
  const answer = await http.stream(url, { login, signal, headers: { Range: 'bytes=0-1' } }, async (first) => first)
  if (answer.headers.get('content-type')?.includes('html')) throw new Failure('wrongFileType')
  return answer.url
}

/** An address that serves an episode without its login, if it has or leads to one. */
async function openAddress(parts: SourceParts, url: string, login: SiteLogin | null, signal: AbortSignal): Promise<string | null> {
  const getsLogin = (address: string): boolean => !!requestFor(address, login).headers.Authorization
  const target = getsLogin(url) ? await probe(parts, url, login, signal) : url
  return getsLogin(target) ? probe(parts, target, null, signal).catch(() => null) : target
}

/** A player follows redirects by itself and might take a login along, so it never gets one. Such an episode is downloaded instead. */
export async function streamSource(parts: SourceParts, itemId: string, signal: AbortSignal): Promise<Source> {
  const { network, downloads } = parts
  if (network.get() === 'offline') throw new Failure('offline')
  const { item, url, login } = await enclosureOf(parts, itemId)
  const address = await openAddress(parts, url, login, signal)
  if (!address) {
    if (!signal.aborted && !(await downloads.reasonToWait())) await downloads.request([itemId])
    throw new Failure('downloadFirst')
  }
  const { url: uri, headers } = requestFor(address)
  return { ...(await labelsOf(parts, item)), uri, headers, isLocal: false }
}

/** Players do not say why a stream failed, so the host is asked. */
export function streamProblem(parts: SourceParts, itemId: string, signal: AbortSignal): Promise<Problem> {
  return enclosureOf(parts, itemId)
    .then(({ url, login }) => probe(parts, url, login, signal))
    .then(() => ({ code: 'unplayable' }), problemOf)
}

/** Whether the same request may well succeed a little later. */
export function isTemporary({ code, value = 0 }: Problem): boolean {
  if (code === 'status') return value >= 500 || value === 408
  return !LASTING_PROBLEMS.includes(code)
}
