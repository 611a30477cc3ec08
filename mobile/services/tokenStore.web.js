import { asyncNoop } from 'es-toolkit';

/** A browser's refresh token is an HttpOnly cookie, which the page can neither read nor write. */
export const tokenStore = { usesCookie: true, read: asyncNoop, write: asyncNoop, clear: asyncNoop };
