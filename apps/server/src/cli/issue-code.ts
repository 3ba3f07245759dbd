import { createIdentifierSchema, isEmailIdentifier, SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { MINUTE_MS } from '@family-safety/contract/time';
import * as v from 'valibot';
import { AppError } from '../app-error';
import { findUserByEmailAddress } from '../features/account/account.queries';
import { issueOperatorCode, type ChallengeDependencies } from '../features/auth/sign-in.service';

function parseEmailAddress(text: string): string {
  const result = v.safeParse(createIdentifierSchema(null), text);
  if (result.success && isEmailIdentifier(result.output)) return result.output;
  throw new AppError('invalid_input', `Invalid email: expected an e-mail address, received ${JSON.stringify(text)}`);
}

/** Returns the text to print. */
export async function issueCode(dependencies: ChallengeDependencies, typedAddress: string, now: Date): Promise<string> {
  const emailAddress = parseEmailAddress(typedAddress);
  const user = await findUserByEmailAddress(dependencies.database, emailAddress);
  const code = await issueOperatorCode(dependencies, emailAddress, now);
  return [
    `The sign-in code for ${emailAddress} is ${code}`,
    `It works once, within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
    'In the app, the person asks for a new code as usual and types this one. No e-mail is sent.',
    ...(user ? [] : ['No account has this address, so signing in creates one. Check the spelling.']),
  ].join('\n');
}
