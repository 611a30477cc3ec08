import { attemptAsync } from 'es-toolkit';
import { LONG_TIMEOUT_MS } from '../api/client.js';
import { isOutOfReach, isRefusal } from '../api/errors.js';
import { thingReply } from '../api/replies.js';
import { listUploads } from '../database/files.js';
import { countUnsettled } from '../database/outbox.js';
import { forgetSend, listSends, putSend, setSendError } from '../database/sends.js';
import { oneAtATime } from './oneAtATime.js';

/** Puts the refused sends that `isWanted` picks back in the queue. */
export async function retrySends(sql, isWanted) {
  for (const send of await listSends(sql)) {
    if (send.error && isWanted(send)) await setSendError(sql, send.id, null);
  }
}

/** The queued sends whose inspection has no record or photo still on its way. */
async function listReadySends(sql) {
  const queued = (await listSends(sql)).filter(({ error }) => !error);
  const withRecords = (await countUnsettled(sql)).filter(({ waiting }) => waiting > 0);
  const withPhotos = (await listUploads(sql)).filter(({ isDue }) => isDue);
  const behind = new Set([
    ...withRecords.map(({ inspectionId }) => inspectionId),
    ...withPhotos.flatMap(({ inspectionIds }) => inspectionIds),
  ]);
  return queued.filter(({ inspectionId }) => !behind.has(inspectionId));
}

/** The queue of reports to send. Each has its id from the start, so a retry never mails twice. */
export function createSends({ api, db, clock, connection, events, services }) {
  /** By id, the outcome of each send that someone is waiting for. */
  const awaited = new Map();

  /** @returns {Promise<Error | null>} What went wrong, if the send is to be tried again. */
  async function submit({ id, inspectionId, request }) {
    const options = { reply: thingReply, timeout: LONG_TIMEOUT_MS };
    const [error, submission] = await attemptAsync(() =>
      api.post(`/inspections/${inspectionId}/submit`, request, options),
    );
    if (isOutOfReach(error)) throw error;
    if (error && !isRefusal(error)) return error;

    if (error && !awaited.has(id)) {
      await db.write((sql) => setSendError(sql, id, error.toJSON()));
      events.emit('refusal', error);
      return null;
    }
    await db.write((sql) => forgetSend(sql, id));
    if (submission) events.emit('sent', { submission, wasAwaited: awaited.has(id) });
    if (awaited.has(id)) awaited.set(id, { error, submission });
    return null;
  }

  return {
    /** Resolves to whether there were any. One that fails does not hold up the others. */
    sendReady: oneAtATime(async () => {
      const ready = await db.read(listReadySends);
      let setback = null;
      for (const { id } of ready) {
        // Read again, since a send may be canceled while those before it go out.
        const send = (await db.read(listReadySends)).find((current) => current.id === id);
        if (send) setback = (await submit(send)) ?? setback;
      }
      if (setback) throw setback;
      return ready.length > 0;
    }),

    /**
     * Queues a send, and sees what `sync` makes of it.
     * @returns {Promise<object | null>} The submission, or null if it is still queued.
     * @throws The server's refusal, and then the send is not kept.
     */
    async send(inspectionId, body, sync) {
      const request = { ...body, id: services.newId(), queuedAt: clock.now().toISOString() };
      awaited.set(request.id, { submission: null });
      try {
        await db.write((sql) => putSend(sql, inspectionId, request));
        // With no signal a try ends only at its timeout, and the sender should not wait for that.
        if (connection.online.getState()) await sync();
        else events.emit('retried');
        const { error, submission } = awaited.get(request.id);
        if (error) throw error;
        return submission;
      } finally {
        awaited.delete(request.id);
      }
    },

    async retry(id) {
      await db.write((sql) => setSendError(sql, id, null));
      events.emit('retried');
    },

    discard: (id) => db.write((sql) => forgetSend(sql, id)),
  };
}
