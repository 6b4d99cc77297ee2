import { box, disc, line, shape } from '../../art/shapes.js';
import { blob, heap, oval, put, raised, ring, row } from './arranging.js';
import * as food from './foods.js';
import {
  board,
  bowl,
  chopsticks,
  fork,
  glass,
  GLAZES,
  plate,
  sheetPan,
  skillet,
  spoon,
} from './tableware.js';

const YOGURT = '#FFFBF2';
const HONEY = '#E5A22DCC';
const PEANUT = '#C4853F';

const beside = (utensil) => put(utensil, 162, 0, 4);
const withFork = plate + beside(fork);
const withSpoon = (...look) => bowl(...look) + beside(spoon);
const withChopsticks = (...look) => bowl(...look) + beside(chopsticks);

const herbs = (count, area = [0, 0, 80]) => heap(food.herb, count, area);
const dusting = (color, area = [0, 0, 80]) => heap(food.speck(color, 1.6), 46, area);
const sesame = (area) => heap(food.speck('#FFF6DF', 2.4), 34, area);
const ramekin = (radius, filling) => raised(disc([0, 0], radius, GLAZES.teal), filling);
const salsa = ramekin(
  29,
  disc([0, 0], 24, '#C7352A') + heap([food.dicedPepper, food.herb], 12, [0, 0, 17]),
);
const nest = (color, radius) => heap(food.noodle(color), 46, [0, 0, radius]);

const muffin = raised(
  blob(38, '#D9982F', 0.05),
  blob(32, '#F7D160', 0.08),
  heap([food.dicedPepper, food.herb], 9, [0, 0, 26]),
  food.jalapeno,
);
const energyBite = raised(
  blob(25, '#5A3524', 0.05),
  put(blob(15, '#73472F'), -4, -5),
  heap(food.speck('#D9C197', 2.8), 11, [0, 0, 20]),
);
const wrapHalf =
  raised(
    box([-32, -40], [64, 112], 26, '#F0D9A4'),
    line('M-31,0 Q4,18 30,52', '#CF9F5A', 2.2),
    heap(oval(4, 2, '#CF9F5A88'), 9, [0, 26, 22, 34]),
  ) +
  raised(oval(33, 25, '#F7E7BF', 0, -38), oval(28, 20, '#5E9E45', 0, -38)) +
  put(heap([food.lettuce, food.chickenSlice, food.feta], 11, [0, 0, 32, 19]), 0, -40, 0, 0.58);
const sandwichHalf =
  put(raised(shape('M-62,-62 H62 L-62,62Z', '#9C622E')), 9, 9) +
  row(
    [food.lettuce, food.flake('#EDB9A6', '#F8DCCF'), food.avocado],
    8,
    [44, -38, -45],
    [-38, 44, -45],
  ) +
  raised(
    shape('M-66,-66 H58 L-66,58Z', '#9C622E'),
    shape('M-59,-59 H51 L-59,51Z', '#DDB070'),
    heap(food.speck('#A8763A', 2.4), 22, [-27, -27, 27]),
  );
const quesadilla =
  shape('M0,4 L-56,-72 Q0,-108 56,-72Z', '#F4B93A') +
  [-1, 1]
    .map((side) => row([food.blackBean, food.herb], 7, [side * 7, -6, 0], [side * 52, -66, 200]))
    .join('') +
  raised(
    shape('M0,-6 L-50,-74 Q0,-108 50,-74Z', '#EDCB8A'),
    heap(oval(6, 3.4, '#C48A3F99'), 11, [0, -60, 26, 24]),
  );
const taco =
  food.flatbread(56, '#F2D27F') +
  heap(food.cabbage, 26, [0, 0, 22, 44]) +
  row(put(food.flake('#FBF1DF', '#DE8F4E'), 0, 0, 0, 1.25), 4, [0, -33, 10], [0, 33, 160]) +
  herbs(5, [0, 0, 18, 38]);

