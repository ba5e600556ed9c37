const perMinute = (max: number) => ({ rateLimit: { max, timeWindow: 60_000 } });

/** Per address and server process, set so that an office behind one address never meets them. */
export const RATE_LIMITS = {
  signUp: perMinute(30),
  signIn: perMinute(60),
  events: perMinute(1200),
  upload: perMinute(60),
  signing: perMinute(120),
};
