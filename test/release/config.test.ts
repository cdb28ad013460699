import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { RULE_FILES } from '@/plugins/withBackupRules'
import { STORED } from '@/src/core/exchange/backup/stored'
import { LANGUAGES } from '@/src/locales/languages'

function run(tool, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return JSON.parse(execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args, '--json'], { env }))
}

const config = run('cli', 'config', '--type', 'introspect')
const { android, ios } = config._internal.modResults
const { manifest } = android.manifest
const [application] = manifest.application
const linked = run('autolinking', 'resolve', '--platform', 'android')

const attributes = (elements, name) => elements.map(({ $ }) => $[`android:${name}`])
const schemesOf = (intents) =>
  attributes(
    intents.flatMap(({ data = [] }) => data),
    'scheme'
  )

test('is Haversack on both systems, tablets included', () => {
  expect(config).toMatchObject({
    name: 'Haversack',
    android: { package: 'app.haversack.reader' },
    ios: { bundleIdentifier: 'app.haversack.reader', supportsTablet: true },
    experiments: { typedRoutes: true, reactCompiler: true }
  })
})

test('every picture that it names exists', () => {
  const pictures = readFileSync('app.json', 'utf8').match(/assets\/[\w-]+\.png/g)
  expect(pictures.filter((path) => !existsSync(path))).toEqual([])
})

test('opens its own links and feed links', () => {
  const schemes = ['haversack', 'feed', 'pcast', 'itpc']
  expect(schemesOf(application.activity[0]['intent-filter']).filter(Boolean)).toEqual(schemes)
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(expect.arrayContaining(schemes))
})

test('takes shared text and links, which open it by its own scheme', () => {
  const filters = application.activity[0]['intent-filter']
  const typesOf = ({ data = [] }) => attributes(data, 'mimeType').filter(Boolean)
  expect(filters.flatMap((filter) => typesOf(filter).map((type) => [attributes(filter.action, 'name'), type]))).toEqual([
    [['android.intent.action.SEND'], 'text/plain']
  ])
  expect(android.strings.resources.string.find(({ $ }) => $.name === 'share_into_scheme')._).toBe('haversack')
  expect(config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([{ bundleIdentifier: 'app.haversack.reader.share' }])
})

test('may ask whether Bluesky, Telegram and a mail client are installed', () => {
  const schemes = ['bluesky', 'tg', 'mailto']
  expect(schemesOf(manifest.queries[0].intent)).toEqual(schemes)
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(schemes)
})

test('reaches http sites in a release build', () => {
  expect(application.$['android:usesCleartextTraffic']).toBe('true')
  // Any other key would cancel this one.
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true })
})

test('plays and refreshes in the background, and does nothing else there', () => {
  expect(new Set(ios.infoPlist.UIBackgroundModes)).toEqual(new Set(['audio', 'processing']))
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing'])
  expect(attributes(application.service, 'foregroundServiceType')).toEqual(['mediaPlayback'])
})

test('declares a scene on iOS, without which a build from Xcode 27 crashes at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }
  ])
})

test('lets iCloud back up the settings along with the library', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})

test('asks iOS for no private data, and no entitlement but the group that its share extension writes to', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.haversack.reader'] })
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([])
})

test('asks Android only for the permissions that it uses, counting those of its Expo modules', () => {
  const ofModules = linked.modules
    .flatMap(({ projects }) => projects.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`))
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [])
  const asked = new Set([...attributes(manifest['uses-permission'], 'name'), ...ofModules])
  for (const { $ } of manifest['uses-permission']) if ($['tools:node'] === 'remove') asked.delete($['android:name'])
  expect([...asked].sort().map((name) => name.replace('android.permission.', ''))).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE'
  ])
})

test('has its own backup rules on Android, and links the module that marks the media folder on iOS', () => {
  expect(application.$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules'
  })
  const { modules } = run('autolinking', 'resolve', '--platform', 'apple')
  expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain('MediaFolderSubscriber')
})

test("Android's cloud backup carries the automatic backup in place of the database", () => {
  const { backup_rules: older, data_extraction_rules: newer } = RULE_FILES
  for (const { exclude } of [older['full-backup-content'], newer['data-extraction-rules']['cloud-backup']]) {
    expect(exclude.flatMap(({ $ }) => ($.domain === 'file' ? $.path : []))).toEqual(['media', 'local', 'SQLite'])
  }
  expect(Object.values(STORED).filter((path) => !path.startsWith('local/'))).toEqual([STORED.carried])
})

test("offers every language of the app in the system's settings", () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(expect.arrayContaining(Object.keys(LANGUAGES)))
  expect(new Set(ios.infoPlist.CFBundleLocalizations).size).toBe(40)
  expect(application.$['android:localeConfig']).toBe('@xml/locales_config')
})

test("leaves the layout's direction to the app's own language", () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false)
  expect(android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false')
  expect(application.$['android:supportsRtl']).toBe('true')
})

test.each(['android', 'ios'])(
  'builds from source every library that is patched for %s, since a prebuilt one would ignore that',
  (system) => {
    const patched = readdirSync('patches').filter((file) => readFileSync(`patches/${file}`, 'utf8').includes(`/${system}/`))
    const { buildFromSource } =
      system === 'android' ? linked.configuration : JSON.parse(readFileSync('package.json', 'utf8')).expo.autolinking.ios
    expect(buildFromSource).toEqual(patched.map((file) => file.split('+')[0]))
  }
)

test.each([
  ['expo-audio', 'audio/AudioPlayer.kt'],
  ['expo-video', 'video/player/VideoPlayer.kt']
])('builds %s for Android from source that pauses when headphones are unplugged', (name, file) => {
  const source = readFileSync(`node_modules/${name}/android/src/main/java/expo/modules/${file}`, 'utf8')
  expect(source).toContain('setHandleAudioBecomingNoisy(true)')
})

test('builds expo-image for Android from source that reports a dead picture outside its loader’s callback', () => {
  const source = readFileSync('node_modules/expo-image/android/src/main/java/expo/modules/image/events/GlideRequestListener.kt', 'utf8')
  expect(source.match(/.*onError.*/g)).toEqual([expect.stringContaining('mainQueue.launch')])
})
