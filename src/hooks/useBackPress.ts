import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's back button for as long as there is a handler. */
export function useBackPress(handler: (() => void) | null): void {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler()
      return true
    })
    return () => subscription.remove()
  }, [handler])
}
