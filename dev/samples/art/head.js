import { HAIR, LIPS, NEAR, TOP, TORSO_SKIN } from './colors.js';
import { plus, turn } from './geometry.js';
import { disc, line, placed, shape } from './shapes.js';

const PONYTAIL =
  'M2,1 C-3,7 -11,4 -11,-5 C-11,-12 -8,-18 -12,-27 C-3,-24 -1,-16 -2,-9 C-2,-5 0,-3 2,-2Z';
const PONYTAIL_LENGTH = 28;
const EYE = disc([0, -0.1], 0.8, HAIR) + line('M-1.3,0 Q0,1.1 1.9,0.3', HAIR, 0.55);

const bothHalves = (...parts) => [1, -1].map((scaleX) => placed({ scaleX }, ...parts)).join('');

const HEADS = {
  side: {
    tie: [-8.5, 8],
    parts: [
      shape(
        `M-8,3 C-8,13 9,13 9.4,3 L9.5,1 L11.3,-2.6 Q11.2,-3.6 9.6,-3.9 C9.6,-8 9,-11 6,-11
        C1,-11 -8,-6 -8,3Z`,
        NEAR.skin,
      ),
      shape('M9.8,5 C9,14 -10.5,15 -10.5,2 Q-10.5,-4 -5,-7.5 L-1.5,0 Q5,1.5 7.5,6.5Z', HAIR),
      disc([-1.2, -1.2], 2.1, TORSO_SKIN),
      placed({ at: [6.4, 0.6], scaleX: -0.8 }, EYE),
      line('M6.6,-5.8 Q7.7,-6.7 9,-6.4', LIPS, 0.8),
    ],
  },
  front: {
    tie: [-5, 10.5],
    parts: [
      bothHalves(disc([8.5, -1], 1.9, TORSO_SKIN)),
      shape('M-8.6,2 C-8.6,13 8.6,13 8.6,2 C8.6,-6 4,-11 0,-11 C-4,-11 -8.6,-6 -8.6,2Z', NEAR.skin),
      shape('M-8.8,0 C-13,17 13,17 8.8,0 Q7,5 3,7.2 Q-2,3.5 -7,3Z', HAIR),
      bothHalves(placed({ at: [3.6, -0.3] }, EYE)),
      line('M-2.4,-5.4 Q0,-7.4 2.4,-5.4', LIPS, 0.8),
    ],
  },
};

export const drawHead = ({ view, head, headTilt }) =>
  placed({ at: head, angle: -headTilt }, ...HEADS[view].parts);

/** It hangs down, trails behind a moving head and lies along her back or the floor. */
export function drawPonytail({ view, head, headTilt, headDrift: [driftX, driftY] = [0, 0] }) {
  const at = plus(head, turn(HEADS[view].tie, -headTilt));
  const sway = Math.max(-22, Math.min(15, driftY - 2 * driftX));
  const liftByFloor = Math.min(72, 115 * (1 - at[1] / PONYTAIL_LENGTH));
  const liftByBack = Math.min(headTilt, 130) * 0.7;
  const angle = sway - Math.max(0, liftByFloor, liftByBack);
  return placed({ at, angle }, shape(PONYTAIL, HAIR), disc([0, 0], 2.4, TOP));
}
