import { PALETTE } from '@toeboard/core/brand/palette.js';
import { html } from '@toeboard/core/html.js';
import { renderBlock } from './blocks.js';

const STYLES = {
  page: `margin:0;padding:24px 12px;background:${PALETTE.page};color:${PALETTE.text};font:16px/1.5 -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere`,
  column: 'max-width:560px;margin:0 auto',
  masthead: `padding:14px 24px;border-radius:10px 10px 0 0;border-bottom:5px solid ${PALETTE.accent};background:${PALETTE.primary};color:${PALETTE.card};font-size:18px;font-weight:700`,
  card: `padding:24px 24px 8px;border:1px solid ${PALETTE.line};border-top:0;border-radius:0 0 10px 10px;background:${PALETTE.card}`,
  heading: 'margin:0 0 12px;font-size:22px;line-height:1.3',
  footer: `margin:16px 24px;color:${PALETTE.muted};font-size:13px`,
};

/**
 * One mail in Toeboard's dress, as HTML and as plain text. Falsy blocks are left out.
 * @returns {{ subject: string, html: string, text: string }}
 */
export function composeMail({ subject, heading, blocks, footer = 'Sent with Toeboard.' }) {
  const parts = blocks.filter(Boolean).map(renderBlock);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.page}">
        <div style="${STYLES.column}">
          <div style="${STYLES.masthead}">Toeboard</div>
          <div style="${STYLES.card}">
            <h1 style="${STYLES.heading}">${heading}</h1>
            ${parts.map((part) => part.html)}
          </div>
          <p style="${STYLES.footer}">${footer}</p>
        </div>
      </body>
    </html>`;
  const text = [heading, ...parts.map((part) => part.text), footer].join('\n\n');
  return { subject, html: String(page), text };
}
