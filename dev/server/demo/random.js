const MODULUS = 2 ** 31 - 1;

/** Park and Miller's generator: the same seed always gives the same choices. */
export function seededRandom(seed) {
  let state = seed;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (probability) => next() < probability,
    pick: (choices) => choices[below(choices.length)],
  };
}
