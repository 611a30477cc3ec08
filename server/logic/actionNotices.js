import {
  actionsCoveredBy,
  hasLapsed,
  isSameHolder,
  linkHoldersOf,
} from '@toeboard/core/actions/fixLinks.js';
import { isRejection } from '@toeboard/core/actions/history.js';
import { byUrgency } from '@toeboard/core/actions/lists.js';
import { settleActions } from '@toeboard/core/actions/settle.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { touchedActions } from '@toeboard/core/actions/touched.js';
import { groupBy } from 'es-toolkit';
import { listFixLinks } from '../data/fixLinks.js';
import { listUsers } from '../data/users.js';
import { assignmentMail } from '../mail/actions.js';
import { calendarOf } from './actions.js';
import { queueLinkMail } from './fixLinkAccess.js';
import { queueMail } from './mail.js';

const unclosedIn = (change) => touchedActions(change).filter(({ after }) => !isClosed(after));

const isBeingSubmitted = (change) =>
  Boolean(change.after.inspection.submittedAt) && !change.before.inspection.submittedAt;

/** Nobody is told of what they gave themselves. */
function newlyAssigned(change) {
  const { siteName } = change.after.inspection;
  return unclosedIn(change)
    .filter(({ before, after }) => after.assigneeId && after.assigneeId !== before?.assigneeId)
    .filter(({ after }) => after.assigneeId !== change.author.user?.id)
    .map(({ after }) => ({
      ...after,
      siteName,
      severity: change.get(after.observationId).severity,
    }));
}

async function tellAssignees(services, { trx, company, now }, changes, people) {
  const byAssignee = groupBy(changes.flatMap(newlyAssigned), (action) => action.assigneeId);
  const mails = Object.entries(byAssignee).map(([assigneeId, actions]) => ({
    to: people.find(({ id }) => id === assigneeId).email,
    ...assignmentMail({
      actions: actions.sort(byUrgency),
      assignerName: changes[0].author.user?.name ?? company.name,
      calendar: calendarOf(company, now),
      publicUrl: services.config.publicUrl,
    }),
  }));
  if (mails.length > 0) await queueMail(services, trx, mails);
}

/** A party's actions that it has not had yet. The site contact's come with the report. */
function handedTo(holder, link, change) {
  if (holder.role !== 'party') return [];
  const hasBeenTold = link && !link.failure && !hasLapsed(link, new Date(change.author.now));
  const actions =
    isBeingSubmitted(change) && !hasBeenTold
      ? change.after.actions.filter((action) => !isClosed(action))
      : unclosedIn(change)
          .filter(({ before, after }) => before?.responsibleEmail !== after.responsibleEmail)
          .map(({ after }) => after);
  return actionsCoveredBy(holder, { ...change.after, actions });
}

/** Whoever must act hears that work came back. Whoever wrote by link also hears the answer. */
function newsFor(holder, link, { after: action, events }) {
  const hasWritten = link?.answeredActionIds.includes(action.id);
  const mustAct = holder.role === 'party' || (link && !action.responsibleEmail);
  const rejection = (mustAct || hasWritten) && events.findLast(isRejection);
  const isAnswer = ({ kind, viaLink }) => kind === 'comment' && !viaLink;
  return rejection || (hasWritten && events.findLast(isAnswer));
}

function mailsTo(holder, link, change) {
  const handed = handedTo(holder, link, change);
  const covered = actionsCoveredBy(holder, change.after);
  const updates = unclosedIn(change)
    .filter(({ after }) => covered.includes(after) && !handed.includes(after))
    .map((touched) => ({ actions: [touched.after], event: newsFor(holder, link, touched) }))
    .filter(({ event }) => event);
  return handed.length > 0 ? [{ actions: handed }, ...updates] : updates;
}

/** Nobody outside is mailed before the report is submitted or a user has sent them their link. */
async function tellOutsiders(services, { trx, now }, change) {
  const { inspection } = change.after;
  const links = await listFixLinks(trx, inspection.id);
  for (const holder of linkHoldersOf(change.after)) {
    const link = links.find((one) => isSameHolder(one, holder));
    const mayBeMailed = inspection.submittedAt ? !link?.revokedAt : link && !hasLapsed(link, now);
    for (const mail of mayBeMailed ? mailsTo(holder, link, change) : []) {
      await queueLinkMail(services, trx, { inspection, holder, ...mail });
    }
  }
}

const concernsActions = (change) =>
  change.after.actions.length > 0 &&
  (isBeingSubmitted(change) || touchedActions(change).length > 0);

/**
 * A step of every write: completes the actions that it touches, and queues the mail about them.
 * @param {import('./companyWrite.js').CompanyWrite} write
 * @param {import('@toeboard/core/sync/InspectionChange.js').InspectionChange[]} allChanges
 */
export async function followUpActions(services, write, allChanges) {
  const changes = allChanges.filter(concernsActions);
  if (changes.length === 0) return;

  const { id: companyId, timeZone } = write.company;
  const people = await listUsers(write.trx, companyId);
  for (const change of changes) {
    settleActions(change, { people, timeZone });
    if (change.before) await tellOutsiders(services, write, change);
  }
  await tellAssignees(services, write, changes, people);
}
