import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { playErrorHaptic } from '../design/haptics';
import { getErrorCode, type ApiErrorCode } from '../errors/api-error';
import { describeError } from '../errors/describe-error';
import { createSchemaResolver } from './schema-resolver';

interface ValidatedFormOptions<Values extends FieldValues, Output> {
  schema: GenericSchema<Values, Output>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Receives the schema's output. If it rejects, the form keeps its values and shows the error. */
  onSubmit: (output: Output) => Promise<void> | void;
  /** The field under which each server error is shown. Any other error becomes `submitError`. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<NoInfer<Values>>>>;
}

export interface ValidatedForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Validates and submits. Calls during a submission are ignored. */
  submit: () => void;
  /** For an `ErrorBanner`. */
  submitError: unknown;
}

export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: ValidatedFormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: createSchemaResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState<unknown>();
  // `formState.isSubmitting` changes only at the next render, which is too late for a double tap.
  const isSubmittingRef = useRef(false);

  function showError(error: unknown): void {
    playErrorHaptic();
    const fieldName = errorFields[getErrorCode(error)];
    if (fieldName) form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
    else setSubmitError(error);
  }

  async function submitOnce(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(undefined);
    await form.handleSubmit(onSubmit, playErrorHaptic)().catch(showError);
    isSubmittingRef.current = false;
  }

  return { ...form, submit: () => void submitOnce(), submitError };
}
