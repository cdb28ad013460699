import { Platform } from 'react-native'

import native from '@/node_modules/expo-file-system/src/ExpoFileSystem'
import { documents, files } from '@/src/device/files'
import { MEGABYTE } from '@/src/utils/limits'

const NO_SPACE = Platform.OS === 'ios' ? 'Auf dem Volume ist nicht genügend Platz.' : 'write failed: ENOSPC (No space left on device)'

function failOnce(method, message) {
  jest.spyOn(native.FileSystemFile.prototype, method).mockImplementationOnce(() => {
    throw new Error(message)
  })
}

test('files are written, appended to, read, moved, listed and removed', async () => {
  await files.append('partial/9', Uint8Array.of(1, 2))
  await files.append('partial/9', Uint8Array.of(3, 4))
  await files.write('episodes/9.mp3', Uint8Array.of(0))
  await files.move('partial/9', 'episodes/9.mp3')
  expect([...(await files.readBytes('episodes/9.mp3', 1, 9))]).toEqual([2, 3, 4])
  expect([await files.size('partial/9'), await files.list('episodes'), await files.list('nowhere')]).toEqual([null, ['episodes/9.mp3'], []])
  for (const path of ['episodes/9.mp3', 'episodes/9.mp3']) await files.remove(path)
  expect(await files.list('episodes')).toEqual([])
})

test('a file is read as text and as Base64, and reading one that has vanished rejects', async () => {
  await files.write('articles/1.html', new TextEncoder().encode('Café'))
  expect([await files.readText('articles/1.html'), await files.readBase64('articles/1.html')]).toEqual(['Café', 'Q2Fmw6k='])
  await files.remove('articles/1.html')
  for (const read of [files.readText, files.readBase64, files.readBytes]) await expect(read('articles/1.html', 0, 1)).rejects.toThrow()
})

test('downloads lie in the folder that system backups leave out, and a folder is not listed as a file', async () => {
  await files.write('images/inner/1.png', Uint8Array.of(1))
  expect([await documents.size('media/images/inner/1.png'), await files.list('images')]).toEqual([1, []])
})

describe.each([
  ['write', 'write', () => files.write('partial/1', Uint8Array.of(1))],
  ['append', 'write', () => files.append('partial/1', Uint8Array.of(1))],
  ['move', 'move', () => files.move('partial/1', 'episodes/1.mp3')]
])('a failed %s', (_, method, act) => {
  test('says so when the disk is full', async () => {
    native.availableDiskSpace = MEGABYTE
    failOnce(method, NO_SPACE)
    await expect(act()).rejects.toMatchObject({ problem: { code: 'diskFull' } })
  })

  test('keeps any other reason', async () => {
    native.availableDiskSpace = 900 * MEGABYTE
    failOnce(method, 'Permission denied')
    await expect(act()).rejects.toThrow('Permission denied')
  })
})
