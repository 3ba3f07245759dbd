import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ChildFields } from '../devices/child-fields';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { describeImei } from './describe-bind-request';
import { StepFooter } from './step-footer';
import { useImeiErrorRedirect } from './use-imei-error-redirect';

export function EnterChildScreen(): ReactNode {
  const { form, photo, setPhoto } = useBindFlow();
  useImeiErrorRedirect();

  return (
    <BindStep
      stepNumber={2}
      title="Who wears this watch?"
      message={describeImei(form.getValues('imei'))}
      footer={<StepFooter isLastStep onConfirm={form.submit} />}
    >
      <FormProvider {...form}>
        <ChildFields photo={photo} onPhotoChange={setPhoto} />
      </FormProvider>
    </BindStep>
  );
}
