import * as v from 'valibot';
import { countCharacters } from '../basics/text.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Zero-width and filler characters draw nothing, and neither does the blank braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

// A character takes one or two units, so only text near the limit needs counting.
export const atMostCharacters = (max) =>
  v.check(
    (value) => value.length <= max || (value.length <= 2 * max && countCharacters(value) <= max),
    () => `Use at most ${max.toLocaleString('en-US')} characters.`,
  );

/** Trimmed text of at most `max` characters. With `whenEmpty`, it is required. */
export const text = (max, whenEmpty) =>
  v.pipe(
    v.string(whenEmpty ?? 'Enter some text.'),
    v.trim(),
    v.check((value) => !whenEmpty || VISIBLE.test(value), whenEmpty),
    v.check((value) => !UNSTORABLE.test(value), 'This has a character that can’t be saved.'),
    atMostCharacters(max),
  );

export const numberBetween = (min, max, message = `Enter a number from ${min} to ${max}.`) =>
  v.custom((value) => Number.isFinite(value) && value >= min && value <= max, message);

export const wholeBetween = (min, max, message = `Enter a whole number from ${min} to ${max}.`) =>
  v.custom((value) => Number.isInteger(value) && value >= min && value <= max, message);

/** A word whose case and outer spaces don't matter. */
export const keyword = (message, ...checks) =>
  v.pipe(v.string(message), v.trim(), v.toLowerCase(), ...checks);

/** One key of a vocabulary table. */
export const oneOf = (table, message = `Choose one of: ${Object.keys(table).join(', ')}.`) =>
  keyword(message, v.values(Object.keys(table), message));

/** A list of at most `max` items, whose length is checked before they are. With `whenEmpty`, it needs one. */
export const listUpTo = (max, item, whenEmpty) =>
  v.pipe(
    v.custom(Array.isArray, whenEmpty ?? 'Give a list.'),
    v.minLength(whenEmpty ? 1 : 0, whenEmpty),
    v.maxLength(max, `Give at most ${max}.`),
    v.array(item),
  );

/** The same without repeats. */
export const setUpTo = (...list) =>
  v.pipe(
    listUpTo(...list),
    v.transform((items) => [...new Set(items)]),
  );

/** A missing or null value becomes `fallback`. */
export const optional = (schema, fallback = null) => v.nullish(schema, fallback);

export const flag = (fallback) => optional(v.boolean('Give true or false.'), fallback);

export const uuid = keyword('This isn’t a valid id.', v.uuid('This isn’t a valid id.'));

const NOT_A_CURSOR = 'This isn’t a valid cursor.';

export const syncCursor = optional(
  v.pipe(v.string(NOT_A_CURSOR), v.regex(/^\d{1,15}$/, NOT_A_CURSOR)),
);

/** The stable id of something that the instructor publishes, such as `goblet-squat`. */
export const slug = keyword(
  'Give an id.',
  v.regex(/^[a-z0-9][a-z0-9_-]{0,99}$/, 'An id is up to 100 letters, digits and hyphens.'),
);

const DAY = /(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])/.source;
const HOUR = /([01]\d|2[0-3])/.source;
const MINUTE = /[0-5]\d/.source;
const SECONDS = /(:[0-5]\d(\.\d{1,9})?)?/.source;

// Date would read February 30 as March 2.
function startsWithRealDay(value) {
  const dayOfMonth = Number(value.slice(8, 10));
  return dayOfMonth <= 28 || new Date(value.slice(0, 10)).getUTCDate() === dayOfMonth;
}

const calendarText = (pattern, message) =>
  v.pipe(
    v.string(message),
    v.trim(),
    v.check((value) => pattern.test(value) && startsWithRealDay(value), message),
  );

export const day = calendarText(new RegExp(`^${DAY}$`), 'Enter a date like 2027-01-04.');

function inUtc(time) {
  // Devices send this form already, many at a time.
  if (/T.{8}\.\d{3}Z$/.test(time)) return time;
  return new Date(time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toISOString();
}

/** A time with any zone, which becomes UTC with milliseconds. */
export const instant = v.pipe(
  calendarText(
    new RegExp(`^${DAY}[T ]${HOUR}:${MINUTE}${SECONDS}(Z|[+-]${HOUR}:?${MINUTE})$`),
    'Give a time with its zone, like 2027-01-04T09:00:00Z.',
  ),
  v.transform(inUtc),
);

/** A rule over a whole record, whose message shows at one `field`. It waits until the fields are right. */
export const ruleAt = (field, holds, message) =>
  v.forward(
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.issues && !holds(dataset.value)) addIssue({ message });
    }),
    [field],
  );
