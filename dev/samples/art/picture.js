import sharp from 'sharp';
import { ROOMS } from './colors.js';
import { drawFigure } from './figure.js';
import { plus } from './geometry.js';
import { drawChair, drawWall } from './props.js';
import { placed } from './shapes.js';
import { solveSkeleton } from './skeleton.js';
import { drawFloor, drawStudio } from './studio.js';

const VIEW_BOX = '-224 -228 448 252';
// What a thumbnail's joints may span, so that hands, hair and feet stay inside a 4:3 crop.
const THUMBNAIL_SPACE = { width: 205, height: 190 };
const CLOSEST_ZOOM = 1.5;
const HAIR_HEIGHT = 14;

/** A 16:9 picture of her in the studio, as a sharp image. */
export function drawPicture(animation, skeleton, options) {
  const { width, backdrop = 'rose', isMirrored, furnishing = 0, zoom = 1, centerX = 0 } = options;
  const room = ROOMS[backdrop];
  const subject = placed(
    { at: [-centerX, 0] },
    animation.wall ? drawWall(animation.wall, room) : '',
    animation.chair ? drawChair(animation.chair) : '',
    drawFigure(skeleton, animation),
  );
  const svg = `<svg width="${width}" height="${(width * 9) / 16}" viewBox="${VIEW_BOX}">
    <g transform="scale(1 -1)">
      ${drawStudio(room, furnishing)}
      <g transform="scale(${isMirrored ? -zoom : zoom} ${zoom})">${subject}</g>
      ${drawFloor(room)}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** The move's most telling pose, framed closely. Each `staging` number gives another picture. */
export function drawThumbnail(animation, backdrop, staging) {
  const skeleton = solveSkeleton(animation.poses[animation.signature], animation.view);
  const { head, pose, arms, legs } = skeleton;
  const joints = [
    plus(head, [0, HAIR_HEIGHT]),
    pose.hip,
    ...[...arms, ...legs].map(({ end }) => end),
  ];
  const across = joints.map(([x]) => x);
  const [left, right] = [Math.min(...across), Math.max(...across)];
  const top = Math.max(...joints.map(([, y]) => y));
  return drawPicture(animation, skeleton, {
    width: 800,
    backdrop,
    isMirrored: staging % 2 === 1,
    furnishing: staging + Math.round(top),
    zoom: Math.min(
      CLOSEST_ZOOM,
      THUMBNAIL_SPACE.width / (right - left),
      THUMBNAIL_SPACE.height / top,
    ),
    centerX: (left + right + pose.hip[0]) / 3,
  });
}
