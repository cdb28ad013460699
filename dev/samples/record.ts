// Records the sample episodes again after a change to their scripts: npx tsx dev/samples/record.ts (needs espeak-ng and ffmpeg).
import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { podcast } from './content/podcast'
import { MEDIA_FOLDER } from './feeds'
import { LINE_SECONDS, linesOf, secondsOf } from './timing'

const RAW_SOUND = ['-f', 's16le', '-ar', '22050', '-ac', '1']
const SLOT_BYTES = LINE_SECONDS * 22050 * 2

const ffmpeg = (input: Buffer, options: string[]): Buffer => execFileSync('ffmpeg', ['-y', '-v', 'error', ...options], { input })

function say(line: string): Buffer {
  const sound = ffmpeg(execFileSync('espeak-ng', ['-v', 'en-gb', '-s', '135', '--stdout', line]), ['-i', '-', ...RAW_SOUND, '-'])
  if (sound.length > SLOT_BYTES) throw new Error(`This line takes over ${LINE_SECONDS} seconds: ${line}`)
  return Buffer.concat([sound], SLOT_BYTES)
}

/** A moon among stars that goes once through its phases. */
function film(seconds: number): string[] {
  const [depth, turn] = ['(120^2-(X-320)^2-(Y-180)^2)', `(0.8+2*PI*T/${seconds})`]
  const light = `clip(((X-320)*sin(${turn})-sqrt(${depth})*cos(${turn}))/12,0,1)`
  const star = 'gt(mod(abs(sin(floor(X/2)*12.99+floor(Y/2)*78.23))*43758,1),0.998)'
  const channel = (sky: number, moon: number): string => `'if(gt(${depth},0),lerp(${sky + 24},${moon},${light}),${sky}+170*${star})'`
  const picture = `geq=r=${channel(21, 251)}:g=${channel(26, 238)}:b=${channel(64, 193)}`
  return ['-f', 'lavfi', '-i', `color=s=640x360:r=12:d=${seconds},format=gbrp,${picture}`, '-pix_fmt', 'yuv420p', '-movflags', 'faststart']
}

for (const { file, script } of podcast.entries.flatMap(({ episode }) => episode ?? [])) {
  const picture = file.endsWith('.mp4') ? film(secondsOf(script)) : []
  ffmpeg(Buffer.concat(linesOf(script).map(say)), [...RAW_SOUND, '-i', '-', ...picture, '-b:a', '32k', path.join(MEDIA_FOLDER, file)])
}
