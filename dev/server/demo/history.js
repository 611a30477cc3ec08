import { randomUUID } from 'node:crypto';
import { addCalendarDays, dateIn, momentOn } from '@toeboard/core/dates.js';
import { submissionSchema } from '@toeboard/core/submissions/schemas.js';
import { findChecklist, listCurrentChecklists } from '@toeboard/server/data/checklists.js';
import { listGroups } from '@toeboard/server/data/groups.js';
import { listUsers } from '@toeboard/server/data/users.js';
import { uploadImage } from '@toeboard/server/logic/media.js';
import { submitReport } from '@toeboard/server/logic/submissions.js';
import { addMinutes } from 'date-fns/addMinutes';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { followUp } from './followUp.js';
import { save, servicesInThePast } from './past.js';
import { drawScene, SCENE_NAMES } from './pictures/pictures.js';
import { seededRandom } from './random.js';
import { planVisits } from './visits.js';
import { walkSite } from './walk.js';

const SEED = 1_926_501;

async function uploadPictures(services, user) {
  const upload = async (bytes) => (await uploadImage(services, user, bytes)).sha256;
  const entries = SCENE_NAMES.map(async (name) => {
    const fixedBytes = await drawScene(name, true);
    const found = await upload(await drawScene(name, false));
    return [name, { found, fixed: await upload(fixedBytes), fixedBytes }];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function submit(past, user, { inspection, contentHash }, { daysAgo, send }) {
  const request = submissionSchema.parse({
    id: randomUUID(),
    recipients: [inspection.contactEmail],
    contentHash,
    // Word needs no Chromium, and a summary no photos, which keeps the first start short.
    format: 'docx',
    template: daysAgo < 5 ? 'standard' : 'summary',
    ...send,
  });
  await submitReport(past, user, { ...request, inspectionId: inspection.id });
  await past.runJobs();
}

async function actOut(services, visit, { timeZone, people, groups, checklists, pictures }) {
  const { site, daysAgo, index } = visit;
  const past = servicesInThePast(services);
  const random = seededRandom(SEED * (index + 1));
  const now = services.clock.now();
  const morning = momentOn(addCalendarDays(dateIn(now, timeZone), -daysAgo), timeZone, 10);
  past.clock.set(daysAgo > 0 ? addMinutes(morning, random.below(150)) : now);

  const user = people[index % people.length];
  const editor = { user, people, now: past.clock.now(), timeZone, newId: randomUUID };
  const { id } = checklists.find(({ title }) => title.startsWith(site.checklist));
  const checklist = await findChecklist(past.db, id);
  const groupId = groups.find(({ name }) => name === site.group).id;
  const walk = walkSite(visit, { checklist, groupId, editor, pictures, random });
  await save(past, user, walk.records);
  if (visit.status === 'submitted') {
    past.clock.advance({ minutes: 12 });
    await submit(past, user, walk, visit);
    await followUp(past, walk, { editor, pictures });
  }
  return walk;
}

/**
 * Acts out a company's work, through the logic that serves real requests: the `visits` given, or
 * else six months of them. It gives the walk of each.
 */
export async function seedHistory(
  services,
  { companyId, timeZone, visits = planVisits(seededRandom(SEED)) },
) {
  const { db } = services;
  const people = await listUsers(db, companyId);
  const company = {
    timeZone,
    people,
    groups: await listGroups(db, companyId),
    checklists: await listCurrentChecklists(db, companyId),
    pictures: await uploadPictures(services, people[0]),
  };

  // A report looks back at its site's last visit, so only the sites may run side by side.
  const queueAt = memoize(() => pLimit(1));
  return Promise.all(
    visits.map((visit, index) =>
      queueAt(visit.site.details.siteName)(actOut, services, { ...visit, index }, company),
    ),
  );
}
