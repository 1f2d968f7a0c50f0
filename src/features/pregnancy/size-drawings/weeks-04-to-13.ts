import {
  BLUE,
  BROWN,
  CHARCOAL,
  CREAM,
  CRIMSON,
  CRUST,
  DARK_GREEN,
  GREEN,
  LIME,
  PALE_GREEN,
  PINK,
  PURPLE,
  RED,
  TAN,
  VIOLET,
  YELLOW,
} from './palette';
import {
  createEllipsePath,
  drawBody,
  drawDots,
  drawHighlight,
  type Drawing,
  drawLeaf,
  fillPath,
  repeatRadially,
  repeatShapes,
  scatterShapes,
  strokePath,
  transformShapes,
} from './shapes';

export const POPPY_SEED: Drawing = [
  strokePath(GREEN.shade, 3.5, 'M54 60C56 78 52 94 44 108'),
  drawLeaf(50, 95, -150, 24),
  transformShapes('translate(54 44) rotate(-14)', [
    fillPath(RED.shade, 'M0 0C-36-10-30-34-10-33Q0-37 10-33C30-34 36-10 0 0z'),
    fillPath(RED.shade, 'M0 0C36 10 30 32 10 31Q0 35-10 31C-30 32-36 10 0 0z'),
    fillPath(RED.base, 'M2 0C-4-30-32-28-34-9Q-39 0-34 9C-32 28-4 30 2 0z'),
    fillPath(RED.base, 'M-2 0C4-30 32-28 34-9Q39 0 34 9C32 28 4 30-2 0z'),
    drawHighlight(RED, 'M-29-4Q-28-13-21-15'),
    fillPath(CHARCOAL.shade, createEllipsePath(0, 0, 9)),
    ...repeatRadially(12, [drawDots(CHARCOAL.shade, 2.8, '0,13')]),
    fillPath(PALE_GREEN.shade, createEllipsePath(0, 0, 4.5)),
  ]),
  ...scatterShapes('88,74 76,87 95,87 85,97 70,101', [
    fillPath(CHARCOAL.base, createEllipsePath(0, 0, 3.4)),
    fillPath(CHARCOAL.highlight, createEllipsePath(-0.7, -0.7, 2.2)),
  ]),
];

const SESAME_GRAIN = [
  fillPath(TAN.base, 'M0-6C3-3 4 0 4 2A4 4 0 0 1-4 2C-4 0-3-3 0-6z'),
  fillPath(CREAM.base, 'M0-5C2-3 2.4 0 2.4 1.6A2.8 2.8 0 0 1-3.2 1.6C-3.2 0-2.4-3 0-5z'),
];

export const SESAME_SEED: Drawing = [
  transformShapes('rotate(45 60 60)', [
    drawBody(
      CRUST,
      4,
      'M54 8a6 6 0 0 1 12 0L64 42C66 52 86 58 86 83C86 102 74 114 60 114S34 102 34 83C34 58 54 52 56 42z',
    ),
    fillPath(BROWN.base, createEllipsePath(60, 84, 20.5, 24.5)),
    strokePath(CRUST.highlight, 2.6, 'M58.5 10L59 30'),
  ]),
  ...repeatShapes(
    [
      'translate(82 80) rotate(30)',
      'translate(74 96) rotate(-50)',
      'translate(93 88) rotate(80)',
      'translate(85 99) rotate(10)',
    ],
    SESAME_GRAIN,
  ),
  transformShapes('translate(43 77) rotate(-45) scale(1.12 0.95)', [
    ...repeatRadially(10, [transformShapes('translate(0 15) rotate(50)', SESAME_GRAIN)]),
    ...repeatRadially(4, [transformShapes('translate(0 6) rotate(-70)', SESAME_GRAIN)]),
  ]),
];

