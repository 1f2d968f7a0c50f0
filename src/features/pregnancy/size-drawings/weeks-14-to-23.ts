import {
  APRICOT,
  BROWN,
  CHARCOAL,
  DARK_GREEN,
  GREEN,
  LIME,
  ORANGE,
  PURPLE,
  RED,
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
  scatterShapes,
  strokePath,
  transformShapes,
} from './shapes';

export const LEMON: Drawing = [
  transformShapes('rotate(-32 60 64)', [
    drawLeaf(90, 44, -112, 32),
    drawLeaf(90, 44, -40, 24, DARK_GREEN),
    drawBody(
      YELLOW,
      7,
      'M19 56C24 42 39 32 59 32S94 42 99 56C111 58 111 70 99 72C94 86 79 96 59 96S24 86 19 72C7 70 7 58 19 56z',
    ),
    drawHighlight(YELLOW, 'M30 54Q39 42 55 40'),
    drawDots(YELLOW.shade, 2.2, '76,72 68,79 82,64 58,82 70,69'),
  ]),
];

export const APPLE: Drawing = [
  drawBody(
    RED,
    8,
    'M60 38C76 26 100 34 100 62C100 84 86 106 72 105Q65 104 60 102Q55 104 48 105C34 106 20 84 20 62C20 34 44 26 60 38z',
  ),
  strokePath(RED.shade, 2.5, 'M50 42Q60 48 70 42'),
  strokePath(BROWN.shade, 4.5, 'M60 43Q60 26 53 17'),
  drawLeaf(60, 29, -28, 30),
  drawHighlight(RED, 'M29 64Q28 49 38 43'),
];

const AVOCADO_OUTLINE =
  'M0-48C14-48 19-36 22-24C25-12 35-2 35 16C35 36 20 48 0 48S-35 36-35 16C-35-2-25-12-22-24C-19-36-14-48 0-48z';

export const AVOCADO: Drawing = [
  transformShapes('translate(59 60) rotate(18)', [
    transformShapes('translate(5 1)', [fillPath(DARK_GREEN.shade, AVOCADO_OUTLINE)]),
    fillPath(DARK_GREEN.base, AVOCADO_OUTLINE),
    transformShapes('scale(0.89 0.92)', [fillPath(LIME.base, AVOCADO_OUTLINE)]),
    transformShapes('translate(0 2) scale(0.73 0.77)', [fillPath(LIME.highlight, AVOCADO_OUTLINE)]),
    drawBody(BROWN, 4.5, createEllipsePath(0, 15, 17, 19)),
    drawHighlight(BROWN, 'M-10 14Q-10 6-4 3'),
  ]),
];

export const PEAR: Drawing = [
  transformShapes('rotate(10 60 60)', [
    strokePath(BROWN.shade, 4, 'M60 28Q60 16 54 9'),
    drawBody(
      LIME,
      8,
      'M60 24C71 24 75 34 77 45C79 57 93 64 93 82C93 100 78 109 60 109S27 100 27 82C27 64 41 57 43 45C45 34 49 24 60 24z',
    ),
    drawLeaf(60, 21, -22, 28, DARK_GREEN),
    drawHighlight(LIME, 'M36 83Q36 72 44 65'),
    drawDots(LIME.shade, 2.2, '72,88 66,95 76,80 65,85'),
  ]),
];

export const BELL_PEPPER: Drawing = [
  transformShapes('rotate(10 60 60)', [
    drawBody(RED, 7, 'M60 34C76 24 98 30 97 52C96 68 92 80 89 93C86 107 72 106 66 98z'),
    drawBody(RED, 9, 'M60 34C44 24 22 30 23 52C24 68 28 80 31 93C34 107 48 106 54 98z'),
    drawBody(
      RED,
      5,
      'M60 37C74 35 81 43 80 57C79 72 76 84 74 96C72 112 48 112 46 96C44 84 41 72 40 57C39 43 46 35 60 37z',
    ),
    fillPath(GREEN.base, 'M43 33Q50 26 60 27Q70 26 77 33Q73 39 67 38Q60 44 53 38Q47 39 43 33z'),
    strokePath(GREEN.shade, 7, 'M60 32C59 20 62 14 70 13'),
    drawHighlight(RED, 'M49 51Q47 60 50 73'),
  ]),
];

