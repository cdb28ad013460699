import { type Database, type Db, openDatabase } from '@/src/core/db/database'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device } from '@/src/types/device'
import { problemOf } from '@/src/utils/failure'

import { FOR_THIS_DEVICE, STORED, UNFINISHED, writeUnfinished } from './stored'
import { type Contents, writeBackup } from './write'

const REQUEST = 'local/repair-requested'
const EVERYTHING: Contents = { ...FOR_THIS_DEVICE, whole: 'all', pastMarks: true }

/** A repair replaces the database, so it is done at the next start, before anything uses that. */
export async function requestRepair({ documents, restart }: Pick<Device, 'documents' | 'restart'>): Promise<void> {
  await documents.write(REQUEST, Uint8Array.of(1))
  await restart()
}

/** Backs up all that can still be read, which is more than the automatic backup holds, and newer. */
async function rescue(device: Device, settings: SettingsService): Promise<void> {
  const connection = await device.openSql()
  // Only with this does SQLite read a file that is shorter than its header says.
  await connection.exec('PRAGMA writable_schema = ON')
  const damaged = await openDatabase(connection)
  const db: Db = { ...damaged, query: <Row>(...statement: Parameters<Db['query']>) => damaged.query<Row>(...statement).catch(() => []) }
  const write = (contents: Contents): Promise<number> =>
    writeUnfinished(device.documents, writeBackup({ ...device, db, settings }, contents))
  // There may be no room for a second copy of a large library.
  await write(EVERYTHING).catch(() => write(FOR_THIS_DEVICE))
  await device.documents.move(UNFINISHED, STORED.rescued)
}

/** Opens the database, or if a repair was asked for a new one in its place. Each step can be repeated after a kill. */
export async function openLibrary(
  device: Device,
  settings: SettingsService,
  log: (error: unknown) => void,
  onRepairing: () => void
): Promise<Database> {
  const exists = async (path: string): Promise<boolean> => (await device.documents.size(path)) !== null
  if (await exists(REQUEST)) {
    onRepairing()
    // On a full disk the database stays, since there may be more to save once there is room.
    if (!(await exists(STORED.rescued)))
      await rescue(device, settings).catch((error) => (problemOf(error).code === 'diskFull' ? Promise.reject(error) : log(error)))
    await device.deleteSql()
    await device.documents.remove(REQUEST)
  }
  return openDatabase(await device.openSql())
}
