import type { PageIcon, PageLook } from '@/src/types/page'

const SANS = 'system-ui, -apple-system, Roboto, "Noto Sans", sans-serif'
const SERIF = 'ui-serif, Charter, Georgia, "Noto Serif", serif'

/** Strokes on a grid of 24. */
const ICONS: Record<PageIcon | 'picture' | 'frame', string> = {
  comment: "<path d='M4 4h16v12H9l-5 4z'/>",
  frame: "<path d='M10 5H4v15h15v-6M14 4h6v6M20 4l-9 9'/>",
  info: "<circle cx='12' cy='12' r='9'/><path d='M12 11v6M12 7.4v.2'/>",
  offline: "<path d='M7 9a4.6 4.6 0 0 0 0 9.2h11M10.5 6.2a6 6 0 0 1 7.5 4.8a3.6 3.6 0 0 1 3 5.4M4 4l17 17'/>",
  pause: "<path d='M7 5h2v14H7zM15 5h2v14h-2z'/>",
  picture: "<path d='M4 4h16v16H4zM4 17l5-5l4 4l3-3l4 4M15 8.4v.2'/>",
  play: "<path d='M8 5l11 7l-11 7z' fill='black'/>",
  retry: "<path d='M19 15a7.6 7.6 0 1 1 0-6M19.5 4v5h-5'/>",
  text: "<path d='M4 5.5h16M4 10h16M4 14.5h16M4 19h10'/>"
}

const icon = (name: keyof typeof ICONS): string =>
  `--icon: url("data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'>${ICONS[name]}</svg>`
  )}")`

const FRAME = `
* { box-sizing: border-box }
html { background: var(--background); color: var(--text); -webkit-text-size-adjust: 100%; overflow-anchor: none; --gutter: 20px }
html { scroll-padding: var(--top) 0 var(--bottom); -webkit-tap-highlight-color: transparent }
body { margin: 0 }
.starting main { visibility: hidden }
main { max-width: 720px; margin: 0 auto; padding: var(--top) var(--gutter) calc(var(--bottom) + 32px); overflow-x: clip }
main { line-height: var(--line-height); overflow-wrap: break-word }
.source, .byline, figcaption, table, .missing, .embed, .player, .offer { font-family: ${SANS}; font-size: max(13px, 0.8rem); line-height: 1.45 }
:is([data-icon], .embed, .player, .missing)::before, .video::after { content: ""; flex: none; width: 20px; height: 20px; background: currentColor }
:is([data-icon], .embed, .player, .missing)::before, .video::after { -webkit-mask: var(--icon) center / contain no-repeat }
${Object.keys(ICONS)
  .map((name) => `[data-icon=${name}] { ${icon(name as PageIcon)} }`)
  .join('\n')}`

const HEAD = `
.lead { margin: 0; position: relative }
.lead:has(.missing) { display: none }
.lead > img { width: calc(100% + 2 * var(--gutter)); max-width: none; margin: 0 calc(-1 * var(--gutter)); border-radius: 0 }
.cropped > img, .video > img { aspect-ratio: 3 / 2; max-height: 50vh; object-fit: cover; object-position: 50% 30% }
.cropped > img.broad { aspect-ratio: auto }
.lead:not(.video) > img.small { width: auto; max-width: 100%; aspect-ratio: auto; margin: 20px 0 0; border-radius: 8px }
main .lead.artwork > img[data-picture] { width: 112px; height: 112px; margin: 20px 0 0; border-radius: 16px; object-fit: cover }
.video { cursor: pointer; ${icon('play')} }
.video > img { aspect-ratio: 16 / 9; object-position: center }
.video::before, .video::after { content: ""; position: absolute; inset: 0; margin: auto; color: white }
.video::before { width: 64px; height: 64px; border-radius: 50%; background: rgb(0 0 0 / 0.65) }
.lead.video::after { width: 32px; height: 32px }
header { margin-bottom: 1.2rem; padding-top: 20px }
header p { margin: 0 }
.source { color: var(--accent); font-weight: 600 }
.untitled .source { font-size: 1rem; margin-bottom: 2px }
h1 { margin: 6px 0 12px; font-size: calc(13px + 1rem); font-weight: 400; line-height: 1.18; letter-spacing: -0.01em }
h1 { text-wrap: pretty; -webkit-hyphens: auto; hyphens: auto; hyphenate-limit-chars: 12 4 4; -webkit-hyphenate-limit-before: 5; -webkit-hyphenate-limit-after: 5 }
h1.long { font-size: calc(8px + 1rem); line-height: 1.22 }
h1.longest { font-size: calc(4px + 1rem); line-height: 1.3 }
[dir=rtl] > h1 { line-height: 1.45; letter-spacing: 0 }
header .subtitle { margin-bottom: 12px; font-size: 1.06rem; font-weight: 500; line-height: 1.4 }
.byline { display: flex; flex-wrap: wrap; column-gap: 1.1em; overflow: hidden; color: var(--muted) }
.byline > span { min-width: 0 }
.byline > span::before { content: "·"; display: inline-block; width: 1.1em; margin-inline-start: -1.1em; text-align: center }`