export const PEA: Drawing = [
  transformShapes('rotate(-32 60 58)', [
    strokePath(GREEN.shade, 3.5, 'M102 50C110 48 114 42 110 36'),
    fillPath(DARK_GREEN.shade, 'M6 48C30 34 80 32 104 50C84 78 28 78 6 48z'),
    ...scatterShapes('28,52 46,53 65,53 83,52', [
      drawBody(LIME, 2.5, createEllipsePath(0, 0, 9.5)),
      strokePath(LIME.highlight, 2.4, 'M-5.5-1.5Q-5-5-1.5-5.5'),
    ]),
    drawBody(GREEN, 5, 'M4 46C28 68 80 68 105 49C96 86 22 88 4 46z'),
    drawLeaf(105, 49, 130, 17, DARK_GREEN),
    drawLeaf(105, 49, 215, 16, DARK_GREEN),
  ]),
  drawBody(LIME, 2.5, createEllipsePath(82, 93, 10)),
  strokePath(LIME.highlight, 2.4, 'M76 92Q76.5 88 80 87'),
];

export const BLUEBERRY: Drawing = [
  drawLeaf(66, 42, -55, 36),
  drawLeaf(62, 42, -125, 28),
  drawBody(BLUE, 5, createEllipsePath(85, 63, 20, 19)),
  fillPath(CHARCOAL.shade, 'M90 51l3 3l4.5-.5l-1.5 4l2 4l-4.5 0l-3 3l-1.5-4l-4-2l4-3z'),
  fillPath(BLUE.shade, createEllipsePath(52, 70, 33, 31)),
  drawBody(BLUE, 7, createEllipsePath(50, 71, 32, 30)),
  fillPath(BLUE.highlight, 'M52 45l5 5.5l9-.5l-4 7l3 7l-9-1.5l-7 5l-2-7.5l-8-4l8-4z'),
  fillPath(CHARCOAL.shade, createEllipsePath(53.5, 56.5, 6, 4.8)),
  drawHighlight(BLUE, 'M26 74Q25 64 31 57'),
];

export const RASPBERRY: Drawing = [
  transformShapes('rotate(14 60 60)', [
    fillPath(CRIMSON.shade, 'M34 44H86L80 82L60 98L40 82z'),
    ...scatterShapes(
      '60,96 46,89 74,89 36,75 84,75 52,81 68,81 31,59 89,59 44,67 76,67 60,69 36,44 84,44 44,52 76,52 60,54 52,40 68,40',
      [
        fillPath(CRIMSON.base, createEllipsePath(0, 0, 9.5)),
        fillPath(PINK.base, createEllipsePath(-1, -1, 8)),
        drawDots(PINK.highlight, 3.2, '-3.5,-3.5'),
      ],
    ),
    strokePath(GREEN.shade, 4, 'M60 32Q59 20 65 14'),
    drawLeaf(60, 31, 178, 26),
    drawLeaf(60, 31, 2, 26),
    drawLeaf(60, 30, 125, 19),
    drawLeaf(60, 30, 55, 19),
  ]),
];

const CHERRY_FRUIT = [
  drawBody(CRIMSON, 5, 'M0-16C10-24 22-15 22-1C22 12 12 20 0 20S-22 12-22-1C-22-15-10-24 0-16z'),
  drawHighlight(CRIMSON, 'M-15 0Q-15-8-10-11'),
];

export const CHERRY: Drawing = [
  ...repeatShapes(['translate(84 76) scale(0.92)', 'translate(39 82) rotate(10)'], CHERRY_FRUIT),
  strokePath(GREEN.shade, 3.2, 'M41 69C44 48 52 30 66 17C68 34 80 44 84 63'),
  drawLeaf(66, 18, 14, 34),
  strokePath(BROWN.base, 5, 'M62 16L69 18'),
];

