import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { problems } from './problems.js';

/** Returns `createLimit(name, { times, seconds })`, which returns `spend(key)`: it throws a 429 past the limit. */
export const limitsOver =
    (redis) =>
    (name, { times, seconds }) => {
        const options = { keyPrefix: `limit:${name}`, points: times, duration: seconds };
        const inMemory = new RateLimiterMemory(options);
        const limiter = redis
            ? new RateLimiterRedis({
                  ...options,
                  storeClient: redis,
                  rejectIfRedisNotReady: true,
                  insuranceLimiter: inMemory,
              })
            : inMemory;
        return (key) =>
            limiter.consume(key).catch((refusal) => {
                throw refusal instanceof Error
                    ? refusal
                    : problems.tooManyRequests(Math.ceil(refusal.msBeforeNext / 1000));
            });
    };
