import { File, Paths } from 'expo-file-system'
import { canOpenURL, openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync as canCompose } from 'expo-mail-composer'
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { Sharing } from '@/src/types/device'
import { webAddress } from '@/src/utils/address'

import { copy } from './clipboard'
import { writing } from './diskFull'
import { readPart } from './files'
import { pickDocument } from './pickFile'

async function open(url: string): Promise<boolean> {
  try {
    // The system answers only for the schemes that app.json declares.
    if (!webAddress(url) && !(await canOpenURL(url))) return false
    return await openURL(url)
  } catch {
    return false
  }
}

export const sharing: Sharing = {
  open,
  async showShareSheet(message) {
    await Share.share({ message })
  },
  async composeMail({ subject, body }) {
    // On iOS the composer is Apple Mail's, and other clients answer only to a link.
    if (!(await canCompose())) return open(`mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`)
    await composeAsync({ subject, body })
    return true
  },
  copy,
  async exportFile({ name, mimeType, parts }) {
    const file = new File(Paths.cache, name)
    await writing(() => file.create({ overwrite: true }))
    for await (const part of parts) await writing(() => file.write(part, { append: true }))
    await shareAsync(file.uri, { mimeType })
  },
  takeIncoming() {
    // Resolving the payloads would fetch a shared address before the user has asked for anything.
    const texts = getSharedPayloads().map(({ value }) => value)
    clearSharedPayloads()
    return texts
  },
  async pickFile() {
    const picked = await pickDocument()
    if (!picked) return null
    const file = new File(picked.uri)
    return { size: file.size, bytes: (start = 0, count = file.size) => readPart(file, start, count) }
  }
}
