import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';

/** The `rateLimit` option of a public route, which has no user to count by. */
export function buildAddressRateLimit(requestsPerMinute: number): RateLimitOptions {
  return { max: requestsPerMinute, keyGenerator: (request) => normalizeIP(request.ip) };
}
