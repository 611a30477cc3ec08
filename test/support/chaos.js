import {
  anAction,
  anAnswer,
  anEvent,
  anObservation,
  aPhoto,
} from '@toeboard/core/test/support/records.js';
import fc from 'fast-check';
import { dropRequest, failWith500, loseReply } from './phone.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const RESULTS = ['compliant', 'deficient', 'na'];

/** For each record type, the field in which every edit leaves its own tag. */
const TAGGED_FIELD = {
  inspection: 'siteName',
  itemResponse: 'result',
  observation: 'notes',
  photo: 'caption',
  correctiveAction: 'title',
  actionEvent: 'text',
};

/** Tells one version of one record from all others. */
export const versionOf = (record) =>
  `${record.type} ${record.id}: ${record.deleted ? 'deleted' : record[TAGGED_FIELD[record.type]]}`;

const change = (record, fields) => record && { type: record.type, id: record.id, ...fields };
const retag = (record, tag, fields) =>
  record && change(record, { [TAGGED_FIELD[record.type]]: tag, ...fields });
const under = (parent, build, fields) => parent && build(parent, fields);

/** What a person can do with what their phone shows. Each gives an edit, or nothing if it cannot. */
const EDITS = {
  answer: ({ inspection, items, any }) => anAnswer(inspection, any(items), any(RESULTS, 1)),
  observe: ({ inspection, items, any, tag }) =>
    anObservation(inspection, { itemId: any(items).id, severity: any([1, 2, 3, 4]), notes: tag }),
  photograph: ({ observations, any, tag }) => under(any(observations), aPhoto, { caption: tag }),
  assign: ({ observations, any, tag }) => under(any(observations), anAction, { title: tag }),
  comment: ({ actions, any, tag }) => under(any(actions), anEvent, { text: tag }),
  close: ({ actions, any, tag }) => retag(any(actions), tag, { status: 'closed', closeNote: tag }),
  note: ({ observations, any, tag }) => retag(any(observations), tag),
  reword: ({ inspection, photos, actions, any, tag }) =>
    retag(any([inspection, ...photos, ...actions]), tag),
  finishOrReopen: ({ inspection, any, tag }) =>
    retag(inspection, tag, { status: any(['completed', 'draft']) }),
  remove: ({ inspection, responses, observations, photos, actions, any }) =>
    change(any([...observations, ...responses, ...photos, ...actions, inspection]), {
      deleted: true,
    }),
  undo: ({ tombstones, any }) => change(any(tombstones), { deleted: false }),
};

/** @param {object} shown What the phone shows of the inspection, its `items` and `tombstones`. */
export function editFor({ name, dice }, shown, tag) {
  const any = (choices, die = 0) => choices[dice[die] % choices.length];
  if (shown.inspection.deleted) return change(shown.inspection, { deleted: false });
  return EDITS[name]({ ...shown, any, tag });
}

export const MISHAPS = {
  none: (deliver) => deliver(),
  dropRequest,
  loseReply,
  failWith500,
  deliverTwice: (deliver) => deliver().then(deliver),
};

const phone = fc.nat(2);
const edit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  dice: fc.tuple(fc.nat(59), fc.nat(59)),
});
const mishap = fc.constantFrom('none', 'none', ...Object.keys(MISHAPS));
const leg = fc.record({ mishap, editMeanwhile: fc.option(edit, { freq: 2 }) });
const clockError = fc.constantFrom(0, 5000, -90_000, DAY_MS, 365 * DAY_MS, -20_000 * DAY_MS);

const step = fc.oneof(
  { weight: 10, arbitrary: fc.record({ phone, edit }) },
  { weight: 6, arbitrary: fc.record({ phone, sync: fc.record({ post: leg, get: leg }) }) },
  { weight: 1, arbitrary: fc.record({ phone, restart: fc.constant(true) }) },
  { weight: 1, arbitrary: fc.record({ phone, clockErrorMs: clockError }) },
);

/** The same seed always gives the same day on site. */
export const stepsFor = (seed) => fc.sample(fc.noBias(step), { seed, numRuns: 40 });
