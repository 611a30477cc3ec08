/** The rows of the file that admins start from: one cites a standard, one is a company's own rule. */
export const TEMPLATE_ITEMS = [
  {
    section: 'Fall protection',
    question: 'Are workers at open edges 6 ft or higher protected from falling?',
    standardCode: '29 CFR 1926.501(b)(1)',
    standardUrl:
      'https://www.ecfr.gov/current/title-29/part-1926/section-1926.501#p-1926.501(b)(1)',
    weight: 5,
    recommendation: 'Install guardrails or nets, or have workers tie off.',
  },
  {
    section: 'Site rules',
    question: 'Has every visitor signed in at the gate?',
    standardCode: '',
    standardUrl: '',
    weight: 1,
    recommendation: 'Keep the visitor log at the gate and check it daily.',
  },
];
