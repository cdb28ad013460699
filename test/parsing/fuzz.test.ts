import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

const HEAP_MB = 200
const TIME_CAP = 120_000

test.each([
  ['feeds', 400],
  ['dates', 20_000]
])('random %s are read within a time and memory cap', (target, runs) => {
  const args = [`--max-old-space-size=${HEAP_MB}`, '--require', 'tsx/cjs', join(__dirname, 'fuzz.ts'), target, '1', String(runs)]
  const { status, stderr } = spawnSync(process.execPath, args, { timeout: TIME_CAP, encoding: 'utf8' })
  expect({ status, stderr: stderr.slice(0, 2000) }).toEqual({ status: 0, stderr: '' })
})
