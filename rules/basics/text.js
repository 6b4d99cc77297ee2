/** Length in code points, which is also how PostgreSQL counts. */
export const countCharacters = (text) => [...text].length;

/** The form in which text is compared: no case, accents or spare spaces. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 move", "2 moves", "3 classes". */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export function listOf(words, conjunction = 'and') {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

export const capitalized = (text) => text.replace(/^./, (initial) => initial.toUpperCase());
