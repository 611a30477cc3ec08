import { mailQueued } from '../logic/mail.js';

export const MAIL_JOBS = [{ name: 'mail', concurrency: 4, handle: mailQueued }];
