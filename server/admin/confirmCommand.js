import { setProvenEmail } from '../features/account/changeEmail.js';
import { createSessions } from '../services/sessions.js';
import { EMAIL, findMember, parseEmail, withContext } from './commandParts.js';

async function confirm(context, email, { as: rightEmail = email }) {
  const member = await findMember(context, email);
  await setProvenEmail({ ...context, sessions: createSessions(context) }, member, rightEmail);
  return `${rightEmail} is confirmed. A code mailed to it now signs her in on any device.`;
}

export function addConfirmCommand(program) {
  program
    .command('confirm')
    .description('confirm a member’s email for her, once you are sure that it is hers')
    .argument(...EMAIL)
    .option('--as <email>', 'her right email, if the account has a wrong one', parseEmail)
    .action(withContext(confirm, ['TOKEN_SECRET']));
}
