import { useEffect, useEffectEvent } from 'react'

import { useFormat } from '@/src/context/Interface'
import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { problemOf } from '@/src/utils/failure'

/** Shows the errors of work that no screen waits for. */
export function useErrorNotices(): void {
  const { errors } = useServices()
  const format = useFormat()
  useEffect(() => errors.subscribe((error) => showNotice(format.reason(problemOf(error)))), [errors, format])
}

export function useNotificationTap(listener: () => void): void {
  const { notifier } = useServices()
  const onTap = useEffectEvent(listener)
  useEffect(() => notifier.onOpen(() => onTap()), [notifier])
}

/** Gives a function to call on each touch and scroll, so that heavy work waits until the screen is still. */
export function useNoticeGesture(): () => void {
  return useServices().gestures.notice
}
