import * as v from 'valibot';
import { day, instant, optional, setUpTo, slug, wholeBetween } from './fields.js';

export const enrollmentSchema = v.object({
  programId: slug,
  startDate: day,
  enrolledAt: instant,
  // When she last enrolled or resumed, and when she last paused or left.
  activeSince: instant,
  stoppedAt: optional(instant),
  completedDays: optional(setUpTo(366, wholeBetween(1, 366)), []),
  state: v.picklist(
    ['active', 'paused', 'completed', 'abandoned'],
    'This isn’t a program’s state.',
  ),
});
