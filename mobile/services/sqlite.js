import { openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  async open() {
    // Its own connection, which one that the background task is just closing cannot take along.
    const database = await openDatabaseAsync('toeboard.db', { useNewConnection: true });
    await database.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
    return database;
  },
};
