import { formatMoment } from '@toeboard/core/dates.js';
import { html } from '@toeboard/core/html.js';
import { resetAfter } from '@toeboard/core/plans/months.js';
import { subMinutes } from 'date-fns/subMinutes';
import express, { Router } from 'express';
import { devPage } from './layout.js';

const MOVES = new Map([
  ['A day ahead', (clock) => clock.advance({ days: 1 })],
  ['11 days ahead', (clock) => clock.advance({ days: 11 })],
  ['14 days ahead', (clock) => clock.advance({ days: 14 })],
  ['A minute before the 1st', (clock) => clock.set(subMinutes(resetAfter(clock.now()), 1))],
  ['1st of next month', (clock) => clock.set(resetAfter(clock.now()))],
  ['Real time', (clock) => clock.reset()],
]);

const form = (now) =>
  html`<main class="card">
    <p class="quiet">The server’s time</p>
    <h1>${formatMoment(now, "EEEE, MMMM d, yyyy, h:mm a 'UTC'", 'UTC')}</h1>
    <p>
      Move it to see free usage reset, a trial end or an action fall overdue. Then reload the app.
    </p>
    <form method="post" class="buttons">
      ${[...MOVES.keys()].map((move) => html`<button class="button" name="move" value="${move}">${move}</button>`)}
    </form>
  </main>`;

export const clockPage = (clock) =>
  Router()
    .get('/', (_req, res) => res.send(devPage('Clock', form(clock.now()))))
    .post('/', express.urlencoded(), (req, res) => {
      MOVES.get(req.body?.move)?.(clock);
      res.redirect(303, req.originalUrl);
    });
