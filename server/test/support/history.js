import {
  anAnswer,
  anInspection,
  anObservation,
  contentOf,
  minutesAfter,
} from '@toeboard/core/test/support/records.js';
import { seededRandom } from '@toeboard/dev-server/demo/random.js';
import { chunk, range } from 'es-toolkit';
import { push } from './sync.js';

const MINUTES_A_DAY = 24 * 60;

/** An inspection with every kind of finding: unrated, unscored, doubled and never written up. */
function aRandomWalk(
  random,
  { inspectors, groups, checklists, sites, from, days, unfinished = 0 },
) {
  const checklist = random.pick(checklists);
  const completedAt = minutesAfter(from, random.below(days * MINUTES_A_DAY));
  const inspection = anInspection({
    ...random.pick(sites),
    groupId: random.pick(groups).id,
    checklistId: checklist.id,
    ...(!random.chance(unfinished) && { status: 'completed', completedAt }),
  });
  const results = random.chance(0.05) ? ['na'] : ['deficient', 'na', ...Array(6).fill('compliant')];
  const answers = checklist.items.map((item) => anAnswer(inspection, item, random.pick(results)));
  const observations = [...answers, { itemId: null }].flatMap(({ itemId, result }) =>
    range(result === 'deficient' ? random.pick([0, 1, 1, 2]) : Number(random.chance(0.02))).map(
      () => anObservation(inspection, { itemId, severity: random.pick([null, 1, 2, 3, 4]) }),
    ),
  );
  const records = [inspection, ...answers, ...observations];
  return { inspector: random.pick(inspectors), checklist, records, ...contentOf(records) };
}

/** Pushes `count` random inspections, the same for the same `seed`, and gives their content. */
export async function pushHistory({ seed, count, ...world }) {
  const random = seededRandom(seed);
  const walks = range(count).map(() => aRandomWalk(random, world));
  for (const inspector of world.inspectors) {
    const records = walks.flatMap((walk) => (walk.inspector === inspector ? walk.records : []));
    for (const batch of chunk(records, 500)) await push(inspector, batch);
  }
  return walks;
}
