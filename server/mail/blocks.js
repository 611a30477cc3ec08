import { PALETTE } from '@toeboard/core/brand/palette.js';
import { html } from '@toeboard/core/html.js';
import { lines } from '@toeboard/core/reports/html/parts.js';

// Mail programs drop style sheets, so each element carries its own style.
const SPACED = 'margin:0 0 16px;';
const RULED = `padding:8px 0;border-top:1px solid ${PALETTE.line};vertical-align:top;`;
const QUIET = `color:${PALETTE.muted};font-size:14px;`;
const BUTTON = `display:inline-block;padding:13px 24px;border-radius:8px;background:${PALETTE.primary};color:${PALETTE.card};font-weight:700;text-decoration:none;`;
const CODE = `padding:14px;border-radius:8px;background:${PALETTE.page};font:700 26px Menlo,Consolas,monospace;letter-spacing:3px;text-align:center;`;

const table = (rows) =>
  html`<table role="presentation" width="100%" style="${SPACED}border-collapse:collapse">
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    )}
  </table>`;

/** Each kind of block, as HTML and as plain text. */
const KINDS = {
  paragraph: (text) => ({ text, html: html`<p style="${SPACED}">${lines(text)}</p>` }),

  note: (text) => ({ text, html: html`<p style="${SPACED + QUIET}">${text}</p>` }),

  code: (text) => ({ text, html: html`<p style="${SPACED + CODE}">${text}</p>` }),

  button: ({ label, url }) => ({
    text: `${label}: ${url}`,
    html: html`<p style="${SPACED}"><a href="${url}" style="${BUTTON}">${label}</a></p>`,
  }),

  facts: (facts) => ({
    text: facts.map(([label, value]) => `${label}: ${value}`).join('\n'),
    html: table(
      facts.map(([label, value]) => [
        html`<td width="35%" style="${RULED + QUIET}">${label}</td>`,
        html`<td style="${RULED}"><strong>${value}</strong></td>`,
      ]),
    ),
  }),

  list: (entries) => ({
    text: entries
      .map(({ title, detail }) => `- ${title}${detail ? `\n  ${detail}` : ''}`)
      .join('\n'),
    html: table(
      entries.map(
        ({ title, detail }) =>
          html`<td style="${RULED}">
            <strong>${title}</strong>
            <div style="${QUIET}">${detail}</div>
          </td>`,
      ),
    ),
  }),
};

/** @param {string | Partial<Record<keyof typeof KINDS, unknown>>} block A string is a paragraph. */
export function renderBlock(block) {
  const [[kind, content]] = Object.entries(
    typeof block === 'string' ? { paragraph: block } : block,
  );
  return KINDS[kind](content);
}
