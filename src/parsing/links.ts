import { splitLogin, webAddress } from '@/src/utils/address'

import { writable } from './text'

/** An absolute http(s) address that is safe to store and share: any `user:password@` is left out. */
export function resolveLink(reference: string | undefined, base?: string): string | null {
  const address = reference ? webAddress(writable(reference), base) : null
  return address?.includes('@') ? splitLogin(address).url : address
}
