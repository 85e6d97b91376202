import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '../../../common/rules.js';
import { Refusal } from '../refusal.js';
import { authenticate } from '../services/accounts/sessions.js';

export const REQUESTS_PER_USER_MINUTE = 1200;
/** High, because a mobile carrier puts many people behind one address. */
const PUBLIC_REQUESTS_PER_ADDRESS_MINUTE = 30_000;

export const tooMany = () =>
  new Refusal(429, 'too_many', 'Too many requests. Wait a minute and try again.');

const limiter = (options) =>
  rateLimit({
    windowMs: MINUTE,
    legacyHeaders: false,
    standardHeaders: true,
    validate: false,
    handler: (req, res, next) => next(tooMany()),
    ...options,
  });

const only = (isAllowed, message) => (req, res, next) =>
  next(isAllowed(req.user) ? undefined : new Refusal(403, 'forbidden', message));

/** The middleware for each value of a route's `access`. */
export function createGuards(ctx) {
  const signedIn = [
    async (req, res, next) => {
      const token = /^Bearer (\S+)$/i.exec(req.headers.authorization)?.[1];
      Object.assign(req, await authenticate(ctx, token));
      next();
    },
    limiter({ limit: REQUESTS_PER_USER_MINUTE, keyGenerator: (req) => req.user.id }),
  ];
  return {
    public: [limiter({ limit: PUBLIC_REQUESTS_PER_ADDRESS_MINUTE })],
    user: signedIn,
    driver: [...signedIn, only((user) => user.driver, 'This is for the co-op’s drivers.')],
    admin: [...signedIn, only((user) => user.role === 'admin', 'This is for the co-op’s admins.')],
  };
}