const TEXT = `
p, ul, ol, dl, details, article div { margin: 0 0 1em }
p[dir=rtl], li[dir=rtl], div[dir=rtl] { line-height: calc(var(--line-height) + 0.2) }
h2, h3, h4, h5, h6 { margin: 1.6em 0 0.5em; font-size: 1rem; font-weight: 600; line-height: 1.3 }
h2 { font-size: 1.25rem }
h3 { font-size: 1.1rem }
a[href] { color: var(--accent); text-decoration-thickness: 1px; text-underline-offset: 0.18em; -webkit-touch-callout: none }
a[href]:active, button:active, .video:active { opacity: 0.7 }
a[href^="seek:"] { display: inline-block; margin: 3px 0; padding: 6px 8px; border-radius: 8px; background: var(--raised) }
a[href^="seek:"] { font: 600 0.88em ${SANS}; text-decoration: none }
sup, sub { line-height: 0 }
a.note-mark { position: relative; padding: 0 0.15em; font-weight: 700; text-decoration: none }
a.note-mark[id]:not(sup *, .note-number > *):not(:has(sup)) { font-size: smaller; line-height: 0; vertical-align: super }
.note-number { float: inline-start; margin-block: 0; margin-inline-end: 0.5em }
a.note-mark::after { content: ""; position: absolute; inset: 50%; width: 40px; height: 40px; transform: translate(-50%, -50%) }
.note { float: left; clear: both; width: 100%; margin: 0.6em 0; padding: 12px 16px; border-radius: 12px; background: var(--raised) }
.note { color: var(--text); font-size: 0.88rem; font-style: normal; font-weight: 400; line-height: 1.5; white-space: normal }
.note :is(p, div, li) { display: block; margin: 0 }
.note :is(p, div) + :is(p, div) { margin-top: 0.6em }
hr { width: 30%; margin: 2em auto; border: 0; border-top: 1px solid var(--rule) }
ul, ol { padding: 0 }
li, dd { margin-block: 0.4em; margin-inline: 1.6em 0 }
li > :is(p, div, ul, ol) { margin-bottom: 0.4em }
li::marker { color: var(--accent) }
dt, summary { font-weight: 600 }
blockquote { margin: 1.4em 0; padding-inline-start: 1em; border-inline-start: 3px solid var(--accent); color: var(--muted) }
:is(li, dd, blockquote) :is(li, dd, blockquote) :is(li, dd, blockquote) :is(li, dd, blockquote) * { margin-inline: 0; padding-inline: 0; border-inline: 0 }
::selection { background: var(--accent); color: var(--onAccent) }
mark { background: var(--highlight); color: var(--text) }
mark.highlight { cursor: pointer }
mark.spoken { background: var(--tonal); color: var(--onTonal) }`

const PICTURES = `
img { display: block; max-width: 100%; height: auto; margin: 1.2rem auto; border-radius: 8px; -webkit-touch-callout: none }
img[role=button] { cursor: zoom-in }
img[hidden] { display: none !important }
img.waiting { background: var(--raised) }
img:is(.emoji, .formula, .in-line) { display: inline; margin: 0 0.05em; border-radius: 0; vertical-align: middle }
img.emoji, img:is(.formula, .in-line).waiting:not([height]) { width: auto; height: 1.2em }
/* Diagrams and formulas with no ground of their own were drawn for a white page. */
img:not(.emoji, .waiting) { background: white }
img.formula { filter: var(--formula-filter); mix-blend-mode: var(--formula-blend) }
:is(img:not(.emoji, .formula, .in-line), span:has(> img:not(.emoji, .formula, .in-line)), .embed, .player) + br { display: none }
figure { margin: 1.2rem 0 }
figure :is(img, p, div) { margin-bottom: 8px }
figcaption, caption { margin: 8px 0 1.2rem; color: var(--muted); text-align: start }
figure figcaption, caption { margin-bottom: 8px }
figcaption :is(p, div) { margin: 0 }
.missing { display: flex; gap: 12px; margin: 1rem 0 8px; padding: 14px 16px; border: 1px dashed var(--rule); border-radius: 8px }
.missing { color: var(--muted); overflow-wrap: anywhere; ${icon('picture')} }
:is(.missing, .missing-in-line)::after { content: attr(data-description) }
a:is(.embed, .player) { display: flex; gap: 12px; align-items: center; min-height: 56px; margin: 1.2rem 0; padding: 8px 16px }
a:is(.embed, .player) { border-radius: 12px; background: var(--raised); font-weight: 600; text-decoration: none; overflow-wrap: anywhere }
.embed { ${icon('frame')} }
.player { ${icon('play')} }`

