// Served as it is, because SQLite's module finds its WebAssembly beside itself, which it cannot do from inside a bundle.
const SQLITE_MODULE = '/sqlite/sqlite3.mjs'
const POOL_FOLDER = '.opfs-sahpool'
const LONGEST_WAIT_MS = 30_000

let pool, database

// This build also offers a file system that needs special headers, and warns when they are absent.
globalThis.sqlite3ApiConfig = { warn() {} }

async function areFilesFree() {
  try {
    const pools = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER)
    for await (const folder of pools.values()) for await (const file of folder.values()) (await file.createSyncAccessHandle()).close()
    return true
  } catch (error) {
    if (error.name === 'NoModificationAllowedError') return false
    if (error.name === 'NotFoundError') return true
    throw error
  }
}

// After a reload, a worker that was in the middle of a statement outlives its page. SQLite tries to delete files that it fails to open.
async function waitForLastWorker() {
  const deadline = Date.now() + LONGEST_WAIT_MS
  while (!(await areFilesFree())) {
    if (Date.now() > deadline) throw new Error('Another worker still holds the database.')
    await new Promise((resolve) => setTimeout(resolve, 50))
  }
}

function connect() {
  database = new pool.OpfsSAHPoolDb('/haversack.db')
  // Only with this can a browser use the write-ahead log, as the phone does.
  database.exec('PRAGMA locking_mode = EXCLUSIVE')
}

const operations = {
  async open() {
    const [sqlite] = await Promise.all([import(SQLITE_MODULE).then(({ default: initialize }) => initialize()), waitForLastWorker()])
    pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_FOLDER })
    connect()
  },
  startOver() {
    database.close()
    pool.getFileNames().forEach((name) => pool.unlink(name))
    connect()
  },
  exec: (sql) => void database.exec(sql),
  all: (sql, params) => database.selectObjects(sql, params.length > 0 ? params : undefined)
}

globalThis.onmessage = async ({ data: { id, operation, sql, params } }) => {
  try {
    globalThis.postMessage({ id, result: await operations[operation](sql, params) })
  } catch (error) {
    globalThis.postMessage({ id, error: error.message })
  }
}
