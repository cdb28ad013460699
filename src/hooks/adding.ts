import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { subscribedKeys } from '@/src/core/db/formerAddresses'
import type { Finding } from '@/src/core/feeds/finding/finder'
import type { Preview } from '@/src/core/feeds/preview'
import type { FeedOptions } from '@/src/core/feeds/subscriptions'
import type { CatalogSource, Shelf, StarterSet } from '@/src/types/device'
import type { SiteLogin } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'

import { useStored } from './useStored'
import { type Task, useTask } from './useTask'

export function useShelves(): Shelf[] | undefined {
  return useStored(['shelves'], [], useServices().directory.shelves)
}

/** The sources that match some words, or that stand on a shelf. The key tells one result from the next. */
export function useSources(wanted: string | Shelf): { key: string; sources: CatalogSource[] } | undefined {
  const { directory } = useServices()
  return useStored(['sources', wanted, useTranslation().i18n.language], [], async () => ({
    key: JSON.stringify(wanted),
    sources: await (typeof wanted === 'string' ? directory.search(wanted) : directory.browse(wanted))
  }))
}

export function useStarterSets(): StarterSet[] | undefined {
  return useStored(['starterSets', useTranslation().i18n.language], [], useServices().directory.starterSets)
}

/** Gives a test of whether an address is, or once was, that of a subscribed feed. */
export function useIsSubscribed(): (url: string) => boolean {
  const keys = useStored(['subscribedKeys'], ['feeds'], subscribedKeys)
  return (url) => !!keys?.has(addressKey(url))
}

interface Lookup {
  finding: Finding | undefined
  error: unknown
  /** The login that was last tried. */
  login: SiteLogin | undefined
  isPending: boolean
  retry(login: SiteLogin | undefined): void
}

/** Looks an address up as soon as the component appears. */
export function useLookup(address: string, firstLogin?: SiteLogin): Lookup {
  const { finder } = useServices()
  const { mutate, data, error, variables, isPending } = useMutation({
    mutationFn: (login: SiteLogin | undefined) => finder.find(address, login)
  })
  useEffect(() => mutate(firstLogin), [address, firstLogin, mutate])
  return { finding: data, error, login: variables, isPending, retry: (login) => mutate(login) }
}

export function useSubscribe(preview: Preview): Task<FeedOptions, void> {
  const { t } = useTranslation()
  const { subscriptions } = useServices()
  return useTask(async (options: FeedOptions) => {
    await subscriptions.subscribe(preview, options)
    showNotice(t('add.wasAdded', { name: preview.title }))
  })
}
