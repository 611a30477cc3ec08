import { composeMail } from './layout.js';

export const connectionTestMail = ({ companyName, projectRef }) =>
  composeMail({
    subject: `Toeboard connection test: ${projectRef}`,
    heading: 'Connection test',
    blocks: [
      `${companyName} has connected this address to Toeboard. Submitted safety inspection reports for ${projectRef} will arrive here.`,
    ],
  });
