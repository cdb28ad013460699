import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import type { Device } from '@/src/types/device'

/** Sends one notification for all that has arrived since the app was last on screen, if any of it is new since the last. */
export async function announceArrivals({ db, notifier, onScreen }: { db: Db } & Pick<Device, 'notifier' | 'onScreen'>): Promise<void> {
  const count = await db.transaction(async (tx) => {
    const fresh = await readNote(tx, 'unannounced')
    if (fresh === 0) return 0
    const total = fresh + (await readNote(tx, 'announced'))
    await writeNote(tx, 'unannounced', 0)
    await writeNote(tx, 'announced', onScreen.get() ? 0 : total)
    return total
  })
  if (count > 0 && (await notifier.permissionState()) === 'granted') await notifier.notifyNewItems(count)
}

/** The user is looking at the app, so what has arrived needs no telling. */
export function forgetArrivals(db: Db): Promise<void> {
  return db.transaction(async (tx) => {
    for (const name of ['unannounced', 'announced'] as const) if ((await readNote(tx, name)) > 0) await writeNote(tx, name, 0)
  })
}
