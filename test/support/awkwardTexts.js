/** Texts that must come back exactly as typed, the last of them `limit` characters long. */
export const awkwardTexts = (limit) => [
  '<b>Bold</b> &amp; <img src=x onerror="document.title=1">',
  `It's "fine"; -- 100% of $1 \\0 :name ?`,
  'Two lines\n\nand   spaces, é and e\u0301, مرحبا',
  '💪'.repeat(limit),
];
