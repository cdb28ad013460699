import { useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'

import type { Controls } from '../controls'
import { databaseHolder } from '../device/sql'
import { Frame } from './Frame'
import { Panel } from './Panel'
import { useObserved } from './useObserved'

const WIDE_WINDOW = 1000

/** The app in a phone-sized frame beside the panel. In a narrow window the app has it all, and the panel opens from a sliver. */
export function Shell({ controls, children }: { controls: Controls; children: ReactNode }): ReactNode {
  const wide = useWindowDimensions().width >= WIDE_WINDOW
  const holder = useObserved(databaseHolder)
  const [open, setOpen] = useState(false)

  if (holder === 'unknown') return null
  if (holder === 'anotherTab') {
    return (
      <main className="second-tab">
        <h1>Haversack is open in another tab</h1>
        <p>A browser lets one tab at a time use the database. Close the other tab, and the app starts here.</p>
      </main>
    )
  }
  return (
    <div className={wide ? 'shell wide' : 'shell narrow'}>
      <Frame>{children}</Frame>
      <aside aria-label="Development">
        {!wide && (
          <button
            className="handle"
            aria-label={open ? undefined : 'Development panel'}
            aria-expanded={open}
            onClick={() => setOpen(!open)}>
            {open && 'Back to the app'}
          </button>
        )}
        {(wide || open) && <Panel controls={controls} />}
      </aside>
    </div>
  )
}
