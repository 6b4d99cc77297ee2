import * as v from 'valibot';
import { optional, text } from './fields.js';

/** There is one instructor, so her record needs no id, and importing it again replaces it. */
export const instructorSchema = v.strictObject({
  id: optional(v.literal('instructor', 'Leave the id out: there is one instructor.'), 'instructor'),
  name: text(60, 'Give a name.'),
  about: optional(text(120)),
  photo: optional(text(300, 'Name a file.')),
});
