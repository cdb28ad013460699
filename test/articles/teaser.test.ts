import { isRicher, isTeaser } from '@/src/core/articles/teaser'

import { story } from './samples'

const CHINESE = '<p>清晨潮水提前上涨，渔民们把渔网搬到船上，一句话也没有说。</p>'

describe('a feed gives a teaser', () => {
  test.each([
    ['no text', null],
    ['one paragraph', story(1)],
    ['a few lines of Chinese', CHINESE.repeat(2)],
    ['text that breaks off', `${story(6)}<p>And then the [&#8230;]</p>`],
    ['a line of its own after the break', `${story(6)}<p>And then…</p><p>First published on <a href="/">Harbour</a>.</p>`],
    ['a link after the break', `${story(6)}<p>Ja sitten… <a href="/x">Lue <b>lisää</b></a></p>`],
    ['a link to the rest', `${story(6)}<a href="/x">Continue reading</a>`],
    ['a link with an arrow', `${story(6)}<a href="/x">Περισσότερα →</a>`],
    ['a Chinese link to the rest', `${CHINESE.repeat(10)}<a href="/x">阅读全文</a>`]
  ])('when it has %s', (_, html) => {
    expect(isTeaser(html)).toBe(true)
  })
})

describe('a feed gives the whole article', () => {
  test.each([
    ['several paragraphs', story(6)],
    ['several paragraphs of Chinese', CHINESE.repeat(10)],
    ['a long text that trails off', `${story(30)}<p>Who knows…</p>`]
  ])('when it has %s', (_, html) => {
    expect(isTeaser(html)).toBe(false)
  })
})

describe('an extraction', () => {
  const comic = '<img src="/strip.png" alt="A gull">'
  const smallPrint = '<p>All drawings remain our property. Prints, mugs, shirts plus other gifts ship worldwide from our online shop.</p>'

  test.each([
    ['goes on from the teaser', story(4), story(1)],
    ['goes on from a Chinese teaser', CHINESE.repeat(5), CHINESE],
    ['is long, under a summary in other words', story(20), smallPrint],
    ['is all there is', story(2), null],
    ['follows a bare link', story(4), '<a href="/thread">Comments</a>'],
    ['adds the pictures', story(4) + comic, story(4)],
    ['is a long story about cookies', story(1) + '<p>Bake each cookie until its edge turns brown.</p>'.repeat(60), story(1)],
    ['is a long story under a lone picture', story(40), comic]
  ])('is kept when it %s', (_, page, feed) => {
    expect(isRicher(page, feed)).toBe(true)
  })

  test.each([
    ["is shorter than the feed's text", story(2), story(4)],
    ['is the same text', story(4), story(4)],
    ['is empty', '', null],
    ['is the small print around a comic', smallPrint.repeat(5), comic],
    ['is the small print around a comic, with a logo', `<img src="/logo.png">${smallPrint.repeat(5)}`, comic],
    ['is about something else', smallPrint.repeat(5), story(1)],
    ['is a login wall', `${story(1)}<p>Subscribe to read on. Already have an account? Log in.</p>`, story(1)],
    ['is a long cookie notice', '<p>We and our partners use cookies to measure visits and show offers.</p>'.repeat(40), story(1)]
  ])('is discarded when it %s', (_, page, feed) => {
    expect(isRicher(page, feed)).toBe(false)
  })
})
