import * as v from 'valibot';
import { instant, text } from './fields.js';

export const deviceSchema = v.object({
  kind: v.picklist(['myzone', 'ble_hr'], 'This kind of monitor can’t be linked.'),
  externalId: text(200, 'The monitor has no id.'),
  linkedAt: instant,
});
