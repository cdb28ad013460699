import { createHash } from 'node:crypto'

import { sha256 as inNode } from '@/dev/inspect/sha256'
import { sha256 } from '@/src/device/sha256'
import { checksumOf } from '@/src/utils/hash'

const mockDigest = jest.fn((algorithm, output, data) => output.set(createHash(algorithm.replace('-', '')).update(data).digest()))

jest.mock('expo-crypto/build/ExpoCrypto', () => ({ digest: (...args) => mockDigest(...args) }))
jest.mock('expo-crypto/build/aes', () => ({}))

test('checksums asked for together are each of their own bytes, and the same as in Node', async () => {
  const contents = ['<item>Tide</item>', '<item>港</item>', new TextEncoder().encode('..<item>Tide</item>..').subarray(2, -2)]
  const checksums = await Promise.all(contents.map((content) => checksumOf(content, sha256)))
  for (const [index, content] of contents.entries()) expect(checksums[index]).toBe(await checksumOf(content, inNode))
  expect(checksums[0]).toBe(checksums[2])
  expect(checksums[0]).not.toBe(checksums[1])
})

test('a native failure rejects, and is not taken for a checksum', async () => {
  mockDigest.mockImplementationOnce(() => {
    throw new Error('NoSuchAlgorithmException')
  })
  await expect(checksumOf('Tide', sha256)).rejects.toThrow('NoSuchAlgorithm')
})
