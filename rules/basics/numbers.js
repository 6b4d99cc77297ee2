/** Reads a number as people type it, with a decimal point or comma. Anything else is null. */
export function parseDecimal(text) {
  const typed = String(text ?? '')
    .normalize('NFKC')
    .trim();
  return /^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : null;
}

export const roundTo = (value, decimals) => Number(value.toFixed(decimals));

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const sumOf = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
