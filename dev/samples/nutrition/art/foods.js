import { box, disc, line, shape } from '../../art/shapes.js';
import { blob, heap, oval, put, raised, ring } from './arranging.js';

// Single pieces of food, seen from above, on the scale of a plate that is 260 across.

const SHINE = '#FFFFFF55';

const ball = (radius, color) =>
  raised(disc([0, 0], radius, color), disc([-radius / 3, -radius / 3], radius / 3.4, SHINE));

const cube = (side, color, top) =>
  raised(
    box([-side / 2, -side / 2], [side, side], side / 5, color),
    box([-side / 2.7, -side / 2.7], [side / 1.6, side / 1.6], side / 7, top),
  );

const bean = (color, length = 7) =>
  raised(oval(length, length * 0.64, color), line('M-3,-1.6 H2', SHINE, 1.3));

const strip = (course, color, width) =>
  line(course, '#2B161329', width + 2.4) + line(course, color, width);

const leaf = (length, color, vein) =>
  put(
    raised(
      shape('M-20,0 C-12,-16 10,-15 20,0 C10,15 -12,16 -20,0Z', color),
      line('M-22,0 H12', vein, 1.4),
    ),
    0,
    0,
    0,
    length / 40,
  );

const wedge = (rind, flesh) =>
  raised(
    shape('M-24,0 A24,24 0 0 0 24,0Z', rind),
    shape('M-20,0 A20,20 0 0 0 20,0Z', flesh),
    line('M0,1 V19 M0,1 L-14,14 M0,1 L14,14', '#FFFFFFAA', 1.4),
  );

export const speck = (color, length = 2) => oval(length, 1.3, color);

export const drizzle = (color, width = 3.5) =>
  line('M-34,-26 Q40,-34 -30,-10 Q52,-16 -30,8 Q52,2 -24,26 Q10,26 30,22', color, width);

export const blueberry = raised(disc([0, 0], 8, '#45508F'), disc([2, -2], 2.4, '#2C3366'));
export const raspberry = raised(
  ring(disc([0, 0], 4.2, '#D8345F'), 8, 7.4),
  disc([0, 0], 6, '#B92550'),
  ring(disc([0, 0], 2.5, '#F0688A'), 5, 4),
);
export const strawberry = raised(
  shape('M0,19 C-22,2 -17,-17 0,-14 C17,-17 22,2 0,19Z', '#E23B47'),
  shape('M0,12 C-13,1 -10,-10 0,-8 C10,-10 13,1 0,12Z', '#F7898A'),
  oval(2.4, 7, '#FFE1DC'),
);
export const banana = raised(
  disc([0, 0], 15, '#F3DF9B'),
  disc([0, 0], 11.5, '#FBF0C4'),
  ring(speck('#B99A5B', 1.3), 5, 4),
);
export const appleSlice = raised(
  shape('M-36,0 Q0,44 36,0 Q0,8 -36,0Z', '#D63A3F'),
  shape('M-34,0 Q0,35 34,0 Q0,6 -34,0Z', '#FBF0CE'),
);
export const bakedApple = cube(15, '#D39A4E', '#EDC47E');
export const mango = cube(19, '#F59E1B', '#FFC23D');
export const lemon = wedge('#F3C623', '#FBE98A');
export const lime = wedge('#4E9A3A', '#BEDD7A');
export const avocado = raised(
  shape('M-34,0 Q0,36 34,0 Q0,10 -34,0Z', '#5E9140'),
  shape('M-32,0 Q0,27 32,0 Q0,8 -32,0Z', '#CFE08A'),
);

export const spinach = leaf(36, '#3E8547', '#7DB873');
export const lettuce = leaf(50, '#86BF55', '#CDE8A0');
export const herb = leaf(12, '#2F7D3E', '#6FB06A');
export const tomato = raised(
  disc([0, 0], 12, '#DE3B2E'),
  disc([0, 0], 8.6, '#F2694F'),
  ring(speck('#FBD37A', 1.4), 5, 5),
);
export const cucumber = raised(
  disc([0, 0], 16, '#3C7D42'),
  disc([0, 0], 13.6, '#DCEFC0'),
  ring(oval(1.3, 2.6, '#A9CE8A'), 6, 6),
);
export const broccoli = raised(
  shape('M-4,2 H4 L5,22 H-5Z', '#A4CC72') + ring(disc([0, 0], 8.5, '#2F7A3D'), 5, 9, [-105, 105]),
  disc([0, -2], 8, '#3F9149'),
  heap(disc([0, 0], 1.5, '#6DB566'), 12, [0, -4, 13, 9]),
);
export const greenBean =
  strip('M-38,0 Q0,-7 38,1', '#4F9A44', 7) + line('M-26,-2.4 Q0,-6 20,-2.6', '#8CC672', 1.4);
export const peppers = ['#DE3B2E', '#F6B92B', '#4F9A44'].map((color) =>
  strip('M-24,5 Q0,-12 24,5', color, 7),
);
export const dicedPepper = cube(7, '#DE3B2E', '#F2694F');
export const jalapeno = raised(
  disc([0, 0], 8, '#3C8A3B'),
  disc([0, 0], 5.2, '#C9E29B'),
  ring(speck('#FFF8DC', 1.3), 3, 2.4),
);
export const onion = strip('M-17,5 Q0,-13 17,5', '#B05B9A', 3.4);
export const carrotShred = strip('M-15,0 Q0,-4 15,0', '#F28524', 3.2);
export const carrotCoin = raised(disc([0, 0], 8, '#F07C1E'), disc([0, 0], 3.6, '#F9A755'));
export const carrotStick = raised(
  box([-6, -36], [12, 72], 4, '#F07C1E'),
  line('M-1,-28 V26', '#F9A755', 2.4),
);
export const cabbage = ['#8E3F8F', '#E5F0C8', '#B565AE'].map((color) =>
  strip('M-12,2 Q-3,-7 2,0 T13,-1', color, 3),
);
export const potato = raised(blob(15, '#C98A35', 0.1), blob(11, '#F1C96B'));
export const sweetPotato = cube(21, '#C85A1B', '#F08A35');
export const corn = cube(6, '#F0B921', '#FCDC62');

