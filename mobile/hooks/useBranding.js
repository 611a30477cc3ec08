import { useMutation } from '@tanstack/react-query';
import { sampleCover } from '@toeboard/core/reports/sampleCover.js';
import { useMemo } from 'react';
import { pickDocument } from '../services/documents.js';
import { useAccount } from './useAccount.js';
import { useApi } from './useApi.js';
import { useClock } from './useClock.js';
import { useAccountChange } from './useCompany.js';
import { useGate } from './useGate.js';
import { useRenderedReport } from './useReportDocument.js';

/** Has the user pick an image, and uploads it. Gives its SHA-256, or null if they cancel. */
export function usePickLogo() {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const picked = await pickDocument('image');
      if (!picked) return null;
      const form = new FormData();
      form.append('file', picked.file);
      return (await api.post('/media', form)).sha256;
    },
  });
}

export function useSaveBranding() {
  const { askServer } = useGate();
  return useAccountChange((api, branding) =>
    askServer(() => api.put('/company/branding', branding)),
  );
}

/** A query for `{ report, html }` of a sample cover with this branding, saved or not. */
export function useSampleCover({ logoSha256, coverLetterTemplate }) {
  const { company, user } = useAccount();
  const clock = useClock();
  const report = useMemo(
    () =>
      sampleCover({
        company: { ...company, logoSha256, coverLetterTemplate },
        inspectorName: user.name,
        now: clock.now(),
      }),
    [company, logoSha256, coverLetterTemplate, user.name, clock],
  );
  return useRenderedReport(report);
}
