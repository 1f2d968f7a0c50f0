export interface WeekContent {
  /** Completes "About the size of". */
  sizeComparison: string;
  growthText: string;
  tip: string;
}

const CONTENT_BY_WEEK: Record<number, WeekContent> = {
  4: {
    sizeComparison: 'a poppy seed',
    growthText: 'A tiny cluster of cells is settling in and making itself at home.',
    tip: 'Ask your doctor or midwife when they’d like to see you first.',
  },
  5: {
    sizeComparison: 'a sesame seed',
    growthText: 'The very beginnings of the brain, spine and heart are taking shape.',
    tip: 'Tiredness can arrive early. An earlier night is time well spent.',
  },
  6: {
    sizeComparison: 'a pea',
    growthText: 'A tiny heart is starting to flicker, and buds appear where arms will be.',
    tip: 'If mornings feel queasy, keep a few plain crackers by the bed.',
  },
  7: {
    sizeComparison: 'a blueberry',
    growthText: 'The brain is growing quickly, and the hands look like little paddles.',
    tip: 'Smells may seem stronger now. Cold meals and an open window can help.',
  },
  8: {
    sizeComparison: 'a raspberry',
    growthText: 'Fingers are beginning to form, along with the tip of a nose.',
    tip: 'Jot down questions as they come, ready for your next appointment.',
  },
  9: {
    sizeComparison: 'a cherry',
    growthText: 'Elbows can bend, and the first small movements have begun.',
    tip: 'Feelings can swing from hour to hour. Tell someone you trust how you are.',
  },
  10: {
    sizeComparison: 'a strawberry',
    growthText: 'Fingers and toes have separated, and the ears are finding their shape.',
    tip: 'A soft waistband and a roomier bra can make long days easier.',
  },
  11: {
    sizeComparison: 'a fig',
    growthText: 'Your baby stretches and turns, though it’s too soon for you to feel it.',
    tip: 'Keep a bottle of water within reach, and sip as the day goes on.',
  },
  12: {
    sizeComparison: 'a lime',
    growthText: 'Tiny nails are starting to grow, and the fingers can curl.',
    tip: 'Share your news when it feels right to you. There’s no schedule.',
  },
  13: {
    sizeComparison: 'a kiwi',
    growthText: 'The vocal cords are forming, and the body is catching up with the head.',
    tip: 'A short walk outside can lift a slow afternoon.',
  },
  14: {
    sizeComparison: 'a lemon',
    growthText: 'Your baby’s face can squint and frown as its muscles get to work.',
    tip: 'If your energy is coming back, spend a little of it on something you love.',
  },
  15: {
    sizeComparison: 'an apple',
    growthText: 'The legs are getting longer, and a fine, soft down is starting to grow.',
    tip: 'Take a photo in the same spot every few weeks, if you’d like a record.',
  },
  16: {
    sizeComparison: 'an avocado',
    growthText: 'Your baby can make a fist, and the eyes move behind closed lids.',
    tip: 'Stand up slowly after sitting a while, and give your body a moment.',
  },
  17: {
    sizeComparison: 'a pear',
    growthText: 'Fingerprints are settling into a pattern that no one else has.',
    tip: 'Your balance is shifting. Flat, comfortable shoes are good company.',
  },
  18: {
    sizeComparison: 'a bell pepper',
    growthText: 'The ears are in place, and your baby is busy rolling and stretching.',
    tip: 'First flutters can feel like bubbles. Many people notice them weeks later.',
  },
  19: {
    sizeComparison: 'a mango',
    growthText: 'A creamy coating is forming to look after your baby’s delicate skin.',
    tip: 'Stretching skin can feel dry. A plain moisturizer after a shower is soothing.',
  },
  20: {
    sizeComparison: 'a banana',
    growthText: 'Halfway there. Your baby practices swallowing and may suck a thumb.',
    tip: 'Mark halfway with something small: a meal, a letter, a day off.',
  },
  21: {
    sizeComparison: 'a carrot',
    growthText: 'Arms and legs are in proportion, and their movements are getting stronger.',
    tip: 'Have a look at birth classes nearby or online. They can fill up early.',
  },
  22: {
    sizeComparison: 'a papaya',
    growthText: 'Eyebrows are appearing, and small hands explore the face and cord.',
    tip: 'Put your feet up for a few minutes whenever you get the chance.',
  },
  23: {
    sizeComparison: 'a bunch of grapes',
    growthText: 'Your baby is starting to hear your heartbeat and the hum of your voice.',
    tip: 'Talk, read or sing, if you like. Any song will do.',
  },
  24: {
    sizeComparison: 'an ear of corn',
    growthText: 'The face is almost fully formed, and the lungs are branching out.',
    tip: 'A good week to talk about leave, and who could help in the early days.',
  },
  25: {
    sizeComparison: 'a head of broccoli',
    growthText: 'Your baby may wriggle in answer to a familiar voice or a loud sound.',
    tip: 'Smaller meals, eaten slowly, often sit more comfortably than big ones.',
  },
  26: {
    sizeComparison: 'a leek',
    growthText: 'The eyelashes are in, and the eyes will soon open for the first time.',
    tip: 'Invite someone close to rest a hand on your bump and wait for a kick.',
  },
  27: {
    sizeComparison: 'a cauliflower',
    growthText: 'Your baby sleeps and wakes, and small rhythmic taps may be hiccups.',
    tip: 'Get to know your baby’s movements. If they change, call your doctor or midwife right away.',
  },
  28: {
    sizeComparison: 'an eggplant',
    growthText: 'Your baby can blink now, and is starting to notice light.',
    tip: 'A pillow between your knees can make side sleeping easier.',
  },
  29: {
    sizeComparison: 'a butternut squash',
    growthText: 'Muscles are getting stronger, and kicks may be easy to see from outside.',
    tip: 'Let someone else carry the heavy bags. People like to be asked.',
  },
  30: {
    sizeComparison: 'a cabbage',
    growthText: 'The brain is forming its folds, and the hands have a good grip.',
    tip: 'Write down what matters to you for the birth. A few lines are plenty.',
  },
  31: {
    sizeComparison: 'a coconut',
    growthText: 'Your baby can turn their head, and the arms and legs are filling out.',
    tip: 'Try a few slow breaths each day, breathing out longer than you breathe in.',
  },
  32: {
    sizeComparison: 'a bunch of beets',
    growthText: 'Toenails have grown in, and your baby is practicing breathing movements.',
    tip: 'Cook double now and then, and freeze half for the first weeks home.',
  },
  33: {
    sizeComparison: 'a pineapple',
    growthText: 'The bones are hardening, while the head stays soft and flexible for birth.',
    tip: 'Wash a few small clothes, and choose where your baby will sleep.',
  },
  34: {
    sizeComparison: 'a cantaloupe',
    growthText: 'Your baby knows your voice, and their skin is getting smoother.',
    tip: 'Start packing a bag. Snacks and a long phone cable are easy to forget.',
  },
  35: {
    sizeComparison: 'a loaf of bread',
    growthText: 'Space is snug, but your baby keeps up the usual wriggles and stretches.',
    tip: 'Plan how you’ll get to the birth, and try fitting the car seat if you need one.',
  },
  36: {
    sizeComparison: 'a bunch of celery',
    growthText: 'The cheeks are rounding, and many babies have settled head down.',
    tip: 'Ask your doctor or midwife when to call in labor, and save their number.',
  },
  37: {
    sizeComparison: 'a bouquet of tulips',
    growthText: 'Your baby is rehearsing for the outside: sucking, blinking and turning.',
    tip: 'Show your birth partner the contraction timer, so it’s familiar on the day.',
  },
  38: {
    sizeComparison: 'a bunch of chard',
    growthText: 'Most of the soft down has gone, and there may be a full head of hair.',
    tip: 'Keep your plans light and your phone charged. Naps count as getting ready.',
  },
  39: {
    sizeComparison: 'a pumpkin',
    growthText: 'Your baby is adding a last layer of softness to keep warm after birth.',
    tip: 'Set up a cozy feeding spot, with water, snacks and a dim light.',
  },
  40: {
    sizeComparison: 'a watermelon',
    growthText: 'Your baby is ready to meet you. Few arrive on the due date itself.',
    tip: 'It’s fine to leave “any news?” messages unanswered.',
  },
  41: {
    sizeComparison: 'a giant sunflower',
    growthText: 'Hair and nails keep growing. Many babies arrive around now.',
    tip: 'Waiting is hard. Ask your doctor or midwife what comes next.',
  },
  42: {
    sizeComparison: 'a basket of fruit',
    growthText: 'Your baby may arrive with long nails and a wide-awake look.',
    tip: 'Stay in close touch with your doctor or midwife, and call with any worry.',
  },
};

export function getWeekContent(week: number): WeekContent {
  const content = CONTENT_BY_WEEK[week];
  if (!content) {
    throw new RangeError(`week must be an integer between 4 and 42, received ${week}`);
  }
  return content;
}
