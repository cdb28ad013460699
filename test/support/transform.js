const { transformSync } = require('esbuild')

const OPTIONS = { format: 'cjs', jsx: 'automatic', sourcemap: 'inline', supported: { 'dynamic-import': false } }

/** Compiles for Jest in a tenth of Babel's time. The phone's tests keep Babel, since they need the bundler's plugins. */
module.exports = {
  process: (source, sourcefile) => transformSync(source, { ...OPTIONS, sourcefile, loader: 'default' })
}
