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

const projectRef = required(line(), 'Enter the project’s name or number');

/** Which project, and how it is reached. */
export const projectSchema = z.discriminatedUnion(
  'provider',
  [
    z.object({ provider: z.literal('project_email'), projectRef, address: email() }),
    z.object({ provider: z.literal('webhook'), projectRef, address: httpsUrl }),
  ],
  'Choose how to connect',
);

// Nothing covers the whole company, so that one client's report never reaches another's project.
const coverageSchema = z
  .object({
    groupId: orEmpty(id('Choose a group')),
    siteName: orEmpty(line(), ''),
    client: orEmpty(line(), ''),
  })
  .refine(({ groupId, siteName, client }) => (groupId ? !siteName && !client : siteName), {
    path: ['groupId'],
    error: 'Choose one site or group',
  });

export const integrationSchema = projectSchema.and(coverageSchema);
