import { readImportFile } from '@/src/core/exchange/import/read'
import type { EncodedText } from '@/src/core/parsing/decode'
import type { ImportFile } from '@/src/types/imports'

import { openSqlFile } from './sqlFile'

export function inspectImportFile(document: EncodedText): Promise<ImportFile> {
  return readImportFile(document, { openSqlFile, yieldToScreen: async () => {} })
}
