import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fourte/rules/basics/days';
import { wholeBetween } from '@fourte/rules/schemas/fields';
import { EMAIL, findMember, parsedBy, withContext } from './commandParts.js';

const parseDays = (argument) => parsedBy(wholeBetween(1, 3660))(Number(argument));

async function grant(context, email, { days }) {
  const member = await findMember(context, email);
  const { expiresAt } = await context.entitlements.record(member.id, {
    id: `grant-${randomUUID()}`,
    productId: 'grant',
    source: 'one_time',
    expiresAt: days ? new Date(context.now() + days * DAY_MS) : null,
  });
  return `${email} has a plan ${expiresAt ? `until ${expiresAt.toISOString()}` : 'with no end'}.`;
}

async function revoke(context, email) {
  const { id: memberId } = await findMember(context, email);
  const { active, source } = await context.entitlements.read(memberId);
  if (!active) return `${email} has no plan to end.`;
  await context.entitlements.revoke(memberId);
  const billing = source === 'subscription' ? ' The store bills her until she cancels there.' : '';
  return `The plan of ${email} has ended.${billing}`;
}

export function addPlanCommands(program) {
  program
    .command('grant')
    .description('give a member a plan; one that lasts longer is never cut short')
    .argument(...EMAIL)
    .option('--days <count>', 'how long it lasts from now (default: no end)', parseDays)
    .action(withContext(grant));
  program
    .command('revoke')
    .description('end a member’s plans now, granted or bought')
    .argument(...EMAIL)
    .action(withContext(revoke));
}
