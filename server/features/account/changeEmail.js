import { refuseIfEmailTaken } from '../auth/credentials.js';
import { takeWaitingGrant } from '../operations/grants.js';

function tellOldAddress({ mailer, settings, log }, oldEmail) {
  return mailer
    .send({
      to: oldEmail,
      subject: 'Your Fourte email was changed',
      text: `Your Fourte account now signs in with another email.\n\nIf you didn’t change it, write to ${settings.supportEmail}.`,
    })
    .catch((err) => log.warn({ err }, 'An old address wasn’t told of its change'));
}

/**
 * Makes `email` her proven address, whether or not it is the one that she has.
 *
 * @param [keptSessionId] - The session that asked, which stays signed in.
 */
export async function setProvenEmail(context, member, email, keptSessionId) {
  const { db, sessions } = context;
  await db.Member.update({ email, emailConfirmed: true }, { where: { id: member.id } }).catch(
    refuseIfEmailTaken,
  );
  await db.SignInCode.destroy({ where: { memberId: member.id } });
  // The first release let the owner of a mistyped address sign in by code.
  const wasMistyped = !member.emailConfirmed && email !== member.email;
  if (wasMistyped) await sessions.endAll(member.id, keptSessionId);
  await takeWaitingGrant(context, { id: member.id, email });
}

/** The same, done by herself. An address that she had proven hears of it, in case it wasn't her. */
export async function changeEmail(context, member, email, sessionId) {
  await setProvenEmail(context, member, email, sessionId);
  if (member.emailConfirmed && email !== member.email) await tellOldAddress(context, member.email);
}
