import { addressKey, splitLogin } from '@/src/utils/address'

const SECRET_NAME = /token|secret|passw|^(.*[_-])?(auth|key|apikey|jwt|session)$/i
const SHORTEST_SECRET = 4
const LONG_RUN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|[a-z\d]{12,}/gi
// Digits and capitals fall where they never do in words.
const RANDOM = /\d[a-z]+\d|\d[A-Z]|[A-Z][a-z]{1,3}[A-Z]{2}/

/** The addresses of an item that can hold a private token. */
export interface PrivateAddresses {
  /** Its feed's, now and before. */
  feeds: string[]
  media: string | null
}

interface Parts {
  /** Host and path. */
  place: string
  path: string
  params: string[]
}

function partsOf(address: string): Parts {
  const [, place, path, query = ''] = /^([^/?]*([^?]*))(?:\?(.*))?$/.exec(addressKey(address)) ?? []
  return { place, path, params: query.split('&').filter(Boolean) }
}

const nameOf = (param: string): string => param.split('=', 1)[0]
const valueOf = (param: string): string => param.slice(param.indexOf('=') + 1)
const isNamedSecret = (param: string): boolean => SECRET_NAME.test(nameOf(param)) && valueOf(param).length >= SHORTEST_SECRET
const randomRuns = (text: string): string[] => (text.match(LONG_RUN) ?? []).filter((run) => RANDOM.test(run))
const secretsIn = (params: string[]): string[] =>
  params.flatMap((param) => (isNamedSecret(param) ? valueOf(param) : randomRuns(valueOf(param))))

/** Whether a link is a private address, perhaps without some parameters or a statistics service's prefix. */
function isCopyOf(own: Parts, link: Parts): boolean {
  // Many sites serve the feed from their home page's address with a parameter added.
  if (!link.path && link.params.length === 0) return own.place === link.place && own.params.length === 0
  return `/${own.place}`.endsWith(`/${link.place}`) && link.params.every((param) => own.params.includes(param))
}

/** A link as it may be shared: without its login and private parameters. Null when no part of it is safe to give away. */
export function publicLink(link: string, { feeds, media }: PrivateAddresses): string | null {
  const feedParts = feeds.map(partsOf)
  const allParts = media ? [...feedParts, partsOf(media)] : feedParts
  // A recording's path is left out, since it often holds the same public id as the episode's page.
  const secrets = [...allParts.flatMap(({ params }) => secretsIn(params)), ...feedParts.flatMap(({ path }) => randomRuns(path))]
  const holdsSecret = (text: string): boolean => secrets.some((secret) => text.includes(secret))
  // A private feed may give each of its links a token of its own.
  const isPrivate = (param: string): boolean => holdsSecret(param) || (secrets.length > 0 && isNamedSecret(param))

  const shared = splitLogin(link).url.replace(/^([^?#]*)\?([^#]*)/, (_, start: string, query: string) => {
    const kept = query.split('&').filter((param) => !isPrivate(param))
    return kept.length > 0 ? `${start}?${kept.join('&')}` : start
  })
  const isOwn = allParts.some((own) => isCopyOf(own, partsOf(shared)))
  return isOwn || holdsSecret(shared) ? null : shared
}
