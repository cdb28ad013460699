export interface PageViewHandle {
  postMessage(data: string): void
}

/** Shows a document that never navigates, and carries messages to and from its script. */
export interface PageViewProps {
  ref: { current: PageViewHandle | null }
  /** Changing it reloads the page. */
  html: string
  /** The page's name for screen readers. */
  label: string
  backgroundColor: string
  onMessage(data: string): void
}

/** Fills its parent with the picture of the device's video player, and has no controls of its own. */
export interface VideoViewProps {
  label: string
}
