import {
  BEET,
  BROWN,
  CHARCOAL,
  CREAM,
  CRUST,
  DARK_GREEN,
  GREEN,
  PALE_GREEN,
  PURPLE,
  TAN,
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
  repeatShapes,
  scatterShapes,
  strokePath,
  transformShapes,
} from './shapes';

export const CORN: Drawing = [
  transformShapes('rotate(30 60 60)', [
    strokePath(GREEN.shade, 8, 'M60 102V112'),
    drawBody(YELLOW, 5, 'M60 7C73 7 79 32 79 58C79 84 72 102 60 102S41 84 41 58C41 32 47 7 60 7z', [
      strokePath(YELLOW.shade, 1.5, 'M60 7V100M56 7C48 30 48 70 52 100M64 7C72 30 72 70 68 100'),
      ...scatterShapes('0,16 0,24 0,32 0,40 0,48 0,56 0,64 0,72 0,80', [
        strokePath(YELLOW.shade, 1.5, 'M40-1Q60 4 80-1'),
      ]),
      strokePath(YELLOW.highlight, 3.4, 'M55.5 21.5h.1M55 29.5h.1M54.5 37.5h.1'),
    ]),
    drawBody(DARK_GREEN, 4, 'M56 106C82 106 84 86 85 72Q86 58 94 48C72 52 58 74 56 106z'),
    drawBody(GREEN, 5, 'M68 105C40 110 36 86 35 70Q34 54 26 44C50 48 66 76 68 105z'),
    strokePath(GREEN.highlight, 2.4, 'M42 64Q44 82 50 93'),
  ]),
];

export const BROCCOLI: Drawing = [
  transformShapes('rotate(10 60 60)', [
    drawBody(PALE_GREEN, 5, 'M30 58H90C78 72 72 82 74 103Q60 111 46 103C48 82 42 72 30 58z'),
    fillPath(GREEN.shade, 'M44 60H57L55 82zM64 60H77L65 82z'),
    ...scatterShapes('42,34 79,34 60,27 29,52 91,52', [
      drawBody(DARK_GREEN, 4, createEllipsePath(0, 0, 17, 16)),
    ]),
    ...scatterShapes('47,54 74,55 60,43', [drawBody(GREEN, 4, createEllipsePath(0, 0, 15, 14))]),
    drawDots(GREEN.highlight, 2.6, '54,38 61,35 58,43 39,52 45,56 73,59 79,54'),
    drawDots(
      DARK_GREEN.highlight,
      2.6,
      '34,30 40,25 55,19 62,17 80,26 85,32 20,49 25,43 93,45 97,52',
    ),
  ]),
];

export const LEEK: Drawing = [
  transformShapes('rotate(36 60 60)', [
    strokePath(TAN.shade, 2, 'M55 106L49 114M58 106L56 117M62 106L64 117M65 106L71 114'),
    drawBody(DARK_GREEN, 4, 'M52 60L50 6L62 2L70 8L68 60z'),
    drawBody(DARK_GREEN, 4, 'M52 66C58 44 68 24 82 10L92 22C78 36 72 52 71 74z'),
    drawBody(GREEN, 4, 'M70 68C62 44 52 24 39 10L28 21C42 36 48 52 49 74z'),
    drawBody(
      { ...CREAM, base: '#F3EBC4', shade: '#D9CC98' },
      5,
      'M49 60L60 68L71 58V96C74 112 46 112 49 96z',
      [
        fillPath(PALE_GREEN.base, 'M48 56H72V76L48 84z'),
        fillPath(PALE_GREEN.shade, 'M66 56H72V76L66 78z'),
      ],
    ),
    strokePath(GREEN.highlight, 2.6, 'M40 22Q48 34 52 46'),
  ]),
];

export const CAULIFLOWER: Drawing = [
  drawLeaf(50, 86, -128, 62, DARK_GREEN),
  drawLeaf(70, 86, -52, 62, DARK_GREEN),
  fillPath(CREAM.shade, createEllipsePath(60, 58, 36, 32)),
  ...scatterShapes('60,30 43,36 77,36 32,52 88,52 51,50 69,49 41,66 79,66 60,66', [
    fillPath(CREAM.shade, createEllipsePath(0, 0, 14, 13.5)),
    fillPath(CREAM.base, createEllipsePath(-1, -1, 12, 11.5)),
    drawDots(CREAM.shade, 2, '-4,-3 3,-5 1,2'),
  ]),
  drawBody(GREEN, 5, 'M62 105C88 106 104 86 104 60C84 60 62 76 62 105z'),
  drawBody(GREEN, 5, 'M66 105C36 108 16 88 16 60C38 60 64 74 66 105z'),
  strokePath(PALE_GREEN.base, 2.6, 'M60 101Q46 82 28 70M46 85L34 85M46 85L44 74M70 98Q78 82 93 70'),
];

export const EGGPLANT: Drawing = [
  drawBody(
    PURPLE,
    10,
    'M72 30C83 26 94 36 92 50C90 66 88 82 76 96C64 110 40 110 27 96C15 82 22 66 36 56C50 46 60 35 72 30z',
  ),
  strokePath(GREEN.shade, 6, 'M87 27C90 17 95 13 101 13'),
  fillPath(
    GREEN.base,
    'M55 36C61 23 76 16 88 22C100 29 102 46 95 61Q89 56 87 47Q82 53 75 53Q73 45 75 38Q65 40 55 36z',
  ),
  drawHighlight(PURPLE, 'M33 75Q40 62 54 56'),
];

