import { reasonToHold } from './holds.js';
import { liftOf, stepDown, stepUp, withInstruction } from './steps.js';

function adviseRound(set, lift, hold) {
  const same = { kg: set.kg, reps: set.reps };
  if (set.felt === 'hurt') {
    const reason = 'Don’t push through pain. Change the move, and stop if it goes on.';
    return { ...same, offer: 'swap', reason };
  }
  if (set.felt === 'too_hard') return stepDown(set, lift, 'That was too hard');
  if (set.felt !== 'too_easy') return { ...same, reason: 'Just right, so stay here.' };
  if (hold) return { ...same, reason: hold };

  const advice = stepUp(set, lift);
  const addsReps = advice.kg === set.kg && advice.reps > set.reps;
  return addsReps ? { ...advice, reason: 'That was too easy, so do a few more.' } : advice;
}

/** Her next round of a move, once she has said how a set of `{kg, reps}` felt. */
export function nextRound(step, { kg, reps }, felt, profile) {
  const lift = liftOf(step, profile, kg);
  const set = { kg, reps, askedReps: reps, felt };
  return withInstruction(adviseRound(set, lift, reasonToHold(profile)), lift);
}
