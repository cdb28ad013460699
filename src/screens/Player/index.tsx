import { useLocalSearchParams, useNavigation } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { CoveringScreen } from '@/src/components/Screen'
import { useItem } from '@/src/hooks/items'
import { useHeldWhileShown, useItemPlaying, useSuccessor } from '@/src/hooks/playback'

import { Episode } from './Episode'
import { SpokenArticle } from './SpokenArticle'

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>()
  const item = useItem(id)
  const isSpoken = useItemPlaying(id, (now) => now.isSpoken)
  useHeldWhileShown(id)
  useSuccessor(id, (nextId) => navigation.setParams({ id: nextId }))
  if (item) return isSpoken || item.kind === 'article' ? <SpokenArticle key={id} item={item} /> : <Episode key={id} item={item} />
  return <CoveringScreen title={null}>{item === null && <EmptyState icon="file-hidden" title={t('item.gone')} />}</CoveringScreen>
}
