import { originOf, pageKey, webAddress } from '@/src/utils/address'

import { type HtmlElement, textOf } from '../tree'

export interface NextPage {
  url: string
  /** The link names a page number. Otherwise it only says "next", which may mean the next story. */
  isNumbered: boolean
}

const ENDING = /\.(s?html?|php|aspx?)(?=\?|$)/

/** The link from a page to the one after it: its address is this page's own, but for the page number. */
export function nextPageOf(elements: HtmlElement[], pageUrl: string, baseUrl: string, pageNumber: number): NextPage | null {
  const next = String(pageNumber + 1)
  const found = elements.flatMap(({ tag, attributes: { href, rel, class: names }, children }) => {
    if ((tag !== 'a' && tag !== 'link') || !href?.includes(next) || /comment/i.test(href)) return []
    const isNumbered = /^\D{0,10}(\d+)\D{0,5}$/.exec(textOf(children).trim())?.[1] === next
    const url = (isNumbered || /next/i.test(`${rel} ${names}`)) && webAddress(href, baseUrl)
    return url && follows(url, pageUrl, pageNumber) ? { url, isNumbered } : []
  })
  return found.find(({ isNumbered }) => isNumbered) ?? found[0] ?? null
}

function follows(url: string, pageUrl: string, pageNumber: number): boolean {
  const [next, current] = [url, pageUrl].map((address) => pageKey(address).replace(ENDING, ''))
  const stems = [...(pageNumber === 1 ? [current] : []), ...withoutNumber(current, pageNumber)]
  return originOf(url) === originOf(pageUrl) && withoutNumber(next, pageNumber + 1).some((stem) => stems.includes(stem))
}

/** What is left of an address without a page number such as `/2`, `-2`, `/page/2` or `?seite=2`. */
function withoutNumber(address: string, number: number): string[] {
  const patterns = [`[/_,.-]0?${number}(?![^/?&])`, `[/_,.?&-][a-z_]{1,10}[/=_-]?${number}(?![^/?&])`]
  return patterns.flatMap((pattern) =>
    [...address.matchAll(new RegExp(pattern, 'gi'))].map(({ 0: mark, index }) =>
      (address.slice(0, index) + address.slice(index + mark.length)).replace(/^([^?&]*)&/, '$1?')
    )
  )
}
