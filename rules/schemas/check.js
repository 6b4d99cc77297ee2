import * as v from 'valibot';

// Valibot words these itself, for programmers.
function messageOf({ type, expected, received, path, message }) {
  if (!['object', 'strict_object'].includes(type)) return message;
  if (expected === 'never') return 'This field isn’t known.';
  return received === 'undefined' && path
    ? `“${path.at(-1).key}” is missing.`
    : 'This isn’t in the right form.';
}

/** `{value}` as the schema cleans it, or `{problems}`: the first message for each bad field's path. */
export function check(schema, input) {
  const { issues, output } = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!issues) return { value: output };
  return {
    problems: issues.map((issue) => ({
      path: issue.path?.map(({ key }) => key) ?? [],
      message: messageOf(issue),
    })),
  };
}
