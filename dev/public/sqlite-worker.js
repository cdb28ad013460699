// Served as it is, because SQLite's module finds its WebAssembly beside itself, which it cannot do from inside a bundle.
const SQLITE_MODULE = '/sqlite/sqlite3.mjs'

let database

// This build also offers a file system that needs special headers, and warns when they are absent.
globalThis.sqlite3ApiConfig = { warn() {} }

const operations = {
  async open() {
    const { default: initialize } = await import(SQLITE_MODULE)
    const pool = await (await initialize()).installOpfsSAHPoolVfs({})
    database = new pool.OpfsSAHPoolDb('/haversack.db')
    // Only with this can a browser use the write-ahead log, as the phone does.
    database.exec('PRAGMA locking_mode = EXCLUSIVE')
  },
  exec: (sql) => void database.exec(sql),
  all: (sql, params) => database.selectObjects(sql, params.length > 0 ? params : undefined)
}

globalThis.onmessage = async ({ data: { operation, sql, params }, ports: [caller] }) => {
  try {
    caller.postMessage({ result: await operations[operation](sql, params) })
  } catch (error) {
    caller.postMessage({ error: error.message })
  }
}
