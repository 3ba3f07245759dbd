import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../design/button';
import { playErrorHaptic } from '../../design/haptics';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { useTheme } from '../../design/theme';
import { FormTextField } from '../../forms/form-text-field';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';

function openStep(path: '/bind/scan' | '/bind/child'): void {
  Keyboard.dismiss();
  router.navigate(path);
}

export function EnterImeiScreen(): ReactNode {
  const { colors } = useTheme();
  const { form } = useBindFlow();

  async function confirmImei(): Promise<void> {
    const isValid = await form.trigger('imei', { shouldFocus: true });
    if (isValid) openStep('/bind/child');
    else playErrorHaptic();
  }

  return (
    <BindStep
      stepNumber={1}
      illustration={
        <WatchIllustration>
          <QrCode size={64} strokeWidth={1.6} color={colors.onAccent} />
        </WatchIllustration>
      }
      title="Find the watch's code"
      message="Switch the watch on, then scan its QR code or type its IMEI."
      footer={<Button label="Continue" onPress={() => void confirmImei()} />}
    >
      <Button variant="secondary" label="Scan QR code" icon={ScanLine} onPress={() => openStep('/bind/scan')} />
      <FormTextField
        control={form.control}
        name="imei"
        label="IMEI"
        placeholder="15 digits"
        hint="It's under the QR code, and on the box."
        keyboardType="number-pad"
        autoComplete="off"
        onChange={() => form.clearErrors('imei')}
        onSubmitEditing={() => void confirmImei()}
      />
    </BindStep>
  );
}
