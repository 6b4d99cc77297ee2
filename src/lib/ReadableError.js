/** An expected failure whose message is written for a member. The server's carry `status`, `code` and `fields`. */
export class ReadableError extends Error {
  constructor(message, { status, code, fields, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields });
  }
}
