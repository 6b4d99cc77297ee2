import { Router } from 'express';

/** A mailer that sends nothing. It prints each mail, and `serve` gives the latest to `MailPreview`. */
export function createMailbox() {
  const latestTo = new Map();
  return {
    async send(mail) {
      latestTo.set(mail.to, mail);
      console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
    },
    async verify() {},
    serve: Router().get('/dev/mail', ({ query }, response) => {
      response.set('Cache-Control', 'no-store').json(latestTo.get(query.to) ?? null);
    }),
  };
}
