import { pictureKey } from '@/src/core/parsing/pictureKey'

import { sanitize, select } from './samples'

const BLUR = 'data:image/gif;base64,R0lGODlhAQABAAAAACw='

test.each([
  `<img src="${BLUR}" data-src="/boat.jpg">`,
  '<img src="/wait.gif" data-lazy-src="/boat.jpg" width="1" height="1">',
  '<img src="/s.jpg" srcset="/xl.jpg 2400w, /s.jpg 300w,/boat.jpg 1024w">',
  '<img srcset="/s.jpg, /boat.jpg 2x, /xl.jpg 4x">',
  `<img srcset="${BLUR}" data-srcset="/s.jpg 100w, /boat.jpg 500w">`,
  `<picture><source type="image/avif" srcset="/boat.avif"><source srcset="/boat.jpg"><img src="${BLUR}"></picture>`,
  '<picture><source media="(min-width: 1200px)" srcset="/wide.jpg"><img src="/boat.jpg"></picture>',
  '<amp-img src="/boat.jpg"></amp-img>',
  '<img src="/placeholder.png"><noscript><img src="/boat.jpg"> Turn on scripts</noscript>',
  '<noscript><img src="/boat.jpg"></noscript><img src="/boat-60x40.jpg">'
])('shows the real picture once for %s', (lazy) => {
  const { html, imageUrls } = sanitize(lazy)
  expect(html).toBe('<img src="https://harbour.example/boat.jpg" />')
  expect(imageUrls).toEqual(['https://harbour.example/boat.jpg'])
})

test('reads a source set whose addresses hold commas', () => {
  expect(sanitize('<img srcset="/w_400,c_fit/a.jpg 400w, /w_900,c_fit/a.jpg 900w">').imageUrls).toEqual([
    'https://harbour.example/w_900,c_fit/a.jpg'
  ])
})

test('lists each image once, in order, with its query decoded', () => {
  expect(sanitize('<img src="b.png?x=1&amp;y=2"><img src="/a.png"><img src="b.png?x=1&y=2">').imageUrls).toEqual([
    'https://harbour.example/news/b.png?x=1&y=2',
    'https://harbour.example/a.png'
  ])
})

test.each([
  '<img src="/t.gif" width="1" height="1">',
  '<img src="/t.gif" style="border:0;width:1px">',
  '<img src="/t.gif" style="display:none">',
  '<img src="https://pixel.site.example/b.gif?post=1">',
  '<img src="https://feeds.example/~r/harbour/~4/abc">'
])('drops the tracking pixel %s', (pixel) => {
  expect(sanitize(pixel)).toEqual({ html: '', imageUrls: [] })
})

test.each(['/grey-heron.png', '/pixel-9.png', 'https://stats.university.example/chart.png'])('does not take %s for a pixel', (src) => {
  expect(sanitize(`<img src="${src}" style="border-width: 1px">`).imageUrls).toHaveLength(1)
})

test('keeps an embedded picture, which needs no download', () => {
  const src = `data:image/png;base64,${'A'.repeat(4000)}`
  expect(sanitize(`<img src="${src}">`)).toEqual({ html: `<img src="${src}" />`, imageUrls: [] })
})

test('marks images that belong in a line of text', () => {
  const { html } = sanitize('<img src="/a.png" class="wp-smiley"><img src="/b.png" width="16" height="16"><img src="/c.png" width="20%">')
  expect(select(html, '.emoji', 'src')).toEqual(['https://harbour.example/a.png', 'https://harbour.example/b.png'])
})

test.each([
  ['/2027/01/boat.jpg', '/2027/01/boat-300x200.jpg', true],
  ['/boat.jpg?w=140', '/boat@2x.webp', true],
  ['/a1/s72-c/boat.jpg', '/a1/s1600/boat.jpg', true],
  ['/image?id=7&width=100', '/image?id=7&width=900', true],
  ['/boat-1.jpg', '/boat-2.jpg', false],
  ['/ferry/cover.jpg', '/trawler/cover.jpg', false],
  ['/image?id=7', '/image?id=8', false]
])('%s and %s are one picture: %s', (first, second, same) => {
  expect(pictureKey(`https://a.example${first}`) === pictureKey(`https://cdn.example${second}`)).toBe(same)
})
