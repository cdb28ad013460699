import { shapeOf } from '@/src/core/articles/shape'

import { post } from './posts'
import { ADDRESS, story } from './samples'

const CHINESE = '<p>清晨潮水提前上涨，渔民们把渔网搬到船上，一句话也没有说。</p>'
const THREAD = 'https://forum.example/r/boats/comments/1x2y/early_tide/'

const kindOf = (...given) => shapeOf(post(...given)).kind
const redditPost = (link, text = '') =>
  post(`${text} submitted by <a href="/user/ann">/u/ann</a> <a href="${link}">[link]</a> <a href="${THREAD}">[comments]</a>`, {
    link: THREAD
  })

test.each([
  ['text that breaks off', `${story(6)}<p>And then the [&#8230;]</p>`],
  ['a line of its own after the break', `${story(6)}<p>And then…</p><p>First published on <a href="/">Harbour</a>.</p>`],
  ['a link after the break', `${story(6)}<p>Ja sitten… <a href="/x">Lue <b>lisää</b></a></p>`],
  ['a link to the rest', `${story(6)}<a href="/x">Continue reading</a>`],
  ['a link with an arrow', `${story(6)}<a href="/x">Περισσότερα →</a>`],
  ['a Chinese link to the rest', `${CHINESE.repeat(10)}<a href="/x">阅读全文</a>`],
  ['the long free part of a paid letter', `${story(400)}<p><a href="${ADDRESS}?utm_source=feed">Read more</a></p>`]
])('an item is a teaser when it has %s', (_, html) => {
  expect(shapeOf(post(html))).toEqual({ kind: 'teaser', pageUrl: ADDRESS, commentsUrl: null })
})

test.each([
  ['several paragraphs', story(6)],
  ['several paragraphs of Chinese', CHINESE.repeat(10)],
  ['a long text that trails off', `${story(30)}<p>Who knows…</p>`],
  ['code, and a last line that trails off', '<pre>moor(boat)</pre><p>Why does this fail...</p>'],
  ['a quotation and a remark', '<blockquote>No boats today.</blockquote><p>Hardly a surprise.</p>'],
  ["a link blog's remark", '<p>Worth every minute.</p><a href="https://remarks.example/tides">★</a>']
])('an item is whole, with no page to ask, when it has %s', (_, html) => {
  expect(shapeOf(post(html))).toMatchObject({ kind: 'whole', pageUrl: null })
})

test.each([
  ['one paragraph', story(1)],
  ['a few lines of Chinese', CHINESE.repeat(2)],
  ['only a photo under its headline', '<img src="/quay.jpg">']
])('only the page can tell when an item has %s', (_, html) => {
  expect(shapeOf(post(html))).toMatchObject({ kind: 'short', pageUrl: ADDRESS })
})

test('a comic is whole, unless the feed gives only a small copy of it', () => {
  expect(kindOf('<img src="/strip.png" title="Gulls again">', { title: 'Gulls' })).toBe('whole')
  expect(kindOf('<img src="/strip-150x150.png">', { title: 'Gulls' })).toBe('short')
})

test.each([[null], ['<p> </p>'], ['...'], ['<img src="/count.gif" width="1" height="1">']])('an item of %p is empty', (html) => {
  expect(shapeOf(post(html))).toMatchObject({ kind: 'empty', pageUrl: ADDRESS })
})

test.each([
  ['on Mastodon', 'Well, who knows…', { title: 'Well, who knows…', link: 'https://social.example/@ann/1134567' }],
  ['on Bluesky', 'Fog again', { title: 'Fog again', link: 'https://sky.example/profile/ann.example/post/3lb2xyz' }],
  ['of only a picture', '<img src="/fog.jpg">', { title: '', link: 'https://social.example/@ann/1134567' }],
  ['on a blog without titles', 'Good morning, crews!', { title: 'Good morning, crews!' }]
])('a short post %s is social, with no page to ask', (_, html, changes) => {
  expect(shapeOf(post(html, changes))).toMatchObject({ kind: 'social', pageUrl: null })
})

test('a headline that is repeated as the text is not a social post', () => {
  expect(kindOf('Board approves the new quay', { title: 'Board approves the new quay' })).toBe('short')
})

test('a Hacker News item points to its story and its comments', () => {
  const shape = shapeOf(post(`<a href="${THREAD}">Comments</a>`, { commentsUrl: THREAD }))
  expect(shape).toEqual({ kind: 'link', pageUrl: ADDRESS, commentsUrl: THREAD })
})

test('a Reddit item points to its story and its comments, or is its own text', () => {
  expect(shapeOf(redditPost(ADDRESS))).toEqual({ kind: 'link', pageUrl: ADDRESS, commentsUrl: THREAD })
  expect(shapeOf(redditPost(THREAD, story(1)))).toEqual({ kind: 'whole', pageUrl: null, commentsUrl: THREAD })
  expect(shapeOf(redditPost('https://v.redd.it/abc123'))).toEqual({
    kind: 'video',
    pageUrl: 'https://v.redd.it/abc123',
    commentsUrl: THREAD
  })
})

test('a blog post with a link to its own comments is not a link post', () => {
  const commentsUrl = `${ADDRESS}#comments`
  expect(kindOf(`<p>The quay is shut.</p><a href="${commentsUrl}">Comments</a>`, { commentsUrl })).toBe('short')
})

test.each([
  'https://www.youtube.com/watch?v=aBcD3fGh1jK',
  'https://www.youtube.com/shorts/aBcD3fGh1jK',
  'https://tube.example/videos/watch/9c9de5e8-0a1e-484a',
  'https://vimeo.com/123456'
])('an item at %s is a video that plays there', (link) => {
  expect(shapeOf(post(story(6), { link }))).toMatchObject({ kind: 'video', pageUrl: link })
})

test('an article about a video is not one', () => {
  expect(kindOf(story(6), { link: 'https://harbour.example/videos/the-tide-on-film' })).toBe('whole')
})
