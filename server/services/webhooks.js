import { once } from 'node:events';
import { request } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';

/** Why an event did not arrive, in words for the admin who gave the address. */
export class WebhookError extends Error {}

export class PrivateAddressError extends WebhookError {}

// The agent's own message names the address that it found, which would map the server's network.
function toWebhookError(cause, timeoutSeconds) {
  if (/^DNS lookup .+ is not allowed/.test(cause.message)) {
    return new PrivateAddressError('That address is private. Use a public one.', { cause });
  }
  const reason =
    cause.name === 'AbortError'
      ? `The address did not answer within ${timeoutSeconds} seconds.`
      : `The address could not be reached (${cause.code}).`;
  return new WebhookError(reason, { cause });
}

function checkStatus(status) {
  if (status >= 400) throw new WebhookError(`The address answered with status ${status}.`);
  if (status >= 300) throw new WebhookError('The address redirects. Connect its final address.');
}

/**
 * Posts events signed as Standard Webhooks. The agent checks the address as it connects, so a name
 * that later points inward is refused too, and `https.request` follows no redirect.
 */
export function createWebhooks({
  agent = new RequestFilteringHttpsAgent(),
  timeoutSeconds = 10,
} = {}) {
  /** @throws {WebhookError} */
  async function post({ address, secret }, id, event) {
    const body = JSON.stringify(event);
    // Not business time: the receiver holds this against its own clock.
    const now = new Date();
    const headers = {
      'content-type': 'application/json',
      'user-agent': 'Toeboard',
      'webhook-id': id,
      'webhook-timestamp': Math.floor(now / 1000),
      'webhook-signature': new Webhook(secret).sign(id, now, body),
    };
    const signal = AbortSignal.timeout(timeoutSeconds * 1000);
    const sent = request(address, { method: 'POST', agent, headers, signal }).end(body);
    const [response] = await once(sent, 'response').catch((cause) => {
      throw toWebhookError(cause, timeoutSeconds);
    });
    response.destroy();
    checkStatus(response.statusCode);
  }
  return { post };
}
