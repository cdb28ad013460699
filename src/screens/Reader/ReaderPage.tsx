import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/src/components/EmptyState'
import { Spinner } from '@/src/components/Progress'
import { useShownText } from '@/src/hooks/readerText'
import { layout } from '@/src/theme/layout'

import { Document, type DocumentProps } from './Document'

/** Most texts are ready sooner, and a spinner would only flash. */
const SPINNER_AFTER_MS = 400

function Waiting(): ReactNode {
  const [isLate, setLate] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])
  return <View style={styles.waiting}>{isLate && <Spinner />}</View>
}

export function ReaderPage({ itemId, ...props }: { itemId: string } & Omit<DocumentProps, 'shown'>): ReactNode {
  const { t } = useTranslation()
  const shown = useShownText(itemId)
  if (shown === undefined) return props.isCurrent && <Waiting />
  // A place in one text means nothing in the other.
  if (shown) return <Document key={String(shown.isFull)} {...props} shown={shown} />
  return (
    <View style={[layout.fill, { paddingTop: props.insets.top }]}>
      <EmptyState icon="file-hidden" title={t('item.gone')} />
    </View>
  )
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } })
