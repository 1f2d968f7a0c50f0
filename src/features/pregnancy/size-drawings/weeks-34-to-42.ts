import {
  APRICOT,
  BROWN,
  CHARCOAL,
  CREAM,
  CRUST,
  DARK_GREEN,
  GREEN,
  ORANGE,
  PALE_GREEN,
  PINK,
  RED,
  TAN,
  type Tone,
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
  type Shape,
  strokePath,
  transformShapes,
} from './shapes';
import { APPLE, PEAR } from './weeks-14-to-23';

export const CANTALOUPE: Drawing = [
  strokePath(GREEN.shade, 4.5, 'M54 18Q54 11 60 9'),
  drawBody({ ...CREAM, base: '#D3CB94', shade: '#B3AE76' }, 7, createEllipsePath(54, 53, 38, 37), [
    ...scatterShapes('0,-45 0,-36 0,-27 0,-18 0,-9 0,0 0,9 0,18 0,27 0,36 0,45', [
      strokePath(CREAM.base, 1, 'M14 26Q50 46 94 80M94 26Q58 46 14 80'),
    ]),
    strokePath(GREEN.base, 2, 'M54 16C22 28 22 78 54 90M54 16V90M54 16C86 28 86 78 54 90'),
  ]),
  transformShapes('translate(68 72) rotate(-20)', [
    fillPath(GREEN.shade, 'M-42-2A43 43 0 0 0 42-2z'),
    fillPath(PALE_GREEN.base, 'M-39-2A40 40 0 0 0 39-2z'),
    drawBody({ ...APRICOT, base: '#F7A050' }, 4, 'M-39-3L-22-5Q0 8 22-5L39-3C30 33-30 33-39-3z'),
    drawHighlight(APRICOT, 'M-25 5Q-20 13-10 15'),
  ]),
];

export const BREAD_LOAF: Drawing = [
  transformShapes('rotate(-26 60 60)', [
    drawBody(CRUST, 9, 'M8 68C8 46 32 32 60 32S112 46 112 68C112 84 86 88 60 88S8 84 8 68z', [
      fillPath(TAN.base, 'M4 72Q60 90 116 72V92H4z'),
    ]),
    ...repeatShapes(
      ['translate(37 52) scale(0.9)', 'translate(60 50)', 'translate(83 53) scale(0.9)'],
      [drawBody(CREAM, 2.5, 'M7-15C8-4 3 9-7 16C-9 5-4-8 7-15z')],
    ),
    drawHighlight(CRUST, 'M16 64Q17 56 24 50'),
  ]),
];

const CELERY_STALK = [
  strokePath(GREEN.base, 2.5, 'M0-66V-78M0-66L-7-74M0-66L7-74'),
  drawLeaf(-3, -70, -135, 15, DARK_GREEN),
  drawLeaf(3, -70, -45, 15, DARK_GREEN),
  drawLeaf(0, -74, -90, 19),
  drawBody(PALE_GREEN, 3, 'M-5-66Q0-69 5-66L8 0Q0 8-8 0z'),
  strokePath(GREEN.base, 1, 'M-2-60L-3.5-4M2-60L3-4'),
];

export const CELERY: Drawing = [
  transformShapes('rotate(28 60 60)', [
    ...repeatShapes(
      [
        'translate(52 105) rotate(-11) scale(0.95)',
        'translate(68 105) rotate(11) scale(0.95)',
        'translate(60 107) scale(1.08)',
      ],
      CELERY_STALK,
    ),
    drawBody(PALE_GREEN, 5, 'M44 101Q60 108 76 101Q76 113 60 113T44 101z'),
    strokePath(RED.base, 4, 'M40 80Q60 86 80 80'),
  ]),
];

const TULIP_FLOWER = 'M-12-13L-5-7L0-16L5-7L12-13C16 2 11 13 0 13S-16 2-12-13z';

export const TULIPS: Drawing = [
  strokePath(GREEN.shade, 3, 'M60 36V111M34 48Q54 74 67 109M86 48Q66 74 53 109'),
  drawBody(GREEN, 3, 'M58 90C38 88 24 78 17 62C36 62 52 72 58 90z'),
  drawBody(GREEN, 3, 'M62 90C82 88 96 78 103 62C84 62 68 72 62 90z'),
  drawLeaf(58, 76, -106, 32, DARK_GREEN),
  drawLeaf(62, 76, -74, 32, DARK_GREEN),
  transformShapes('translate(30 40) rotate(-28)', [drawBody(YELLOW, 4, TULIP_FLOWER)]),
  transformShapes('translate(90 40) rotate(28)', [drawBody(RED, 4, TULIP_FLOWER)]),
  transformShapes('translate(60 26) scale(1.15)', [
    drawBody(PINK, 4, TULIP_FLOWER),
    strokePath(PINK.highlight, 2.6, 'M-8.5-3Q-9 3-6 7'),
  ]),
  strokePath(VIOLET.base, 3.2, 'M60 92C46 80 40 98 60 92C74 80 80 98 60 92L49 103M60 92L71 103'),
];

