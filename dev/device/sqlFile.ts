import type { SqlFile } from '@/src/types/device'

export async function openSqlFile(bytes: Uint8Array): Promise<SqlFile> {
  const worker = new Worker('/sqlite-file-worker.js', { type: 'module' })

  function ask<Result>(question: { bytes: Uint8Array } | { sql: string }): Promise<Result> {
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => ('error' in data ? reject(new Error(data.error)) : resolve(data.result))
      worker.onerror = () => reject(new Error('The database worker could not run.'))
      worker.postMessage(question)
    })
  }

  await ask({ bytes })
  return { all: (sql) => ask({ sql }), close: async () => worker.terminate() }
}
