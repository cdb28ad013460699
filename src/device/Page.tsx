import { type ReactNode, useImperativeHandle, useRef, useState } from 'react'
import { WebView } from 'react-native-webview'

import type { PageViewProps } from '@/src/types/views'

import { pageSource } from './pageSource'

// Android sometimes reports a page loaded from a string under an empty data: address.
const isStringPage = (url: string): boolean => /^(about:blank|data:text\/html[^,]*,)$/.test(url)

export function Page({ ref, html, label, backgroundColor, onMessage }: PageViewProps): ReactNode {
  const view = useRef<WebView>(null)
  const [load, setLoad] = useState(() => ({ key: 0, html, source: pageSource(html) }))
  const reload = (): void => setLoad({ key: load.key + 1, html, source: pageSource(html) })
  if (load.html !== html) reload()
  const file = load.source.uri
  // iOS may spell the file's path another way. No link in a page can lead to a file.
  const isOwnPage = ({ url }: { url: string }): boolean => isStringPage(url) || (!!file && url.startsWith('file:'))
  useImperativeHandle(ref, () => ({ postMessage: (data) => view.current?.postMessage(data) }), [])

  // The script cancels taps on links. Before it has started, Android follows one if our refusal takes over 250 ms.
  function reloadIfLeft({ url }: { url: string }): void {
    if (url && !isOwnPage({ url })) reload()
  }

  return (
    <WebView
      key={load.key}
      ref={view}
      source={load.source}
      // The page's own policy keeps it from loading any other file.
      allowFileAccess={!!file}
      allowingReadAccessToURL={file}
      accessibilityLabel={label}
      style={{ backgroundColor }}
      // The page's text size already includes the system's font scale.
      textZoom={100}
      decelerationRate={0.998}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      // An address outside this list, or one for a new window, would open without our being asked.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={isOwnPage}
      onNavigationStateChange={reloadIfLeft}
      onError={({ nativeEvent }) => reloadIfLeft(nativeEvent)}
      onContentProcessDidTerminate={reload}
      onRenderProcessGone={reload}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
    />
  )
}
