import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/** Lets the app ask whether anything is installed for these link schemes. */
const withQueriedSchemes: ConfigPlugin<string[]> = (config, schemes) => {
  const withIos = withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = schemes
    return mod
  })
  return withAndroidManifest(withIos, (mod) => {
    const intent = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }]
    }))
    mod.modResults.manifest.queries = [{ intent }]
    return mod
  })
}

export default withQueriedSchemes
