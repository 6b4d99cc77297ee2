import express from 'express';
import { tooLarge, unreadable } from '../services/refusal.js';

const MOST_DEPTH = 20;
const MOST_VALUES = 2000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] =
  Buffer.from('"\\,[{]}');

/** Brackets take about 25 times their size once parsed, so a limit on bytes alone doesn't bound the memory. */
function checkShape(bytes, mostValues) {
  let depth = 0;
  let values = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index += 1;
      while (index < bytes.length && bytes[index] !== QUOTE) {
        index += bytes[index] === BACKSLASH ? 2 : 1;
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth -= 1;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT || byte === COMMA) {
      if (byte !== COMMA) depth += 1;
      values += 1;
      if (depth > MOST_DEPTH || values > mostValues) throw tooLarge();
    }
  }
}

/** For a route that reads its body as bytes, and parses it later. */
export function parseJson(bytes, mostValues) {
  if (!bytes?.length) return undefined;
  checkShape(bytes, mostValues);
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw unreadable();
  }
}

const jsonUpTo = (limit) =>
  express.json({
    limit,
    verify(request, response, bytes, charset) {
      if (charset !== 'utf-8') throw unreadable(415);
      checkShape(bytes, MOST_VALUES);
    },
  });

/** Reads a JSON body. Routes name it one by one, so that the others spend nothing on it. */
export const jsonBody = jsonUpTo('200kb');

/** For routes that anyone can call, where many requests may wait together for their turn to hash a password. */
export const smallJsonBody = jsonUpTo('16kb');