export const MANGO: Drawing = [
  strokePath(BROWN.shade, 4, 'M72 28Q73 20 70 14'),
  drawBody(
    { ...APRICOT, base: '#F8B545' },
    8,
    'M68 25C90 25 103 44 99 66C94 92 66 110 38 105C25 102 20 93 24 83C28 73 26 62 31 49C37 34 52 25 68 25z',
    [
      fillPath(ORANGE.base, createEllipsePath(88, 38, 46, 48)),
      fillPath('#E86F42', createEllipsePath(92, 34, 36, 38)),
      fillPath(RED.base, createEllipsePath(96, 30, 26, 28)),
    ],
  ),
  drawLeaf(71, 21, 170, 44, DARK_GREEN),
  drawHighlight(YELLOW, 'M37 64Q36 76 33 86'),
];

export const BANANA: Drawing = [
  drawBody(
    YELLOW,
    4,
    'M82 14L91 16Q89 26 93 32C108 62 88 100 50 101C34 101 20 95 12 84L14 77C46 84 78 68 81 34Q84 26 82 14z',
    [fillPath(YELLOW.shade, 'M88 30C94 72 56 100 10 81V110H110V30z')],
  ),
  strokePath(BROWN.shade, 4.5, 'M83 14L90 15.5M13.5 79L12.5 83'),
  drawHighlight(YELLOW, 'M50 81Q70 75 80 59'),
];

export const CARROT: Drawing = [
  transformShapes('rotate(38 60 60)', [
    strokePath(GREEN.shade, 3, 'M60 38V22M58 38L50 26M62 38L70 26'),
    drawLeaf(53, 31, -128, 26),
    drawLeaf(67, 31, -52, 26),
    drawLeaf(60, 28, -90, 27),
    drawBody(
      ORANGE,
      6,
      'M60 35C71 35 78 40 77 51C76 70 68 100 63 115Q60 120 57 115C52 100 44 70 43 51C42 40 49 35 60 35z',
      [strokePath(ORANGE.shade, 2.4, 'M44 68h11M62 56h14M60 80h12M50 91h8')],
    ),
    drawHighlight(ORANGE, 'M51 45Q49 51 50 59'),
  ]),
];

const PAPAYA_OUTLINE =
  'M0-52C13-52 18-38 21-24C24-10 30 2 30 20C30 40 14 53 0 53S-30 40-30 20C-30 2-24-10-21-24C-18-38-13-52 0-52z';

export const PAPAYA: Drawing = [
  transformShapes('translate(59 60) rotate(-30)', [
    transformShapes('translate(4 1)', [fillPath(GREEN.base, PAPAYA_OUTLINE)]),
    fillPath(LIME.base, PAPAYA_OUTLINE),
    transformShapes('scale(0.9 0.94)', [drawBody(ORANGE, 4, PAPAYA_OUTLINE)]),
    fillPath(
      APRICOT.highlight,
      'M0-28C7-24 15 2 15 18C15 30 7 37 0 37S-15 30-15 18C-15 2-7-24 0-28z',
    ),
    drawDots(
      CHARCOAL.shade,
      5.6,
      '0,-17 -3,-10 3.5,-7 -5,-2 1,0 7,3 -8,6 -1,7 5,10 -9,14 -2,14 10,17 3,18 -7,22 0,24 7,25 -3,30 3,31',
    ),
    drawHighlight(ORANGE, 'M-12-28Q-10-39-4-42'),
  ]),
];

export const GRAPES: Drawing = [
  transformShapes('rotate(12 60 60)', [
    strokePath(BROWN.base, 4.5, 'M60 38Q59 20 52 11'),
    strokePath(GREEN.base, 2, 'M57 22C48 20 42 28 37 24S38 14 41 19S34 30 27 29'),
    ...scatterShapes(
      '60,101 50,86 70,86 40,70 80,70 60,72 31,52 89,52 50,56 70,56 42,41 78,41 60,41',
      [
        fillPath(PURPLE.shade, createEllipsePath(0, 0, 11.5)),
        fillPath(VIOLET.base, createEllipsePath(-1.4, -1.2, 9.6)),
        strokePath(VIOLET.highlight, 2.4, 'M-7-2Q-6.5-6-3-7'),
      ],
    ),
    drawBody(
      GREEN,
      3,
      'M59 25C58 14 66 8 73 10L74 15Q82 9 92 13Q92 20 88 23L92 27Q88 35 80 34L79 39C68 40 60 34 59 25z',
    ),
    strokePath(GREEN.highlight, 1.6, 'M61 25L84 18M68 23L69 15M68 23L76 32'),
  ]),
];
