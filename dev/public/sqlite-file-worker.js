// Holds one imported database in memory. It is served as it is for the same reason as sqlite-worker.js.
const SQLITE_MODULE = '/sqlite/sqlite3.mjs'

let database

globalThis.sqlite3ApiConfig = { warn() {} }

async function open(bytes) {
  const { default: initialize } = await import(SQLITE_MODULE)
  const { oo1, capi, wasm } = await initialize()
  database = new oo1.DB()
  const copy = wasm.allocFromTypedArray(bytes)
  database.checkRc(capi.sqlite3_deserialize(database, 'main', copy, bytes.length, bytes.length, capi.SQLITE_DESERIALIZE_READONLY))
}

globalThis.onmessage = async ({ data: { bytes, sql } }) => {
  try {
    globalThis.postMessage({ result: bytes ? await open(bytes) : database.selectObjects(sql) })
  } catch (error) {
    globalThis.postMessage({ error: error.message })
  }
}
