import { BOUNDS } from '../bounds.js';
import { line } from '../fields.js';
import { defaultDueDate } from './dueDates.js';

const title = line(BOUNDS.noteLength);

/** @param {{ observation: object, item?: object | null }} finding */
export const defaultTitle = ({ observation, item }) =>
  title.parse(
    observation.recommendation ||
      item?.recommendation ||
      observation.notes ||
      item?.question ||
      'Correct this finding',
  );

/** What a finding's action starts with. */
export const defaultsFor = (finding, today) => ({
  title: defaultTitle(finding),
  dueDate: defaultDueDate(finding.observation.severity, today),
});
