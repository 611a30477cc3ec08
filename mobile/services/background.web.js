import { noop } from 'es-toolkit';

/** A closed tab cannot sync, but the browser can be asked not to evict what it has saved. */
export const background = {
  install: noop,
  protectWork: () => navigator.storage.persist(),
};
