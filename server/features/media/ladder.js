// Each rung is a 16:9 box and a cap on the picture's rate. Phones start on the first one listed.
const RUNGS = [
  { name: 360, kbps: 365 },
  { name: 540, kbps: 960 },
  { name: 720, kbps: 2400 },
  { name: 1080, kbps: 5000 },
];
export const SOUND_KBPS = 96;

// The top rung for data saver and for downloads. At its cap, twenty half-hours come to 4.8 GB.
const LIGHT_RUNG = 540;
const MAX_FRAME_RATE = 30;
const MIN_FRAME_RATE = 5;
const MIN_SMOOTH_RATE = 23.9;

const evenOf = (pixels) => Math.max(2, 2 * Math.floor(Math.round(pixels) / 2));

const scaleInto = (boxHeight, { width, height }) =>
  Math.min(1, boxHeight / height, (boxHeight * 16) / 9 / width);

/** A picture's size inside a 16:9 box of this height. It is never enlarged. */
export function fitInto(boxHeight, picture) {
  const scale = scaleInto(boxHeight, picture);
  return { width: evenOf(picture.width * scale), height: evenOf(picture.height * scale) };
}

/** The rungs for a picture of this size, from the lowest up to the first that holds it whole. */
export function ladderFor(picture) {
  return RUNGS.filter(
    (_, index) => index === 0 || scaleInto(RUNGS[index - 1].name, picture) < 1,
  ).map((rung) => ({ ...rung, ...fitInto(rung.name, picture), isLight: rung.name <= LIGHT_RUNG }));
}

/** Keeping every second or third frame moves evenly, so 50 becomes 25 and 59.94 becomes 29.97. */
export function frameRateFor(filmedRate) {
  // A slide show's frames are repeated: at one a second, its stream never starts in Chromium.
  if (filmedRate < MIN_FRAME_RATE) return MIN_FRAME_RATE;
  const divided = filmedRate / Math.ceil(filmedRate / MAX_FRAME_RATE);
  return filmedRate > MAX_FRAME_RATE && divided < MIN_SMOOTH_RATE ? MAX_FRAME_RATE : divided;
}
