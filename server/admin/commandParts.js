import { codeRequestSchema } from '@fourte/rules/schemas/account';
import { check } from '@fourte/rules/schemas/check';
import { InvalidArgumentError } from 'commander';
import { openDatabase } from '../db/openDatabase.js';
import { createEntitlements } from '../services/entitlements.js';
import { createLog } from '../services/log.js';
import { createMediaFolder } from '../services/mediaFolder.js';
import { createMediaLinks } from '../services/mediaLinks.js';
import { openSignals } from '../services/signals.js';
import { readEnvironment, readMediaDir, readSettings, SetupError } from '../settings.js';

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

/**
 * A commander action that prints what `work(context, ...arguments)` resolves to. Beyond the database,
 * the context has `media` if `variables` holds MEDIA_DIR, and `mediaLinks` if it holds TOKEN_SECRET.
 */
export const withContext =
  (work, variables = []) =>
  async (...commandArguments) => {
    const environment = readEnvironment();
    const settings = readSettings(environment, ['DATABASE_URL', ...variables]);
    const db = await openDatabase(settings.databaseUrl);
    const context = { settings, db, log: createLog({ level: 'warn' }), now: Date.now };
    context.signals = await openSignals(context);
    try {
      context.entitlements = createEntitlements(context);
      if (variables.includes('MEDIA_DIR')) {
        context.media = createMediaFolder(readMediaDir(environment));
      }
      if (variables.includes('TOKEN_SECRET')) context.mediaLinks = createMediaLinks(context);
      console.log(await work(context, ...commandArguments));
    } finally {
      await context.signals.close();
      await db.sequelize.close();
    }
  };
