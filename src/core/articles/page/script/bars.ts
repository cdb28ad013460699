import { postIfChanged } from './bridge'
import { inset } from './dom'

/** A finger wobbles by less. */
const DELIBERATE_SCROLL = 32

/** How far the reader has scrolled without turning round. Down is positive. */
let travelled = 0
let isReadingOn = false

export function noteScroll(by: number): void {
  travelled = by * travelled > 0 ? travelled + by : by
  if (Math.abs(travelled) > DELIBERATE_SCROLL) isReadingOn = travelled > 0
}

export function askForBars(): void {
  travelled = 0
  isReadingOn = false
  reportScroll()
}

export function reportScroll(): void {
  const isAtEitherEnd = scrollY < inset('top') || scrollY + innerHeight > document.documentElement.scrollHeight - DELIBERATE_SCROLL
  const headline = document.querySelector('h1') ?? document.querySelector('header')
  const isPastHeadline = (headline?.getBoundingClientRect().bottom ?? 0) < inset('top')
  postIfChanged({ type: 'scroll', isPastHeadline, isReadingOn: isReadingOn && !isAtEitherEnd })
}
