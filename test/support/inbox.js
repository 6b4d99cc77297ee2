import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { createSmtpMailer } from '@fourte/server/services/smtpMailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A local SMTP server, and the production mailer pointed at it. It refuses addresses that start with "unknown". */
export async function startInbox() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, done) {
      const refusal = Object.assign(new Error(`<${address}>: no such user`), { responseCode: 550 });
      done(address.startsWith('unknown') ? refusal : null);
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for the oldest unread mail to `email`. */
  const takeMail = (email) =>
    eventually(() => {
      const index = mails.findIndex(({ recipients }) => recipients.includes(email));
      if (index < 0) throw new Error(`No mail came for ${email}.`);
      return mails.splice(index, 1)[0];
    });

  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return {
    url,
    mailer: createSmtpMailer({ url, from: 'Fourte <hello@fourte.test>' }),
    mails,
    takeMail,
    takeCode: async (email) => (await takeMail(email)).text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
