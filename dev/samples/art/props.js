import { BAND, WOOD } from './colors.js';
import { along, between, heading } from './geometry.js';
import { box, line, placed } from './shapes.js';
import { onTorso } from './skeleton.js';

const gripOf = ({ end, tip, outward }) => along(end, tip * outward, 4);

/** `hold` is `pair` for one in each hand, `single` for one in her first, or `upright` or `level` for one in both. */
export function drawDumbbell({ arms }, hold, index, color) {
  if (!hold || (hold !== 'pair' && index === 1)) return '';
  const arm = arms[index];
  const place =
    hold === 'pair' || hold === 'single'
      ? { at: gripOf(arm), angle: arm.tip * arm.outward }
      : { at: between(...arms.map(gripOf), 0.5), angle: hold === 'upright' ? 90 : 0 };
  const plates = [-13, 6].map((x) => box([x, -6], [7, 12], 2.5, color));
  return placed(place, box([-8, -1.4], [16, 2.8], 0, color), ...plates);
}

function loopAround([first, second], radius) {
  const angle = heading(first, second);
  return [[along(first, angle, -radius), along(second, angle, radius)]];
}

const BAND_STRANDS = {
  underFeet: ({ arms, legs }) =>
    arms.map((arm, index) => [
      gripOf(arm),
      along(legs[index].end, (legs[index].tip - 45) * arm.outward, 8),
    ]),
  betweenHands: ({ arms }) => [arms.map(gripOf)],
  behindBack: ({ arms, pose }) => [[gripOf(arms[0]), onTorso(pose, [-9, 36])]],
  aroundThighs: ({ legs }) =>
    loopAround(
      legs.map(({ root, joint }) => between(root, joint, 0.8)),
      6,
    ),
  aroundAnkles: ({ legs }) =>
    loopAround(
      legs.map(({ joint, end }) => between(joint, end, 0.75)),
      3,
    ),
};

export function drawBand(skeleton, band) {
  const width = band?.startsWith('around') ? 3.6 : 2;
  const strands = BAND_STRANDS[band]?.(skeleton) ?? [];
  return strands.map(([from, to]) => line(`M${from} L${to}`, BAND, width)).join('');
}

/** A chair from the side, placed by its back, with its seat to the right. */
export const drawChair = (place) =>
  placed(
    place,
    line('M-2,1.5 L3,44 L0,94 M38,44 L41,1.5', WOOD, 3.4),
    line('M1,20 L39,20', WOOD, 2),
    box([1, 41], [41, 5], 2.5, WOOD),
  );

/** A wall to her right, with its face at `x`. */
export const drawWall = (x, room) =>
  box([x, 0], [400, 300], 0, room.trim) + box([x, 0], [3, 300], 0, WOOD);
