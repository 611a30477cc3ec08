import { createStore } from 'zustand/vanilla';
import { readValue, writeValue } from '../database/values.js';

// A smaller error is not worth a correction.
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by the server's. The correction outlasts a restart. */
export async function openClock(db, deviceNow) {
  const kept = await db.read((sql) => readValue(sql, 'clockOffset'));
  const offset = createStore(() => kept ?? 0);

  return {
    offset,
    now: () => new Date(deviceNow() + offset.getState()),

    /**
     * Gives the reply to `ask`, whose `serverTime` was read at some moment between the question
     * and the answer. So a slow reply is not mistaken for a wrong clock.
     */
    async correctBy(ask) {
      const askedAt = deviceNow();
      const reply = await ask();
      const serverTime = Date.parse(reply.serverTime);
      const [least, most] = [serverTime - deviceNow(), serverTime - askedAt];
      const current = offset.getState();
      if (current < least - TOLERANCE_MS || current > most + TOLERANCE_MS) {
        offset.setState(least);
        await db.write((sql) => writeValue(sql, 'clockOffset', least));
      }
      return reply;
    },
  };
}
