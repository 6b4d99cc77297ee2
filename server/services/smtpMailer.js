import nodemailer from 'nodemailer';

// She is waiting for a code, and the library's own limits are minutes long.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

const ENHANCED_STATUS = /\b[45]\.\d+\.\d+\b/;

/** A refusal often quotes her address or her name, so only its numbers go on to the log. */
function withoutReplyText(error) {
  const { command, response, responseCode } = error;
  if (!response) throw error;
  const numbers = [responseCode, ...(response.match(ENHANCED_STATUS) ?? [])].join(' ');
  throw new Error(`The mail server answered ${command} with ${numbers}.`);
}

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport({ url, ...TIMEOUTS }, { from });
  return {
    send: (mail) => transport.sendMail(mail).catch(withoutReplyText),
    /** Connects and logs in, and sends nothing. */
    verify: () => transport.verify(),
  };
}
