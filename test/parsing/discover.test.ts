import { examinePage } from '@/src/core/parsing/discover'

import { longText } from '../support/samples'
import { documentOf } from './documents'

const examine = (page, url = 'https://news.example/story') => examinePage({ ...documentOf(page), url }, async () => {})

test('lists each feed that a page advertises once, with an absolute address', async () => {
  const page = `<html><head><base href="/blog/">
    <link rel="alternate" type="application/rss+xml" title="Posts &raquo; all" href="rss?a=1&copy=2&amp;b=3">
    <link rel="alternate" type="application/rss+xml" title="Again" href="/blog/rss?a=1&copy=2&b=3">
    </head><body><LINK REL='Alternate home' TYPE=application/atom+xml HREF=//www.port.example/atom>
    <link rel="alternate" type="application/json" title="JSON" href="/feed.json"/></body></html>`
  expect((await examine(page)).advertised).toEqual([
    { url: 'https://news.example/blog/rss?a=1&copy=2&b=3', title: 'Posts » all' },
    { url: 'https://www.port.example/atom', title: 'port.example' },
    { url: 'https://news.example/feed.json', title: 'JSON' }
  ])
})

test('passes over other links, comments, scripts and addresses that cannot be fetched', async () => {
  const link = '<link rel="alternate" type="application/rss+xml" href="/rss">'
  const page = `<link rel="alternate" hreflang="fr" href="/fr"><link rel="alternate" type="application/json" href="/wp-json/posts/1">
    <!-- ${link} --><script>'${link}'</script>${link.replace('/rss"', 'javascript:go()"')}<link href>`
  expect((await examine(page)).advertised).toEqual([])
})

test('takes a link for a likely feed by its address or its words', async () => {
  const page = '<a href="/feedback">Write</a><a href="/blog/feed/">Follow</a><a href="/s?id=1"><b>RSS</b></a><a href="/anatomy">Anatomy</a>'
  expect((await examine(page)).likelyFeeds).toEqual(['https://news.example/blog/feed/', 'https://news.example/s?id=1'])
})

test('a page with paragraphs holds an article, unless it is the front page', async () => {
  const page = `<title>Tides &amp; time</title><svg><title>Menu</title></svg>${longText('shore')}`
  expect(await examine(page)).toMatchObject({ title: 'Tides & time', holdsArticle: true })
  expect(await examine(page, 'https://news.example/')).toMatchObject({ holdsArticle: false })
  expect(await examine('<p>Sign in</p>')).toMatchObject({ holdsArticle: false })
})
