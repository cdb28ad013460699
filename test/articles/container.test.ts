import { extractArticle } from '@/src/core/articles/extract'
import { htmlToText } from '@/src/core/parsing/text'

import { ADDRESS, story } from './samples'

const HEADLINE = '<h1 class="title">The tide came early</h1>'
const OTHER =
  '<p>Elsewhere, after weeks of talks, the council, the unions, and the owners agreed on pay, on hours, and on a new canteen.</p>'

function textOf(body) {
  const bytes = new TextEncoder().encode(`<title>The tide came early</title>${body}`)
  return htmlToText(extractArticle({ bytes, url: ADDRESS })?.html ?? '')
}

const told = (tag, paragraphs = 3) => `<${tag}>${HEADLINE}<div>${story(paragraphs)}</div></${tag}>`

test.each([
  ['a long biography', `${told('div')}<div class="author-info">${OTHER.repeat(4)}</div>`],
  ['a notice above the headline', `<div id="site-consent">${OTHER.repeat(4)}</div>${told('div')}`],
  ['comments in a widget', `${told('div')}<div id="forumComments">${`<div>${OTHER}</div>`.repeat(20)}</div>`],
  ['the articles that follow it', told('article') + `<article><h2>Pay deal</h2>${OTHER.repeat(9)}</article>`.repeat(2)],
  ['the stories under headlines like its own', told('div') + `<div><h1 class="title">Pay deal</h1>${OTHER.repeat(9)}</div>`.repeat(2)]
])('a short story is not outweighed by %s', (_, body) => {
  expect(textOf(body)).toBe(htmlToText(story(3)))
})

test.each([
  [
    'wrapped under a misleading name, after an introduction',
    `${HEADLINE}<div>${OTHER.repeat(2)}</div><div class="newsletter">${story(9)}</div>`
  ],
  ['sent in a hidden element for a script to put in place', `${HEADLINE}<div hidden id="S:1">${story(9)}</div>`],
  ['under top headings of its own', `<div><h1>The tide came early</h1>${story(3)}</div><div><h1>Later</h1>${story(9)}</div>`]
])('a story is found when it is %s', (_, body) => {
  expect(textOf(body)).toContain(htmlToText(story(9)))
})

test('a wrapper that has held the story is not dropped when it holds the last of it', () => {
  const wrapped = (html) => `<div class="sidebar-layout">${html}</div>`
  const last = '<p>By noon the crews, who had waited since dawn, had carried every net down to the boats.</p>'
  expect(textOf(`<article>${HEADLINE}${wrapped(story(9))}${wrapped(last)}</article>`)).toContain(htmlToText(last))
})
