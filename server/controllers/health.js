import { pingDatabase } from '../data/database.js';

export const HEALTH_ROUTES = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    async handle({ services: { db, clock } }) {
      await pingDatabase(db);
      return { status: 'ok', serverTime: clock.now().toISOString() };
    },
  },
];
