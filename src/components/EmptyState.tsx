import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { type IconName, useFormat } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'
import type { Problem } from '@/src/types/records'

import { Button } from './controls/buttons'
import { RoundIcon } from './RoundIcon'
import { Text } from './Text'

interface Props {
  icon: IconName
  title: string
  hint?: string
  /** What to do next. */
  children?: ReactNode
  /** Rows at the screen's full width. The rest moves up to make room for them. */
  below?: ReactNode
}

export function EmptyState({ icon, title, hint, children, below }: Props): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[styles.state, !!below && styles.raised]}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}>
      <RoundIcon icon={icon} size={below ? 64 : 88} />
      <Text role="heading" variant="titleLarge" style={[layout.centredText, styles.title]}>
        {title}
      </Text>
      {hint && (
        <Text variant="bodyLarge" tone="onSurfaceVariant" style={[layout.centredText, styles.hint]}>
          {hint}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
      {!!below && <View style={styles.below}>{below}</View>}
    </ScrollView>
  )
}

export function ErrorState({ problem, onRetry, children }: { problem: Problem; onRetry(): void; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { title, detail } = useFormat().problem(problem)
  return (
    <EmptyState icon="alert-circle-outline" title={title} hint={detail}>
      <Button mode="contained" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: 24, paddingTop: 72, paddingBottom: 24, gap: 8 },
  raised: { paddingTop: 8 },
  below: { alignSelf: 'stretch', marginHorizontal: -24 },
  title: { marginTop: 16 },
  hint: { maxWidth: 340 },
  actions: { marginTop: 16, gap: 12, minWidth: 220, maxWidth: '100%' }
})
