/** In the order of the method's days. */
export const BACKDROPS = ['rose', 'violet', 'amber', 'mint'];

/**
 * Gives each class a picture of its own: the move of its opening circuits that has been shown
 * least, with its equipment in view. A move shown again on one backdrop gets another staging.
 */
export function withThumbnails(classes) {
  const shown = {};
  const backdropsOf = ({ id }) => (shown[id] ??= []);
  return classes.map(({ workMoves, backdrop, ...lesson }) => {
    const [move] = workMoves
      .filter(({ equipment }) => equipment.length > 0 || lesson.equipment.length === 0)
      .sort((first, second) => backdropsOf(first).length - backdropsOf(second).length);
    const staging = backdropsOf(move).filter((used) => used === backdrop).length;
    backdropsOf(move).push(backdrop);
    return { ...lesson, thumbnail: `thumbnails/sample.${move.id}.${backdrop}.${staging}.webp` };
  });
}

export function readThumbnailKey(key) {
  const [, moveId, backdrop, staging] = key.split('.');
  return { moveId, backdrop, staging: Number(staging) };
}
