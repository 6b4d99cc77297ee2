import nodemailer from 'nodemailer';

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport(url, { from });
  return { send: (mail) => transport.sendMail(mail) };
}
