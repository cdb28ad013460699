const TYPES_BY_EXTENSION = new Map(
  Object.entries({
    mp3: 'audio/mpeg',
    m4a: 'audio/mp4',
    m4b: 'audio/mp4',
    aac: 'audio/aac',
    ogg: 'audio/ogg',
    oga: 'audio/ogg',
    opus: 'audio/ogg',
    flac: 'audio/flac',
    wav: 'audio/wav',
    mp4: 'video/mp4',
    m4v: 'video/mp4',
    mov: 'video/quicktime',
    webm: 'video/webm',
    ogv: 'video/ogg',
    mkv: 'video/x-matroska',
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    avif: 'image/avif'
  })
)

const STATED_TYPE = /^(?:audio|video|image)\/[\w.+-]{1,100}/
const PLAYS_ON_BOTH_PHONES = /^(?:audio\/(?:x-)?(?:mpeg|mp[34]|m4[ab]|aac|flac|wav)|video\/(?:x-)?(?:mp4|m4v|quicktime))$/

/** The audio, video or image type of a file, or '' when it is none of these. */
export function mediaType(url: string, statedType: string): string {
  const byExtension = typeByExtension(url)
  const stated = STATED_TYPE.exec(statedType.toLowerCase())?.[0] ?? byExtension
  // Some generators give every enclosure one type, so the extension settles whether a file is a picture.
  return byExtension && (byExtension.startsWith('image/') || stated.startsWith('image/')) ? byExtension : stated
}

/** iOS plays no Ogg, WebM or Matroska. */
export function playsOnBothPhones({ url, type }: { url: string; type: string }): boolean {
  return PLAYS_ON_BOTH_PHONES.test(typeByExtension(url) || type)
}

function typeByExtension(url: string): string {
  const path = url.split('?', 1)[0].split('#', 1)[0]
  return TYPES_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? ''
}
