import { toASCII } from 'punycode/'

/** Native address parsers refuse characters that the web's leaves as they are. */
export function escapeAddress(address: string): string {
  const { protocol, hostname, port, pathname, search } = new URL(address)
  const rest = `${pathname}${search}`.replace(/[[\]{}|\\^`]|%(?![\da-f]{2})/gi, encodeURIComponent)
  return `${protocol}//${toASCII(hostname)}${port && `:${port}`}${rest}`
}
