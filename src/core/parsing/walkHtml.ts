import { type Handler, Parser } from 'htmlparser2'

const CHARACTERS_PER_STEP = 16 * 1024
// The parser's work for each tag grows with the number that are open.
const DEEPEST_NESTING = 2000

/** Goes through HTML of any size a piece at a time, and builds no tree. False when it gave up at absurdly deep nesting. */
export async function walkHtml(
  html: string,
  handler: Pick<Handler, 'onopentag' | 'ontext' | 'onclosetag'>,
  yieldToScreen: () => Promise<void>
): Promise<boolean> {
  let depth = 0
  const parser = new Parser({
    ...handler,
    onopentagname: () => void depth++,
    onclosetag(name, isImplied) {
      depth--
      handler.onclosetag(name, isImplied)
    }
  })
  for (let start = 0; start < html.length; start += CHARACTERS_PER_STEP) {
    parser.write(html.slice(start, start + CHARACTERS_PER_STEP))
    if (depth > DEEPEST_NESTING) return false
    await yieldToScreen()
  }
  parser.end()
  return true
}
