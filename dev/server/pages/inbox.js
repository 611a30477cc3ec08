import { formatTime } from '@toeboard/core/dates.js';
import { html } from '@toeboard/core/html.js';
import { Router } from 'express';
import { devPage } from './layout.js';

const EMPTY = html`<main class="card">
  <h1>No mail yet</h1>
  <p>
    Reports, invitations and codes appear here as they are sent. None of it leaves this computer.
  </p>
</main>`;

const reloadOnNewMail = (count) =>
  html`<script>
    new EventSource('/dev/inbox/count').onmessage = ({ data }) => {
      if (data !== '${count}') location.reload();
    };
  </script>`;

const listEntry = (mail, number, isOpen) =>
  html`<a href="/dev/inbox/${number}" aria-current="${isOpen}">
    <strong>${mail.subject}</strong>
    <p class="quiet">${mail.to} · ${formatTime(mail.date)}</p>
  </a>`;

const attachmentLink =
  (number) =>
  ({ filename, size }, index) =>
    html`<a class="button" href="/dev/inbox/${number}/attachments/${index}">
      ${filename} <span class="quiet">${Math.ceil(size / 1000).toLocaleString('en-US')} kB</span>
    </a>`;

function panes(mails, open) {
  const mail = mails[open];
  return html`<main class="panes">
    <nav class="mails" aria-label="Mail">
      ${mails.map((each, number) => listEntry(each, number, number === open)).reverse()}
    </nav>
    <article class="mail">
      <header>
        <h1>${mail.subject}</h1>
        <p class="quiet">From ${mail.from} to ${mail.to}</p>
        <div class="buttons">${mail.attachments.map(attachmentLink(open))}</div>
      </header>
      <iframe
        title="Message"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${`${mail.html || mail.text}<base target="_blank">`}"
      ></iframe>
    </article>
  </main>`;
}

/** Shows what the server has mailed since it started. The newest is open unless another is chosen. */
export const inboxPage = ({ mails }) =>
  Router()
    // One event and the end: the browser asks again after `retry` milliseconds.
    .get('/count', (_req, res) =>
      res.type('text/event-stream').send(`retry: 1500\ndata: ${mails.length}\n\n`),
    )
    .get('/:number/attachments/:index', ({ params }, res) => {
      const attachment = mails[Number(params.number)]?.attachments[Number(params.index)];
      if (!attachment) return res.redirect('/dev/inbox');
      return res.attachment(attachment.filename).send(attachment.content);
    })
    .get('/{:number}', ({ params }, res) => {
      const chosen = Number(params.number);
      const content = mails.length
        ? panes(mails, mails[chosen] ? chosen : mails.length - 1)
        : EMPTY;
      res.send(devPage('Inbox', [content, reloadOnNewMail(mails.length)]));
    });
