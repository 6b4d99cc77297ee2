import { endOf } from '@fourte/rules/classes/timeline';
import { SIDES } from '@fourte/rules/vocabulary';
import { toWebVtt } from '@fourte/server/features/media/captions';
import { MOVES } from './moves/index.js';

function captionOf(step) {
  const { name, cue } = MOVES[step.moveId];
  const sentences = [name, SIDES[step.side], cue, step.tempo].filter(Boolean);
  return { startSec: step.startSec, endSec: endOf(step), text: `${sentences.join('. ')}.` };
}

/** What the instructor would say over a class's steps, as WebVTT. */
export const captionsOf = ({ moves }) => toWebVtt(moves.map(captionOf));
