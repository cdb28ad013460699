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

/** The audio, video or image type of a file, or '' when it is none of these. */
export function mediaType(url: string, statedType: string): string {
  const path = url.replace(/[?#].*/, '')
  const byExtension = TYPES_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? ''
  // Some generators call every enclosure audio/mpeg, pictures included.
  if (byExtension.startsWith('image/')) return byExtension
  return /^(?:audio|video|image)\/[\w.+-]+/.exec(statedType.toLowerCase())?.[0] ?? byExtension
}
