import { router } from 'expo-router'

import { routeForLink } from '@/src/core/exchange/incomingLinks'
import { copy } from '@/src/device/clipboard'
import { pickDocument } from '@/src/device/pickFile'
import type { Sharing } from '@/src/types/device'

import { record } from '../log'
import { switches } from '../switches'

function canOpen(url: string): boolean {
  const { bluesky, telegram, mail } = switches.get()
  const installed: Record<string, boolean> = { 'http:': true, 'https:': true, 'bluesky:': bluesky, 'tg:': telegram, 'mailto:': mail }
  return installed[URL.parse(url)?.protocol ?? ''] ?? false
}

const incoming: string[] = []

/** As a phone does, holds what another app shares and opens the app with a link that says so. */
export function shareToApp(text: string): void {
  incoming.push(text)
  router.navigate(routeForLink('haversack://expo-sharing'))
}

export const sharing: Sharing = {
  async open(url) {
    if (!canOpen(url)) return false
    record('link', url)
    return true
  },
  showShareSheet: async (message) => record('share', message),
  async composeMail({ subject, body }) {
    if (!switches.get().mail) return false
    record('mail', `${subject}\n\n${body}`)
    return true
  },
  async copy(text) {
    await copy(text)
    record('copy', text)
  },
  async exportFile({ name, mimeType, parts }) {
    const href = URL.createObjectURL(new Blob(await Array.fromAsync(parts), { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
    record('export', name)
  },
  takeIncoming: () => incoming.splice(0),
  async pickFile() {
    const file = (await pickDocument())?.file
    if (!file) return null
    return {
      size: file.size,
      bytes: async (start = 0, count = file.size) => new Uint8Array(await file.slice(start, start + count).arrayBuffer())
    }
  }
}
