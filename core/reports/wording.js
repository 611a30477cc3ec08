/** The fixed words of a report, which its HTML and its Word file share. */
export const WORDING = {
  draft: 'Draft: not yet finished and signed',
  summary: 'Summary',
  sectionScores: 'Score by section',
  actions: 'Corrective actions',
  noActions: 'No corrective actions were raised.',
  findings: 'Findings',
  noFindings: 'No findings were recorded on this visit.',
  checklist: 'Checklist',
  signatures: 'Signatures',
  notSigned: 'Not signed',
  receiptOnly: "The site contact's signature acknowledges receipt only.",
  scoring: 'How the score was reached',
  seal: 'Seal',
  sealMeaning:
    'This is the SHA-256 fingerprint of the answers, findings and photos that were signed. Any change to them gives a different seal and voids the signatures.',
};
