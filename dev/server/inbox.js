import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const PATIENCE_MS = 30_000;

async function readMail(stream) {
  const source = await buffer(stream);
  const {
    from,
    replyTo,
    subject,
    text = '',
    html,
    messageId,
    date,
    attachments,
  } = await simpleParser(source);
  return {
    from: from?.text,
    replyTo: replyTo?.value[0].address,
    subject,
    text,
    html,
    links: text.match(/https?:\/\/\S+/g) ?? [],
    messageId,
    date,
    attachments,
    size: source.length,
  };
}

/** A real SMTP server on loopback that keeps what it is sent, once for each recipient. */
export class Inbox {
  mails = [];
  /** Set this to refuse mail: `({ to, size }) => reason | null`. */
  refuse = null;
  /** Set this to turn every sender away, as a mail service does with a suspended account. */
  refusesSenders = false;
  #taken = new WeakSet();
  #arrivals = new EventEmitter().setMaxListeners(0);
  #port = 0;
  #smtp = null;

  get url() {
    return `smtp://${HOST}:${this.#port}`;
  }

  /** After a stop, it comes back on the same port. */
  async start() {
    this.#smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: (_sender, _session, done) =>
        done(this.refusesSenders ? new Error('Sender not allowed') : null),
      onData: (stream, { envelope }, done) =>
        this.#receive(stream, envelope).then(() => done(), done),
    });
    this.#smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`));
    const listener = this.#smtp.listen(this.#port, HOST);
    await once(listener, 'listening');
    this.#port = listener.address().port;
    return this;
  }

  async stop() {
    if (this.#smtp) await new Promise((resolve) => this.#smtp.close(resolve));
    this.#smtp = null;
  }

  mailsTo(address) {
    return this.mails.filter((mail) => mail.to === address);
  }

  /**
   * Takes the oldest matching mail that has not been taken yet, waiting for it if need be.
   * @param {string | ((mail: object) => boolean)} wanted A recipient, or a test.
   */
  async waitFor(wanted) {
    const matches = typeof wanted === 'string' ? (mail) => mail.to === wanted : wanted;
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = this.mails.find((each) => !this.#taken.has(each) && matches(each));
      if (mail) {
        this.#taken.add(mail);
        return mail;
      }
      await once(this.#arrivals, 'mail', { signal }).catch((cause) => {
        throw new Error(`No mail came for ${wanted}`, { cause });
      });
    }
  }

  async #receive(stream, { rcptTo }) {
    const mail = await readMail(stream);
    const copies = rcptTo.map(({ address }) => ({ ...mail, to: address }));
    const reason = copies.map((copy) => this.refuse?.(copy)).find(Boolean);
    if (reason) throw Object.assign(new Error(reason), { responseCode: 550 });
    this.mails.push(...copies);
    this.#arrivals.emit('mail');
  }
}
