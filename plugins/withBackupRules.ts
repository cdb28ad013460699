import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins'
import { join } from 'node:path'

const excluded = (domain: string, ...paths: string[]): XML.XMLObject[] => paths.map((path) => ({ $: { domain, path } }))

// The key to SecureStore never leaves the phone, so a restored copy could not be read.
const transfer = { exclude: [...excluded('file', 'media', 'local'), ...excluded('sharedpref', 'SecureStore.xml')] }
// Android stops backing up an app that holds over 25 MB, so the automatic backup stands in for the database.
const cloud = { exclude: [...transfer.exclude, ...excluded('file', 'SQLite')] }

export const RULE_FILES = {
  // Up to Android 11.
  backup_rules: { 'full-backup-content': cloud },
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': cloud, 'device-transfer': transfer } }
}

/** Says what Android's backup leaves out. */
const withBackupRules: ConfigPlugin = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      for (const [name, xml] of Object.entries(RULE_FILES)) await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml })
      return mod
    }
  ])
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:fullBackupContent'] = '@xml/backup_rules'
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return mod
  })
}

export default withBackupRules
