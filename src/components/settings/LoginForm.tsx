import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { Refusal } from '@/src/core/http/client'
import type { SiteLogin } from '@/src/types/records'
import { originOf, siteName } from '@/src/utils/address'

import { Button } from '../controls/buttons'
import { Field, VERBATIM } from '../controls/fields'
import { Text } from '../Text'

/** The address that asked for a login, if that is what went wrong. */
export function loginAskedBy(error: unknown): string | null {
  return error instanceof Refusal && error.problem.code === 'needsLogin' ? error.url : null
}

interface Props {
  url: string
  /** Why the last login did not work. */
  error: unknown
  isPending: boolean
  onSubmit(login: SiteLogin): void
}

export function LoginForm({ url, error, isPending, onSubmit }: Props): ReactNode {
  const { t } = useTranslation()
  const [username, setUsername] = useState('')
  const [password, setPassword] = useState('')
  const passwordField = useRef<TextInput>(null)
  const submit = (): void => onSubmit({ origin: originOf(url), username: username.trim(), password })
  return (
    <>
      <Text variant="titleMedium">{t('add.loginFor', { site: siteName(url) })}</Text>
      <Field
        {...VERBATIM}
        label={t('add.username')}
        autoComplete="username"
        value={username}
        onChangeText={setUsername}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <Field
        {...VERBATIM}
        ref={passwordField}
        secureTextEntry
        label={t('add.password')}
        autoComplete="current-password"
        value={password}
        error={error}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button mode="contained" label={t('add.signIn')} loading={isPending} onPress={submit} />
    </>
  )
}
