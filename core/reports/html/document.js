import { html, trusted } from '../../html.js';
import { DOCUMENT_STYLES } from './documentStyles.js';

// Every character but letters and digits is escaped, so no text can end the string or its element.
const cssString = (text) =>
  `"${text.replace(/[^a-z\d]/giu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;

/**
 * A whole document: US Letter with a numbered footer in print, one readable column on a screen.
 * @param {{ title: string, footer: string, body: unknown, styles?: string }} document `styles` is
 *   CSS of our own, beyond that of the shared parts.
 * @returns {string}
 */
export function htmlDocument({ title, footer, body, styles = '' }) {
  const footerRule = `@page { @bottom-left { content: ${cssString(footer)}; } }`;
  const styleSheet = trusted(`<style>${DOCUMENT_STYLES}${styles}${footerRule}</style>`);
  return String(
    html`<!doctype html>
      <html lang="en-US">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${styleSheet}
        </head>
        <body>
          <main>${body}</main>
        </body>
      </html>`,
  );
}
