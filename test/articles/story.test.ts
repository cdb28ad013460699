import { fetchLinkedPage, fetchStory } from '@/src/core/articles/story'
import { htmlToText } from '@/src/core/parsing/text'

import { post, site, TITLE, webPage } from './posts'
import { ADDRESS, story } from './samples'

const TEASER = '<p>Day 1: the tide came in early, and the crews, who had waited…</p>'
const NOTICE = {
  finnish: '<p>Me ja kumppanimme tallennamme tietoja laitteellesi, jotta voimme näyttää mainoksia ja mitata kävijöitä.</p>',
  japanese: '<p>当サイトでは、広告の表示と閲覧状況の測定のために、お客様の端末に情報を保存します。続けるには同意してください。</p>',
  hotel: '<p>Bienvenue à l’hôtel. Saisissez votre numéro de chambre et acceptez les conditions pour accéder au réseau.</p>',
  offer: '<p>Tämä juttu on vain tilaajille. Tilaa nyt, niin saat ensimmäisen kuukauden eurolla ja voit perua milloin vain.</p>'
}
const LOGIN = '<form><input name="user"><input type="password"></form>'

const linkedData = (facts) => `<script type="application/ld+json">${JSON.stringify({ '@type': 'NewsArticle', ...facts })}</script>`
const notice = (body, title = 'Valinta') => `<title>${title}</title><main>${body}</main>`
const fetched = (item, page) => fetchStory(item, ADDRESS, site({ [ADDRESS]: page }))
const textOf = async (article) => htmlToText((await article).html)

describe("a page is taken as an item's story", () => {
  test.each([
    ['it goes on from the teaser', TEASER, {}],
    ['the summary is in other words', '<p>Crews waited from dawn for an early tide.</p>', {}],
    ['the feed gave only the title', null, {}],
    ['its headline has changed since', TEASER, { title: 'Fleet sails ahead of time' }],
    ['a login box sits in its margin', TEASER, { after: `<aside>${LOGIN}</aside>` }]
  ])('when %s', async (_, html, options) => {
    expect(await textOf(fetched(post(html), webPage(story(8), options)))).toBe(htmlToText(story(8)))
  })

  test('in a script without spaces', async () => {
    const text = '<p>清晨潮水提前上涨，渔民们把渔网搬到船上，一句话也没有说。</p><p>到了中午，港口里已经看不到一条渔船，只剩下海鸥。</p>'
    const item = post('<p>清晨潮水提前上涨，渔民们把…</p>', { title: '潮水提前上涨' })
    expect(await textOf(fetched(item, webPage(text.repeat(4), { title: '潮水提前上涨' })))).toBe(htmlToText(text.repeat(4)))
  })

  test('when it is about cookies, consent and subscribing', async () => {
    const text = '<p>Sites must ask for consent before a cookie is set, and may not make you log in or subscribe first.</p>'.repeat(5)
    const item = post('<p>Sites must ask for consent before…</p>', { title: 'New cookie rules' })
    expect(await textOf(fetched(item, webPage(text, { title: 'New cookie rules' })))).toBe(htmlToText(text))
  })

  test('when it is meant for subscribers and gives all of its text', async () => {
    const head = linkedData({ isAccessibleForFree: false, wordCount: 500 })
    expect(await textOf(fetched(post(TEASER), webPage(story(20), { head })))).toBe(htmlToText(story(20)))
  })

  test('when a link post points to it', async () => {
    const item = post('<a href="https://forum.example/1">Comments</a>', { commentsUrl: 'https://forum.example/1' })
    expect(await textOf(fetched(item, webPage(story(8))))).toBe(htmlToText(story(8)))
  })

  test("with the comic that the feed's teaser opened with", async () => {
    const { imageUrls } = await fetched(post(`<img src="/strip.png">${TEASER}`), webPage(story(8)))
    expect(imageUrls).toEqual(['https://harbour.example/strip.png'])
  })
})

