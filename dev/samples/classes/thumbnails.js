/** In the order of the method's days. */
export const BACKDROPS = ['rose', 'violet', 'amber', 'mint'];

/** The moves that show what a class needs and, where they can, what it works. */
function signatureMoves(workMoves, { equipment, bodyParts }) {
  const equipped = workMoves.filter((move) => move.equipment.length > 0 || equipment.length === 0);
  const onTarget = equipped.filter((move) => bodyParts.includes(move.bodyParts[0]));
  return bodyParts.includes('full_body') || onTarget.length === 0 ? equipped : onTarget;
}

/**
 * Gives each class a picture of its own: the signature move shown least on its backdrop, and then
 * least in all. A move shown again on one backdrop gets another staging.
 */
export function withThumbnails(classes) {
  const shown = {};
  const showingsOf = ({ id }) => (shown[id] ??= []);
  return classes.map(({ workMoves, backdrop, ...lesson }) => {
    const stagingOf = (move) => showingsOf(move).filter((used) => used === backdrop).length;
    const [move] = signatureMoves(workMoves, lesson).sort(
      (a, b) => stagingOf(a) - stagingOf(b) || showingsOf(a).length - showingsOf(b).length,
    );
    const thumbnail = `thumbnails/sample.${move.id}.${backdrop}.${stagingOf(move)}.webp`;
    showingsOf(move).push(backdrop);
    return { ...lesson, thumbnail };
  });
}

export function readThumbnailKey(key) {
  const [, moveId, backdrop, staging] = key.split('.');
  return { moveId, backdrop, staging: Number(staging) };
}
