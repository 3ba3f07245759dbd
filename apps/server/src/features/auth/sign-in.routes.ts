import { ChallengeInputSchema, ChallengeSchema, SessionInputSchema, SessionSchema } from '@family-safety/contract/auth';
import { buildAddressRateLimit } from '../../http/address-rate-limit';
import type { HttpServer } from '../../http/http-server';
import { sendSignInCode, signIn, type SignInDependencies } from './sign-in.service';

export function registerSignInRoutes(
  server: HttpServer,
  dependencies: SignInDependencies,
  requestsPerMinute: number,
): void {
  const config = { rateLimit: buildAddressRateLimit(requestsPerMinute) };

  server.post(
    '/v1/auth/codes',
    {
      config,
      schema: {
        summary: 'Send a sign-in code by e-mail',
        body: ChallengeInputSchema,
        response: { 201: ChallengeSchema },
      },
    },
    async ({ body, now }, reply) => reply.code(201).send(await sendSignInCode(dependencies, body.identifier, now)),
  );

  server.post(
    '/v1/auth/sessions',
    {
      config,
      schema: {
        summary: 'Exchange a code for a session token',
        body: SessionInputSchema,
        response: { 201: SessionSchema },
      },
    },
    async ({ body, now }, reply) => reply.code(201).send(await signIn(dependencies, body, now)),
  );
}
