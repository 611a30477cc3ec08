import { html } from '@toeboard/core/html.js';
import { page } from './layout.js';

const message = ({ title, sender, body }) =>
  page({
    title,
    sender,
    body: html`<section class="card">
      <h1>${title}</h1>
      ${body}
    </section>`,
  });

/** Says whom to contact, and nothing of the site or its findings. */
const renderExpiredLinkPage = ({ companyName, contact }, explanation) =>
  message({
    title: 'This link no longer works',
    sender: companyName,
    body: html`<p>${explanation}</p>
      <p>
        For a new link, contact <strong>${contact.name}</strong> of ${companyName} at
        ${contact.email}.
      </p>
      <a class="button main" href="mailto:${contact.email}">Email ${contact.name}</a>`,
  });

export const renderExpiredFixLinkPage = (sender) =>
  renderExpiredLinkPage(
    sender,
    'It has expired or been revoked, or its items have gone to someone else.',
  );

export const renderExpiredDownloadPage = (sender) =>
  renderExpiredLinkPage(sender, 'The time to download this report has run out.');

export const problemPage = (problem) =>
  problem.code === 'not_found'
    ? message({
        title: "We can't find that page",
        body: html`<p>
          Check that you opened the whole link from your email. If it still does not work, reply to
          that email and ask for a new one.
        </p>`,
      })
    : message({ title: 'That did not work', body: html`<p>${problem.message}</p>` });
