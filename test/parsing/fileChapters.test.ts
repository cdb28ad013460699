import { readFileChapters } from '@/src/core/parsing/fileChapters'

import { mp3WithChapters, mp4WithChapters } from '../support/mediaFiles'

const CHAPTERS = { Marées: 0, 'Q & A': 1200.5 }

async function read(bytes) {
  let bytesRead = 0
  const chapters = await readFileChapters({
    size: bytes.length,
    read: async (start, count) => ((bytesRead += count), bytes.subarray(start, start + count))
  })
  return { chapters, share: bytesRead / bytes.length }
}

test.each([
  ['MP3', () => mp3WithChapters(CHAPTERS, 50_000)],
  ['MP4', () => mp4WithChapters(CHAPTERS, 20_000_000)]
])('reads the chapters of an %s from a small part of the file', async (_, file) => {
  const { chapters, share } = await read(file())
  expect(chapters).toEqual([
    { startSec: 0, title: 'Marées' },
    { startSec: 1200.5, title: 'Q & A' }
  ])
  expect(share).toBeLessThan(0.05)
})

test.each([
  ['has no chapters', mp3WithChapters({})],
  ['is cut inside its tag', mp3WithChapters(CHAPTERS).subarray(0, 30)],
  ['is not media', Buffer.from('<html>Sign in</html>')],
  ['is empty', Buffer.alloc(0)]
])('finds none in a file that %s', async (_, bytes) => {
  expect((await read(bytes)).chapters).toEqual([])
})
