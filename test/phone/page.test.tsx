import { act, render, screen } from '@testing-library/react-native'
import { WebView } from 'react-native-webview'

import { Page } from '@/src/device/Page'

const mockFiles = new Map()
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`
    return { uri, write: (text) => mockFiles.set(uri, text) }
  }
}))

function follow(url) {
  const onLink = jest.fn()
  render(<Page html="<p>Text</p>" startAt={0} onLink={onLink} />)
  const view = screen.UNSAFE_getByType(WebView)
  const loads = view.props.onShouldStartLoadWithRequest({ url })
  act(() => view.props.onNavigationStateChange({ url }))
  return { loads, handedOn: onLink.mock.calls.flat(), reloads: screen.UNSAFE_getByType(WebView) !== view }
}

test.each(['about:blank#note-1', 'about:blank%23note-1'])('a footnote at %s stays within the page', (url) => {
  expect(follow(url)).toEqual({ loads: true, handedOn: [], reloads: false })
})

test('a web link is handed on, and the page comes back if the system follows it anyway', () => {
  expect(follow('https://site.example/')).toEqual({ loads: false, handedOn: ['https://site.example/'], reloads: true })
})

test('only a page too large for a string is loaded from a file, and only that one gets file access', () => {
  const propsFor = (html) => render(<Page html={html} startAt={0} />).UNSAFE_getByType(WebView).props
  expect(propsFor('<p>Text</p>')).toMatchObject({ source: { html: '<p>Text</p>' }, allowFileAccess: false })

  const { source, allowFileAccess, onShouldStartLoadWithRequest } = propsFor('x'.repeat(5_000_000))
  expect(mockFiles.get(source.uri)).toHaveLength(5_000_000)
  expect([allowFileAccess, onShouldStartLoadWithRequest({ url: `${source.uri}#note-1` })]).toEqual([true, true])
})
