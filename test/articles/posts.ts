import { openingWords } from '@/src/core/parsing/text'
import { Failure } from '@/src/utils/failure'

import { ADDRESS } from './samples'

export const TITLE = 'The tide came early at the north quay'

export function post(contentHtml, changes = {}) {
  const summary = openingWords(contentHtml ?? '', 300)
  return { title: TITLE, link: ADDRESS, baseUrl: ADDRESS, commentsUrl: null, summary, contentHtml, ...changes }
}

export function webPage(body, { title = TITLE, head = '', after = '' } = {}) {
  return `<html><head><title>${title} | Harbour</title>${head}</head>
    <body><nav><a href="/">Home</a></nav><article><h1>${title}</h1>${body}</article>${after}<footer>Small print</footer></body></html>`
}

/** Answers each address with its page, or with `{ html, url }` where the request ends elsewhere. */
export function site(pages) {
  const asked = []
  const get = async (address) => {
    asked.push(address)
    const answer = typeof pages === 'function' ? pages(address) : pages[address]
    if (!answer) throw new Failure('missing', 404)
    return { bytes: new TextEncoder().encode(answer.html ?? answer), url: answer.url ?? address }
  }
  return { asked, get, whenIdle: async (work) => work() }
}
