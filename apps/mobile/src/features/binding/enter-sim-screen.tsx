import CardSim from 'lucide-react-native/icons/card-sim';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { darkColors } from '../../design/tokens';
import { FormTextField } from '../../forms/form-text-field';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { StepFooter, useConfirmStep } from './step-footer';
import { useImeiErrorRedirect } from './use-imei-error-redirect';

export function EnterSimScreen(): ReactNode {
  const { form, pathAfterSim } = useBindFlow();
  const confirmStep = useConfirmStep('simNumber', pathAfterSim);
  useImeiErrorRedirect();

  return (
    <BindStep
      stepNumber={2}
      illustration={
        <WatchIllustration>
          <CardSim size={52} strokeWidth={1.6} color={darkColors.onAccent} />
        </WatchIllustration>
      }
      title="What's the watch's number?"
      message="You'll set the watch up by text message, and call it on this number."
      footer={<StepFooter isLastStep={pathAfterSim === undefined} onConfirm={confirmStep} />}
    >
      <FormTextField
        control={form.control}
        name="simNumber"
        label="SIM number"
        icon={Phone}
        hint="Its SIM card needs data, texts and calls, and no PIN."
        keyboardType="phone-pad"
        autoComplete="off"
        onChange={() => form.clearErrors('simNumber')}
        onSubmitEditing={confirmStep}
      />
    </BindStep>
  );
}
