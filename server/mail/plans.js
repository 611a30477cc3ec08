import { formatMoment } from '@toeboard/core/dates.js';
import { GRACE_DAYS } from '@toeboard/core/plans/grace.js';
import { FREE_LIMITS } from '@toeboard/core/plans/limits.js';
import { upperFirst } from 'es-toolkit';
import { composeMail } from './layout.js';

const LIMIT_FACTS = Object.values(FREE_LIMITS).map(({ plural, most, per }) => [
  upperFirst(plural),
  `${most} per ${per}`,
]);

export const upgradeRequestMail = ({ company, user }) =>
  composeMail({
    subject: `Upgrade request from ${company.name}`,
    heading: 'A company wants the full plan',
    blocks: [
      {
        facts: [
          ['Company', company.name],
          ['Asked by', user.name],
          ['Email', user.email],
        ],
      },
      'Reply to this email to agree on the terms. Then run this on the server:',
      `npm run plan -- "${user.email}" full`,
    ],
  });

export function trialEndingMail({ company: { name, trialEndsAt, timeZone }, url }) {
  const end = (pattern) => formatMoment(trialEndsAt, pattern, timeZone);
  return composeMail({
    subject: `Your Toeboard trial ends on ${end('MMMM d')}`,
    heading: 'Your trial ends soon',
    blocks: [
      `The trial for ${name} ends on ${end("MMMM d 'at' h:mm a")}, company time. You then return to the free plan, which works online only and has these limits:`,
      { facts: LIMIT_FACTS },
      { button: { label: 'See your plan', url } },
      {
        note: `Nothing is deleted. Your logo and cover letter are kept for later, and work done offline during the trial has ${GRACE_DAYS} days to sync.`,
      },
    ],
  });
}
