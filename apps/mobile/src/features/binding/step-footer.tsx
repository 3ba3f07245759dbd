import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../design/button';
import { playErrorHaptic } from '../../design/haptics';
import { ErrorBanner } from '../../errors/error-banner';
import { useBindFlow, type DetailsPath } from './bind-flow';

/** Returns the function that validates a step's field and opens `nextPath`, or sends the request if that is undefined. */
export function useConfirmStep(fieldName: 'imei' | 'simNumber', nextPath: DetailsPath | undefined): () => void {
  const { form } = useBindFlow();

  async function confirmField(path: DetailsPath): Promise<void> {
    if (await form.trigger(fieldName, { shouldFocus: true })) {
      Keyboard.dismiss();
      router.navigate(path);
    } else {
      playErrorHaptic();
    }
  }

  return nextPath === undefined ? form.submit : () => void confirmField(nextPath);
}

export function StepFooter({ isLastStep, onConfirm }: { isLastStep: boolean; onConfirm: () => void }): ReactNode {
  const { form, hasSmsSetup } = useBindFlow();
  return (
    <>
      {isLastStep && <ErrorBanner error={form.submitError} />}
      <Button
        label={isLastStep && !hasSmsSetup ? 'Send to watch' : 'Continue'}
        isBusy={form.formState.isSubmitting}
        onPress={onConfirm}
      />
    </>
  );
}
