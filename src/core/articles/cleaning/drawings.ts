import { toBase64 } from '@exodus/bytes/base64.js'
import sanitizeHtml from 'sanitize-html'

import { element, type HtmlElement } from '../tree'

const LARGEST_ICON_POINTS = 64
const LONGEST_DRAWING = 500_000
const SHAPE = /<(circle|ellipse|image|line|path|polygon|polyline|rect|text)\b/g

const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: `svg g defs symbol use switch style title circle ellipse image line path polygon polyline rect text textPath tspan
    clipPath marker mask pattern linearGradient radialGradient stop foreignObject br div p span`.split(/\s+/),
  allowedAttributes: false,
  // This is for `style`, which inside a picture reaches nothing else.
  allowVulnerableTags: true,
  allowedSchemes: ['data'],
  parseStyleAttributes: false,
  parser: { lowerCaseTags: false, lowerCaseAttributeNames: false, recognizeSelfClosing: true },
  transformTags: { '*': (tagName, attribs) => ({ tagName, attribs: asXml(tagName, attribs) }) }
}

/** An inline drawing as a picture, in which no script runs and nothing is fetched. Icons are left out. */
export function drawingAsPicture({ attributes }: HtmlElement): HtmlElement[] {
  const { source = '', viewbox = '' } = attributes
  if (attributes['aria-hidden'] === 'true' || /icon|logo/i.test(attributes.class ?? '') || source.length > LONGEST_DRAWING) return []
  const stated = [attributes.width, attributes.height].map(pointsOf)
  const hasSize = stated.every(Boolean)
  const [width, height] = hasSize
    ? stated
    : viewbox
        .trim()
        .split(/[\s,]+/)
        .slice(2)
        .map(Number)
  const shapes = source.match(SHAPE)?.length ?? 0
  const isSmall = Math.max(...(stated.some(Boolean) ? stated.filter(Boolean) : [width, height])) <= LARGEST_ICON_POINTS
  // Icon sets draw on a large, squarish canvas, and leave the size to the site's styles.
  const isGlyph = !hasSize && shapes < 3 && !(width > 1.5 * height)
  if (shapes === 0 || isSmall || isGlyph) return []

  const src = `data:image/svg+xml;base64,${toBase64(new TextEncoder().encode(sanitizeHtml(source, OPTIONS)))}`
  const alt = attributes['aria-label'] ?? /<title[^<>]*>([^<&]*)</.exec(source)?.[1]
  const size = hasSize ? { width: String(Math.ceil(width)), height: String(Math.ceil(height)) } : {}
  return [element('img', { src, alt, ...size })]
}

export function holdsShapes(base64: string): boolean {
  try {
    return atob(base64).search(SHAPE) >= 0
  } catch {
    return false
  }
}

function pointsOf(size = ''): number {
  const [, amount, unit] = /^(\d{1,4}(?:\.\d+)?)(px|pt|r?em)?$/.exec(size) ?? []
  return Number(amount ?? 0) * (unit?.endsWith('em') ? 16 : 1)
}

/** A picture is read as XML, where one unknown prefix or bare attribute spoils the whole. */
function asXml(tag: string, attributes: sanitizeHtml.Attributes): sanitizeHtml.Attributes {
  const kept = Object.entries(attributes)
    .map(([name, value]) => [name.replace('xlink:href', 'href').replace('viewbox', 'viewBox'), value])
    .filter(([name, value]) => value && /^(?!on)[a-z][\w-]*$/i.test(name) && (name !== 'href' || /^(#|data:image\/)/.test(value)))
  return { ...Object.fromEntries(kept), ...(tag === 'svg' && { xmlns: 'http://www.w3.org/2000/svg' }) }
}
