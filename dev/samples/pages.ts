import { encode } from 'html-entities'

import type { DatedEntry, Edition } from './types'

const STYLE = 'body { max-width: 42rem; margin: auto; padding: 1rem; font: 18px/1.6 Georgia, serif } img { max-width: 100% }'

function page(title: string, language: string, head: string, body: string): string {
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${encode(title)}</title>
  <style>${STYLE}</style>
  ${head}
</head>
<body>${body}</body>
</html>`
}

function advertise({ root, name, title, format }: Edition): string {
  return `<link rel="alternate" type="application/${format}+xml" title="${encode(title)}" href="${root}/${name}/feed.xml">`
}

function headlines({ root, name, entries }: Edition): string {
  return `<ul>${entries.map(({ slug, title }) => `<li><a href="${root}/${name}/${slug}">${encode(title)}</a></li>`).join('')}</ul>`
}

export function writeHomePage(editions: Edition[]): string {
  const sections = editions.map((edition) => `<h2>${encode(edition.title)}</h2><p>${encode(edition.description)}</p>${headlines(edition)}`)
  return page('Estuary Press', 'en', editions.map(advertise).join('\n  '), `<h1>Estuary Press</h1>${sections.join('\n')}`)
}

/** An article among the clutter that real sites put around one. */
export function writeArticlePage(edition: Edition, { title, byline, date, picture, body }: DatedEntry): string {
  return page(
    `${title} | ${edition.title}`,
    edition.language,
    `${advertise(edition)}\n  <meta property="og:title" content="${encode(title)}">`,
    `
  <div class="cookie-banner" role="dialog">We use cookies to count our readers. <button onclick="this.parentNode.remove()">Accept all</button></div>
  <header class="masthead"><nav><a href="../">${encode(edition.title)}</a> · <a href="../">Weather</a> · <a href="../">Notices</a></nav></header>
  <div class="ad-banner">Advertisement: half price on waterproofs until Sunday.</div>
  <main>
    <article>
      <h1>${encode(title)}</h1>
      <p class="byline">${encode(byline)}, <time datetime="${date.toISOString()}">${date.toDateString()}</time></p>
      <div class="article-body">${picture ? `<figure><img src="../media/${picture}" alt=""></figure>` : ''}${body}</div>
      <div class="social-share"><a href="mailto:?subject=${encodeURIComponent(title)}">Send this story to a friend</a></div>
    </article>
    <aside class="sidebar"><h2>Most read</h2>${headlines(edition)}</aside>
    <form class="newsletter"><label>Get the morning briefing <input type="email"></label> <button>Sign up</button></form>
  </main>
  <footer>Estuary Press. Its publications, places and events are invented.</footer>
  <script>document.documentElement.dataset.counted = 'yes'</script>`
  )
}
