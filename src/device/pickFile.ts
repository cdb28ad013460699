import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import type { PickedFile } from '@/src/types/device'

export async function pickFile(): Promise<PickedFile | null> {
  // OPML has no dependable media type, so a narrower filter would grey out real files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })
  const asset = assets?.[0]
  if (!asset) return null
  const file = asset.file ?? new File(asset.uri)
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
}
