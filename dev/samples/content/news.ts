import type { Publication } from '../types'
import { figure } from './figure'

export const news: Publication = {
  description: 'Daily news from the towns along the river.',
  artwork: 'courier.png',
  format: 'rss',
  teasers: true,
  entries: [
    {
      slug: 'wind-farm',
      title: 'Community wind farm powers the whole valley for the first time',
      byline: 'Energy desk',
      hoursOld: 0.6,
      picture: 'turbines.jpg',
      summary: 'For nineteen hours, the turbines on the down made more than the valley used.',
      body: `<p>The turbines on the down produced more electricity than the valley consumed for nineteen hours in a row this week, the
        cooperative that owns them has confirmed. It is the first time that the meter at the substation has run backwards overnight.</p>
        <p>A steady westerly did most of the work, but the operators also credit a tariff that pays households to heat their water when
        the wind is up. About four in ten homes have joined since the spring, moving a fifth of the evening peak into the small hours.</p>
        ${figure('fields.webp', 'A patchwork of striped fields seen from above', 'The cables run under eleven farms, each of which holds a share.')}
        <h2>A battery comes next</h2>
        <p>Members vote next month on whether to spend this year’s surplus on a battery the size of two shipping containers. It would
        carry the valley through a calm evening, though not through a calm week.</p>
        <p>The alternative on the ballot is a dividend, and a new roof for the swimming pool.</p>`
    },
    {
      slug: 'footbridge',
      title: 'New footbridge opens, cutting the school run to six minutes',
      byline: 'Transport desk',
      hoursOld: 4,
      picture: 'bridge.webp',
      summary: 'The two banks are joined on foot again, sixty years after the chain ferry stopped.',
      body: `<p>The first people crossed the new footbridge shortly after seven this morning, most of them on their way to school. Until
        today the same journey meant a bus ride of five kilometres by way of the bypass.</p>
        <p>The deck hangs from two red towers and was floated into place in three pieces on successive high tides. Engineers spent the
        last fortnight marching volunteers across it in step, to tune the dampers that keep it from swaying.</p>
        ${figure('town.webp', 'A row of tall, narrow houses', 'Shops on the east quay expect their busiest weekend in years.')}
        <p>Counters at each end recorded four thousand crossings by noon. Cyclists are asked to ride at walking pace until the painted
        lanes have dried.</p>`
    },
    {
      slug: 'dark-sky',
      title: 'Street lights dimmed as the moor bids for dark-sky status',
      byline: 'Science desk',
      hoursOld: 13,
      picture: 'observatory.jpg',
      summary: 'Astronomers counted three times as many stars on the first night of the trial.',
      body: `<p>Six villages turned their street lights down by half at midnight on Monday, at the start of a trial that could make the moor
        a protected dark-sky area. Volunteers at the observatory counted three times as many stars as on the same night last year.</p>
        <p>The new lamps are amber and point only at the ground. Residents who were asked afterwards mostly had not noticed the change,
        although several reported sleeping better and one complained about the owls.</p>
        ${figure('camp.jpg', 'A lit tent among pines under the stars', 'The campsite is now taking winter bookings.')}
        <p>Readings will be taken at every new moon for a year before the application goes in.</p>`
    },
    {
      slug: 'orchard',
      title: 'Glasshouse oranges ripen on waste heat from the laundry',
      byline: 'Farming desk',
      hoursOld: 30,
      picture: 'oranges.webp',
      summary: 'A pipe under the car park has given the town its first citrus harvest.',
      body: `<p>Forty orange trees behind the hospital laundry have produced their first full crop, warmed entirely by rinse water that used
        to go down the drain. The glasshouse has not dropped below twelve degrees since the pipe was laid.</p>
        <p>The growers picked just over six hundred kilograms. Half goes to the hospital kitchen, and the rest will be sold on the quay
        on Saturday, with a limit of four to a customer.</p>
        ${figure('cafe.webp', 'Coffee and orange slices on a checked tablecloth', 'The station café has asked for the peel.')}
        <p>Lemons are planned for next year, if the bakery agrees to share its flue.</p>`
    },
    {
      slug: 'library',
      title: 'Library drops its fines and gets two thousand books back',
      byline: 'Civic desk',
      hoursOld: 52,
      picture: 'books.png',
      summary: 'One of them, a guide to punctuality, had been out since 1987.',
      body: `<p>More than two thousand overdue books have come back to the central library in the month since it stopped charging fines.
        Staff have had to empty the returns box three times a day, and borrow a trolley from the market.</p>
        <p>The fines brought in less than it cost to collect them, according to the library service, and kept away the families who
        had most use for a card. New memberships are up by a third.</p>
        ${figure('town.webp', 'A row of tall, narrow houses', 'The branch on the quay will open on Sundays from next month.')}
        <p>Reminders will still be sent. A book that is six months late now blocks further loans until it is returned or replaced.</p>`
    }
  ]
}
