import { post } from './bridge'
import { all, closest, create } from './dom'

/** Pictures are asked for this far ahead of the screen, and stored ones are let go this far behind it. */
const REACH = '600%'
const TALLEST_IN_LINE = 64
const NARROWEST_LEAD = 240
const BLANK = 'data:image/svg+xml,'
const IN_LINE = '.emoji, .formula, .in-line'

const images = new Map<number, HTMLImageElement>()
const near = new Set<HTMLImageElement>()
const asked = new Set<HTMLImageElement>()

export function watchPictures(): void {
  const observer = new IntersectionObserver(
    (changes) => {
      for (const { target, isIntersecting } of changes.sort((one, other) => distanceOf(one) - distanceOf(other))) {
        const image = target as HTMLImageElement
        near[isIntersecting ? 'add' : 'delete'](image)
        if (isIntersecting) ask(image)
        else if (image.src.startsWith('data:') && !image.matches('.waiting, [hidden]'))
          empty(image, image.naturalWidth, image.naturalHeight)
      }
    },
    { root: document, rootMargin: `${REACH} 0px` }
  )
  for (const image of all<HTMLImageElement>('img')) {
    images.set(Number(image.dataset.picture), image)
    image.onload = () => image.currentSrc.startsWith(BLANK) || fit(image)
    image.onerror = () => showAsMissing(image)
    empty(image, Number(image.getAttribute('width')), Number(image.getAttribute('height')))
    label(image)
    observer.observe(image)
  }
}

export function showPicture(index: number, source: string | null): void {
  const image = images.get(index)
  if (!image) return
  if (!near.has(image)) asked.delete(image)
  else if (!source) showAsMissing(image)
  else image.src = source
}

/** Showing them again brings them to the observer, which asks for those that are near. */
export function retryPictures(): void {
  for (const note of all('[data-description]')) note.remove()
  for (const image of all<HTMLImageElement>('img[hidden]')) {
    empty(image, Number(image.getAttribute('width')), Number(image.getAttribute('height')))
    image.hidden = false
    if (near.has(image)) ask(image)
  }
}

export function reportTap(image: HTMLImageElement): void {
  if (image.matches('.waiting')) return
  const caption = closest(image, 'figure')?.querySelector('figcaption')?.textContent || image.title || image.alt
  const { picture, link = null } = image.dataset
  const [width, height] = image.naturalWidth ? [image.naturalWidth, image.naturalHeight] : [image.width, image.height]
  post({ type: 'pictureTapped', picture: { index: Number(picture), width, height, caption: caption.trim().replace(/\s+/g, ' '), link } })
}

function distanceOf({ boundingClientRect }: IntersectionObserverEntry): number {
  return Math.abs(boundingClientRect.top)
}

function ask(image: HTMLImageElement): void {
  if (!asked.has(image)) post({ type: 'pictureWanted', index: Number(image.dataset.picture) })
  asked.add(image)
}

/** Leaves a blank of the picture's size, or of a likely one. */
function empty(image: HTMLImageElement, width: number, height: number): void {
  const size = width && height ? `width='${width}' height='${height}'` : "width='900' height='600'"
  asked.delete(image)
  image.classList.add('waiting')
  image.src = BLANK + encodeURIComponent(`<svg xmlns='http://www.w3.org/2000/svg' ${size}/>`)
}

/** Settles what could only be guessed before the picture's size was known. */
function fit(image: HTMLImageElement): void {
  const { naturalWidth, naturalHeight, classList } = image
  classList.remove('waiting')
  if (naturalHeight > TALLEST_IN_LINE && !image.hasAttribute('height') && !image.hasAttribute('width')) classList.remove('in-line')
  classList.toggle('small', naturalWidth < NARROWEST_LEAD)
  classList.toggle('broad', naturalWidth > 1.5 * naturalHeight)
  label(image)
}

function label(image: HTMLImageElement): void {
  const opensViewer = !image.matches(`${IN_LINE}, a[href] img, .video img`)
  if (opensViewer) image.setAttribute('role', 'button')
  if (opensViewer) image.tabIndex = 0
  if (image.alt.trim()) return
  const needsName = opensViewer || closest(image, 'a[href]')?.textContent.trim() === ''
  // An empty description would say that the picture is decoration.
  if (!needsName) return image.setAttribute('alt', '')
  image.removeAttribute('alt')
  image.setAttribute('aria-label', image.title || (document.documentElement.dataset.pictureLabel ?? ''))
}

function showAsMissing(image: HTMLImageElement): void {
  if (image.hidden) return
  const description = image.alt || (image.matches('.emoji') ? '' : (document.documentElement.dataset.pictureLabel ?? ''))
  image.hidden = true
  image.after(create('span', { class: image.matches('.emoji, .formula') ? 'missing-in-line' : 'missing', 'data-description': description }))
}
