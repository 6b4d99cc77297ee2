import { FAR, NEAR, TOP, TORSO_SKIN, WAISTBAND } from './colors.js';
import { between } from './geometry.js';
import { drawHead, drawPonytail } from './head.js';
import { drawBand, drawDumbbell } from './props.js';
import { placed, shape, taper } from './shapes.js';
import { onTorso } from './skeleton.js';

// Outlines on a straight spine, as "across,up" from the hip. They bend with her.
const TORSOS = {
  side: [
    [TORSO_SKIN, 'M-7,16 C-6,24 -9,32 -8.5,42 Q-8,50 -3,54 L3,53 Q8,46 9,38 C9,30 7.5,24 8,16Z'],
    [NEAR.leggings, 'M-7,19 C-8,12 -13,8 -12.5,-1 C-12,-12 8,-13 9.5,-1 C10,6 8.5,12 8.2,19Z'],
    [WAISTBAND, 'M-7,20 L8.2,20 L8.6,15.5 L-8,15.5Z'],
    [
      TOP,
      'M-7.7,27 C-8.5,33 -10,40 -8,47 Q-6.5,51.5 -3,52.5 L1,52 C4,46 13,42 13,35.5 Q12.5,31 9,30 L8.6,27Z',
    ],
  ],
  front: [
    [
      TORSO_SKIN,
      `M-12,16 C-10,24 -13,32 -13.5,40 L-16,50 Q-7,52 -3.5,55 L3.5,55 Q7,52 16,50
      L13.5,40 C13,32 10,24 12,16Z`,
    ],
    [
      NEAR.leggings,
      'M-11.6,19 C-13,12 -17,8 -17,-1 Q-12,-9 0,-9 Q12,-9 17,-1 C17,8 13,12 11.6,19Z',
    ],
    [WAISTBAND, 'M-11.5,20 L11.5,20 L12.7,15.5 L-12.7,15.5Z'],
    [
      TOP,
      `M-12,27 C-13,32 -15.5,36 -13,42 Q-11,46 -11.5,51.4 L-7.5,52.6 C-7,39 7,39 7.5,52.6
      L11.5,51.4 Q11,46 13,42 C15.5,36 13,32 12,27Z`,
    ],
  ],
};
const SHOE =
  'M-3.6,1.5 Q0,-0.5 3.4,2 Q8,-1.5 14,-2.8 C18,-3.6 18,-7 15,-7 L-3,-7 C-6,-7 -5.4,-2 -3.6,1.5Z';
const SHOE_FROM_FRONT =
  'M-3.4,1.5 L3.4,1.5 Q5,-1.5 9,-3 C12,-4 12,-7 9,-7 L-2,-7 C-5,-7 -4.6,-2 -3.4,1.5Z';

function drawTorso({ pose, view }) {
  const bent = (outline) =>
    outline.replace(/[-\d.]+,[-\d.]+/g, (point) => onTorso(pose, point.split(',').map(Number)));
  return TORSOS[view].map(([color, outline]) => shape(bent(outline), color)).join('');
}

const drawLeg = ({ root, joint, end, tip, outward }, { skin, leggings, shoe }, view) =>
  taper(joint, end, [4, 4, 2.6], skin) +
  taper(joint, between(joint, end, 0.82), [5.5, 6.8, 3.3], leggings) +
  taper(root, joint, [9, 9.4, 5.5], leggings) +
  placed(
    { at: end, angle: tip - 90, scaleX: outward },
    shape(view === 'side' ? SHOE : SHOE_FROM_FRONT, shoe),
  );

const drawArm = ({ root, joint, end, tip, outward }, { skin }, isFist) =>
  taper(root, joint, [4.5, 4.8, 3.2], skin) +
  taper(joint, end, [3.2, 3.8, 2.1], skin) +
  placed(
    { at: end, angle: tip, scaleX: outward },
    isFist
      ? taper([0, 0], [0, -4], [2.1, 3, 3.3], skin)
      : taper([0, 0], [0, -10], [2.1, 4, 1.4], skin),
  );

/** The instructor. From the side, her second arm and leg are the far ones, and darker. */
export function drawFigure(skeleton, { dumbbells, band, hasFists = dumbbells, hasArmsBehind }) {
  const { view, arms, legs, neck, head } = skeleton;
  const tones = [NEAR, view === 'side' ? FAR : NEAR];
  const [firstLeg, secondLeg] = legs.map((leg, index) => drawLeg(leg, tones[index], view));
  const [firstArm, secondArm] = arms.map(
    (arm, index) =>
      drawDumbbell(skeleton, dumbbells, index, tones[index].metal) +
      drawArm(arm, tones[index], hasFists),
  );
  const trunk = [
    taper(neck, head, [3.8, 3.2, 3.6], TORSO_SKIN),
    drawTorso(skeleton),
    drawPonytail(skeleton),
    drawHead(skeleton),
  ].join('');
  const elastic = drawBand(skeleton, band);
  if (view === 'side') return secondArm + secondLeg + trunk + firstLeg + firstArm + elastic;
  const body = secondLeg + firstLeg + trunk;
  return hasArmsBehind ? firstArm + secondArm + body : body + secondArm + firstArm + elastic;
}
