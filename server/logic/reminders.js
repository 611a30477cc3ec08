import { isOverdue } from '@toeboard/core/actions/dueDates.js';
import { isSameHolder } from '@toeboard/core/actions/fixLinks.js';
import { needsFixing } from '@toeboard/core/actions/status.js';
import { dateIn, momentOn } from '@toeboard/core/dates.js';
import { contactAddressOf } from '@toeboard/core/inspections/contact.js';
import { CRITICAL } from '@toeboard/core/inspections/severity.js';
import { groupBy, pick } from 'es-toolkit';
import { listDueActions } from '../data/actions.js';
import { findCompany } from '../data/companies.js';
import { listWorkingLinks } from '../data/fixLinks.js';
import {
  claimReminderDay,
  deleteOptOut,
  findOptOut,
  insertOptOut,
  listTimeZones,
  listUnreminded,
} from '../data/reminders.js';
import { listUsers } from '../data/users.js';
import { LISTED_FIELDS } from '../mail/actionList.js';
import { digestMail } from '../mail/reminders.js';
import { listActiveAdmins, staffFor } from './actionStaff.js';
import { calendarOf } from './actions.js';
import { mintFixUrl } from './fixLinkAccess.js';
import { deliverMail, messageIdFor } from './mail.js';

// Hours, in the company's time.
const MORNING = { from: 7, until: 12 };

/** @param {{ companyId: string, email: string }} person A user, or the holder of a link. */
export const wantsReminders = async ({ db }, person) => !(await findOptOut(db, person));

export async function setReminders({ db }, person, enabled) {
  await (enabled ? deleteOptOut : insertOptOut)(db, person);
}

/** The link of whoever has to do the work: the party's, or with no party the site contact's. */
function linkFor(action, linksByInspection) {
  const holder = action.responsibleEmail
    ? { role: 'party', email: action.responsibleEmail }
    : { role: 'contact', email: contactAddressOf(action) };
  return linksByInspection[action.inspectionId]?.find(
    (link) => isSameHolder(link, holder) && !link.failure,
  );
}

/** Who hears of one due action, and in which part of their digest. */
function mentionsOf(action, { people, linksByInspection, today }) {
  const [owner] = staffFor(action, people);
  const isEscalated = action.severity === CRITICAL && isOverdue(action, today);
  const admins = isEscalated ? listActiveAdmins(people).filter((admin) => admin !== owner) : [];
  const link = needsFixing(action) && linkFor(action, linksByInspection);
  return [
    { email: owner.email, part: 'own' },
    ...admins.map(({ email }) => ({ email, part: 'critical' })),
    ...(link ? [{ email: link.email, part: 'linked', linkId: link.id }] : []),
  ].map((mention) => ({ ...mention, ...pick(action, LISTED_FIELDS) }));
}

const queueDigests = ({ db, jobs, clock }, companyId, today) =>
  db.transaction(async (trx) => {
    if (!(await claimReminderDay(trx, companyId, today))) return;
    const due = await listDueActions(trx, companyId, today);
    if (due.length === 0) return;

    const people = await listUsers(trx, companyId);
    const links = await listWorkingLinks(trx, companyId, clock.now());
    const linksByInspection = groupBy(links, (link) => link.inspectionId);
    const mentions = due.flatMap((action) =>
      mentionsOf(action, { people, linksByInspection, today }),
    );
    const digests = Object.entries(groupBy(mentions, ({ email }) => email)).map(
      ([email, actions]) => ({ companyId, email, date: today, actions }),
    );
    await jobs.queue(trx, 'mail-reminder', digests);
  });

/**
 * Queues each company's digests of the day, once however often it runs. A server that was down all
 * morning catches up later that day. A company that signs up after noon waits for its first morning.
 */
export async function queueReminders(services) {
  const now = services.clock.now();
  for (const timeZone of await listTimeZones(services.db)) {
    const today = dateIn(now, timeZone);
    if (now.toISOString() < momentOn(today, timeZone, MORNING.from)) continue;
    const createdBefore = momentOn(today, timeZone, MORNING.until);
    for (const companyId of await listUnreminded(services.db, { timeZone, createdBefore }, today)) {
      await queueDigests(services, companyId, today);
    }
  }
}

async function withFixUrls(services, companyId, actions) {
  if (actions.length === 0) return [];
  const byLink = groupBy(actions, (action) => action.linkId);
  const links = await listWorkingLinks(services.db, companyId, services.clock.now());
  const sites = [];
  for (const link of links.filter(({ id }) => byLink[id])) {
    sites.push({ actions: byLink[link.id], url: await mintFixUrl(services, link) });
  }
  return sites;
}

/** One that could not go out on its own day is dropped, since the next day's says the same. */
export async function mailReminder(services, { companyId, email, date, actions }, { id }) {
  const company = await findCompany(services.db, companyId);
  const calendar = calendarOf(company, services.clock.now());
  if (calendar.today !== date || !(await wantsReminders(services, { companyId, email }))) return;

  const { own = [], critical = [], linked = [] } = groupBy(actions, ({ part }) => part);
  const sites = await withFixUrls(services, companyId, linked);
  if (own.length + critical.length + sites.length === 0) return;

  const { publicUrl } = services.config;
  const mail = digestMail({ companyName: company.name, own, critical, sites, calendar, publicUrl });
  await deliverMail(services, { to: email, messageId: messageIdFor(services.config, id), ...mail });
}
