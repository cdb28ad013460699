import type { Publication } from '../types'
import { figure } from './figure'

export const blog: Publication = {
  description: 'Slow journeys by rail, boat and boot, and the small tools that make them easier.',
  artwork: 'towpath.png',
  format: 'atom',
  entries: [
    {
      slug: 'night-train',
      title: 'Eleven hours on the night train north',
      byline: 'The rail desk',
      hoursOld: 2,
      picture: 'viaduct.jpg',
      summary: 'The sleeper is slower than flying and costs about the same. We would still take it every time.',
      body: `<p>The sleeper leaves at nine minutes past ten from the platform furthest from the coffee. Nobody hurries. People who have
        chosen to spend eleven hours on a journey that takes ninety minutes by air are not the hurrying kind.</p>
        <p>A cabin is two metres long and holds a bunk, a basin and a hook. Within a quarter of an hour everything has found its place,
        and the suburbs are sliding past the blind. The phone signal gives out soon after, and does not come back until breakfast.</p>
        <blockquote><p>A night train does not save time. It takes the hours you were going to spend asleep and puts a country
        under them.</p></blockquote>
        <h2>Waking on the moor</h2>
        <p>Set an alarm for six. By then the train has been divided twice, and your three carriages are climbing alone across open
        ground, with deer standing a few metres from the line. The viaduct comes at twenty to seven, on the left.</p>
        ${figure('ridges.jpg', 'Blue ridges fading towards a low sun', 'First light from the lounge car, an hour before the terminus.')}
        <h2>What to book</h2>
        <ul><li>A cabin in the middle of the carriage, away from the wheels.</li><li>The lower bunk, which has the window.</li>
        <li>Breakfast in the lounge car, not in a paper bag.</li></ul>
        <p>You step down at the far end rested, a little creased, and already where the walking starts. For what to carry from there,
        see <a href="four-shelters">our test of four shelters</a>.</p>`
    },
    {
      slug: 'island-ferry',
      title: 'The last ferry of the season',
      byline: 'The coast desk',
      hoursOld: 9,
      picture: 'lighthouse.jpg',
      summary: 'On the final crossing before winter, the cargo matters more than the passengers.',
      body: `<p>The boat that carries three hundred people a day in August carries nine on its last run. The rest of the deck is flour,
        bottled gas, fence posts and a piano, all of it lashed down under green tarpaulin.</p>
        <p>We clear the harbour wall at eight and meet the swell at once. The crew steer for the lighthouse until its white tower stands
        in line with a notch in the hill, then turn hard to the north. The plotter agrees, but nobody is looking at it.</p>
        ${figure('sails.jpg', 'Small boats with bright sails on a green sea', 'The island boats come out to meet the last crossing.')}
        <p>Unloading takes two hours and involves everyone who lives there. When it is done the ramp comes up, somebody takes the
        timetable out of its frame, and the island is on its own until March.</p>`
    },
    {
      slug: 'walking-time',
      title: 'How long is that walk? Six lines of code will tell you',
      byline: 'The tools team',
      hoursOld: 27,
      picture: 'contours.webp',
      summary: 'An old rule of thumb still beats most apps, once you correct it for your own legs.',
      body: `<p>Walkers have long allowed an hour for every five kilometres, and another for every six hundred metres of
        climb.<sup id="ref-1"><a href="#note-1">1</a></sup> The rule is simple enough to work out on a wet map, and it fits in one function.</p>
<pre><code>function walkingHours(route, pace = { kilometresPerHour: 5, metresClimbedPerHour: 600 }) {
  const flat = route.kilometres / pace.kilometresPerHour
  const climb = route.metresClimbed / pace.metresClimbedPerHour
  const rests = Math.floor(flat + climb) / 6
  return flat + climb + rests
}</code></pre>
        <p>The useful part is <code>pace</code>. Time three walks that you know well, one flat, one steep and one in between, and adjust
        the two figures until the answers match. Most of us turn out to be slower on the flat and quicker uphill than we thought.</p>
        <h2>Where it goes wrong</h2>
        <p>The rule knows nothing about the ground. Heather halves your speed, and a boulder field can halve it again. It also treats
        descent as free, which your knees will dispute on anything steeper than a staircase.<sup id="ref-2"><a href="#note-2">2</a></sup></p>
        ${figure('ridges.jpg', 'Blue ridges fading towards a low sun', 'Nine kilometres on the map, and five hours on the ground.')}
        <p>A group moves at the pace of its slowest member, less a tenth for gates and conversation. In winter, work backwards from
        sunset and keep an hour in hand.</p>
        <hr><ol><li id="note-1">The rule dates from 1892, and was first stated in miles and feet. <a href="#ref-1">↩</a></li>
        <li id="note-2">Add ten minutes for every three hundred metres of steep descent. <a href="#ref-2">↩</a></li></ol>`
    },
    {
      slug: 'four-shelters',
      title: 'Four shelters, one wet week',
      byline: 'The kit team',
      hoursOld: 3 * 24,
      picture: 'camp.jpg',
      summary: 'We carried a tent, a tarp, a bivvy bag and a hammock through seven days of rain.',
      body: `<p>Catalogues weigh a shelter dry, without its pegs. We weighed ours each morning, as they went into the pack, and timed
        how long each took to put up with cold hands.</p>
        <table><caption>Averages over seven nights</caption>
        <thead><tr><th>Shelter</th><th>Dry weight</th><th>Wet weight</th><th>Pitching</th><th>Headroom</th><th>Condensation</th><th>Best ground</th></tr></thead>
        <tbody><tr><td>Ridge tent</td><td>1,450 g</td><td>1,920 g</td><td>6 min</td><td>105 cm</td><td>Moderate</td><td>Anywhere level</td></tr>
        <tr><td>Tarp</td><td>480 g</td><td>640 g</td><td>9 min</td><td>90 cm</td><td>None</td><td>Sheltered hollows</td></tr>
        <tr><td>Bivvy bag</td><td>390 g</td><td>560 g</td><td>1 min</td><td>None</td><td>Heavy</td><td>Summits</td></tr>
        <tr><td>Hammock</td><td>870 g</td><td>1,130 g</td><td>5 min</td><td>70 cm</td><td>Slight</td><td>Woodland</td></tr></tbody></table>
        <p>The tarp won on paper and the tent won every vote. After ten hours of rain, a door that closes is worth a kilogram.</p>
        <h2>The rest of the bag</h2>
        <ol><li>Dry socks that are never worn outside.</li><li>A stove that lights in wind.</li><li>Something long to read.</li></ol>`
    },
    {
      slug: 'station-cafe',
      title: 'In praise of the station café',
      byline: 'The rail desk',
      hoursOld: 5 * 24,
      picture: 'cafe.webp',
      summary: 'A missed connection is forty free minutes, if the junction still has a kettle.',
      body: `<p>The best ones are at junctions, where nobody arrives on purpose. They have a clock that runs two minutes fast, a cake under
        a glass dome, and a view of the only platform that matters.</p>
        <p>We have started planning around them. A connection of six minutes is a worry; one of forty is lunch. Timetable sites will
        let you ask for the longer change if you look under the advanced options.</p>
        <figure><img class="lazyload" src="data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw=="
        data-src="../media/town.webp" alt="A row of tall, narrow houses"><figcaption>The view from the window seat.</figcaption></figure>
        <p>Nowhere else is so certain of when you will leave. The soup is served at a temperature that can be finished in nine minutes,
        the bill comes with the spoon, and whoever is behind the counter knows that your train is late well before the screens do.</p>
        <p>Order whatever the train crew are having, and sit where you can see the signal.</p>`
    },
    {
      slug: 'towpath-closed',
      title: 'A short note on winter closures',
      byline: 'The editors',
      hoursOld: 8 * 24,
      summary: 'Three stretches of the towpath are shut for repairs until spring.',
      body: `<p>The locks are being drained and regated this winter, and the path closes wherever the crane is standing. Diversions are
        signed in yellow, and none adds more than a kilometre.</p>
        <p>The longest closure is at the flight of seven, where the diversion climbs through a farmyard and is muddy in any weather.
        Cyclists will do better on the lane. At the aqueduct the path stays open at weekends, and at the tunnel mouth a volunteer will
        wave you through between lifts.</p>
        <p>Each new gate is built from green oak to the measurements of the one that it replaces, since no two locks are quite alike. It
        leaks for a fortnight, swells, and then holds.</p>
        <p>If you pass an empty lock, stop and look in. The brickwork at the bottom is seen about once in twenty-five years.</p>`
    },
    {
      slug: 'birch-woods',
      title: 'Getting slightly lost in the birch woods',
      byline: 'The walking desk',
      hoursOld: 16 * 24,
      picture: 'birches.webp',
      summary: 'Pick a wood with a road on every side, put the map away, and see what you notice.',
      body: `<p>Choose a wood no more than three kilometres across, with a road, a river or a railway on every side. Whatever you do,
        an hour in a straight line will bring you out. Now put the map at the bottom of the bag.</p>
        <p>For ten minutes every tree looks the same. Then the ground starts to speak: it drains one way, the light comes from another,
        and the sound of the weir turns out to be as good as a compass.</p>
        <p>Birch is the kindest wood to try this in. The canopy is thin enough to show where the sun is, and little grows underneath but
        bilberry and moss. Turn round every so often as you go, because a path looks quite different from the other end.</p>
        <p>We came out four hundred metres from where we meant to, and remember every step. Next time we will try it by moonlight, and
        this short film shows how to pick the night.</p>
        <iframe src="../media/moon-phases.mp4" title="A month of the Moon" width="640" height="360" allowfullscreen></iframe>`
    },
    {
      slug: 'balloon-morning',
      title: 'Balloons over the valley, seen from below',
      byline: 'The walking desk',
      hoursOld: 40 * 24,
      picture: 'balloons.jpg',
      summary: 'The cheapest seat at the balloon meet is a stile on the eastern ridge.',
      body: `<p>Balloons fly at dawn because the air is still sorted into layers, each sliding a different way. A pilot cannot steer, but
        can climb or sink until a layer is going somewhere useful.</p>
        <p>From the ridge you can watch them do it. The low ones drift down the valley with the cold air, the high ones come back over
        the top, and for a few minutes the whole fleet turns like a slow wheel.</p>
        <p>What surprises people is the sound. On a still morning a burner carries for two kilometres, like a large animal breathing
        out, and between breaths you can hear the passengers pointing out their own houses. By eight the sun has stirred the layers
        together, and everyone is down in a field, folding.</p>
        <p>Start walking at half past four, and take a flask.</p>`
    }
  ]
}