/** Each sample recipe's picture by id, as its layers from the table up. */
export const DISHES = {
  'berry-overnight-oats': [
    withSpoon('#F3E7CF', GLAZES.blue),
    heap(food.oat, 120, [0, 0, 100]),
    put(food.drizzle(HONEY), -34, 30, -30),
    ring(food.strawberry, 5, 78, [-50, 70]),
    heap([food.blueberry, food.raspberry, food.blueberry], 19, [38, 8, 42, 50]),
  ],
  'spinach-and-feta-scramble': [
    withFork,
    put(food.toast, -48, -34, -24, 0.95),
    heap(food.curd('#F4C542', '#FBE288'), 30, [22, 20, 58]),
    heap(food.spinach, 7, [22, 20, 52]),
    heap(food.feta, 9, [22, 20, 50]),
    dusting('#5A352477', [22, 20, 58]),
  ],
  'banana-oat-pancakes': [
    withFork,
    row(food.pancake, 3, [-30, 26, 0], [22, -18, 80]),
    put(blob(30, '#A85F1CAA', 0.3), 22, -14),
    heap(food.banana, 5, [22, -18, 30]),
    row(food.banana, 3, [30, 76, 0], [68, 52, 40]),
    heap(food.oat, 14, [10, 0, 60]),
  ],
  'peanut-butter-smoothie': [
    glass('#E3C08C', '#F3DEB8'),
    line('M-46,-22 Q-10,-2 48,-30 M-42,34 Q4,54 43,24', `${PEANUT}AA`, 7),
    heap(food.speck('#96551F', 1.6), 22, [-8, -70, 30, 6]),
    put(food.banana, -58, -84, 0, 1.5),
    row(put(food.banana, 0, 0, 0, 1.2), 3, [82, 98, 0], [122, 84, 50]),
  ],
  'jalapeno-egg-muffins': [withFork, ring(muffin, 3, 50), ring(food.jalapeno, 3, 78, [60, 300])],
  'apple-pie-yogurt-bowl': [
    withSpoon(YOGURT, GLAZES.teal),
    heap(food.granola, 60, [48, 22, 40, 58]),
    row(food.appleSlice, 4, [-62, -18, 14], [-26, -58, 62]),
    heap(food.bakedApple, 16, [-14, 22, 36, 44]),
    heap(food.walnut, 5, [24, -46, 26]),
    dusting('#96551F99'),
  ],
  'smoked-salmon-toast': [
    withFork,
    ...[
      [-48, -10, -12],
      [48, 4, 10],
    ].map((place) =>
      put(
        [
          food.toast,
          blob(35, YOGURT),
          row(food.cucumber, 3, [-20, 24, 0], [20, 24, 0]),
          heap(food.smokedSalmon, 3, [0, -12, 20]),
          herbs(4, [0, -6, 26]),
        ],
        ...place,
        0.92,
      ),
    ),
    put(food.lemon, -14, 70, 14),
    row(food.avocado, 2, [4, -92, 10], [16, -80, 14]),
  ],
  'tofu-breakfast-scramble': [
    skillet(),
    heap(food.curd('#EDB730', '#F8D96E'), 52, [0, 0, 90]),
    heap(food.spinach, 9, [0, 0, 84]),
    heap(food.tomato, 8, [0, 0, 86]),
    row(food.avocado, 3, [34, 34, -50], [58, 52, -50]),
  ],
  'mango-chia-pudding': [
    withSpoon('#EFE8DC', GLAZES.ink),
    heap(food.speck('#4A4252', 1.7), 380, [0, 0, 103]),
    heap(food.mango, 17, [26, -18, 50, 54]),
    heap(food.granola, 26, [-42, 44, 34, 26]),
    heap(put(food.herb, 0, 0, 0, 1.8), 2, [22, -20, 12]),
  ],
  'peanut-banana-toast': [
    withFork,
    ...[
      [-47, 8, -10],
      [47, -8, 12],
    ].map((place) =>
      put(
        [
          food.toast,
          put(blob(36, '#B06F2C'), 0, -3),
          heap(food.banana, 5, [0, -3, 27]),
          dusting('#4A4252', [0, -3, 34]),
        ],
        ...place,
        0.92,
      ),
    ),
    heap(food.blueberry, 5, [20, 76, 24, 12]),
  ],

  'chickpea-crunch-salad': [
    bowl('#C9A45E') + beside(fork),
    heap(food.chickpea, 150, [0, 0, 99]),
    heap([food.cucumber, food.tomato], 22, [0, 0, 90]),
    heap(food.feta, 13, [0, 0, 80]),
    herbs(10),
  ],
  'chicken-caesar-wrap': [
    plate,
    put(wrapHalf, -36, -4, -14),
    put(wrapHalf, 38, 0, 16),
    put(food.lemon, 0, 80),
  ],
  'tuna-and-white-bean-bowl': [
    bowl('#4C8440', GLAZES.blue) + beside(fork),
    heap([food.spinach, food.lettuce], 40, [0, 0, 88]),
    heap(food.whiteBean, 52, [-34, 20, 46, 52]),
    heap(food.flake('#D9A58C', '#F0CDB9'), 15, [32, -24, 38]),
    heap(food.tomato, 6, [44, 50, 30, 24]),
    put(food.lemon, -38, -72, -20),
  ],
  'red-lentil-soup': [
    withSpoon('#DD7A2C'),
    heap([oval(3.6, 3, '#F0A04B'), oval(3.6, 3, '#C4601F')], 170, [0, 0, 101]),
    heap(food.carrotCoin, 9, [0, 0, 88]),
    line('M-44,10 A44,44 0 1 1 16,40 A27,27 0 1 1 20,-8', '#F6CB6B', 4),
    herbs(7, [0, 0, 26]),
  ],
  'turkey-avocado-sandwich': [plate, put(sandwichHalf, -16, -16), put(sandwichHalf, 16, 16, 180)],
  'sesame-edamame-noodles': [
    withChopsticks('#8A6238', GLAZES.ink),
    nest('#C9A06A', 72),
    heap(food.carrotShred, 20, [0, 0, 84]),
    heap(food.edamame, 27, [0, 0, 88]),
    sesame([0, 0, 76]),
    put(food.lime, 58, 54, -40),
  ],
  'greek-chicken-quinoa-bowl': [
    bowl('#D9BE8A', GLAZES.blue) + beside(fork),
    food.grains(98, '#D9BE8A', '#F3E4BE'),
    heap(food.cucumber, 7, [52, -42, 28]),
    heap(food.tomato, 8, [56, 38, 28]),
    heap(food.feta, 9, [-6, 74, 26, 16]),
    row(food.chickenSlice, 6, [-36, -62, 24], [-62, 34, -12]),
    put(food.dollop(21), 6, 0),
    herbs(8),
  ],
  'black-bean-quesadillas': [
    plate,
    put(ring(quesadilla, 3, 8, [-84, 84]), 0, 2),
    put(salsa, 0, 70),
  ],
  'sweet-potato-burrito-bowl': [
    bowl('#E9DFCB', GLAZES.teal) + beside(fork),
    food.rice(98),
    heap(food.blackBean, 56, [48, -36, 38]),
    heap(food.sweetPotato, 12, [-44, -34, 38]),
    heap(food.corn, 50, [-40, 52, 30, 26]),
    row(food.avocado, 4, [22, 30, -40], [56, 56, -40]),
    herbs(8),
  ],

  'sheet-pan-lemon-chicken': [
    sheetPan,
    heap([food.potato, food.broccoli], 40, [0, 0, 122, 94]),
    put(food.chickenBreast, -36, -30, -18),
    put(food.chickenBreast, 38, 36, 166),
    put(food.lemon, 62, -52, 30),
    put(food.lemon, -70, 44, -150),
    herbs(12, [0, 0, 100, 76]),
  ],
  'honey-soy-salmon': [
    withFork,
    put(food.rice(47), -42, -42),
    row(food.greenBean, 8, [20, -44, 92], [74, -22, 104]),
    put(
      [
        put(blob(34, '#8A4A1FAA'), 34, 8),
        food.salmon,
        put(food.drizzle('#8A4A1FBB', 3), 0, 0, 80, 0.7),
        sesame([0, 0, 52, 20]),
      ],
      -4,
      46,
      -8,
    ),
  ],
  'weeknight-turkey-chili': [
    withSpoon('#A5321F', GLAZES.teal),
    heap(
      [food.mince('#B9713F'), food.blackBean, food.mince('#9A5630'), food.dicedPepper],
      150,
      [0, 0, 98],
    ),
    put(food.rice(42), -46, 30),
    heap(food.jalapeno, 4, [24, -18, 26]),
    herbs(8),
  ],
  'beef-and-broccoli-stir-fry': [
    withChopsticks('#B07A3E'),
    put(food.rice(62), -38, -22),
    heap([food.beef, food.broccoli], 14, [52, -6, 36, 66]),
    heap([food.broccoli, food.beef], 13, [2, 54, 62, 32]),
    sesame([30, 26, 58]),
  ],
  'garlic-shrimp-pasta': [
    withFork,
    blob(78, '#D9B25F'),
    nest('#F3D688', 62),
    heap([food.spinach, food.tomato], 11, [0, 0, 78]),
    ring(food.shrimp, 5, 48),
    food.shrimp,
    herbs(9),
  ],
  'crispy-tofu-rice-bowl': [
    withChopsticks('#E9DFCB', GLAZES.ink),
    food.rice(98),
    heap(food.broccoli, 9, [-50, -22, 32, 48]),
    heap(food.tofu, 11, [34, 10, 44, 54]),
    put(food.drizzle('#9A5B25'), 34, 10, 20, 1.2),
    sesame([30, 10, 50]),
    put(food.lime, -34, 64, 24),
  ],
  'cod-tacos-with-lime-slaw': [
    board,
    row(taco, 3, [-78, -14, -10], [78, -14, 10]),
    put(food.lime, -40, 68, -14),
    row(food.avocado, 3, [30, 62, 0], [62, 76, -10]),
  ],
  'chickpea-spinach-curry': [
    withSpoon('#DE9A2E', GLAZES.blue),
    heap(food.spinach, 13, [8, 4, 86]),
    heap(food.chickpea, 76, [0, 0, 97]),
    put(food.rice(52), -44, -26),
    put(food.drizzle('#FFFBF2CC', 3), 40, 34, -30, 0.8),
    herbs(6),
  ],
  'chicken-fajita-skillet': [
    skillet(),
    heap([...food.peppers, food.onion], 56, [0, 0, 88]),
    heap(food.chickenSlice, 11, [0, 0, 76]),
    put(food.lime, 62, 56, -40),
    herbs(11),
  ],
  'white-bean-shakshuka': [
    skillet('#C43C24'),
    heap([food.whiteBean, food.dicedPepper, food.mince('#DD5A33')], 90, [0, 0, 104]),
    ring(food.egg, 4, 56, [20, 290]),
    heap(food.feta, 9, [0, 0, 96]),
    herbs(15, [0, 0, 96]),
  ],
  'lentil-bolognese': [
    withFork,
    blob(78, '#D9B25F'),
    nest('#F3D688', 62),
    raised(blob(52, '#B5371F')),
    heap([oval(3.8, 3.2, '#7A3A1E'), oval(3.8, 3.2, '#D9672F')], 90, [0, 0, 48]),
    heap(put(food.herb, 0, 0, 0, 2), 3, [0, 0, 13]),
  ],

  'apple-with-peanut-dip': [
    plate,
    ring(put(food.appleSlice, 0, 0, 118), 11, 76),
    ramekin(42, food.dollop(33, '#DDB27A', PEANUT)),
  ],
  'cocoa-energy-bites': [
    plate,
    dusting('#73472F88', [0, 0, 98]),
    ring(energyBite, 6, 60),
    energyBite,
  ],
  'smoky-roasted-chickpeas': [
    bowl('#8A4A1F', GLAZES.teal),
    heap(food.roastedChickpeas, 130, [0, 0, 97]),
    dusting('#A5321F', [0, 0, 92]),
  ],
  'cottage-cheese-berry-cup': [
    withSpoon('#F3ECDF', GLAZES.blue),
    heap(raised(blob(6, '#FFFFFF', 0.3)), 120, [0, 0, 98]),
    heap([food.raspberry, food.blueberry, food.strawberry, food.blueberry], 20, [8, -6, 58]),
    heap(food.walnut, 5, [-42, 54, 28, 20]),
  ],
  'chili-lime-edamame': [
    withChopsticks('#4C8440', GLAZES.ink),
    heap(food.edamame, 170, [0, 0, 97]),
    dusting('#C7352A', [0, 0, 88]),
    put(food.lime, 48, -56, 210, 1.2),
  ],
  'hummus-and-crunchy-vegetables': [
    plate,
    row(food.carrotStick, 6, [-72, 30, 62], [-8, 68, 10]),
    ring(food.cucumber, 6, 82, [66, 150]),
    put(
      ramekin(
        56,
        food.dollop(46, '#E8CD96', '#CFA55A') +
          dusting('#C7352A', [0, 0, 30]) +
          heap(food.chickpea, 4, [0, 0, 10]),
      ),
      4,
      -30,
    ),
  ],
};
