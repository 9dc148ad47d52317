:root {
  color-scheme: light dark;
  --card: light-dark(#fff, #151b26);
  --inset: light-dark(#eef0f6, #1e2635);
  --muted: light-dark(#526077, #98a2b3);
  --border: light-dark(#d9dde7, #263042);
  --accent: light-dark(#047857, #34d399);
}
body {
  margin: 0;
  background: light-dark(#e9ecf3, #070a10);
  color: light-dark(#0f172a, #e7ebf2);
  font:
    13px/1.45 Inter-Regular,
    sans-serif;
}
h1,
h2,
h3,
b,
th,
.figure {
  margin: 0;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
h1,
.figure {
  color: light-dark(#0f172a, #e7ebf2);
  font-size: 20px;
  font-variant-numeric: tabular-nums;
}
h2 {
  font-size: 14px;
}
h3 {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 13px;
}
h1 span,
p,
small,
summary {
  margin: 0;
  color: var(--muted);
  font-family: Inter-Regular, sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--accent);
}
[role='alert'] {
  color: light-dark(#b91c1c, #f87171);
}
button,
select,
input {
  color: inherit;
  font: inherit;
}
button,
summary,
.switch {
  cursor: pointer;
}
table {
  border-collapse: collapse;
  text-align: left;
}
td,
th {
  padding: 4px 0;
}
td small {
  display: block;
}
tr > :last-child {
  text-align: right;
}

/* Phones in the middle, the shop's controls on the left and the phones' own on the right. */
.desk {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
.controls {
  display: contents;
}
main {
  position: sticky;
  top: 16px;
  display: flex;
  gap: 16px;
}
aside {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  width: 310px;
}
.shop {
  order: -1;
}
iframe {
  width: 390px;
  height: clamp(560px, 100vh - 52px, 844px);
  border: 10px solid light-dark(#111827, #2b3548);
  border-radius: 32px;
  background: var(--card);
  box-shadow: 0 16px 40px #0f172a33;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.row {
  display: flex;
  gap: 6px;
}
.row > * {
  flex: auto;
  min-width: 0;
  padding: 7px 6px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--inset);
  color: inherit;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
}
.row > :hover {
  border-color: var(--accent);
}
.row > input {
  width: 40%;
  padding-inline: 10px;
  background: none;
  text-align: left;
}
.row > [aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--card);
}
.switch {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 30px;
}
.switch input {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 7px, #0000 8px) left / 20px no-repeat #8b95a7;
  cursor: inherit;
  transition: background 0.12s;
}
.switch input:checked {
  background-color: #047857;
  background-position: right;
}
.slip {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--inset);
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.slip img {
  max-width: 100%;
}

@media (max-width: 1540px) {
  .phones-2 .controls {
    display: grid;
    gap: 12px;
  }
}
@media (max-width: 1200px) {
  .controls {
    display: grid;
    gap: 12px;
  }
  .phones-2 main {
    position: static;
    flex-direction: column;
  }
}
.pointer {
  display: none;
}
/* On a narrow window the phone fills it, under a line that says how to get in. The controls follow below. */
@media (max-width: 780px) {
  .pointer {
    display: flex;
    justify-content: space-between;
    margin: 0;
    padding: 0 16px;
    line-height: 36px;
  }
  .pointer a {
    color: inherit;
  }
  .desk {
    display: block;
    padding: 0;
  }
  main {
    display: block;
    position: static;
  }
  iframe {
    width: 100%;
    height: calc(100dvh - 36px);
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .controls {
    padding: 16px;
  }
  aside {
    width: auto;
  }
}
