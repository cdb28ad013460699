import { advertisedFeeds } from '@/src/core/parsing/discover'

import { documentOf } from './documents'

test('lists each feed that a page advertises once, with an absolute address', () => {
  const page = `<html><head><base href="/blog/">
    <link rel="alternate" type="application/rss+xml" title="Posts &raquo; all" href="rss?a=1&copy=2&amp;b=3">
    <link rel="alternate" type="application/rss+xml" title="Again" href="/blog/rss?a=1&copy=2&b=3">
    </head><body><LINK REL='Alternate home' TYPE=application/atom+xml HREF=//www.port.example/atom>
    <link rel="alternate" type="application/json" title="JSON" href="/feed.json"/></body></html>`
  expect(advertisedFeeds(documentOf(page))).toEqual([
    { url: 'https://news.example/blog/rss?a=1&copy=2&b=3', title: 'Posts » all' },
    { url: 'https://www.port.example/atom', title: 'port.example' },
    { url: 'https://news.example/feed.json', title: 'JSON' }
  ])
})

test('passes over other links, comments, scripts and addresses that cannot be fetched', () => {
  const link = '<link rel="alternate" type="application/rss+xml" href="/rss">'
  const page = `<link rel="alternate" hreflang="fr" href="/fr"><link rel="alternate" type="application/json" href="/wp-json/posts/1">
    <!-- ${link} --><script>'${link}'</script>${link.replace('/rss"', 'javascript:go()"')}<link href>`
  expect(advertisedFeeds(documentOf(page))).toEqual([])
})
