import { BIND_CODE_LENGTH, BindCodeInputSchema, MAX_BIND_CODE_ATTEMPTS } from '@family-safety/contract/devices';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../design/button';
import { getErrorCode } from '../../errors/api-error';
import { ErrorBanner } from '../../errors/error-banner';
import { useValidatedForm } from '../../forms/use-validated-form';
import { CodeField } from '../auth/code-field';
import type { DeviceProps } from '../devices/device-route';
import { BindStep } from './bind-step';
import { useSubmitBindCodeMutation } from './binding.api';
import { CancelRequestFooter, PendingStatus } from './pending-parts';

/** Has no illustration, because the keyboard opens with this step. */
export function EnterCodeStep({ device }: DeviceProps): ReactNode {
  const [submitBindCode] = useSubmitBindCodeMutation();
  const form = useValidatedForm({
    schema: BindCodeInputSchema,
    defaultValues: { code: '' },
    errorFields: { bind_code_incorrect: 'code' },
    onSubmit: sendCode,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  async function sendCode({ code }: { code: string }): Promise<void> {
    try {
      await submitBindCode({ deviceId: device.id, code }).unwrap();
    } catch (error) {
      if (getErrorCode(error) === 'bind_code_incorrect') form.setValue('code', '');
      throw error;
    }
  }

  function changeCode(code: string): void {
    if (code === field.value) return;
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === BIND_CODE_LENGTH) form.submit();
  }

  return (
    <BindStep
      stepNumber={3}
      device={device}
      title="Type the watch's code"
      message={`See its newest message. You get ${MAX_BIND_CODE_ATTEMPTS} tries in all.`}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Finish" isBusy={form.formState.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <CodeField code={field.value} error={fieldState.error?.message} onChange={changeCode} />
      <PendingStatus device={device} />
      <CancelRequestFooter device={device} />
    </BindStep>
  );
}
