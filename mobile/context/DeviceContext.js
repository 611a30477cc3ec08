import { createContext } from 'react';

/**
 * `{ services, device, workspace }`. While the database is not open there is no `device`, and
 * there may be an `error` with `reopen`, or `takeOver` if another tab has it. There is a
 * `workspace` while someone is signed in.
 */
export const DeviceContext = createContext(null);
