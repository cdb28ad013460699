const { transformSync } = require('esbuild')

const OPTIONS = { format: 'cjs', jsx: 'automatic', sourcemap: 'inline', supported: { 'dynamic-import': false } }

/** Compiles for Jest in a fraction of Babel's time, but without the bundler's plugins. */
module.exports = {
  process: (source, sourcefile) => transformSync(source, { ...OPTIONS, sourcefile, loader: 'default' })
}
