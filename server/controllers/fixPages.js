import { randomUUID } from 'node:crypto';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { Problem } from '@toeboard/core/problems.js';
import express, { Router } from 'express';
import { z } from 'zod';
import { viewThroughToken } from '../logic/fixLinkAccess.js';
import { keepLinkedPhoto, readLinkedPhoto, replyByLink } from '../logic/fixReplies.js';
import { spendTry } from '../logic/rateLimits.js';
import { setReminders, wantsReminders } from '../logic/reminders.js';
import { problemPage, renderExpiredFixLinkPage } from '../pages/errorPages.js';
import { fixPage } from '../pages/fix/page.js';
import { readMultipart } from './bodies.js';
import { notFound, toProblem } from './errors.js';

// Never refuses, so that whatever was typed can be shown again.
const typed = z.string().catch('');
const replyForm = z.object({
  kind: z.enum(['fix_reported', 'comment']).catch('fix_reported'),
  name: typed,
  note: typed,
  formId: typed,
  photoReceipt: typed,
});

function reportProblem(log, err, req) {
  const problem = toProblem(err);
  if (problem.status >= 500) log.error({ err, route: req.route?.path }, 'A fix page failed');
  return problem;
}

async function showItems({ services, view, base, req, res }, draft) {
  const hasReminders = await wantsReminders(services, view.link);
  const { sent, item } = req.query;
  const state = {
    base,
    formId: randomUUID(),
    hasReminders,
    draft,
    sent: { kind: sent, actionId: item },
  };
  res.send(fixPage(view, state));
}

async function showPhoto({ services, view, req, res }) {
  const bytes = await readLinkedPhoto(services, view, req.params.sha256);
  res.type('jpeg').set('Cache-Control', 'private, max-age=3600').send(bytes);
}

async function takeReply(request) {
  const { services, view, base, req, res } = request;
  const { actionId } = req.params;
  if (!view.actions.some(({ id }) => id === actionId)) throw new Problem('not_found');

  const known = { actionId };
  const form = () => ({ ...replyForm.parse({ ...req.body }), ...known });
  try {
    await readMultipart(req, res, { maxBytes: BOUNDS.imageBytes });
    await spendTry(services, 'fixReply', view.link.id);
    if (req.file) known.photoReceipt = await keepLinkedPhoto(services, view, req.file.buffer);
    await replyByLink(services, view, form());
    res.redirect(303, `${base}?sent=${form().kind}&item=${actionId}#sent`);
  } catch (error) {
    const problem = reportProblem(services.log, error, req);
    res.status(problem.status);
    await showItems(request, { ...form(), problem });
  }
}

// Anything but a plain "on" turns them off, as does the Unsubscribe button of a mail program.
async function switchReminders({ services, view, base, req, res }) {
  await setReminders(services, view.link, req.body?.reminders === 'on');
  if (req.body?.reminders) res.redirect(303, `${base}#reminders`);
  else res.sendStatus(200);
}

const returnTo =
  (anchorOf) =>
  ({ base, req, res }) =>
    res.redirect(`${base}#${anchorOf(req.params)}`);

/** The pages at /fix/{token}, for people with no account. The token is all that lets them in. */
export function createFixPages(services) {
  const throughLink = (handle) => async (req, res) => {
    const view = await viewThroughToken(services, req.params.token);
    if (!view.isWorking) return res.status(410).send(renderExpiredFixLinkPage(view));
    return handle({ services, view, base: `/fix/${req.params.token}`, req, res });
  };

  return Router()
    .use('/fix', (_req, res, next) => {
      res.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
      next();
    })
    .get('/fix/:token', throughLink(showItems))
    .get('/fix/:token/photos/:sha256', throughLink(showPhoto))
    .get('/fix/:token/items/:actionId', throughLink(returnTo(({ actionId }) => `item-${actionId}`)))
    .post('/fix/:token/items/:actionId', throughLink(takeReply))
    .get('/fix/:token/reminders', throughLink(returnTo(() => 'reminders')))
    .post('/fix/:token/reminders', express.urlencoded(), throughLink(switchReminders))
    .use('/fix', notFound, (err, req, res, _next) => {
      const problem = reportProblem(services.log, err, req);
      res.status(problem.status).send(problemPage(problem));
    });
}
