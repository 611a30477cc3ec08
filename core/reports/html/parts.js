import { html } from '../../html.js';
import { marksSvg } from '../drawings.js';

// What any of our printed documents is built of. `imageUrl(image)` gives the address of an image
// named by its SHA-256, or nothing when it is out of reach.

/** A person's text, with its line breaks. */
export const lines = (text) =>
  text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);

export const badge = ({ label, tone }) => html`<span class="badge ${tone}">${label}</span>`;

/** Plain text when there is no address. */
export const link = ({ label, url }) =>
  url ? html`<a href="${url}" target="_blank" rel="noreferrer">${label}</a>` : label;

export const note = (text) => html`<p class="muted">${text}</p>`;

/** @param {'new-page' | 'whole'} [layout] Start on a page of its own, or stay on one page. */
export const section = (heading, body, layout) =>
  html`<section class="${layout}">
    <h2>${heading}</h2>
    ${body}
  </section>`;

export function letterhead({ companyName, logo }, date, imageUrl) {
  const url = imageUrl(logo);
  return html`<header class="letterhead">
    ${url && html`<img src="${url}" alt="Logo" />`}
    <strong>${companyName}</strong>
    <span class="muted">${date}</span>
  </header>`;
}

export const titleBlock = ({ kind, title, subtitle }) =>
  html`<div class="title">
    ${note(kind)}
    <h1>${title}</h1>
    <p>${subtitle}</p>
  </div>`;

const figure = ({ value, label, tone }) =>
  html`<div class="figure ${tone}"><strong>${value}</strong> ${label}</div>`;

/** @param {import('../facts.js').Fact[]} list A row of large numbers. */
export const figures = (list) => html`<div class="figures">${list.map(figure)}</div>`;

const fact = ({ label, value, tone }) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${tone ? badge({ label: value, tone }) : value}</dd>
  </div>`;

/** @param {import('../facts.js').Fact[]} list */
export const facts = (list) => html`<dl class="facts">${list.map(fact)}</dl>`;

/** @param {{ label: string, percent: number, value: string }[]} list */
export const bars = (list) =>
  list.map(
    ({ label, percent, value }) =>
      html`<div class="bar">
        <span>${label}</span>
        <div class="track"><div style="width: ${percent}%"></div></div>
        <strong>${value}</strong>
      </div>`,
  );

/**
 * @param {{ headings: string[], widths: number[], rows: unknown[][] }} table Widths are percents.
 *   On a phone the widest column leads each row.
 */
export function table({ headings, widths, rows }) {
  const widest = widths.indexOf(Math.max(...widths));
  const classOf = (column) => column === widest && 'main';
  const heading = (text, column) =>
    html`<th scope="col" class="${classOf(column)}" style="width: ${widths[column]}%">${text}</th>`;
  const cell = (content, column) => html`<td class="${classOf(column)}">${content}</td>`;
  const row = (cells) =>
    html`<tr>
      ${cells}
    </tr>`;
  return html`<table>
    <thead>
      ${row(headings.map(heading))}
    </thead>
    <tbody>
      ${rows.map((cells) => row(cells.map(cell)))}
    </tbody>
  </table>`;
}

/** A photo, whole and upright, under its marks. */
export function photo({ image, description, caption, marks }, imageUrl) {
  const url = imageUrl(image);
  const picture = url
    ? [html`<img src="${url}" alt="${description}" />`, marks && marksSvg(marks)]
    : html`<p class="absent neutral">This photo is not on this device.</p>`;
  return html`<figure>
    <div class="picture">${picture}</div>
    ${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}
