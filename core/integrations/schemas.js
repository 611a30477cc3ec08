import { z } from 'zod';
import { email, id, line, orEmpty, required } from '../fields.js';

export const PROVIDERS = { project_email: 'Project email', webhook: 'Webhook' };

export const INTEGRATION_STATUSES = {
  connected: { label: 'Connected', tone: 'success' },
  error: { label: 'Error', tone: 'danger' },
};

const MAX_URL_LENGTH = 2000;
const BAD_URL = 'Enter an address that starts with https://';

const httpsUrl = required(line(MAX_URL_LENGTH), BAD_URL).pipe(
  z.url({ protocol: /^https$/, normalize: true, error: BAD_URL }),
);

const project = z.object({
  projectRef: required(line(), 'Enter the project’s name or number'),
  groupId: orEmpty(id('Choose a group')),
  siteName: orEmpty(line(), ''),
  client: orEmpty(line(), ''),
});

// Nothing covers the whole company, so that one client's report never reaches another's project.
function checkCoverage({ groupId, siteName, client }, context) {
  if (groupId ? siteName || client : !siteName) {
    context.addIssue({ code: 'custom', path: ['groupId'], message: 'Choose one site or group' });
  }
}

/** A connection to a project. It covers a group, or the site of that `siteName` and `client`. */
export const integrationSchema = z
  .discriminatedUnion(
    'provider',
    [
      project.extend({ provider: z.literal('project_email'), address: email() }),
      project.extend({ provider: z.literal('webhook'), address: httpsUrl }),
    ],
    'Choose how to connect',
  )
  .superRefine(checkCoverage);
