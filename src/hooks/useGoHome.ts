import { router, useNavigationContainerRef } from 'expo-router'
import { StackActions, TabActions } from 'expo-router/react-navigation'

/** Gives a function that returns to Feeds from anywhere. `dismissTo` alone unwinds just one of the three navigators on the way. */
export function useGoHome(): () => void {
  const navigation = useNavigationContainerRef()
  return () => {
    navigation.dispatch(StackActions.popTo('(tabs)'))
    navigation.dispatch(TabActions.jumpTo('(feeds)'))
    router.dismissTo('/')
  }
}
