import { chaptersOf, timestamp } from '../timing'
import type { Entry, Episode, Publication } from '../types'

function withShowNotes(entry: Omit<Entry, 'body' | 'byline'> & { episode: Episode }): Entry {
  const marks = chaptersOf(entry.episode.script).map(({ startSec, title }) => `<li>${timestamp(startSec).slice(3, 8)} ${title}</li>`)
  const body = `<p>${entry.summary}</p><p>In this episode:</p><ul>${marks.join('')}</ul>
    <p>Read by a synthetic voice. There is more to read at <a href="../">Estuary Press</a>.</p>`
  return { ...entry, byline: 'The audio team', body }
}

export const podcast: Publication = {
  description: 'One thing that you can see from your own doorstep, explained in about a minute.',
  artwork: 'minute.png',
  format: 'rss',
  entries: [
    withShowNotes({
      slug: 'tides',
      title: 'Why there are two tides a day',
      hoursOld: 5,
      picture: 'tides.jpg',
      summary: 'The Moon passes over once a day, yet the sea comes in twice.',
      episode: {
        file: 'tides.mp3',
        season: 2,
        number: 2,
        chapters: 'json',
        transcript: 'vtt',
        script: [
          {
            title: 'One moon, two tides',
            lines: [
              'This is A Minute Outside, and today we are standing on the beach.',
              'The Moon passes over once a day, and yet the sea comes in twice.',
              'To see why, think about how gravity gets weaker with distance.'
            ]
          },
          {
            title: 'The second bulge',
            lines: [
              'The Moon pulls hardest on the nearest ocean, and heaps it up.',
              'It pulls least on the farthest ocean, which gets left behind.',
              'So the water is stretched into two bulges, one on either side.',
              'The Earth turns through both of them, and each one is a high tide.'
            ]
          },
          {
            title: 'Springs and neaps',
            lines: [
              'When the Sun lines up with the Moon, the tides grow larger.',
              'Look for the highest line of seaweed, just above the barnacles.',
              'That was left by the last spring tide. Thank you for listening.'
            ]
          }
        ]
      }
    }),
    withShowNotes({
      slug: 'thunder',
      title: 'Counting the seconds to the thunder',
      hoursOld: 4 * 24 + 3,
      picture: 'storm.jpg',
      summary: 'How far away the storm is, and why one flash makes such a long noise.',
      episode: {
        file: 'thunder.mp3',
        season: 2,
        number: 1,
        chapters: 'podlove',
        transcript: 'srt',
        script: [
          {
            title: 'Flash and bang',
            lines: [
              'This is A Minute Outside, although today we are staying in the porch.',
              'Lightning heats the air so quickly that it bursts outwards.',
              'The flash reaches you at once, but the sound has to travel.'
            ]
          },
          {
            title: 'Doing the sum',
            lines: [
              'Sound needs about three seconds to cover a single kilometre.',
              'So count from the flash to the bang, and then divide by three.',
              'If the count gets shorter each time, the storm is coming closer.'
            ]
          },
          {
            title: 'Why it rumbles',
            lines: [
              'A bolt is a zigzag that can be several kilometres long.',
              'You hear its nearest part first, and its farthest part much later.',
              'That spreads one sharp crack into a long and rolling rumble.',
              'If you can hear it at all, go indoors. Thank you for listening.'
            ]
          }
        ]
      }
    }),
    withShowNotes({
      slug: 'moon-phases',
      title: 'Watch a month of the Moon',
      hoursOld: 11 * 24,
      picture: 'phases.jpg',
      summary: 'A short film of the phases, from new to full and back.',
      episode: {
        file: 'moon-phases.mp4',
        season: 1,
        number: 2,
        script: [
          {
            title: 'Waxing',
            lines: [
              'Half of the Moon is always lit. What changes is how much we see.',
              'For two weeks the bright part grows, until the Moon is full.'
            ]
          },
          {
            title: 'Waning',
            lines: [
              'Then it shrinks again, and rises a little later every night.',
              'After twenty nine and a half days, it all begins once more.'
            ]
          }
        ]
      }
    }),
    withShowNotes({
      slug: 'dawn-chorus',
      title: 'Who sings first in the dawn chorus',
      hoursOld: 18 * 24,
      picture: 'birds.jpg',
      summary: 'Birds join in the same order every morning, and their eyes explain why.',
      episode: {
        file: 'dawn-chorus.mp3',
        season: 1,
        number: 1,
        transcript: 'json',
        script: [
          {
            title: 'Before sunrise',
            lines: [
              'This is A Minute Outside, and we are up an hour before the sun.',
              'It is too dark to look for food, and the air is cool and still.',
              'For a bird, that makes it the cheapest time of day to sing.'
            ]
          },
          {
            title: 'The running order',
            lines: [
              'The robin and the blackbird begin, while the stars are still out.',
              'The wren comes next, with far more voice than seems possible.',
              'The sparrow and the chaffinch wait until it is properly light.',
              'Birds with larger eyes can see sooner, and so they start sooner.'
            ]
          },
          {
            title: 'Try it yourself',
            lines: [
              'Choose a calm morning in spring, and open a window at five.',
              'Write down the time at which each new voice joins the others.',
              'Tomorrow the order will be much the same. Thank you for listening.'
            ]
          }
        ]
      }
    })
  ]
}
