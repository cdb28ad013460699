export function all<Found extends Element = HTMLElement>(selector: string, within: ParentNode = document): Found[] {
  return [...within.querySelectorAll<Found>(selector)]
}

export function create(tag: string, attributes: Record<string, string>, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tag)
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value)
  element.append(...children)
  return element
}

export function closest(node: Node | EventTarget | null, selector: string): HTMLElement | null {
  const element = node instanceof Element ? node : node instanceof Node ? node.parentElement : null
  return element?.closest(selector) ?? null
}

/** How much of the page a bar can cover. */
export function inset(side: 'top' | 'bottom'): number {
  return parseFloat(getComputedStyle(document.documentElement).getPropertyValue(`--${side}`))
}
