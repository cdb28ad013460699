import type { Http } from '@/src/core/http/client'
import type { EncodedText } from '@/src/core/parsing/decode'
import type { Device } from '@/src/types/device'
import type { ImportChoice, ImportPreview, ImportSummary } from '@/src/types/imports'
import type { SiteLogin } from '@/src/types/records'
import { typedAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { pickBytes } from '@/src/utils/pickBytes'

import { previewOf } from './preview'
import { storeChoice, type StoreParts } from './store'

export interface Imports {
  previewAddress(address: string, login?: SiteLogin): Promise<ImportPreview>
  /** Null when the user picks nothing. */
  previewFile(): Promise<ImportPreview | null>
  /** Fetches nothing, which leaves the new feeds due. Importing the same again changes nothing. */
  add(choice: ImportChoice, onProgress?: (share: number) => void): Promise<ImportSummary>
}

interface Parts extends StoreParts, Pick<Device, 'sharing' | 'openSqlFile'> {
  http: Http
}

export function createImports(parts: Parts): Imports {
  const { db, http, sharing, clock, openSqlFile } = parts

  async function preview(document: EncodedText): Promise<ImportPreview> {
    const { readImportFile } = await import('./read')
    return previewOf(db, await readImportFile(document, { openSqlFile, yieldToScreen: clock.yieldToScreen }), clock.yieldToScreen)
  }

  return {
    add: (choice, onProgress = () => {}) => storeChoice(parts, choice, onProgress),

    async previewAddress(typed, login) {
      const address = typedAddress(typed)
      if (!address) throw new Failure('badAddress')
      return preview(await http.get(address, { limitMb: LIMITS.opmlMb, login }))
    },

    async previewFile() {
      const bytes = await pickBytes(sharing, LIMITS.importMb)
      return bytes && preview({ bytes })
    }
  }
}
