import type { Publication } from '../types'

export const members: Publication = {
  description: 'A letter about maps and how they are made, for members only.',
  format: 'rss',
  entries: [
    {
      slug: 'contours',
      title: 'Reading a hill from its contours',
      byline: 'The survey team',
      hoursOld: 11,
      picture: 'contours.webp',
      summary: 'Close lines are steep. The rest takes five minutes to learn.',
      body: `<p>A contour is the shoreline that a hill would have if the sea rose to that height. Where the lines crowd together the
        ground is steep, and where they bend into a V that points uphill, a stream runs down the middle.</p>
        <p>The spacing also tells you what you will see. Lines that spread out towards the top mean a rounded hill, which hides its
        summit behind one false crest after another. Lines that tighten towards the top mean that the whole climb is in view from the
        gate, with the worst saved for last. Two sets of rings with a waist between them are a pass, and that is usually where the path
        goes.</p>
        <p>Check the interval before you judge a slope. The same hill looks twice as fierce at five metres as it does at ten.</p>`
    },
    {
      slug: 'map-tiles',
      title: 'Why every map on your phone is made of squares',
      byline: 'The survey team',
      hoursOld: 6 * 24,
      picture: 'fields.webp',
      summary: 'One square for the world, then four, then sixteen.',
      body: `<p>At the widest zoom the whole world is a single square. Each step in cuts every square into four, so that by the fifteenth
        step there are about a billion, and your phone needs only the dozen under your thumb.</p>
        <p>Squares are easy to name. Three numbers, for the zoom, the column and the row, pick out any patch of ground, so a server can
        draw each one in advance and hand the same file to everybody who asks. The price is paid near the poles, which have to be
        stretched enormously to make a round world fit, and are finally cut off altogether.</p>
        <p>That is also why saving a map for a walk takes so little room, until you ask for one more level of detail.</p>`
    }
  ]
}
