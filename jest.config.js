// These ship only as ES modules, so Jest has to compile them.
const esModules = [
  'ky',
  '@exodus/bytes',
  'encoding-sniffer',
  'htmlparser2',
  'dom[a-z-]+',
  'entities',
  'css-[a-z]+',
  'nth-check',
  'boolbase',
  'cssomnom',
  '@plussub'
]

module.exports = {
  roots: ['<rootDir>/test'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'web', isServer: true } }]
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${esModules.join('|')})/)`]
}
