import { splitLogin, webAddress } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'

/** An absolute http(s) address that is safe to store and share: any `user:password@` is left out. */
export function resolveLink(reference: string | undefined, base?: string): string | null {
  if (!reference || reference.length > LIMITS.addressLength) return null
  const address = webAddress(reference, base)
  if (!address || address.length > LIMITS.addressLength) return null
  return address.includes('@') ? splitLogin(address).url : address
}
