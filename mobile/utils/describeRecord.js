import { formatDate } from '@toeboard/core/dates.js';
import { RESULTS } from '@toeboard/core/inspections/results.js';
import { severityOf } from '@toeboard/core/inspections/severity.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { RECORD_TYPES } from '@toeboard/core/records/types.js';
import { lowerCase, upperFirst } from 'es-toolkit';

const FACTS_OF = {
  inspection: (inspection) => ({
    Site: inspection.siteName,
    Client: inspection.client,
    'Site contact': inspection.contactName,
    'Contact email': inspection.contactEmail,
    Location: inspection.lat !== null && `${inspection.lat}, ${inspection.lng}`,
    Status: isFinished(inspection) ? 'Finished' : 'Not finished',
  }),
  itemResponse: ({ result }) => ({ Answer: RESULTS[result].label }),
  observation: (observation) => ({
    Notes: observation.notes,
    Severity: severityOf(observation.severity).label,
    'Contributing factors': observation.contributingFactors.join(', '),
    Recommendation: observation.recommendation,
  }),
  photo: ({ caption }) => ({ Caption: caption }),
  signature: ({ role, signerName }) => ({
    [role === 'inspector' ? 'Inspector' : 'Site contact']: signerName,
  }),
  correctiveAction: (action, people) => ({
    Action: action.title,
    Status: upperFirst(lowerCase(action.status)),
    Assignee: people.find(({ id }) => id === action.assigneeId)?.name,
    'Responsible party': action.responsibleParty,
    'Their email': action.responsibleEmail,
    Due: action.dueDate && formatDate(action.dueDate),
    'Close note': action.closeNote,
    'Reason for reopening': action.reopenReason,
  }),
  actionEvent: ({ text }) => ({ Comment: text }),
};

/** What a person put in a record, in words, by label. A field left empty is falsy. */
export const factsOf = (record, people) => FACTS_OF[record.type](record, people);

export const kindOf = (record) => RECORD_TYPES[record.type].label;

export const siteNameOf = (inspection) => inspection?.siteName ?? 'An older inspection';
