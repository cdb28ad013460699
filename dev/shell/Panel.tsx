import type { ReactNode } from 'react'

import { copy } from '@/src/device/clipboard'
import { DAY, HOUR } from '@/src/utils/time'

import type { Controls } from '../controls'
import { OPEN_FEEDS, SAMPLE_FEEDS, TEST_LOGIN } from '../samples/addresses'
import { Action, Choice, Row, Toggle } from './fields'
import { useObserved } from './useObserved'

interface Props {
  controls: Controls
}

const CONNECTIONS = { wifi: 'Wi-Fi', cellular: 'Cellular', unknown: 'VPN', offline: 'Offline' }
const INTERNET = { working: 'Working', none: 'None', portal: 'Login portal' }
const PERMISSIONS = { granted: 'Granted', unasked: 'Not asked yet', denied: 'Denied' }
const CLOCK_STEPS = { '+1 hour': HOUR, '+1 day': DAY, '+30 days': 30 * DAY }

export function Panel({ controls }: Props): ReactNode {
  return (
    <div className="panel">
      <Samples controls={controls} />
      <Phone controls={controls} />
      <Log controls={controls} />
    </div>
  )
}

function Samples({ controls: { address, subscribe, publish } }: Props): ReactNode {
  return (
    <section>
      <header>
        <h2>Sample site</h2>
        <Action label="Subscribe to all" run={() => subscribe()} />
      </header>
      {OPEN_FEEDS.map((feed) => (
        <Address key={feed} label={SAMPLE_FEEDS[feed].title} address={address(feed)}>
          <Action label="Subscribe" run={() => subscribe(feed)} />
          <Action label="Publish" run={async () => `Published “${await publish(feed)}”`} />
        </Address>
      ))}
      <Address label={SAMPLE_FEEDS.members.title} address={address('members')}>
        <span>
          Login <code>{TEST_LOGIN.username}</code> / <code>{TEST_LOGIN.password}</code>
        </span>
      </Address>
      <Address label="Home page" address={address('home')} />
      <Address label="OPML file" address={address('opml')} />
    </section>
  )
}

function Address({ label, address, children }: { label: string; address: string; children?: ReactNode }): ReactNode {
  return (
    <Row label={label}>
      <code className="address">{address}</code>
      <Action label="Copy" run={() => copy(address)} />
      {children}
    </Row>
  )
}

function Phone({ controls: { switches, set, moveClock, runBackgroundTask, share } }: Props): ReactNode {
  const now = useObserved(switches)
  return (
    <section>
      <header>
        <h2>Phone</h2>
        <Action label="Run the background task" run={runBackgroundTask} />
      </header>
      <Choice label="Network" options={CONNECTIONS} value={now.connection} onChange={(connection) => set({ connection })} />
      <Choice label="Internet" options={INTERNET} value={now.internet} onChange={(internet) => set({ internet })} />
      <Choice label="Notifications" options={PERMISSIONS} value={now.notifications} onChange={(notifications) => set({ notifications })} />
      <Row label="Installed">
        <Toggle label="Bluesky" value={now.bluesky} onChange={(bluesky) => set({ bluesky })} />
        <Toggle label="Telegram" value={now.telegram} onChange={(telegram) => set({ telegram })} />
        <Toggle label="Mail client" value={now.mail} onChange={(mail) => set({ mail })} />
      </Row>
      <Row label="Conditions">
        <Toggle label="App on screen" value={now.onScreen} onChange={(onScreen) => set({ onScreen })} />
        <Toggle label="Slow downloads" value={now.slowDownloads} onChange={(slowDownloads) => set({ slowDownloads })} />
      </Row>
      <Row label="Another app">
        <form action={(fields) => share(String(fields.get('text')))}>
          <input name="text" className="address" aria-label="Link or text to share" placeholder="Link or text" required />
          <button>Share to Haversack</button>
        </form>
      </Row>
      <Row label="Clock">
        {Object.entries(CLOCK_STEPS).map(([label, ms]) => (
          <Action key={label} label={label} run={() => moveClock(ms)} />
        ))}
        {now.clockAheadMs > 0 && (
          <>
            <Action label="Reset" run={() => set({ clockAheadMs: 0 })} />
            {Math.floor(now.clockAheadMs / DAY)} d {Math.floor((now.clockAheadMs % DAY) / HOUR)} h ahead
          </>
        )}
      </Row>
    </section>
  )
}

function Log({ controls }: Props): ReactNode {
  const entries = useObserved(controls.log)
  return (
    <section>
      <header>
        <h2>Handed to the system</h2>
      </header>
      {entries.length === 0 && <small>Notifications, shares, mail, opened links and speech appear here.</small>}
      <ol reversed>
        {entries
          .map(({ kind, text }, index) => (
            <li key={index} className="row">
              <b>{kind}</b>
              {kind === 'link' && /^https?:/.test(text) ? (
                <a href={text} target="_blank" rel="noreferrer">
                  {text}
                </a>
              ) : (
                <span dir="auto">{text}</span>
              )}
            </li>
          ))
          .reverse()}
      </ol>
    </section>
  )
}
