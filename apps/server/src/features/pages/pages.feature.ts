import { InviteCodeSchema } from '@family-safety/contract/family';
import { INVITATION_PATH } from '@family-safety/contract/invitation-link';
import formBody from '@fastify/formbody';
import * as v from 'valibot';
import type { ValibotTypeProvider } from '../../http/http-server';
import type { ServerContext } from '../../server-context';
import { registerDeleteAccountRoutes } from './delete-account.routes';
import { createPageSender } from './page-layout';
import { buildPrivacyPage } from './privacy-page';
import { STYLESHEET, STYLESHEET_PATH } from './stylesheet';
import { buildWelcomePage } from './welcome-page';

// A messaging app can truncate the link or append parameters of its own.
const InvitationQuerySchema = v.object({ code: v.fallback(v.optional(InviteCodeSchema), undefined) });

export async function registerPages({
  httpServer,
  database,
  jobs,
  mailer,
  logger,
  config,
}: ServerContext): Promise<void> {
  const sendPage = createPageSender(config);
  const privacyPage = buildPrivacyPage(config.SETRACKER_PORT !== undefined);
  const routeOptions = { schema: { hide: true } };
  httpServer.get(STYLESHEET_PATH, routeOptions, (_request, reply) => reply.type('text/css').send(STYLESHEET));
  httpServer.get('/', routeOptions, (_request, reply) => sendPage(reply, buildWelcomePage(config)));
  httpServer.get(INVITATION_PATH, { schema: { hide: true, querystring: InvitationQuerySchema } }, ({ query }, reply) =>
    sendPage(reply, buildWelcomePage(config, query.code)),
  );
  httpServer.get('/privacy', routeOptions, (_request, reply) => sendPage(reply, privacyPage));

  // A scope of their own keeps the form parser and the HTML error handler away from the API's routes.
  await httpServer.register(async (scope) => {
    await scope.register(formBody);
    registerDeleteAccountRoutes(
      scope.withTypeProvider<ValibotTypeProvider>(),
      { database, jobs, mailer, logger, sendPage, secretKey: config.SECRET_KEY },
      config.SIGN_IN_REQUESTS_PER_MINUTE,
    );
  });
}
