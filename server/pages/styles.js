import { DARK_PALETTE, PALETTE, TONES } from '@toeboard/core/brand/palette.js';

const variablesOf = (palette) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

export const PAGE_STYLES = `
:root { ${variablesOf(PALETTE)} }
@media (prefers-color-scheme: dark) { :root { ${variablesOf(DARK_PALETTE)} } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; scroll-padding-top: 16px; }
body { background: var(--page); color: var(--text); font: 1rem/1.45 -apple-system, 'Segoe UI', Inter, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
main, .masthead div { max-width: 42rem; margin: 0 auto; padding: 12px 16px; }
main { padding-block: 20px 40px; }
main, .card, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1 { font-size: 1.625rem; line-height: 1.2; }
h2 { font-size: 1.125rem; }
main > h2 { margin-top: 12px; }
h3 { font-size: 1.0625rem; line-height: 1.35; }
h2, h3, h4, strong, label, summary { font-weight: 600; }
a { color: var(--primary); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
.muted { color: var(--muted); font-size: 0.875rem; font-weight: 400; }

.masthead { border-bottom: 1px solid var(--line); background: var(--card); font-weight: 600; }
.masthead div { display: flex; align-items: center; gap: 10px; }
.card { padding: 16px; border: 1px solid var(--line); border-radius: 10px; background: var(--card); }
.badges { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.badge { padding: 3px 8px; border-radius: 6px; font-size: 0.875rem; font-weight: 600; }
.notice { padding: 12px; border-radius: 8px; font-weight: 600; }
.latest { padding: 10px 12px; border-radius: 8px; }
.latest p:first-child { color: var(--text); }
${TONES.map((tone) => `.${tone} { color: var(--${tone}); background: var(--${tone}Tint); }`).join('\n')}
progress { width: 100%; height: 8px; overflow: hidden; border: 0; border-radius: 4px; background: var(--line); appearance: none; }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { background: var(--success); }
progress::-moz-progress-bar { background: var(--success); }

.citation a, .latest a, .history a, .notice a { display: inline-block; margin-block: -12px; padding-block: 12px; font-weight: 600; }
.photos { display: grid; grid-template-columns: repeat(auto-fit, minmax(40%, 1fr)); gap: 8px; }
.photos figcaption { margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
/* A frame holds each photo's place, so that nothing moves as they load. */
.frame { display: grid; place-items: center; max-width: 26rem; aspect-ratio: 4 / 3; overflow: hidden; border-radius: 8px; background: var(--neutralTint); container-type: size; }
.frame span { position: relative; }
.frame img { display: block; max-width: 100%; max-height: 100cqh; }
.frame svg { position: absolute; top: 0; left: 0; }

summary { cursor: pointer; }
.history summary { display: flex; align-items: center; gap: 10px; padding: 11px 0; color: var(--primary); }
.history summary::after { content: ''; width: 7px; height: 7px; border: solid; border-width: 0 2px 2px 0; transform: translateY(-2px) rotate(45deg); }
.history[open] summary::after { transform: translateY(2px) rotate(225deg); }
.history { margin-block: -8px; }
.history ol { margin-bottom: 8px; padding: 0; list-style: none; }
.history li { padding: 4px 0 4px 12px; border-left: 3px solid var(--line); }

.button { display: block; width: 100%; min-height: 52px; padding: 13px 16px; border: 1px solid var(--fieldBorder); border-radius: 8px; background: var(--card); color: var(--primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
.button:active { opacity: 0.7; }
.button.main { border-color: var(--primary); background: var(--primary); color: var(--card); }
.reply[open] > .button { padding-inline: 0; border: 0; border-top: 1px solid var(--line); border-radius: 0; background: none; color: var(--text); font-size: 1.0625rem; text-align: left; }
label { display: block; margin-bottom: 4px; }
input, textarea { display: block; width: 100%; min-height: 48px; padding: 11px 12px; border: 1px solid var(--fieldBorder); border-radius: 8px; background: var(--card); color: inherit; font: inherit; }
input:focus-visible, textarea:focus-visible { outline-offset: -1px; }
:is(input, textarea) + p { margin-top: 4px; }
textarea { resize: vertical; }
input[type='file'] { padding: 4px; border-style: dashed; color: var(--muted); font-size: 0.875rem; }
::file-selector-button { min-height: 44px; margin-right: 10px; padding: 0 12px; border: 0; border-radius: 6px; background: var(--primaryTint); color: var(--primary); font: inherit; font-weight: 600; }
[aria-invalid='true'] { border: 2px solid var(--danger); }
.error { color: var(--danger); font-size: 0.875rem; font-weight: 600; }
@media (min-width: 600px) {
  .card { padding: 24px; }
  .buttons { grid-template-columns: repeat(auto-fit, minmax(0, 1fr)); }
}`;
