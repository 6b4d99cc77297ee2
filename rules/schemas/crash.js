import * as v from 'valibot';
import { CRASH_FRAME, MAX_CRASH_FRAMES } from '../crashes.js';
import { listUpTo } from './fields.js';

const NOT_A_REPORT = 'This isn’t part of a crash report.';

const matching = ({ source }) =>
  v.pipe(v.string(NOT_A_REPORT), v.regex(new RegExp(`^(${source})$`), NOT_A_REPORT));
const name = matching(/[A-Za-z]{1,45}/);

/** No field has room for free text, so nothing of a member's can reach the log. */
export const crashSchema = v.object({
  screen: name,
  platform: matching(/ios|android|web/),
  errorName: name,
  frames: listUpTo(MAX_CRASH_FRAMES, matching(CRASH_FRAME)),
});