function drawChardLeaf(transform: string, leafTone: Tone, stalkTone: Tone): Shape {
  return transformShapes(transform, [
    drawBody(
      leafTone,
      4,
      'M0-34Q-14-34-16-44Q-23-50-19-59Q-24-68-17-75Q-18-86-9-89Q-5-97 0-97T9-89Q18-86 17-75Q24-68 19-59Q23-50 16-44Q14-34 0-34z',
    ),
    fillPath(stalkTone.base, 'M-5 0Q0 3 5 0L3-40L0-88L-3-40z'),
    strokePath(stalkTone.base, 1.7, 'M-12-54L0-43L12-54M-12-68L0-57L12-68M-8-79L0-71L8-79'),
  ]);
}

export const RAINBOW_CHARD: Drawing = [
  drawChardLeaf('translate(56 108) rotate(-21) scale(0.88)', GREEN, YELLOW),
  drawChardLeaf('translate(64 108) rotate(21) scale(0.88)', GREEN, ORANGE),
  drawChardLeaf('translate(60 111) scale(1.05)', DARK_GREEN, PINK),
  strokePath(TAN.highlight, 3, 'M47 96Q60 99 73 96'),
];

export const PUMPKIN: Drawing = [
  fillPath(GREEN.shade, 'M53 40C56 30 55 23 60 15Q67 13 71 18C65 24 65 31 68 40z'),
  strokePath(GREEN.base, 2, 'M66 30C74 22 82 30 86 24S80 16 81 22S92 28 95 24'),
  drawBody(ORANGE, 6, createEllipsePath(85, 68, 25, 32)),
  drawBody(ORANGE, 6, createEllipsePath(35, 68, 25, 32)),
  fillPath(ORANGE.shade, createEllipsePath(59, 69, 35, 34)),
  drawBody(ORANGE, 4, createEllipsePath(74, 69, 20, 34)),
  drawBody(ORANGE, 8, createEllipsePath(47, 69, 20, 34)),
  drawBody(ORANGE, 4, createEllipsePath(60, 70, 16, 35)),
  drawLeaf(57, 35, -160, 26),
  drawHighlight(ORANGE, 'M17 68Q17 56 23 49'),
];

export const WATERMELON: Drawing = [
  transformShapes('rotate(-16 56 50)', [
    drawBody(GREEN, 7, createEllipsePath(56, 50, 45, 34), [
      strokePath(
        DARK_GREEN.shade,
        5,
        'M11 50C22 12 90 12 101 50M11 50C30 31 82 31 101 50M11 50Q56 56 101 50M11 50C28 78 84 78 101 50',
      ),
    ]),
  ]),
  transformShapes('translate(68 68) rotate(-14)', [
    fillPath(DARK_GREEN.base, 'M-40 0A40 39 0 0 0 40 0z'),
    fillPath(PALE_GREEN.highlight, 'M-36 0A36 35 0 0 0 36 0z'),
    drawBody({ ...RED, base: '#EC625C', shade: RED.base }, 4, 'M-32 0A32 31 0 0 0 32 0z'),
    ...scatterShapes('-19,9 -9,18 -5,8 4,21 8,10 18,13', [
      fillPath(CHARCOAL.shade, 'M0-3C2-1 2.6 2.8 0 2.8S-2-1 0-3z'),
    ]),
  ]),
];

const SUNFLOWER_PETAL = 'M0-16C-9-24-7-34 0-42C7-34 9-24 0-16z';

export const SUNFLOWER: Drawing = [
  strokePath(GREEN.shade, 5, 'M60 70Q62 94 58 115'),
  drawLeaf(60, 107, -22, 32),
  drawLeaf(59, 109, -160, 30),
  transformShapes('translate(60 48)', [
    transformShapes('rotate(13)', repeatRadially(14, [fillPath(YELLOW.shade, SUNFLOWER_PETAL)])),
    ...repeatRadially(14, [fillPath(YELLOW.base, SUNFLOWER_PETAL)]),
    drawBody(BROWN, 4, createEllipsePath(0, 0, 21)),
    ...repeatRadially(14, [drawDots(BROWN.highlight, 2.2, '0,15.5')]),
    ...repeatRadially(9, [drawDots(BROWN.highlight, 2.2, '2,9')]),
    ...repeatRadially(3, [drawDots(BROWN.highlight, 2.2, '0,3')]),
  ]),
];

export const FRUIT_BASKET: Drawing = [
  strokePath(CRUST.shade, 5, 'M22 66C18-4 102-4 98 66'),
  transformShapes('translate(34 15) scale(0.5)', PEAR),
  transformShapes('translate(14 28) scale(0.46)', APPLE),
  drawBody(ORANGE, 4, createEllipsePath(84, 57, 14)),
  ...scatterShapes('62,56 70,59 55,61 63,64', [drawBody(VIOLET, 2, createEllipsePath(0, 0, 5.5))]),
  drawBody(TAN, 8, 'M19 68H101L93 96Q91 104 82 104H38Q29 104 27 96z', [
    strokePath(
      CRUST.base,
      2,
      'M20 82H100M20 93H100M36 70L41 104M52 70L54 104M68 70L66 104M84 70L79 104',
    ),
  ]),
  strokePath(CRUST.base, 8, 'M18 68H102'),
  strokePath(CRUST.highlight, 2.4, 'M20 67H40'),
];
