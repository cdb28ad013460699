const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

// Top to bottom. A layer imports from its own row and the rows below it.
const INTERFACE = [['App.tsx'], ['screens'], ['navigation'], ['components'], ['hooks'], ['context', 'theme']]
const SERVICES = [
  'services.ts',
  'scheduler.ts',
  'exchange',
  'feeds',
  'library',
  'offline',
  'playback',
  'articles',
  'settings',
  'db',
  'http',
  'parsing'
]
const CORE = [...SERVICES.map((name) => [`core/${name}`]), ['locales', 'utils', 'types']]
const LAYERS = [...INTERFACE, ...CORE].map((names) => names.map((name) => `./src/${name}`))
const BELOW_DEVICE = ['./src/locales', './src/utils', './src/types']

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layers.'
  })),
  { target: ['./app', ...LAYERS.flat()], from: './src/device', message: 'Only the entries import device parts.' },
  { target: './src/device', from: LAYERS.flat().filter((layer) => !BELOW_DEVICE.includes(layer)), message: 'Device parts hold no rules.' },
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test', './e2e', './bench'], message: 'The app ships without its tooling.' }
]

const message = 'Hermes lacks this, or treats it differently.'
const missingOnHermes = [
  ...['toSorted'].map((property) => ({ property, message })),
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Date.parse', 'URL.canParse']
    .concat(['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'ListFormat', 'Locale'].map((name) => `Intl.${name}`))
    .map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  { property: 'localeCompare', message: 'Too slow on Hermes: reuse one Intl.Collator.' }
]
const iteratorHelper =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]' +
  '[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]'

const readonly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']))

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', '**/expo-env.d.ts', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['index.ts', 'app/**', 'src/**'].map((glob) => glob.replace('**', '**/*.{ts,tsx}')),
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-sequences': ['error', { allowInParentheses: false }],
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'DOMParser', 'FinalizationRegistry', 'Iterator', 'TextDecoder'].map((name) => ({ name, message }))
      ],
      'no-restricted-syntax': [
        'error',
        { selector: iteratorHelper, message },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Put text in the translation files.' },
        { selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]', message: 'Put text in the translation files.' },
        {
          selector:
            'JSXAttribute[name.name=/^(title|label|description|placeholder|message|aria-label|accessibility(Label|Hint))$/] > Literal',
          message: 'Put text in the translation files.'
        }
      ],
      '@typescript-eslint/no-explicit-any': 'error'
    }
  },
  {
    files: CORE.flat().map((name) => (name.endsWith('.ts') ? `src/${name}` : `src/${name}/**/*.ts`)),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer also runs in the background task and in plain Node.' }] }
      ]
    }
  },
  {
    files: ['app', 'src/screens', 'src/navigation', 'src/components'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: ['app/+native-intent.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/core/(?!.*\\.json$)|/context/Services$|/useStored$',
              allowTypeImports: true,
              message: 'Reach the core through a named hook.'
            }
          ]
        }
      ]
    }
  },
  { files: ['**/*.js'], languageOptions: { globals: readonly(['__dirname']) } },
  {
    files: ['test/**'],
    languageOptions: { globals: readonly(['describe', 'test', 'expect', 'jest', 'beforeAll', 'beforeEach', 'afterAll', 'afterEach']) }
  }
])
