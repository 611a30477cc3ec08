import { range } from 'es-toolkit';

// A picture is a nested list of SVG elements in an 800 × 600 box. Falsy entries are left out.

export const YELLOW = '#F2B01E';
export const ORANGE = '#F0661F';
export const STEEL = '#5F7287';
export const WOOD = '#C89B62';
export const DARK = '#2B333D';

export const flatten = (parts) => [parts].flat(Infinity).filter(Boolean).join('');

export const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x, y, width, height, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const placed = (transform, parts) => `<g transform="${transform}">${flatten(parts)}</g>`;

export const shadow = (x, y, width) => oval(x, y, width, width / 8, '#0000002a');

export const repeat = (count, draw) => range(count).map(draw);
