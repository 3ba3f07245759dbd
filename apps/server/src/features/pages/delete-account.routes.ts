import { createIdentifierSchema, isEmailIdentifier, SignInCodeSchema } from '@family-safety/contract/auth';
import type { Succession } from '@family-safety/contract/family';
import { IdSchema } from '@family-safety/contract/primitives';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import { buildAddressRateLimit } from '../../http/address-rate-limit';
import { applyErrorStatus } from '../../http/error-handling';
import type { HttpServer } from '../../http/http-server';
import type { JobQueue } from '../../scheduler/job-queue';
import { deleteAccount } from '../account/delete-account.service';
import { sendSignInCode, type SignInDependencies } from '../auth/sign-in.service';
import {
  buildCodePage,
  buildConfirmationPage,
  buildIdentifierPage,
  DELETE_FAMILY_CHOICE,
  DELETED_PAGE,
  NO_ACCOUNT_PAGE,
} from './delete-account-pages';
import { findUserByDeletionToken, getDeletionPreview, startDeletion } from './deletion-confirmation.service';
import { describeFormError } from './describe-form-error';
import type { Page, SendPage } from './page-layout';

interface DeletionDependencies extends SignInDependencies {
  jobs: JobQueue;
  sendPage: SendPage;
}

// The handlers validate the typed fields, so that an error appears beside its field.
const IdentifierFormSchema = v.strictObject({ identifier: v.string() });
const CodeFormSchema = v.strictObject({ identifier: v.string(), challengeId: IdSchema, code: v.string() });
const ConfirmationFormSchema = v.strictObject({
  token: v.string(),
  succession: v.optional(v.union([v.literal(DELETE_FAMILY_CHOICE), IdSchema])),
});

/** Sets the status of `reply`, and returns the text to show in the form. */
function handleFormError(error: unknown, reply: FastifyReply): string {
  return describeFormError(applyErrorStatus(error, reply).code);
}

async function submitIdentifier(
  dependencies: DeletionDependencies,
  form: v.InferOutput<typeof IdentifierFormSchema>,
  reply: FastifyReply,
): Promise<Page> {
  const { success, issues, output: identifier } = v.safeParse(createIdentifierSchema(null), form.identifier);
  if (!success) {
    reply.code(400);
    return buildIdentifierPage({ ...form, errorMessage: issues[0].message });
  }
  try {
    const { challengeId } = await sendSignInCode(dependencies, identifier, reply.request.now);
    return buildCodePage({ identifier, challengeId, isEmailAddress: isEmailIdentifier(identifier) });
  } catch (error) {
    return buildIdentifierPage({ ...form, errorMessage: handleFormError(error, reply) });
  }
}

async function submitCode(
  dependencies: DeletionDependencies,
  form: v.InferOutput<typeof CodeFormSchema>,
  reply: FastifyReply,
): Promise<Page> {
  const pageValues = { ...form, isEmailAddress: isEmailIdentifier(form.identifier) };
  const { success, issues, output: code } = v.safeParse(SignInCodeSchema, form.code);
  if (!success) {
    reply.code(400);
    return buildCodePage({ ...pageValues, errorMessage: issues[0].message });
  }
  try {
    const deletion = await startDeletion(dependencies, { challengeId: form.challengeId, code }, reply.request.now);
    return deletion ? buildConfirmationPage(deletion) : NO_ACCOUNT_PAGE;
  } catch (error) {
    return buildCodePage({ ...pageValues, errorMessage: handleFormError(error, reply) });
  }
}

function parseSuccession(choice: string | undefined): Succession {
  return choice === DELETE_FAMILY_CHOICE ? { deleteFamily: true } : { successorUserId: choice };
}

async function submitConfirmation(
  { database, jobs, secretKey }: DeletionDependencies,
  { token, succession }: v.InferOutput<typeof ConfirmationFormSchema>,
  reply: FastifyReply,
): Promise<Page> {
  const { now } = reply.request;
  const user = await findUserByDeletionToken({ database, secretKey }, token, now);
  if (!user) return DELETED_PAGE;
  try {
    await deleteAccount({ database, jobs }, { userId: user.id, succession: parseSuccession(succession), now });
    return DELETED_PAGE;
  } catch (error) {
    const errorMessage = handleFormError(error, reply);
    return buildConfirmationPage({ ...(await getDeletionPreview(database, user)), token, errorMessage });
  }
}

/** The forms use no cookie, so a request from another site carries no credential. */
export function registerDeleteAccountRoutes(
  server: HttpServer,
  dependencies: DeletionDependencies,
  requestsPerMinute: number,
): void {
  const { sendPage } = dependencies;
  const config = { rateLimit: buildAddressRateLimit(requestsPerMinute) };

  server.setErrorHandler((error, _request, reply) =>
    sendPage(reply, buildIdentifierPage({ errorMessage: handleFormError(error, reply) })),
  );
  server.get('/delete-account', { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, buildIdentifierPage({})),
  );
  server.post(
    '/delete-account/code',
    { config, schema: { hide: true, body: IdentifierFormSchema } },
    async ({ body }, reply) => sendPage(reply, await submitIdentifier(dependencies, body, reply)),
  );
  server.post(
    '/delete-account/confirmation',
    { config, schema: { hide: true, body: CodeFormSchema } },
    async ({ body }, reply) => sendPage(reply, await submitCode(dependencies, body, reply)),
  );
  server.post(
    '/delete-account',
    { config, schema: { hide: true, body: ConfirmationFormSchema } },
    async ({ body }, reply) => sendPage(reply, await submitConfirmation(dependencies, body, reply)),
  );
}
