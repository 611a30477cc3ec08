import { readFileSync } from 'node:fs';
import { MARK_SVG, MARK_URL } from '@toeboard/core/brand/mark.js';
import { PALETTE } from '@toeboard/core/brand/palette.js';
import { html, trusted } from '@toeboard/core/html.js';

const COLORS = Object.entries(PALETTE).map(([name, color]) => `--${name}:${color};`);
const STYLES = trusted(readFileSync(new URL('pages.css', import.meta.url), 'utf8'));
const LINKS = { Inbox: '/dev/inbox', Clock: '/dev/clock', App: '/' };

export const devPage = (title, content) =>
  String(
    html`<!doctype html>
      <html lang="en" style="${COLORS}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link rel="icon" href="${MARK_URL}" />
          <title>${title} · Toeboard dev</title>
          <style>
            ${STYLES}
          </style>
        </head>
        <body>
          <nav class="bar">
            ${trusted(MARK_SVG)} <strong>Toeboard dev</strong>
            ${Object.entries(LINKS).map(
              ([name, href]) =>
                html`<a href="${href}" aria-current="${name === title}">${name}</a>`,
            )}
          </nav>
          ${content}
        </body>
      </html>`,
  );
