import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { WebView } from 'react-native-webview'
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent'

import { Page } from '@/src/device/Page'

const mockFiles = new Map()
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`
    return { uri, write: (text) => mockFiles.set(uri, text) }
  }
}))

const nativeView = () => screen.getByLabelText('A story')

function follow(url) {
  render(<Page html="<p>Text</p>" />)
  const view = screen.UNSAFE_getByType(WebView)
  const loads = view.props.onShouldStartLoadWithRequest({ url })
  act(() => view.props.onNavigationStateChange({ url }))
  return { loads, reloads: screen.UNSAFE_getByType(WebView) !== view }
}

test.each(['about:blank', 'data:text/html;charset=utf-8;base64,'])('the page itself loads as %s', (url) => {
  expect(follow(url)).toEqual({ loads: true, reloads: false })
})

test.each(['https://site.example/', 'file:///etc/hosts', 'data:text/html,<p>'])(
  '%s is refused, and left if the system goes there anyway',
  (url) => {
    expect(follow(url)).toEqual({ loads: false, reloads: true })
  }
)

test('messages pass both ways through the native view', () => {
  const [ref, onMessage] = [createRef(), jest.fn()]
  const postMessage = jest.spyOn(Commands, 'postMessage').mockImplementation()
  render(<Page ref={ref} html="<p>Text</p>" label="A story" onMessage={onMessage} />)
  expect(nativeView().props).toMatchObject({ messagingEnabled: true, javaScriptEnabled: true })

  fireEvent(nativeView(), 'message', { nativeEvent: { url: 'about:blank', data: '{"type":"ready"}' } })
  ref.current.postMessage('{"type":"deselect"}')
  expect([onMessage.mock.calls, postMessage.mock.calls[0][1]]).toEqual([[['{"type":"ready"}']], '{"type":"deselect"}'])
})

test('only a page too large for a string is loaded from a file, and only that one gets file access', () => {
  const propsFor = (html) => render(<Page html={html} />).UNSAFE_getByType(WebView).props
  expect(propsFor('<p>Text</p>')).toMatchObject({ source: { html: '<p>Text</p>' }, allowFileAccess: false })

  const { source, allowFileAccess, onShouldStartLoadWithRequest } = propsFor('x'.repeat(5_000_000))
  expect(mockFiles.get(source.uri)).toHaveLength(5_000_000)
  expect([allowFileAccess, onShouldStartLoadWithRequest({ url: source.uri })]).toEqual([true, true])
})

test('on a full disk a large page is still offered as a string', () => {
  jest.spyOn(mockFiles, 'set').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC (No space left on device)')
  })
  const { source, allowFileAccess } = render(<Page html={'x'.repeat(5_000_000)} />).UNSAFE_getByType(WebView).props
  expect([source.html.length, allowFileAccess]).toEqual([5_000_000, false])
})

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('the page loads again in a new view after %s', (event) => {
  const view = render(<Page html="<p>Text</p>" />).UNSAFE_getByType(WebView)
  act(() => view.props[event]())
  const next = screen.UNSAFE_getByType(WebView)
  expect([next === view, next.props.source]).toEqual([false, { html: '<p>Text</p>' }])
})
