import { getNetworkStateAsync } from 'expo-network'

import { createNetwork } from '@/src/device/network'

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET', CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn()
}))

test.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true, isInternetReachable: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true, isInternetReachable: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true, isInternetReachable: true }, 'unknown'],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, 'unknown'],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: false }, 'offline'],
  [{ type: 'NONE', isConnected: false, isInternetReachable: false }, 'offline']
])('reads %j as %s', async (state, connection) => {
  getNetworkStateAsync.mockResolvedValue(state)
  const { network } = createNetwork()
  await network.check()
  expect(network.get()).toBe(connection)
})
