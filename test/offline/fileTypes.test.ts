import { imageExtension, mediaExtension } from '@/src/core/offline/fileTypes'

import { mp3, png } from '../support/samples'

const binary = (start) => Buffer.concat([Buffer.from(start, 'latin1')], 64)
const LOGIN_PAGE = Buffer.from('<!DOCTYPE html><html><svg></svg>Connexion au réseau</html>')

test.each([
  ['an MP3 declared as text', mp3(), 'text/plain', 'mp3'],
  ['an MP3 that starts with padding', binary(''), 'audio/mpeg', 'mp3'],
  ['MPEG-4 audio declared as MP3', binary('\0\0\0 ftypM4A '), 'audio/mpeg', 'm4a'],
  ['MPEG-4 audio of a rare brand', binary('\0\0\0 ftypiso8'), 'audio/mp4', 'm4a'],
  ['MPEG-4 video', binary('\0\0\0 ftypisom'), 'video/mp4', 'mp4'],
  ['Ogg', binary('OggS'), 'audio/mpeg', 'ogg'],
  ['a login page', LOGIN_PAGE, 'audio/mpeg', null],
  ['an error in JSON', Buffer.from('{"error":"expired"}'), 'audio/mpeg', null],
  ['a picture', png(), 'audio/mpeg', null],
  ['an empty file', Buffer.alloc(0), 'audio/mpeg', null]
])('as an episode, %s is judged by its first bytes', (_, head, declared, extension) => {
  expect(mediaExtension(new Uint8Array(head), declared)).toBe(extension)
})

test.each([
  ['a JPEG', binary('\xff\xd8\xff\xe0'), 'jpeg'],
  ['an AVIF', binary('\0\0\0 ftypavif'), 'avif'],
  ['an SVG with a declaration', Buffer.from('<?xml version="1.0"?>\n<svg/>'), 'svg'],
  ['a login page', LOGIN_PAGE, null]
])('as a picture, %s is judged by its first bytes', (_, head, extension) => {
  expect(imageExtension(new Uint8Array(head))).toBe(extension)
})
