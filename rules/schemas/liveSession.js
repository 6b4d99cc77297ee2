import * as v from 'valibot';
import { title } from './catalog.js';
import { instant, optional, slug, text, wholeBetween } from './fields.js';

// The stream and the replay come later, by their own commands, so importing again never clears them.
export const liveSessionSchema = v.strictObject({
  id: slug,
  title,
  description: optional(text(2000), ''),
  startsAt: instant,
  durationMin: wholeBetween(5, 120),
});
