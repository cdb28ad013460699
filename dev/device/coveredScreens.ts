/** On a phone a covered screen keeps its size. In a browser it loses it, and a list whose rows measure nothing mounts them all. */
export function keepCoveredScreensLaidOut(): void {
  const sheet = new CSSStyleSheet()
  sheet.replaceSync('[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }')
  document.adoptedStyleSheets.push(sheet)
}
