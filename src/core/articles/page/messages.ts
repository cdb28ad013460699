import * as v from 'valibot'

import type { MessageFromPage } from '@/src/types/page'

const index = v.pipe(v.number(), v.integer(), v.minValue(0))
const share = v.pipe(v.number(), v.minValue(0), v.maxValue(1))
const text = v.string()

const MESSAGE: v.GenericSchema<string, MessageFromPage> = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('scroll'), isPastHeadline: v.boolean(), isReadingOn: v.boolean() }),
    v.object({ type: v.literal('place'), place: v.object({ paragraph: index, progress: share }) }),
    v.object({ type: v.literal('bands'), bands: v.array(v.tuple([v.number(), v.number()])) }),
    v.object({ type: v.literal('linkTapped'), url: text }),
    v.object({ type: v.literal('linkHeld'), url: v.pipe(text, v.regex(/^https?:\/\//)), label: text }),
    v.object({ type: v.literal('pictureWanted'), index }),
    v.object({
      type: v.literal('pictureTapped'),
      picture: v.object({ index, width: index, height: index, caption: text, link: v.nullable(text) })
    }),
    v.object({ type: v.literal('buttonTapped'), id: text }),
    v.object({ type: v.literal('markTapped'), id: text }),
    v.object({ type: v.literal('selection'), passage: v.nullable(v.object({ quote: text, prefix: text, suffix: text })) }),
    v.object({ type: v.literal('arrowKey'), side: v.picklist(['left', 'right']) })
  ])
)

/** Null for anything that the page's script would not have sent. */
export function readMessage(data: string): MessageFromPage | null {
  const { success, output } = v.safeParse(MESSAGE, data)
  return success ? output : null
}
