import { filetypeinfo } from 'magic-bytes.js'

export const BYTES_TO_JUDGE = 1024

function recognise(head: Uint8Array): { mime: string; extension: string } | null {
  const { mime, extension } = filetypeinfo(head)[0] ?? {}
  return mime && extension ? { mime, extension } : null
}

/** The extension for a picture that starts with these bytes, or null when it is not a picture. */
export function imageExtension(head: Uint8Array): string | null {
  const type = recognise(head)
  if (type?.mime.startsWith('image/')) return type.extension
  const firstElement = /<([a-z]+)/i.exec(String.fromCharCode(...head))?.[1]
  return firstElement === 'svg' ? 'svg' : null
}

/** The same for an episode. iOS picks its decoder by the extension, and servers' names and types are often wrong. */
export function mediaExtension(head: Uint8Array, declaredType: string): string | null {
  const isVideo = declaredType.startsWith('video/')
  const type = recognise(head)
  if (type?.extension === 'mp4') return isVideo ? 'mp4' : 'm4a'
  if (type?.extension === 'mkv') return 'webm'
  if (type?.mime.endsWith('/ogg')) return 'ogg'
  if (type && /^(audio|video)\//.test(type.mime)) return type.extension
  // Many MP3 files start with padding or a frame that has no signature, so unknown bytes pass as long as they are not text.
  const isText = head.every((byte) => byte >= 0x20 || (byte >= 0x09 && byte <= 0x0d))
  if (isText || type) return null
  return isVideo ? 'mp4' : 'mp3'
}
