import { asyncNoop } from 'es-toolkit';

/** An installed app is on the phone already, and its store updates it. */
export const keepOfflineCopy = asyncNoop;
