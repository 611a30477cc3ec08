import { explainMailFailure, isRefusal } from '../services/mailer.js';

/** Sends a mail, or each of an array, once `trx` commits. It is retried while the mail server is away. */
export const queueMail = ({ jobs }, trx, mail) => jobs.queue(trx, 'mail', mail);

/** After a crash a mail may go twice. Its one id lets an inbox show it once. */
export const messageIdFor = ({ publicUrl }, id) => `<${id}@${new URL(publicUrl).hostname}>`;

/**
 * Sends a mail from a job. A refusal is final, so it is logged and the job is not tried again.
 * @param {(reason: string | null) => Promise<unknown>} [saveFailureReason] Called after each
 *   attempt, with null if the mail server accepted the mail.
 */
export async function deliverMail({ mailer, log }, mail, saveFailureReason) {
  try {
    await mailer.send(mail);
  } catch (err) {
    await saveFailureReason?.(explainMailFailure(err));
    if (!isRefusal(err)) throw err;
    log.warn({ err }, 'The mail server refused a mail');
    return;
  }
  await saveFailureReason?.(null);
}

/** The job behind `queueMail`. */
export const mailQueued = (services, mail, { id }) =>
  deliverMail(services, { ...mail, messageId: messageIdFor(services.config, id) });
