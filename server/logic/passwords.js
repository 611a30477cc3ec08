import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's settings for scrypt. A hash names its own, so they can be raised later.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose an accented letter.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

const encode = (salt, key) =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('hex')].join('$');

const MATCHES_NOTHING = encode('', Buffer.alloc(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return encode(salt, await derive(password, salt, COST));
}

/** Takes as long without a hash as with one, so its time does not tell who has an account. */
export async function isPassword(password, hash = MATCHES_NOTHING) {
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
