import { compact } from 'es-toolkit';
import { defaultTitle } from '../actions/defaults.js';
import { formatDate } from '../dates.js';
import { listFindings } from '../inspections/findings.js';
import { wasDeficient } from '../inspections/previousVisit.js';
import { severityOf } from '../inspections/severity.js';

/**
 * @typedef {{ label: string, tone: string }} Badge
 * @typedef {{ label: string, url: string }} Citation Either may be empty.
 *
 * @typedef {object} ReportFinding
 * @property {number} number
 * @property {string} title
 * @property {string} question
 * @property {Citation | null} citation
 * @property {Badge & { level: number | null }} severity
 * @property {boolean} isRepeat
 * @property {Badge[]} badges
 * @property {string} notes
 * @property {{ label: string, text: string, isBrief?: boolean }[]} details Brief ones share a line.
 * @property {{ image: string, caption: string, marks: string, description: string }[]} photos
 * @property {{ title: string, responsible: string, due: string, isClosed: boolean } | null} action
 */

const REPEAT = { label: 'Repeat', tone: 'warning' };
const NOT_SCORED = { label: 'Not scored', tone: 'neutral' };

/** @returns {Citation} */
export const citationOf = ({ standardCode, standardUrl }) => ({
  label: standardCode || (standardUrl ? 'View the standard' : ''),
  url: standardUrl,
});

function describeAction({ action, observation, item }, { people, date }) {
  const assignee = people.find(({ id }) => id === action.assigneeId);
  return {
    title: action.title || defaultTitle({ observation, item }),
    responsible: action.responsibleParty || assignee?.name || 'Unassigned',
    due: action.dueDate ? formatDate(action.dueDate, date) : '',
    isClosed: action.status === 'closed',
  };
}

function followUpOf({ responsible, due, isClosed }) {
  const state = isClosed ? 'closed' : due && `due ${due}`;
  return compact([responsible, state]).join(' · ');
}

function describeFinding(finding, context) {
  const { number, item, observation, isDeficiency } = finding;
  const severity = severityOf(finding.severity);
  const isRepeat = isDeficiency && wasDeficient(item, context.previousVisit);
  const action = finding.action && describeAction(finding, context);
  return {
    number,
    title: `${number}. ${item?.section ?? 'General observation'}`,
    question: item?.question ?? '',
    citation: item && citationOf(item),
    severity,
    isRepeat,
    badges: compact([!isDeficiency && NOT_SCORED, isRepeat && REPEAT, severity]),
    notes: observation?.notes ?? '',
    details: [
      { label: 'Observed', text: observation?.notes },
      {
        label: 'Recommendation',
        text: observation ? observation.recommendation : item.recommendation,
      },
      {
        label: 'Contributing factors',
        text: observation?.contributingFactors.join(', '),
        isBrief: true,
      },
      { label: 'Corrective action', text: action && followUpOf(action), isBrief: true },
    ].filter(({ text }) => text),
    photos: finding.photos.map(({ sha256, caption, marks }, index) => ({
      image: sha256,
      caption,
      marks,
      description: caption || `Photo ${index + 1} of finding ${number}`,
    })),
    action,
  };
}

/**
 * @param {{ previousVisit: object | null, people: object[], date: string }} context
 * @returns {ReportFinding[]} Worst first.
 */
export const describeFindings = (content, items, context) =>
  listFindings(content, items).map((finding) => describeFinding(finding, context));
