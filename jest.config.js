// These ship only as ES modules, so Jest has to compile them.
const esModules = [
  'ky',
  'expo/src',
  '@exodus/bytes',
  'encoding-sniffer',
  'expo-sqlite',
  'htmlparser2',
  'dom[a-z-]+',
  'entities',
  'css-[a-z]+',
  'nth-check',
  'boolbase',
  'cssomnom',
  'music-metadata',
  '@borewit',
  'media-typer',
  'strtok3',
  'token-types',
  'win-guid'
]

const nativeModules = [
  '@?react-native[a-z-]*',
  '@?expo[a-z-]*',
  'standard-navigation',
  '@codeherence',
  '@gorhom',
  '@material',
  '@pchmn',
  '@shopify',
  'use-debounce'
]

const plainModules = ['ky', '@exodus/bytes', 'react-native-paper', '@shopify/flash-list', '@testing-library/react-native']

const esbuild = '<rootDir>/test/support/transform.js'
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' }
const allBut = (modules) => `/node_modules/(?!(.*/)?(${modules.join('|')})/)`

const node = {
  displayName: 'Node',
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['/test/phone/'],
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { '\\.m?[jt]sx?$': esbuild },
  transformIgnorePatterns: [allBut(esModules)]
}

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setUp.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // The bundler takes the sheet's source too. Worklets in its CommonJS build capture the whole of React Native.
  moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    // These need none of the bundler's plugins.
    [`/node_modules/(${plainModules.join('|')})/.*\\.js$`]: esbuild,
    '(?<!node_modules/.*)/src/(core|locales)/.*\\.ts$': esbuild,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import', './test/phone/requireContext.js'],
        caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true }
      }
    ]
  },
  transformIgnorePatterns: [allBut([...esModules, ...nativeModules])]
})

// Jest would keep a core free, which on a machine with two leaves it one.
module.exports = { maxWorkers: '100%', testTimeout: 60_000, projects: [node, phone('android'), phone('ios')] }
