import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Gives each field its first issue. Metro resolves `@hookform/resolvers/valibot`, which does the same, to CommonJS, and
 * would then bundle a second copy of both valibot and react-hook-form.
 */
export function createSchemaResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue);
      if (path !== null) errorsByPath[path] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
