import { useState, type ReactNode } from 'react'
import { WebView } from 'react-native-webview'

import type { PageViewProps } from '@/src/types/views'

import { pageSource } from './pageSource'

// Android sometimes reports a page loaded from a string under an empty data: address, and iOS escapes a footnote's #.
const isStringPage = (url: string): boolean => /^(about:blank|data:text\/html[^,]*,)(#|%23|$)/.test(url)

/** Scrolls at once, and again when the pictures have taken their space. */
function scrollScript(progress: number): string {
  return `const go = () => scrollTo(0, ${progress} * (document.documentElement.scrollHeight - innerHeight)); go(); onload = go; true`
}

export function Page({ html, label, backgroundColor, startAt, onScroll, onLink }: PageViewProps): ReactNode {
  // iOS decides about script when the view is made, so each load has its own view, and keeps the place it started with.
  const [load, setLoad] = useState(() => ({ key: 0, html, startAt, source: pageSource(html) }))
  const reload = (): void => setLoad({ key: load.key + 1, html, startAt, source: pageSource(html) })
  if (load.html !== html) reload()
  const file = load.source.uri
  // iOS may spell the file's path another way. No link in a page can lead to a file.
  const isOwnPage = (url: string): boolean => isStringPage(url) || (!!file && url.startsWith('file:'))

  function shouldLoad({ url }: { url: string }): boolean {
    if (isOwnPage(url)) return true
    onLink(url)
    return false
  }

  // Android follows a link anyway when the answer takes over 250 ms.
  function comeBack({ url }: { url: string }): void {
    if (url && !isOwnPage(url)) reload()
  }

  return (
    <WebView
      key={load.key}
      source={load.source}
      // The page's own policy keeps it from loading any other file.
      allowFileAccess={!!file}
      allowingReadAccessToURL={file}
      accessibilityLabel={label}
      style={{ backgroundColor }}
      javaScriptEnabled={load.startAt > 0}
      injectedJavaScript={load.startAt > 0 ? scrollScript(load.startAt) : undefined}
      // The page's text size already includes the system's font scale.
      textZoom={100}
      decelerationRate={0.998}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      // An address outside this list, or one for a new window, would open without asking shouldLoad.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={comeBack}
      onError={({ nativeEvent }) => comeBack(nativeEvent)}
      onContentProcessDidTerminate={reload}
      onRenderProcessGone={reload}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const range = Math.max(contentSize.height - layoutMeasurement.height, 0)
        // iOS bounces past both ends.
        const offset = Math.min(Math.max(contentOffset.y, 0), range)
        onScroll(offset, range > 0 ? offset / range : 0)
      }}
    />
  )
}
