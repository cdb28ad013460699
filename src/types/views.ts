export interface PageViewProps {
  /** A whole document. Changing it reloads the page. */
  html: string
  /** The page's name for screen readers. */
  label: string
  backgroundColor: string
  /** Where to start each time the page loads, from 0 (top) to 1 (bottom). */
  startAt: number
  /** Reports the distance from the top in points, and as a share of the distance that can be scrolled. */
  onScroll(offset: number, progress: number): void
  /** A tapped link, of any scheme. The page never navigates, except to its own `#fragments`. */
  onLink(url: string): void
}

/** Fills its parent with the picture of the device's video player, and has no controls of its own. */
export interface VideoViewProps {
  label: string
}
