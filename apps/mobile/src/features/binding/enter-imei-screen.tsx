import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../design/button';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { useTheme } from '../../design/theme';
import { FormTextField } from '../../forms/form-text-field';
import { usePlatformServices } from '../../platform/platform-services';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { StepFooter, useConfirmStep } from './step-footer';

export function EnterImeiScreen(): ReactNode {
  const { colors } = useTheme();
  const { qrScanner } = usePlatformServices();
  const { form, isReplacement, pathAfterImei } = useBindFlow();
  const confirmStep = useConfirmStep('imei', pathAfterImei);
  const replacementMessage = `${form.getValues('childName')}'s records are kept, and the current watch works until the new one is confirmed.`;

  async function openScanner(): Promise<void> {
    Keyboard.dismiss();
    // The press explains the system prompt. The scanner's screen explains a refusal.
    await qrScanner.permission.request();
    router.navigate('/bind/scan');
  }

  return (
    <BindStep
      stepNumber={1}
      illustration={
        <WatchIllustration>
          <QrCode size={64} strokeWidth={1.6} color={colors.onAccent} />
        </WatchIllustration>
      }
      title={isReplacement ? "Find the new watch's code" : "Find the watch's code"}
      message={isReplacement ? replacementMessage : 'Switch the watch on, then scan its QR code or type its IMEI.'}
      footer={<StepFooter isLastStep={pathAfterImei === undefined} onConfirm={confirmStep} />}
    >
      <Button variant="secondary" label="Scan QR code" icon={ScanLine} onPress={() => void openScanner()} />
      <FormTextField
        control={form.control}
        name="imei"
        label="IMEI"
        placeholder="15 digits"
        hint="It's under the QR code, and on the box."
        keyboardType="number-pad"
        autoComplete="off"
        onChange={() => form.clearErrors('imei')}
        onSubmitEditing={confirmStep}
      />
    </BindStep>
  );
}
