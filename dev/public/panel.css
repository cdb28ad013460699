.panel {
  display: grid;
  gap: 12px;
  container-type: inline-size;
}
.panel section {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--card);
}
.panel header,
.row > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.panel header {
  min-height: 32px;
  margin-bottom: 6px;
}
.panel h2 {
  flex: 1;
  margin: 0;
  font-size: 16px;
}
.panel form {
  display: contents;
}
.panel small {
  flex-basis: 100%;
  order: 1;
  color: var(--muted);
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 8px 4px 0;
}
.panel input {
  margin: 0;
}
.panel a {
  color: var(--accent);
}
.panel code {
  font-size: 12px;
  user-select: all;
}
.panel ol {
  margin: 0;
  padding: 0;
  white-space: pre-wrap;
}
.panel li b {
  text-transform: capitalize;
}
.panel button,
.handle {
  padding: 4px 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}
.panel button:active,
.panel button:disabled {
  opacity: 0.5;
}
.row {
  display: grid;
  align-items: baseline;
  gap: 2px 8px;
  padding: 6px 0;
  border-top: 1px solid var(--ground);
  overflow-wrap: anywhere;
}
.row > b {
  font-weight: 600;
}
.address {
  flex: 1 1 40ch;
  max-width: 55ch;
  color: var(--muted);
}
@container (min-width: 560px) {
  .row {
    grid-template-columns: 130px 1fr;
  }
}
