import { chromium } from '@playwright/test'

import { launchOptions } from '@/e2e/support/chromium'

interface Colours {
  sack: string
  flap: string
}

interface Picture {
  size: number
  /** The share of the picture's height that the mark takes. */
  scale: number
  colours: Colours
  /** The corner radius of a teal ground, as a percentage. Without it the ground is clear. */
  ground?: number
}

const TEAL = '#00696e'
const ON_TEAL: Colours = { sack: '#fff8ea', flap: '#ffb545' }
const plain = (colour: string): Colours => ({ sack: colour, flap: colour })

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.7, colours: ON_TEAL, ground: 0 },
  // Launchers show only a circle of 61% for certain.
  'adaptive-foreground': { size: 1024, scale: 0.46, colours: ON_TEAL },
  'adaptive-monochrome': { size: 1024, scale: 0.46, colours: plain('#fff') },
  notification: { size: 96, scale: 0.92, colours: plain('#fff') },
  'splash-light': { size: 1024, scale: 0.8, colours: { ...ON_TEAL, sack: TEAL } },
  'splash-dark': { size: 1024, scale: 0.8, colours: { ...ON_TEAL, sack: '#4cd9e2' } },
  favicon: { size: 96, scale: 0.82, colours: ON_TEAL, ground: 22 },
  mark: { size: 384, scale: 1, colours: plain(TEAL) }
}

const BUCKLES = 'M35 35V47M65 35V47'

/** A pack that carries feed waves, in a square of 100. Its seams are cut out, so that it also works in one colour. */
function mark({ sack, flap }: Colours): string {
  return `
    <mask id="seams" fill="none" stroke="#000">
      <rect width="100" height="100" fill="#fff" stroke="none" />
      <path d="M16.25 30Q16.25 43.5 32 43.5H68Q83.75 43.5 83.75 30M16.25 50V100M83.75 50V100" stroke-width="3.5" />
      <path d="${BUCKLES}" stroke-width="12" />
      <path d="M38.5 74A15 15 0 0 1 53.5 89M38.5 63A26 26 0 0 1 64.5 89" stroke-width="6" />
      <circle cx="40" cy="87.5" r="4.5" fill="#000" stroke="none" />
    </mask>
    <g fill="${sack}" mask="url(#seams)">
      <path d="M39 15V11A8 8 0 0 1 47 3H53A8 8 0 0 1 61 11V15" fill="none" stroke="${sack}" stroke-width="5.5" />
      <rect x="5" y="56" width="90" height="31" rx="7" />
      <path d="M18 38H82V87A13 13 0 0 1 69 100H31A13 13 0 0 1 18 87Z" />
      <path d="M18 30A18 18 0 0 1 36 12H64A18 18 0 0 1 82 30V37Q79 43.5 68 43.5H32Q21 43.5 18 37Z" fill="${flap}" />
    </g>
    <path d="${BUCKLES}" stroke="${sack}" stroke-width="5.5" />`
}

function svg({ size, scale, colours, ground }: Picture): string {
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 100 100" stroke-linecap="round" style="display: block">
      ${ground === undefined ? '' : `<rect width="100" height="100" rx="${ground}" fill="${TEAL}" />`}
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark(colours)}</g>
    </svg>`
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions)
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } })
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(svg(picture))
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void drawIcons()
