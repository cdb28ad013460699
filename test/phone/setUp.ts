import { TextDecoder } from 'node:util'
import 'react-native-gesture-handler/jestSetup'

// With an empty cache, the first test also waits for the screens to compile.
jest.setTimeout(300_000)
jest.useFakeTimers()

// Seeing Node's Buffer, the decoding library would take Expo's UTF-8 decoder for a complete one.
Object.assign(globalThis, { TextDecoder })

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: () => 'haversack:///', getLinkingURL: jest.fn() }))
jest.mock('expo-video/build/NativeVideoModule', () => ({ VideoPlayer: jest.fn() }))
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier() {} }))

// Nothing is laid out here, and a list without a size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 })
}))

// Views have no native handles here, which the sheet remarks on.
const { warn } = console
jest.spyOn(console, 'warn').mockImplementation((...parts) => /scrollable node handle/.test(parts[0]) || warn(...parts))
