import { routeForLink } from '@/src/core/exchange/incomingLinks'

import { describeOnNodeAndPhone } from '../utils/phoneGlobals'

describeOnNodeAndPhone(() => {
  test.each([
    ['feed://site.example/rss', 'feed://site.example/rss'],
    ['PCAST:https://site.example/rss?a=1&b=2', 'PCAST:https://site.example/rss?a=1&b=2'],
    ['itpc://site.example/rss', 'itpc://site.example/rss'],
    ['haversack://add?url=https%3A%2F%2Fsite.example%2Frss%3Fa%3D1%26b%3D2', 'https://site.example/rss?a=1&b=2'],
    ['haversack:///add/?from=page&url=site.example', 'site.example'],
    ['/add?url=https://site.example/rss?a=1&b=%26', 'https://site.example/rss?a=1&b=%26'],
    ['haversack://add?url=site.example/rss?a=1&b=2', 'site.example/rss?a=1&b=2'],
    ['haversack://add?url=https://site.example/rss?a=1&url=other.example', 'https://site.example/rss?a=1&url=other.example']
  ])('%s fills in Add Source', (link, address) => {
    const { pathname, searchParams } = new URL(routeForLink(link), 'https://app.example')
    expect([pathname, decodeURIComponent(searchParams.get('url'))]).toEqual(['/add', address])
  })

  test('a link passes on its address and nothing else, so it cannot subscribe', () => {
    expect(routeForLink('haversack://add?subscribe=1&url=site.example&confirm=1')).toBe('/add?url=site.example')
  })

  test.each([
    '',
    'haversack://add',
    'haversack://add?url=%E0%A4%A',
    'haversack://add?url=file:///feed.xml',
    'haversack://add?url=javascript%3Aalert(1)',
    'haversack://import?url=https://site.example/list.opml',
    'haversack://settings',
    'feed:file:///feed.xml'
  ])('%j only opens the app', (link) => expect(routeForLink(link)).toBe('/'))
})
