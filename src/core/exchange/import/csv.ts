import Papa from 'papaparse'

import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'

import { addLink, ADDRESS_FIELDS, emptyFile, fieldName, fieldsOf, type YieldToScreen } from './records'

const DELIMITERS = [',', ';', '\t', '|']
const OPENING = { characters: 64 * 1024, rows: 30 }
const CHARACTERS_PER_STEP = 32 * 1024
const WEB_ADDRESS = /^\s*https?:\/\/\S+\s*$/i

export interface TableLayout {
  delimiter: string
  columns: string[]
  /** The header, and any titles and notes above it. */
  rowsToSkip: number
}

/** Null when the text is not a table with a column of addresses. */
export function tableLayout(text: string): TableLayout | null {
  const opening = text.slice(0, OPENING.characters)
  const readings = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(opening, { delimiter, preview: OPENING.rows, skipEmptyLines: 'greedy' }).data
  }))
  const layouts = readings.flatMap(({ delimiter, rows }) => {
    const header = rows.findIndex((cells) => cells.some((cell) => ADDRESS_FIELDS.includes(fieldName(cell))))
    const columns = header >= 0 && !rows[header].some((cell) => WEB_ADDRESS.test(cell)) ? rows[header] : null
    return columns ? { delimiter, columns, rowsToSkip: header + 1 } : []
  })
  const widest = layouts.sort((one, other) => other.columns.length - one.columns.length).at(0)
  return widest ?? readings.flatMap(({ delimiter, rows }) => layoutWithoutHeader(delimiter, rows) ?? []).at(0) ?? null
}

function layoutWithoutHeader(delimiter: string, rows: string[][]): TableLayout | null {
  // Addresses can hold commas, and a list of nothing else is no table.
  if (rows.every((cells) => WEB_ADDRESS.test(cells.join(delimiter)))) return null
  // A first row with no address may be a header in another language.
  const rowsToSkip = rows.length > 1 && !rows[0].some((cell) => WEB_ADDRESS.test(cell)) ? 1 : 0
  const first = rows[rowsToSkip]
  if (first.length < 2 || rows.some((cells) => cells.length !== first.length)) return null
  const address = first.findIndex((cell) => WEB_ADDRESS.test(cell))
  const title = first.findIndex((cell) => !WEB_ADDRESS.test(cell) && /\p{L}/u.test(cell))
  const columns = first.map((_, index) => (index === address ? 'url' : index === title ? 'title' : ''))
  return address < 0 ? null : { delimiter, columns, rowsToSkip }
}

export function readCsv(text: string, { delimiter, columns, rowsToSkip }: TableLayout, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  const file = emptyFile()
  let rowCount = 0
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter,
      skipEmptyLines: 'greedy',
      chunkSize: CHARACTERS_PER_STEP,
      chunk({ data, errors }, parser) {
        parser.pause()
        // Everything after an open quote would become one cell.
        if (errors.some(({ code }) => code === 'MissingQuotes')) return reject(new Failure('damagedFile'))
        for (const cells of data) if (++rowCount > rowsToSkip) addLink(file, fieldsOf(columns.map((name, index) => [name, cells[index]])))
        yieldToScreen().then(parser.resume).catch(reject)
      },
      complete: () => resolve(file)
    })
  })
}
