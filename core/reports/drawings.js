import { PALETTE } from '../brand/palette.js';
import { MARKS_BOX, SIGNATURE_BOX } from '../drawings.js';
import { html } from '../html.js';

const SVG = 'http://www.w3.org/2000/svg';
const PEN = html`fill="none" stroke-linecap="round" stroke-linejoin="round"`;
const OVER_PHOTO = { width: '100%', height: '100%', lineWidth: 3 };

const viewBoxOf = ({ width, height }) => `0 0 ${width} ${height}`;

export const signatureSvg = ({ name, svgPath }) =>
  html` <svg
    xmlns="${SVG}"
    viewBox="${viewBoxOf(SIGNATURE_BOX)}"
    role="img"
    aria-label="Signature of ${name}"
  >
    <path d="${svgPath}" stroke="${PALETTE.text}" stroke-width="4" ${PEN} />
  </svg>`;

/**
 * A photo's marks, to lay over it. The line is edged in white so that it shows on any ground and
 * in grey.
 * @param {{ width: number | string, height: number | string, lineWidth: number }} [size] In pixels.
 *   Left out, the marks fill their parent in a page.
 */
export function marksSvg(marks, { width, height, lineWidth } = OVER_PHOTO) {
  const line = (color, thickness) =>
    html` <path
      d="${marks}"
      stroke="${color}"
      stroke-width="${thickness}"
      vector-effect="non-scaling-stroke"
      ${PEN}
    />`;
  return html` <svg
    xmlns="${SVG}"
    viewBox="${viewBoxOf(MARKS_BOX)}"
    width="${width}"
    height="${height}"
    preserveAspectRatio="none"
    aria-hidden="true"
  >
    ${line(PALETTE.card, lineWidth * 1.8)} ${line(PALETTE.danger, lineWidth)}
  </svg>`;
}
