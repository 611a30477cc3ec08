import { PALETTE } from '../../brand/palette.js';
import { NARROW_SCREEN } from './documentStyles.js';

const { line, fieldBorder, page } = PALETTE;

/** What an inspection report adds to the shared parts: its letter, findings and signatures. */
export const REPORT_STYLES = `
.draft { margin-top: 1rem; padding: 0.6rem 1rem; border-radius: 0.6rem; font-weight: 600; }
.letter { margin-top: 2.8rem; font-size: 1.1rem; line-height: 1.55; }
.letter > p + p { margin-top: 1.2rem; }
.letter > p:last-of-type { break-after: avoid; }
.letter .whole { margin-top: 0.4rem; }
.letter svg { display: block; height: 5.5rem; }

.finding { margin-top: 1.2rem; padding: 1.1rem 1.2rem 1.2rem; border: 1px solid ${line}; border-radius: 0.8rem; box-decoration-break: clone; }
.finding header { display: flex; align-items: baseline; gap: 0.3rem 0.5rem; margin-bottom: 0.7rem; break-after: avoid; }
.finding h3 { flex: 1 1 auto; margin: 0; font-size: 1.25rem; }
.finding p { margin-top: 0.1rem; break-after: avoid; }
.finding dl div { margin-top: 0.5rem; }
.beside .body { display: grid; grid-template-columns: fit-content(22rem) 1fr; gap: 1.4rem; }
.beside .photos { order: -1; }
.beside .brief { display: inline-block; vertical-align: top; }
.beside .brief:not(:last-child) { margin-right: 1.6rem; }
.stacked dl div { display: grid; grid-template-columns: 10rem 1fr; }
.stacked dt { padding-top: 0.08rem; break-after: auto; }
.stacked .photos { break-before: avoid; }
.stacked figure { max-width: calc(50% - 0.8rem); margin: 0.9rem 0.8rem 0 0; }
.many img { max-height: 12rem; }

.signers { display: grid; grid-template-columns: 1fr 1fr; gap: 1rem 2.4rem; margin-bottom: 1rem; }
.pad { display: flex; align-items: center; height: 7rem; margin-bottom: 0.5rem; border-bottom: 1px solid ${fieldBorder}; }
.pad svg { height: 100%; }
.seal { padding: 0.7rem; border-radius: 0.6rem; background: ${page}; font: 0.92rem/1.5 ui-monospace, Menlo, Consolas, monospace; text-align: center; }

${NARROW_SCREEN} {
  .letter { margin-top: 1.6rem; font-size: 1rem; }
  .finding { padding: 0; border: 0; border-radius: 0; }
  .finding + .finding { padding-top: 1.2rem; border-top: 1px solid ${line}; }
  .finding header { flex-wrap: wrap; }
  .finding h3 { font-size: 1.1rem; }
  .beside .body, .stacked dl div { display: block; }
  .many img { max-height: 24rem; }
  .photos figure { display: block; width: fit-content; max-width: 100%; margin: 0.9rem 0 0; }
  .signers { grid-template-columns: minmax(0, 1fr); }
}`;
