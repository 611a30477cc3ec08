import { createContext } from 'react';

/** Hands the open inspection's answers straight to the rows, so that a mark redraws no list. */
export const RunContext = createContext(null);
