import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network'

import type { Connection, Device } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

function connectionOf({ type, isConnected, isInternetReachable }: NetworkState): Connection {
  // Android calls a working network disconnected when it cannot name its type.
  if (!isConnected && !isInternetReachable) return 'offline'
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi'
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'unknown'
}

export function createNetwork(): Pick<Device, 'network' | 'systemSeesInternet'> {
  // Offline until the system answers, so that no download starts on a guess.
  const { get, set, subscribe } = createStore<Connection>('offline')
  const systemSeesInternet = createStore(true)

  function update(state: NetworkState): void {
    set(connectionOf(state))
    systemSeesInternet.set(state.isInternetReachable !== false)
  }

  const check = async (): Promise<void> => update(await getNetworkStateAsync())
  addNetworkStateListener(update)
  return { network: { get, subscribe, check }, systemSeesInternet }
}
