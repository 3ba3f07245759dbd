import * as v from 'valibot';
import { AppError } from './app-error';

const MAX_DESCRIPTION_LENGTH = 300;

// Serializing an object from the input could overflow the stack, because its depth is the sender's choice.
function describeValue(value: unknown): string {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  return typeof value === 'object' && value !== null ? 'an object' : JSON.stringify(value);
}

function describeIssue(issue: v.BaseIssue<unknown>, inputName: string): string {
  const fieldName = v.getDotPath(issue) ?? inputName;
  const received = issue.message.includes('received') ? '' : `; received ${describeValue(issue.input)}`;
  return `Invalid ${fieldName}: ${issue.message}${received}`.slice(0, MAX_DESCRIPTION_LENGTH);
}

/** Returns the output of `schema`, or throws `invalid_input` naming the first invalid field and its value. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new AppError('invalid_input', describeIssue(result.issues[0], inputName));
  return result.output;
}
