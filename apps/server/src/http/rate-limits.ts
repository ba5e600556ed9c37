import type { RateLimitOptions } from '@fastify/rate-limit';
import { subscriberAt } from './visitors';

const perMinute = (max: number, options?: RateLimitOptions) => ({
  rateLimit: { max, timeWindow: 60_000, ...options },
});

/** Per address and server process, set so that an office behind one address never meets them. */
export const RATE_LIMITS = {
  // An account takes room for good, so no hearsay about an address is taken here.
  signUp: perMinute(30, { keyGenerator: ({ ip }) => subscriberAt(ip) }),
  signIn: perMinute(60),
  events: perMinute(1200),
  upload: perMinute(60),
  export: perMinute(10),
  pdf: perMinute(30),
  replies: perMinute(30),
  images: perMinute(600),
  signing: perMinute(120),
};
