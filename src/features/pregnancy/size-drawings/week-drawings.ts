import type { Drawing } from './shapes';
import {
  BLUEBERRY,
  CHERRY,
  FIG,
  KIWI,
  LIME_FRUIT,
  PEA,
  POPPY_SEED,
  RASPBERRY,
  SESAME_SEED,
  STRAWBERRY,
} from './weeks-04-to-13';
import {
  APPLE,
  AVOCADO,
  BANANA,
  BELL_PEPPER,
  CARROT,
  GRAPES,
  LEMON,
  MANGO,
  PAPAYA,
  PEAR,
} from './weeks-14-to-23';
import {
  BEETS,
  BROCCOLI,
  BUTTERNUT_SQUASH,
  CABBAGE,
  CAULIFLOWER,
  COCONUT,
  CORN,
  EGGPLANT,
  LEEK,
  PINEAPPLE,
} from './weeks-24-to-33';
import {
  BREAD_LOAF,
  CANTALOUPE,
  CELERY,
  FRUIT_BASKET,
  PUMPKIN,
  RAINBOW_CHARD,
  SUNFLOWER,
  TULIPS,
  WATERMELON,
} from './weeks-34-to-42';

const DRAWINGS_BY_WEEK: Record<number, Drawing> = {
  4: POPPY_SEED,
  5: SESAME_SEED,
  6: PEA,
  7: BLUEBERRY,
  8: RASPBERRY,
  9: CHERRY,
  10: STRAWBERRY,
  11: FIG,
  12: LIME_FRUIT,
  13: KIWI,
  14: LEMON,
  15: APPLE,
  16: AVOCADO,
  17: PEAR,
  18: BELL_PEPPER,
  19: MANGO,
  20: BANANA,
  21: CARROT,
  22: PAPAYA,
  23: GRAPES,
  24: CORN,
  25: BROCCOLI,
  26: LEEK,
  27: CAULIFLOWER,
  28: EGGPLANT,
  29: BUTTERNUT_SQUASH,
  30: CABBAGE,
  31: COCONUT,
  32: BEETS,
  33: PINEAPPLE,
  34: CANTALOUPE,
  35: BREAD_LOAF,
  36: CELERY,
  37: TULIPS,
  38: RAINBOW_CHARD,
  39: PUMPKIN,
  40: WATERMELON,
  41: SUNFLOWER,
  42: FRUIT_BASKET,
};

export function getWeekDrawing(week: number): Drawing {
  const drawing = DRAWINGS_BY_WEEK[week];
  if (!drawing) {
    throw new RangeError(`week must be an integer between 4 and 42, received ${week}`);
  }
  return drawing;
}
