export const CDATA_START = '<![CDATA['
export const CDATA_END = ']]>'
/** What looks like a tag inside one of these sections is none. */
export const SECTION_ENDS: Record<string, string> = { [CDATA_START]: CDATA_END, '<!--': '-->' }
