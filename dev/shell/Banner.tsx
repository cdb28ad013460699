import type { ReactNode } from 'react'

import { notification, notificationTaps } from '../device/notifier'
import { useObserved } from './useObserved'

const dismiss = (): void => notification.set(null)

function open(): void {
  dismiss()
  notificationTaps.emit()
}

/** Stands where the system would show the app's notification. */
export function Banner(): ReactNode {
  const text = useObserved(notification)
  if (text === null) return null
  return (
    <div className="banner" role="status">
      <button onClick={open}>{text}</button>
      <button aria-label="Dismiss notification" onClick={dismiss} />
    </div>
  )
}
