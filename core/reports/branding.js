/** A report names each image by its SHA-256, and Toeboard's own mark by this. */
export const MARK_IMAGE = 'mark';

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
