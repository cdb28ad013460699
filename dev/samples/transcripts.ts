import { LINE_SECONDS, timestamp } from './timing'

const span = (index: number): string => `${timestamp(index * LINE_SECONDS)} --> ${timestamp((index + 1) * LINE_SECONDS)}`

export const TRANSCRIPTS = {
  vtt: {
    type: 'text/vtt',
    write: (lines) => `WEBVTT\n\n${lines.map((line, index) => `${span(index)}\n<v Narrator>${line}\n`).join('\n')}`
  },
  srt: {
    type: 'application/x-subrip',
    write: (lines) => lines.map((line, index) => `${index + 1}\n${span(index).replaceAll('.', ',')}\n${line}\n`).join('\n')
  },
  json: {
    type: 'application/json',
    write: (lines) =>
      JSON.stringify({
        version: '1.0.0',
        segments: lines.map((body, index) => ({ startTime: index * LINE_SECONDS, endTime: (index + 1) * LINE_SECONDS, body }))
      })
  }
} satisfies Record<string, { type: string; write(lines: string[]): string }>