export const chickpea = ball(7, '#E2B56A');
export const roastedChickpeas = ['#D08A3A', '#BE6E2C', '#DDA04E'].map((color) => ball(9, color));
export const whiteBean = bean('#F5EAD2', 8);
export const blackBean = bean('#3A2733');
export const edamame = bean('#8CC152', 9);
export const walnut = raised(
  blob(10, '#A9713C', 0.25),
  line('M-7,0 H7 M-4,-5 Q0,-1 4,-5 M-4,5 Q0,1 4,5', '#7A4A22', 1.4),
);
export const granola = ['#C58B45', '#A96F33', '#DDB06A'].map((color) =>
  raised(blob(6, color, 0.3)),
);
export const oat = oval(4.4, 2.8, '#D9C197');

export const feta = cube(12, '#EFE9DC', '#FFFFFF');
export const tofu = cube(23, '#C98632', '#EDBC68');
export const curd = (color, light) =>
  raised(blob(15, color, 0.26), put(blob(8, light, 0.3), -3, -3));
export const egg = raised(
  blob(31, '#FFFBF2'),
  disc([2, 1], 13, '#F6B52B'),
  disc([-2, -3], 3.6, SHINE),
);

export const chickenSlice = raised(
  box([-26, -9], [52, 18], 8, '#C9853F'),
  box([-23, -5], [46, 13], 6, '#F3DDB8'),
  line('M-13,-8 l3,5 M0,-8 l3,5 M13,-8 l3,5', '#7A4A22', 2.2),
);
export const chickenBreast = raised(
  shape('M-54,4 C-50,-34 20,-38 58,-4 C40,30 -44,42 -54,4Z', '#C47A33'),
  shape('M-46,2 C-42,-26 16,-30 46,-5 C30,20 -38,32 -46,2Z', '#DE9F52'),
  line('M-28,-16 l-6,32 M-8,-20 l-6,38 M12,-18 l-5,32 M30,-12 l-3,18', '#96551F', 3.4),
);
export const beef = raised(
  shape('M-24,-4 Q-6,-16 22,-8 Q30,2 20,9 Q0,4 -20,11 Q-30,6 -24,-4Z', '#6B3822'),
  line('M-15,-2 Q0,-8 15,-3', '#9A5B38', 2.6),
);
export const mince = (color) => raised(blob(6.5, color, 0.35));
export const salmon = raised(
  box([-62, -27], [124, 54], 13, '#E8744A'),
  box([-56, -22], [112, 44], 10, '#F2915F'),
  line(
    'M-42,-19 q12,19 0,38 M-22,-19 q12,19 0,38 M-2,-19 q12,19 0,38 M18,-19 q12,19 0,38 M38,-19 q12,19 0,38',
    '#FBC9A3',
    2.4,
  ),
);
export const smokedSalmon = raised(
  blob(21, '#F47C5B', 0.24),
  line('M-14,-7 Q0,-15 13,-6 M-16,2 Q0,-6 16,3 M-11,11 Q0,4 11,11', '#FDBFA3', 2),
);
export const flake = (color, light) =>
  raised(
    shape('M-14,-6 L4,-11 L15,-2 L10,9 L-10,9Z', color),
    line('M-8,-2 L8,-5 M-7,4 L9,2', light, 2),
  );
export const shrimp =
  shape('M10,12 L25,10 L19,24Z', '#E2553A') +
  strip('M9,-10 A13,13 0 1 0 10,11', '#F68E68', 11) +
  line('M-2,-18 v9 M-15,-9 l8,4 M-17,5 l9,-2 M-6,18 l3,-9', '#FFDCC8', 1.8);

export const toast = raised(
  shape('M-44,48 V-14 C-62,-26 -52,-54 -24,-54 H24 C52,-54 62,-26 44,-14 V48Z', '#9C622E'),
  shape('M-38,42 V-17 C-53,-27 -46,-48 -23,-48 H23 C46,-48 53,-27 38,-17 V42Z', '#DDB070'),
  heap(speck('#B98545'), 26, [0, -3, 34, 40]),
);
export const flatbread = (radius, color = '#F0D9A4') =>
  raised(disc([0, 0], radius, color), heap(oval(4, 2.4, '#CF9F5A88'), 22, [0, 0, radius - 7]));
export const pancake = raised(disc([0, 0], 60, '#EDC57E'), blob(50, '#D3913F', 0.05));
export const noodle = (color) => strip('M-34,6 C-22,-26 22,-26 32,0 S10,26 -2,14', color, 4.2);
export const grains = (radius, ground, grain) =>
  raised(
    blob(radius, ground, 0.06),
    heap(oval(3.8, 1.5, grain), Math.round(radius ** 2 / 14), [0, 0, radius - 3]),
  );
export const rice = (radius) => grains(radius, '#E9DFCB', '#FFFFFF');
export const dollop = (radius, color = '#FFFBF2', swirl = '#E6DCCB') =>
  raised(
    blob(radius, color, 0.08),
    put(line('M-11,3 A11,11 0 1 1 4,10 A6,6 0 1 1 3,-3', swirl, 1.8), 0, 0, 0, radius / 19),
  );
