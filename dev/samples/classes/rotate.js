/** `count` items from `start` on, going around again when the list runs out. */
export const rotate = (items, start, count = items.length) =>
  Array.from({ length: count }, (_, index) => items[(start + index) % items.length]);
