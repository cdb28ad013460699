// Compiles what the Reader's page carries with it: our script, and the typesetter's styles. `--check` only says whether they are current.
import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import { buildSync, type BuildOptions } from 'esbuild'

const FOLDER = 'src/core/articles/page'

function compile(entry: string, options: BuildOptions): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    target: ['chrome105', 'safari16'],
    write: false
  })
  return outputFiles[0].text.trim()
}

const source = compile(`${FOLDER}/script/index.ts`, { format: 'iife' })
const banner = { css: '/* From Temml, copyright Ron Kok, under the MIT licence. */' }
const files = {
  'script.json': { source, hash: `sha256-${createHash('sha256').update(source).digest('base64')}` },
  'mathStyle.json': { css: compile('temml/dist/Temml-Local.css', { loader: { '.woff2': 'dataurl' }, banner }) }
}

for (const [name, content] of Object.entries(files)) {
  const [path, text] = [`${FOLDER}/${name}`, `${JSON.stringify(content, null, 2)}\n`]
  if (!process.argv.includes('--check')) writeFileSync(path, text)
  else if (JSON.stringify(JSON.parse(readFileSync(path, 'utf8'))) !== JSON.stringify(content)) {
    console.error(`${path} is out of date. Run: npm run page-script`)
    process.exitCode = 1
  }
}
