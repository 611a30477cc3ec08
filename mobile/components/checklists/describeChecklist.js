import { counted } from '@toeboard/core/words.js';
import { joinPhrases } from '../../utils/lineBreaks.js';

/** `Construction · 60 items · Version 2` */
export const describeChecklist = ({ sector, itemCount, version }) =>
  joinPhrases([sector, counted(itemCount, 'item'), `Version ${version}`]);
