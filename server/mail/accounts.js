import { composeMail } from './layout.js';

const CODE_WORDING = {
  signin: { name: 'sign-in code', use: 'to sign in' },
  reset: { name: 'password reset code', use: 'to choose a new password' },
};

export function codeMail({ purpose, code, minutes }) {
  const { name, use } = CODE_WORDING[purpose];
  return composeMail({
    subject: `Your Toeboard ${name}`,
    heading: `Your ${name}`,
    blocks: [
      `Enter this code in Toeboard ${use}. It works once, for ${minutes} minutes.`,
      { code },
      { note: 'If you did not ask for it, you can ignore this email. Never share the code.' },
    ],
  });
}

export const invitationMail = ({ inviterName, companyName, role, code, url, days }) =>
  composeMail({
    subject: `Join ${companyName} on Toeboard`,
    heading: `Join ${companyName}`,
    blocks: [
      `${inviterName} has invited you to Toeboard, where ${companyName} runs its safety inspections. You will join as an ${role}.`,
      { button: { label: 'Accept the invitation', url } },
      'Using the phone app? Enter this invitation code there:',
      { code },
      {
        note: `The invitation is good for ${days} days. If you did not expect it, you can ignore it.`,
      },
    ],
  });
