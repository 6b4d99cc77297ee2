import * as v from 'valibot';
import { day, instant, listUpTo, optional, slug, wholeBetween } from './fields.js';

export const enrollmentSchema = v.object({
  programId: slug,
  // Which of her enrollments in the program this is, as far as the device that made it knew.
  round: optional(wholeBetween(1, 100_000)),
  startDate: day,
  // When she enrolled, then each time that she resumed.
  starts: listUpTo(500, v.object({ at: instant, day }), 'An enrollment needs its start.'),
  // Paused and completed aren't stored: `followEnrollments` derives them, with `completedDays`.
  state: v.picklist(['active', 'abandoned'], 'This isn’t a program’s state.'),
});
