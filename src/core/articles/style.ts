import type { ReaderFont } from '@/src/types/settings'

export interface PageLook {
  colors: { background: string; text: string; muted: string; accent: string; raised: string; rule: string }
  dark: boolean
  textSize: number
  font: ReaderFont
  direction: 'ltr' | 'rtl'
}

const SANS = 'system-ui, -apple-system, Roboto, "Noto Sans", sans-serif'
const SERIF = 'ui-serif, Charter, Georgia, "Noto Serif", serif'

const stackedRows = (table: string): string => `
${table}, ${table} > *, ${table} > * > tr > * { display: block; border: 0; overflow-wrap: anywhere }
${table} > * > tr { display: grid; grid-template-columns: repeat(auto-fit, minmax(6.5em, 1fr)); border-bottom: 1px solid var(--rule) }
${table} > * > .labels { display: none }
${table} [data-label]::before { content: attr(data-label); display: block; color: var(--accent); font-size: 0.85em; font-weight: 600 }`

// A sideways drag turns the page, so everything wraps and nothing scrolls that way.
const RULES = `
* { box-sizing: border-box }
html { background: var(--background); color: var(--text); -webkit-text-size-adjust: 100%; --gutter: 20px }
body { margin: 0 }
main { max-width: 720px; margin: 0 auto; padding: 0 var(--gutter) 64px; line-height: 1.6; overflow-wrap: anywhere; overflow-x: clip }

.lead { margin: 0 }
.lead > img { width: calc(100% + 2 * var(--gutter)); max-width: none; margin: 0 calc(-1 * var(--gutter)); border-radius: 0 }
.cropped { max-height: 50vh; object-fit: cover; object-position: 50% 30% }
.artwork { width: 112px; height: 112px; margin: 0 0 20px; border-radius: 16px; object-fit: cover }
header { margin-bottom: 1.2rem; padding: 24px 0 1rem; border-bottom: 1px solid var(--rule) }
.source, .byline, figcaption, table, .missing, .embed, .player { font-family: ${SANS}; font-size: max(12px, 0.8rem); line-height: 1.45 }
.source { margin: 0; color: var(--accent); font-weight: 600 }
h1 { margin: 8px 0 12px; font-size: calc(12px + 1rem); line-height: 1.2; text-wrap: pretty; hyphens: auto; hyphenate-limit-chars: 14 }
[dir=rtl] > h1 { line-height: 1.45 }
.byline { margin: 0; color: var(--muted) }
.byline bdi { display: inline-block }

p, ul, ol, dl, details, main div { margin: 0 0 1em }
p[dir=rtl], li[dir=rtl] { line-height: 1.8 }
.text { unicode-bidi: plaintext }
h2, h3, h4, h5, h6 { margin: 1.6em 0 0.5em; font-size: 1rem; line-height: 1.3 }
h2 { font-size: 1.28rem }
h3 { font-size: 1.12rem }
a { color: var(--accent); text-decoration-thickness: 1px; text-underline-offset: 0.18em }
a[href^="seek:"] { display: inline-block; margin: 3px 0; padding: 6px 8px; border-radius: 8px; background: var(--raised) }
a[href^="seek:"] { font: 600 0.88em ${SANS}; text-decoration: none }
sup, sub { line-height: 0 }
sup a { margin: -12px -6px; padding: 12px 8px; text-decoration: none }
:target { scroll-margin-top: 30vh; border-radius: 4px; background: var(--raised) }
hr { width: 30%; margin: 2em auto; border: 0; border-top: 1px solid var(--rule) }
ul, ol { padding: 0 }
li, dd { margin-block: 0.4em; margin-inline: 1.6em 0 }
li::marker { color: var(--accent) }
dt, summary { font-weight: 600 }
blockquote { margin: 1.4em 0; padding-inline-start: 1em; border-inline-start: 3px solid var(--accent); color: var(--muted) }
:is(li, dd, blockquote) :is(li, dd, blockquote) :is(li, dd, blockquote) :is(li, dd, blockquote) * { margin-inline: 0; padding-inline: 0; border-inline: 0 }

img { display: block; max-width: 100%; height: auto; margin: 1.2rem auto; border-radius: 8px; color: var(--muted) }
img.emoji { display: inline; width: auto; height: 1.2em; margin: 0 0.05em; border-radius: 0; vertical-align: -0.2em }
/* A diagram with no ground of its own was drawn for a white page. */
img:not(.emoji):is([src$=".png"], [src$=".svg"], [src^="data:image/png"], [src^="data:image/svg"]) { background: white }
figure { margin: 1.2rem 0 }
figure img { margin-bottom: 8px }
figcaption, caption { margin: 8px 0; color: var(--muted); text-align: start }
figcaption :is(p, div) { margin: 0 }
.missing { display: block; margin: 1rem 0 8px; padding: 12px 16px; border: 1px dashed var(--rule); border-radius: 8px; color: var(--muted) }
.embed, .player { display: flex; gap: 12px; align-items: center; min-height: 56px; margin: 1.2rem 0; padding: 8px 20px }
.embed, .player { border-radius: 12px; background: var(--raised); font-size: 0.9rem; font-weight: 600; text-decoration: none }
.embed::before { content: ""; width: 18px; height: 16px; border: 2px solid; border-top-width: 5px; border-radius: 3px }
.player::before { content: ""; width: 15px; height: 18px; background: currentColor; clip-path: polygon(0 0, 100% 50%, 0 100%) }

pre, code, kbd, samp { border-radius: 4px; background: var(--raised); font-family: ui-monospace, Menlo, monospace }
code, kbd, samp { padding: 0.1em 0.3em; font-size: 0.85em; unicode-bidi: plaintext }
pre { margin: 1.2rem 0; padding: 14px 16px; border-radius: 12px; font-size: max(12px, 0.76rem); line-height: 1.5; white-space: break-spaces; tab-size: 2 }
pre :is(code, kbd, samp, div) { margin: 0; padding: 0; font-size: inherit }
table { width: 100%; margin: 1.2rem 0; border-collapse: collapse; font-variant-numeric: tabular-nums; overflow-wrap: break-word }
th, td { padding: 8px 0.3em; border-bottom: 1px solid var(--rule); text-align: start; vertical-align: top }
th { background: var(--raised) }
td > :is(img, p, div, table) { margin-block: 0 4px }
math { max-width: 100%; overflow: auto hidden }
${stackedRows('.widest')}

@media (max-width: 719px) { ${stackedRows('.wide')} }
@media (min-width: 720px) {
  html { --gutter: 40px }
  h1 { font-size: calc(20px + 1rem) }
  .lead > img { margin-top: 24px; border-radius: 16px }
}`

export function styleSheet({ colors, dark, textSize, font }: PageLook): string {
  const palette = Object.entries(colors).map(([name, color]) => `--${name}: ${color.replace(/[^\w#(),.% ]/g, '')}`)
  const type = `font: ${Number(textSize)}px ${font === 'serif' ? SERIF : SANS}`
  return `html { ${palette.join('; ')}; color-scheme: ${dark ? 'dark' : 'light'}; ${type} }${RULES}`
}
