import { HOUR, MINUTE, SECOND } from '@/src/utils/time'

const LONGEST_DATE = 100

/** How each month begins, without accents, in the main Germanic and Romance languages, Polish and Russian. */
const MONTHS = wordTable({
  1: 'jan ene gen ian sty янв',
  2: 'feb fev lut фев',
  3: 'mar maar maer mrt mrz мар',
  4: 'apr avr abr kwi апр',
  5: 'may mai maj mag mei маи мая',
  6: 'jun juin giu iun cze июн',
  7: 'jul juil lug iul lip июл',
  8: 'aug aou ago sie авг',
  9: 'sep set wrz сен',
  10: 'oct okt ott out paz окт',
  11: 'nov noi lis ноя',
  12: 'dec dez des dic gru дек'
})

/** Hours ahead of UTC. A name with several meanings takes the one that feeds use most. */
const ZONES = wordTable({
  '-10': 'hst',
  '-9': 'akst',
  '-8': 'pst akdt',
  '-7': 'mst pdt',
  '-6': 'cst mdt',
  '-5': 'est cdt',
  '-4': 'ast edt',
  '-3.5': 'nst',
  '-3': 'adt art brt',
  '-2.5': 'ndt',
  0: 'z ut utc gmt wet',
  1: 'cet met mez bst west wat',
  2: 'cest mest mesz eet sast cat',
  3: 'eest msk eat idt trt',
  5: 'pkt',
  5.5: 'ist',
  7: 'ict wib',
  8: 'awst hkt sgt pht',
  9: 'jst kst',
  9.5: 'acst',
  10: 'aest',
  10.5: 'acdt',
  11: 'aedt',
  12: 'nzst',
  13: 'nzdt'
})

const USUAL_RFC_822 =
  /^(?:[a-z]{3}, )?(\d\d?) ([a-z]{3}) (\d{4}) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d) (?:(gmt|utc|[ecmp][sd]t)|([+-])(\d\d)(\d\d))$/
const USUAL_ISO_8601 = /^(\d{4})-(\d\d)-(\d\d)t([01]\d|2[0-3]):([0-5]\d):([0-5]\d)(?:\.0+)?(?:(z)|([+-])(\d\d):(\d\d))$/
const TIME = /(\d\d?):(\d\d?)(?::(\d\d?(?:\.\d+)?))? *(?:([ap])\.? ?m\b\.?)? *([a-z]{1,4}\b)? *(?:([+-])(\d\d?):?(\d\d)?\b)?/
const TIME_WITHOUT_COLON = /( \d+ \d\d)(\d\d)(?= [a-z+-])/
const YEAR_FIRST = /(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)(?!\d)/
const YEAR_LAST = /\b(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4})\b/

/** Seconds or milliseconds, from 1992 on. */
const UNIX_TIME = /^([7-9]\d{8}|\d{10})(?:(\d{3})|\.\d+)?$/
const COMPACT_ISO_8601 = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?(\d\d)(\d\d)(\d\d)?)?(?![\d:])/

type Day = [year: number, month: number, day: number]

/** The instant of a date as feeds and servers write it. With no zone, or an unknown one, it is UTC. */
export function parseDate(text: string): number | null {
  const written = text.trim().toLowerCase()
  return written.length > LONGEST_DATE ? null : (usualDate(written) ?? anyDate(written))
}

/** A shortcut for the two forms that nearly every feed uses. */
function usualDate(written: string): number | null {
  const rfc = USUAL_RFC_822.exec(written)
  const parts = rfc ?? USUAL_ISO_8601.exec(written)
  if (!parts) return null
  const midnight = rfc ? startOfDay(+rfc[3], MONTHS.get(rfc[2]) ?? 0, +rfc[1]) : startOfDay(+parts[1], +parts[2], +parts[3])
  const sinceMidnight = +parts[4] * HOUR + +parts[5] * MINUTE + +parts[6] * SECOND
  return midnight === null ? null : midnight + sinceMidnight - zoneOffset(parts[7], parts[8], parts[9], parts[10])
}

function anyDate(written: string): number | null {
  const unix = UNIX_TIME.exec(written)
  if (unix) return Number(unix[1]) * SECOND + Number(unix[2] ?? 0)
  const date = withSeparators(written)
  const time = TIME.exec(date)
  // The word after the time stays, since it may be the month and not a zone.
  const withoutTime = time ? date.replace(time[0], ` ${time[5] ?? ''} `) : date
  const day = numericDay(withoutTime) ?? namedDay(withoutTime)
  const midnight = day && startOfDay(...day)
  const sinceMidnight = time ? timeOfDay(time) : 0
  return midnight === null || sinceMidnight === null ? null : midnight + sinceMidnight
}

function withSeparators(written: string): string {
  const date = written.replace(
    COMPACT_ISO_8601,
    (_all, year, month, day, hour, minute, second) => `${year}-${month}-${day}${hour ? `t${hour}:${minute}:${second ?? '00'}` : ''}`
  )
  return date.includes(':') ? date : date.replace(TIME_WITHOUT_COLON, '$1:$2')
}

function numericDay(text: string): Day | null {
  const yearFirst = YEAR_FIRST.exec(text)
  if (yearFirst) return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])]
  const yearLast = YEAR_LAST.exec(text)
  if (!yearLast) return null
  const [, first, , second, year] = yearLast.map(Number)
  if (yearLast[2] === '.' || first > 12 || first === second) return [year, second, first]
  // 01/02/2024 could be either of two days, so it is not guessed at.
  return second > 12 ? [year, first, second] : null
}

function namedDay(text: string): Day | null {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f]|\(.*/g, '')
  // The last such word counts, since `mar` is also Tuesday in French, Spanish and Italian.
  const month = plain
    .match(/[a-zа-я]{3,}/g)
    ?.map((word) => MONTHS.get(word.slice(0, 3)) ?? MONTHS.get(word.slice(0, 4)))
    .findLast(Boolean)
  const [first, second] = plain.match(/\d+/g) ?? []
  if (!month || !first || !second) return null
  if (first.length === 4) return [Number(first), month, Number(second)]
  const century = second.length > 2 ? 0 : Number(second) < 70 ? 2000 : 1900
  return [century + Number(second), month, Number(first)]
}

function startOfDay(year: number, month: number, day: number): number | null {
  const date = new Date(Date.UTC(year, month - 1, day))
  // Year 1 is how several generators write "no date".
  return year >= 1000 && year <= 9999 && date.getUTCMonth() === month - 1 && day <= 31 ? date.getTime() : null
}

function timeOfDay([, hour, minute, second = '0', half, zone, sign, zoneHours, zoneMinutes]: RegExpExecArray): number | null {
  if (Number(hour) > 24 || Number(minute) > 59 || Number(second) >= 61) return null
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour)
  const offset = zoneOffset(zone, sign, zoneHours, zoneMinutes)
  return hours * HOUR + Number(minute) * MINUTE + Math.round(Number(second.slice(0, 6)) * SECOND) - offset
}

function zoneOffset(name: string, sign: string | undefined, hours: string, minutes = '0'): number {
  return sign ? Number(sign + hours) * HOUR + Number(sign + minutes) * MINUTE : (ZONES.get(name) ?? 0) * HOUR
}

function wordTable(wordsByNumber: Record<string, string>): Map<string, number> {
  return new Map(Object.entries(wordsByNumber).flatMap(([number, words]) => words.split(' ').map((word) => [word, Number(number)])))
}
