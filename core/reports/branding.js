import { z } from 'zod';
import { sha256 } from '../fields.js';
import { Problem } from '../problems.js';
import { coverLetterSchema } from './coverLetter.js';

/** A report names each image by its SHA-256, and Toeboard's own mark by this. */
export const MARK_IMAGE = 'mark';

export const brandingSchema = z.object({
  logoSha256: sha256().nullable(),
  coverLetterTemplate: coverLetterSchema,
});

export const brandingRefusal = () =>
  new Problem('plan_required', {
    message: 'Your own logo and cover letter need the trial or the full plan.',
  });

/**
 * Whose name and logo head a document, and which letter opens it ('' for the standard one).
 * @param {'free' | 'trial' | 'full'} plan
 * @returns {{ companyName: string, logo: string, letter: string }}
 */
export function brandingOf(company, plan) {
  const own = plan === 'free' ? {} : company;
  return {
    companyName: company.name,
    logo: own.logoSha256 ?? MARK_IMAGE,
    letter: own.coverLetterTemplate ?? '',
  };
}
