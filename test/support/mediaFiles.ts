const uint32 = (value) => Buffer.from([24, 16, 8, 0].map((shift) => (value >>> shift) & 255))
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)))

/** An MP3 of silent frames, whose ID3 tag holds chapters given as `{ title: second }`. */
export function mp3WithChapters(chapters, frameCount = 20) {
  const frame = (id, body) => join(id, uint32(body.length), [0, 0], body)
  const tag = join(
    ...Object.entries(chapters).map(([title, second], index) => {
      const name = frame('TIT2', join([1, 0xff, 0xfe], Buffer.from(title, 'utf16le')))
      return frame('CHAP', join(`c${index}\0`, uint32(second * 1000), uint32(second * 1000 + 1), uint32(-1), uint32(-1), name))
    })
  )
  const size = [21, 14, 7, 0].map((shift) => (tag.length >> shift) & 127)
  return join('ID3', [3, 0, 0], size, tag, Buffer.alloc(417 * frameCount, join([0xff, 0xfb, 0x90, 0], Buffer.alloc(413))))
}

/** An MP4 whose chapter list comes after its sound, as most encoders write it. */
export function mp4WithChapters(chapters, soundBytes = 2000) {
  const box = (type, ...parts) => join(uint32(join(...parts).length + 8), type, ...parts)
  const entries = Object.entries(chapters).map(([title, second]) =>
    join(uint32(Math.floor((second * 1e7) / 2 ** 32)), uint32(second * 1e7), [Buffer.byteLength(title)], title)
  )
  const list = box('chpl', [1, 0, 0, 0], uint32(0), [entries.length], ...entries)
  return join(box('ftyp', 'M4A ', uint32(0), 'isom'), box('mdat', Buffer.alloc(soundBytes)), box('moov', box('udta', list)))
}
