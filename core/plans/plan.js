/**
 * The plan that a company is on at `now`. A trial ends by the clock; nothing flips it.
 * @param {{ plan: string, trialEndsAt: string | null }} company As stored.
 * @param {Date} now
 * @returns {'free' | 'trial' | 'full'}
 */
export const planAt = ({ plan, trialEndsAt }, now) =>
  plan === 'trial' && now >= new Date(trialEndsAt) ? 'free' : plan;
