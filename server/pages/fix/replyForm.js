import { isClosed, needsFixing } from '@toeboard/core/actions/status.js';
import { html } from '@toeboard/core/html.js';

/** @param {(attributes: unknown) => unknown} control */
function field({ id, name, label, error, hint }, control) {
  const about = error ?? hint;
  const attributes = html`id="${id}" name="${name}" aria-invalid="${String(Boolean(error))}"
  ${about && html`aria-describedby="${id}-about"`}`;
  return html`<div>
    <label for="${id}">${label}</label>
    ${control(attributes)}
    ${about && html`<p id="${id}-about" class="${error ? 'error' : 'muted'}">${about}</p>`}
  </div>`;
}

function errorsOf(problem) {
  if (problem?.code === 'too_large') return { file: problem.message };
  return problem?.details.fields ?? { form: problem?.message };
}

// The photo comes last, so that the text has arrived even if the photo is refused midway.
function fields(action, { name, note, photoReceipt }, errors) {
  const about = (key, label, hint) => ({
    id: `${key}-${action.id}`,
    name: key,
    label,
    hint,
    error: errors[key],
  });
  const photoHint = photoReceipt
    ? 'Your photo is still attached. Choose another only to replace it.'
    : 'Optional, but a photo lets the fix be verified without a visit.';
  return [
    field(
      about('name', 'Your name'),
      (attributes) => html`<input ${attributes} value="${name}" autocomplete="name" required />`,
    ),
    field(
      about('note', 'Note', 'Say what was done, or ask a question.'),
      (attributes) => html`<textarea ${attributes} rows="3" required>${note}</textarea>`,
    ),
    field(
      about('file', 'Photo', photoHint),
      (attributes) => html`<input ${attributes} type="file" accept="image/*" />`,
    ),
  ];
}

/** One form serves both a fix and a comment, so choosing between them loses nothing typed. */
export function replyForm(action, { link }, { base, formId, draft, isOnlyTask }) {
  const values = draft ?? { name: link.visitorName, note: '', photoReceipt: '' };
  const errors = errorsOf(draft?.problem);
  const anchor = `reply-${action.id}`;
  const fixButton = html`<button class="button main" name="kind" value="fix_reported">
    Report as fixed
  </button>`;
  return html`<details class="reply" id="${anchor}" ${(draft || isOnlyTask) && 'open'}>
    <summary class="button ${needsFixing(action) && 'main'}">
      ${needsFixing(action) ? 'Report a fix or comment' : 'Add a note or photo'}
    </summary>
    <form
      class="stack"
      method="post"
      action="${base}/items/${action.id}#${anchor}"
      enctype="multipart/form-data"
    >
      ${draft && html`<p class="notice danger" role="alert">Not sent. ${errors.form ?? 'Check what is marked below.'}</p>`}
      <input type="hidden" name="formId" value="${formId}" />
      <input type="hidden" name="photoReceipt" value="${values.photoReceipt}" />
      ${fields(action, values, errors)}
      <div class="stack buttons">
        ${!isClosed(action) && fixButton}
        <button class="button" name="kind" value="comment">Send as a comment</button>
      </div>
    </form>
  </details>`;
}
