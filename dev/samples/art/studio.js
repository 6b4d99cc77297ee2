import { box, disc, line, placed, shape } from './shapes.js';

const LEAVES = [
  [-32, 14],
  [-14, 38],
  [2, 56],
  [16, 34],
  [36, 10],
];

const plant = ({ arch, trim }) => [
  ...LEAVES.map(([angle, stem]) =>
    placed(
      { at: [0, 22], angle },
      line(`M0,0 V${stem + 2}`, trim, 1.4),
      shape(`M0,${stem} c-10,8 -7,22 0,32 c7,-10 10,-24 0,-32Z`, trim),
    ),
  ),
  shape('M-13,26 H13 L10,3 Q9.5,0 6,0 H-6 Q-9.5,0 -10,3Z', arch),
];

const lamp = ({ mat, arch, trim }) => [
  line('M0,300 V150', trim, 1.2),
  disc([0, 134], 5, mat),
  shape('M-19,134 a19,19 0 0 0 38,0Z', arch),
];

const shelf = ({ arch, trim }) => [
  box([-25, 92], [50, 3], 1.5, arch),
  box([-19, 95], [5, 21], 1, trim),
  box([-13, 95], [6, 17], 1, trim),
  disc([10, 103], 8, trim),
  box([7.5, 108], [5, 10], 1, trim),
];

const ball = ({ wall, trim }) => [
  disc([0, 25], 25, trim),
  line('M-22,37 Q2,34 18,8 M-11,47.5 Q14,42 24.5,20', wall, 1),
];

const FURNISHINGS = [
  [plant, lamp],
  [shelf, plant],
  [lamp, ball],
  [ball, shelf],
  [lamp, plant],
];

/** The room behind her, in one of ROOMS' colors. `furnishing` is any whole number. */
export function drawStudio(room, furnishing) {
  const [left, right] = FURNISHINGS[furnishing % FURNISHINGS.length];
  return [
    box([-300, 0], [600, 300], 0, room.wall),
    shape('M-92,0 V118 a92,92 0 0 0 184,0 V0Z', room.arch),
    placed({ at: [-138, 0] }, ...left(room)),
    placed({ at: [138, 0] }, ...right(room)),
  ].join('');
}

export const drawFloor = (room) =>
  box([-300, -60], [600, 60], 0, room.floor) + box([-124, -5], [248, 5], 2.5, room.mat);