const WIDE_BLOCKS = `
.wide { display: block; margin: 1.2rem 0; overflow: auto hidden; overscroll-behavior-x: contain }
.wide[data-more=right] { -webkit-mask: linear-gradient(to left, transparent, black 32px) }
.wide[data-more=left] { -webkit-mask: linear-gradient(to right, transparent, black 32px) }
.wide[data-more=both] { -webkit-mask: linear-gradient(to right, transparent, black 32px calc(100% - 32px), transparent) }
pre, code, kbd, samp { border-radius: 4px; background: var(--raised); font-family: ui-monospace, Menlo, monospace }
code, kbd, samp { padding: 0.1em 0.3em; font-size: 0.85em; unicode-bidi: plaintext }
pre { padding: 14px 16px; border-radius: 12px; font-size: max(12px, 0.76rem); line-height: 1.5; tab-size: 2 }
.code, .code * { direction: ltr }
/* A post that is one preformatted block of prose is a letter or a change log. */
article > pre:only-child:not(.code) { white-space: pre-wrap }
pre :is(code, kbd, samp, div, p, pre) { margin: 0; padding: 0; font-size: inherit; unicode-bidi: normal }
table { min-width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 8px 10px; border-bottom: 1px solid var(--rule); text-align: start; vertical-align: top }
th { background: var(--raised) }
td.figure { white-space: nowrap }
td.prose { min-width: 11em }
td img:not(.emoji, .formula, .in-line) { min-width: 48px; margin: 0 }
:is(td, th) > :is(p, div, ul, ol, h2, h3, h4, h5, h6) { margin-block: 0 4px; font-size: inherit }
.wide > math { width: max-content; min-width: 100%; padding: 4px 0 }`

const OFFERS = `
.offer { display: flex; flex-wrap: wrap; gap: 12px 8px; clear: both; margin: 1.2rem 0; font-size: max(14px, 0.8rem); -webkit-user-select: none; user-select: none }
.offer:empty { display: none }
.offer p { display: flex; gap: 12px; width: 100%; margin: 0; padding: 14px 16px; border-radius: 16px; background: var(--raised); color: var(--muted) }
.offer b { display: block; color: var(--text); font-weight: 500 }
button { display: flex; flex: auto; gap: 8px; align-items: center; justify-content: center; min-height: 48px; padding: 8px 20px; border: 0 }
button { border-radius: 24px; background: var(--tonal); color: var(--onTonal); font: inherit; font-weight: 500; cursor: pointer }
button.main { background: var(--accent); color: var(--onAccent) }
button[aria-busy=true]::before { border: 2px solid; border-top-color: transparent; border-radius: 50%; background: none; -webkit-mask: none }
button[aria-busy=true]::before { box-sizing: border-box; animation: spin 1s linear infinite }
@keyframes spin { to { rotate: 1turn } }`

const LARGE_SCREENS = `
@media (min-width: 720px) {
  html { --gutter: 40px }
  h1 { font-size: calc(20px + 1rem) }
  h1.long { font-size: calc(14px + 1rem) }
  .lead { margin-top: 16px }
  .lead > img { border-radius: 16px }
  button { flex: none }
}`

export const RULES = [FRAME, TEXT, PICTURES, HEAD, WIDE_BLOCKS, OFFERS, LARGE_SCREENS].join('')

/** The styles that follow the settings. The page can take new ones without loading again. */
export function lookRules({ colors, dark, textSize, lineHeight, font, insets }: PageLook): string {
  const declarations = [
    ...Object.entries(colors).map(([name, color]) => `--${name}: ${color.replace(/[^\w#(),.% ]/g, '')}`),
    `--top: ${Number(insets.top)}px; --bottom: ${Number(insets.bottom)}px; --line-height: ${Number(lineHeight)}`,
    dark ? '--formula-filter: invert(0.9) contrast(1.25); --formula-blend: screen' : '--formula-filter: none; --formula-blend: multiply',
    `color-scheme: ${dark ? 'dark' : 'light'}`,
    `font: ${Number(textSize)}px ${font === 'serif' ? SERIF : SANS}`
  ]
  return `html { ${declarations.join('; ')} }`
}
