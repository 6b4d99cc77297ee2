import * as v from 'valibot';
import { check } from './check.js';

const MAX_UNKNOWN_FIELDS = 20;

const isQuotedByMistake = ({ type, input }) =>
  ['custom', 'boolean'].includes(type) &&
  typeof input === 'string' &&
  /^([\d.]+|true|false)$/.test(input);

function without(value, [key, ...deeper]) {
  const copy = Array.isArray(value) ? [...value] : { ...value };
  if (deeper.length > 0) copy[key] = without(value[key], deeper);
  else delete copy[key];
  return copy;
}

/**
 * `check`, for whoever mends a file and wants every fault at once. A faulty record also gives its
 * `soundPart`: what is right in it, cleaned, with an empty list in place of each malformed field.
 */
export function checkFully(schema, input, passesLeft = MAX_UNKNOWN_FIELDS) {
  const { value, problems } = check(schema, input);
  if (!problems) return { problems: [], soundPart: value };
  const { issues, output } = v.safeParse(schema, input, { abortPipeEarly: true });
  for (const [index, problem] of problems.entries()) {
    if (isQuotedByMistake(issues[index])) problem.message += ' Write it without quotes.';
  }

  // Valibot names only the first unknown field of an object.
  const unknown = problems.filter((_, index) => issues[index].expected === 'never');
  if (unknown.length > 0 && passesLeft > 0) {
    const rest = unknown.reduce((record, { path }) => without(record, path), input);
    const next = checkFully(schema, rest, passesLeft - 1);
    return { ...next, problems: [...unknown, ...next.problems] };
  }
  const blanks = issues
    .filter(({ type }) => type !== 'raw_check')
    .flatMap(({ path }) => (path ? path[0].key : Object.keys(schema.entries)))
    .map((field) => [field, []]);
  return { problems, soundPart: { ...output, ...Object.fromEntries(blanks) } };
}
