import pLimit from 'p-limit';
import { tooManyAtOnce } from './refusal.js';

/**
 * Returns `inHerTurn(memberId, work)`, for work that is heavy. A member's runs `atOnce` at a time,
 * and past `mostInLine` is refused, so that she can neither fill the memory nor hold others up.
 */
export function createTurnsByMember({ atOnce, mostInLine }) {
  const lines = new Map();

  return async (memberId, work) => {
    const line = lines.get(memberId) ?? { inTurn: pLimit(atOnce), length: 0 };
    if (line.length >= mostInLine) throw tooManyAtOnce();
    lines.set(memberId, line);
    line.length += 1;
    try {
      return await line.inTurn(work);
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(memberId);
    }
  };
}
