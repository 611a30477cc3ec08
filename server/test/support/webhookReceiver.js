import { once } from 'node:events';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import selfsigned from 'selfsigned';
import { createWebhooks } from '../../services/webhooks.js';

const LOOPBACK = '127.0.0.1';
const IP_ADDRESS = 7;

const { cert, private: key } = await selfsigned.generate(
  [{ name: 'commonName', value: LOOPBACK }],
  {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: LOOPBACK }] }],
  },
);

/** The real sender, except that it may reach loopback and trusts a receiver's certificate. */
export const loopbackWebhooks = createWebhooks(
  new RequestFilteringHttpsAgent({ ca: cert, allowIPAddressList: [LOOPBACK] }),
);

/** An https server on loopback, until test `t` ends. It keeps its `requests`, and answers `status`. */
export async function startReceiver(t, { status = 204, headers } = {}) {
  const receiver = { status, requests: [], connectionCount: 0 };
  const server = createServer({ cert, key }, async (req, res) => {
    receiver.requests.push({ headers: req.headers, body: await text(req) });
    res.writeHead(receiver.status, headers).end();
  });
  server.on('connection', () => receiver.connectionCount++);
  await once(server.listen(0, LOOPBACK), 'listening');
  t.after(() => server.close());

  const { port } = server.address();
  return Object.assign(receiver, { port, url: `https://${LOOPBACK}:${port}/events` });
}
