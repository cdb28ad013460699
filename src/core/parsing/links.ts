import { splitLogin, webAddress } from '@/src/utils/address'

/** An absolute http(s) address that is safe to store and share: any `user:password@` is left out. */
export function resolveLink(reference: string | undefined, base?: string): string | null {
  const address = webAddress(reference, base)
  return address?.includes('@') ? splitLogin(address).url : address
}
