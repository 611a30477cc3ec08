import { createContext } from 'react';

/** The parts of the open inspection that answering an item does not change. */
export const RunContext = createContext(null);
