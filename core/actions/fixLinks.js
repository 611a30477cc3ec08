import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { email, line, orEmpty, paragraphs, required } from '../fields.js';
import { contactAddressOf } from '../inspections/contact.js';

export const FIX_LINK_DAYS = 90;

export const LINK_ROLES = { contact: 'Site contact', party: 'Responsible party' };

export const LINK_STATES = {
  unsent: { label: 'Not sent', tone: 'neutral' },
  queued: { label: 'Queued', tone: 'primary' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
  revoked: { label: 'Revoked', tone: 'warning' },
};

/** Whom a link is for. */
export const linkHolderSchema = z.object({
  role: orEmpty(z.enum(Object.keys(LINK_ROLES), 'The role is contact or party'), 'party'),
  email: email(),
});

/** What someone sends from a fix page. */
export const fixReplySchema = z.object({
  kind: orEmpty(z.enum(['fix_reported', 'comment']), 'fix_reported'),
  name: required(line(100), 'Enter your name'),
  note: required(paragraphs(), 'Say what was done, or write your comment'),
});

/**
 * The actions that a holder's link reaches: all for the site contact, and its own for a party.
 * None once the address is no longer theirs.
 * @param {import('../inspections/content.js').InspectionContent} content
 */
export function actionsCoveredBy({ role, email }, { inspection, actions }) {
  if (role === 'contact') return contactAddressOf(inspection) === email ? actions : [];
  return actions.filter((action) => action.responsibleEmail === email);
}

/** @returns {{ role: string, email: string, name: string }[]} Everyone who can be sent a link. */
export function linkHoldersOf({ inspection, actions }) {
  if (actions.length === 0) return [];
  const parties = uniqBy(actions, (action) => action.responsibleEmail).map((action) => ({
    role: 'party',
    email: action.responsibleEmail,
    name: action.responsibleParty,
  }));
  const contact = {
    role: 'contact',
    email: contactAddressOf(inspection),
    name: inspection.contactName,
  };
  return [contact, ...parties].filter((holder) => holder.email);
}

export const isSameHolder = (one, other) => one.role === other.role && one.email === other.email;

export const hasLapsed = (link, now) => link.revokedAt !== null || new Date(link.expiresAt) <= now;

/** @returns {keyof typeof LINK_STATES} */
export function linkStateOf(link, now) {
  if (!link) return 'unsent';
  if (hasLapsed(link, now)) return link.revokedAt ? 'revoked' : 'expired';
  if (link.failure) return 'failed';
  return link.sentAt ? 'sent' : 'queued';
}
