import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { codeRequestSchema } from '@fourte/rules/schemas/account';
import { check } from '@fourte/rules/schemas/check';
import { wholeBetween } from '@fourte/rules/schemas/fields';
import { InvalidArgumentError } from 'commander';
import { createContext } from '../createContext.js';
import { requireMarkedFolder } from '../features/media/folderMark.js';
import { createLog } from '../services/log.js';
import { SetupError, withHome } from '../settings.js';

/** A commander parser that cleans an argument as the server's own `schema` does. */
export const parsedBy = (schema) => (argument) => {
  const { value, problems } = check(schema, argument);
  if (problems) throw new InvalidArgumentError(problems[0].message);
  return value;
};

export const parseEmail = parsedBy(codeRequestSchema.entries.email);

/** The argument that names a member. */
export const EMAIL = ['<email>', 'the email that she signs in with', parseEmail];

export async function findMember({ db }, email) {
  const member = await db.Member.findOne({ where: { email }, raw: true });
  if (!member) throw new SetupError(`No member has the email ${email}.`);
  return member;
}

export const parseDays = (argument) => parsedBy(wholeBetween(1, 3660))(Number(argument));

export function parsePath(argument) {
  if (!argument) throw new InvalidArgumentError('Give a path.');
  // npm runs scripts at the project's root, and keeps the folder that she was in as INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '', withHome(argument));
}

/**
 * A commander action that prints what `work(context, ...arguments)` resolves to.
 * `variables` are the settings that it needs besides DATABASE_URL.
 */
export const withContext =
  (work, variables = []) =>
  async (...commandArguments) => {
    const parts = commandArguments.at(-1).parent.readParts(['DATABASE_URL', ...variables]);
    // A command that signs nothing can do without the server's secret.
    const settings = { ...parts.settings, tokenSecret: parts.settings.tokenSecret ?? randomUUID() };
    const context = await createContext({ ...parts, settings, log: createLog({ level: 'warn' }) });
    try {
      console.log(await work(context, ...commandArguments));
    } finally {
      await context.close();
    }
  };

/** The same for work on media files, which must be those that the server serves. */
export const withServersMedia = (work) =>
  withContext(
    async (context, ...commandArguments) => {
      await requireMarkedFolder(context);
      return work(context, ...commandArguments);
    },
    ['MEDIA_DIR'],
  );
