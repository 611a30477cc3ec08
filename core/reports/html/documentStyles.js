import { PALETTE, TONES } from '../../brand/palette.js';

const { text, muted, line, page, card, primary, neutralTint } = PALETTE;

const FONTS = "-apple-system, 'Segoe UI', Inter, Roboto, 'Helvetica Neue', Arial, sans-serif";
const FOOTER = `margin: 0.2in 0 0.35in; border-top: 1px solid ${line}; font: 8pt ${FONTS}; color: ${muted}; white-space: nowrap;`;

/** Where a document is read on a phone, and not on paper. */
export const NARROW_SCREEN = '@media screen and (max-width: 600px)';

/** The page and the shared parts. Sizes are in rem, which is larger on a screen than in print. */
export const DOCUMENT_STYLES = `
@page {
  size: letter;
  margin: 0.6in 0.7in 0.85in;
  @bottom-left { ${FOOTER} width: 6in; }
  @bottom-right { ${FOOTER} width: 1.1in; content: 'Page ' counter(page) ' of ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; }
html {
  font: 9.5pt/1.42 ${FONTS};
  /* Ligatures and alternate glyphs would be copied and searched as other characters in a PDF. */
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  color: ${text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { font-size: 3rem; line-height: 1.15; letter-spacing: -0.01em; }
h2 { margin-bottom: 1.2rem; padding-bottom: 0.5rem; border-bottom: 2px solid ${primary}; font-size: 1.55rem; }
h3 { margin: 1.8rem 0 0.5rem; font-size: 1.05rem; }
h2, h3 { font-weight: 600; break-after: avoid; }
strong { font-weight: 600; }
a { color: ${primary}; }
p + p { margin-top: 0.5rem; }
section + section { margin-top: 2.6rem; }
.muted { color: ${muted}; }
.whole { break-inside: avoid; }

.letterhead { display: flex; align-items: center; gap: 1rem; padding-bottom: 1.4rem; border-bottom: 2px solid ${primary}; }
.letterhead img { max-width: 14rem; max-height: 4rem; }
.letterhead strong { flex: 1; font-size: 1.5rem; line-height: 1.2; }
.title { margin: 3.8rem 0 2.2rem; font-size: 1.15rem; }
.title h1 { margin: 0.5rem 0; }

.figures { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 0.9rem; }
.figure { padding: 1.1rem 1.2rem; border-radius: 0.8rem; background: ${page}; font-size: 1.1rem; }
.figure strong { display: block; font-size: 2.2rem; font-weight: 700; line-height: 1.3; }

table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 0.55rem 0.6rem; border-bottom: 1px solid ${line}; text-align: left; vertical-align: baseline; }
thead { break-after: avoid; }
thead th { background: ${page}; color: ${muted}; font-size: 0.9rem; font-weight: 600; }
table + table { margin-top: 1.2rem; }

.facts { display: grid; grid-template-columns: 1fr 1fr; }
.facts div { display: flex; align-items: baseline; padding: 0.55rem 0.6rem; border-bottom: 1px solid ${line}; }
.facts dt { flex: 0 0 6.4rem; }
dt { color: ${muted}; font-size: 0.92rem; break-after: avoid; }

.bar { display: grid; grid-template-columns: 15rem 1fr 3.4rem; align-items: center; gap: 0 1rem; padding: 0.4rem 0; break-inside: avoid; }
.bar strong { text-align: right; }
.track { height: 0.6rem; overflow: hidden; border-radius: 0.3rem; background: ${neutralTint}; }
.track div { height: 100%; background: ${primary}; }

.badge { display: inline-block; padding: 0.15rem 0.6rem; border-radius: 0.6rem; font-size: 0.88rem; font-weight: 600; white-space: nowrap; }
${TONES.map((tone) => `.${tone} { color: ${PALETTE[tone]}; background: ${PALETTE[`${tone}Tint`]}; }`).join('\n')}

figure { display: inline-block; max-width: 100%; vertical-align: top; break-inside: avoid; }
.picture { position: relative; width: fit-content; }
.picture img { display: block; max-width: 100%; max-height: 16.5rem; border-radius: 0.6rem; }
.picture svg { position: absolute; top: 0; left: 0; }
.absent { padding: 3rem 1.5rem; border-radius: 0.6rem; }
/* A caption wraps at its photo's width and never widens it. */
figcaption { width: 0; min-width: 100%; margin-top: 0.3rem; color: ${muted}; font-size: 0.88rem; }

@media screen {
  html { font-size: 14px; background: ${page}; }
  main { max-width: 58rem; margin: 0 auto; padding: 12px; }
  section { padding: 3rem; border: 1px solid ${line}; border-radius: 10px; background: ${card}; }
  section + section { margin-top: 12px; }
}
@media print {
  .new-page { margin-top: 0; break-before: page; }
}
${NARROW_SCREEN} {
  html { font-size: 15px; }
  section { padding: 16px; }
  h1 { font-size: 1.85rem; }
  h2 { font-size: 1.3rem; }
  .letterhead { flex-wrap: wrap; gap: 0.5rem 0.8rem; padding-bottom: 0.8rem; }
  .letterhead img { max-width: 8rem; max-height: 2.8rem; }
  .letterhead strong { font-size: 1.15rem; }
  .letterhead .muted { flex-basis: 100%; }
  .title { margin: 1.4rem 0 1.2rem; font-size: 1rem; }
  .figures { grid-auto-flow: row; grid-template-columns: 1fr 1fr; gap: 8px; }
  .figure { padding: 0.7rem 0.8rem; font-size: 0.95rem; }
  .figure strong { font-size: 1.7rem; }
  .facts { display: block; }
  .facts div { padding-inline: 0; }
  .bar { grid-template-columns: 1fr auto; row-gap: 0.2rem; }
  .track { grid-area: 2 / 1 / 3 / 3; }
  .picture img { max-height: 24rem; }
  /* A row becomes its main cell, with the others on a line below. */
  table, thead, tbody { display: block; }
  tr { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0.3rem 0.8rem; padding: 0.6rem 0; border-bottom: 1px solid ${line}; }
  th, td { width: auto !important; padding: 0; border: 0; }
  td:last-child { margin-left: auto; }
  thead tr { padding: 0.5rem 0.6rem; border: 0; border-radius: 6px; background: ${page}; }
  thead th:not(.main) { display: none; }
  .main { order: -1; flex-basis: 100%; }
}`;
