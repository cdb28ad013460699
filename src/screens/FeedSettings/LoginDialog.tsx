import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '@/src/components/overlays/dialogs'
import { LoginForm } from '@/src/components/settings/LoginForm'
import { useCloseOwnOverlay } from '@/src/context/overlays'
import { useReconnect } from '@/src/hooks/feedHealth'
import { useFeedLogin, useLoginPrompt } from '@/src/hooks/logins'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useUndoNotice } from '@/src/hooks/useUndoNotice'
import type { Feed, SiteLogin } from '@/src/types/records'
import { originOf } from '@/src/utils/address'

export function LoginDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const close = useCloseOwnOverlay()
  const attempt = useAttempt()
  const showUndoNotice = useUndoNotice()
  const { login: stored, remove } = useFeedLogin(feed)
  const [tried, setTried] = useState<SiteLogin>()
  const { start, isRunning, error } = useReconnect(feed)
  const { question } = useLoginPrompt(error, tried, feed.lastError?.origin ?? stored?.origin ?? originOf(feed.url))

  function signIn(login: SiteLogin): void {
    setTried(login)
    start(login, close)
  }

  async function signOut(): Promise<void> {
    close()
    const undo = await remove()
    showUndoNotice(t('feedSettings.notSignedIn'), undo)
  }

  if (stored === undefined || !question) return null
  return (
    <Dialog
      isForm
      title={feed.title}
      confirm={stored ? { label: t('feedSettings.signOut'), onPress: () => attempt(signOut()) } : undefined}>
      <LoginForm {...question} username={stored?.username} isPending={isRunning} onSubmit={signIn} />
    </Dialog>
  )
}
