import { attemptAsync } from 'es-toolkit';
import { LONG_TIMEOUT_MS } from '../api/client.js';
import { isRefusal } from '../api/errors.js';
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

/** The oldest queued send whose inspection has no record or photo still on its way. */
async function findReadySend(sql) {
  const queued = (await listSends(sql)).filter(({ error }) => !error);
  if (queued.length === 0) return undefined;

  const withRecords = (await countUnsettled(sql)).filter(({ waiting }) => waiting > 0);
  const withPhotos = (await listUploads(sql)).filter(({ isDue }) => isDue);
  const behind = new Set([
    ...withRecords.map(({ inspectionId }) => inspectionId),
    ...withPhotos.flatMap(({ inspectionIds }) => inspectionIds),
  ]);
  return queued.find(({ inspectionId }) => !behind.has(inspectionId));
}

/** The queue of reports to send. Each has its id from the start, so a retry never mails twice. */
export function createSends({ api, db, clock, events, services }) {
  /** By id, the outcome of each send that someone is waiting for. */
  const awaited = new Map();

  async function submit({ id, inspectionId, request }) {
    const options = { reply: thingReply, timeout: LONG_TIMEOUT_MS };
    const [error, submission] = await attemptAsync(() =>
      api.post(`/inspections/${inspectionId}/submit`, request, options),
    );
    if (error && !isRefusal(error)) throw error;

    if (error && !awaited.has(id)) {
      await db.write((sql) => setSendError(sql, id, error.toJSON()));
      events.emit('refusal', error);
      return;
    }
    await db.write((sql) => forgetSend(sql, id));
    if (submission) events.emit('sent', { submission, wasAwaited: awaited.has(id) });
    if (awaited.has(id)) awaited.set(id, { error, submission });
  }

  return {
    /** @returns {Promise<boolean>} Whether any was tried. */
    sendReady: oneAtATime(async () => {
      let wasAnyTried = false;
      for (let send; (send = await db.read(findReadySend)); wasAnyTried = true) await submit(send);
      return wasAnyTried;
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
        await sync();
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
