import nodemailer from 'nodemailer';

// Shorter than a job may run, so that a silent mail server fails the job before it is handed out again.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 45_000 };

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS }, { from: mailFrom });
  return { send: (mail) => transport.sendMail(mail) };
}

/**
 * Whether the mail server refused this recipient or this message for good. A refused sender or
 * login is not that: it holds for all mail, which waits until the settings are put right.
 */
export const isRefusal = (error) =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

export const explainMailFailure = ({ response }) =>
  response
    ? `The mail server said: ${response}`
    : 'The message could not be handed to the mail server.';
