import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { ProblemText } from '@/src/components/Problem'
import { Spinner } from '@/src/components/Progress'
import { loginAskedBy, LoginForm } from '@/src/components/settings/LoginForm'
import { Heading } from '@/src/components/settings/rows'
import { useServices } from '@/src/context/Services'
import { type AdvertisedFeed, NotAFeed } from '@/src/core/feeds/preview'
import { layout } from '@/src/theme/layout'
import type { ProblemCode, SiteLogin } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

import { FeedPreview } from './FeedPreview'

const FINAL_ANSWERS: ProblemCode[] = ['notFeed', 'alreadySubscribed', 'tooLarge']

/** Fetches an address, and shows the feed there, or a form for its login, or what is wrong. */
export function Lookup({ address, onSubscribed }: { address: string; onSubscribed(): void }): ReactNode {
  const { t } = useTranslation()
  const { subscriptions } = useServices()
  const [loginUrl, setLoginUrl] = useState<string | null>(null)
  const [advertised, setAdvertised] = useState<AdvertisedFeed[]>([])
  const { mutate, data, error, variables, isPending } = useMutation({
    mutationFn: ({ url, login }: { url: string; login?: SiteLogin }) => subscriptions.preview(url, login),
    onError(failure) {
      setLoginUrl((asked) => loginAskedBy(failure) ?? asked)
      if (failure instanceof NotAFeed && failure.advertised.length > 0) setAdvertised(failure.advertised)
    }
  })
  useEffect(() => mutate({ url: address }), [address, mutate])

  if (data) return <FeedPreview preview={data} onSubscribed={onSubscribed} />
  return (
    <>
      <View style={layout.padded}>
        {loginUrl && variables ? (
          <LoginForm
            url={loginUrl}
            error={variables.login && error}
            isPending={isPending}
            onSubmit={(login) => mutate({ ...variables, login })}
          />
        ) : error ? (
          <>
            <ProblemText error={error} />
            {variables && !FINAL_ANSWERS.includes(problemOf(error).code) && (
              <Button mode="outlined" icon="refresh" label={t('common.retry')} onPress={() => mutate(variables)} />
            )}
          </>
        ) : (
          <Spinner />
        )}
      </View>
      {advertised.length > 0 && <Heading>{t('add.advertised')}</Heading>}
      {advertised.map(({ url, title }) => (
        <Row
          key={url}
          icon="rss"
          label={title}
          description={url}
          onPress={() => {
            setLoginUrl(null)
            mutate({ url })
          }}
        />
      ))}
    </>
  )
}
