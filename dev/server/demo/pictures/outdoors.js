import { BRICK, cone, ladder, plank, sky, skyline, slab, wall } from './props.js';
import { box, ORANGE, oval, repeat, shape, STEEL, stroke, WOOD, YELLOW } from './shapes.js';

const railing = (x, bays) => [
  stroke(`M${x} 260h${bays * 160}M${x} 335h${bays * 160}`, YELLOW, 12),
  repeat(bays + 1, (n) => stroke(`M${x + n * 160} 250V424`, '#DB9A0C', 14)),
  box(x, 398, bays * 160, 26, WOOD),
];

const facade = (roof) => [
  sky(),
  wall(roof, 530, BRICK),
  box(0, roof - 14, 800, 18, '#59626D'),
  box(0, roof + 4, 800, 12, '#00000026'),
  box(0, 520, 800, 80, '#A39784'),
];

const window = (x, y) => [
  box(x, y, 120, 130, '#F1EEE8'),
  repeat(2, (n) => box(x + 8 + n * 55, y + 8, 49, 114, '#6F93B3')),
  box(x - 8, y + 130, 136, 10, '#D8D2C6'),
];

export const edge = (isFixed) => [
  skyline(420),
  slab(420),
  isFixed
    ? railing(0, 5)
    : [railing(-100, 2), railing(640, 1), plank(290, 500, 250, -7), plank(340, 520, 220, 5)],
  cone(120, 540),
];

export const roofAccess = (isFixed) => [
  facade(180),
  window(80, 270),
  window(600, 270),
  ladder(320, 560, isFixed ? 520 : 375),
  isFixed && stroke('M364 172l22 10M364 182l22 -10M434 172l22 10M434 182l22 -10', '#1B66C9', 7),
  cone(230, 575),
];

export const scaffold = (isFixed) => [
  facade(60),
  repeat(3, (n) => window(140 + n * 200, 130)),
  repeat(3, (n) => stroke(`M${100 + n * 200} 330l200 200m0 -200l-200 200`, '#AEBAC6', 6)),
  repeat(4, (n) => [
    box(65 + n * 200, 556, 70, 12, WOOD),
    stroke(`M${100 + n * 200} 160V553`, STEEL, 12),
  ]),
  box(80, 318, 640, 14, '#00000033'),
  plank(76, 302, 648, 0),
  stroke(isFixed ? 'M100 175H700M100 238H700' : 'M100 175H300M100 238H300', YELLOW, 11),
  isFixed && box(100, 282, 600, 20, '#DDB67F'),
  shape('M540 302l-6 -46h48l-6 46Z', '#EEF1F4'),
];

export const rebar = (isFixed) => [
  skyline(330),
  box(0, 330, 800, 270, '#AE9573'),
  shape('M0 500L800 410V470L0 590Z', '#CBCDCE'),
  shape('M0 590L800 470V510L200 600H0Z', '#9C9FA2'),
  repeat(7, (n) => {
    const [x, foot, height] = [70 + n * 110, 535 - n * 14.5, 220 - n * 13];
    return [
      stroke(`M${x} ${foot}l50 8`, '#00000022', 7),
      stroke(`M${x} ${foot}v${-height}`, '#7C4830', 10),
      repeat(9, (rib) => stroke(`M${x - 5} ${foot - 10 - (rib * height) / 9}l10 -4`, '#562F1E', 3)),
      isFixed && box(x - 12, foot - height - 6, 24, 36, '#D8540F', 5),
      isFixed && box(x - 32, foot - height - 16, 64, 15, ORANGE, 4),
    ];
  }),
];

export const trench = (isFixed) => [
  skyline(260),
  ['#A98A62', '#96764F', '#826443'].map((soil, n) => box(0, 260 + n * 115, 800, 115, soil)),
  repeat(40, (n) => oval((n * 197) % 800, 280 + ((n * 83) % 310), 5 + (n % 5), 4, '#00000020')),
  shape('M250 260H550L535 560H265Z', '#4D3A28'),
  oval(400, 524, 38, 36, '#3E9B8F'),
  oval(400, 524, 28, 26, '#1E3C3A'),
  shape(`M${isFixed ? 640 : 535} 262q50 -40 80 -95q30 -35 65 0q40 60 100 95Z`, '#8B6B45'),
  isFixed
    ? [
        ladder(290, 550, 400),
        stroke('M270 330H530M270 450H530', '#B8C3CE', 16),
        box(250, 235, 24, 325, '#1B66C9', 3),
        box(526, 235, 24, 325, '#1B66C9', 3),
      ]
    : [
        stroke('M200 262l14 50l-12 34l30 52l22 20', '#4D3A28', 5),
        shape('M262 470q50 20 90 90H265Z', '#96764F'),
      ],
  cone(110, 262),
];
