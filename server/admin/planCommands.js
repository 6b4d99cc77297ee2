import { countOf } from '@fourte/rules/basics/text';
import { findByEmail } from '../features/auth/credentials.js';
import { addWaitingGrant, grantPlan } from '../features/operations/grants.js';
import { SetupError } from '../settings.js';
import { EMAIL, findMember, parseDays, withContext } from './commandParts.js';
import { billingNote, timeIn } from './output.js';

async function grantLater(context, email, options) {
  // Without the option, a mistyped address would look like success.
  if (!options.wait) {
    throw new SetupError(
      `No member has the email ${email}. Add --wait to keep the plan until she signs up and confirms it.`,
    );
  }
  const { days } = await addWaitingGrant(context, email, options);
  return `A plan ${days ? `of ${countOf(days, 'day')}` : 'with no end'} waits until ${email} is confirmed.`;
}

async function grant(context, email, options) {
  if (options.extend && !options.days) throw new SetupError('--extend needs --days.');
  const member = await findByEmail(context, email);
  if (!member || (options.wait && !member.emailConfirmed)) {
    return grantLater(context, email, options);
  }

  const entitlement = await grantPlan(context, member.id, options);
  const { expiresAt } = entitlement;
  const end = expiresAt ? `until ${timeIn(context.settings, expiresAt)}` : 'with no end';
  const doubt = member.emailConfirmed
    ? ''
    : ' The address isn’t confirmed, so the account may be someone else’s.';
  return `${email} has a plan ${end}.${billingNote(entitlement)}${doubt}`;
}

async function revoke(context, email) {
  const wasWaiting = await context.db.WaitingGrant.destroy({ where: { email } });
  const member = await (wasWaiting ? findByEmail : findMember)(context, email);
  const entitlement = member && (await context.entitlements.read(member.id));
  if (!entitlement?.active) {
    return wasWaiting ? `No plan waits for ${email} any more.` : `${email} has no plan to end.`;
  }
  await context.entitlements.revoke(member.id);
  return `The plan of ${email} has ended.${billingNote(entitlement)}`;
}

export function addPlanCommands(program) {
  program
    .command('grant')
    .description('give a member a plan; one that lasts longer is never cut short')
    .argument(...EMAIL)
    .option('--days <count>', 'how long it lasts from now (default: no end)', parseDays)
    .option('--extend', 'add the days to those that she has left')
    .option('--wait', 'start the plan once a member has confirmed this address')
    .action(withContext(grant));
  program
    .command('revoke')
    .description('end a member’s plans now, granted or bought, or one that waits for her')
    .argument(...EMAIL)
    .action(withContext(revoke));
}