describe.each([
  ['a teaser', TEASER],
  ['a summary', '<p>Crews waited from dawn, then carried their nets down to the boats.</p>'],
  ['a bare title', null]
])('under %s, a page is refused', (_, html) => {
  test.each([
    ['a long consent page', notice(NOTICE.finnish.repeat(40)), 'otherPage'],
    ['a Japanese consent page', notice(NOTICE.japanese.repeat(20)), 'otherPage'],
    ["a consent page under the story's title", notice(`<h1>Valinta</h1>${NOTICE.finnish.repeat(40)}`, TITLE), 'otherPage'],
    ['a hotel portal', { html: notice(NOTICE.hotel.repeat(30)), url: 'http://portal.example/start' }, 'otherPage'],
    ['a login page that names the story', { html: webPage(story(8)), url: 'https://harbour.example/in?to=%2Fnews%2Ftides' }, 'otherPage'],
    ['the front page', { html: webPage(story(8)), url: 'https://harbour.example/' }, 'otherPage'],
    ['a shell that needs scripts', `<title>${TITLE}</title><div id="app"></div><noscript>Kytke skriptit.</noscript>`, 'noArticle'],
    ['a stub above a login', webPage(story(2) + NOTICE.offer.repeat(4) + LOGIN), 'lockedPage'],
    ['a stub for subscribers', webPage(story(3) + NOTICE.offer, { head: linkedData({ isAccessibleForFree: 'False' }) }), 'lockedPage'],
    [
      'a long start of a longer story',
      webPage(story(20), { head: linkedData({ isAccessibleForFree: false, wordCount: 3000 }) }),
      'lockedPage'
    ],
    ['a stub that fades into an offer', webPage(`${story(1).replace('.</p>', '…</p>')}${NOTICE.offer}`), 'noArticle']
  ])('when it is %s', async (_, page, code) => {
    await expect(fetched(post(html), page)).rejects.toMatchObject({ problem: { code } })
  })
})

describe("the feed's text is all there is", () => {
  const smallPrint = '<p>All drawings remain our property. Prints, mugs and other gifts ship worldwide from our shop.</p>'.repeat(30)
  const musing = '<p>Perhaps the ferry will run again on Monday, and perhaps it will not…</p>'

  test.each([
    ['a short post', story(2), story(2)],
    ['a post that ends in dots of its own', musing, musing],
    ['a picture above small print', '<img src="/strip.png">', `<img src="/strip.png">${smallPrint}`]
  ])('for %s', async (_, html, body) => {
    expect(await fetched(post(html), webPage(body))).toBeNull()
  })

  test('for one of several notes on a page', async () => {
    expect(await fetched(post(story(2)), webPage(`<h2>${TITLE}</h2>${story(2)}<h2>Shop</h2>${smallPrint}`, { title: 'News' }))).toBeNull()
  })
})

test('a link post that points to a picture shows it', async () => {
  const [link, commentsUrl] = ['https://pictures.example/quay.jpg', 'https://forum.example/1']
  const { imageUrls } = await fetchStory(post(`<a href="${commentsUrl}">Comments</a>`, { link, commentsUrl }), link, site({}))
  expect(imageUrls).toEqual([link])
})

