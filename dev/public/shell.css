:root {
  --ground: #e9eded;
  --card: #fff;
  --ink: #182021;
  --muted: #526061;
  --line: #c9d2d2;
  --accent: #00696e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #1c2223;
    --card: #283031;
    --ink: #e4eaea;
    --muted: #a9b6b7;
    --line: #475354;
    --accent: #6fd6dd;
  }
}

html,
body,
#root,
.shell {
  height: 100%;
  margin: 0;
}
/* Without this, a rightward drag goes back in the browser's history. */
html,
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--ground);
}

/* What `textAlign` means on a phone, where inputs do not swap it. textAlign.ts does the same for styles that are not inline. */
:root,
input,
[dir='ltr'],
[style*='direction: ltr']:not([dir]) {
  --left: left;
  --right: right;
}
[dir='rtl'],
[style*='direction: rtl']:not([dir]) {
  --left: right;
  --right: left;
}
[style*='text-align: left'] {
  text-align: var(--left) !important;
}
[style*='text-align: right'] {
  text-align: var(--right) !important;
}

.frame {
  position: relative;
  height: 100%;
  overflow: clip;
  isolation: isolate;
}
.wide {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;
  background: var(--ground);
}
.wide .frame {
  flex: 0 0 390px;
  height: min(844px, 100% - 32px);
  border-radius: 20px;
  box-shadow: 0 0 0 8px #0b0f10;
}
.wide > aside {
  flex: 0 1 820px;
  height: min(860px, 100% - 16px);
  overflow-y: auto;
}
.narrow > aside:has(.panel) {
  position: fixed;
  inset: 0;
  padding: 12px;
  overflow-y: auto;
  background: var(--ground);
}
.shell > aside .handle {
  margin-bottom: 12px;
}
.shell > aside .handle[aria-expanded='false'] {
  position: fixed;
  top: 0;
  left: calc(50% - 32px);
  width: 64px;
  height: 4px;
  padding: 0;
  border: 0;
  border-radius: 0 0 4px 4px;
  background: #8884;
}

.page {
  flex: 1;
  min-height: 0;
}
.page iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  pointer-events: none;
}

.video,
.video video {
  display: block;
  width: 100%;
  height: 100%;
}

.banner,
.second-tab,
.shell > aside {
  color: var(--ink);
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: var(--accent);
}
.second-tab {
  max-width: 32em;
  margin: auto;
  padding: 25vh 24px;
}

.banner {
  position: absolute;
  inset: 8px 8px auto;
  display: flex;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 20px #0005;
}
.banner button {
  padding: 18px 20px;
  border: 0;
  background: none;
  color: inherit;
  font:
    600 15px system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}
.banner button:first-child {
  flex: 1;
}
.banner button:empty::before {
  content: '✕';
}
