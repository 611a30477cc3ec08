import { createStore } from 'zustand/vanilla';
import { readValue, writeValue } from '../database/values.js';

// A smaller difference is as likely the reply's time on the way as an error of the clock.
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by the server's. The correction outlasts a restart. */
export async function openClock(db, deviceNow) {
  const kept = await db.read((sql) => readValue(sql, 'clockOffset'));
  const offset = createStore(() => kept ?? 0);

  return {
    offset,
    now: () => new Date(deviceNow() + offset.getState()),

    async correct(serverTime) {
      const measured = Date.parse(serverTime) - deviceNow();
      if (Math.abs(measured - offset.getState()) < TOLERANCE_MS) return;
      offset.setState(measured);
      await db.write((sql) => writeValue(sql, 'clockOffset', measured));
    },
  };
}
