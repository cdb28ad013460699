import clipboard from 'expo-clipboard/build/ExpoClipboard'
import picker from 'expo-document-picker/build/ExpoDocumentPicker'
import { File, Paths } from 'expo-file-system'
import mail from 'expo-mail-composer/build/ExpoMailComposer'
import sheet from 'expo-sharing/build/SharingNativeModule'
import { Linking, Platform, Share } from 'react-native'

import { sharing } from '@/src/device/sharing'

const LETTER = { subject: 'Q&A', body: 'One\nTwo' }

beforeEach(() => {
  jest.clearAllMocks()
  Linking.openURL.mockResolvedValue(true)
  Linking.canOpenURL.mockResolvedValue(true)
})

test('a missing app is reported, whether the system says no or throws', async () => {
  Linking.canOpenURL.mockImplementation(async () => (Platform.OS === 'ios' ? Promise.reject(new Error('Unable to open URL')) : false))
  expect([await sharing.open('tg://msg_url'), await sharing.open('https://site.example/')]).toEqual([false, true])
  Linking.openURL.mockRejectedValue(new Error('No Activity found'))
  expect(await sharing.open('https://site.example/')).toBe(false)
})

test('mail goes to the composer, else to whichever app takes mail links', async () => {
  Object.assign(mail, { isAvailableAsync: async () => true, composeAsync: jest.fn() })
  expect(await sharing.composeMail(LETTER)).toBe(true)
  expect(mail.composeAsync).toHaveBeenCalledWith(LETTER)
  mail.isAvailableAsync = async () => false
  expect(await sharing.composeMail(LETTER)).toBe(true)
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:?subject=Q%26A&body=One%0ATwo')
  Linking.canOpenURL.mockResolvedValue(false)
  expect(await sharing.composeMail(LETTER)).toBe(false)
})

test('text goes to the clipboard, and to the share sheet as a message, since Android drops a url', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })
  await sharing.showShareSheet('Tides')
  await sharing.copy('Tides')
  expect(share).toHaveBeenCalledWith({ message: 'Tides' })
  expect(clipboard.setStringAsync).toHaveBeenCalledWith('Tides', {})
})

test('an export replaces the last one, and is whole when it is handed over', async () => {
  const handedOver = []
  sheet.shareAsync = async (uri, { mimeType }) => handedOver.push([await new File(uri).text(), mimeType])
  for (const parts of [['old'], ['a', 'é']]) await sharing.exportFile({ name: 'list.opml', mimeType: 'text/x-opml', parts })
  expect(handedOver[1]).toEqual(['aé', 'text/x-opml'])
})

test('any kind of file can be picked, or none', async () => {
  const file = new File(Paths.cache, 'picked')
  file.write('four')
  picker.getDocumentAsync = jest.fn(async () => ({ canceled: false, assets: [{ uri: file.uri, name: 'picked' }] }))
  expect((await sharing.pickFile()).size).toBe(4)
  expect(picker.getDocumentAsync.mock.lastCall[0]).toMatchObject({ type: ['*/*'], copyToCacheDirectory: true })
  picker.getDocumentAsync = async () => ({ canceled: true, assets: null })
  expect(await sharing.pickFile()).toBeNull()
})
