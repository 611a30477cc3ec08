import { Problem } from '@toeboard/core/problems.js';
import { z } from 'zod';
import { findDownload } from '../logic/downloads.js';
import { problemPage, renderExpiredDownloadPage } from '../pages/errorPages.js';

async function sendDownload({ services, params, query, req, res }) {
  const download = await findDownload(services, { ...params, ...query });
  if (download?.file) {
    res.attachment(download.file.name).sendFile(download.file.path, { dotfiles: 'allow' });
    return;
  }

  const problem = new Problem('not_found', { message: 'This link is unknown or has expired.' });
  // Webhook receivers fetch the same link, and get JSON errors as on every other route.
  if (req.accepts(['json', 'html']) !== 'html') throw problem;
  if (download) res.status(410).send(renderExpiredDownloadPage(download.sender));
  else res.status(problem.status).send(problemPage(problem));
}

export const DOWNLOAD_ROUTES = [
  {
    method: 'get',
    path: '/deliveries/:id/file',
    summary: 'Download a report by the link in its mail',
    access: 'public',
    // Any text is accepted here, so that a truncated link also gets the error page.
    params: z.object({ id: z.string() }),
    query: z.object({ token: z.string().default('') }),
    produces: 'application/octet-stream',
    handle: sendDownload,
  },
];