describe('an article in several pages', () => {
  const part = (number) => story(6).replaceAll('Day', number === 1 ? 'Day' : `Part ${number}, day`)
  const pageWith = (number, after, title = TITLE) => webPage(part(number), { after, title })

  test.each([
    [`${ADDRESS}?seite=2`, '<a href="?seite=2">2</a>'],
    [`${ADDRESS}/2/`, '<link rel="next" href="/news/tides/2/">'],
    [`${ADDRESS}-p2.html`, '<a class="pager-next" href="tides-p2.html">次へ</a>']
  ])('goes on at %s', async (second, link) => {
    const source = site({ [ADDRESS]: pageWith(1, link), [second]: pageWith(2, '<a rel="next" href="/news/ferry">Next story</a>') })
    expect(await textOf(fetchStory(post(TEASER), ADDRESS, source))).toBe(htmlToText(part(1) + part(2)))
    expect(source.asked).toEqual([ADDRESS, second])
  })

  test.each([
    ['another story at a like address', pageWith(2, '', 'The ferry is late')],
    ['the same text again', pageWith(1, '')]
  ])('leaves out %s', async (_, second) => {
    const source = site({ [ADDRESS]: pageWith(1, '<a rel="next" href="tides-2">Next</a>'), [`${ADDRESS}-2`]: second })
    expect(await textOf(fetchStory(post(TEASER), ADDRESS, source))).toBe(htmlToText(part(1)))
  })

  test('does not go on at another site', async () => {
    const source = site({ [ADDRESS]: pageWith(1, '<a rel="next" href="https://other.example/news/tides/2">2</a>') })
    await fetchStory(post(TEASER), ADDRESS, source)
    expect(source.asked).toEqual([ADDRESS])
  })

  test.each([
    ['missing', undefined],
    ['otherPage', notice(NOTICE.finnish.repeat(9))],
    ['lockedPage', webPage(NOTICE.offer + LOGIN)]
  ])('fails as a whole when a later page fails with %s', async (code, second) => {
    const source = site({ [ADDRESS]: pageWith(1, '<a href="?page=2">2</a>'), [`${ADDRESS}?page=2`]: second })
    await expect(fetchStory(post(TEASER), ADDRESS, source)).rejects.toMatchObject({ problem: { code } })
  })

  test('stops at 20 pages, and says so', async () => {
    const source = site((address) => {
      const number = Number(new URL(address).searchParams.get('page') ?? 1)
      return pageWith(number, `<a rel="next" href="?page=${number + 1}">Next</a>`)
    })
    await expect(fetchStory(post(TEASER), ADDRESS, source)).rejects.toThrow('tooManyPages (20)')
    expect(source.asked).toHaveLength(20)
  })
})

describe('a saved link', () => {
  const saved = (page) => fetchLinkedPage(ADDRESS, site({ [ADDRESS]: page }))

  test('gets its title, author, date, picture and summary from its page', async () => {
    const head = `<meta property="og:image" content="/quay.jpg"><meta name="description" content="Nets &amp; boats at dawn">
      ${linkedData({ author: [{ name: 'Ann Reed' }, { name: 'Bo Lind' }], datePublished: '2026-05-03T06:00:00Z' })}`
    const { article, ...facts } = await saved({ html: webPage(story(6), { head }), url: 'https://harbour.example/2026/tides' })
    expect(htmlToText(article.html)).toBe(htmlToText(story(6)))
    expect(facts).toEqual({
      url: 'https://harbour.example/2026/tides',
      title: TITLE,
      author: 'Ann Reed, Bo Lind',
      publishedAt: Date.UTC(2026, 4, 3, 6),
      imageUrl: 'https://harbour.example/quay.jpg',
      description: 'Nets & boats at dawn'
    })
  })

  test('makes do with a page that says nothing of itself, or says it in broken JSON', async () => {
    const page = `<script type="application/ld+json">{"a":</script><h1>Tides</h1>${story(3)}<img src="/quay.jpg">`
    expect(await saved(page)).toMatchObject({
      title: 'Tides',
      author: null,
      publishedAt: null,
      imageUrl: 'https://harbour.example/quay.jpg'
    })
  })

  test.each([
    ['a consent page', notice(`${NOTICE.finnish.repeat(9)}<form><button>Hyväksy</button></form>`), 'otherPage'],
    ['a hotel portal', { html: notice(NOTICE.hotel.repeat(25) + LOGIN), url: 'http://portal.example/start' }, 'otherPage'],
    ['a stub above a login', webPage(story(2) + NOTICE.offer + LOGIN), 'lockedPage'],
    ['a shell that needs scripts', notice('<p>Ladataan…</p>'), 'noArticle'],
    ['a document that is no web page', `%PDF-1.7 ${story(9)}`, 'noArticle']
  ])('is refused when it leads to %s', async (_, page, code) => {
    await expect(saved(page)).rejects.toMatchObject({ problem: { code } })
  })
})
