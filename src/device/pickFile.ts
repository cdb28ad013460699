import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker'

export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  // OPML has no dependable media type, so a narrower filter would grey out real files.
  return (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })).assets?.[0]
}
