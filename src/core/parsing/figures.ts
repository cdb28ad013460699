import { LIMITS } from '@/src/utils/limits'

import type { Entry, Picture } from './entry'
import { pictureKey } from './pictureKey'
import { isPicture, picturesIn } from './pictures'
import { escapeHtml, shorten } from './text'

export function attachedPictures({ mediaPictures, attachments }: Entry): Picture[] {
  const enclosed = attachments.filter(({ url, type }) => type.startsWith('image/') && isPicture(url))
  return mediaPictures.concat(enclosed.map(({ url }) => ({ url, description: '' }))).slice(0, LIMITS.imagesPerArticle)
}

/** Appends the attached pictures that the text does not show at any size. */
export function withFigures(html: string, pictures: Picture[], baseUrl: string): string {
  // A lone picture is the item's lead picture, and needs a figure only for its description.
  if (pictures.length < 2 && !pictures[0]?.description) return html
  const distinct = new Map<string, Picture>()
  for (const picture of pictures) {
    const key = pictureKey(picture.url)
    if (!distinct.get(key)?.description) distinct.set(key, picture)
  }
  const shown = new Set(picturesIn(html, baseUrl, LIMITS.imagesPerArticle).map(pictureKey))
  const isGallery = distinct.size > 1
  // Beside a text with pictures, the attached ones are mostly crops of those under other names.
  const isWanted = ({ description }: Picture): boolean => (shown.size > 0 ? isGallery && !!description : isGallery || !!description)
  return html + [...distinct].map(([key, picture]) => (isWanted(picture) && !shown.has(key) ? figureOf(picture) : '')).join('')
}

function figureOf({ url, description }: Picture): string {
  const caption = escapeHtml(shorten(description, LIMITS.descriptionLength))
  return `<figure><img src="${escapeHtml(url)}" alt="${caption}">${caption && `<figcaption>${caption}</figcaption>`}</figure>`
}
