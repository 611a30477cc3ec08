import {
  box,
  DARK,
  ORANGE,
  oval,
  placed,
  repeat,
  shadow,
  shape,
  stroke,
  WOOD,
  YELLOW,
} from './shapes.js';

const TOWERS = [
  [-10, 110, 150],
  [110, 80, 230],
  [215, 120, 110],
  [400, 90, 190],
  [500, 130, 120],
  [690, 120, 210],
];

const cloud = (x, y) => [oval(x, y, 70, 16, '#F4F9FF'), oval(x + 12, y - 13, 36, 20, '#F4F9FF')];

export const sky = () => [
  '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#86BCEE"/><stop offset=".7" stop-color="#E6F1FA"/></linearGradient>',
  box(0, 0, 800, 600, 'url(#sky)'),
  cloud(130, 70),
  cloud(690, 45),
];

function tower([x, width, height], horizon) {
  const top = horizon - height;
  const windows = repeat(Math.floor(height / 26), (row) =>
    repeat(Math.floor(width / 24), (n) =>
      box(x + 11 + n * 22, top + 12 + row * 26, 11, 13, '#D3E1EE'),
    ),
  );
  return [box(x, top, width, height, '#A9BFD4'), windows];
}

export const skyline = (horizon) => [
  sky(),
  stroke(`M590 ${horizon}V70M420 100H670M420 100L590 70L670 100M470 100v60`, '#D9A441', 5),
  TOWERS.map((one) => tower(one, horizon)),
];

/** A concrete floor, with joints that run toward the middle of the picture. */
export const slab = (top) => [
  box(0, top, 800, 600 - top, '#B7B9BB'),
  repeat(7, (n) => stroke(`M${n * 150 - 50} ${top}L${n * 280 - 440} 600`, '#A5A8AB', 2)),
  stroke(`M0 ${top + 70}H800`, '#A5A8AB', 2),
  box(0, top, 800, 8, '#00000022'),
];

export const wall = (top, bottom, { color, mortar, course }) => [
  box(0, top, 800, bottom - top, mortar),
  repeat(Math.floor((bottom - top) / course), (row) =>
    repeat(Math.ceil(400 / course), (n) => {
      const x = (n - (row % 2) / 2) * course * 2.4;
      return box(x, top + row * course, course * 2.4 - 3, course - 3, color, 1);
    }),
  ),
];

export const BRICK = { color: '#B5705A', mortar: '#C9A493', course: 20 };

export const room = () => [
  wall(0, 400, { color: '#DAD7CE', mortar: '#C6C2B8', course: 50 }),
  slab(400),
];

export const plank = (x, y, length, angle) =>
  placed(`translate(${x} ${y}) rotate(${angle})`, [
    box(3, 8, length, 16, '#00000026'),
    box(0, 0, length, 17, '#A87D48', 2),
    box(0, 0, length, 11, WOOD, 2),
  ]);

export const cone = (x, y) =>
  placed(`translate(${x} ${y})`, [
    shadow(6, 4, 48),
    shape('M-27 -6L-6 -96H6L27 -6Z', ORANGE),
    shape('M-19 -40L-13 -66H13L19 -40Z', '#FFFFFF'),
    box(-38, -8, 76, 11, DARK, 3),
  ]);

export const pallet = (x, y) =>
  placed(`translate(${x} ${y})`, [
    shadow(90, 24, 115),
    repeat(6, (n) =>
      placed(`translate(${4 + (n % 2) * 87} ${-62 - Math.floor(n / 2) * 62})`, [
        box(0, 0, 85, 60, n % 3 ? '#CFA56F' : '#BF935B', 2),
        box(36, 0, 13, 24, '#E8D5B0'),
        box(56, 38, 22, 14, '#FFFFFF'),
      ]),
    ),
    box(0, 0, 180, 9, '#8F6A3C'),
    repeat(3, (n) => box(n * 79, 9, 22, 15, '#74552F')),
  ]);

/** Stands on (x, y) and leans a little to the right. */
export const ladder = (x, y, height) =>
  placed(`translate(${x} ${y}) skewX(-8)`, [
    stroke(`M16 0V${-height * 0.7}M86 0V${-height * 0.7}`, '#00000022', 11),
    repeat(Math.floor(height / 42), (n) => stroke(`M0 ${-30 - n * 42}h70`, '#E3E8ED', 8)),
    stroke(`M0 0V${-height}M70 0V${-height}`, YELLOW, 12),
    stroke('M-6 2h12M64 2h12', DARK, 10),
  ]);
