import { escapeHtml } from '@/src/core/parsing/text'

const tag = (name, value) => (value === undefined || value === null ? '' : `<${name}>${escapeHtml(String(value))}</${name}>`)

/** An entry has any of `guid`, `title`, `link`, `date` (a time), `html`, `audio`, `video`, `bytes`, `duration`, and `more` (raw XML). */
export function rss(entries, { title = 'Field Notes', more = '' } = {}) {
  const items = entries.map(({ guid, title = `Story ${guid}`, link, date, html, audio, video, bytes = 0, duration, more = '' }) => {
    const media = audio ?? video
    const enclosure = media ? `<enclosure url="${escapeHtml(media)}" type="${audio ? 'audio/mpeg' : 'video/mp4'}" length="${bytes}"/>` : ''
    const fields = { guid, title, link, pubDate: date && new Date(date).toUTCString(), description: html, 'itunes:duration': duration }
    return `<item>${Object.entries(fields).reduce((xml, [name, value]) => xml + tag(name, value), '')}${enclosure}${more}</item>`
  })
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd" xmlns:podcast="https://podcastindex.org/namespace/1.0">
<channel>${tag('title', title)}<link>https://site.example/</link>${more}${items.join('\n')}</channel></rss>`
}

const startingWith = (signature) => (size) => Buffer.concat([Buffer.from(signature, 'hex')], size ?? 2000)
export const mp3 = startingWith('494433')
export const png = startingWith('89504e470d0a1a0a')

/** Enough text to count as a whole article. */
export function longText(subject) {
  return Array.from(
    { length: 30 },
    (_, day) => `<p>On day ${day} we walked along the ${subject}, and wrote down all that we saw there.</p>`
  ).join('')
}