export const STRAWBERRY: Drawing = [
  transformShapes('rotate(14 60 60)', [
    drawBody(RED, 8, 'M60 32C78 24 96 34 95 54C94 76 74 106 60 106S26 76 25 54C24 34 42 24 60 32z'),
    ...scatterShapes(
      '46,56 61,56 76,54 87,56 39,70 53,69 68,69 81,70 47,83 61,82 73,84 55,95 66,95',
      [fillPath(YELLOW.highlight, 'M0-3C2-1 2.4 2.6 0 2.6S-2-1 0-3z')],
    ),
    drawHighlight(RED, 'M33 58Q31 50 35 44'),
    strokePath(GREEN.shade, 5, 'M60 30Q59 19 65 13'),
    fillPath(
      GREEN.base,
      'M60 26C50 18 36 22 29 32Q38 35 45 34Q41 40 42 47Q51 44 55 39Q57 46 62 50Q67 44 67 38Q73 44 81 44Q80 38 76 33Q84 34 91 30C82 20 70 19 60 26z',
    ),
  ]),
];

const FIG_OUTLINE = 'M-5-40H5C6-22 31-16 31 10C31 28 16 36 0 36S-31 28-31 10C-31-16-6-22-5-40z';

export const FIG: Drawing = [
  transformShapes('translate(47 56) rotate(-10)', [
    strokePath(GREEN.base, 7, 'M0-38Q0-43 3-46'),
    drawBody(PURPLE, 7, FIG_OUTLINE),
    strokePath(PURPLE.shade, 1.6, 'M-2-24C-8-8-18 8-12 30M2-24C4-8 4 8 2 32'),
    drawHighlight(PURPLE, 'M-24 10Q-23-2-15-9'),
  ]),
  transformShapes('translate(78 74) rotate(14) scale(0.84)', [
    fillPath(VIOLET.base, FIG_OUTLINE),
    transformShapes('translate(0 1.5) scale(0.87)', [fillPath(CREAM.base, FIG_OUTLINE)]),
    drawBody(PINK, 4, 'M0-16C8-10 21-4 21 11C21 22 11 28 0 28S-21 22-21 11C-21-4-8-10 0-16z'),
    transformShapes('translate(0 9)', [
      ...repeatRadially(10, [strokePath(YELLOW.highlight, 2, 'M0 11v2.5')]),
      ...repeatRadially(5, [drawDots(YELLOW.highlight, 2, '2,6')]),
      fillPath(CRIMSON.base, createEllipsePath(0, 0, 2.5, 4)),
    ]),
  ]),
];

export const LIME_FRUIT: Drawing = [
  drawLeaf(64, 28, -20, 32, DARK_GREEN),
  drawBody(
    GREEN,
    7,
    'M66 25Q73 24 73 32C86 48 82 70 67 81C54 90 40 89 32 85Q24 86 24 78C11 62 16 41 31 30C43 22 56 22 66 25z',
  ),
  drawHighlight(GREEN, 'M26 54Q28 41 40 35'),
  transformShapes('translate(77 77)', [
    fillPath(DARK_GREEN.base, createEllipsePath(0, 0, 28)),
    fillPath(PALE_GREEN.highlight, createEllipsePath(0, 0, 24.5)),
    ...repeatRadially(8, [fillPath(LIME.base, 'M0-3L-6.6-18.5Q-7-21.5 0-21.8Q7-21.5 6.6-18.5z')]),
  ]),
];

export const KIWI: Drawing = [
  transformShapes('rotate(-35 50 50)', [
    drawBody(
      { ...BROWN, base: '#A5794E', shade: BROWN.base },
      6,
      createEllipsePath(50, 50, 37, 28),
    ),
    drawDots(BROWN.shade, 1.6, '30,52 38,46 50,40 62,34 72,42 24,58 60,44 34,62 44,54 78,50'),
    drawHighlight(BROWN, 'M24 42Q32 31 45 29'),
  ]),
  transformShapes('translate(73 74)', [
    fillPath(BROWN.shade, createEllipsePath(0, 0, 32)),
    fillPath(LIME.shade, createEllipsePath(0, 0, 29.5)),
    fillPath(LIME.base, createEllipsePath(0, 0, 24)),
    ...repeatRadially(14, [
      strokePath(LIME.highlight, 1.4, 'M2 9L4.8 21'),
      fillPath(CHARCOAL.shade, createEllipsePath(0, 14.5, 1.3, 2.4)),
    ]),
    fillPath(CREAM.base, createEllipsePath(0, 0, 9)),
  ]),
];
