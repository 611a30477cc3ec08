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

/** The production agent, except that it allows loopback and trusts the receivers' certificate. */
export const loopbackAgent = new RequestFilteringHttpsAgent({
  ca: cert,
  allowIPAddressList: [LOOPBACK],
});

export const loopbackWebhooks = createWebhooks({ agent: loopbackAgent });

/** Serves `handleRequest` over https on loopback, until test `t` ends. */
export async function startHttpsServer(t, handleRequest) {
  const server = createServer({ cert, key }, handleRequest);
  await once(server.listen(0, LOOPBACK), 'listening');
  t.after(() => server.close());

  const { port } = server.address();
  return { server, port, url: `https://${LOOPBACK}:${port}/events` };
}

/** A webhook receiver that records its `requests` and responds with `status`. */
export async function startReceiver(t, { status = 204, headers } = {}) {
  const receiver = { status, requests: [], connectionCount: 0 };
  const { server, port, url } = await startHttpsServer(t, async (req, res) => {
    receiver.requests.push({ headers: req.headers, body: await text(req) });
    res.writeHead(receiver.status, headers).end();
  });
  server.on('connection', () => receiver.connectionCount++);
  return Object.assign(receiver, { port, url });
}
