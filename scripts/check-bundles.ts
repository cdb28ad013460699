import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const PLATFORMS = ['android', 'ios']
const TOOLING = /^(dev|test|e2e|bench)\//

function exportBundles(folder: string): void {
  const options = ['--output-dir', folder, '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])]
  // The Hermes compiler for Linux is built for x86 only.
  if (process.arch.startsWith('arm')) options.push('--no-bytecode')
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit']
  })
}

/** The files that went into a platform's bundle, relative to the project. */
function sourcesOf(folder: string, platform: string): string[] {
  const bundles = join(folder, '_expo/static/js', platform)
  return readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(bundles, name), 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), '').replaceAll('\\', '/').replace(/^\//, ''))
}

function check(platform: string, sources: string[]): void {
  const tooling = sources.filter((source) => TOOLING.test(source))
  if (tooling.length > 0) throw new Error(`The ${platform} bundle holds tooling: ${tooling.join(', ')}`)
  if (!sources.some((source) => source.startsWith('src/device/'))) throw new Error(`The ${platform} bundle lacks src/device`)
  process.stdout.write(`${platform}: ${sources.length} modules, none of them tooling\n`)
}

const output = mkdtempSync(join(tmpdir(), 'haversack-bundles-'))
try {
  exportBundles(output)
  for (const platform of PLATFORMS) check(platform, sourcesOf(output, platform))
} finally {
  rmSync(output, { recursive: true, force: true })
}
