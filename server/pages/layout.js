import { MARK_URL } from '@toeboard/core/brand/mark.js';
import { html, trusted } from '@toeboard/core/html.js';
import { PAGE_STYLES } from './styles.js';

const STYLE_SHEET = trusted(`<style>${PAGE_STYLES}</style>`);

/** A whole page in one request, with no script. @returns {string} */
export const page = ({ title, sender = 'Toeboard', body }) =>
  String(
    html`<!doctype html>
      <html lang="en-US">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>${title}</title>
          <link rel="icon" href="${MARK_URL}" />
          ${STYLE_SHEET}
        </head>
        <body>
          <header class="masthead">
            <div><img src="${MARK_URL}" alt="" width="28" height="28" /> ${sender}</div>
          </header>
          <main>${body}</main>
        </body>
      </html>`,
  );
