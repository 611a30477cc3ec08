* {
  box-sizing: border-box;
}
body {
  margin: 0;
  min-height: 100vh;
  display: flex;
  flex-direction: column;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0 0 4px;
  font-size: 20px;
}
p {
  margin: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
.quiet {
  color: var(--muted);
  font-size: 14px;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}
.bar svg {
  width: 32px;
}
.bar strong {
  margin-right: auto;
}
.bar a {
  padding: 10px 12px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 600;
}
.bar a[aria-current='true'] {
  background: var(--primaryTint);
  color: var(--primary);
}

.card {
  width: min(640px, 100% - 32px);
  margin: 48px auto;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--card);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
}
.button {
  margin-top: 12px;
  padding: 10px 14px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button:hover,
.mails a:hover,
.mails a[aria-current='true'] {
  background: var(--primaryTint);
}

.panes {
  flex: 1 1 0;
  min-height: 0;
  display: grid;
  grid-template: minmax(0, 1fr) / 340px 1fr;
}
.mails {
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--card);
}
.mails a {
  display: block;
  padding: 12px 16px;
  border-bottom: 1px solid var(--line);
}
.mail {
  display: flex;
  flex-direction: column;
}
.mail header {
  padding: 16px 24px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}
.mail iframe {
  flex: 1;
  width: 100%;
  border: 0;
}

@media (max-width: 800px) {
  .bar strong {
    display: none;
  }
  .panes {
    display: block;
  }
  .mails {
    max-height: 30vh;
  }
  .mail {
    min-height: 100vh;
  }
}
