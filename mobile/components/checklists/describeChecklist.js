import { counted } from '@toeboard/core/words.js';

/** `Construction · 60 items · Version 2` */
export const describeChecklist = ({ sector, itemCount, version }) =>
  `${sector} · ${counted(itemCount, 'item')} · Version ${version}`;
