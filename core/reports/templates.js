import { Problem } from '../problems.js';

export const STANDARD_TEMPLATE = 'standard';

/** `parts` are printed in the order given. */
export const REPORT_TEMPLATES = {
  [STANDARD_TEMPLATE]: {
    label: 'Standard',
    description: 'Cover letter, summary, findings, the whole checklist and signatures.',
    parts: ['cover', 'summary', 'findings', 'checklist', 'signatures'],
  },
  findings: {
    label: 'Findings only',
    description: 'Cover letter, summary, findings and signatures, without the checklist.',
    parts: ['cover', 'summary', 'findings', 'signatures'],
  },
  summary: {
    label: 'Summary',
    description: 'Cover letter, scores, corrective actions and signatures.',
    parts: ['cover', 'summary', 'signatures'],
  },
};

export const isTemplateInPlan = (template, plan) =>
  plan !== 'free' || template === STANDARD_TEMPLATE;

export const templateRefusal = (template) =>
  new Problem('plan_required', {
    message: `The ${REPORT_TEMPLATES[template].label} template needs the trial or the full plan.`,
  });
