import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../design/button';
import { ErrorBanner } from '../../errors/error-banner';
import { ChildFields } from '../devices/child-fields';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { describeImei } from './describe-bind-request';

export function EnterChildScreen(): ReactNode {
  const { form, imeiErrorMessage, photo, setPhoto } = useBindFlow();

  // The server can refuse the IMEI, whose field and error are on the previous step.
  useEffect(() => {
    if (imeiErrorMessage !== undefined) router.dismissTo('/bind');
  }, [imeiErrorMessage]);

  return (
    <BindStep
      stepNumber={2}
      title="Who wears this watch?"
      message={describeImei(form.getValues('imei'))}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Send to watch" isBusy={form.formState.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <ChildFields photo={photo} onPhotoChange={setPhoto} />
      </FormProvider>
    </BindStep>
  );
}
