import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four worker threads with file reads. Two at a time leaves room for video.
const inTurn = pLimit(2);

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password) => inTurn(() => hash(password));

/** Takes as long without a stored hash, so that timing doesn't tell who has an account. */
export async function matchesPassword(storedHash, password) {
  if (storedHash) return inTurn(() => verify(storedHash, password));
  await hashPassword(password);
  return false;
}
