import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { BOUNDS } from '../bounds.js';
import { email, id, instant, orEmpty, sha256 } from '../fields.js';
import { REPORT_FORMATS } from '../reports/formats.js';
import { REPORT_TEMPLATES, STANDARD_TEMPLATE } from '../reports/templates.js';

export const NO_RECIPIENTS = 'Add at least one recipient';

export const recipientsSchema = z
  .array(email(), 'Send a list of email addresses')
  // The bound comes first, or Zod reads every entry of a huge list before it counts them.
  .max(BOUNDS.recipients, `Send to at most ${BOUNDS.recipients} recipients`)
  .overwrite(uniq);

/** What the sender chooses. A courtesy copy goes to the site contact, so it needs no recipients. */
export const sendChoicesSchema = z
  .object({
    kind: orEmpty(z.enum(['full', 'courtesy'], 'Choose a full or a courtesy submission'), 'full'),
    format: z.enum(Object.keys(REPORT_FORMATS), 'Choose PDF or Word'),
    template: orEmpty(
      z.enum(Object.keys(REPORT_TEMPLATES), 'Choose a template'),
      STANDARD_TEMPLATE,
    ),
    recipients: orEmpty(recipientsSchema, []),
  })
  .refine((choices) => choices.kind === 'courtesy' || choices.recipients.length > 0, {
    path: ['recipients'],
    error: NO_RECIPIENTS,
  });

/** `id` makes a retry harmless, and `contentHash` is the seal of what the sender saw. */
export const submissionSchema = sendChoicesSchema.safeExtend({
  id: id(),
  contentHash: sha256(),
  queuedAt: orEmpty(instant()),
});

/** Sends a failed mail again, to a corrected address if one is given. */
export const redeliverySchema = z.object({ email: email().optional() });

export const contactEmailSchema = z.object({ contactEmail: email() });

export const previewSchema = z.object({ id: id() });
