import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWebhooks } from '../services/webhooks.js';
import { loopbackAgent, loopbackWebhooks, startHttpsServer } from './support/webhookReceiver.js';

const postEvent = (webhooks, address) =>
  webhooks.post({ address, secret: 'whsec_c2FtcGxl' }, 'event-1', { type: 'integration.test' });

test('a receiver that never responds fails the request at the timeout', async (t) => {
  const { url } = await startHttpsServer(t, (req) => req.resume());
  const webhooks = createWebhooks({ agent: loopbackAgent, timeoutSeconds: 0.2 });

  await assert.rejects(postEvent(webhooks, url), {
    message: 'The address did not answer within 0.2 seconds.',
  });
});

test('a 200 response succeeds without waiting for the end of its body', async (t) => {
  const { url } = await startHttpsServer(t, (_req, res) => res.write('Accepted'));

  await assert.doesNotReject(postEvent(loopbackWebhooks, url));
});

test('a 200 response with a malformed body succeeds', async (t) => {
  const { url } = await startHttpsServer(t, ({ socket }) =>
    socket.end('HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nOK'),
  );

  await assert.doesNotReject(postEvent(loopbackWebhooks, url));
});
