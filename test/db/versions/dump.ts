// Before adding a migration, store the present version for it to be tested from: npx tsx test/db/versions/dump.ts
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { MIGRATIONS } from '@/src/core/db/migrations'

import { startApp } from '../../support/app'
import { fillSample } from './sample'

function statementsOf(raw) {
  const texts = (sql) => raw.all(sql).map((row) => Object.values(row)[0])
  function rowsOf(table) {
    const values = texts(`SELECT name FROM pragma_table_info('${table}')`).map((column) => `quote("${column}")`)
    return texts(`SELECT 'REPLACE INTO ${table} VALUES (' || concat_ws(', ', ${values.join()}) || ')' FROM ${table}`)
  }
  const tables = 'sqlite_schema JOIN pragma_table_list AS listed USING (name)'
  return [
    ...texts(`SELECT sql FROM ${tables} WHERE listed.type <> 'shadow' AND name <> 'sqlite_sequence' ORDER BY name`),
    'PRAGMA foreign_keys = OFF',
    // The counters go first, or the rows would start counters of their own.
    ...texts(`SELECT name FROM ${tables} WHERE listed.type IN ('table', 'shadow') ORDER BY name <> 'sqlite_sequence', name`).flatMap(
      rowsOf
    ),
    // Triggers go last, or they would count the rows again.
    ...texts("SELECT sql FROM sqlite_schema WHERE type IN ('index', 'trigger') AND sql IS NOT NULL"),
    `PRAGMA user_version = ${MIGRATIONS.length}`
  ]
}

void startApp().then(async (app) => {
  await fillSample(app)
  writeFileSync(join(__dirname, `${MIGRATIONS.length}.sql`), `${statementsOf(app.device.sql.raw).join(';\n')};\n`)
})
