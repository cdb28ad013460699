import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins'
import { join } from 'node:path'

const exclusions = {
  exclude: [
    // Android stops backing up an app that holds over 25 MB.
    { $: { domain: 'file', path: 'media' } },
    // The key to these never leaves the phone, so a restored copy could not be read.
    { $: { domain: 'sharedpref', path: 'SecureStore.xml' } }
  ]
}

const RULE_FILES = {
  // Up to Android 11.
  backup_rules: { 'full-backup-content': exclusions },
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } }
}

/** Keeps downloads and passwords out of Android's backup. */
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
