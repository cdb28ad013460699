import { useState } from 'react'

import { useServices } from '@/src/context/Services'
import { Refusal } from '@/src/core/http/client'
import type { Feed, SiteLogin } from '@/src/types/records'
import { originOf } from '@/src/utils/address'
import { mayNeedLogin } from '@/src/utils/failure'
import { loginFor } from '@/src/utils/logins'

import { useStored } from './useStored'

export interface LoginQuestion {
  /** The site that the login is for. */
  origin: string
  /** The login that was last tried, and why it did not work. */
  tried: SiteLogin | undefined
  error: unknown
}

interface LoginPrompt {
  question: LoginQuestion | null
  /** Opens the question, where a site has refused without saying that it wants a login. */
  offer: (() => void) | null
}

/** Follows the attempts at an address, to ask for a login for whichever site wants one. With `firstOrigin` it asks from the start. */
export function useLoginPrompt(error: unknown, tried: SiteLogin | undefined, firstOrigin?: string): LoginPrompt {
  const [acceptedFor, setAcceptedFor] = useState<unknown>()
  const refusal = error instanceof Refusal && mayNeedLogin(error.problem) ? error : null
  const origin = refusal ? originOf(refusal.url) : (tried?.origin ?? firstOrigin)
  if (!origin) return { question: null, offer: null }
  const isAsked = tried || firstOrigin || refusal?.problem.code === 'needsLogin' || acceptedFor === error
  if (!isAsked) return { question: null, offer: () => setAcceptedFor(error) }
  // A site that was sent no login has not found it wrong.
  return { question: { origin, tried, error: loginFor(origin, tried) && error }, offer: null }
}

/** A feed's login, and a function that removes it and gives what undoes that. */
export function useFeedLogin({ id }: Feed): { login: SiteLogin | null | undefined; remove(): Promise<() => Promise<void>> } {
  const { logins } = useServices()
  const login = useStored(['login', id], ['logins'], () => logins.of(id))
  return { login, remove: () => logins.remove(id).then(() => async () => void (login && (await logins.save(id, login)))) }
}