export const BUTTERNUT_SQUASH: Drawing = [
  transformShapes('rotate(24 60 60)', [
    strokePath(GREEN.shade, 6, 'M60 18Q60 11 64 7'),
    drawBody(
      TAN,
      8,
      'M60 16C72 15 78 21 78 32V52C78 64 89 70 89 87C89 104 76 111 60 111S31 104 31 87C31 70 42 64 42 52V32C42 21 48 15 60 16z',
      [
        strokePath(
          TAN.shade,
          1.6,
          'M57 17C52 30 55 48 53 60S42 94 53 110M63 17C66 30 63 48 65 60S72 94 64 110',
        ),
      ],
    ),
    fillPath(GREEN.base, 'M51 17Q60 11 69 17Q60 22 51 17z'),
    drawHighlight(TAN, 'M38 88Q38 78 44 71'),
  ]),
];

export const CABBAGE: Drawing = [
  drawBody(
    DARK_GREEN,
    5,
    'M60 104C24 104 8 76 10 52Q16 48 18 40Q26 38 30 30H90Q94 38 102 40Q104 48 110 52C112 76 96 104 60 104z',
  ),
  drawBody(PALE_GREEN, 6, createEllipsePath(60, 54, 36, 36)),
  drawBody({ ...PALE_GREEN, base: '#B3CF80' }, 5, 'M44 76C44 46 62 26 84 27C104 46 98 84 60 92z'),
  strokePath(PALE_GREEN.highlight, 2.2, 'M62 68Q68 50 80 38M68 54L66 44M68 54L80 52'),
  drawBody(GREEN, 6, 'M52 104C84 110 104 84 102 54C76 52 54 74 52 104z'),
  drawBody({ ...GREEN, base: '#8DB468' }, 5, 'M72 103C38 112 16 84 18 50C44 48 70 70 72 103z'),
  strokePath(
    PALE_GREEN.highlight,
    2.4,
    'M62 100Q48 76 28 60M52 85L36 85M52 85L54 74M42 73L29 73M42 73L42 62M77 90Q82 76 93 65M83 78L92 80M83 78L80 69',
  ),
  drawHighlight(PALE_GREEN, 'M35 40Q40 29 51 26'),
];

export const COCONUT: Drawing = [
  drawBody(BROWN, 7, createEllipsePath(50, 50, 35)),
  drawDots(CHARCOAL.shade, 6.5, '46,30 58,29 53,40'),
  strokePath(BROWN.highlight, 2, 'M23 50Q23 42 27 36M30 60Q28 54 30 48M24 62l2 4M72 36l3 6'),
  transformShapes('translate(73 74) rotate(-18)', [
    drawBody({ ...BROWN, base: '#9E6D48' }, 6, 'M-33 0A33 32 0 0 0 33 0z'),
    strokePath(BROWN.shade, 1.8, 'M-22 15l4 6M-9 19l2 7M5 19l-1 7'),
    fillPath(BROWN.shade, createEllipsePath(0, 0, 33, 16)),
    fillPath(CREAM.highlight, createEllipsePath(0, -0.5, 30, 13.5)),
    fillPath(CREAM.shade, createEllipsePath(0, 0, 22, 8.5)),
    fillPath(CREAM.base, createEllipsePath(3, 2, 17, 6)),
  ]),
];

const BEET_PLANT = [
  drawLeaf(-6, -34, -108, 36, DARK_GREEN),
  drawLeaf(5, -36, -78, 38),
  strokePath(BEET.base, 3.2, 'M-2-16L-7-36M2-16L6-38'),
  strokePath(BEET.base, 1.6, 'M-7-36L-14-59M6-38L11-63'),
  drawBody(
    BEET,
    5,
    'M0-20C14-20 23-11 23 1C23 16 8 20 4 26Q2 32 5 39Q-3 34-4 26C-8 20-23 16-23 1C-23-11-14-20 0-20z',
  ),
  drawHighlight(BEET, 'M-16 0Q-15-9-8-12'),
];

export const BEETS: Drawing = repeatShapes(
  ['translate(82 73) rotate(-6) scale(0.82)', 'translate(43 76) rotate(8) scale(0.96)'],
  BEET_PLANT,
);

export const PINEAPPLE: Drawing = [
  transformShapes('rotate(12 60 60)', [
    drawLeaf(58, 48, -152, 30, DARK_GREEN),
    drawLeaf(62, 48, -28, 30, DARK_GREEN),
    fillPath(DARK_GREEN.base, 'M60 3Q70 18 66 46H54Q50 18 60 3z'),
    fillPath(GREEN.base, 'M39 13Q57 22 61 48H51Q50 28 39 13zM81 13Q63 22 59 48H69Q70 28 81 13z'),
    drawLeaf(60, 50, -90, 26),
    drawBody(YELLOW, 7, 'M60 44C79 44 88 59 88 79S79 113 60 113S32 99 32 79S41 44 60 44z', [
      ...scatterShapes('0,-34 0,-17 0,0 0,17 0,34 0,51', [
        strokePath(CRUST.base, 1.8, 'M30 45L90 96M90 45L30 96'),
      ]),
      drawDots(
        CRUST.base,
        2.4,
        '60,62 60,79 60,96 50,53.5 70,53.5 50,70.5 70,70.5 50,87.5 70,87.5 40,62 80,62 40,79 80,79 40,96 80,96 50,104.5 70,104.5',
      ),
    ]),
  ]),
];
