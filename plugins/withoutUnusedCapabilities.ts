import { withEntitlementsPlist, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins'

// expo-notifications asks for remote push, but every notification here is local.
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

// expo-task-manager asks for background fetch, but the refresh is a processing task.
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch')
    return mod
  })

/** Must come first in app.json, since the first plugin listed is the last to edit a file. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => withPlugins(config, [withoutPush, withoutBackgroundFetch])

export default withoutUnusedCapabilities
