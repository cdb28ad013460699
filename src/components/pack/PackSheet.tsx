import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { Sheet } from '@/src/components/overlays/Sheet'
import { showOverlay } from '@/src/context/overlays'
import { usePackStatus } from '@/src/hooks/pack'
import type { FeedScope } from '@/src/types/lists'

import { PackPlanner } from './PackPlanner'
import { PackReport, Packing } from './PackReport'

export function usePackAction(scope: FeedScope): Action {
  const { t } = useTranslation()
  return { icon: 'bag-personal-outline', label: t('pack.title'), onPress: () => showOverlay(<PackSheet scope={scope} />) }
}

/** Plans a pack for a scope, and then follows it. A pack that is under way is shown instead, as is the last when there is no scope. */
export function PackSheet({ scope }: { scope?: FeedScope }): ReactNode {
  const { t } = useTranslation()
  const status = usePackStatus()
  const [isFollowing, setFollowing] = useState(!scope)
  if (status?.phase === 'packing' && !isFollowing) setFollowing(true)
  if (status === undefined) return null

  return (
    <Sheet title={t('pack.title')}>
      {!status || !isFollowing ? (
        <PackPlanner scope={scope ?? { kind: 'all' }} onStarted={() => setFollowing(true)} />
      ) : status.phase === 'packing' ? (
        <Packing status={status} />
      ) : (
        <PackReport status={status} />
      )}
    </Sheet>
  )
}
