import * as v from 'valibot';
import { parseDecimal } from '../basics/numbers.js';
import { instant, optional, text, wholeBetween } from './fields.js';

export const deviceSchema = v.object({
  kind: v.picklist(['myzone', 'ble_hr'], 'This kind of monitor can’t be linked.'),
  externalId: text(200, 'The monitor has no id.'),
  // The longest name that Bluetooth allows.
  name: optional(text(248)),
  linkedAt: instant,
});

/** The year as she types it on the day `today`, for an age from 13 to 110. */
export function birthYearFormSchema(today) {
  const year = Number(today.slice(0, 4));
  return v.object({
    birthYear: v.pipe(
      v.string(),
      v.transform(parseDecimal),
      wholeBetween(year - 110, year - 13, `Enter a year from ${year - 110} to ${year - 13}.`),
    ),
  });
}
