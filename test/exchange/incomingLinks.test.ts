import { routeForLink, textOfShare } from '@/src/core/exchange/incomingLinks'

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

  test.each([
    [['https://paper.example/walk'], 'https://paper.example/walk'],
    [['https://paper.example/walk via paper.example'], 'https://paper.example/walk'],
    [['“Walking the estuary”\n\nhttps://paper.example/walk?a=%26\nSent from my phone'], 'https://paper.example/walk?a=%26'],
    [['Worth it (see https://paper.example/walk).'], 'https://paper.example/walk'],
    [['Read https://wiki.example/Tide_(sea), then reply'], 'https://wiki.example/Tide_(sea)'],
    [['看看https://paper.example/walk。很好'], 'https://paper.example/walk'],
    [['As https://other.example/ said', 'https://paper.example/walk'], 'https://paper.example/walk'],
    [['Harbour\nTales'], 'Harbour Tales'],
    [[`a${'🌊'.repeat(9000)}`], `a${'🌊'.repeat(99)}`]
  ])('a share fills in Add Source with its link, or else its words (%#)', (texts, filled) => {
    expect(textOfShare(texts)).toBe(filled)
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
