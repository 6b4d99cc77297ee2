import { countOf } from '@fourte/rules/text';

/** How much of a step she does: "12 reps" at her level, or "40 sec". */
export const describeAmount = ({ reps, lengthSec }, { level }) =>
  reps ? countOf(reps[level], 'rep') : `${lengthSec} sec`;
