import { cone, pallet, plank, room } from './props.js';
import {
  box,
  DARK,
  ORANGE,
  oval,
  placed,
  repeat,
  shadow,
  shape,
  STEEL,
  stroke,
  YELLOW,
} from './shapes.js';

const cylinder = (transform, color) =>
  placed(transform, [
    box(-9, -312, 18, 36, '#C9A23F', 3),
    box(-20, -320, 40, 10, DARK, 4),
    box(-42, -284, 84, 120, color, 42),
    box(-42, -230, 84, 230, color, 8),
    box(-28, -240, 11, 225, '#FFFFFF38', 5),
    shape('M8 -205l24 24l-24 24l-24 -24Z', '#FFF6DC'),
  ]);

export const power = (isFixed) => [
  room(),
  stroke('M170 0V90', '#8F9BA8', 14),
  box(103, 98, 150, 200, '#00000022', 8),
  box(95, 90, 150, 200, STEEL, 8),
  shape('M170 112l34 58h-68Z', YELLOW),
  shape('M174 128l-13 22h9l-4 16l14 -22h-9Z', DARK),
  repeat(2, (n) => box(118 + n * 58, 205, 46, 62, '#EEF1F4', 5)),
  stroke('M134 226v14M148 226v14', DARK, 4),
  !isFixed && [oval(400, 515, 170, 38, '#8FB0C8'), oval(370, 507, 90, 12, '#B4CEDF')],
  isFixed && stroke('M380 92v34h14M620 92v34h14', DARK, 6),
  stroke(
    isFixed
      ? 'M199 240C199 430 330 330 385 118Q505 190 625 118C690 200 600 400 650 480'
      : 'M199 240C190 420 200 500 330 515S480 470 470 520S600 540 650 490',
    ORANGE,
    10,
  ),
  isFixed
    ? [
        box(180, 215, 38, 84, YELLOW, 7),
        box(190, 240, 18, 12, '#C62828'),
        box(190, 260, 18, 12, DARK),
      ]
    : box(186, 222, 26, 34, DARK, 5),
  shadow(690, 532, 80),
  oval(700, 490, 44, 42, '#DDE3E9'),
  shape('M640 498a60 62 0 0 1 120 0Z', '#1B66C9'),
  stroke('M665 446q20 -44 62 -8M630 500H770', DARK, 11),
];

export const cylinders = (isFixed) => [
  room(),
  shadow(350, 462, 150),
  cylinder('translate(280 460)', '#2E7D4F'),
  isFixed
    ? [
        cylinder('translate(380 460)', '#A83232'),
        cylinder('translate(480 460)', '#2E7D4F'),
        stroke('M220 220V462M540 220V462', YELLOW, 14),
        repeat(20, (n) => oval(228 + n * 16, 310 + 14 * Math.sin(n / 6), 10, n % 2 ? 3 : 7, DARK)),
      ]
    : [
        cylinder('translate(440 456) rotate(-15)', '#A83232'),
        shadow(560, 572, 180),
        cylinder('translate(400 540) rotate(86)', '#2E7D4F'),
      ],
];

const exitDoor = () => [
  room(),
  box(305, 110, 190, 292, '#4B5866'),
  box(317, 122, 166, 280, '#8496A8'),
  box(365, 150, 70, 80, '#D7E8F6', 3),
  box(328, 275, 144, 14, '#DDE3E9', 4),
  box(345, 42, 110, 52, '#FFFFFF', 5),
  stroke(
    'M376 55h-16v26h16M360 68h12M386 55l17 26m0 -26l-17 26M414 55v26M424 55h18m-9 0v26',
    '#C62828',
    5,
  ),
];

const clearAisle = () => stroke('M300 408L190 600M500 408L610 600', YELLOW, 9);

export const debris = (isFixed) => [
  exitDoor(),
  isFixed
    ? [clearAisle(), repeat(5, (n) => plank(590, 440 - n * 17, 200, 0))]
    : [
        shape('M470 470l150 -40l70 70l-170 34Z', '#ECEAE4'),
        repeat(7, (n) => plank(150 + ((n * 97) % 300), 440 + n * 17, 210, ((n * 23) % 50) - 27)),
        repeat(9, (n) =>
          box(170 + ((n * 131) % 480), 470 + ((n * 47) % 110), 38, 18, '#B5705A', 2),
        ),
      ],
  cone(90, 500),
];

export const exit = (isFixed) => [
  exitDoor(),
  clearAisle(),
  pallet(20, 430),
  isFixed ? pallet(600, 430) : [pallet(430, 450), pallet(260, 500)],
];
